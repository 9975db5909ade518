package feed_test

import (
	"context"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/auth"
)

func TestDeletionRequestHidesContentBeforeErasure(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, guest := joinCommunity(server), server.NewGuest()
	otherPost := createPost(joinCommunity(server), "other post")
	upload := uploadImage(t, member)
	createPost(member, "post", upload.ID)
	createComment(member, otherPost, "comment")

	member.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"other post"}, listTexts(guest, "/posts"))
	assert.Empty(t, listTexts(guest, formatPostPath(otherPost)+"/comments"))
	guest.Get(upload.URL).RequireError(http.StatusNotFound, "not_found")
}

func TestErasureDeletesContentAndCorrectsCountsWhileAnotherFeatureKeepsTheUser(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.Account.OnErasure(func(context.Context, auth.DeletionRequest) error { return auth.ErrErasureDeferred })
	member, other := joinCommunity(server), joinCommunity(server)
	otherPost := createPost(other, "other post")
	createPost(member, "post", uploadImage(t, member).ID)
	for _, client := range []*apptest.Client{member, other} {
		createComment(client, otherPost, "comment")
		setLike(client, otherPost, true)
	}

	member.Delete("/me").RequireStatus(http.StatusNoContent)
	server.DrainJobs()

	assert.EqualValues(t, 1, getPost(other, otherPost).LikeCount)
	assert.EqualValues(t, 1, getPost(other, otherPost).CommentCount)
	assert.Equal(t, 1, server.CountRows("posts"))
	assert.Zero(t, server.CountRows("media"))
	assert.NoDirExists(t, filepath.Join(server.Config.MediaDirectory, "posts", member.User.ID.String()))
}

func TestHiddenPostStaysInQueueAfterItsReportersAreErased(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	for _, reporter := range hideTarget(server, createPost(joinCommunity(server), "text").ID) {
		reporter.Delete("/me").RequireStatus(http.StatusNoContent)
	}

	server.DrainJobs()

	assert.Equal(t, []string{"text"}, listTexts(server.SignInOperator(), queuePath))
}
