package admin

import (
	"io/fs"
	"net/http"
	"os"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"islamicallone/server/internal/platform/httpapi"
)

const (
	// consolePath matches `base` in apps/admin/vite.config.ts.
	consolePath = "/console/"
	gzipLevel   = 5
	// Mantine writes its theme into style elements, so styles may be inline. Scripts may not.
	contentSecurityPolicy = "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; " +
		"object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)

// RegisterConsole serves the console's build from directory.
func RegisterConsole(router chi.Router, directory string) {
	files := os.DirFS(directory)
	router = router.With(
		middleware.SetHeader("Content-Security-Policy", contentSecurityPolicy),
		middleware.SetHeader("Referrer-Policy", "same-origin"),
		middleware.Compress(gzipLevel),
	)
	router.Get("/console", http.RedirectHandler(consolePath, http.StatusFound).ServeHTTP)

	// An asset's name holds the hash of its content.
	router.Get(consolePath+"assets/{fileName}", func(w http.ResponseWriter, r *http.Request) {
		serveFile(w, r, files, "assets/"+chi.URLParam(r, "fileName"), "public, max-age=31536000, immutable")
	})
	// Every other path is a page, which the console's own router resolves.
	router.Get(consolePath+"*", func(w http.ResponseWriter, r *http.Request) {
		serveFile(w, r, files, "index.html", "no-cache")
	})
}

func serveFile(w http.ResponseWriter, r *http.Request, files fs.FS, name, cacheControl string) {
	if info, err := fs.Stat(files, name); err != nil || info.IsDir() {
		httpapi.WriteError(w, r, httpapi.NewNotFoundError("file "+name+" in ADMIN_DIRECTORY"))
		return
	}
	w.Header().Set("Cache-Control", cacheControl)
	http.ServeFileFS(w, r, files, name)
}
