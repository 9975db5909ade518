// Package app wires the features together, for both binaries and the tests.
package app

import (
	"context"
	"log/slog"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"

	"islamicallone/server/internal/account"
	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/billing"
	"islamicallone/server/internal/platform/config"
	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/platform/jobs"
	"islamicallone/server/internal/platform/mail"
	"islamicallone/server/internal/push"
)

// Dependencies is what an entry point hands in.
type Dependencies struct {
	Config config.Config
	Pool   *pgxpool.Pool
	Logger *slog.Logger
	Mailer mail.Sender
	// PushChannels is empty where push is off.
	PushChannels push.Channels
	Now          func() time.Time

	StoreVerifiers map[billing.Store]billing.Verifier
}

// App holds what a feature is wired to.
type App struct {
	Dependencies
	// Router is the server's http.Handler. Uploads, files and pages are registered on it directly.
	Router chi.Router
	// API takes the JSON operations, which openapi.json describes.
	API     huma.API
	Jobs    *jobs.Registry
	Metrics *prometheus.Registry
	Auth    *auth.Service
	Account *account.Service
}

// New wires every feature. It performs no I/O, so openapi.json is generated with empty dependencies.
func New(dependencies Dependencies) *App {
	metrics := prometheus.NewRegistry()
	metrics.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	router := httpapi.NewRouter(dependencies.Config, dependencies.Logger, metrics)
	authService := auth.NewService(dependencies.Pool, dependencies.Mailer, dependencies.Config.SecretKey, dependencies.Now)
	app := &App{
		Dependencies: dependencies,
		Router:       router,
		API:          httpapi.NewAPI(router),
		Jobs:         jobs.NewRegistry(dependencies.Pool),
		Metrics:      metrics,
		Auth:         authService,
		Account:      account.NewService(dependencies.Pool, authService, dependencies.Now),
	}
	for _, wireFeature := range features {
		wireFeature(app)
	}
	return app
}

// RunWorker runs jobs until ctx ends.
func (app *App) RunWorker(ctx context.Context) error {
	return app.Jobs.RunWorker(ctx, app.Config.RedisURL, app.Logger, app.Metrics)
}
