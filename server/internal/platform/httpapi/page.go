package httpapi

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// PageQuery is embedded in the input of an operation that lists with keyset pagination.
type PageQuery struct {
	Cursor string `query:"cursor" maxLength:"1024" doc:"nextCursor of the previous page."`
	Limit  int32  `query:"limit"  minimum:"1"      maximum:"100" default:"20"`
}

// RowLimit is the SQL LIMIT for the page. The extra row tells NewPage that another page follows.
func (query PageQuery) RowLimit() int32 {
	return query.Limit + 1
}

// Page is one page of a list.
type Page[Item any] struct {
	Items      []Item `json:"items"`
	NextCursor string `json:"nextCursor,omitempty" doc:"Absent on the last page."`
}

// TimeKey is the sort key of a list ordered by (created_at, id).
type TimeKey struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// MaxTimeKey sorts after every row, so it starts a list that is newest first. The zero TimeKey starts one that is oldest first.
var MaxTimeKey = TimeKey{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC), ID: uuid.Max}

// DecodeCursor returns the sort key that the page starts after, or firstKey for the first page.
func DecodeCursor[Key any](query PageQuery, firstKey Key) (Key, error) {
	if query.Cursor == "" {
		return firstKey, nil
	}
	var key Key
	encodedKey, err := base64.RawURLEncoding.DecodeString(query.Cursor)
	if err != nil || json.Unmarshal(encodedKey, &key) != nil {
		return key, NewBadRequestError("query.cursor: expected the nextCursor of a previous page")
	}
	return key, nil
}

// NewPage builds a page from items that were selected with query.RowLimit().
func NewPage[Item, Key any](query PageQuery, items []Item, getKey func(Item) Key) (Page[Item], error) {
	if len(items) <= int(query.Limit) {
		return Page[Item]{Items: append([]Item{}, items...)}, nil
	}
	items = items[:query.Limit]
	encodedKey, err := json.Marshal(getKey(items[len(items)-1]))
	if err != nil {
		return Page[Item]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[Item]{Items: items, NextCursor: base64.RawURLEncoding.EncodeToString(encodedKey)}, nil
}
