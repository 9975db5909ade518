package billing_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"fmt"
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/billing"
	"islamicallone/server/internal/billing/appstore"
)

var (
	leafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
	unrelatedOID    = asn1.ObjectIdentifier{1, 2, 3, 4}
)

type keyPair struct {
	certificate *x509.Certificate
	key         *ecdsa.PrivateKey
}

// issueCertificate returns a certificate that is valid for a year before and after startTime. A nil issuer makes a root.
func issueCertificate(t *testing.T, issuer *keyPair, oid asn1.ObjectIdentifier, isCA bool) *keyPair {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: rand.Text()},
		NotBefore:             startTime.Add(-365 * day),
		NotAfter:              startTime.Add(365 * day),
		IsCA:                  isCA,
		BasicConstraintsValid: true,
		ExtraExtensions:       []pkix.Extension{{Id: oid, Value: asn1.NullBytes}},
	}
	if issuer == nil {
		issuer = &keyPair{certificate: template, key: key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, key.Public(), issuer.key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return &keyPair{certificate: certificate, key: key}
}

// appleSigner signs payloads in the App Store's format, with a chain of its own.
type appleSigner struct {
	t                        *testing.T
	leaf, intermediate, root *keyPair
}

func newAppleSigner(t *testing.T) appleSigner {
	root := issueCertificate(t, nil, unrelatedOID, true)
	intermediate := issueCertificate(t, root, intermediateOID, true)
	return appleSigner{t: t, root: root, intermediate: intermediate, leaf: issueCertificate(t, intermediate, leafOID, false)}
}

func (signer appleSigner) newVerifier(acceptsSandbox bool) *appstore.Verifier {
	fingerprint := fmt.Sprintf("%x", sha256.Sum256(signer.root.certificate.Raw))
	return appstore.NewVerifier(appstore.Config{BundleID: applicationID, AcceptsSandbox: acceptsSandbox}, fingerprint)
}

// newAppleServer returns a server that trusts the signer's root, and refuses the sandbox.
func newAppleServer(t *testing.T) (*apptest.Server, appleSigner) {
	t.Parallel()
	signer := newAppleSigner(t)
	return newServer(t, billing.Apple, signer.newVerifier(false)), signer
}

func getEpochMs(offset time.Duration) int64 {
	return startTime.Add(offset).UnixMilli()
}

func (signer appleSigner) signPayload(payload jwt.MapClaims) string {
	token := jwt.NewWithClaims(jwt.SigningMethodES256, payload)
	token.Header["x5c"] = [][]byte{signer.leaf.certificate.Raw, signer.intermediate.certificate.Raw, signer.root.certificate.Raw}
	jws, err := token.SignedString(signer.leaf.key)
	require.NoError(signer.t, err)
	return jws
}

// signTransaction signs a monthly subscription that expires in 30 days, unless changes say otherwise.
func (signer appleSigner) signTransaction(changes apptest.JSON) string {
	payload := jwt.MapClaims{
		"transactionId": "1000", "originalTransactionId": "1000", "bundleId": applicationID, "productId": "premium.monthly",
		"type": "Auto-Renewable Subscription", "environment": "Production", "signedDate": getEpochMs(0), "expiresDate": getEpochMs(30 * day),
	}
	maps.Copy(payload, changes)
	return signer.signPayload(payload)
}

func (signer appleSigner) signNotification(notificationType string, transactionChanges, renewalChanges apptest.JSON) apptest.JSON {
	renewal := jwt.MapClaims{"originalTransactionId": "1000", "autoRenewStatus": 1, "signedDate": getEpochMs(0)}
	maps.Copy(renewal, renewalChanges)
	return apptest.JSON{"signedPayload": signer.signPayload(jwt.MapClaims{
		"notificationType": notificationType, "version": "2.0", "signedDate": getEpochMs(0),
		"data": apptest.JSON{
			"bundleId": applicationID, "environment": "Production",
			"signedTransactionInfo": signer.signTransaction(transactionChanges), "signedRenewalInfo": signer.signPayload(renewal),
		},
	})}
}

func (signer appleSigner) signRefund() apptest.JSON {
	return signer.signNotification("REFUND", apptest.JSON{"signedDate": getEpochMs(time.Hour), "revocationDate": getEpochMs(time.Hour)}, nil)
}

func postAppleNotification(server *apptest.Server, body apptest.JSON) apptest.Response {
	return server.NewGuest().Post("/billing/notifications/apple", body)
}
