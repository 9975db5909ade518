package quran_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/quran"
)

// ayatAlKursiIndex is the zero-based position of 2:255, after the 7 ayahs of surah 1.
const ayatAlKursiIndex = 261

// createRows returns rows in QuranEnc's format, whose text is their own reference.
func createRows(surahs ...int) []apptest.JSON {
	var rows []apptest.JSON
	for _, reference := range quran.ListReferences(surahs...) {
		rows = append(rows, apptest.JSON{
			"sura": strconv.Itoa(reference.Surah), "aya": strconv.Itoa(reference.Ayah), "translation": reference.String(), "footnotes": nil,
		})
	}
	return rows
}

func encodeJSON(t *testing.T, value any) []byte {
	t.Helper()
	data, err := json.Marshal(value)
	require.NoError(t, err)
	return data
}

func importFile(t *testing.T, server *apptest.Server, version string, data []byte) error {
	t.Helper()
	path := filepath.Join(t.TempDir(), "translation.json")
	require.NoError(t, os.WriteFile(path, data, 0o600))
	_, err := server.RunCommand("import-translation", "sample", "--file", path, "--language", "en", "--title", "Sample", "--credit", "Test", "--version", version)
	return err
}

func getTranslation(server *apptest.Server, id string) quran.Translation {
	return apptest.Decode[quran.Translation](server.NewGuest().Get("/translations/"+id), http.StatusOK)
}

// newQuranEnc serves the two endpoints of QuranEnc's API for one translation.
func newQuranEnc(t *testing.T) string {
	t.Helper()
	mux := http.NewServeMux()
	mux.HandleFunc("/translations/list", func(w http.ResponseWriter, _ *http.Request) {
		_, _ = w.Write([]byte(`{"translations":[{"key":"bengali_sample","language_iso_code":"bn","version":"1.1.2","title":"Bengali sample"}]}`))
	})
	mux.HandleFunc("/translation/sura/bengali_sample/{surah}", func(w http.ResponseWriter, r *http.Request) {
		surah, _ := strconv.Atoi(r.PathValue("surah"))
		_ = json.NewEncoder(w).Encode(apptest.JSON{"result": createRows(surah)})
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	return server.URL
}

func TestImportTranslationFromQuranEncListsItsCreditAndVersion(t *testing.T) {
	server := apptest.NewServer(t)

	_, err := server.RunCommand("import-translation", "bengali_sample", "--api-url", newQuranEnc(t))

	require.NoError(t, err)
	summaries := apptest.Decode[[]quran.TranslationSummary](server.NewGuest().Get("/translations"), http.StatusOK)
	require.Len(t, summaries, 1)
	summary := summaries[0]
	assert.Equal(t, []string{"bn", "Bengali sample", "QuranEnc.com", "1.1.2"}, []string{summary.Language, summary.Title, summary.Credit, summary.Version})
}

func TestImportTranslationRefusesKeyThatQuranEncDoesNotList(t *testing.T) {
	_, err := apptest.NewServer(t).RunCommand("import-translation", "unknown", "--api-url", newQuranEnc(t))

	require.ErrorContains(t, err, `catalogue does not describe "unknown"`)
}

func TestImportTranslationOrdersRowsAndKeepsTextUnmodified(t *testing.T) {
	server := apptest.NewServer(t)
	rows := createRows(quran.ListSurahs()...)
	rows[ayatAlKursiIndex] = apptest.JSON{"chapter": 2, "verse": 255, "text": ` <b>"আল্লাহ"[1] {a,b}\ `, "footnotes": "[1] Note\n"}
	slices.Reverse(rows)

	require.NoError(t, importFile(t, server, "1", append([]byte("\ufeff"), encodeJSON(t, rows)...)))

	translation := getTranslation(server, "sample")
	assert.Len(t, translation.Texts, 6236)
	assert.Equal(t, []string{"2:254", ` <b>"আল্লাহ"[1] {a,b}\ `}, translation.Texts[ayatAlKursiIndex-1:ayatAlKursiIndex+1])
	assert.Equal(t, "[1] Note\n", translation.Footnotes[ayatAlKursiIndex])
}

func TestImportTranslationRefusesInvalidFileAndKeepsEarlierVersion(t *testing.T) {
	server := apptest.NewServer(t)
	rows := createRows(quran.ListSurahs()...)
	require.NoError(t, importFile(t, server, "1", encodeJSON(t, rows)))
	replaceFirstRow := func(row apptest.JSON) []byte {
		return encodeJSON(t, append([]apptest.JSON{row}, rows[1:]...))
	}

	for expectedMessage, data := range map[string][]byte{
		"no text for 2 of 6236 ayahs: 114:5-6": encodeJSON(t, rows[:len(rows)-2]),
		"no text for 1 of 6236 ayahs: 1:1":     replaceFirstRow(apptest.JSON{"sura": 1, "aya": 1, "translation": " "}),
		"ayah 1:2 occurs more than once":       replaceFirstRow(rows[1]),
		"ayah 1:8 does not exist":              replaceFirstRow(apptest.JSON{"sura": 1, "aya": 8, "translation": "x"}),
		"ayah 1:1 contains a NUL character":    replaceFirstRow(apptest.JSON{"sura": 1, "aya": 1, "translation": "x\x00"}),
		"must have integer sura and aya":       replaceFirstRow(apptest.JSON{"translation": "x"}),
		"must be encoded as UTF-8":             []byte("[{\"translation\":\"\xe9\"}]"),
		"must be a JSON array":                 []byte("sura,aya,translation"),
	} {
		require.ErrorContains(t, importFile(t, server, "2", data), expectedMessage)
	}
	assert.Equal(t, "1", getTranslation(server, "sample").Version)
}

func TestImportTranslationReplacesEarlierVersion(t *testing.T) {
	server := apptest.NewServer(t)
	data := encodeJSON(t, createRows(quran.ListSurahs()...))
	require.NoError(t, importFile(t, server, "1", data))

	require.NoError(t, importFile(t, server, "2", data))

	assert.Equal(t, "2", getTranslation(server, "sample").Version)
}

func TestTranslationIsCompressed(t *testing.T) {
	server := apptest.NewServer(t)
	require.NoError(t, importFile(t, server, "1", encodeJSON(t, createRows(quran.ListSurahs()...))))

	response := server.NewGuest().WithHeader("Accept-Encoding", "gzip").Get("/translations/sample")

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestUnknownTranslationReturns404(t *testing.T) {
	guest := apptest.NewServer(t).NewGuest()

	for _, id := range []string{"unknown", "%00", "%FF"} {
		guest.Get("/translations/"+id).RequireError(http.StatusNotFound, "not_found")
	}
}
