// Package quran imports and serves recitation audio and translations.
package quran

//go:generate go tool -modfile=../../tools/sqlc/go.mod sqlc generate

import (
	"context"
	"fmt"
	"path/filepath"
	"regexp"

	"github.com/jackc/pgx/v5/pgxpool"

	"islamicallone/server/internal/quran/queries"
)

// idPattern keeps an id safe as a directory name and a URL segment, here and on the phone.
var idPattern = regexp.MustCompile(`^[a-z0-9][a-z0-9_-]{0,63}$`)

// EntitlementChecker decides whether a request may receive a premium reciter's audio.
type EntitlementChecker interface {
	// IsEntitled reports whether accessToken, which is not empty, belongs to an active entitlement.
	IsEntitled(ctx context.Context, accessToken string) (bool, error)
}

// Service manages reciters and translations.
type Service struct {
	queries        *queries.Queries
	audioDirectory string
	entitlements   EntitlementChecker
}

// NewService keeps audio in the audio directory of mediaDirectory.
func NewService(pool *pgxpool.Pool, mediaDirectory string, entitlements EntitlementChecker) *Service {
	return &Service{
		queries:        queries.New(pool),
		audioDirectory: filepath.Join(mediaDirectory, "audio"),
		entitlements:   entitlements,
	}
}

// GetRecordingPath returns where the recording of one ayah is stored.
func (service *Service) GetRecordingPath(reciterID string, reference Reference) string {
	return filepath.Join(service.audioDirectory, reciterID, reference.FileName())
}

func validateID(id string) error {
	if !idPattern.MatchString(id) {
		return fmt.Errorf("id must match %s, got %q", idPattern, id)
	}
	return nil
}
