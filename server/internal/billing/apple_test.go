package billing_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/billing"
)

func TestAppleReceiptGrantsPremiumToGuest(t *testing.T) {
	server, signer := newAppleServer(t)

	grant := redeemReceipt(server, billing.Apple, signer.signTransaction(nil))

	assert.Equal(t, newActiveEntitlement(30*day), grant.Entitlement)
}

func TestInvalidAppleReceiptIsRefused(t *testing.T) {
	server, signer := newAppleServer(t)
	otherSigner := newAppleSigner(t)
	signWithChain := func(leaf, intermediate *keyPair) string {
		return appleSigner{t: t, leaf: leaf, intermediate: intermediate, root: signer.root}.signTransaction(nil)
	}
	unmarkedIntermediate := issueCertificate(t, signer.root, unrelatedOID, true)
	alteredParts := strings.Split(signer.signTransaction(nil), ".")
	alteredParts[1] = strings.Split(signer.signTransaction(apptest.JSON{"expiresDate": getEpochMs(900 * day)}), ".")[1]
	unsignedReceipt, err := jwt.New(jwt.SigningMethodNone).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for name, receipt := range map[string]string{
		"not a JWS":                    "receipt",
		"receipt of the fake store":    `{"id":"1","productId":"premium.yearly","expiresAt":"2099-01-01T00:00:00Z"}`,
		"no signature":                 unsignedReceipt,
		"altered payload":              strings.Join(alteredParts, "."),
		"another root":                 otherSigner.signTransaction(nil),
		"chain of another root":        signWithChain(otherSigner.leaf, otherSigner.intermediate),
		"leaf without its OID":         signWithChain(issueCertificate(t, signer.intermediate, unrelatedOID, false), signer.intermediate),
		"intermediate without its OID": signWithChain(issueCertificate(t, unmarkedIntermediate, leafOID, false), unmarkedIntermediate),
		"leaf issued by the root":      signWithChain(issueCertificate(t, signer.root, leafOID, false), signer.intermediate),
		"expired certificate":          signer.signTransaction(apptest.JSON{"signedDate": getEpochMs(400 * day)}),
		"another bundle":               signer.signTransaction(apptest.JSON{"bundleId": "com.example.other"}),
		"another product":              signer.signTransaction(apptest.JSON{"productId": "coins"}),
		"sandbox environment":          signer.signTransaction(apptest.JSON{"environment": "Sandbox"}),
		"no transaction id":            signer.signTransaction(apptest.JSON{"transactionId": ""}),
	} {
		assert.Contains(t, string(postReceipt(server, billing.Apple, receipt).Body), `"code":"invalid_receipt"`, name)
	}
	assert.Zero(t, server.CountRows("store_transactions"))
}

func TestSandboxReceiptIsAcceptedWhenConfigured(t *testing.T) {
	t.Parallel()
	signer := newAppleSigner(t)
	server := newServer(t, billing.Apple, signer.newVerifier(true))

	grant := redeemReceipt(server, billing.Apple, signer.signTransaction(apptest.JSON{"environment": "Sandbox"}))

	assert.True(t, grant.Entitlement.Premium)
}

func TestAppleRenewalsApplyInAnyOrder(t *testing.T) {
	server, signer := newAppleServer(t)
	grant := redeemReceipt(server, billing.Apple, signer.signTransaction(nil))

	for _, renewal := range []apptest.JSON{
		{"transactionId": "1002", "expiresDate": getEpochMs(90 * day)},
		{"transactionId": "1001", "expiresDate": getEpochMs(60 * day)},
	} {
		postAppleNotification(server, signer.signNotification("DID_RENEW", renewal, nil)).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, newActiveEntitlement(90*day), getEntitlement(server, grant))
}

func TestAppleRefundEndsPremium(t *testing.T) {
	server, signer := newAppleServer(t)
	grant := redeemReceipt(server, billing.Apple, signer.signTransaction(nil))

	postAppleNotification(server, signer.signRefund()).RequireStatus(http.StatusOK)

	assert.False(t, getEntitlement(server, grant).Premium)
}

func TestReceiptFromBeforeRefundGrantsNothing(t *testing.T) {
	server, signer := newAppleServer(t)
	postAppleNotification(server, signer.signRefund()).RequireStatus(http.StatusOK)

	grant := redeemReceipt(server, billing.Apple, signer.signTransaction(nil))

	assert.False(t, grant.Entitlement.Premium)
}

func TestReversedRefundStandsWhenRefundIsDeliveredAgain(t *testing.T) {
	server, signer := newAppleServer(t)
	grant := redeemReceipt(server, billing.Apple, signer.signTransaction(nil))
	reversal := signer.signNotification("REFUND_REVERSED", apptest.JSON{"signedDate": getEpochMs(2 * time.Hour)}, nil)

	for _, notification := range []apptest.JSON{signer.signRefund(), reversal, signer.signRefund()} {
		postAppleNotification(server, notification).RequireStatus(http.StatusOK)
	}

	assert.True(t, getEntitlement(server, grant).Premium)
}

func TestRefundOfEarlierPeriodKeepsCurrentPeriod(t *testing.T) {
	server, signer := newAppleServer(t)
	grant := redeemReceipt(server, billing.Apple, signer.signTransaction(apptest.JSON{"transactionId": "1001", "expiresDate": getEpochMs(60 * day)}))

	postAppleNotification(server, signer.signRefund()).RequireStatus(http.StatusOK)

	assert.Equal(t, newActiveEntitlement(60*day), getEntitlement(server, grant))
}

func TestGracePeriodAppliesWhateverReceiptsSurroundIt(t *testing.T) {
	server, signer := newAppleServer(t)
	failedRenewal := signer.signNotification("DID_FAIL_TO_RENEW", nil, apptest.JSON{"gracePeriodExpiresDate": getEpochMs(46 * day)})

	redeemReceipt(server, billing.Apple, signer.signTransaction(apptest.JSON{"signedDate": getEpochMs(time.Hour)}))
	postAppleNotification(server, failedRenewal).RequireStatus(http.StatusOK)
	grant := redeemReceipt(server, billing.Apple, signer.signTransaction(apptest.JSON{"signedDate": getEpochMs(2 * time.Hour)}))

	assert.Equal(t, newActiveEntitlement(46*day), grant.Entitlement)
}

func TestAppleNotificationFromAnotherRootChangesNothing(t *testing.T) {
	server, signer := newAppleServer(t)
	grant := redeemReceipt(server, billing.Apple, signer.signTransaction(nil))

	postAppleNotification(server, newAppleSigner(t).signRefund()).RequireError(http.StatusUnauthorized, "invalid_notification")

	assert.True(t, getEntitlement(server, grant).Premium)
}

func TestAppleTestNotificationIsAcknowledged(t *testing.T) {
	server, signer := newAppleServer(t)
	payload := signer.signPayload(jwt.MapClaims{"notificationType": "TEST", "signedDate": getEpochMs(0), "data": apptest.JSON{"bundleId": applicationID}})

	postAppleNotification(server, apptest.JSON{"signedPayload": payload}).RequireStatus(http.StatusOK)
}
