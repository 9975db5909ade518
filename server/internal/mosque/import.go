package mosque

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/mosque/queries"
)

const insertChunkSize = 10_000

// ImportResult counts the valid rows of a batch by what they did.
type ImportResult struct {
	AddedCount int
	// UpdatedCount counts the rows that named an unnamed mosque or gave a bundled one its position.
	UpdatedCount   int
	UnchangedCount int
}

// Import stores the valid rows of batch in one transaction. It calls reportProgress after each chunk of new mosques.
func (service *Service) Import(ctx context.Context, batch Batch, reportProgress func(writtenCount, totalCount int)) (ImportResult, error) {
	if len(batch.records) == 0 {
		return ImportResult{}, errors.New("found no valid mosque")
	}
	var changes changeSet
	err := pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		if err := txQueries.LockMosques(ctx); err != nil {
			return err
		}
		storedRows, err := txQueries.ListMosques(ctx)
		if err != nil {
			return err
		}
		changes = mergeRecords(storedRows, batch.records)
		return writeChanges(ctx, txQueries, changes, reportProgress)
	})
	if err != nil {
		return ImportResult{}, fmt.Errorf("store mosques: %w", err)
	}
	// VACUUM updates the visibility map, which index-only scans need.
	if _, err := service.pool.Exec(ctx, "VACUUM ANALYZE mosques"); err != nil {
		return ImportResult{}, fmt.Errorf("vacuum mosques after storing them: %w", err)
	}
	return ImportResult{
		AddedCount:     len(changes.inserts),
		UpdatedCount:   len(changes.updates),
		UnchangedCount: len(batch.records) - len(changes.inserts) - len(changes.updates),
	}, nil
}

func writeChanges(ctx context.Context, txQueries *queries.Queries, changes changeSet, reportProgress func(writtenCount, totalCount int)) error {
	for _, update := range changes.updates {
		if err := txQueries.UpdateMosque(ctx, update); err != nil {
			return err
		}
	}
	writtenCount := 0
	for chunk := range slices.Chunk(changes.inserts, insertChunkSize) {
		if _, err := txQueries.InsertMosques(ctx, chunk); err != nil {
			return err
		}
		writtenCount += len(chunk)
		reportProgress(writtenCount, len(changes.inserts))
	}
	return nil
}
