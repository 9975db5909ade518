package admin

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/danielgtaylor/huma/v2"
	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"

	"islamicallone/server/internal/admin/queries"
	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/httpapi"
)

const (
	maxRequestBytes   = 32 << 10
	maxResponseBytes  = 1 << 20
	auditWriteTimeout = 5 * time.Second
	// previewSuffix ends the path of a POST that changes nothing.
	previewSuffix = "/preview"
)

// resultFields are the response's fields that say what changed. The others are not kept, because
// they can hold a shopper's details, which must not outlive the account.
var resultFields = []string{"id", "kind", "number", "sku", "word", "url", "createCount", "updateCount"}

// newAuditMiddleware records each write. The entry is inserted before the handler runs, so no
// change goes unrecorded if the process or the database fails in between.
func (service *Service) newAuditMiddleware(router chi.Routes, api huma.API) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			route := chi.NewRouteContext()
			pattern := router.Find(route, r.Method, cmp.Or(r.URL.RawPath, r.URL.Path))
			if r.Method == http.MethodGet || pattern == "" || strings.HasSuffix(pattern, previewSuffix) {
				next.ServeHTTP(w, r)
				return
			}
			entryID, err := service.insertEntry(r, getOperationID(api, r.Method, pattern), route.URLParam("id"))
			if err != nil {
				httpapi.WriteError(w, r, fmt.Errorf("insert audit entry: %w", err))
				return
			}

			request, response := &boundedBuffer{limit: maxRequestBytes}, &boundedBuffer{limit: maxResponseBytes}
			r.Body = teeBody{Reader: io.TeeReader(r.Body, request), Closer: r.Body}
			recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			recorder.Tee(response)
			next.ServeHTTP(recorder, r)

			if err := service.completeEntry(r.Context(), entryID, recorder.Status(), request.Bytes(), response.Bytes()); err != nil {
				service.logger.ErrorContext(r.Context(), "audit entry is incomplete", "entryID", entryID, "error", err)
			}
		})
	}
}

func (service *Service) insertEntry(r *http.Request, operationID, idParameter string) (int64, error) {
	ctx, cancel := context.WithTimeout(r.Context(), auditWriteTimeout)
	defer cancel()
	params := queries.InsertAuditEntryParams{
		OperatorID: new(auth.GetUser(ctx).ID), OperationID: operationID, Path: r.URL.EscapedPath(), CreatedAt: service.now(),
	}
	if targetID, err := uuid.Parse(idParameter); err == nil {
		params.TargetID = &targetID
	}
	return service.queries.InsertAuditEntry(ctx, params)
}

// completeEntry deletes the entry of a refused request. One that failed or was abandoned stays, because its change may have committed.
func (service *Service) completeEntry(ctx context.Context, entryID int64, status int, request, response []byte) error {
	isAbandoned := ctx.Err() != nil
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), auditWriteTimeout)
	defer cancel()
	if status >= http.StatusBadRequest && status < http.StatusInternalServerError && !isAbandoned {
		return service.queries.DeleteAuditEntry(ctx, entryID)
	}
	params := queries.CompleteAuditEntryParams{ID: entryID, ResponseStatus: new(int32(status))}
	if json.Valid(request) && utf8.Valid(request) {
		params.Request = request
	}
	var fields map[string]json.RawMessage
	if json.Unmarshal(response, &fields) == nil {
		maps.DeleteFunc(fields, func(name string, _ json.RawMessage) bool { return !slices.Contains(resultFields, name) })
		result, err := json.Marshal(fields)
		if err != nil {
			return err
		}
		params.Result = result
	}
	return service.queries.CompleteAuditEntry(ctx, params)
}

// getOperationID returns the route's id in openapi.json, or its method and pattern if it has none.
func getOperationID(api huma.API, method, pattern string) string {
	if item := api.OpenAPI().Paths[pattern]; item != nil {
		for _, operation := range []*huma.Operation{item.Post, item.Put, item.Patch, item.Delete} {
			if operation != nil && operation.Method == method {
				return operation.OperationID
			}
		}
	}
	return method + " " + pattern
}

type teeBody struct {
	io.Reader
	io.Closer
}

// boundedBuffer keeps the first limit bytes. A truncated document is invalid JSON, so it is not stored.
type boundedBuffer struct {
	bytes.Buffer
	limit int
}

func (buffer *boundedBuffer) Write(data []byte) (int, error) {
	buffer.Buffer.Write(data[:min(len(data), buffer.limit-buffer.Len())])
	return len(data), nil
}
