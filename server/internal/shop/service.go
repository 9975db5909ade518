// Package shop sells products for cash on delivery: the catalogue, orders and the operator's API.
package shop

//go:generate go tool -modfile=../../tools/sqlc/go.mod sqlc generate

import (
	"log/slog"
	"math"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/jobs"
	"islamicallone/server/internal/shop/queries"
)

// ExpiryJob cancels the orders that were not confirmed in time.
const ExpiryJob = "shop:expire"

const expiryInterval = 15 * time.Minute

// firstPageKey starts a list that is ordered by number, newest first.
const firstPageKey = int64(math.MaxInt64)

// Service manages products, orders and the shop's settings.
type Service struct {
	pool              *pgxpool.Pool
	queries           *queries.Queries
	auth              *auth.Service
	logger            *slog.Logger
	now               func() time.Time
	notifierByChannel map[string]Notifier
}

// NewService returns a Service that reports each status change to every notifier. A channel's name
// is stored in its pending jobs.
func NewService(pool *pgxpool.Pool, authService *auth.Service, logger *slog.Logger, now func() time.Time, notifierByChannel map[string]Notifier) *Service {
	return &Service{pool: pool, queries: queries.New(pool), auth: authService, logger: logger, now: now, notifierByChannel: notifierByChannel}
}

// RegisterJobs adds the notification job and the expiry of unconfirmed orders.
func (service *Service) RegisterJobs(registry *jobs.Registry) {
	notifyJob.Handle(registry, service.sendNotification)
	registry.HandlePeriodic(ExpiryJob, expiryInterval, service.expireOrders)
}
