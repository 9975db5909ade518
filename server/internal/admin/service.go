// Package admin holds what the operator console needs beyond each feature's own routes:
// its cookie session, the audit log and its files.
package admin

//go:generate go tool -modfile=../../tools/sqlc/go.mod sqlc generate

import (
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/jackc/pgx/v5/pgxpool"

	"islamicallone/server/internal/admin/queries"
	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/httpapi"
)

// RoutePrefix starts the path of every route that is for operators only.
const RoutePrefix = "/admin/"

// Service signs operators in to the console and records their changes.
type Service struct {
	queries *queries.Queries
	auth    *auth.Service
	logger  *slog.Logger
	now     func() time.Time
}

// NewService returns a service on pool.
func NewService(pool *pgxpool.Pool, authService *auth.Service, logger *slog.Logger, now func() time.Time) *Service {
	return &Service{queries: queries.New(pool), auth: authService, logger: logger, now: now}
}

// NewMiddleware protects and audits every route of router under RoutePrefix, whichever feature registers it.
func (service *Service) NewMiddleware(router chi.Routes, api huma.API) func(http.Handler) http.Handler {
	adminChain := chi.Chain(
		middleware.SetHeader("Cache-Control", "no-store"),
		sameOriginGuard.Middleware,
		useSessionCookie,
		service.auth.RequireOperator().Middleware,
		service.newAuditMiddleware(router, api),
	)
	return middleware.Maybe(adminChain.Handler, func(r *http.Request) bool {
		return strings.HasPrefix(r.URL.Path, RoutePrefix)
	})
}

// RegisterRoutes adds the console's session and the audit log.
func (service *Service) RegisterRoutes(api huma.API) {
	httpapi.Register(api, huma.Operation{
		OperationID: "createConsoleSession", Method: http.MethodPost, Path: "/auth/console-session",
		Summary: "Exchange an operator's code for the console's cookie", Description: "403 codes: forbidden, account_suspended, cross_site_request.",
	}, service.handleCreateSession, sameOriginGuard)
	httpapi.Register(api, huma.Operation{
		OperationID: "deleteConsoleSession", Method: http.MethodDelete, Path: "/auth/console-session", Summary: "Revoke the console's cookie",
	}, service.handleDeleteSession, sameOriginGuard)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminGetOperator", Method: http.MethodGet, Path: "/admin/me", Summary: "Get the signed-in operator",
	}, handleGetOperator, service.auth.RequireOperator())
	httpapi.Register(api, huma.Operation{
		OperationID: "adminListAuditEntries", Method: http.MethodGet, Path: "/admin/audit-entries", Summary: "List operators' changes, newest first",
	}, service.handleListAuditEntries, service.auth.RequireOperator())
}
