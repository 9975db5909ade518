package dev

import (
	"net/http"
	"net/netip"

	"github.com/go-chi/cors"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/platform/httpapi"
)

// NewHandler serves the API to the browser preview, which has another origin, and adds the routes of the end-to-end tests.
func NewHandler(application *app.App, mailer *Mailer) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", cors.New(cors.Options{
		AllowedOrigins: []string{"http://localhost:*", "http://127.0.0.1:*"},
		AllowedMethods: []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"ETag", "Content-Range", "Retry-After"},
	}).Handler(application.Router))

	mux.Handle("GET /dev/mail", requireLocalTool(func(w http.ResponseWriter, r *http.Request) {
		httpapi.WriteJSON(w, http.StatusOK, mailer.ListMessages(r.URL.Query().Get("to")))
	}))
	mux.Handle("POST /dev/operators", requireLocalTool(func(w http.ResponseWriter, r *http.Request) {
		operator, err := application.Auth.EnsureOperator(r.Context(), r.URL.Query().Get("email"))
		if err != nil {
			httpapi.WriteError(w, r, err)
			return
		}
		httpapi.WriteJSON(w, http.StatusOK, operator)
	}))
	return mux
}

// requireLocalTool hides a route from other devices, which DEV_HOST admits, and from web pages, which send an Origin header.
func requireLocalTool(next http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		peer, err := netip.ParseAddrPort(r.RemoteAddr)
		if err != nil || !peer.Addr().IsLoopback() || r.Header.Get("Origin") != "" {
			httpapi.WriteError(w, r, httpapi.NewNotFoundError("route"))
			return
		}
		next(w, r)
	}
}
