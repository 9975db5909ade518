// Package httpapi holds what every endpoint shares: the router, errors, guards, paging and limits.
package httpapi

import (
	"context"
	"net/http"
	"path"
	"reflect"
	"strings"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humachi"
	"github.com/go-chi/chi/v5"
)

const (
	// handlerTimeout is below the app's 10 s, so that the app receives the error response.
	handlerTimeout  = 9 * time.Second
	bodyReadTimeout = 10 * time.Second
)

// SessionScheme names the bearer token scheme in openapi.json.
const SessionScheme = "session"

// huma is configured through package variables.
func init() {
	huma.NewError = newHumaError
	huma.DefaultArrayNullable = false
}

// Response is the output of a handler that responds with a JSON body and no headers of its own.
type Response[Body any] struct {
	Body Body
}

// Respond wraps body in a Response.
func Respond[Body any](body Body) *Response[Body] {
	return &Response[Body]{Body: body}
}

// Guard admits or refuses a request before its body is read.
type Guard struct {
	// Check returns the context that the request continues with.
	Check func(w http.ResponseWriter, r *http.Request) (context.Context, error)
	// Security is what the guard adds to the operation in openapi.json.
	Security []map[string][]string
}

// Middleware applies the guard to a handler that is registered on chi directly.
func (guard Guard) Middleware(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, err := guard.Check(w, r)
		if err != nil {
			WriteError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

func (guard Guard) applyToOperation(humaContext huma.Context, next func(huma.Context)) {
	r, w := humachi.Unwrap(humaContext)
	ctx, err := guard.Check(w, r.WithContext(humaContext.Context()))
	if err != nil {
		WriteError(w, r, err)
		return
	}
	next(huma.WithContext(humaContext, ctx))
}

// NewAPI returns the registry of JSON operations, which it serves on router.
func NewAPI(router chi.Router) huma.API {
	return humachi.New(router, huma.Config{
		OpenAPI: &huma.OpenAPI{
			OpenAPI: "3.1.0",
			Info:    &huma.Info{Title: "Islamic All One", Version: "1"},
			Components: &huma.Components{
				Schemas:         huma.NewMapRegistry("#/components/schemas/", getSchemaName),
				SecuritySchemes: map[string]*huma.SecurityScheme{SessionScheme: {Type: "http", Scheme: "bearer"}},
			},
		},
		Formats:       huma.DefaultFormats,
		DefaultFormat: "application/json",
	})
}

// Register adds a JSON operation. The guards run in order, then validation, then handler.
func Register[Input, Output any](api huma.API, operation huma.Operation, handler func(context.Context, *Input) (*Output, error), guards ...Guard) {
	operation.BodyReadTimeout = bodyReadTimeout
	for _, guard := range guards {
		operation.Middlewares = append(operation.Middlewares, guard.applyToOperation)
		operation.Security = append(operation.Security, guard.Security...)
	}
	huma.Register(api, operation, func(ctx context.Context, input *Input) (*Output, error) {
		ctx, cancel := context.WithTimeout(ctx, handlerTimeout)
		defer cancel()
		output, err := handler(ctx, input)
		if err != nil {
			return nil, ConvertError(ctx, err)
		}
		return output, nil
	})
}

// getSchemaName prefixes a feature's type with its package: shop.Order becomes ShopOrder.
func getSchemaName(schemaType reflect.Type, hint string) string {
	name := huma.DefaultSchemaNamer(schemaType, hint)
	for schemaType.Kind() == reflect.Pointer {
		schemaType = schemaType.Elem()
	}
	packagePath := schemaType.PkgPath()
	if packagePath == "" || strings.Contains(packagePath, "/platform/") {
		return name
	}
	packageName := path.Base(packagePath)
	prefix := strings.ToUpper(packageName[:1]) + packageName[1:]
	return prefix + strings.TrimPrefix(name, prefix)
}
