package input_test

import (
	"cmp"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/danielgtaylor/huma/v2"
	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
)

const formContentType = "application/x-www-form-urlencoded"

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

// listOperations returns the operations of the OpenAPI document, and one for each page or file route outside it.
func listOperations(t *testing.T, server *apptest.Server) []*huma.Operation {
	operationByRoute := map[string]*huma.Operation{}
	require.NoError(t, chi.Walk(server.Router, func(method, path string, _ http.Handler, _ ...func(http.Handler) http.Handler) error {
		operationByRoute[method+" "+path] = describeUndocumentedRoute(method, path)
		return nil
	}))
	for _, operation := range server.ListOperations() {
		operationByRoute[operation.Method+" "+operation.Path] = operation
	}
	require.NotEmpty(t, operationByRoute)
	return slices.SortedFunc(maps.Values(operationByRoute), func(first, second *huma.Operation) int {
		return cmp.Or(cmp.Compare(first.Path, second.Path), cmp.Compare(first.Method, second.Method))
	})
}

func describeUndocumentedRoute(method, path string) *huma.Operation {
	text := &huma.Schema{Type: huma.TypeString}
	operation := &huma.Operation{Method: method, Path: path, Parameters: []*huma.Param{
		{Name: "Accept-Language", In: "header", Schema: text},
		{Name: "Range", In: "header", Schema: text},
	}}
	for _, match := range pathParameterPattern.FindAllStringSubmatch(path, -1) {
		operation.Parameters = append(operation.Parameters, &huma.Param{Name: match[1], In: "path", Required: true, Schema: text})
	}
	if method != http.MethodGet {
		// The fields are those of the account deletion page.
		form := &huma.Schema{Type: huma.TypeObject, Required: []string{"email"}, Properties: map[string]*huma.Schema{"email": text, "code": text}}
		operation.RequestBody = &huma.RequestBody{Content: map[string]*huma.MediaType{formContentType: {Schema: form}}}
	}
	return operation
}
