package feed_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/feed"
)

const queuePath = "/admin/moderation/queue"

func TestQueuePagesTargetsByFirstReport(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, operator := joinCommunity(server), server.SignInOperator()
	post := createPost(author, "post")
	comment := createComment(author, post, "comment")
	createReport(server.SignInMember(), comment.ID, "spam")
	createReport(server.SignInMember(), post.ID, "spam")
	createReport(server.SignInMember(), comment.ID, "hate")

	firstPage := getPage[feed.QueueItem](operator, queuePath+"?limit=1")

	require.Len(t, firstPage.Items, 1)
	assert.Equal(t, "comment", firstPage.Items[0].Text)
	assert.Equal(t, []string{"post"}, listTexts(operator, queuePath+"?cursor="+firstPage.NextCursor))
}

func TestQueueKeepsReportedTextAfterEdit(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	post := createPost(author, "before")
	createReport(server.SignInMember(), post.ID, "hate")
	author.Patch(formatPostPath(post), apptest.JSON{"text": "after"}).RequireStatus(http.StatusOK)

	item := getPage[feed.QueueItem](server.SignInOperator(), queuePath).Items[0]

	assert.Equal(t, "after", item.Text)
	assert.Equal(t, "before", item.Reports[0].ReportedText)
	assert.Equal(t, "hate", item.Reports[0].Reason)
}

func TestOnlyOperatorViewsMediaOfHiddenPost(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, operator := joinCommunity(server), server.SignInOperator()
	hideTarget(server, createPost(author, "", uploadImage(t, author).ID).ID)

	url := getPage[feed.QueueItem](operator, queuePath).Items[0].Media[0].URL

	operator.Get(url + "/thumbnail").RequireStatus(http.StatusOK)
	author.Get(url).RequireError(http.StatusForbidden, "forbidden")
	server.NewGuest().Get(url).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestSummaryCountsOpenReports(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, operator := joinCommunity(server), server.SignInOperator()
	reviewedPost := createPost(author, "reviewed")
	hideTarget(server, reviewedPost.ID)
	reviewTarget(operator, reviewedPost.ID, "restore").RequireStatus(http.StatusNoContent)
	hideTarget(server, createPost(author, "open").ID)

	summary := apptest.Decode[feed.QueueSummary](operator.Get("/admin/moderation/summary"), http.StatusOK)

	assert.Equal(t, feed.QueueSummary{ReportCount: 3, TargetCount: 1}, summary)
}

func TestRestoreShowsAndCountsCommentAgain(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	post := createPost(author, "text")
	comment := createComment(author, post, "comment")
	hideTarget(server, comment.ID)

	reviewTarget(server.SignInOperator(), comment.ID, "restore").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"comment"}, listTexts(server.NewGuest(), formatPostPath(post)+"/comments"))
	assert.EqualValues(t, 1, getPost(author, post).CommentCount)
}

func TestRemovedPostIsShownToItsAuthorOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	post := createPost(author, "text", uploadImage(t, author).ID)
	createReport(server.SignInMember(), post.ID, "violence")

	reviewTarget(server.SignInOperator(), post.ID, "remove").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listTexts(server.NewGuest(), "/posts"))
	assert.Equal(t, []string{"violence"}, getPost(author, post).HiddenReasons)
	assert.Empty(t, getPost(author, post).Media)
}

func TestRemovedPostCannotBeEdited(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	post := createPost(author, "text")
	createReport(server.SignInMember(), post.ID, "violence")

	reviewTarget(server.SignInOperator(), post.ID, "remove").RequireStatus(http.StatusNoContent)

	author.Patch(formatPostPath(post), apptest.JSON{"text": "edited"}).RequireError(http.StatusConflict, "content_removed")
}

func TestSecondReviewIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	operator, post := server.SignInOperator(), createPost(joinCommunity(server), "text")
	hideTarget(server, post.ID)
	reviewTarget(operator, post.ID, "remove").RequireStatus(http.StatusNoContent)

	reviewTarget(operator, post.ID, "restore").RequireError(http.StatusConflict, "already_reviewed")
}

func TestRemovingReportedUserClearsNameAndAvatar(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	avatar := uploadImage(t, author)
	author.Put("/me/avatar", apptest.JSON{"mediaId": avatar.ID}).RequireStatus(http.StatusOK)
	author.Patch("/me", apptest.JSON{"displayName": "Name"}).RequireStatus(http.StatusOK)
	post := createPost(author, "text")
	createReport(server.SignInMember(), author.User.ID, "sexual")

	reviewTarget(server.SignInOperator(), author.User.ID, "remove").RequireStatus(http.StatusNoContent)

	assert.Equal(t, feed.Author{ID: author.User.ID}, getPost(author, post).Author)
	server.NewGuest().Get(avatar.URL).RequireError(http.StatusNotFound, "not_found")
}

func TestSuspensionSurvivesSigningUpAgain(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := joinCommunity(server)
	server.SignInOperator().Put("/admin/suspensions/"+member.User.ID.String(), nil).RequireStatus(http.StatusNoContent)
	member.Delete("/me").RequireStatus(http.StatusNoContent)
	server.DrainJobs()

	response := server.SignIn(member.User.Email).Post("/posts", newSubmission("text"))

	response.RequireError(http.StatusForbidden, "account_suspended")
}

func TestLiftedSuspensionAllowsPosting(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, operator := joinCommunity(server), server.SignInOperator()
	operator.Put("/admin/suspensions/"+member.User.ID.String(), nil).RequireStatus(http.StatusNoContent)
	suspensions := getPage[feed.Suspension](operator, "/admin/suspensions").Items
	require.Len(t, suspensions, 1)

	operator.Delete("/admin/suspensions/" + suspensions[0].ID.String()).RequireStatus(http.StatusNoContent)

	member.Post("/posts", newSubmission("text")).RequireStatus(http.StatusCreated)
}

func TestOperatorCannotSuspendOwnAccount(t *testing.T) {
	t.Parallel()
	operator := apptest.NewServer(t).SignInOperator()

	operator.Put("/admin/suspensions/"+operator.User.ID.String(), nil).RequireError(http.StatusBadRequest, "invalid_request")
}
