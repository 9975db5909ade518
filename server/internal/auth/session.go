package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/auth/queries"
	"islamicallone/server/internal/platform/httpapi"
)

const (
	// SessionLifetime is how long a session lasts without use.
	SessionLifetime = 90 * 24 * time.Hour
	// renewalInterval keeps renewal to one write a day for each session.
	renewalInterval = 24 * time.Hour
)

var errUnauthorized = httpapi.NewError(http.StatusUnauthorized, "unauthorized", "session token is missing, expired or revoked")

// CreateSession returns the token of a session that ends after SessionLifetime without use.
func (service *Service) CreateSession(ctx context.Context, userID uuid.UUID) (string, error) {
	return service.insertSession(ctx, queries.InsertSessionParams{UserID: userID, ExpiresAt: service.now().Add(SessionLifetime), IsRenewable: true})
}

// CreateFixedSession returns the token of a session that ends after lifetime, used or not.
func (service *Service) CreateFixedSession(ctx context.Context, userID uuid.UUID, lifetime time.Duration) (string, error) {
	return service.insertSession(ctx, queries.InsertSessionParams{UserID: userID, ExpiresAt: service.now().Add(lifetime), IsRenewable: false})
}

// insertSession generates the token of params, and stores only its hash.
func (service *Service) insertSession(ctx context.Context, params queries.InsertSessionParams) (string, error) {
	token := rand.Text()
	params.TokenHash = hashToken(token)
	if err := service.queries.InsertSession(ctx, params); err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	return token, nil
}

// Authenticate returns the user whom token belongs to, and renews the session if it is renewable.
func (service *Service) Authenticate(ctx context.Context, token string) (User, error) {
	now, tokenHash := service.now(), hashToken(token)
	session, err := service.queries.GetSession(ctx, queries.GetSessionParams{TokenHash: tokenHash, Now: now})
	if errors.Is(err, pgx.ErrNoRows) {
		return User{}, errUnauthorized
	}
	if err != nil {
		return User{}, fmt.Errorf("load session: %w", err)
	}
	if expiresAt := now.Add(SessionLifetime); session.IsRenewable && expiresAt.Sub(session.ExpiresAt) > renewalInterval {
		if err := service.queries.RenewSession(ctx, queries.RenewSessionParams{TokenHash: tokenHash, ExpiresAt: expiresAt}); err != nil {
			return User{}, fmt.Errorf("renew session: %w", err)
		}
	}
	return newUser(session.User, session.IsSuspended), nil
}

// RevokeSession ends the session of token, if it has one.
func (service *Service) RevokeSession(ctx context.Context, token string) error {
	return service.queries.DeleteSession(ctx, hashToken(token))
}

// hashToken needs no key, because a token has 128 random bits.
func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
