package content_test

import (
	"encoding/json"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/content"
)

const bundledDataDirectory = "../../../packages/content/data"

// readBundledDocuments reads the files that match pattern. Each holds a document or an array of them.
func readBundledDocuments(t *testing.T, pattern string) []apptest.JSON {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(bundledDataDirectory, pattern))
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	var documents []apptest.JSON
	for _, path := range paths {
		data, err := os.ReadFile(path)
		require.NoError(t, err)
		if data[0] == '{' {
			data = []byte("[" + string(data) + "]")
		}
		var fileDocuments []apptest.JSON
		require.NoError(t, json.Unmarshal(data, &fileDocuments))
		documents = append(documents, fileDocuments...)
	}
	return documents
}

// publishDocument saves document as a new draft, and returns the response to publishing it.
func publishDocument(operator *apptest.Client, kind content.Kind, document apptest.JSON) apptest.Response {
	path := "/admin/content/" + string(kind) + "/" + document["id"].(string)
	operator.Put(path+"/draft", apptest.JSON{"version": 0, "document": document}).RequireStatus(http.StatusOK)
	return operator.Post(path+"/publish", apptest.JSON{"version": 1})
}

// setField replaces the field at a dotted path, in which "0" selects the first element of an array.
func setField(document apptest.JSON, path string, value any) {
	names := strings.Split(path, ".")
	var parent any = document
	for _, name := range names[:len(names)-1] {
		if elements, isArray := parent.([]any); isArray {
			parent = elements[0]
		} else {
			parent = parent.(map[string]any)[name]
		}
	}
	parent.(map[string]any)[names[len(names)-1]] = value
}

var bundledPatternByKind = map[content.Kind]string{
	content.KindHadith: "hadith/*.json",
	content.KindDua:    "duas/*.json",
	content.KindCourse: "learning/courses/*.json",
}

func TestEveryBundledDocumentCanBePublished(t *testing.T) {
	t.Parallel()
	service := apptest.NewServer(t).NewContentService()
	for kind, pattern := range bundledPatternByKind {
		for _, document := range readBundledDocuments(t, pattern) {
			key := content.Key{Kind: kind, ID: document["id"].(string)}
			encodedDocument, err := json.Marshal(document)
			require.NoError(t, err)
			draft, err := service.SaveDraft(t.Context(), key, 0, encodedDocument)
			require.NoError(t, err)

			_, err = service.Publish(t.Context(), key, draft.Version)

			assert.NoError(t, err)
		}
	}
}

func TestPublishNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	operator := apptest.NewServer(t).SignInOperator()
	for id, input := range map[string]struct {
		kind            content.Kind
		path            string
		value           any
		expectedMessage string
	}{
		"missing-language": {content.KindHadith, "meaning", apptest.JSON{"en": "a", "bn": "a", "ar": "a"}, "document.meaning: missing property 'tr'"},
		"invisible-text":   {content.KindHadith, "meaning.ar", "\u200f\u00a0", "document.meaning.ar: text must not be blank"},
		"long-text":        {content.KindHadith, "arabic", strings.Repeat("a", 30_001), "document.arabic: maxLength"},
		"null-field":       {content.KindHadith, "narrator", nil, "document.narrator: got null, want object"},
		"unknown-topic":    {content.KindHadith, "topic", "poetry", "document.topic: value must be one of"},
		"invalid-source":   {content.KindHadith, "source.number", "one", "document.source.number: got string, want integer"},
		"no-occasion":      {content.KindDua, "occasions", []string{}, "document.occasions: minItems"},
		"unknown-ayah":     {content.KindDua, "recitation.quran", apptest.JSON{"surah": 1, "ayah": 8}, "document.recitation.quran: ayah must be between 1 and 7, got 8"},
		"reversed-run":     {content.KindDua, "recitation.quran", apptest.JSON{"surah": 1, "ayah": 3, "endAyah": 2}, "document.recitation.quran: endAyah must be between 3 and 7, got 2"},
		"long-run":         {content.KindDua, "recitation.quran", apptest.JSON{"surah": 2, "ayah": 1, "endAyah": 121}, "document.recitation.quran: endAyah must be between 1 and 120, got 121"},
		"unknown-word":     {content.KindDua, "recitation.quran", apptest.JSON{"surah": 1, "ayah": 1, "startWord": 5}, "document.recitation.quran: startWord must be between 1 and 4, got 5"},
		"unknown-drawing":  {content.KindCourse, "illustration", "camel", "document.illustration: value must be one of"},
		"unsolvable-quiz":  {content.KindCourse, "lessons.0.quiz.0.correctIndex", 5, "document.lessons.0.quiz.0: correctIndex must be less than"},
	} {
		document := readBundledDocuments(t, bundledPatternByKind[input.kind])[0]
		document["id"] = id
		setField(document, input.path, input.value)

		apiError := publishDocument(operator, input.kind, document).RequireError(http.StatusBadRequest, "invalid_request")

		assert.Contains(t, apiError.Message, "cannot be published: "+input.expectedMessage)
	}
}

func TestPublishRefusesDuplicateLessonIDs(t *testing.T) {
	t.Parallel()
	course := readBundledDocuments(t, bundledPatternByKind[content.KindCourse])[0]
	lesson := course["lessons"].([]any)[0]
	course["lessons"] = []any{lesson, lesson}

	response := publishDocument(apptest.NewServer(t).SignInOperator(), content.KindCourse, course)

	assert.Contains(t, response.RequireError(http.StatusBadRequest, "invalid_request").Message, "occurs twice")
}

func TestRefusedDocumentDoesNotReachApps(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	response := publishDocument(server.SignInOperator(), content.KindClip, apptest.JSON{"id": "takbir", "url": "/me"})

	response.RequireStatus(http.StatusBadRequest)
	assert.Empty(t, listChanges(server, 0).Changes)
}
