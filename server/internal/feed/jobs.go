package feed

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/feed/queries"
	"islamicallone/server/internal/platform/jobs"
	"islamicallone/server/internal/platform/mail"
)

const (
	commentJob = jobs.Kind[uuid.UUID]("feed:notify_comment")
	reportJob  = jobs.Kind[reportPayload]("feed:notify_report")
)

// CommentNotice tells the author of a post about another user's comment.
type CommentNotice struct {
	RecipientID uuid.UUID
	PostID      uuid.UUID
	CommentID   uuid.UUID
	// CommenterName is empty if the commenter has not chosen a name.
	CommenterName string
	Text          string
}

// CommentNotifier delivers notices. An error makes the job run again, so a notice can arrive twice.
type CommentNotifier interface {
	NotifyComment(ctx context.Context, notice CommentNotice) error
}

type reportPayload struct {
	TargetID   uuid.UUID `json:"targetId"`
	TargetType string    `json:"targetType"`
	IsHidden   bool      `json:"isHidden"`
}

// RegisterJobs adds the comment job, which calls each of commentNotifiers, and the report job.
func (service *Service) RegisterJobs(registry *jobs.Registry, commentNotifiers ...CommentNotifier) {
	commentJob.Handle(registry, func(ctx context.Context, commentID uuid.UUID) error {
		return service.notifyPostAuthor(ctx, commentID, commentNotifiers)
	})
	reportJob.Handle(registry, service.notifyModerators)
}

// enqueueCommentJob enqueues nothing for a comment on one's own post or from a blocked user.
func enqueueCommentJob(ctx context.Context, tx pgx.Tx, commentID uuid.UUID) error {
	_, err := queries.New(tx).GetCommentNotice(ctx, commentID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load comment notice: %w", err)
	}
	return commentJob.Enqueue(ctx, tx, commentID)
}

func (service *Service) notifyPostAuthor(ctx context.Context, commentID uuid.UUID, notifiers []CommentNotifier) error {
	row, err := service.queries.GetCommentNotice(ctx, commentID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil // Since the job was enqueued, the comment was withdrawn or its author blocked.
	}
	if err != nil {
		return fmt.Errorf("load comment notice: %w", err)
	}
	notice := CommentNotice{RecipientID: row.RecipientID, PostID: row.PostID, CommentID: commentID, CommenterName: row.DisplayName, Text: row.Text}
	for _, notifier := range notifiers {
		if err := notifier.NotifyComment(ctx, notice); err != nil {
			return fmt.Errorf("notify of comment %s: %w", commentID, err)
		}
	}
	return nil
}

// notifyModerators sends no user's text, because account deletion cannot erase an email.
func (service *Service) notifyModerators(ctx context.Context, payload reportPayload) error {
	reasons, err := service.queries.ListOpenReasons(ctx, payload.TargetID)
	if err != nil {
		return fmt.Errorf("list report reasons: %w", err)
	}
	if len(reasons) == 0 {
		return nil // The target was reviewed or deleted first.
	}
	subject := fmt.Sprintf("A %s was reported", payload.TargetType)
	if payload.IsHidden {
		subject = fmt.Sprintf("A %s is hidden until you review it", payload.TargetType)
	}
	body := fmt.Sprintf("Reports: %d\nReasons: %s\n\nPlease review it within 24 hours, under Moderation in the console.\n",
		len(reasons), strings.Join(slices.Compact(reasons), ", "))
	return service.mailer.Send(ctx, mail.Message{To: service.contactEmail, Subject: subject, Body: body})
}
