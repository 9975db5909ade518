package feed

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/feed/queries"
	"islamicallone/server/internal/platform/httpapi"
)

var errEmptyComment = httpapi.NewBadRequestError("body.text must not be blank")

// CommentSubmission is a comment to create.
type CommentSubmission struct {
	IdempotencyKey uuid.UUID `json:"idempotencyKey" doc:"A repeated key returns the comment that it created, whatever the text is."`
	Text           string    `json:"text"           maxLength:"500"`
}

type listCommentsInput struct {
	httpapi.PageQuery
	PostID uuid.UUID `path:"id"`
}

func (service *Service) handleListComments(ctx context.Context, input *listCommentsInput) (*httpapi.Response[httpapi.Page[Comment]], error) {
	cursor, err := httpapi.DecodeCursor(input.PageQuery, httpapi.MaxTimeKey)
	if err != nil {
		return nil, err
	}
	if _, err := service.loadPost(ctx, getViewerID(ctx), input.PostID); err != nil {
		return nil, err
	}
	rows, err := service.queries.ListComments(ctx, queries.ListCommentsParams{
		PostID: input.PostID, ViewerID: getViewerID(ctx), CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: input.RowLimit(),
	})
	if err != nil {
		return nil, fmt.Errorf("list comments: %w", err)
	}
	comments := make([]Comment, len(rows))
	for index, row := range rows {
		comments[index] = newComment(row)
	}
	return respondWith(httpapi.NewPage(input.PageQuery, comments, func(comment Comment) httpapi.TimeKey {
		return httpapi.TimeKey{Time: comment.CreatedAt, ID: comment.ID}
	}))
}

type createCommentInput struct {
	PostID uuid.UUID `path:"id"`
	Body   CommentSubmission
}

func (service *Service) handleCreateComment(ctx context.Context, input *createCommentInput) (*httpapi.Response[Comment], error) {
	return respondWith(service.CreateComment(ctx, auth.GetUser(ctx).ID, input.PostID, input.Body))
}

// CreateComment creates a comment once for each idempotency key of its author.
func (service *Service) CreateComment(ctx context.Context, authorID, postID uuid.UUID, submission CommentSubmission) (Comment, error) {
	text := strings.TrimSpace(submission.Text)
	if text == "" {
		return Comment{}, errEmptyComment
	}
	if err := service.checkPublishable(ctx, authorID, text); err != nil {
		return Comment{}, err
	}
	var commentID uuid.UUID
	err := pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		err := lockVisiblePost(ctx, txQueries, postID)
		if err != nil {
			return err
		}
		commentID, err = txQueries.InsertComment(ctx, queries.InsertCommentParams{
			PostID: postID, AuthorID: authorID, IdempotencyKey: submission.IdempotencyKey, Text: text, CreatedAt: service.now(),
		})
		if errors.Is(err, pgx.ErrNoRows) {
			commentID, err = txQueries.FindCommentByKey(ctx, queries.FindCommentByKeyParams{AuthorID: authorID, IdempotencyKey: submission.IdempotencyKey})
			return err
		}
		if err != nil {
			return err
		}
		return enqueueCommentJob(ctx, tx, commentID)
	})
	if err != nil {
		return Comment{}, fmt.Errorf("create comment: %w", err)
	}
	return service.loadComment(ctx, commentID)
}

type editCommentInput struct {
	ID   uuid.UUID `path:"id"`
	Body struct {
		Text string `json:"text" maxLength:"500"`
	}
}

func (service *Service) handleEditComment(ctx context.Context, input *editCommentInput) (*httpapi.Response[Comment], error) {
	text := strings.TrimSpace(input.Body.Text)
	if text == "" {
		return nil, errEmptyComment
	}
	err := pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		comment, err := lockOwnComment(ctx, txQueries, input.ID)
		switch {
		case err != nil:
			return err
		case comment.Status == statusRemoved:
			return errContentRemoved
		case text == comment.Text:
			return nil
		}
		if err := prepareEdit(ctx, txQueries, input.ID, text); err != nil {
			return err
		}
		return txQueries.UpdateCommentText(ctx, queries.UpdateCommentTextParams{ID: input.ID, Text: text})
	})
	if err != nil {
		return nil, err
	}
	return respondWith(service.loadComment(ctx, input.ID))
}

func (service *Service) handleDeleteComment(ctx context.Context, input *idInput) (*struct{}, error) {
	return nil, pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		if _, err := lockOwnComment(ctx, txQueries, input.ID); err != nil {
			return err
		}
		return txQueries.DeleteComment(ctx, input.ID)
	})
}

func (service *Service) loadComment(ctx context.Context, commentID uuid.UUID) (Comment, error) {
	row, err := service.queries.GetComment(ctx, commentID)
	return newComment(row), convertLookupError(err, targetComment)
}

// lockComment locks the comment's post, which guards its comments, and then reads the comment.
func lockComment(ctx context.Context, txQueries *queries.Queries, commentID uuid.UUID) (queries.CommentDetail, error) {
	comment, err := txQueries.GetComment(ctx, commentID)
	if err != nil {
		return comment, convertLookupError(err, targetComment)
	}
	if _, err := txQueries.LockPost(ctx, comment.PostID); err != nil {
		return comment, convertLookupError(err, targetComment)
	}
	comment, err = txQueries.GetComment(ctx, commentID)
	return comment, convertLookupError(err, targetComment)
}

func lockOwnComment(ctx context.Context, txQueries *queries.Queries, commentID uuid.UUID) (queries.CommentDetail, error) {
	comment, err := lockComment(ctx, txQueries, commentID)
	if err == nil && comment.AuthorID != auth.GetUser(ctx).ID {
		return comment, httpapi.NewNotFoundError(targetComment)
	}
	return comment, err
}
