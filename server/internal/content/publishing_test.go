package content_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/content"
	"islamicallone/server/internal/platform/httpapi"
)

func TestDraftDoesNotChangeThePublishedDocument(t *testing.T) {
	server := apptest.NewServer(t)
	service := server.NewContentService()
	item := publishItem(t, service, duaKey, 0, "first")

	_, err := service.SaveDraft(t.Context(), duaKey, item.Version, buildDocument(duaKey, "second"))

	require.NoError(t, err)
	assert.JSONEq(t, string(buildDocument(duaKey, "first")), string(listChanges(server, 0).Changes[0].Document))
}

func TestUnpublishedDraftIsNotListedAsAChange(t *testing.T) {
	server := apptest.NewServer(t)

	_, err := server.NewContentService().SaveDraft(t.Context(), duaKey, 0, buildDocument(duaKey, "first"))

	require.NoError(t, err)
	assert.Empty(t, listChanges(server, 0).Changes)
}

func TestWithdrawalOfABundledItemIsAChangeWithoutADocument(t *testing.T) {
	server := apptest.NewServer(t)

	item, err := server.NewContentService().Withdraw(t.Context(), duaKey, 0)

	require.NoError(t, err)
	assert.True(t, item.IsWithdrawn)
	assert.Equal(t, []content.Change{{Key: duaKey}}, listChanges(server, 0).Changes)
}

func TestPublishRestoresAWithdrawnItem(t *testing.T) {
	server := apptest.NewServer(t)
	service := server.NewContentService()
	item, err := service.Withdraw(t.Context(), duaKey, publishItem(t, service, duaKey, 0, "first").Version)
	require.NoError(t, err)

	_, err = service.Publish(t.Context(), duaKey, item.Version)

	require.NoError(t, err)
	assert.JSONEq(t, string(buildDocument(duaKey, "first")), string(listChanges(server, 0).Changes[0].Document))
}

func TestPublishNeedsADraft(t *testing.T) {
	_, err := apptest.NewServer(t).NewContentService().Publish(t.Context(), duaKey, 0)

	requireErrorCode(t, err, "no_draft")
}

func TestStaleVersionIsAConflict(t *testing.T) {
	service := apptest.NewServer(t).NewContentService()
	item := publishItem(t, service, duaKey, 0, "first")

	_, err := service.SaveDraft(t.Context(), duaKey, item.Version-1, buildDocument(duaKey, "stale"))

	requireErrorCode(t, err, "version_conflict")
}

func TestDiscardingTheOnlyDraftDeletesTheItem(t *testing.T) {
	service := apptest.NewServer(t).NewContentService()
	draft, err := service.SaveDraft(t.Context(), duaKey, 0, buildDocument(duaKey, "first"))
	require.NoError(t, err)

	_, err = service.DiscardDraft(t.Context(), duaKey, draft.Version)

	require.NoError(t, err)
	_, err = service.GetItem(t.Context(), duaKey)
	requireErrorCode(t, err, "not_found")
}

func TestSaveDraftRejectsInvalidInput(t *testing.T) {
	service := apptest.NewServer(t).NewContentService()
	for name, input := range map[string]content.Change{
		"unknown kind":    {Key: content.Key{Kind: "poem", ID: "a"}, Document: []byte(`{"id":"a"}`)},
		"id with a space": {Key: content.Key{Kind: content.KindDua, ID: "a b"}, Document: []byte(`{"id":"a b"}`)},
		"different id":    {Key: duaKey, Document: []byte(`{"id":"other"}`)},
		"array":           {Key: duaKey, Document: []byte(`[]`)},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := service.SaveDraft(t.Context(), input.Key, 0, input.Document)

			requireErrorCode(t, err, "invalid_request")
		})
	}
}

func TestListItemsSearchesWithinOneKind(t *testing.T) {
	service := apptest.NewServer(t).NewContentService()
	publishItem(t, service, duaKey, 0, "Mercy")
	publishItem(t, service, content.Key{Kind: content.KindDua, ID: "iftar"}, 0, "Thirst")
	publishItem(t, service, content.Key{Kind: content.KindHadith, ID: "other"}, 0, "Mercy")

	page, err := service.ListItems(t.Context(), content.ItemFilter{Kind: content.KindDua, Search: "mercy"}, httpapi.PageQuery{Limit: 10})

	require.NoError(t, err)
	require.Len(t, page.Items, 1)
	assert.Equal(t, duaKey, page.Items[0].Key)
}

func TestListItemsDoesNotMatchFieldNames(t *testing.T) {
	service := apptest.NewServer(t).NewContentService()
	publishItem(t, service, duaKey, 0, "Mercy")

	page, err := service.ListItems(t.Context(), content.ItemFilter{Kind: content.KindDua, Search: "repeatCount"}, httpapi.PageQuery{Limit: 10})

	require.NoError(t, err)
	assert.Empty(t, page.Items)
}

func TestWriterWaitsForAnUncommittedRevision(t *testing.T) {
	server := apptest.NewServer(t)
	tx, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	publishItem(t, content.NewService(tx, server.Now), duaKey, 0, "slow")
	laterKey := content.Key{Kind: content.KindDua, ID: "iftar"}
	laterError := make(chan error, 1)

	go func() {
		_, err := server.NewContentService().Withdraw(t.Context(), laterKey, 0)
		laterError <- err
	}()
	assert.Eventually(t, func() bool {
		return server.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") == 1
	}, 10*time.Second, 10*time.Millisecond)
	require.NoError(t, tx.Commit(t.Context()))

	require.NoError(t, <-laterError)
	assert.Equal(t, laterKey, listChanges(server, 0).Changes[1].Key)
}
