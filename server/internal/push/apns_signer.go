package push

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// APNs refuses a provider token that is older than 60 minutes, or renewed within 20.
const providerTokenLifetime = 40 * time.Minute

// apnsSigner issues the JWT that authenticates the server to APNs. It is safe for concurrent use.
type apnsSigner struct {
	key    *ecdsa.PrivateKey
	keyID  string
	teamID string
	now    func() time.Time

	mutex     sync.Mutex
	token     string
	renewalAt time.Time
}

func newAPNsSigner(config APNsConfig, now func() time.Time) (*apnsSigner, error) {
	if config.PrivateKeyPEM == "" || config.KeyID == "" || config.TeamID == "" || config.Topic == "" {
		return nil, errors.New("APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_TOPIC must be set together")
	}
	key, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.PrivateKeyPEM))
	if err != nil {
		return nil, fmt.Errorf("parse APNS_KEY_FILE: %w", err)
	}
	if key.Curve != elliptic.P256() {
		return nil, fmt.Errorf("APNS_KEY_FILE must hold a P-256 key, got %s", key.Curve.Params().Name)
	}
	return &apnsSigner{key: key, keyID: config.KeyID, teamID: config.TeamID, now: now}, nil
}

func (signer *apnsSigner) getToken() (string, error) {
	signer.mutex.Lock()
	defer signer.mutex.Unlock()
	// Round(0) drops the monotonic reading, which stops while the host is suspended.
	now := signer.now().Round(0)
	if now.Before(signer.renewalAt) {
		return signer.token, nil
	}
	unsignedToken := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.RegisteredClaims{Issuer: signer.teamID, IssuedAt: jwt.NewNumericDate(now)})
	unsignedToken.Header["kid"] = signer.keyID
	token, err := unsignedToken.SignedString(signer.key)
	if err != nil {
		return "", fmt.Errorf("sign provider token: %w", err)
	}
	signer.token, signer.renewalAt = token, now.Add(providerTokenLifetime)
	return token, nil
}
