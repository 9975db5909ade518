package media

import (
	"context"
	"fmt"
	"strings"
	"time"

	"islamicallone/server/internal/media/queries"
)

// operatorFileRetention is how long a product image or a clip is kept after its last use. An unsaved
// product form, a phone that has not synced and a restored database backup can still refer to it.
const operatorFileRetention = 30 * 24 * time.Hour

// UsedURLLister returns the URL of every operator file that a feature refers to.
type UsedURLLister func(ctx context.Context) ([]string, error)

// sweepOperatorFiles deletes the files that every sweep within operatorFileRetention found unused.
// The next sweep deletes their rows.
func (service *Service) sweepOperatorFiles(ctx context.Context, listers []UsedURLLister) error {
	unusedURLs, err := service.listUnusedOperatorURLs(ctx, listers)
	if err != nil {
		return err
	}
	params := queries.ReplaceUnusedOperatorFilesParams{UnusedUrls: unusedURLs, UnusedSince: service.now()}
	if err := service.queries.ReplaceUnusedOperatorFiles(ctx, params); err != nil {
		return fmt.Errorf("mark unused operator files: %w", err)
	}
	expiredURLs, err := service.queries.ListExpiredOperatorURLs(ctx, service.now().Add(-operatorFileRetention))
	if err != nil {
		return fmt.Errorf("list expired operator files: %w", err)
	}
	for _, url := range expiredURLs {
		if err := service.storage.deleteFiles(strings.TrimPrefix(url, urlPrefix)); err != nil {
			return fmt.Errorf("delete %s: %w", url, err)
		}
	}
	return nil
}

func (service *Service) listUnusedOperatorURLs(ctx context.Context, listers []UsedURLLister) ([]string, error) {
	isUsedByURL := map[string]bool{}
	for _, listUsedURLs := range listers {
		usedURLs, err := listUsedURLs(ctx)
		if err != nil {
			return nil, fmt.Errorf("list used operator files: %w", err)
		}
		for _, url := range usedURLs {
			isUsedByURL[url] = true
		}
	}
	var unusedURLs []string
	for _, directory := range operatorDirectories {
		fileNames, err := service.storage.listFileNames(directory)
		if err != nil {
			return nil, err
		}
		for _, fileName := range fileNames {
			// A thumbnail is deleted with its image, and a file that the server did not name is never deleted.
			key, isValid := parseOperatorFileName(directory, fileName)
			if isValid && !isUsedByURL[formatURL(key)] {
				unusedURLs = append(unusedURLs, formatURL(key))
			}
		}
	}
	return unusedURLs, nil
}
