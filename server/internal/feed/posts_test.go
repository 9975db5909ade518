package feed_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/feed"
)

func TestFeedPagesNewestFirstWithoutGapsAfterNewPost(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, guest := joinCommunity(server), server.NewGuest()
	for _, text := range []string{"first", "second", "third"} {
		createPost(author, text)
	}
	firstPage := getPage[feed.Post](guest, "/posts?limit=2")
	createPost(author, "fourth")

	assert.Equal(t, []string{"fourth", "third"}, listTexts(guest, "/posts?limit=2"))
	assert.Equal(t, []string{"first"}, listTexts(guest, "/posts?limit=2&cursor="+firstPage.NextCursor))
}

func TestVideosFilterListsVideoPostsWithTheirPosters(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	video, poster := uploadVideo(t, author), uploadImage(t, author)
	submission := feed.PostSubmission{IdempotencyKey: uuid.New(), Video: &feed.VideoSubmission{ID: video.ID, PosterID: poster.ID}}
	author.Post("/posts", submission).RequireStatus(http.StatusCreated)
	createPost(author, "image", uploadImage(t, author).ID)

	posts := getPage[feed.Post](server.NewGuest(), "/posts?filter=videos").Items

	require.Len(t, posts, 1)
	assert.Equal(t, []feed.Media{
		{ID: video.ID, URL: video.URL, Width: 64, Height: 48, DurationMs: 1000},
		{ID: poster.ID, URL: poster.URL, Width: 40, Height: 30},
	}, posts[0].Media)
}

func TestFeedOmitsEmailAddresses(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	createPost(author, "text")

	response := server.NewGuest().Get("/posts").RequireStatus(http.StatusOK)

	assert.NotContains(t, string(response.Body), author.User.Email)
}

func TestConcurrentRetriesCreateOnePost(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	submission := feed.PostSubmission{IdempotencyKey: uuid.New(), ImageIDs: []uuid.UUID{uploadImage(t, author).ID}}

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { assert.Equal(t, http.StatusCreated, author.Post("/posts", submission).Status) })
	}
	group.Wait()

	assert.Equal(t, 1, server.CountRows("posts"))
}

func TestIdempotencyKeysAreScopedToTheAuthor(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	submission := newSubmission("text")

	joinCommunity(server).Post("/posts", submission).RequireStatus(http.StatusCreated)
	joinCommunity(server).Post("/posts", submission).RequireStatus(http.StatusCreated)

	assert.Equal(t, 2, server.CountRows("posts"))
}

func TestTextLimitsCountCodePoints(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	commentsPath := formatPostPath(createPost(author, "text")) + "/comments"

	for path, limit := range map[string]int{"/posts": 2000, commentsPath: 500} {
		author.Post(path, newSubmission(strings.Repeat("🌙", limit))).RequireStatus(http.StatusCreated)
		author.Post(path, newSubmission(strings.Repeat("a", limit+1))).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestCreatePostRefusesInvalidSubmissions(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	imageID, videoID := uploadImage(t, author).ID, uploadVideo(t, author).ID
	usedImageID := uploadImage(t, author).ID
	createPost(author, "", usedImageID)
	video := &feed.VideoSubmission{ID: videoID, PosterID: imageID}

	for name, testCase := range map[string]struct {
		submission   feed.PostSubmission
		expectedCode string
	}{
		"blank text":               {feed.PostSubmission{Text: " \n"}, "invalid_request"},
		"NUL character":            {feed.PostSubmission{Text: "a\x00"}, "invalid_request"},
		"five images":              {feed.PostSubmission{ImageIDs: make([]uuid.UUID, 5)}, "invalid_request"},
		"images and a video":       {feed.PostSubmission{ImageIDs: []uuid.UUID{imageID}, Video: video}, "invalid_request"},
		"a video as an image":      {feed.PostSubmission{ImageIDs: []uuid.UUID{videoID}}, "media_unavailable"},
		"one image twice":          {feed.PostSubmission{ImageIDs: []uuid.UUID{imageID, imageID}}, "media_unavailable"},
		"an image of another post": {feed.PostSubmission{ImageIDs: []uuid.UUID{usedImageID}}, "media_unavailable"},
	} {
		t.Log(name)
		testCase.submission.IdempotencyKey = uuid.New()
		author.Post("/posts", testCase.submission).RequireError(http.StatusBadRequest, testCase.expectedCode)
	}
	assert.Equal(t, 1, server.CountRows("posts"))
}

func TestPostingAndCommentingRequireAcceptedRules(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	post := createPost(joinCommunity(server), "text")
	newMember := server.SignInMember()

	for _, path := range []string{"/posts", formatPostPath(post) + "/comments"} {
		newMember.Post(path, newSubmission("text")).RequireError(http.StatusForbidden, "rules_not_accepted")
	}
}

func TestCommunityStatesContactAddressAndAcceptance(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	community := apptest.Decode[feed.Community](joinCommunity(server).Get("/community"), http.StatusOK)

	assert.Equal(t, feed.Community{ContactEmail: server.Config.ContactEmail, HasAcceptedRules: true}, community)
}

func TestEditChangesTextAndMarksPost(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	post := createPost(author, "before")

	author.Patch(formatPostPath(post), apptest.JSON{"text": " after "}).RequireStatus(http.StatusOK)

	editedPost := getPost(server.NewGuest(), post)
	assert.Equal(t, "after", editedPost.Text)
	assert.True(t, editedPost.IsEdited)
}

func TestDeletingPostStopsServingItsMedia(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, guest := joinCommunity(server), server.NewGuest()
	upload := uploadImage(t, author)
	post := createPost(author, "", upload.ID)
	createComment(author, post, "comment")
	guest.Get(upload.URL).RequireStatus(http.StatusOK)

	author.Delete(formatPostPath(post)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listTexts(guest, "/posts"))
	guest.Get(upload.URL).RequireError(http.StatusNotFound, "not_found")
}

func TestConcurrentRepeatedLikesCountOncePerUser(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	post := createPost(joinCommunity(server), "text")

	var group sync.WaitGroup
	for range 5 {
		member := server.SignInMember()
		for range 3 {
			group.Go(func() { setLike(member, post, true) })
		}
	}
	group.Wait()

	assert.EqualValues(t, 5, getPost(server.NewGuest(), post).LikeCount)
}

func TestRepeatedUnlikeWithdrawsOnlyTheCallersLike(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, member := joinCommunity(server), server.SignInMember()
	post := createPost(author, "text")
	setLike(author, post, true)
	setLike(member, post, true)

	setLike(member, post, false)

	assert.Equal(t, feed.LikeState{IsLiked: false, LikeCount: 1}, setLike(member, post, false))
	assert.True(t, getPost(author, post).IsLiked)
	assert.False(t, getPost(member, post).IsLiked)
}

func TestRateLimitsApplyToEachUser(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	post := createPost(author, "text")

	for _, testCase := range []struct {
		path  string
		body  apptest.JSON
		limit int
	}{
		{"/posts", newSubmission("text"), 20},
		{formatPostPath(post) + "/comments", newSubmission("text"), 120},
		{"/reports", apptest.JSON{"targetId": post.ID, "reason": "spam"}, 30},
	} {
		member := joinCommunity(server)
		for range testCase.limit {
			require.Less(t, member.Post(testCase.path, testCase.body).Status, http.StatusMultipleChoices)
		}
		member.Post(testCase.path, testCase.body).RequireError(http.StatusTooManyRequests, "rate_limited")
		assert.Less(t, joinCommunity(server).Post(testCase.path, testCase.body).Status, http.StatusMultipleChoices)
	}
}
