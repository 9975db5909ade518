package content

import (
	"encoding/json"
	"fmt"
	"regexp"
	"slices"
	"time"

	"github.com/danielgtaylor/huma/v2"

	"islamicallone/server/internal/content/queries"
	"islamicallone/server/internal/platform/httpapi"
)

const maxIDLength = 80

var idPattern = regexp.MustCompile(`^[a-z0-9]+(-[a-z0-9]+)*$`)

// Kind selects a document's schema in packages/content.
type Kind string

// The kinds of document. A clip's id is that of the guide text which it records.
const (
	KindHadith Kind = "hadith"
	KindDua    Kind = "dua"
	KindCourse Kind = "course"
	KindClip   Kind = "clip"
)

var kinds = []Kind{KindHadith, KindDua, KindCourse, KindClip}

// Schema makes a Kind an enum in requests and in openapi.json.
func (Kind) Schema(huma.Registry) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString}
	for _, kind := range kinds {
		schema.Enum = append(schema.Enum, string(kind))
	}
	return schema
}

// Key identifies an item.
type Key struct {
	Kind Kind   `json:"kind"`
	ID   string `json:"id"`
}

// Item is what an operator edits. Without a published document or a withdrawal, apps show the
// bundled item of the same key, if there is one.
type Item struct {
	Key
	Draft       json.RawMessage `json:"draft,omitempty"     doc:"Changes that apps do not see yet."`
	Published   json.RawMessage `json:"published,omitempty"`
	IsWithdrawn bool            `json:"isWithdrawn"`
	IsImported  bool            `json:"isImported"`
	Version     int32           `json:"version"             doc:"The expected version of the next change."`
	UpdatedAt   time.Time       `json:"updatedAt"`
}

func newItem(row queries.ContentItem) Item {
	return Item{
		Key:         Key{Kind: Kind(row.Kind), ID: row.ID},
		Draft:       row.Draft,
		Published:   row.Published,
		IsWithdrawn: row.Revision != nil && row.Published == nil,
		IsImported:  row.IsImported,
		Version:     row.Version,
		UpdatedAt:   row.UpdatedAt,
	}
}

func (key Key) validate() error {
	if !slices.Contains(kinds, key.Kind) {
		return httpapi.NewBadRequestError(fmt.Sprintf("kind must be one of %v, got %q", kinds, key.Kind))
	}
	if len(key.ID) > maxIDLength || !idPattern.MatchString(key.ID) {
		return httpapi.NewBadRequestError(fmt.Sprintf("id must be lowercase words joined by hyphens, at most %d characters, got %q", maxIDLength, key.ID))
	}
	return nil
}

// validateDraft checks only the id, because a draft may be incomplete.
func validateDraft(document json.RawMessage, expectedID string) error {
	var fields map[string]any
	if err := json.Unmarshal(document, &fields); err != nil || fields["id"] != expectedID {
		return httpapi.NewBadRequestError(fmt.Sprintf("document must be a JSON object whose id is %q", expectedID))
	}
	return nil
}
