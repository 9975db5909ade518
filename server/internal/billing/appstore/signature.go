package appstore

import (
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/hex"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// RootFingerprint is the SHA-256 of the certificate "Apple Root CA - G3".
const RootFingerprint = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"

// chainLength counts the leaf, the intermediate and the root.
const chainLength = 3

// Apple's root also certifies keys that developers hold. These extensions mark the App Store's own chain.
var (
	receiptSignerOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID  = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedPayload is embedded in the payload of each JWS.
type signedPayload struct {
	jwt.RegisteredClaims
	SignedDateMs int64 `json:"signedDate"`
}

func (payload signedPayload) getSignedDate() time.Time { return time.UnixMilli(payload.SignedDateMs) }

type datedClaims interface {
	jwt.Claims
	getSignedDate() time.Time
}

// decodeSignedData decodes jws into claims, and fails unless the App Store signed it.
func decodeSignedData(jws, rootFingerprint string, claims datedClaims) error {
	getKey := func(token *jwt.Token) (any, error) {
		chain, err := parseChain(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		// A phone keeps a receipt for longer than its certificate is valid, so the signing time counts.
		if err := verifyChain(chain, rootFingerprint, claims.getSignedDate()); err != nil {
			return nil, err
		}
		return chain[0].PublicKey, nil
	}
	_, err := jwt.ParseWithClaims(jws, claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Name}))
	return err
}

func parseChain(x5c any) ([]*x509.Certificate, error) {
	entries, _ := x5c.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("x5c must have %d certificates, got %d", chainLength, len(entries))
	}
	chain := make([]*x509.Certificate, chainLength)
	for index, entry := range entries {
		text, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(text)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if chain[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return chain, nil
}

func verifyChain(chain []*x509.Certificate, rootFingerprint string, signedAt time.Time) error {
	leaf, intermediate, root := chain[0], chain[1], chain[2]
	if fingerprint := sha256.Sum256(root.Raw); hex.EncodeToString(fingerprint[:]) != rootFingerprint {
		return fmt.Errorf("root certificate must have SHA-256 %s, got %x", rootFingerprint, fingerprint)
	}
	if !hasExtension(leaf, receiptSignerOID) || !hasExtension(intermediate, intermediateOID) {
		return fmt.Errorf("leaf must have extension %s, and intermediate %s", receiptSignerOID, intermediateOID)
	}
	options := x509.VerifyOptions{
		Roots:         x509.NewCertPool(),
		Intermediates: x509.NewCertPool(),
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	}
	options.Roots.AddCert(root)
	options.Intermediates.AddCert(intermediate)
	verifiedChains, err := leaf.Verify(options)
	if err != nil {
		return err
	}
	if len(verifiedChains[0]) != chainLength {
		return errors.New("leaf is not issued by the intermediate")
	}
	return nil
}

func hasExtension(certificate *x509.Certificate, oid asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(oid) })
}
