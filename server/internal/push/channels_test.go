package push_test

import (
	"crypto/elliptic"
	"errors"
	"maps"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/push"
)

var testMessage = push.Message{Title: "title", Body: "body", Route: "/", CollapseID: "1"}

type errorCase struct {
	response     stubResponse
	expectedText string
	isRejection  bool
}

func assertErrors(t *testing.T, server *providerServer, channel push.PushChannel, cases []errorCase) {
	for _, testCase := range cases {
		t.Run(testCase.expectedText, func(t *testing.T) {
			server.setResponse(testCase.response)

			err := channel.Send(t.Context(), iosToken, testMessage)

			require.ErrorContains(t, err, testCase.expectedText)
			assert.Equal(t, testCase.isRejection, errors.Is(err, push.ErrTokenRejected))
		})
	}
}

func TestFCMErrorRejectsTokenOnlyIfTokenIsAtFault(t *testing.T) {
	t.Parallel()
	servers := startProviders(t, time.Now)

	assertErrors(t, servers.fcm, createChannels(t, servers)[push.ProviderFCM], []errorCase{
		{newFCMError(404, "NOT_FOUND", "UNREGISTERED", "Requested entity was not found."), "UNREGISTERED", true},
		{newFCMError(400, "INVALID_ARGUMENT", "INVALID_ARGUMENT", "The registration token is not a valid FCM registration token"), "INVALID_ARGUMENT", true},
		{newFCMError(400, "INVALID_ARGUMENT", "INVALID_ARGUMENT", "Message is too big"), "Message is too big", false},
		{newFCMError(403, "PERMISSION_DENIED", "SENDER_ID_MISMATCH", "SenderId mismatch"), "SENDER_ID_MISMATCH", false},
		{newFCMError(429, "RESOURCE_EXHAUSTED", "QUOTA_EXCEEDED", "Quota exceeded"), "QUOTA_EXCEEDED", false},
		{newFCMError(500, "INTERNAL", "INTERNAL", "Internal error encountered."), "INTERNAL", false},
		{fcmUnavailable, "UNAVAILABLE", false},
		{stubResponse{404, `{"error":{"code":404,"status":"NOT_FOUND"}}`}, "NOT_FOUND", false},
		{stubResponse{502, "<html>Bad Gateway</html>"}, "status 502", false},
	})
}

func TestAPNsErrorRejectsTokenOnlyIfTokenIsAtFault(t *testing.T) {
	t.Parallel()
	servers := startProviders(t, time.Now)

	assertErrors(t, servers.apns, createChannels(t, servers)[push.ProviderAPNs], []errorCase{
		{stubResponse{410, `{"reason":"Unregistered","timestamp":1799625600000}`}, "Unregistered", true},
		{newAPNsError(410, "ExpiredToken"), "ExpiredToken", true},
		{newAPNsError(400, "BadDeviceToken"), "BadDeviceToken", true},
		{newAPNsError(400, "DeviceTokenNotForTopic"), "DeviceTokenNotForTopic", false},
		{newAPNsError(403, "ExpiredProviderToken"), "ExpiredProviderToken", false},
		{newAPNsError(429, "TooManyRequests"), "TooManyRequests", false},
		{newAPNsError(500, "InternalServerError"), "InternalServerError", false},
		{newAPNsError(503, "ServiceUnavailable"), "ServiceUnavailable", false},
	})
}

func TestUnknownKeysFailAuthentication(t *testing.T) {
	t.Parallel()
	servers := startProviders(t, time.Now)
	servers.config.FCM = newFCMConfig(t, encodeKey(t, generateRSAKey(t)), servers.fcm.URL+"/token")
	servers.config.APNs = newAPNsConfig(encodeKey(t, generateECKey(t, elliptic.P256())))
	channels := createChannels(t, servers)

	require.ErrorContains(t, channels[push.ProviderFCM].Send(t.Context(), androidToken, testMessage), "invalid_grant")
	require.ErrorContains(t, channels[push.ProviderAPNs].Send(t.Context(), iosToken, testMessage), "InvalidProviderToken")
}

