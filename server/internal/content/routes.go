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
	// maxPageBytes ends a page of large documents early, so that a phone can parse it at once.
	maxPageBytes = 1 << 20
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
	IsRestart bool     `json:"isRestart" doc:"This database did not assign after, as happens when it is restored, so the changes start over and replace the client's copy."`
}

// ImportSummary measures the imported hadith that follow a revision.
type ImportSummary struct {
	HadithCount int64 `json:"hadithCount"`
	ByteCount   int64 `json:"byteCount"   doc:"The size of their documents before compression."`
}

// RevisionQuery is embedded in the input of an operation on what follows a revision.
type RevisionQuery struct {
	After int64 `query:"after" minimum:"0" doc:"revision of the previous page, or 0."`
}

type listChangesInput struct {
	RevisionQuery
	ExcludeImported bool `query:"excludeImported" doc:"Leaves out the imported hadith that no operator has changed."`
}

// RegisterRoutes adds the app's sync endpoints, which need no session.
func (service *Service) RegisterRoutes(api huma.API) {
	limitRate := httpapi.LimitRate(pagesPerMinute, time.Minute, httpapi.GetClientIP)
	httpapi.Register(api, huma.Operation{
		OperationID: "listContentChanges", Method: http.MethodGet, Path: "/content/changes",
		Summary:     "List what was published or withdrawn since a revision",
		Middlewares: huma.Middlewares{httpapi.CompressResponse},
	}, service.handleListChanges, limitRate)
	httpapi.Register(api, huma.Operation{
		OperationID: "getImportSummary", Method: http.MethodGet, Path: "/content/import-summary",
		Summary: "Measure the hadith that were imported since a revision",
	}, service.handleGetImportSummary, limitRate)
}

func (service *Service) handleListChanges(ctx context.Context, input *listChangesInput) (*httpapi.Response[ChangePage], error) {
	startRevision, err := service.resolveRevision(ctx, input.After)
	if err != nil {
		return nil, err
	}
	rows, err := service.queries.ListChanges(ctx, queries.ListChangesParams{
		AfterRevision: startRevision, ExcludeImported: input.ExcludeImported, RowLimit: changesPerPage + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list content changes: %w", err)
	}
	page := ChangePage{Changes: []Change{}, Revision: startRevision, IsRestart: startRevision != input.After}
	byteCount := 0
	for _, row := range rows {
		if len(page.Changes) == changesPerPage || byteCount >= maxPageBytes {
			page.HasMore = true
			break
		}
		page.Changes = append(page.Changes, Change{Key: Key{Kind: Kind(row.Kind), ID: row.ID}, Document: row.Published})
		page.Revision = row.Revision
		byteCount += len(row.Published)
	}
	return httpapi.Respond(page), nil
}

func (service *Service) handleGetImportSummary(ctx context.Context, input *RevisionQuery) (*httpapi.Response[ImportSummary], error) {
	startRevision, err := service.resolveRevision(ctx, input.After)
	if err != nil {
		return nil, err
	}
	summary, err := service.queries.SummarizeImports(ctx, startRevision)
	if err != nil {
		return nil, fmt.Errorf("summarize imported hadith: %w", err)
	}
	return httpapi.Respond(ImportSummary(summary)), nil
}

// resolveRevision returns revision, or 0 if this database did not assign it.
func (service *Service) resolveRevision(ctx context.Context, revision int64) (int64, error) {
	isKnown, err := service.queries.IsKnownRevision(ctx, revision)
	if err != nil {
		return 0, fmt.Errorf("look up content revision %d: %w", revision, err)
	}
	if !isKnown {
		return 0, nil
	}
	return revision, nil
}
