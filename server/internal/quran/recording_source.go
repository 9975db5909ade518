package quran

import (
	"context"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
)

// RecordingSource returns the contents of a file such as "002255.mp3", or fs.ErrNotExist.
type RecordingSource func(ctx context.Context, fileName string) ([]byte, error)

// NewRecordingSource reads from location, which is an HTTP base URL or a directory.
func NewRecordingSource(location string) (RecordingSource, error) {
	if baseURL, err := url.Parse(location); err == nil && (baseURL.Scheme == "http" || baseURL.Scheme == "https") {
		return func(ctx context.Context, fileName string) ([]byte, error) {
			return downloadFile(ctx, baseURL.JoinPath(fileName).String())
		}, nil
	}
	if info, err := os.Stat(location); err != nil || !info.IsDir() {
		return nil, fmt.Errorf("source must be an http(s) URL or an existing directory, got %q", location)
	}
	return func(_ context.Context, fileName string) ([]byte, error) {
		return os.ReadFile(filepath.Join(location, fileName))
	}, nil
}
