package httpapi

import (
	"net/http"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humachi"
	"github.com/go-chi/chi/v5/middleware"
)

const gzipLevel = 5

var compressHandler = middleware.Compress(gzipLevel)

// CompressResponse is a huma middleware that gzips a large response for clients that accept it.
func CompressResponse(humaContext huma.Context, next func(huma.Context)) {
	r, w := humachi.Unwrap(humaContext)
	compressHandler(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		next(humachi.NewContext(humaContext.Operation(), r, w))
	})).ServeHTTP(w, r)
}
