package quran_test

import (
	"context"
	"errors"
	"net/http"
	"net/http/httptest"
	"os"
	"path"
	"path/filepath"
	"sync/atomic"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/quran"
)

// createRecordings returns a directory in which each file is an ID3 marker and its own name.
func createRecordings(t *testing.T, surahs ...int) string {
	t.Helper()
	directory := t.TempDir()
	for _, reference := range quran.ListReferences(surahs...) {
		require.NoError(t, os.WriteFile(filepath.Join(directory, reference.FileName()), []byte("ID3"+reference.FileName()), 0o600))
	}
	return directory
}

func importRecitation(server *apptest.Server, source, access, surahList string) (string, error) {
	return server.RunCommand("import-recitation", "studio", source, "--name", "Studio", "--access", access, "--surahs", surahList)
}

func newServerWithReciter(t *testing.T, access string) *apptest.Server {
	t.Helper()
	server := apptest.NewServer(t)
	_, err := importRecitation(server, createRecordings(t, 2, 21), access, "2,21")
	require.NoError(t, err)
	return server
}

func listReciters(server *apptest.Server) []quran.Reciter {
	return apptest.Decode[[]quran.Reciter](server.NewGuest().Get("/reciters"), http.StatusOK)
}

func TestListRecitersReturnsAccessAndCompleteSurahs(t *testing.T) {
	server := newServerWithReciter(t, "premium")

	assert.Equal(t, []quran.Reciter{{ID: "studio", Name: "Studio", IsPremium: true, Surahs: []int32{2, 21}}}, listReciters(server))
}

func TestAudioDistinguishesReferencesWithTheSameDigits(t *testing.T) {
	guest := newServerWithReciter(t, "free").NewGuest()

	assert.Equal(t, "ID3002011.mp3", string(guest.Get("/audio/studio/002011.mp3").Body))
	assert.Equal(t, "ID3021001.mp3", string(guest.Get("/audio/studio/021001.mp3").Body))
}

func TestAudioServesByteRange(t *testing.T) {
	guest := newServerWithReciter(t, "free").NewGuest()

	response := guest.WithHeader("Range", "bytes=3-8").Get("/audio/studio/002255.mp3").RequireStatus(http.StatusPartialContent)

	assert.Equal(t, "002255", string(response.Body))
	assert.Equal(t, "audio/mpeg", response.Header.Get("Content-Type"))
}

func TestFreeAudioIsCacheable(t *testing.T) {
	guest := newServerWithReciter(t, "free").NewGuest()

	header := guest.Get("/audio/studio/002255.mp3").Header

	assert.Contains(t, header.Get("Cache-Control"), "public")
	guest.WithHeader("If-None-Match", header.Get("ETag")).Get("/audio/studio/002255.mp3").RequireStatus(http.StatusNotModified)
}

