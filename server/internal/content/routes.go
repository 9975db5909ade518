package content

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"

	"islamicallone/server/internal/content/queries"
	"islamicallone/server/internal/platform/httpapi"
)

const (
	// changesPerPage keeps a page of imported hadith near 600 kB before compression.
	changesPerPage = 100
	// pagesPerMinute is for each IP address, which the phones of one carrier may share.
	pagesPerMinute = 600
)

// Change is the current state of an item.
type Change struct {
	Key
	Document json.RawMessage `json:"document,omitempty" doc:"Absent if the item is withdrawn."`
}

// ChangePage is the next part of what was published since a revision, oldest first.
type ChangePage struct {
	Changes   []Change `json:"changes"`
	Revision  int64    `json:"revision"  doc:"The value of after for the next request."`
	HasMore   bool     `json:"hasMore"`
	IsRestart bool     `json:"isRestart" doc:"after is newer than the server's database, so the changes start over and replace the client's copy."`
}

type listChangesInput struct {
	After int64 `query:"after" minimum:"0" doc:"revision of the previous page, or 0."`
}

// RegisterRoutes adds the app's sync endpoint, which needs no session.
func (service *Service) RegisterRoutes(api huma.API) {
	httpapi.Register(api, huma.Operation{
		OperationID: "listContentChanges", Method: http.MethodGet, Path: "/content/changes",
		Summary:     "List what was published or withdrawn since a revision",
		Middlewares: huma.Middlewares{httpapi.CompressResponse},
	}, service.handleListChanges, httpapi.LimitRate(pagesPerMinute, time.Minute, httpapi.GetClientIP))
}

func (service *Service) handleListChanges(ctx context.Context, input *listChangesInput) (*httpapi.Response[ChangePage], error) {
	latestRevision, err := service.queries.GetLatestRevision(ctx)
	if err != nil {
		return nil, fmt.Errorf("get content revision: %w", err)
	}
	page := ChangePage{Changes: []Change{}, Revision: input.After}
	if input.After > latestRevision {
		page.IsRestart, page.Revision = true, 0
	}
	rows, err := service.queries.ListChanges(ctx, queries.ListChangesParams{AfterRevision: page.Revision, RowLimit: changesPerPage + 1})
	if err != nil {
		return nil, fmt.Errorf("list content changes: %w", err)
	}
	page.HasMore = len(rows) > changesPerPage
	for _, row := range rows[:min(len(rows), changesPerPage)] {
		page.Changes = append(page.Changes, Change{Key: Key{Kind: Kind(row.Kind), ID: row.ID}, Document: row.Published})
		page.Revision = row.Revision
	}
	return httpapi.Respond(page), nil
}
