package mosque

import (
	"context"
	"fmt"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"islamicallone/server/internal/mosque/queries"
	"islamicallone/server/internal/platform/httpapi"
)

// Summary counts the mosques that the search covers.
type Summary struct {
	MappedCount      int64 `json:"mappedCount"      doc:"Mosques whose position comes from an import."`
	ApproximateCount int64 `json:"approximateCount" doc:"Bundled mosques that no import has matched."`
}

// RegisterAdminRoutes adds the operators' operations.
func (service *Service) RegisterAdminRoutes(api huma.API, requireOperator httpapi.Guard) {
	httpapi.Register(api, huma.Operation{
		OperationID: "adminGetMosqueSummary", Method: http.MethodGet, Path: "/admin/mosques/summary", Summary: "Count the installed mosques",
	}, service.handleGetSummary, requireOperator)
}

func (service *Service) handleGetSummary(ctx context.Context, _ *struct{}) (*httpapi.Response[Summary], error) {
	counts, err := queries.New(service.pool).CountInstalledMosques(ctx)
	if err != nil {
		return nil, fmt.Errorf("count mosques: %w", err)
	}
	return httpapi.Respond(Summary(counts)), nil
}
