// Package media stores and serves members' photos and videos, product images and audio clips.
package media

//go:generate go tool -modfile=../../tools/sqlc/go.mod sqlc generate

import (
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/media/queries"
	"islamicallone/server/internal/platform/config"
	"islamicallone/server/internal/platform/httpapi"
)

const (
	maxImageBytes = 10 << 20
	maxVideoBytes = 50 << 20
	maxClipBytes  = 20 << 20
	// maxConcurrentConversions bounds memory: decoding a 25-megapixel image takes 40 to 200 MB.
	maxConcurrentConversions = 2
)

var (
	errQuotaExceeded = httpapi.NewError(http.StatusForbidden, "media_quota_exceeded", "upload exceeds the user's storage quota")
	errStorageFull   = httpapi.NewError(http.StatusInsufficientStorage, "storage_full", "free space in MEDIA_DIRECTORY is below MEDIA_MIN_FREE_BYTES")
	errNotFound      = httpapi.NewNotFoundError("media")
)

func newTooLargeError(message string) error {
	return httpapi.NewError(http.StatusRequestEntityTooLarge, "media_too_large", message)
}

func newUnsupportedError(message string) error {
	return httpapi.NewError(http.StatusUnsupportedMediaType, "media_unsupported", message)
}

// Service stores and serves media.
type Service struct {
	pool           *pgxpool.Pool
	queries        *queries.Queries
	auth           *auth.Service
	storage        storage
	userQuotaBytes int64
	conversions    *semaphore.Weighted
	now            func() time.Time
}

// NewService returns a Service that keeps its files under settings.MediaDirectory.
func NewService(pool *pgxpool.Pool, authService *auth.Service, settings config.Config, now func() time.Time) *Service {
	return &Service{
		pool:           pool,
		queries:        queries.New(pool),
		auth:           authService,
		storage:        storage{directory: settings.MediaDirectory, minFreeBytes: settings.MediaMinFreeBytes},
		userQuotaBytes: settings.MediaUserQuotaBytes,
		conversions:    semaphore.NewWeighted(maxConcurrentConversions),
		now:            now,
	}
}
