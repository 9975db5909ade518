package quran

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"regexp"

	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/platform/httpapi"
)

// EntitlementHeader carries the entitlement's access token on a request for premium audio.
const EntitlementHeader = "X-Entitlement-Token"

const (
	freeCacheControl = "public, max-age=2592000"
	// premiumCacheControl keeps the audio out of shared caches, which would skip the entitlement check.
	premiumCacheControl = "private, max-age=86400"
)

var (
	fileNamePattern = regexp.MustCompile(`^[0-9]{6}\.mp3$`)

	errRecordingNotFound = httpapi.NewNotFoundError("recording")
	errPremiumRequired   = httpapi.NewError(http.StatusForbidden, "premium_required", EntitlementHeader+" must hold the token of an active entitlement")
)

func (service *Service) handleGetAudio(w http.ResponseWriter, r *http.Request) {
	if err := service.serveAudio(w, r); err != nil {
		httpapi.WriteError(w, r, err)
	}
}

func (service *Service) serveAudio(w http.ResponseWriter, r *http.Request) error {
	reciterID, fileName := chi.URLParam(r, "reciter"), chi.URLParam(r, "fileName")
	if !idPattern.MatchString(reciterID) || !fileNamePattern.MatchString(fileName) {
		return errRecordingNotFound
	}
	cacheControl, err := service.authorizeAudio(r.Context(), reciterID, r.Header.Get(EntitlementHeader))
	if err != nil {
		return err
	}

	file, err := os.Open(filepath.Join(service.audioDirectory, reciterID, fileName))
	if errors.Is(err, fs.ErrNotExist) {
		return errRecordingNotFound
	}
	if err != nil {
		return err
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return err
	}

	w.Header().Set("Content-Type", "audio/mpeg")
	w.Header().Set("Cache-Control", cacheControl)
	w.Header().Set("ETag", fmt.Sprintf(`"%x-%x"`, info.ModTime().UnixNano(), info.Size()))
	http.ServeContent(w, r, fileName, info.ModTime(), file)
	return nil
}

// authorizeAudio returns the Cache-Control value for the reciter's audio, or the error that refuses it.
func (service *Service) authorizeAudio(ctx context.Context, reciterID, accessToken string) (string, error) {
	isPremium, err := service.queries.IsReciterPremium(ctx, reciterID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return "", errRecordingNotFound
	case err != nil:
		return "", fmt.Errorf("read reciter %s: %w", reciterID, err)
	case !isPremium:
		return freeCacheControl, nil
	case accessToken == "":
		return "", errPremiumRequired
	}
	isEntitled, err := service.entitlements.IsEntitled(ctx, accessToken)
	if err != nil {
		return "", fmt.Errorf("check entitlement: %w", err)
	}
	if !isEntitled {
		return "", errPremiumRequired
	}
	return premiumCacheControl, nil
}
