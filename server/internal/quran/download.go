package quran

import (
	"context"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"time"
)

const (
	downloadTimeout = 2 * time.Minute
	// maxFileBytes is several times the size of a long ayah's MP3, or of a whole translation.
	maxFileBytes = 32 << 20
)

var downloadClient = &http.Client{Timeout: downloadTimeout}

// downloadFile returns the body at url. A 404 is reported as fs.ErrNotExist.
func downloadFile(ctx context.Context, url string) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, url, nil)
	if err != nil {
		return nil, err
	}
	response, err := downloadClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()

	if response.StatusCode == http.StatusNotFound {
		return nil, fmt.Errorf("GET %s: %w", request.URL.Redacted(), fs.ErrNotExist)
	}
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("GET %s returned status %d", request.URL.Redacted(), response.StatusCode)
	}
	body, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxFileBytes))
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", request.URL.Redacted(), err)
	}
	return body, nil
}
