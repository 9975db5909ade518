package content_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/content"
	"islamicallone/server/internal/platform/httpapi"
)

var duaKey = content.Key{Kind: content.KindDua, ID: "after-azan"}

func buildLocalizedText(text string) apptest.JSON {
	return apptest.JSON{"en": text, "bn": text, "ar": text, "tr": text}
}

// buildDocument returns a valid hadith or dua whose title is title.
func buildDocument(key content.Key, title string) json.RawMessage {
	text := buildLocalizedText(title)
	source := apptest.JSON{"collection": "bukhari", "number": 1}
	document := apptest.JSON{"id": key.ID, "title": text, "topic": "faith", "arabic": "نص", "meaning": text, "source": source}
	if key.Kind == content.KindDua {
		document = apptest.JSON{"id": key.ID, "title": text, "occasions": []string{"prayer"}, "repeatCount": 1, "recitation": apptest.JSON{
			"quran": apptest.JSON{"surah": 1, "ayah": 1}, "meaning": text, "pronunciation": apptest.JSON{"latin": "a", "bangla": "আ"},
		}}
	}
	encodedDocument, err := json.Marshal(document)
	if err != nil {
		panic(err)
	}
	return encodedDocument
}

func publishItem(t *testing.T, service *content.Service, key content.Key, version int32, title string) content.Item {
	t.Helper()
	draft, err := service.SaveDraft(t.Context(), key, version, buildDocument(key, title))
	require.NoError(t, err)
	item, err := service.Publish(t.Context(), key, draft.Version)
	require.NoError(t, err)
	return item
}

func listChanges(server *apptest.Server, after int64) content.ChangePage {
	return apptest.Decode[content.ChangePage](server.NewGuest().Get(fmt.Sprintf("/content/changes?after=%d", after)), http.StatusOK)
}

func requireErrorCode(t *testing.T, err error, expectedCode string) {
	t.Helper()
	var apiError *httpapi.Error
	require.ErrorAs(t, err, &apiError)
	assert.Equal(t, expectedCode, apiError.Code)
}
