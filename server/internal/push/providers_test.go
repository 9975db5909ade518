package push_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/push"
)

const (
	testAccessToken = "test-access-token"
	testClientEmail = "sender@test-project.example"
	testKeyID       = "TESTKEY123"
	testTeamID      = "TESTTEAM12"
	testTopic       = "app.example"
	// maxPayloadBytes is the limit of both providers.
	maxPayloadBytes = 4096
)

type recordedRequest struct {
	Path   string
	Header http.Header
	Body   string
}

type stubResponse struct {
	status int
	body   string
}

// providerServer is a loopback HTTP/2 server that records each authenticated message.
type providerServer struct {
	*httptest.Server
	mux      *http.ServeMux
	mutex    sync.Mutex
	requests []recordedRequest
	response stubResponse
}

func startProviderServer(t *testing.T, successBody string) *providerServer {
	server := &providerServer{mux: http.NewServeMux(), response: stubResponse{http.StatusOK, successBody}}
	server.Server = httptest.NewUnstartedServer(server.mux)
	server.EnableHTTP2 = true
	server.StartTLS()
	t.Cleanup(server.Close)
	return server
}

func (server *providerServer) setResponse(response stubResponse) {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	server.response = response
}

func (server *providerServer) listRequests() []recordedRequest {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	return slices.Clone(server.requests)
}

func (server *providerServer) recordMessage(w http.ResponseWriter, r *http.Request) {
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxPayloadBytes))
	if err != nil {
		writeResponse(w, stubResponse{http.StatusRequestEntityTooLarge, `{"reason":"PayloadTooLarge"}`})
		return
	}
	server.mutex.Lock()
	defer server.mutex.Unlock()
	server.requests = append(server.requests, recordedRequest{Path: r.URL.Path, Header: r.Header, Body: string(body)})
	writeResponse(w, server.response)
}

func writeResponse(w http.ResponseWriter, response stubResponse) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(response.status)
	_, _ = io.WriteString(w, response.body)
}

// startFCMServer also serves Google's token endpoint, which verifies the service account's assertion.
func startFCMServer(t *testing.T, key *rsa.PublicKey) *providerServer {
	server := startProviderServer(t, `{"name":"projects/test-project/messages/1"}`)
	server.mux.HandleFunc("POST /token", func(w http.ResponseWriter, r *http.Request) {
		claims := jwt.MapClaims{}
		_, err := jwt.ParseWithClaims(r.FormValue("assertion"), claims, func(*jwt.Token) (any, error) { return key, nil },
			jwt.WithValidMethods([]string{"RS256"}), jwt.WithIssuer(testClientEmail), jwt.WithAudience(server.URL+"/token"), jwt.WithExpirationRequired())
		if err != nil {
			writeResponse(w, stubResponse{http.StatusBadRequest, `{"error":"invalid_grant","error_description":"Invalid JWT Signature."}`})
			return
		}
		assert.Equal(t, "urn:ietf:params:oauth:grant-type:jwt-bearer", r.FormValue("grant_type"))
		assert.Equal(t, "https://www.googleapis.com/auth/firebase.messaging", claims["scope"])
		writeResponse(w, stubResponse{http.StatusOK, `{"access_token":"` + testAccessToken + `","token_type":"Bearer","expires_in":3599}`})
	})
	server.mux.HandleFunc("POST /v1/projects/test-project/messages:send", func(w http.ResponseWriter, r *http.Request) {
		if r.Header.Get("Authorization") != "Bearer "+testAccessToken {
			writeResponse(w, stubResponse{http.StatusUnauthorized, `{"error":{"code":401,"status":"UNAUTHENTICATED"}}`})
			return
		}
		server.recordMessage(w, r)
	})
	return server
}

func startAPNsServer(t *testing.T, key *ecdsa.PublicKey, now func() time.Time) *providerServer {
	server := startProviderServer(t, "")
	server.mux.HandleFunc("POST /3/device/{token}", func(w http.ResponseWriter, r *http.Request) {
		assert.Equal(t, 2, r.ProtoMajor)
		var claims jwt.RegisteredClaims
		token, err := jwt.ParseWithClaims(strings.TrimPrefix(r.Header.Get("Authorization"), "bearer "), &claims,
			func(*jwt.Token) (any, error) { return key, nil }, jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer(testTeamID))
		switch {
		case err != nil || token.Header["kid"] != testKeyID || claims.IssuedAt == nil:
			writeResponse(w, stubResponse{http.StatusForbidden, `{"reason":"InvalidProviderToken"}`})
		case now().Sub(claims.IssuedAt.Time) > time.Hour:
			writeResponse(w, stubResponse{http.StatusForbidden, `{"reason":"ExpiredProviderToken"}`})
		default:
			server.recordMessage(w, r)
		}
	})
	return server
}

// providers holds the loopback servers, and the settings that reach them.
type providers struct {
	fcm, apns, apnsSandbox *providerServer
	config                 push.Config
	endpoints              push.Endpoints
}

func startProviders(t *testing.T, now func() time.Time) providers {
	fcmKey, apnsKey := generateRSAKey(t), generateECKey(t, elliptic.P256())
	fcm := startFCMServer(t, &fcmKey.PublicKey)
	apns, apnsSandbox := startAPNsServer(t, &apnsKey.PublicKey, now), startAPNsServer(t, &apnsKey.PublicKey, now)
	return providers{
		fcm: fcm, apns: apns, apnsSandbox: apnsSandbox,
		config: push.Config{
			FCM:  newFCMConfig(t, encodeKey(t, fcmKey), fcm.URL+"/token"),
			APNs: newAPNsConfig(encodeKey(t, apnsKey)),
		},
		// Every httptest server has the same certificate.
		endpoints: push.Endpoints{FCMURL: fcm.URL, APNsURL: apns.URL, APNsSandboxURL: apnsSandbox.URL, Transport: fcm.Client().Transport},
	}
}

func newFCMConfig(t *testing.T, privateKeyPEM, tokenURL string) push.FCMConfig {
	account, err := json.Marshal(map[string]string{
		"type": "service_account", "project_id": "test-project", "client_email": testClientEmail,
		"private_key_id": "1", "private_key": privateKeyPEM, "token_uri": tokenURL,
	})
	require.NoError(t, err)
	return push.FCMConfig{ServiceAccountJSON: string(account)}
}

func newAPNsConfig(privateKeyPEM string) push.APNsConfig {
	return push.APNsConfig{PrivateKeyPEM: privateKeyPEM, KeyID: testKeyID, TeamID: testTeamID, Topic: testTopic}
}

func generateRSAKey(t *testing.T) *rsa.PrivateKey {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	return key
}

func generateECKey(t *testing.T, curve elliptic.Curve) *ecdsa.PrivateKey {
	key, err := ecdsa.GenerateKey(curve, rand.Reader)
	require.NoError(t, err)
	return key
}

func encodeKey(t *testing.T, key any) string {
	encodedKey, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	return string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey}))
}