func TestConnectionErrorOmitsDeviceToken(t *testing.T) {
	t.Parallel()
	servers := startProviders(t, time.Now)
	servers.apns.mux.HandleFunc("POST /3/device/"+iosToken, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	err := createChannels(t, servers)[push.ProviderAPNs].Send(t.Context(), iosToken, testMessage)

	require.ErrorContains(t, err, "send request")
	assert.NotContains(t, err.Error(), iosToken)
}

func TestProviderTokenIsReusedFor20MinutesAndRenewedWithin60(t *testing.T) {
	f := newFixture(t)

	for _, interval := range []time.Duration{0, 20 * time.Minute, 39 * time.Minute} {
		f.AdvanceClock(interval)
		require.NoError(t, f.PushChannels[push.ProviderAPNs].Send(t.Context(), iosToken, testMessage))
	}

	requests := f.apns.listRequests()
	assert.Equal(t, requests[0].Header.Get("Authorization"), requests[1].Header.Get("Authorization"))
	assert.NotEqual(t, requests[0].Header.Get("Authorization"), requests[2].Header.Get("Authorization"))
}

func TestEnvironmentTurnsOnOnlyConfiguredProviders(t *testing.T) {
	t.Parallel()
	servers := startProviders(t, time.Now)
	writeFile := func(content string) string {
		path := filepath.Join(t.TempDir(), "key")
		require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
		return path
	}
	for name, testCase := range map[string]struct {
		environment       map[string]string
		expectedProviders []push.Provider
	}{
		"empty variables": {map[string]string{"FCM_SERVICE_ACCOUNT_FILE": "", "APNS_KEY_FILE": ""}, nil},
		"FCM":             {map[string]string{"FCM_SERVICE_ACCOUNT_FILE": writeFile(servers.config.FCM.ServiceAccountJSON)}, []push.Provider{"fcm"}},
		"APNs": {map[string]string{
			"APNS_KEY_FILE": writeFile(servers.config.APNs.PrivateKeyPEM), "APNS_KEY_ID": testKeyID, "APNS_TEAM_ID": testTeamID, "APNS_TOPIC": testTopic,
		}, []push.Provider{"apns", "apns_sandbox"}},
	} {
		t.Run(name, func(t *testing.T) {
			config, err := env.ParseAsWithOptions[push.Config](env.Options{Environment: testCase.environment})
			require.NoError(t, err)

			channels, err := push.NewChannels(config, servers.endpoints, time.Now)

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedProviders, slices.Sorted(maps.Keys(channels)))
		})
	}
}

func TestInvalidConfigNamesItsVariable(t *testing.T) {
	t.Parallel()
	for expectedText, config := range map[string]push.Config{
		"parse FCM_SERVICE_ACCOUNT_FILE":                         {FCM: push.FCMConfig{ServiceAccountJSON: "text"}},
		"FCM_SERVICE_ACCOUNT_FILE must be a service account key": {FCM: push.FCMConfig{ServiceAccountJSON: `{"project_info":{}}`}},
		"parse private_key of FCM_SERVICE_ACCOUNT_FILE":          {FCM: newFCMConfig(t, "text", "https://example.test")},
		"APNS_TOPIC must be set together":                        {APNs: push.APNsConfig{KeyID: testKeyID}},
		"parse APNS_KEY_FILE":                                    {APNs: newAPNsConfig("text")},
		"APNS_KEY_FILE must hold a P-256 key":                    {APNs: newAPNsConfig(encodeKey(t, generateECKey(t, elliptic.P384())))},
	} {
		_, err := push.NewChannels(config, push.Endpoints{}, time.Now)

		assert.ErrorContains(t, err, expectedText)
	}
}
