package admin

import (
	"context"
	"encoding/json"
	"fmt"
	"math"
	"net/http"
	"time"

	"islamicallone/server/internal/admin/queries"
	"islamicallone/server/internal/platform/httpapi"
)

// AuditEntry is one change by an operator.
type AuditEntry struct {
	ID            int64           `json:"id"`
	OperatorEmail string          `json:"operatorEmail"         doc:"Empty once the account is erased."`
	OperationID   string          `json:"operationId"           doc:"The operation's id in this document."`
	Path          string          `json:"path"`
	TargetEmail   string          `json:"targetEmail,omitempty" doc:"The address of the user whom the path names."`
	Request       json.RawMessage `json:"request,omitempty"     doc:"The body, unless it is a file or above 32 kB."`
	Result        json.RawMessage `json:"result,omitempty"      doc:"The fields of the response that identify what changed."`
	IsConfirmed   bool            `json:"isConfirmed"           doc:"False if the request is in progress or failed, so the change may not have applied."`
	CreatedAt     time.Time       `json:"createdAt"`
}

func (service *Service) handleListAuditEntries(ctx context.Context, input *httpapi.PageQuery) (*httpapi.Response[httpapi.Page[AuditEntry]], error) {
	beforeID, err := httpapi.DecodeCursor(*input, int64(math.MaxInt64))
	if err != nil {
		return nil, err
	}
	rows, err := service.queries.ListAuditEntries(ctx, queries.ListAuditEntriesParams{BeforeID: beforeID, RowLimit: input.RowLimit()})
	if err != nil {
		return nil, fmt.Errorf("list audit entries: %w", err)
	}
	entries := make([]AuditEntry, len(rows))
	for index, row := range rows {
		entry := row.AuditEntry
		entries[index] = AuditEntry{
			ID: entry.ID, OperatorEmail: row.OperatorEmail, OperationID: entry.OperationID, Path: entry.Path,
			TargetEmail: row.TargetEmail, Request: entry.Request, Result: entry.Result, CreatedAt: entry.CreatedAt.UTC(),
			IsConfirmed: entry.ResponseStatus != nil && *entry.ResponseStatus < http.StatusBadRequest,
		}
	}
	page, err := httpapi.NewPage(*input, entries, func(entry AuditEntry) int64 { return entry.ID })
	return httpapi.Respond(page), err
}
