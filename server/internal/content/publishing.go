package content

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/content/queries"
	"islamicallone/server/internal/platform/database"
	"islamicallone/server/internal/platform/httpapi"
)

// SaveDraft stores document, which may be incomplete, without changing what apps see.
// Here and below, expectedVersion is Item.Version, or 0 for a new or an unchanged bundled item.
func (service *Service) SaveDraft(ctx context.Context, key Key, expectedVersion int32, document json.RawMessage) (Item, error) {
	if err := validateDraft(document, key.ID); err != nil {
		return Item{}, err
	}
	return service.changeItem(ctx, key, expectedVersion, func(row *queries.ContentItem, _ *int64) error {
		row.Draft = document
		return nil
	})
}

// DiscardDraft deletes the draft. An item that was only a draft is deleted, and returned with version 0.
func (service *Service) DiscardDraft(ctx context.Context, key Key, expectedVersion int32) (Item, error) {
	return service.changeItem(ctx, key, expectedVersion, func(row *queries.ContentItem, _ *int64) error {
		row.Draft = nil
		return nil
	})
}

// Publish makes the draft the document that apps show, unless it breaks a rule of its kind.
func (service *Service) Publish(ctx context.Context, key Key, expectedVersion int32) (Item, error) {
	return service.changeItem(ctx, key, expectedVersion, func(row *queries.ContentItem, latestRevision *int64) error {
		if row.Draft == nil {
			return httpapi.NewError(http.StatusConflict, "no_draft", fmt.Sprintf("%s %q has no draft to publish", key.Kind, key.ID))
		}
		if err := validateDocument(key.Kind, row.Draft); err != nil {
			return httpapi.NewBadRequestError(fmt.Sprintf("%s %q cannot be published: %v", key.Kind, key.ID, err))
		}
		row.Published, row.Draft = row.Draft, nil
		assignRevision(row, latestRevision)
		return nil
	})
}

// Withdraw removes a published or bundled item from apps. Unless there is a newer draft, the
// published document becomes the draft, so that Publish restores it.
func (service *Service) Withdraw(ctx context.Context, key Key, expectedVersion int32) (Item, error) {
	return service.changeItem(ctx, key, expectedVersion, func(row *queries.ContentItem, latestRevision *int64) error {
		if row.Draft == nil {
			row.Draft = row.Published
		}
		row.Published = nil
		assignRevision(row, latestRevision)
		return nil
	})
}

func assignRevision(row *queries.ContentItem, latestRevision *int64) {
	*latestRevision++
	row.Revision = new(*latestRevision)
	row.IsImported = false
}

func (service *Service) changeItem(
	ctx context.Context, key Key, expectedVersion int32,
	applyChange func(row *queries.ContentItem, latestRevision *int64) error,
) (Item, error) {
	if err := key.validate(); err != nil {
		return Item{}, err
	}
	item := Item{Key: key}
	err := service.runLocked(ctx, func(tx *queries.Queries, latestRevision *int64) error {
		row, err := tx.GetItem(ctx, queries.GetItemParams{Kind: string(key.Kind), ID: key.ID})
		if err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return fmt.Errorf("get content item: %w", err)
		}
		if row.Version != expectedVersion {
			return httpapi.NewError(http.StatusConflict, "version_conflict",
				fmt.Sprintf("%s %q is at version %d, expected %d", key.Kind, key.ID, row.Version, expectedVersion))
		}
		if err := applyChange(&row, latestRevision); err != nil {
			return err
		}
		if row.Draft == nil && row.Revision == nil {
			return tx.DeleteItem(ctx, queries.DeleteItemParams{Kind: string(key.Kind), ID: key.ID})
		}
		row, err = tx.SaveItem(ctx, queries.SaveItemParams{
			Kind: string(key.Kind), ID: key.ID, Draft: row.Draft, Published: row.Published,
			Revision: row.Revision, IsImported: row.IsImported, UpdatedAt: service.now(),
		})
		// jsonb is stricter than JSON.
		if database.HasErrorCode(err, database.InvalidTextRepresentation) || database.HasErrorCode(err, database.NumericValueOutOfRange) {
			return httpapi.NewBadRequestError("document must have no unpaired surrogate and no number outside the range of numeric")
		}
		if err != nil {
			return fmt.Errorf("save content item: %w", err)
		}
		item = newItem(row)
		return nil
	})
	return item, err
}
