package media

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/media/queries"
	"islamicallone/server/internal/platform/httpapi"
)

var errAvatarUnavailable = httpapi.NewError(http.StatusBadRequest, "media_unavailable", "body.mediaId must be an image that the caller uploaded and no post uses")

type setAvatarInput struct {
	Body struct {
		MediaID uuid.UUID `json:"mediaId"`
	}
}

func (service *Service) handleSetAvatar(ctx context.Context, input *setAvatarInput) (*httpapi.Response[auth.User], error) {
	return service.replaceAvatar(ctx, &input.Body.MediaID)
}

func (service *Service) handleDeleteAvatar(ctx context.Context, _ *struct{}) (*httpapi.Response[auth.User], error) {
	return service.replaceAvatar(ctx, nil)
}

// replaceAvatar leaves the caller's previous avatar to the sweep. A nil mediaID sets none.
func (service *Service) replaceAvatar(ctx context.Context, mediaID *uuid.UUID) (*httpapi.Response[auth.User], error) {
	user := auth.GetUser(ctx)
	user.AvatarURL = nil
	err := pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		if err := lockUser(ctx, txQueries, user.ID); err != nil {
			return err
		}
		if err := txQueries.UnmarkAvatar(ctx, user.ID); err != nil {
			return fmt.Errorf("unmark avatar: %w", err)
		}
		if mediaID != nil {
			url, err := txQueries.MarkAvatar(ctx, queries.MarkAvatarParams{ID: *mediaID, OwnerID: user.ID})
			if errors.Is(err, pgx.ErrNoRows) {
				return errAvatarUnavailable
			}
			if err != nil {
				return fmt.Errorf("mark avatar: %w", err)
			}
			user.AvatarURL = new(url + thumbnailURLSuffix)
		}
		return service.auth.SetAvatarURL(ctx, tx, user.ID, user.AvatarURL)
	})
	if err != nil {
		return nil, err
	}
	return httpapi.Respond(user), nil
}
