// Package language lists the interface languages.
package language

import (
	"slices"

	"github.com/danielgtaylor/huma/v2"
)

// Code is the ISO 639-1 code of an interface language.
type Code string

// The interface languages.
const (
	English Code = "en"
	Bangla  Code = "bn"
	Arabic  Code = "ar"
	Turkish Code = "tr"
)

// All holds every interface language.
var All = []Code{English, Bangla, Arabic, Turkish}

// IsSupported reports whether code is an interface language.
func (code Code) IsSupported() bool {
	return slices.Contains(All, code)
}

// Schema makes a Code an enum in requests and in openapi.json.
func (Code) Schema(huma.Registry) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString}
	for _, code := range All {
		schema.Enum = append(schema.Enum, string(code))
	}
	return schema
}
