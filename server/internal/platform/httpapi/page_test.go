package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/platform/httpapi"
)

func getKey(item int) int { return item }

func TestCursorNamesLastItemOfPage(t *testing.T) {
	page, err := httpapi.NewPage(httpapi.PageQuery{Limit: 2}, []int{10, 20, 30}, getKey)
	require.NoError(t, err)

	key, err := httpapi.DecodeCursor(httpapi.PageQuery{Cursor: page.NextCursor}, 0)

	require.NoError(t, err)
	assert.Equal(t, []int{10, 20}, page.Items)
	assert.Equal(t, 20, key)
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	page, err := httpapi.NewPage(httpapi.PageQuery{Limit: 2}, []int{10, 20}, getKey)

	require.NoError(t, err)
	assert.Empty(t, page.NextCursor)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	_, err := httpapi.DecodeCursor(httpapi.PageQuery{Cursor: "abc"}, httpapi.MaxTimeKey)

	assert.ErrorContains(t, err, "query.cursor")
}
