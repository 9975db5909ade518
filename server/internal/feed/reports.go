package feed

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/feed/queries"
	"islamicallone/server/internal/platform/httpapi"
)

// hidingReportCount is the number of users whose open reports hide a post or a comment.
const hidingReportCount = 3

var errOwnReport = httpapi.NewBadRequestError("body.targetId must not be the caller or the caller's content")

// ReportSubmission is a report to create.
type ReportSubmission struct {
	TargetID uuid.UUID `json:"targetId" doc:"A post, a comment, or a user whose name or avatar is at fault."`
	Reason   string    `json:"reason"   enum:"spam,harassment,hate,violence,sexual,misinformation,other"`
}

type createReportInput struct {
	Body ReportSubmission
}

func (service *Service) handleCreateReport(ctx context.Context, input *createReportInput) (*struct{}, error) {
	return nil, service.CreateReport(ctx, auth.GetUser(ctx).ID, input.Body)
}

// CreateReport records one report for each reporter and target; a repeated or dismissed one has no effect.
func (service *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, submission ReportSubmission) error {
	return pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		target, err := lockTarget(ctx, txQueries, submission.TargetID)
		switch {
		case err != nil:
			return err
		case target.authorID == reporterID:
			return errOwnReport
		case target.status == statusRemoved:
			return nil
		}
		rowCount, err := txQueries.InsertReport(ctx, queries.InsertReportParams{
			TargetID: target.id, TargetType: target.targetType, AuthorID: target.authorID, PostID: target.postID, CommentID: target.commentID,
			ReporterID: reporterID, Reason: submission.Reason, ReportedText: target.text, CreatedAt: service.now(),
		})
		if err != nil {
			return fmt.Errorf("insert report: %w", err)
		}
		if rowCount == 0 {
			return nil
		}
		return applyReports(ctx, tx, target)
	})
}

// applyReports hides the target in the report's own transaction, so that hiding does not wait for
// Redis. The moderators get an email on the first report and on hiding.
func applyReports(ctx context.Context, tx pgx.Tx, target reportTarget) error {
	txQueries := queries.New(tx)
	reasons, err := txQueries.ListOpenReasons(ctx, target.id)
	if err != nil {
		return fmt.Errorf("list report reasons: %w", err)
	}
	shouldHide := target.targetType != targetUser && target.status == statusVisible && len(reasons) >= hidingReportCount
	if shouldHide {
		if err := target.updateStatus(ctx, txQueries, statusHidden, reasons); err != nil {
			return fmt.Errorf("hide %s: %w", target.targetType, err)
		}
	}
	if !shouldHide && len(reasons) > 1 {
		return nil
	}
	return reportJob.Enqueue(ctx, tx, reportPayload{TargetID: target.id, TargetType: target.targetType, IsHidden: shouldHide})
}
