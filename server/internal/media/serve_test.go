package media_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/media"
)

func uploadOperatorFile(t *testing.T, operator *apptest.Client, directory, fileName string) apptest.Response {
	t.Helper()
	return operator.Post("/admin/media/"+directory, bytes.NewReader(readFixture(t, fileName)))
}

func TestUnusedUploadIsNotServed(t *testing.T) {
	t.Parallel()
	owner := apptest.NewServer(t).SignInMember()

	owner.Get(uploadFixture(t, owner, imageFixture).URL).RequireError(http.StatusNotFound, "not_found")
}

func TestVideoIsServedWithRangeAndNosniff(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	video, _ := publishVideo(t, server.SignInMember())

	response := server.NewGuest().WithHeader("Range", "bytes=4-7").Get(video.URL).RequireStatus(http.StatusPartialContent)

	assert.Equal(t, "ftyp", string(response.Body))
	assert.Equal(t, "video/mp4", response.Header.Get("Content-Type"))
	assert.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
}

func TestOnlyImagesHaveThumbnails(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	video, poster := publishVideo(t, server.SignInMember())

	server.NewGuest().Get(poster.URL + "/thumbnail").RequireStatus(http.StatusOK)
	server.NewGuest().Get(video.URL+"/thumbnail").RequireError(http.StatusNotFound, "not_found")
}

func TestReplacedAvatarIsNoLongerServed(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner, guest := server.SignInMember(), server.NewGuest()
	firstURL := *setAvatar(owner, uploadFixture(t, owner, imageFixture)).AvatarURL

	secondURL := *setAvatar(owner, uploadFixture(t, owner, imageFixture)).AvatarURL

	guest.Get(firstURL).RequireError(http.StatusNotFound, "not_found")
	guest.Get(secondURL).RequireStatus(http.StatusOK)
}

func TestDeletedAvatarIsRemovedFromProfile(t *testing.T) {
	t.Parallel()
	owner := apptest.NewServer(t).SignInMember()
	setAvatar(owner, uploadFixture(t, owner, imageFixture))

	owner.Delete("/me/avatar").RequireStatus(http.StatusOK)

	assert.Nil(t, apptest.Decode[auth.User](owner.Get("/me"), http.StatusOK).AvatarURL)
}

func TestOperatorFilesArePublic(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	operator := server.SignInOperator()

	for _, testCase := range []struct{ directory, fileName, expectedType string }{
		{"products", "green.webp", "image/jpeg"},
		{"clips", "untagged.mp3", "audio/mpeg"},
		{"clips", "sound.m4a", "audio/mp4"},
	} {
		file := apptest.Decode[media.OperatorFile](uploadOperatorFile(t, operator, testCase.directory, testCase.fileName), http.StatusCreated)

		response := server.NewGuest().Get(file.URL).RequireStatus(http.StatusOK)
		assert.Equal(t, testCase.expectedType, response.Header.Get("Content-Type"))
	}
}

func TestOperatorUploadsRefuseVideo(t *testing.T) {
	t.Parallel()
	operator := apptest.NewServer(t).SignInOperator()

	for _, directory := range []string{"products", "clips"} {
		uploadOperatorFile(t, operator, directory, videoFixture).RequireError(http.StatusUnsupportedMediaType, "media_unsupported")
	}
}

func TestFileNamesThatAreNotIDsAreNotFound(t *testing.T) {
	t.Parallel()
	guest := apptest.NewServer(t).NewGuest()

	for _, path := range []string{"/media/products/..%2Fincoming.jpg", "/media/products/" + uuid.NewString() + ".html", "/media/posts/1/2"} {
		guest.Get(path).RequireError(http.StatusNotFound, "not_found")
	}
}
