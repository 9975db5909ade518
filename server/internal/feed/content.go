package feed

import (
	"fmt"
	"time"

	"github.com/goccy/go-json"
	"github.com/google/uuid"

	"islamicallone/server/internal/feed/queries"
)

const (
	statusVisible = "visible"
	statusHidden  = "hidden"
	statusRemoved = "removed"

	mediaTypeNone  = "none"
	mediaTypeImage = "image"
	mediaTypeVideo = "video"
)

// Author is a user as other users see them.
type Author struct {
	ID          uuid.UUID `json:"id"`
	DisplayName string    `json:"displayName"         doc:"Empty until the user chooses one."`
	AvatarURL   *string   `json:"avatarUrl,omitempty"`
}

// Content holds what posts and comments have in common.
type Content struct {
	ID            uuid.UUID `json:"id"`
	Author        Author    `json:"author"`
	Text          string    `json:"text"`
	Status        string    `json:"status"                  enum:"visible,hidden,removed" doc:"Only the author receives hidden and removed content."`
	HiddenReasons []string  `json:"hiddenReasons,omitempty" enum:"spam,harassment,hate,violence,sexual,misinformation,other"`
	IsEdited      bool      `json:"isEdited"`
	CreatedAt     time.Time `json:"createdAt"`
}

// Post is a post as one viewer sees it.
type Post struct {
	Content
	MediaType    string  `json:"mediaType"    enum:"none,image,video"`
	Media        []Media `json:"media"        doc:"One to four images, or a video followed by its poster. Served only while the post is visible."`
	LikeCount    int32   `json:"likeCount"`
	CommentCount int32   `json:"commentCount"`
	IsLiked      bool    `json:"isLiked"`
}

// Media is a file of a post.
type Media struct {
	ID         uuid.UUID `json:"id"`
	URL        string    `json:"url"        doc:"Relative to the API's address. An image has a smaller copy at this URL plus /thumbnail."`
	Width      int32     `json:"width"`
	Height     int32     `json:"height"`
	DurationMs int32     `json:"durationMs" doc:"0 for an image, and for a video that does not state it."`
}

// Comment is a comment on a post.
type Comment struct {
	Content
	PostID uuid.UUID `json:"postId"`
}

func newPost(row queries.PostDetail, isLiked bool) (Post, error) {
	media, err := decodeMedia(row.Media)
	return Post{
		Content: Content{
			ID:            row.ID,
			Author:        Author{ID: row.AuthorID, DisplayName: row.DisplayName, AvatarURL: row.AvatarUrl},
			Text:          row.Text,
			Status:        row.Status,
			HiddenReasons: row.HiddenReasons,
			IsEdited:      row.IsEdited,
			CreatedAt:     row.CreatedAt.UTC(),
		},
		MediaType:    row.MediaType,
		Media:        media,
		LikeCount:    row.LikeCount,
		CommentCount: row.CommentCount,
		IsLiked:      isLiked,
	}, err
}

func newComment(row queries.CommentDetail) Comment {
	return Comment{
		Content: Content{
			ID:            row.ID,
			Author:        Author{ID: row.AuthorID, DisplayName: row.DisplayName, AvatarURL: row.AvatarUrl},
			Text:          row.Text,
			Status:        row.Status,
			HiddenReasons: row.HiddenReasons,
			IsEdited:      row.IsEdited,
			CreatedAt:     row.CreatedAt.UTC(),
		},
		PostID: row.PostID,
	}
}

// decodeMedia decodes post_details.media, which is NULL for a post without media.
// It runs for each row of the feed, where go-json takes less than half of encoding/json's time.
func decodeMedia(encodedMedia []byte) ([]Media, error) {
	media := []Media{}
	if encodedMedia == nil {
		return media, nil
	}
	if err := json.Unmarshal(encodedMedia, &media); err != nil {
		return nil, fmt.Errorf("decode media of post: %w", err)
	}
	return media, nil
}
