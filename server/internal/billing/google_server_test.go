package billing_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/base64"
	"encoding/json"
	"encoding/pem"
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/billing"
	"islamicallone/server/internal/billing/playstore"
	"islamicallone/server/internal/platform/httpapi"
)

const (
	purchaseToken        = "abcdefgh.AO-J1Ox_token"
	publisherAccessToken = "ya29.publisher"
	notificationEmail    = "pubsub@project.example.com"
	notificationAudience = "https://api.example.com/billing/notifications/google"
)

// googleServer is a loopback server for Google's token endpoint, key set and subscriptionsv2.get.
// One key serves as both the service account's and Google's.
type googleServer struct {
	*httptest.Server
	t   *testing.T
	key *rsa.PrivateKey

	mutex  sync.Mutex
	status int
	body   apptest.JSON
}

func generateRSAKey(t *testing.T) *rsa.PrivateKey {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	return key
}

// newGoogleServers returns our server, and Google's with a subscription that is active for 30 days.
func newGoogleServers(t *testing.T) (*apptest.Server, *googleServer) {
	t.Parallel()
	google := &googleServer{t: t, key: generateRSAKey(t)}
	google.setSubscription("ACTIVE", 30*day)
	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", google.serveToken)
	mux.HandleFunc("GET /certs", google.serveKeySet)
	mux.HandleFunc("GET /androidpublisher/v3/applications/"+applicationID+"/purchases/subscriptionsv2/tokens/{token}", google.serveSubscription)
	google.Server = httptest.NewServer(mux)
	t.Cleanup(google.Close)

	privateKey := pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(google.key)})
	keyJSON, err := json.Marshal(apptest.JSON{"client_email": "play@project.example.com", "private_key": string(privateKey), "token_uri": google.URL + "/token"})
	require.NoError(t, err)
	config := playstore.Config{
		PackageName: applicationID, ServiceAccountKey: string(keyJSON), NotificationEmail: notificationEmail, NotificationAudience: notificationAudience,
	}
	verifier, err := playstore.NewVerifier(config, playstore.Endpoints{APIURL: google.URL, KeySetURL: google.URL + "/certs"}, time.Now)
	require.NoError(t, err)
	return newServer(t, billing.Google, verifier), google
}

func (google *googleServer) setResponse(status int, body apptest.JSON) {
	google.mutex.Lock()
	defer google.mutex.Unlock()
	google.status, google.body = status, body
}

func (google *googleServer) setSubscription(state string, remainingTime time.Duration) {
	google.setResponse(http.StatusOK, apptest.JSON{
		"kind":              "androidpublisher#subscriptionPurchaseV2",
		"subscriptionState": "SUBSCRIPTION_STATE_" + state,
		"lineItems":         []apptest.JSON{{"productId": "premium.monthly", "expiryTime": startTime.Add(remainingTime)}},
	})
}

func (google *googleServer) setFailure(status int) {
	google.setResponse(status, newGoogleError(status))
}

func newGoogleError(status int) apptest.JSON {
	return apptest.JSON{"error": apptest.JSON{"code": status, "message": http.StatusText(status)}}
}

func (google *googleServer) serveToken(w http.ResponseWriter, r *http.Request) {
	claims := jwt.MapClaims{}
	getKey := func(*jwt.Token) (any, error) { return google.key.Public(), nil }
	_, err := jwt.ParseWithClaims(r.FormValue("assertion"), claims, getKey, jwt.WithAudience(google.URL+"/token"))
	if err != nil || claims["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
		httpapi.WriteJSON(w, http.StatusBadRequest, apptest.JSON{"error": "invalid_grant"})
		return
	}
	httpapi.WriteJSON(w, http.StatusOK, apptest.JSON{"access_token": publisherAccessToken, "token_type": "Bearer", "expires_in": 3599})
}

func (google *googleServer) serveKeySet(w http.ResponseWriter, _ *http.Request) {
	modulus := base64.RawURLEncoding.EncodeToString(google.key.N.Bytes())
	httpapi.WriteJSON(w, http.StatusOK, apptest.JSON{"keys": []apptest.JSON{{"kty": "RSA", "alg": "RS256", "use": "sig", "kid": "1", "n": modulus, "e": "AQAB"}}})
}

func (google *googleServer) serveSubscription(w http.ResponseWriter, r *http.Request) {
	google.mutex.Lock()
	defer google.mutex.Unlock()
	switch {
	case r.Header.Get("Authorization") != "Bearer "+publisherAccessToken:
		httpapi.WriteJSON(w, http.StatusUnauthorized, newGoogleError(http.StatusUnauthorized))
	case r.PathValue("token") != purchaseToken:
		httpapi.WriteJSON(w, http.StatusBadRequest, newGoogleError(http.StatusBadRequest))
	default:
		httpapi.WriteJSON(w, google.status, google.body)
	}
}

// signIDToken returns the token of a Pub/Sub push request, which is valid unless key or changes make it otherwise.
func (google *googleServer) signIDToken(key *rsa.PrivateKey, changes apptest.JSON) string {
	claims := jwt.MapClaims{
		"iss": "https://accounts.google.com", "aud": notificationAudience, "email": notificationEmail, "email_verified": true,
		"exp": startTime.Add(time.Hour).Unix(),
	}
	maps.Copy(claims, changes)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = "1"
	idToken, err := token.SignedString(key)
	require.NoError(google.t, err)
	return idToken
}

// postNotification sends a notification that has details under kind, such as "subscriptionNotification".
func (google *googleServer) postNotification(server *apptest.Server, kind string, details apptest.JSON) apptest.Response {
	return google.postNotificationWithToken(server, google.signIDToken(google.key, nil), kind, details)
}

func (google *googleServer) postNotificationWithToken(server *apptest.Server, idToken, kind string, details apptest.JSON) apptest.Response {
	data, err := json.Marshal(apptest.JSON{"version": "1.0", "packageName": applicationID, kind: details})
	require.NoError(google.t, err)
	body := apptest.JSON{"message": apptest.JSON{"data": data, "messageId": "1"}, "subscription": "projects/project/subscriptions/play"}
	return server.NewGuest().WithHeader("Authorization", "Bearer "+idToken).Post("/billing/notifications/google", body)
}
