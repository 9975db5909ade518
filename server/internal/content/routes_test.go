package content_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/content"
)

func listOperatorChanges(server *apptest.Server) []content.Change {
	return apptest.Decode[content.ChangePage](server.NewGuest().Get("/content/changes?excludeImported=true"), http.StatusOK).Changes
}

func getImportSummary(server *apptest.Server, after int64) content.ImportSummary {
	return apptest.Decode[content.ImportSummary](server.NewGuest().Get(fmt.Sprint("/content/import-summary?after=", after)), http.StatusOK)
}

func TestChangesHoldOnlyWhatFollowsTheRevision(t *testing.T) {
	server := apptest.NewServer(t)
	service := server.NewContentService()
	item := publishItem(t, service, duaKey, 0, "first")
	publishItem(t, service, content.Key{Kind: content.KindDua, ID: "iftar"}, 0, "other")
	revision := listChanges(server, 0).Revision

	publishItem(t, service, duaKey, item.Version, "corrected")

	changes := listChanges(server, revision).Changes
	require.Len(t, changes, 1)
	assert.JSONEq(t, string(buildDocument(duaKey, "corrected")), string(changes[0].Document))
}

func TestChangesComeInPagesOfOneHundred(t *testing.T) {
	server := apptest.NewServer(t)
	for index := range 101 {
		_, err := server.NewContentService().Withdraw(t.Context(), content.Key{Kind: content.KindDua, ID: fmt.Sprint("dua-", index)}, 0)
		require.NoError(t, err)
	}

	firstPage := listChanges(server, 0)
	secondPage := listChanges(server, firstPage.Revision)

	assert.True(t, firstPage.HasMore)
	assert.False(t, secondPage.HasMore)
	assert.Equal(t, []content.Change{{Key: content.Key{Kind: content.KindDua, ID: "dua-100"}}}, secondPage.Changes)
}

func TestRevisionNewerThanTheDatabaseRestartsTheSync(t *testing.T) {
	server := apptest.NewServer(t)
	publishItem(t, server.NewContentService(), duaKey, 0, "first")

	page := listChanges(server, 500)

	assert.True(t, page.IsRestart)
	assert.Len(t, page.Changes, 1)
}

func TestChangesAreCompressed(t *testing.T) {
	response := apptest.NewServer(t).NewGuest().WithHeader("Accept-Encoding", "gzip").Get("/content/changes")

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestPageOfLargeDocumentsEndsAfterOneMegabyte(t *testing.T) {
	server := apptest.NewServer(t)
	for index := range 8 {
		// Eight texts of 25 kB make a document of 200 kB.
		publishItem(t, server.NewContentService(), content.Key{Kind: content.KindDua, ID: fmt.Sprint("dua-", index)}, 0, strings.Repeat("a", 25_000))
	}

	page := listChanges(server, 0)

	assert.Len(t, page.Changes, 6)
	assert.True(t, page.HasMore)
}

func TestRevisionThatARestoreDiscardedRestartsTheSync(t *testing.T) {
	originalServer := apptest.NewServer(t)
	publishItem(t, originalServer.NewContentService(), duaKey, 0, "discarded")
	discardedRevision := listChanges(originalServer, 0).Revision
	// An empty database is the original, restored from a dump that precedes the publication.
	restoredServer := apptest.NewServer(t)
	restoredServer.AdvanceClock(time.Hour)
	for _, id := range []string{"rain", "wind"} {
		publishItem(t, restoredServer.NewContentService(), content.Key{Kind: content.KindDua, ID: id}, 0, id)
	}

	page := listChanges(restoredServer, discardedRevision)

	assert.True(t, page.IsRestart)
	assert.Len(t, page.Changes, 2)
}

func TestRevisionOfASupersededChangeContinuesTheSync(t *testing.T) {
	server := apptest.NewServer(t)
	item := publishItem(t, server.NewContentService(), duaKey, 0, "first")
	revision := listChanges(server, 0).Revision

	publishItem(t, server.NewContentService(), duaKey, item.Version, "corrected")

	assert.False(t, listChanges(server, revision).IsRestart)
}

func TestExcludeImportedOmitsImportedHadith(t *testing.T) {
	assert.Empty(t, listOperatorChanges(newImportedServer(t)))
}

func TestExcludeImportedKeepsTheWithdrawalOfAnImportedHadith(t *testing.T) {
	server := newImportedServer(t)

	_, err := server.NewContentService().Withdraw(t.Context(), importedKey, 1)

	require.NoError(t, err)
	assert.Equal(t, []content.Change{{Key: importedKey}}, listOperatorChanges(server))
}

func TestImportSummaryMeasuresOnlyImportedHadith(t *testing.T) {
	server := newImportedServer(t)
	publishItem(t, server.NewContentService(), duaKey, 0, "first")

	summary := getImportSummary(server, 0)

	assert.EqualValues(t, 1, summary.HadithCount)
	// PostgreSQL adds a space after each colon and comma.
	assert.InEpsilon(t, len(listChanges(server, 0).Changes[0].Document), summary.ByteCount, 0.15)
}

func TestImportSummaryOmitsWhatPrecedesTheRevision(t *testing.T) {
	server := newImportedServer(t)

	assert.Zero(t, getImportSummary(server, listChanges(server, 0).Revision))
}
