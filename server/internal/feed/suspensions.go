package feed

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/feed/queries"
	"islamicallone/server/internal/platform/httpapi"
)

// A suspended operator could not lift the suspension.
var errOwnSuspension = httpapi.NewBadRequestError("path.id must not be the caller's id")

// Suspension is a suspended user.
type Suspension struct {
	Member
	SuspendedAt time.Time `json:"suspendedAt"`
}

func (service *Service) handleListSuspensions(ctx context.Context, input *httpapi.PageQuery) (*httpapi.Response[httpapi.Page[Suspension]], error) {
	cursor, err := httpapi.DecodeCursor(*input, httpapi.MaxTimeKey)
	if err != nil {
		return nil, err
	}
	rows, err := service.queries.ListSuspendedUsers(ctx, queries.ListSuspendedUsersParams{CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: input.RowLimit()})
	if err != nil {
		return nil, fmt.Errorf("list suspended users: %w", err)
	}
	suspensions := make([]Suspension, len(rows))
	for index, row := range rows {
		author := Author{ID: row.ID, DisplayName: row.DisplayName, AvatarURL: row.AvatarUrl}
		suspensions[index] = Suspension{Member: Member{Author: author, Email: row.Email, IsSuspended: true}, SuspendedAt: row.CreatedAt.UTC()}
	}
	return respondWith(httpapi.NewPage(*input, suspensions, func(suspension Suspension) httpapi.TimeKey {
		return httpapi.TimeKey{Time: suspension.SuspendedAt, ID: suspension.ID}
	}))
}

func (service *Service) handleSuspendUser(ctx context.Context, input *idInput) (*struct{}, error) {
	if input.ID == auth.GetUser(ctx).ID {
		return nil, errOwnSuspension
	}
	return nil, pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error { return service.auth.SuspendUser(ctx, tx, input.ID) })
}

func (service *Service) handleLiftSuspension(ctx context.Context, input *idInput) (*struct{}, error) {
	return nil, pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error { return service.auth.LiftSuspension(ctx, tx, input.ID) })
}
