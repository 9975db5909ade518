package feed

import (
	"context"
	"fmt"
	"time"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/feed/queries"
	"islamicallone/server/internal/platform/httpapi"
)

var errOwnBlock = httpapi.NewBadRequestError("path.id must not be the caller's id")

// BlockedUser is a user whose posts and comments the caller does not see.
type BlockedUser struct {
	Author
	BlockedAt time.Time `json:"blockedAt"`
}

func (service *Service) handleListBlocks(ctx context.Context, input *httpapi.PageQuery) (*httpapi.Response[httpapi.Page[BlockedUser]], error) {
	cursor, err := httpapi.DecodeCursor(*input, httpapi.MaxTimeKey)
	if err != nil {
		return nil, err
	}
	rows, err := service.queries.ListBlockedUsers(ctx, queries.ListBlockedUsersParams{
		BlockerID: auth.GetUser(ctx).ID, CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: input.RowLimit(),
	})
	if err != nil {
		return nil, fmt.Errorf("list blocked users: %w", err)
	}
	users := make([]BlockedUser, len(rows))
	for index, row := range rows {
		users[index] = BlockedUser{Author: Author{ID: row.ID, DisplayName: row.DisplayName, AvatarURL: row.AvatarUrl}, BlockedAt: row.CreatedAt.UTC()}
	}
	return respondWith(httpapi.NewPage(*input, users, func(user BlockedUser) httpapi.TimeKey {
		return httpapi.TimeKey{Time: user.BlockedAt, ID: user.ID}
	}))
}

func (service *Service) handleBlockUser(ctx context.Context, input *idInput) (*struct{}, error) {
	blockerID := auth.GetUser(ctx).ID
	if input.ID == blockerID {
		return nil, errOwnBlock
	}
	if _, err := service.auth.LoadUser(ctx, input.ID); err != nil {
		return nil, err
	}
	return nil, service.queries.InsertBlock(ctx, queries.InsertBlockParams{BlockerID: blockerID, BlockedID: input.ID, CreatedAt: service.now()})
}

func (service *Service) handleUnblockUser(ctx context.Context, input *idInput) (*struct{}, error) {
	return nil, service.queries.DeleteBlock(ctx, queries.DeleteBlockParams{BlockerID: auth.GetUser(ctx).ID, BlockedID: input.ID})
}
