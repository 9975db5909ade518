package app

import (
	"context"
	"fmt"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"islamicallone/server/internal/platform/httpapi"
)

var errDatabaseUnavailable = httpapi.NewError(http.StatusServiceUnavailable, "unavailable", "database is unreachable")

func wireHealth(app *App) {
	httpapi.Register(app.API, huma.Operation{
		OperationID: "checkHealth", Method: http.MethodGet, Path: "/healthz", Summary: "Check that the process is running",
	}, func(context.Context, *struct{}) (*struct{}, error) {
		return nil, nil
	})
	// Redis is not checked, because requests succeed without it.
	httpapi.Register(app.API, huma.Operation{
		OperationID: "checkReadiness", Method: http.MethodGet, Path: "/readyz", Summary: "Check that the database answers",
	}, func(ctx context.Context, _ *struct{}) (*struct{}, error) {
		if err := app.Pool.Ping(ctx); err != nil {
			return nil, fmt.Errorf("%w: %w", errDatabaseUnavailable, err)
		}
		return nil, nil
	})
}
