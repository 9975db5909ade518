package media_test

import (
	"bytes"
	"io"
	"math"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/apptest"
)

// padFile returns a reader of data followed by zeros, whose length the client cannot declare.
func padFile(data []byte, totalSize int) io.Reader {
	return io.MultiReader(bytes.NewReader(data), bytes.NewReader(make([]byte, totalSize-len(data))))
}

func TestUploadRequiresSession(t *testing.T) {
	t.Parallel()
	guest := apptest.NewServer(t).NewGuest()

	guest.Post("/media", bytes.NewReader(readFixture(t, imageFixture))).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestUploadIsStoredUnderItsOwnerWithoutLocation(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner := server.SignInMember()

	for _, fileName := range []string{imageFixture, videoFixture} {
		upload := uploadFixture(t, owner, fileName)

		data, err := os.ReadFile(filepath.Join(server.Config.MediaDirectory, "posts", owner.User.ID.String(), upload.ID.String()))
		require.NoError(t, err)
		assert.NotContains(t, string(data), "23.7801")
	}
}

func TestUploadIgnoresDeclaredContentType(t *testing.T) {
	t.Parallel()
	owner := apptest.NewServer(t).SignInMember().WithHeader("Content-Type", "video/mp4")

	assert.Equal(t, "image", uploadFixture(t, owner, imageFixture).Kind)
}

func TestUploadRefusesUnsupportedContentAndKeepsNoFile(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner := server.SignInMember()

	for name, data := range map[string][]byte{
		"empty":           {},
		"HTML":            []byte("<!DOCTYPE html><p>text"),
		"truncated image": readFixture(t, imageFixture)[:600],
		"truncated video": readFixture(t, videoFixture)[:600],
		"sound only":      readFixture(t, "sound.m4a"),
	} {
		t.Log(name)
		owner.Post("/media", bytes.NewReader(data)).RequireError(http.StatusUnsupportedMediaType, "media_unsupported")
	}
	assert.Empty(t, listIncomingFiles(t, server))
}

func TestUploadEnforcesSizeLimitOfEachKind(t *testing.T) {
	t.Parallel()
	owner := apptest.NewServer(t).SignInMember()

	for fileName, limit := range map[string]int{imageFixture: 10 << 20, videoFixture: 50 << 20} {
		data := readFixture(t, fileName)
		owner.Post("/media", padFile(data, limit)).RequireStatus(http.StatusCreated)
		owner.Post("/media", padFile(data, limit+1)).RequireError(http.StatusRequestEntityTooLarge, "media_too_large")
	}
}

func TestConcurrentUploadsStayWithinQuota(t *testing.T) {
	t.Parallel()
	data := readFixture(t, videoFixture)
	server := apptest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.Config.MediaUserQuotaBytes = int64(2*len(data) + 1)
	})
	owner := server.SignInMember()

	var group sync.WaitGroup
	for range 6 {
		group.Go(func() { owner.Post("/media", bytes.NewReader(data)) })
	}
	group.Wait()

	assert.Equal(t, 2, server.CountRows("media"))
	owner.Post("/media", bytes.NewReader(data)).RequireError(http.StatusForbidden, "media_quota_exceeded")
	server.SignInMember().Post("/media", bytes.NewReader(data)).RequireStatus(http.StatusCreated)
}

func TestUploadIsRefusedBelowMinimumFreeSpace(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Config.MediaMinFreeBytes = math.MaxUint64 })

	response := server.SignInMember().Post("/media", bytes.NewReader(readFixture(t, imageFixture)))

	response.RequireError(http.StatusInsufficientStorage, "storage_full")
}
