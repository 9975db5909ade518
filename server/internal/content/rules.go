package content

import (
	"bytes"
	_ "embed"
	"encoding/json"
	"fmt"
	"sync"

	"github.com/santhosh-tekuri/jsonschema/v6"
)

// rulesJSON is generated from packages/content by `npm run generate:api`.
//
//go:embed rules.json
var rulesJSON []byte

// documentRules are what the app requires of a document.
type documentRules struct {
	SchemaByKind       map[Kind]documentSchema `json:"schemaByKind"`
	MaxQuotedAyahCount int                     `json:"maxQuotedAyahCount"`
	// WordCounts is indexed by surah, then by ayah, both from 0.
	WordCounts [][]int `json:"wordCounts"`
}

type documentSchema struct {
	*jsonschema.Schema
}

// UnmarshalJSON compiles a JSON Schema.
func (schema *documentSchema) UnmarshalJSON(data []byte) error {
	const resourceURL = "urn:content:schema"
	source, err := jsonschema.UnmarshalJSON(bytes.NewReader(data))
	if err != nil {
		return err
	}
	compiler := jsonschema.NewCompiler()
	compiler.AssertFormat()
	if err := compiler.AddResource(resourceURL, source); err != nil {
		return err
	}
	schema.Schema, err = compiler.Compile(resourceURL)
	return err
}

var loadRules = sync.OnceValue(func() documentRules {
	var rules documentRules
	if err := json.Unmarshal(rulesJSON, &rules); err != nil {
		panic(fmt.Errorf("embedded rules.json is invalid: %w", err))
	}
	return rules
})
