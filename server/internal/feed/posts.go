package feed

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/feed/queries"
	"islamicallone/server/internal/platform/httpapi"
)

var (
	errPostNotFound   = httpapi.NewNotFoundError(targetPost)
	errEmptyPost      = httpapi.NewBadRequestError("body.text must not be blank in a post without media")
	errMixedMedia     = httpapi.NewBadRequestError("body must have either imageIds or video, got both")
	errContentRemoved = httpapi.NewError(http.StatusConflict, "content_removed", "content that a moderator removed cannot be edited")
)

// PostSubmission is a post to create.
type PostSubmission struct {
	IdempotencyKey uuid.UUID        `json:"idempotencyKey"     doc:"A repeated key returns the post that it created, whatever the other fields are."`
	Text           string           `json:"text"               maxLength:"2000"`
	ImageIDs       []uuid.UUID      `json:"imageIds,omitempty" maxItems:"4"`
	Video          *VideoSubmission `json:"video,omitempty"`
}

// VideoSubmission names an uploaded video and its uploaded poster image.
type VideoSubmission struct {
	ID       uuid.UUID `json:"id"`
	PosterID uuid.UUID `json:"posterId"`
}

func (submission PostSubmission) getMediaType() string {
	switch {
	case submission.Video != nil:
		return mediaTypeVideo
	case len(submission.ImageIDs) > 0:
		return mediaTypeImage
	default:
		return mediaTypeNone
	}
}

type createPostInput struct {
	Body PostSubmission
}

func (service *Service) handleCreatePost(ctx context.Context, input *createPostInput) (*httpapi.Response[Post], error) {
	return respondWith(service.CreatePost(ctx, auth.GetUser(ctx).ID, input.Body))
}

// CreatePost creates a post once for each idempotency key of its author.
func (service *Service) CreatePost(ctx context.Context, authorID uuid.UUID, submission PostSubmission) (Post, error) {
	text := strings.TrimSpace(submission.Text)
	if submission.Video != nil && len(submission.ImageIDs) > 0 {
		return Post{}, errMixedMedia
	}
	if text == "" && submission.getMediaType() == mediaTypeNone {
		return Post{}, errEmptyPost
	}
	if err := service.checkPublishable(ctx, authorID, text); err != nil {
		return Post{}, err
	}
	var postID uuid.UUID
	err := pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) (err error) {
		txQueries := queries.New(tx)
		postID, err = txQueries.InsertPost(ctx, queries.InsertPostParams{
			AuthorID: authorID, IdempotencyKey: submission.IdempotencyKey, Text: text,
			MediaType: submission.getMediaType(), CreatedAt: service.now(),
		})
		if errors.Is(err, pgx.ErrNoRows) {
			postID, err = txQueries.FindPostByKey(ctx, queries.FindPostByKeyParams{AuthorID: authorID, IdempotencyKey: submission.IdempotencyKey})
			return err
		}
		if err != nil {
			return err
		}
		return attachMedia(ctx, txQueries, authorID, postID, submission)
	})
	if err != nil {
		return Post{}, fmt.Errorf("create post: %w", err)
	}
	return service.loadPost(ctx, authorID, postID)
}

func attachMedia(ctx context.Context, txQueries *queries.Queries, authorID, postID uuid.UUID, submission PostSubmission) error {
	var attachments []queries.AttachMediaParams
	for _, imageID := range submission.ImageIDs {
		attachments = append(attachments, queries.AttachMediaParams{ID: imageID, Kind: mediaTypeImage})
	}
	if video := submission.Video; video != nil {
		attachments = []queries.AttachMediaParams{{ID: video.ID, Kind: mediaTypeVideo}, {ID: video.PosterID, Kind: mediaTypeImage}}
	}
	for index, attachment := range attachments {
		attachment.OwnerID, attachment.PostID, attachment.Position = authorID, postID, int32(index)
		rowCount, err := txQueries.AttachMedia(ctx, attachment)
		if err != nil {
			return err
		}
		if rowCount == 0 {
			return httpapi.NewError(http.StatusBadRequest, "media_unavailable",
				fmt.Sprintf("media %s must be an unused %s that the caller uploaded", attachment.ID, attachment.Kind))
		}
	}
	return nil
}

type editPostInput struct {
	ID   uuid.UUID `path:"id"`
	Body struct {
		Text string `json:"text" maxLength:"2000"`
	}
}

func (service *Service) handleEditPost(ctx context.Context, input *editPostInput) (*httpapi.Response[Post], error) {
	userID, text := auth.GetUser(ctx).ID, strings.TrimSpace(input.Body.Text)
	err := pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		post, err := txQueries.LockPost(ctx, input.ID)
		switch {
		case err != nil:
			return convertLookupError(err, targetPost)
		case post.AuthorID != userID:
			return errPostNotFound
		case post.Status == statusRemoved:
			return errContentRemoved
		case text == "" && post.MediaType == mediaTypeNone:
			return errEmptyPost
		case text == post.Text:
			return nil
		}
		if err := prepareEdit(ctx, txQueries, input.ID, text); err != nil {
			return err
		}
		return txQueries.UpdatePostText(ctx, queries.UpdatePostTextParams{ID: input.ID, Text: text})
	})
	if err != nil {
		return nil, err
	}
	return respondWith(service.loadPost(ctx, userID, input.ID))
}

// prepareEdit checks the new text, and lets the users whose reports were dismissed report it again.
func prepareEdit(ctx context.Context, txQueries *queries.Queries, targetID uuid.UUID, text string) error {
	if err := checkBlockedWords(ctx, txQueries, text); err != nil {
		return err
	}
	return txQueries.DeleteDismissedReports(ctx, targetID)
}

func (service *Service) handleDeletePost(ctx context.Context, input *idInput) (*struct{}, error) {
	rowCount, err := service.queries.DeletePost(ctx, queries.DeletePostParams{ID: input.ID, AuthorID: auth.GetUser(ctx).ID})
	if err != nil {
		return nil, fmt.Errorf("delete post: %w", err)
	}
	if rowCount == 0 {
		return nil, errPostNotFound
	}
	return nil, nil
}

func lockVisiblePost(ctx context.Context, txQueries *queries.Queries, postID uuid.UUID) error {
	post, err := txQueries.LockPost(ctx, postID)
	if err == nil && post.Status != statusVisible {
		return errPostNotFound
	}
	return convertLookupError(err, targetPost)
}
