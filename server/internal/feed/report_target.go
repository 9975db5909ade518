package feed

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"islamicallone/server/internal/feed/queries"
)

const targetPost, targetComment, targetUser = "post", "comment", "user"

// reportTarget is a post, a comment, or a user's name and avatar.
type reportTarget struct {
	id         uuid.UUID
	targetType string
	authorID   uuid.UUID
	postID     *uuid.UUID
	commentID  *uuid.UUID
	text       string
	status     string
}

// lockTarget serializes the reports, reviews and edits of a target.
func lockTarget(ctx context.Context, txQueries *queries.Queries, targetID uuid.UUID) (reportTarget, error) {
	targetType, err := txQueries.FindTargetType(ctx, targetID)
	if err != nil {
		return reportTarget{}, convertLookupError(err, "report target")
	}
	target := reportTarget{id: targetID, targetType: targetType}
	switch targetType {
	case targetPost:
		post, err := txQueries.LockPost(ctx, targetID)
		target.postID, target.authorID, target.text, target.status = &targetID, post.AuthorID, post.Text, post.Status
		return target, convertLookupError(err, targetPost)
	case targetComment:
		comment, err := lockComment(ctx, txQueries, targetID)
		target.postID, target.commentID = &comment.PostID, &targetID
		target.authorID, target.text, target.status = comment.AuthorID, comment.Text, comment.Status
		return target, err
	default:
		displayName, err := txQueries.LockMember(ctx, targetID)
		target.authorID, target.text, target.status = targetID, displayName, statusVisible
		return target, convertLookupError(err, targetUser)
	}
}

// updateStatus applies to a post or a comment. sortedReasons may repeat a reason.
func (target reportTarget) updateStatus(ctx context.Context, txQueries *queries.Queries, status string, sortedReasons []string) error {
	params := queries.UpdatePostStatusParams{ID: target.id, Status: status, HiddenReasons: slices.Compact(sortedReasons)}
	if target.targetType == targetComment {
		return txQueries.UpdateCommentStatus(ctx, queries.UpdateCommentStatusParams(params))
	}
	return txQueries.UpdatePostStatus(ctx, params)
}