func TestAudioReturns404ForUnknownRecording(t *testing.T) {
	guest := newServerWithReciter(t, "free").NewGuest()

	for _, suffix := range []string{"studio/002287.mp3", "studio/2255.mp3", "studio/002255.mp3.partial", "other/002255.mp3", "studio/..%2Fstudio%2F002255.mp3"} {
		guest.Get("/audio/"+suffix).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestPremiumAudioIsRefusedWithoutEntitlement(t *testing.T) {
	guest := newServerWithReciter(t, "premium").NewGuest()

	for _, token := range []string{"", "unknown-token"} {
		guest.WithHeader(quran.EntitlementHeader, token).Get("/audio/studio/002255.mp3").RequireError(http.StatusForbidden, "premium_required")
	}
}

type fakeEntitlementChecker struct {
	isEntitled bool
	err        error
}

func (checker fakeEntitlementChecker) IsEntitled(context.Context, string) (bool, error) {
	return checker.isEntitled, checker.err
}

func getPremiumAudio(t *testing.T, checker quran.EntitlementChecker) *httptest.ResponseRecorder {
	t.Helper()
	server := newServerWithReciter(t, "premium")
	router := chi.NewRouter()
	quran.NewService(server.Pool, server.Config.MediaDirectory, checker).RegisterRoutes(httpapi.NewAPI(router), router)
	request := httptest.NewRequest(http.MethodGet, "/audio/studio/002255.mp3", nil)
	request.Header.Set(quran.EntitlementHeader, "token")
	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, request)
	return recorder
}

func TestPremiumAudioIsServedPrivatelyWhenEntitled(t *testing.T) {
	response := getPremiumAudio(t, fakeEntitlementChecker{isEntitled: true})

	assert.Equal(t, http.StatusOK, response.Code)
	assert.Contains(t, response.Header().Get("Cache-Control"), "private")
}

func TestPremiumAudioIsNotServedWhenTheCheckFails(t *testing.T) {
	response := getPremiumAudio(t, fakeEntitlementChecker{isEntitled: true, err: errors.New("database is unavailable")})

	assert.Equal(t, http.StatusInternalServerError, response.Code)
}

func TestImportRecitationReportsMissingAndInvalidAyahs(t *testing.T) {
	server := apptest.NewServer(t)
	directory := createRecordings(t, 1, 113, 114)
	require.NoError(t, os.Remove(filepath.Join(directory, "113002.mp3")))
	require.NoError(t, os.WriteFile(filepath.Join(directory, "114006.mp3"), []byte("<html>"), 0o600))

	output, err := importRecitation(server, directory, "free", "1,112-114")

	require.ErrorContains(t, err, "ayahs not imported: 6")
	assert.Contains(t, output, "Missing from the source: 112:1-4, 113:2")
	assert.Contains(t, output, "Not MP3 files: 114:6")
	assert.Equal(t, []int32{1}, listReciters(server)[0].Surahs)
}

func TestImportRecitationResumesAfterInterruptedDownload(t *testing.T) {
	server := apptest.NewServer(t)
	files := http.FileServer(http.Dir(createRecordings(t, 113, 114)))
	var isHealthy atomic.Bool
	var repeatedRequestCount atomic.Int32
	source := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if isFirstSurah, _ := path.Match("/113*", r.URL.Path); isFirstSurah && isHealthy.Load() {
			repeatedRequestCount.Add(1)
		}
		if r.URL.Path == "/114003.mp3" && !isHealthy.Load() {
			w.Header().Set("Content-Length", "1000")
			_, _ = w.Write([]byte("ID3"))
			return
		}
		files.ServeHTTP(w, r)
	}))
	t.Cleanup(source.Close)
	_, err := importRecitation(server, source.URL, "free", "113-114")
	require.ErrorContains(t, err, "import ayah 114:3")
	isHealthy.Store(true)

	_, err = importRecitation(server, source.URL, "free", "113-114")

	require.NoError(t, err)
	assert.Zero(t, repeatedRequestCount.Load())
	assert.Equal(t, "ID3114003.mp3", string(server.NewGuest().Get("/audio/studio/114003.mp3").Body))
}

func TestImportRecitationRefusesInvalidArguments(t *testing.T) {
	server := apptest.NewServer(t)
	directory := createRecordings(t, 1)

	for expectedMessage, args := range map[string][]string{
		"id must match":          {"../studio", directory, "--name", "Studio", "--access", "free"},
		"name must not be empty": {"studio", directory, "--access", "free"},
		"--access must be":       {"studio", directory, "--name", "Studio"},
		"source must be":         {"studio", filepath.Join(directory, "absent"), "--name", "Studio", "--access", "free"},
		`got "100-115"`:          {"studio", directory, "--name", "Studio", "--access", "free", "--surahs", "100-115"},
	} {
		_, err := server.RunCommand(append([]string{"import-recitation"}, args...)...)
		require.ErrorContains(t, err, expectedMessage)
	}
	assert.Empty(t, listReciters(server))
}
