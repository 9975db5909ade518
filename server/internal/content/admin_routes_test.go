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
	return operator.Put("/admin/content/dua/"+id+"/draft", apptest.JSON{"version": version, "document": apptest.JSON{"id": id}})
}

func TestOperatorRoutesTakeADraftThroughPublicationAndWithdrawal(t *testing.T) {
	t.Parallel()
	operator := apptest.NewServer(t).SignInOperator()
	draft := apptest.Decode[content.Item](putDraft(operator, "rain", 0), http.StatusOK)

	published := apptest.Decode[content.Item](operator.Post("/admin/content/dua/rain/publish", apptest.JSON{"version": draft.Version}), http.StatusOK)
	operator.Post("/admin/content/dua/rain/withdraw", apptest.JSON{"version": published.Version}).RequireStatus(http.StatusOK)

	assert.JSONEq(t, `{"id": "rain"}`, string(published.Published))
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

	page := apptest.Decode[httpapi.Page[content.Item]](operator.Get("/admin/content/dua?ids=absent&ids=wind"), http.StatusOK)

	require.Len(t, page.Items, 1)
	assert.Equal(t, "wind", page.Items[0].ID)
}
