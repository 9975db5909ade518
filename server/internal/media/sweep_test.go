package media_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/media"
)

func TestSweepDeletesOnlyUnusedUploadsOlderThanOneDay(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner := server.SignInMember()
	oldUpload, avatar := uploadFixture(t, owner, imageFixture), uploadFixture(t, owner, imageFixture)
	setAvatar(owner, avatar)
	video, poster := publishVideo(t, owner)
	server.AdvanceClock(25 * time.Hour)
	newUpload := uploadFixture(t, owner, imageFixture)

	server.RunPeriodicJob(media.SweepJob)

	assert.NoFileExists(t, resolveFilePath(server, oldUpload.URL))
	assert.NoFileExists(t, resolveFilePath(server, oldUpload.URL)+".thumbnail")
	for _, upload := range []media.Upload{avatar, video, poster, newUpload} {
		assert.FileExists(t, resolveFilePath(server, upload.URL))
	}
	assert.Equal(t, 4, server.CountRows("media"))
}

func TestSweepDeletesIncomingFilesAfterOneDay(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	directory := filepath.Join(server.Config.MediaDirectory, "incoming")
	require.NoError(t, os.Mkdir(directory, 0o750))
	require.NoError(t, os.WriteFile(filepath.Join(directory, "partial"), nil, 0o600))
	server.RunPeriodicJob(media.SweepJob)
	require.Len(t, listIncomingFiles(t, server), 1)
	server.AdvanceClock(25 * time.Hour)

	server.RunPeriodicJob(media.SweepJob)

	assert.Empty(t, listIncomingFiles(t, server))
}
