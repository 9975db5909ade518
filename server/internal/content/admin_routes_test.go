package content_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/content"
	"islamicallone/server/internal/platform/httpapi"
)

func putDraft(operator *apptest.Client, id string, version int32) apptest.Response {
	document := buildDocument(content.Key{Kind: content.KindDua, ID: id}, id)
	return operator.Put("/admin/content/dua/"+id+"/draft", apptest.JSON{"version": version, "document": document})
}

func listItemIDs(operator *apptest.Client, query string) (ids []string, nextCursor string) {
	page := apptest.Decode[httpapi.Page[content.Item]](operator.Get("/admin/content/dua"+query), http.StatusOK)
	for _, item := range page.Items {
		ids = append(ids, item.ID)
	}
	return ids, page.NextCursor
}

func TestOperatorRoutesTakeADraftThroughPublicationAndWithdrawal(t *testing.T) {
	t.Parallel()
	operator := apptest.NewServer(t).SignInOperator()
	draft := apptest.Decode[content.Item](putDraft(operator, "rain", 0), http.StatusOK)

	published := apptest.Decode[content.Item](operator.Post("/admin/content/dua/rain/publish", apptest.JSON{"version": draft.Version}), http.StatusOK)
	operator.Post("/admin/content/dua/rain/withdraw", apptest.JSON{"version": published.Version}).RequireStatus(http.StatusOK)

	assert.JSONEq(t, string(draft.Draft), string(published.Published))
	assert.True(t, apptest.Decode[content.Item](operator.Get("/admin/content/dua/rain"), http.StatusOK).IsWithdrawn)
}

func TestDiscardRouteDeletesAnUnpublishedItem(t *testing.T) {
	t.Parallel()
	operator := apptest.NewServer(t).SignInOperator()
	putDraft(operator, "rain", 0)

	operator.Post("/admin/content/dua/rain/discard", apptest.JSON{"version": 1}).RequireStatus(http.StatusOK)

	operator.Get("/admin/content/dua/rain").RequireError(http.StatusNotFound, "not_found")
}

func TestDraftRouteRefusesAStaleVersion(t *testing.T) {
	t.Parallel()
	operator := apptest.NewServer(t).SignInOperator()
	putDraft(operator, "rain", 0)

	putDraft(operator, "rain", 0).RequireError(http.StatusConflict, "version_conflict")
}

func TestListRouteSelectsItemsByID(t *testing.T) {
	t.Parallel()
	operator := apptest.NewServer(t).SignInOperator()
	putDraft(operator, "rain", 0)
	putDraft(operator, "wind", 0)

	ids, _ := listItemIDs(operator, "?ids=absent&ids=wind")

	assert.Equal(t, []string{"wind"}, ids)
}

func TestListRoutePagesFromTheLatestChange(t *testing.T) {
	t.Parallel()
	operator := apptest.NewServer(t).SignInOperator()
	putDraft(operator, "rain", 0)
	putDraft(operator, "wind", 0)
	putDraft(operator, "travel", 0)

	firstIDs, cursor := listItemIDs(operator, "?limit=2")
	lastIDs, _ := listItemIDs(operator, "?limit=2&cursor="+cursor)

	assert.Equal(t, []string{"travel", "wind"}, firstIDs)
	assert.Equal(t, []string{"rain"}, lastIDs)
}

func TestListRouteSeparatesImportedItemsUntilTheyAreEdited(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	operator := server.SignInOperator()
	_, err := server.Pool.Exec(t.Context(), `
		INSERT INTO content_items (kind, id, published, revision, is_imported, updated_at)
		VALUES ('dua', 'rain', '{}', 1, true, now()), ('dua', 'wind', '{}', 2, true, now())`)
	require.NoError(t, err)
	putDraft(operator, "rain", 1)

	changedIDs, _ := listItemIDs(operator, "")
	importedIDs, _ := listItemIDs(operator, "?isImported=true")

	assert.Equal(t, []string{"rain"}, changedIDs)
	assert.Equal(t, []string{"wind"}, importedIDs)
}
