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

// ItemFilter selects items for ListItems.
type ItemFilter struct {
	Kind       Kind   `path:"kind"`
	Search     string `query:"search" maxLength:"100" doc:"Must occur in the id or the latest document."`
	IsImported bool   `query:"isImported" doc:"Lists the imported items that no operator has changed, in place of the others."`
}

type itemSortKey struct {
	UpdatedAt time.Time `json:"updatedAt"`
	ID        string    `json:"id"`
}

// ListItems returns the items that match filter, most recently changed first.
func (service *Service) ListItems(ctx context.Context, filter ItemFilter, query httpapi.PageQuery) (httpapi.Page[Item], error) {
	cursor, err := httpapi.DecodeCursor(query, itemSortKey{UpdatedAt: httpapi.MaxTimeKey.Time})
	if err != nil {
		return httpapi.Page[Item]{}, err
	}
	rows, err := service.queries.ListItems(ctx, queries.ListItemsParams{
		Kind: string(filter.Kind), Search: filter.Search, IsImported: filter.IsImported,
		BeforeTime: cursor.UpdatedAt, BeforeID: cursor.ID, RowLimit: query.RowLimit(),
	})
	if err != nil {
		return httpapi.Page[Item]{}, fmt.Errorf("list content items: %w", err)
	}
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = newItem(row)
	}
	return httpapi.NewPage(query, items, func(item Item) itemSortKey { return itemSortKey{UpdatedAt: item.UpdatedAt, ID: item.ID} })
}

// ListClipURLs returns the address of each clip that is published or in a draft.
func (service *Service) ListClipURLs(ctx context.Context) ([]string, error) {
	urls, err := service.queries.ListClipURLs(ctx)
	if err != nil {
		return nil, fmt.Errorf("list clip URLs: %w", err)
	}
	return urls, nil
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
		// Starting from the clock, a restored database never repeats a revision that the restore discarded.
		latestRevision = max(latestRevision, service.now().UnixMicro())
		if err := write(txQueries, &latestRevision); err != nil {
			return err
		}
		return txQueries.SetLatestRevision(ctx, latestRevision)
	})
}
