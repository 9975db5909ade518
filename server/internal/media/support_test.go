package media_test

import (
	"bytes"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/media"
)

const (
	imageFixture = "location-rotated.jpg"
	videoFixture = "location-in-xmp.mp4"
)

func readFixture(t testing.TB, fileName string) []byte {
	t.Helper()
	data, err := os.ReadFile(filepath.Join("mediafile", "testdata", fileName))
	require.NoError(t, err)
	return data
}

func uploadFixture(t *testing.T, owner *apptest.Client, fileName string) media.Upload {
	t.Helper()
	return apptest.Decode[media.Upload](owner.Post("/media", bytes.NewReader(readFixture(t, fileName))), http.StatusCreated)
}

// publishVideo creates a post, which makes the server serve its video and its poster.
func publishVideo(t *testing.T, owner *apptest.Client) (video, poster media.Upload) {
	t.Helper()
	video, poster = uploadFixture(t, owner, videoFixture), uploadFixture(t, owner, imageFixture)
	owner.Put("/community/rule-acceptance", nil).RequireStatus(http.StatusNoContent)
	owner.Post("/posts", apptest.JSON{
		"idempotencyKey": uuid.New(), "text": "", "video": apptest.JSON{"id": video.ID, "posterId": poster.ID},
	}).RequireStatus(http.StatusCreated)
	return video, poster
}

func setAvatar(owner *apptest.Client, upload media.Upload) auth.User {
	return apptest.Decode[auth.User](owner.Put("/me/avatar", apptest.JSON{"mediaId": upload.ID}), http.StatusOK)
}

func resolveFilePath(server *apptest.Server, url string) string {
	return filepath.Join(server.Config.MediaDirectory, strings.TrimPrefix(url, "/media/"))
}

func listIncomingFiles(t *testing.T, server *apptest.Server) []string {
	t.Helper()
	filePaths, err := filepath.Glob(filepath.Join(server.Config.MediaDirectory, "incoming", "*"))
	require.NoError(t, err)
	return filePaths
}
