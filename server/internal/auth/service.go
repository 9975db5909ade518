// Package auth signs users in with an emailed code and tells the other features who is calling.
package auth

//go:generate go tool -modfile=../../tools/sqlc/go.mod sqlc generate

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"islamicallone/server/internal/auth/queries"
	"islamicallone/server/internal/platform/jobs"
	"islamicallone/server/internal/platform/mail"
)

// Service manages users, sign-in codes and sessions.
type Service struct {
	pool      *pgxpool.Pool
	queries   *queries.Queries
	mailer    mail.Sender
	secretKey []byte
	now       func() time.Time
}

// NewService returns a Service whose hashes are keyed with secretKey.
func NewService(pool *pgxpool.Pool, mailer mail.Sender, secretKey string, now func() time.Time) *Service {
	return &Service{pool: pool, queries: queries.New(pool), mailer: mailer, secretKey: []byte(secretKey), now: now}
}

// RegisterJobs adds the job that deletes expired codes, counters and sessions.
func (service *Service) RegisterJobs(registry *jobs.Registry) {
	registry.HandlePeriodic("auth:delete-expired", time.Hour, func(ctx context.Context) error {
		now := service.now()
		return errors.Join(
			service.queries.DeleteExpiredCodes(ctx, now),
			service.queries.DeleteExpiredCounters(ctx, now),
			service.queries.DeleteExpiredSessions(ctx, now),
		)
	})
}

// computeHash returns the HMAC of values. purpose keeps hashes of the same value for different uses unrelated.
func (service *Service) computeHash(purpose string, values ...string) []byte {
	mac := hmac.New(sha256.New, service.secretKey)
	mac.Write([]byte(purpose + "\x00" + strings.Join(values, "\x00")))
	return mac.Sum(nil)
}

func (service *Service) hashEmail(email string) []byte {
	return service.computeHash("email", email)
}
