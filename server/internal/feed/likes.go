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

// LikeState is the caller's like of a post, and the post's count with it.
type LikeState struct {
	IsLiked   bool  `json:"isLiked"`
	LikeCount int32 `json:"likeCount"`
}

type setLikeInput struct {
	ID   uuid.UUID `path:"id"`
	Body struct {
		IsLiked bool `json:"isLiked"`
	}
}

func (service *Service) handleSetLike(ctx context.Context, input *setLikeInput) (*httpapi.Response[LikeState], error) {
	return respondWith(service.SetLike(ctx, auth.GetUser(ctx).ID, input.ID, input.Body.IsLiked))
}

// SetLike is idempotent.
func (service *Service) SetLike(ctx context.Context, userID, postID uuid.UUID, isLiked bool) (LikeState, error) {
	state := LikeState{IsLiked: isLiked}
	err := pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		err := lockVisiblePost(ctx, txQueries, postID)
		if err != nil {
			return err
		}
		if isLiked {
			err = txQueries.InsertLike(ctx, queries.InsertLikeParams{PostID: postID, UserID: userID})
		} else {
			err = txQueries.DeleteLike(ctx, queries.DeleteLikeParams{PostID: postID, UserID: userID})
		}
		if err != nil {
			return fmt.Errorf("set like to %t: %w", isLiked, err)
		}
		state.LikeCount, err = txQueries.GetLikeCount(ctx, postID)
		return err
	})
	return state, err
}
