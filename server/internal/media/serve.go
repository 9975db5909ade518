package media

import (
	"errors"
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"path"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/media/queries"
	"islamicallone/server/internal/platform/httpapi"
)

const (
	// A member's file can be hidden or deleted at any time, so no shared cache may keep it.
	uploadCacheControl       = "private, max-age=3600"
	operatorFileCacheControl = "public, max-age=31536000, immutable"
)

var (
	contentTypeByKind      = map[string]string{kindImage: "image/jpeg", kindVideo: "video/mp4"}
	contentTypeByExtension = map[string]string{".jpg": "image/jpeg", ".mp3": "audio/mpeg", ".m4a": "audio/mp4"}
)

type servedFile struct {
	key          string
	contentType  string
	cacheControl string
}

// fileFinder returns the file that a request names, or errNotFound if the caller may not have it.
type fileFinder func(r *http.Request) (servedFile, error)

// registerFileRoutes serves a file at pattern, and its thumbnail, if it has one, below it.
func (service *Service) registerFileRoutes(router chi.Router, pattern string, findFile fileFinder) {
	for urlSuffix, fileSuffix := range map[string]string{"": "", thumbnailURLSuffix: thumbnailFileSuffix} {
		router.Get(pattern+urlSuffix, func(w http.ResponseWriter, r *http.Request) {
			file, err := findFile(r)
			if err == nil {
				file.key += fileSuffix
				err = service.serveFile(w, r, file)
			}
			if err != nil {
				httpapi.WriteError(w, r, err)
			}
		})
	}
}

func (service *Service) serveFile(w http.ResponseWriter, r *http.Request, served servedFile) error {
	file, err := os.Open(service.storage.resolvePath(served.key))
	if errors.Is(err, fs.ErrNotExist) {
		return errNotFound
	}
	if err != nil {
		return fmt.Errorf("open media file: %w", err)
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return fmt.Errorf("stat media file: %w", err)
	}
	w.Header().Set("Content-Type", served.contentType)
	w.Header().Set("Cache-Control", served.cacheControl)
	http.ServeContent(w, r, "", info.ModTime(), file)
	return nil
}

// newUploadFinder finds a member's file. Unless isForOperator, a visible post or an avatar must use it.
func (service *Service) newUploadFinder(isForOperator bool) fileFinder {
	return func(r *http.Request) (servedFile, error) {
		userID, userErr := uuid.Parse(chi.URLParam(r, "userId"))
		mediaID, mediaErr := uuid.Parse(chi.URLParam(r, "id"))
		if userErr != nil || mediaErr != nil {
			return servedFile{}, errNotFound
		}
		access, err := service.queries.GetMediaAccess(r.Context(), queries.GetMediaAccessParams{ID: mediaID, OwnerID: userID})
		if err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return servedFile{}, fmt.Errorf("load media: %w", err)
		}
		if err != nil || (!access.IsPublic && !isForOperator) {
			return servedFile{}, errNotFound
		}
		return servedFile{formatUploadKey(userID, mediaID), contentTypeByKind[access.Kind], uploadCacheControl}, nil
	}
}

func newOperatorFileFinder(directory string) fileFinder {
	return func(r *http.Request) (servedFile, error) {
		key, isValid := parseOperatorFileName(directory, chi.URLParam(r, "fileName"))
		if !isValid {
			return servedFile{}, errNotFound
		}
		return servedFile{key, contentTypeByExtension[path.Ext(key)], operatorFileCacheControl}, nil
	}
}
