package billing_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"islamicallone/server/dev"
	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/billing"
	"islamicallone/server/internal/quran"
)

const premiumAudioPath = "/audio/studio/112001.mp3"

// newSubscribedServer returns a server with a premium reciter, and the access token of a 30-day subscription.
func newSubscribedServer(t *testing.T) (*apptest.Server, string) {
	server, signer := newAppleServer(t)
	_, err := server.NewQuranService().ImportRecitation(t.Context(), quran.RecitationImport{
		ReciterID: "studio", Name: "Studio", IsPremium: true, Surahs: []int{112},
		Source: func(context.Context, string) ([]byte, error) { return dev.GenerateTestTone(8), nil },
	})
	require.NoError(t, err)
	return server, redeemReceipt(server, billing.Apple, signer.signTransaction(nil)).AccessToken
}

func TestAccessTokenUnlocksPremiumAudio(t *testing.T) {
	server, accessToken := newSubscribedServer(t)

	getWithToken(server, premiumAudioPath, accessToken).RequireStatus(http.StatusOK)
}

func TestPremiumAudioIsRefusedAfterExpiry(t *testing.T) {
	server, accessToken := newSubscribedServer(t)

	server.AdvanceClock(30 * day)

	getWithToken(server, premiumAudioPath, accessToken).RequireError(http.StatusForbidden, "premium_required")
}

func TestAccessTokenSignedWithAnotherKeyIsRefused(t *testing.T) {
	server, _ := newSubscribedServer(t)
	claims := jwt.MapClaims{"store": "apple", "subscriptionId": "Production:1000"}
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another key"))
	require.NoError(t, err)

	getWithToken(server, premiumAudioPath, accessToken).RequireError(http.StatusForbidden, "premium_required")
}

func TestAccessTokenOfUnknownSubscriptionIsInvalid(t *testing.T) {
	server, accessToken := newSubscribedServer(t)
	_, err := server.Pool.Exec(t.Context(), "DELETE FROM store_transactions")
	require.NoError(t, err)

	getWithToken(server, "/billing/entitlement", accessToken).RequireError(http.StatusForbidden, "invalid_entitlement_token")
}

func TestStoreWithoutVerifierIsUnavailable(t *testing.T) {
	server, _ := newAppleServer(t)

	postReceipt(server, billing.Google, purchaseToken).RequireError(http.StatusServiceUnavailable, "store_unavailable")
}
