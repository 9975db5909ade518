package feed_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/feed"
)

func TestNoUserChangesAnotherUsersPostCommentOrMedia(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner, otherUser := joinCommunity(server), joinCommunity(server)
	post := createPost(owner, "post", uploadImage(t, owner).ID)
	otherUserPost := createPost(otherUser, "other post")
	comment := createComment(owner, otherUserPost, "comment")
	ownerImage, ownerVideo := uploadImage(t, owner), uploadVideo(t, owner)
	otherUserImage, otherUserVideo := uploadImage(t, otherUser), uploadVideo(t, otherUser)
	newVideoPost := func(videoID, posterID uuid.UUID) feed.PostSubmission {
		return feed.PostSubmission{IdempotencyKey: uuid.New(), Video: &feed.VideoSubmission{ID: videoID, PosterID: posterID}}
	}

	for _, testCase := range []struct {
		name, method, path string
		body               any
		expectedStatus     int
		expectedCode       string
	}{
		{"edit post", http.MethodPatch, formatPostPath(post), apptest.JSON{"text": "changed"}, http.StatusNotFound, "not_found"},
		{"delete post", http.MethodDelete, formatPostPath(post), nil, http.StatusNotFound, "not_found"},
		{"edit comment", http.MethodPatch, formatCommentPath(comment), apptest.JSON{"text": "changed"}, http.StatusNotFound, "not_found"},
		{"delete comment", http.MethodDelete, formatCommentPath(comment), nil, http.StatusNotFound, "not_found"},
		{"attach image", http.MethodPost, "/posts", feed.PostSubmission{IdempotencyKey: uuid.New(), ImageIDs: []uuid.UUID{ownerImage.ID}}, http.StatusBadRequest, "media_unavailable"},
		{"attach video", http.MethodPost, "/posts", newVideoPost(ownerVideo.ID, otherUserImage.ID), http.StatusBadRequest, "media_unavailable"},
		{"attach poster", http.MethodPost, "/posts", newVideoPost(otherUserVideo.ID, ownerImage.ID), http.StatusBadRequest, "media_unavailable"},
		{"use image as avatar", http.MethodPut, "/me/avatar", apptest.JSON{"mediaId": ownerImage.ID}, http.StatusBadRequest, "media_unavailable"},
	} {
		t.Log(testCase.name)
		server.NewGuest().Send(testCase.method, testCase.path, testCase.body).RequireError(http.StatusUnauthorized, "unauthorized")
		otherUser.Send(testCase.method, testCase.path, testCase.body).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}

	assert.Equal(t, post, getPost(owner, post))
	assert.Equal(t, []string{"comment"}, listTexts(owner, formatPostPath(otherUserPost)+"/comments"))
	assert.Equal(t, 4, server.CountRows("media WHERE post_id IS NULL AND NOT is_avatar"))
}

func TestModerationRoutesRequireOperator(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, id := server.SignInMember(), uuid.NewString()

	for _, route := range [][2]string{
		{http.MethodGet, "/admin/moderation/queue"},
		{http.MethodGet, "/admin/moderation/summary"},
		{http.MethodPost, "/admin/moderation/queue/" + id + "/restore"},
		{http.MethodPost, "/admin/moderation/queue/" + id + "/remove"},
		{http.MethodGet, "/admin/suspensions"},
		{http.MethodPut, "/admin/suspensions/" + id},
		{http.MethodDelete, "/admin/suspensions/" + id},
		{http.MethodGet, "/admin/blocked-words"},
		{http.MethodPost, "/admin/blocked-words"},
		{http.MethodDelete, "/admin/blocked-words/" + id},
		{http.MethodPost, "/admin/media/products"},
		{http.MethodPost, "/admin/media/clips"},
	} {
		t.Log(route)
		server.NewGuest().Send(route[0], route[1], nil).RequireError(http.StatusUnauthorized, "unauthorized")
		member.Send(route[0], route[1], nil).RequireError(http.StatusForbidden, "forbidden")
	}
}
