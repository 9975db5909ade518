// Package content holds the hadith, duas, courses and audio clips that operators publish to the app.
package content

//go:generate go tool -modfile=../../tools/sqlc/go.mod sqlc generate

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/content/queries"
	"islamicallone/server/internal/platform/httpapi"
)

// Database is a pool, or a transaction that the service's changes become part of.
type Database interface {
	queries.DBTX
	Begin(ctx context.Context) (pgx.Tx, error)
}

// Service reads and changes published content.
type Service struct {
	database Database
	queries  *queries.Queries
	now      func() time.Time
}

// NewService returns a service on database.
func NewService(database Database, now func() time.Time) *Service {
	return &Service{database: database, queries: queries.New(database), now: now}
}

// GetItem returns a 404 error for an item that was never changed, even if the app bundles it.
func (service *Service) GetItem(ctx context.Context, key Key) (Item, error) {
	row, err := service.queries.GetItem(ctx, queries.GetItemParams{Kind: string(key.Kind), ID: key.ID})
	if errors.Is(err, pgx.ErrNoRows) {
		return Item{}, httpapi.NewNotFoundError("content item")
	}
	if err != nil {
		return Item{}, fmt.Errorf("get content item: %w", err)
	}
	return newItem(row), nil
}

// ListItems returns the items of kind, by id. A non-empty search must occur in the id or the latest document.
func (service *Service) ListItems(ctx context.Context, kind Kind, search string, query httpapi.PageQuery) (httpapi.Page[Item], error) {
	afterID, err := httpapi.DecodeCursor(query, "")
	if err != nil {
		return httpapi.Page[Item]{}, err
	}
	rows, err := service.queries.ListItems(ctx, queries.ListItemsParams{
		Kind: string(kind), AfterID: afterID, Search: search, RowLimit: query.RowLimit(),
	})
	if err != nil {
		return httpapi.Page[Item]{}, fmt.Errorf("list content items: %w", err)
	}
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = newItem(row)
	}
	return httpapi.NewPage(query, items, func(item Item) string { return item.ID })
}

// runLocked runs write in a transaction that excludes every other writer. write increments
// latestRevision for each change that apps must receive.
func (service *Service) runLocked(ctx context.Context, write func(tx *queries.Queries, latestRevision *int64) error) error {
	return pgx.BeginFunc(ctx, service.database, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		latestRevision, err := txQueries.LockLatestRevision(ctx)
		if err != nil {
			return fmt.Errorf("lock content revision: %w", err)
		}
		if err := write(txQueries, &latestRevision); err != nil {
			return err
		}
		return txQueries.SetLatestRevision(ctx, latestRevision)
	})
}
