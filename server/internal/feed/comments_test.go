package feed_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/feed"
	"islamicallone/server/internal/platform/jobs"
)

type recordingNotifier struct {
	notices []feed.CommentNotice
}

func (notifier *recordingNotifier) NotifyComment(_ context.Context, notice feed.CommentNotice) error {
	notifier.notices = append(notifier.notices, notice)
	return nil
}

// drainNotices runs the pending jobs with a notifier, and returns what it received.
func drainNotices(t *testing.T, server *apptest.Server) []feed.CommentNotice {
	t.Helper()
	notifier, registry := &recordingNotifier{}, jobs.NewRegistry(server.Pool)
	server.NewFeedService().RegisterJobs(registry, notifier)
	require.NoError(t, registry.Drain(t.Context()))
	return notifier.notices
}

func blockUser(blocker, blocked *apptest.Client) {
	blocker.Put("/blocks/"+blocked.User.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

func TestCommentsAreListedNewestFirstAfterEditAndDelete(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	post := createPost(author, "text")
	first, second := createComment(author, post, "first"), createComment(author, post, "second")
	createComment(author, post, "third")

	author.Patch(formatCommentPath(first), apptest.JSON{"text": "edited"}).RequireStatus(http.StatusOK)
	author.Delete(formatCommentPath(second)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"third", "edited"}, listTexts(server.NewGuest(), formatPostPath(post)+"/comments"))
	assert.EqualValues(t, 2, getPost(author, post).CommentCount)
}

func TestRetriedCommentIsCreatedAndEnqueuedOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	post := createPost(joinCommunity(server), "text")
	commenter, submission := joinCommunity(server), newSubmission("comment")

	for range 2 {
		commenter.Post(formatPostPath(post)+"/comments", submission).RequireStatus(http.StatusCreated)
	}

	assert.Equal(t, 1, server.CountRows("comments"))
	assert.Equal(t, 1, server.CountRows("job_outbox"))
}

func TestCommentJobNotifiesPostAuthor(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, commenter := joinCommunity(server), joinCommunity(server)
	commenter.Patch("/me", apptest.JSON{"displayName": "Commenter"}).RequireStatus(http.StatusOK)
	post := createPost(author, "text")

	comment := createComment(commenter, post, "comment")

	assert.Equal(t, []feed.CommentNotice{
		{RecipientID: author.User.ID, PostID: post.ID, CommentID: comment.ID, CommenterName: "Commenter", Text: "comment"},
	}, drainNotices(t, server))
}

func TestOwnAndBlockedCommentsEnqueueNoJob(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, blocked := joinCommunity(server), joinCommunity(server)
	post := createPost(author, "text")
	blockUser(author, blocked)

	createComment(author, post, "own")
	createComment(blocked, post, "blocked")

	assert.Zero(t, server.CountRows("job_outbox"))
}

func TestCommentJobSkipsDeletedComment(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	commenter := joinCommunity(server)
	comment := createComment(commenter, createPost(joinCommunity(server), "text"), "comment")

	commenter.Delete(formatCommentPath(comment)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, drainNotices(t, server))
}

func TestBlockHidesPostsAndCommentsFromBlockerOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	blocker, blocked := joinCommunity(server), joinCommunity(server)
	post := createPost(blocker, "own post")
	createPost(blocked, "blocked post")
	createComment(blocked, post, "blocked comment")

	blockUser(blocker, blocked)

	assert.Equal(t, []string{"own post"}, listTexts(blocker, "/posts"))
	assert.Empty(t, listTexts(blocker, formatPostPath(post)+"/comments"))
	assert.Len(t, listTexts(server.NewGuest(), "/posts"), 2)
}

func TestUnblockShowsPostsAgain(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	blocker, blocked := server.SignInMember(), joinCommunity(server)
	createPost(blocked, "text")
	blockUser(blocker, blocked)
	blockedUsers := getPage[feed.BlockedUser](blocker, "/blocks").Items
	require.Len(t, blockedUsers, 1)

	blocker.Delete("/blocks/" + blockedUsers[0].ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"text"}, listTexts(blocker, "/posts"))
}
