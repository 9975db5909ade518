package feed_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/feed"
	"islamicallone/server/internal/media"
	"islamicallone/server/internal/platform/httpapi"
)

// joinCommunity returns a new member who has accepted the rules.
func joinCommunity(server *apptest.Server) *apptest.Client {
	member := server.SignInMember()
	member.Put("/community/rule-acceptance", nil).RequireStatus(http.StatusNoContent)
	return member
}

func newSubmission(text string) apptest.JSON {
	return apptest.JSON{"idempotencyKey": uuid.New(), "text": text}
}

func createPost(author *apptest.Client, text string, imageIDs ...uuid.UUID) feed.Post {
	submission := feed.PostSubmission{IdempotencyKey: uuid.New(), Text: text, ImageIDs: imageIDs}
	return apptest.Decode[feed.Post](author.Post("/posts", submission), http.StatusCreated)
}

func createComment(author *apptest.Client, post feed.Post, text string) feed.Comment {
	return apptest.Decode[feed.Comment](author.Post(formatPostPath(post)+"/comments", newSubmission(text)), http.StatusCreated)
}

func uploadImage(t *testing.T, owner *apptest.Client) media.Upload {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, image.NewGray(image.Rect(0, 0, 40, 30))))
	return apptest.Decode[media.Upload](owner.Post("/media", &buffer), http.StatusCreated)
}

func uploadVideo(t *testing.T, owner *apptest.Client) media.Upload {
	t.Helper()
	data, err := os.ReadFile("../media/mediafile/testdata/location-in-xmp.mp4")
	require.NoError(t, err)
	return apptest.Decode[media.Upload](owner.Post("/media", bytes.NewReader(data)), http.StatusCreated)
}

func formatPostPath(post feed.Post) string {
	return "/posts/" + post.ID.String()
}

func formatCommentPath(comment feed.Comment) string {
	return "/comments/" + comment.ID.String()
}

func getPost(viewer *apptest.Client, post feed.Post) feed.Post {
	return apptest.Decode[feed.Post](viewer.Get(formatPostPath(post)), http.StatusOK)
}

func getPage[Item any](viewer *apptest.Client, path string) httpapi.Page[Item] {
	return apptest.Decode[httpapi.Page[Item]](viewer.Get(path), http.StatusOK)
}

// listTexts returns the texts on the first page of a list of posts or comments.
func listTexts(viewer *apptest.Client, path string) []string {
	var texts []string
	for _, content := range getPage[feed.Content](viewer, path).Items {
		texts = append(texts, content.Text)
	}
	return texts
}

func setLike(member *apptest.Client, post feed.Post, isLiked bool) feed.LikeState {
	return apptest.Decode[feed.LikeState](member.Put(formatPostPath(post)+"/like", apptest.JSON{"isLiked": isLiked}), http.StatusOK)
}

func createReport(reporter *apptest.Client, targetID uuid.UUID, reason string) {
	reporter.Post("/reports", apptest.JSON{"targetId": targetID, "reason": reason}).RequireStatus(http.StatusNoContent)
}

// hideTarget has three new members report the target, and returns them.
func hideTarget(server *apptest.Server, targetID uuid.UUID) []*apptest.Client {
	var reporters []*apptest.Client
	for _, reason := range []string{"spam", "hate", "spam"} {
		reporter := server.SignInMember()
		createReport(reporter, targetID, reason)
		reporters = append(reporters, reporter)
	}
	return reporters
}

// reviewTarget sends the decision "restore" or "remove".
func reviewTarget(operator *apptest.Client, targetID uuid.UUID, decision string) apptest.Response {
	return operator.Post("/admin/moderation/queue/"+targetID.String()+"/"+decision, nil)
}
