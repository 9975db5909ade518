package input_test

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/danielgtaylor/huma/v2"
)

// mutation replaces the value at one location, such as "query.limit" or "body.items.0.quantity", in a valid request.
type mutation struct {
	location string
	value    any
}

func (change mutation) String() string {
	return fmt.Sprintf("%s = %T %.80q", change.location, change.value, fmt.Sprint(change.value))
}

// omitted is the value of a field that the request leaves out.
type omitted struct{}

// rawBody is a whole body, sent without encoding.
type rawBody string

// interruptedBody is the start of a body whose connection then closes.
type interruptedBody string

// extraField is JSON text to add to a valid free-form object.
type extraField string

var wronglyTypedValues = []any{omitted{}, nil, true, json.Number("1"), "text", []any{nil}, map[string]any{"\x00": nil}}

var invalidValuesByType = map[string][]any{
	huma.TypeString: {
		"", " ", "\x00", "a\x00b", "\xff\xfe", "a\r\nb", "\u200b\u202e", "a\x00@example.com",
		`%_\`, `'";--`, "../..", "Local", "-1", "99999999.99",
		"00000000-0000-0000-0000-000000000000", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "0000-01-01",
		strings.Repeat("a", 10_000),
	},
	huma.TypeInteger: invalidNumbers,
	huma.TypeNumber:  invalidNumbers,
}

var invalidNumbers = []any{
	json.Number("0"), json.Number("-1"), json.Number("1.5"), json.Number("1.0"), json.Number("1e-320"), json.Number("1e999"),
	json.Number("2147483647"), json.Number("2147483648"), json.Number("9223372036854775807"), json.Number("-9223372036854775808"),
	"NaN", "Inf", "\x00",
}

var invalidCursorKeys = []string{`null`, `"\u0000"`, `-9223372036854775808`, `{}`, `{"time":"0000-01-01T00:00:00+23:59"}`}

var invalidBodies = []any{
	rawBody(""), rawBody("{"), rawBody("\x00"), rawBody("\xff\xfe\x00"), rawBody("{}{}"), rawBody("a=%zz;%00"),
	rawBody(strings.Repeat("[", 20_000)), rawBody(`"` + strings.Repeat("a", 5<<20) + `"`),
	rawBody("sku,name,category,price,lat,lon\na\x00,\xff,attar,1e99,NaN,1e999\n\""),
	interruptedBody("{"), interruptedBody("\xff\xd8\xff" + strings.Repeat("a", 1000)),
	// The signatures of JPEG, PNG, WebP, MP4, MP3 and ZIP, without their content.
	rawBody("\xff\xd8\xff\xe1\xff\xff"), rawBody("\x89PNG\r\n\x1a\n"), rawBody("RIFF\xff\xff\xff\xffWEBPVP8 "),
	rawBody("\xff\xff\xff\xffftypisom"), rawBody("ID3\x04"), rawBody("PK\x03\x04"),
}

// listInvalidValues returns values that break the schema, and extreme ones that pass it.
func listInvalidValues(location string, schema *huma.Schema) []any {
	values := slices.Concat(wronglyTypedValues, invalidValuesByType[schema.Type], schema.Enum)
	for _, limit := range []*float64{schema.Minimum, schema.Maximum} {
		if limit != nil {
			values = append(values, json.Number(strconv.FormatFloat(*limit, 'f', -1, 64)))
		}
	}
	if schema.MaxLength != nil {
		// U+FDFA has 3 bytes, and 18 characters after NFKC normalization.
		values = append(values, strings.Repeat("\ufdfa", *schema.MaxLength))
	}
	switch location {
	case "body":
		values = append(values, invalidBodies...)
	case "body.document":
		for _, field := range []string{`"\u0000"`, `"\ud800"`, `1e999999`, `1e-999999`, "\"\xff\"", strings.Repeat("[", 5000) + strings.Repeat("]", 5000)} {
			values = append(values, extraField(field))
		}
	case "query.cursor":
		for _, key := range invalidCursorKeys {
			values = append(values, base64.RawURLEncoding.EncodeToString([]byte(key)))
		}
	}
	return values
}
