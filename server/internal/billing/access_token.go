package billing

import (
	"crypto/hmac"
	"crypto/sha256"

	"github.com/golang-jwt/jwt/v5"
)

// subscriptionClaims is the payload of an access token. The token has no expiry,
// because each use looks up the subscription's current state.
type subscriptionClaims struct {
	jwt.RegisteredClaims
	Store          Store  `json:"store"`
	SubscriptionID string `json:"subscriptionId"`
}

// deriveSigningKey keeps the signatures of access tokens apart from the other uses of secretKey.
func deriveSigningKey(secretKey string) []byte {
	hash := hmac.New(sha256.New, []byte(secretKey))
	hash.Write([]byte("billing access token"))
	return hash.Sum(nil)
}

func signAccessToken(signingKey []byte, store Store, subscriptionID string) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, subscriptionClaims{Store: store, SubscriptionID: subscriptionID}).SignedString(signingKey)
}

func parseAccessToken(signingKey []byte, accessToken string) (subscriptionClaims, error) {
	var claims subscriptionClaims
	getKey := func(*jwt.Token) (any, error) { return signingKey, nil }
	_, err := jwt.ParseWithClaims(accessToken, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))
	return claims, err
}
