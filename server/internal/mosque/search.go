// Package mosque finds the mosques near a position, and imports them.
package mosque

//go:generate go tool -modfile=../../tools/sqlc/go.mod sqlc generate

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"net/http"
	"slices"

	"github.com/danielgtaylor/huma/v2"
	"github.com/jackc/pgx/v5/pgxpool"

	"islamicallone/server/internal/mosque/queries"
	"islamicallone/server/internal/platform/httpapi"
)

// roundingMarginKm is the farthest that rounding both coordinates to two decimals moves a position.
const roundingMarginKm = 0.8

// maxResultCount is also the LIMIT of ListNearestMosques, where a constant lets PostgreSQL reuse one plan.
const maxResultCount = 200

// Mosque is a search result.
type Mosque struct {
	ID   int64   `json:"id"`
	Lat  float64 `json:"lat"`
	Lon  float64 `json:"lon"`
	Name string  `json:"name" doc:"Empty if the mosque has no recorded name."`
}

// Service searches and imports mosques.
type Service struct {
	pool *pgxpool.Pool
}

// NewService returns a Service on the mosques table of pool.
func NewService(pool *pgxpool.Pool) *Service {
	return &Service{pool: pool}
}

type searchInput struct {
	Lat    float64 `query:"lat"    required:"true" minimum:"-90"  maximum:"90"`
	Lon    float64 `query:"lon"    required:"true" minimum:"-180" maximum:"180"`
	Radius float64 `query:"radius" required:"true" minimum:"1"    maximum:"10"  doc:"In kilometres. The server adds 0.8 km, because the app rounds lat and lon."`
}

// Resolve refuses NaN, which passes the minimum and maximum checks.
func (input *searchInput) Resolve(huma.Context) []error {
	var failures []error
	checkNumber := func(name string, value float64) {
		if math.IsNaN(value) {
			failures = append(failures, &huma.ErrorDetail{Location: "query." + name, Message: "expected a number, got NaN"})
		}
	}
	checkNumber("lat", input.Lat)
	checkNumber("lon", input.Lon)
	checkNumber("radius", input.Radius)
	return failures
}

// RegisterRoutes adds GET /mosques.
func (service *Service) RegisterRoutes(api huma.API) {
	httpapi.Register(api, huma.Operation{
		OperationID: "searchMosques", Method: http.MethodGet, Path: "/mosques", Summary: "List up to 200 mosques, nearest first",
	}, service.handleSearch)
}

func (service *Service) handleSearch(ctx context.Context, input *searchInput) (*httpapi.Response[[]Mosque], error) {
	center, radiusKm := position{input.Lat, input.Lon}, input.Radius+roundingMarginKm
	lonRanges := listLonRanges(center, radiusKm)
	mosques := make([]Mosque, 0, maxResultCount)
	for _, lonRange := range lonRanges {
		rows, err := queries.New(service.pool).ListNearestMosques(ctx, queries.ListNearestMosquesParams{
			Lat:            center.lat,
			Lon:            center.lon,
			LatCosine:      math.Cos(toRadians(center.lat)),
			MinAngleCosine: math.Cos(radiusKm / earthRadiusKm),
			LatBands:       listLatBands(center, radiusKm),
			West:           lonRange.west,
			East:           lonRange.east,
		})
		if err != nil {
			return nil, fmt.Errorf("list nearest mosques: %w", err)
		}
		for _, row := range rows {
			mosques = append(mosques, Mosque(row))
		}
	}
	// The two sides of the antimeridian arrive sorted separately.
	if len(lonRanges) > 1 {
		getDistanceKm := func(mosque Mosque) float64 { return calculateDistanceKm(center, position{mosque.Lat, mosque.Lon}) }
		slices.SortFunc(mosques, func(first, second Mosque) int { return cmp.Compare(getDistanceKm(first), getDistanceKm(second)) })
	}
	return httpapi.Respond(mosques[:min(len(mosques), maxResultCount)]), nil
}
