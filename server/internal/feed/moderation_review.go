package feed

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/feed/queries"
	"islamicallone/server/internal/platform/httpapi"
)

var errAlreadyReviewed = httpapi.NewError(http.StatusConflict, "already_reviewed", "target has no open reports")

type reviewDecision func(ctx context.Context, txQueries *queries.Queries, target reportTarget, reasons []string) error

func (service *Service) handleRestoreTarget(ctx context.Context, input *idInput) (*struct{}, error) {
	return nil, service.reviewTarget(ctx, input.ID, restoreTarget)
}

func (service *Service) handleRemoveTarget(ctx context.Context, input *idInput) (*struct{}, error) {
	return nil, service.reviewTarget(ctx, input.ID, removeTarget)
}

// reviewTarget applies the first of two operators' concurrent decisions, and refuses the second.
func (service *Service) reviewTarget(ctx context.Context, targetID uuid.UUID, applyDecision reviewDecision) error {
	return pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		target, err := lockTarget(ctx, txQueries, targetID)
		if err != nil {
			return err
		}
		reasons, err := txQueries.ListOpenReasons(ctx, targetID)
		if err != nil {
			return fmt.Errorf("list report reasons: %w", err)
		}
		if len(reasons) == 0 {
			return errAlreadyReviewed
		}
		return applyDecision(ctx, txQueries, target, reasons)
	})
}

func restoreTarget(ctx context.Context, txQueries *queries.Queries, target reportTarget, _ []string) error {
	// Reports hide no user, and a profile can change, so its reporters may report it again.
	if target.targetType == targetUser {
		return txQueries.DeleteReports(ctx, target.id)
	}
	if err := txQueries.DismissReports(ctx, target.id); err != nil {
		return fmt.Errorf("dismiss reports: %w", err)
	}
	return target.updateStatus(ctx, txQueries, statusVisible, nil)
}

// removeTarget keeps the text of a post or a comment, so that its author sees what was removed and why.
func removeTarget(ctx context.Context, txQueries *queries.Queries, target reportTarget, reasons []string) error {
	if err := txQueries.DeleteReports(ctx, target.id); err != nil {
		return fmt.Errorf("delete reports: %w", err)
	}
	if target.targetType == targetUser {
		return txQueries.ClearProfile(ctx, target.id)
	}
	if err := txQueries.DetachMedia(ctx, target.id); err != nil {
		return fmt.Errorf("detach media: %w", err)
	}
	return target.updateStatus(ctx, txQueries, statusRemoved, reasons)
}
