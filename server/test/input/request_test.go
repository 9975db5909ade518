package input_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// patternSamples holds a match for each pattern in the OpenAPI document that a UUID does not match.
var patternSamples = []string{"100.00", "01700000000", "123456", "sample", "/media/products/" + uuid.Nil.String() + ".jpg"}

var sampleByFormat = map[string]string{"date": "2026-01-01", "date-time": "2026-01-01T00:00:00Z", "uri": "https://example.com/"}

// requestBuilder derives a valid request from an operation's schemas, and applies one mutation to it.
type requestBuilder struct {
	t           *testing.T
	schemas     huma.Registry
	pathID      string
	valueByName map[string]any
	mutation    mutation
	// includesOptional adds every optional field. Otherwise only those that hold the mutation are added.
	includesOptional bool
	// schemaByLocation receives each location of the request.
	schemaByLocation map[string]*huma.Schema
}

func (builder *requestBuilder) buildRequest(operation *huma.Operation) *http.Request {
	path, query, header := operation.Path, url.Values{}, http.Header{}
	for _, parameter := range operation.Parameters {
		value := builder.buildField(parameter.In+"."+parameter.Name, parameter.Name, parameter.Schema, parameter.Required)
		switch {
		case parameter.In == "path":
			path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(fmt.Sprint(value)), 1)
		case isOmitted(value):
		case parameter.In == "query":
			query.Set(parameter.Name, fmt.Sprint(value))
		default:
			header.Set(parameter.Name, fmt.Sprint(value))
		}
	}
	var body io.Reader
	if operation.RequestBody != nil {
		contentType := slices.Min(slices.Collect(maps.Keys(operation.RequestBody.Content)))
		header.Set("Content-Type", contentType)
		body = builder.encodeBody(contentType, builder.buildValue("body", "body", operation.RequestBody.Content[contentType].Schema))
	}
	request := httptest.NewRequestWithContext(builder.t.Context(), operation.Method, path+"?"+query.Encode(), body)
	request.Header = header
	return request
}

func (builder *requestBuilder) encodeBody(contentType string, value any) io.Reader {
	switch body := value.(type) {
	case rawBody:
		return strings.NewReader(string(body))
	case interruptedBody:
		return io.MultiReader(strings.NewReader(string(body)), iotest.ErrReader(io.ErrUnexpectedEOF))
	}
	if fields, isObject := value.(map[string]any); isObject && contentType == formContentType {
		form := url.Values{}
		for name, field := range fields {
			form.Set(name, fmt.Sprint(field))
		}
		return strings.NewReader(form.Encode())
	}
	body, err := json.Marshal(value)
	require.NoError(builder.t, err)
	return bytes.NewReader(body)
}

func (builder *requestBuilder) buildField(location, name string, schema *huma.Schema, isRequired bool) any {
	holdsMutation := strings.HasPrefix(builder.mutation.location+".", location+".")
	if isRequired || holdsMutation || builder.includesOptional {
		return builder.buildValue(location, name, schema)
	}
	return omitted{}
}

func (builder *requestBuilder) buildValue(location, name string, schema *huma.Schema) any {
	if schema.Ref != "" {
		schema = builder.schemas.SchemaFromRef(schema.Ref)
	}
	builder.schemaByLocation[location] = schema
	field, isExtraField := builder.mutation.value.(extraField)
	switch {
	case location == builder.mutation.location && isExtraField:
		return map[string]any{"id": builder.pathID, "extra": json.RawMessage(field)}
	case location == builder.mutation.location:
		return builder.mutation.value
	case len(schema.OneOf) > 0:
		return builder.buildValue(location, name, schema.OneOf[0])
	case schema.Type == huma.TypeObject:
		return builder.buildObject(location, schema)
	case schema.Type == huma.TypeArray:
		return []any{builder.buildValue(location+".0", name, schema.Items)}
	case strings.HasPrefix(location, "path.") && len(schema.Enum) == 0:
		return builder.pathID
	case builder.valueByName[name] != nil && (len(schema.Enum) == 0 || slices.Contains(schema.Enum, builder.valueByName[name])):
		return builder.valueByName[name]
	default:
		return buildScalar(schema)
	}
}

func (builder *requestBuilder) buildObject(location string, schema *huma.Schema) map[string]any {
	object := map[string]any{}
	for name, property := range schema.Properties {
		object[name] = builder.buildField(location+"."+name, name, property, slices.Contains(schema.Required, name))
	}
	// The API's maps are keyed by language.
	if valueSchema, isMap := schema.AdditionalProperties.(*huma.Schema); isMap {
		object["en"] = builder.buildValue(location+".en", "en", valueSchema)
	}
	maps.DeleteFunc(object, func(_ string, value any) bool { return isOmitted(value) })
	return object
}

func buildScalar(schema *huma.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type == huma.TypeBoolean:
		return true
	case schema.Type == huma.TypeInteger, schema.Type == huma.TypeNumber:
		return 1
	case sampleByFormat[schema.Format] != "":
		return sampleByFormat[schema.Format]
	}
	// A new UUID is valid as text, as an id and as an idempotency key.
	text := uuid.NewString()
	pattern := regexp.MustCompile(schema.Pattern)
	if index := slices.IndexFunc(patternSamples, pattern.MatchString); index >= 0 && !pattern.MatchString(text) {
		return patternSamples[index]
	}
	return text
}

func isOmitted(value any) bool {
	_, isOmitted := value.(omitted)
	return isOmitted
}
