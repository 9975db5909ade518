package admin_test

import (
	"net/http"
	"os"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/apptest"
)

const indexPage = "<!doctype html><title>Console</title>"

func openConsole(t *testing.T) *apptest.Client {
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"index.html":         {Data: []byte(indexPage)},
		"assets/main-123.js": {Data: []byte("export {};")},
	}))
	return apptest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Config.AdminDirectory = directory }).NewGuest()
}

func TestConsoleServesEveryPageWithAContentSecurityPolicy(t *testing.T) {
	t.Parallel()
	browser := openConsole(t)

	for _, path := range []string{"/console", "/console/", "/console/orders/1"} {
		response := browser.Get(path).RequireStatus(http.StatusOK)

		assert.Equal(t, indexPage, string(response.Body), path)
		assert.Equal(t, "no-cache", response.Header.Get("Cache-Control"), path)
		assert.Contains(t, response.Header.Get("Content-Security-Policy"), "default-src 'self';", path)
		assert.Contains(t, response.Header.Get("Content-Security-Policy"), "frame-ancestors 'none'", path)
	}
}

func TestConsoleAssetsAreCachedIndefinitely(t *testing.T) {
	t.Parallel()

	response := openConsole(t).Get("/console/assets/main-123.js").RequireStatus(http.StatusOK)

	assert.Contains(t, response.Header.Get("Content-Type"), "javascript")
	assert.Contains(t, response.Header.Get("Cache-Control"), "immutable")
}

func TestConsoleServesOnlyFilesAmongItsAssets(t *testing.T) {
	t.Parallel()
	browser := openConsole(t)

	for _, fileName := range []string{"missing.js", "..", "..%2Findex.html"} {
		browser.Get("/console/assets/"+fileName).RequireError(http.StatusNotFound, "not_found")
	}
}
