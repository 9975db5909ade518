package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/media/queries"
	"islamicallone/server/internal/platform/jobs"
)

// SweepJob deletes the files that nothing uses.
const SweepJob = "media:sweep"

const (
	// unusedLifetime is how long an upload is kept while no post or profile uses it.
	unusedLifetime = 24 * time.Hour
	sweepBatchSize = 500
)

// RegisterJobs adds the sweep, which deletes each operator file that none of listers returns.
func (service *Service) RegisterJobs(registry *jobs.Registry, listers ...UsedURLLister) {
	registry.HandlePeriodic(SweepJob, time.Hour, func(ctx context.Context) error {
		return errors.Join(service.sweepUploads(ctx), service.sweepOperatorFiles(ctx, listers))
	})
}

// DeleteUserData erases a user's uploads.
func (service *Service) DeleteUserData(ctx context.Context, request auth.DeletionRequest) error {
	if err := service.storage.deleteFiles(formatUserKey(request.UserID)); err != nil {
		return fmt.Errorf("delete media files: %w", err)
	}
	return service.queries.DeleteUserMedia(ctx, request.UserID)
}

func (service *Service) sweepUploads(ctx context.Context) error {
	cutoffTime := service.now().Add(-unusedLifetime)
	for {
		deletedCount, err := service.deleteUnusedBatch(ctx, cutoffTime)
		if err != nil {
			return fmt.Errorf("delete unused media: %w", err)
		}
		if deletedCount < sweepBatchSize {
			return service.storage.deleteIncomingFiles(cutoffTime)
		}
	}
}

// deleteUnusedBatch deletes the files before it commits, so that a failure keeps the rows for a retry.
func (service *Service) deleteUnusedBatch(ctx context.Context, cutoffTime time.Time) (int, error) {
	var deletedCount int
	err := pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		rows, err := queries.New(tx).DeleteUnusedMedia(ctx, queries.DeleteUnusedMediaParams{UnusedBefore: cutoffTime, RowLimit: sweepBatchSize})
		if err != nil {
			return err
		}
		deletedCount = len(rows)
		for _, row := range rows {
			if err := service.storage.deleteFiles(formatUploadKey(row.OwnerID, row.ID)); err != nil {
				return err
			}
		}
		return nil
	})
	return deletedCount, err
}
