package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/billing"
	"islamicallone/server/internal/billing/playstore"
)

var (
	renewalDetails = apptest.JSON{"notificationType": 2, "purchaseToken": purchaseToken}
	refundDetails  = apptest.JSON{"purchaseToken": purchaseToken, "orderId": "GPA.0000-0000-0000-00000", "productType": 1, "refundType": 1}
)

func TestGoogleReceiptGrantsPremiumToGuest(t *testing.T) {
	server, _ := newGoogleServers(t)

	assert.Equal(t, newActiveEntitlement(30*day), redeemReceipt(server, billing.Google, purchaseToken).Entitlement)
}

func TestGoogleSubscriptionStateDecidesPremium(t *testing.T) {
	server, google := newGoogleServers(t)

	for state, expectedPremium := range map[string]bool{
		"ACTIVE": true, "IN_GRACE_PERIOD": true, "CANCELED": true, "ON_HOLD": false, "PAUSED": false, "EXPIRED": false, "UNSPECIFIED": false,
	} {
		google.setSubscription(state, day)
		assert.Equal(t, expectedPremium, redeemReceipt(server, billing.Google, purchaseToken).Entitlement.Premium, state)
	}
}

func TestPendingGooglePurchaseIsNotVerified(t *testing.T) {
	server, google := newGoogleServers(t)
	google.setSubscription("PENDING", day)

	postReceipt(server, billing.Google, purchaseToken).RequireError(http.StatusConflict, "purchase_pending")
}

func TestUnknownGoogleTokenIsRefused(t *testing.T) {
	server, _ := newGoogleServers(t)

	for _, receipt := range []string{"unknown", "..", "../tokens/" + purchaseToken, purchaseToken + "?alt=json"} {
		postReceipt(server, billing.Google, receipt).RequireError(http.StatusBadRequest, "invalid_receipt")
	}
}

func TestGoogleErrorStatusDecidesErrorCode(t *testing.T) {
	server, google := newGoogleServers(t)

	for status, expectedCode := range map[int]string{
		http.StatusNotFound:           "invalid_receipt",
		http.StatusGone:               "invalid_receipt",
		http.StatusUnauthorized:       "store_unavailable",
		http.StatusForbidden:          "store_unavailable",
		http.StatusTooManyRequests:    "store_unavailable",
		http.StatusServiceUnavailable: "store_unavailable",
	} {
		google.setFailure(status)
		assert.Contains(t, string(postReceipt(server, billing.Google, purchaseToken).Body), expectedCode, "status %d", status)
	}
}

func TestConnectionFailureIsLoggedWithoutPurchaseToken(t *testing.T) {
	server, google := newGoogleServers(t)
	google.Close()

	postReceipt(server, billing.Google, purchaseToken).RequireError(http.StatusServiceUnavailable, "store_unavailable")

	assert.Contains(t, server.ReadLogs(), "get subscription")
	assert.NotContains(t, server.ReadLogs(), purchaseToken)
}

func TestGoogleRenewalExtendsPremium(t *testing.T) {
	server, google := newGoogleServers(t)
	grant := redeemReceipt(server, billing.Google, purchaseToken)
	google.setSubscription("ACTIVE", 60*day)

	google.postNotification(server, "subscriptionNotification", renewalDetails).RequireStatus(http.StatusOK)

	assert.Equal(t, newActiveEntitlement(60*day), getEntitlement(server, grant))
}

func TestGoogleRefundEndsPremium(t *testing.T) {
	server, google := newGoogleServers(t)
	grant := redeemReceipt(server, billing.Google, purchaseToken)
	google.setSubscription("EXPIRED", 0)

	google.postNotification(server, "voidedPurchaseNotification", refundDetails).RequireStatus(http.StatusOK)

	assert.False(t, getEntitlement(server, grant).Premium)
}

func TestLateGoogleRenewalDoesNotUndoRefund(t *testing.T) {
	server, google := newGoogleServers(t)
	grant := redeemReceipt(server, billing.Google, purchaseToken)
	google.setSubscription("EXPIRED", 0)
	google.postNotification(server, "voidedPurchaseNotification", refundDetails).RequireStatus(http.StatusOK)

	google.postNotification(server, "subscriptionNotification", renewalDetails).RequireStatus(http.StatusOK)

	assert.False(t, getEntitlement(server, grant).Premium)
}

func TestGoogleNotificationWithInvalidIDTokenIsRefused(t *testing.T) {
	server, google := newGoogleServers(t)

	for name, idToken := range map[string]string{
		"no token":         "",
		"another key":      google.signIDToken(generateRSAKey(t), nil),
		"another issuer":   google.signIDToken(google.key, apptest.JSON{"iss": "https://example.com"}),
		"another audience": google.signIDToken(google.key, apptest.JSON{"aud": "https://example.com"}),
		"another email":    google.signIDToken(google.key, apptest.JSON{"email": "other@example.com"}),
		"unverified email": google.signIDToken(google.key, apptest.JSON{"email_verified": false}),
		"expired":          google.signIDToken(google.key, apptest.JSON{"exp": startTime.Add(-time.Hour).Unix()}),
	} {
		response := google.postNotificationWithToken(server, idToken, "subscriptionNotification", renewalDetails)
		assert.Equal(t, http.StatusUnauthorized, response.Status, name)
	}
	assert.Zero(t, server.CountRows("store_transactions"))
}

func TestGoogleNotificationFailsWhileAPIIsUnavailable(t *testing.T) {
	server, google := newGoogleServers(t)
	google.setFailure(http.StatusServiceUnavailable)

	google.postNotification(server, "subscriptionNotification", renewalDetails).RequireError(http.StatusServiceUnavailable, "store_unavailable")
}

func TestGoogleNotificationWithoutSubscriptionIsAcknowledged(t *testing.T) {
	server, google := newGoogleServers(t)

	google.postNotification(server, "testNotification", apptest.JSON{"version": "1.0"}).RequireStatus(http.StatusOK)
	google.postNotification(server, "voidedPurchaseNotification", apptest.JSON{"purchaseToken": "unknown"}).RequireStatus(http.StatusOK)
}

func TestUnusableServiceAccountKeyIsRefusedAtStartup(t *testing.T) {
	for _, key := range []string{"not JSON", "{}", `{"client_email": "a", "private_key": "not PEM", "token_uri": "c"}`} {
		config := playstore.Config{ServiceAccountKey: key, NotificationEmail: notificationEmail, NotificationAudience: notificationAudience}
		_, err := playstore.NewVerifier(config, playstore.Endpoints{}, time.Now)
		assert.ErrorContains(t, err, "PLAY_SERVICE_ACCOUNT_FILE: ", key)
	}
}

func TestNotificationSettingsAreRequiredAtStartup(t *testing.T) {
	_, err := playstore.NewVerifier(playstore.Config{}, playstore.Endpoints{}, time.Now)

	assert.ErrorContains(t, err, "PLAY_NOTIFICATION_EMAIL and PLAY_NOTIFICATION_AUDIENCE are required")
}
