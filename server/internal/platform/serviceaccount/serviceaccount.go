// Package serviceaccount authenticates requests to Google APIs with a service account's key.
package serviceaccount

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
	oauth2jwt "golang.org/x/oauth2/jwt"
)

const requestTimeout = 8 * time.Second

// Key holds the fields that we use of the JSON key that Google Cloud issues.
type Key struct {
	ProjectID    string `json:"project_id"`
	ClientEmail  string `json:"client_email"`
	PrivateKeyID string `json:"private_key_id"`
	PrivateKey   string `json:"private_key"`
	TokenURI     string `json:"token_uri"`
}

// ParseKey parses the content of a key file. Its errors call that file sourceName.
func ParseKey(sourceName, keyJSON string) (Key, error) {
	var key Key
	if err := json.Unmarshal([]byte(keyJSON), &key); err != nil {
		return Key{}, fmt.Errorf("parse %s: %w", sourceName, err)
	}
	if key.ClientEmail == "" || key.PrivateKey == "" || key.TokenURI == "" {
		return Key{}, fmt.Errorf("%s must be a service account key with client_email, private_key and token_uri", sourceName)
	}
	if _, err := jwt.ParseRSAPrivateKeyFromPEM([]byte(key.PrivateKey)); err != nil {
		return Key{}, fmt.Errorf("parse private_key of %s: %w", sourceName, err)
	}
	return key, nil
}

// NewTokenSource returns cached OAuth 2 access tokens for scope, which it requests with client.
func (key Key) NewTokenSource(scope string, client *http.Client) oauth2.TokenSource {
	config := oauth2jwt.Config{
		Email:        key.ClientEmail,
		PrivateKey:   []byte(key.PrivateKey),
		PrivateKeyID: key.PrivateKeyID,
		TokenURL:     key.TokenURI,
		Scopes:       []string{scope},
	}
	return config.TokenSource(context.WithValue(context.Background(), oauth2.HTTPClient, client))
}

// NewClient returns a client that sends an access token for scope with each request.
func (key Key) NewClient(scope string) *http.Client {
	tokenSource := key.NewTokenSource(scope, &http.Client{Timeout: requestTimeout})
	return &http.Client{Transport: &oauth2.Transport{Source: tokenSource}, Timeout: requestTimeout}
}
