package feed_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/feed"
)

func TestTwoReportersDoNotHidePostHoweverOftenTheyReport(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	post := createPost(joinCommunity(server), "text")

	for _, reporter := range []*apptest.Client{server.SignInMember(), server.SignInMember()} {
		createReport(reporter, post.ID, "spam")
		createReport(reporter, post.ID, "hate")
	}

	assert.Equal(t, []string{"text"}, listTexts(server.NewGuest(), "/posts"))
}

func TestThreeReportersHidePostAndItsMedia(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, guest := joinCommunity(server), server.NewGuest()
	upload := uploadImage(t, author)
	post := createPost(author, "text", upload.ID)

	hideTarget(server, post.ID)

	assert.Empty(t, listTexts(guest, "/posts"))
	for _, path := range []string{formatPostPath(post), formatPostPath(post) + "/comments", upload.URL, upload.URL + "/thumbnail"} {
		guest.Get(path).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestConcurrentReportsHidePost(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	post := createPost(author, "text")

	var group sync.WaitGroup
	for _, reporter := range []*apptest.Client{server.SignInMember(), server.SignInMember(), server.SignInMember()} {
		group.Go(func() { createReport(reporter, post.ID, "spam") })
	}
	group.Wait()

	assert.Equal(t, "hidden", getPost(author, post).Status)
}

func TestAuthorSeesWhyPostIsHidden(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)

	hideTarget(server, createPost(author, "text").ID)

	posts := getPage[feed.Post](author, "/posts").Items
	require.Len(t, posts, 1)
	assert.Equal(t, "hidden", posts[0].Status)
	assert.Equal(t, []string{"hate", "spam"}, posts[0].HiddenReasons)
}

func TestHiddenCommentIsListedForItsAuthorOnlyAndNotCounted(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	commenter, guest := joinCommunity(server), server.NewGuest()
	post := createPost(joinCommunity(server), "text")

	hideTarget(server, createComment(commenter, post, "comment").ID)

	assert.Empty(t, listTexts(guest, formatPostPath(post)+"/comments"))
	assert.Equal(t, []string{"comment"}, listTexts(commenter, formatPostPath(post)+"/comments"))
	assert.Zero(t, getPost(guest, post).CommentCount)
}

func TestEditDoesNotShowHiddenPost(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	post := createPost(author, "text")
	hideTarget(server, post.ID)

	author.Patch(formatPostPath(post), apptest.JSON{"text": "edited"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "hidden", getPost(author, post).Status)
}

func TestDismissedReportersCountAgainOnlyAfterTextChanges(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, operator := joinCommunity(server), server.SignInOperator()

	for newText, expectedStatus := range map[string]string{"text": "visible", "edited": "hidden"} {
		post := createPost(author, "text")
		reporters := hideTarget(server, post.ID)
		reviewTarget(operator, post.ID, "restore").RequireStatus(http.StatusNoContent)
		author.Patch(formatPostPath(post), apptest.JSON{"text": newText}).RequireStatus(http.StatusOK)

		for _, reporter := range reporters {
			createReport(reporter, post.ID, "spam")
		}

		assert.Equal(t, expectedStatus, getPost(author, post).Status, "new text: %q", newText)
	}
}

func TestDismissedReportsDoNotAddToNewOnes(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	post := createPost(author, "text")
	hideTarget(server, post.ID)
	reviewTarget(server.SignInOperator(), post.ID, "restore").RequireStatus(http.StatusNoContent)

	createReport(server.SignInMember(), post.ID, "spam")

	assert.Equal(t, "visible", getPost(author, post).Status)
}

func TestAuthorCannotReportOwnPost(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)

	response := author.Post("/reports", apptest.JSON{"targetId": createPost(author, "text").ID, "reason": "spam"})

	response.RequireError(http.StatusBadRequest, "invalid_request")
}

func TestReportJobsEmailModeratorsOnFirstReportAndOnHiding(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	hideTarget(server, createPost(joinCommunity(server), "text").ID)

	server.DrainJobs()

	messages := server.Mailbox.ListMessages(server.Config.ContactEmail)
	require.Len(t, messages, 2)
	assert.Equal(t, "A post was reported", messages[0].Subject)
	assert.Equal(t, "A post is hidden until you review it", messages[1].Subject)
}
