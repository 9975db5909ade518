// Package feed is the community: posts, comments, likes, reports, blocks and their moderation.
package feed

//go:generate go tool -modfile=../../tools/sqlc/go.mod sqlc generate

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/feed/queries"
	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/platform/mail"
)

// Service runs the community.
type Service struct {
	pool         *pgxpool.Pool
	queries      *queries.Queries
	auth         *auth.Service
	mailer       mail.Sender
	contactEmail string
	now          func() time.Time
}

// NewService returns a Service that sends its moderation emails to contactEmail.
func NewService(pool *pgxpool.Pool, authService *auth.Service, mailer mail.Sender, contactEmail string, now func() time.Time) *Service {
	return &Service{pool: pool, queries: queries.New(pool), auth: authService, mailer: mailer, contactEmail: contactEmail, now: now}
}

// DeleteUserData erases a user's posts, comments, likes and blocks. Triggers correct the counts.
func (service *Service) DeleteUserData(ctx context.Context, request auth.DeletionRequest) error {
	for _, deleteRows := range []func(context.Context, uuid.UUID) error{
		service.queries.DeleteUserPosts,
		service.queries.DeleteUserComments,
		service.queries.DeleteUserLikes,
		service.queries.DeleteUserBlocks,
		service.queries.DeleteReportsOfUser,
	} {
		if err := deleteRows(ctx, request.UserID); err != nil {
			return fmt.Errorf("delete feed data: %w", err)
		}
	}
	return nil
}

// getViewerID returns the nil UUID for a guest.
func getViewerID(ctx context.Context) uuid.UUID {
	user, _ := auth.FindUser(ctx)
	return user.ID
}

// convertLookupError turns the error of a query for one row into a 404 if there is no such row.
func convertLookupError(err error, resource string) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, pgx.ErrNoRows):
		return httpapi.NewNotFoundError(resource)
	default:
		return fmt.Errorf("load %s: %w", resource, err)
	}
}

// respondWith wraps the result of a service method for huma.
func respondWith[Body any](body Body, err error) (*httpapi.Response[Body], error) {
	if err != nil {
		return nil, err
	}
	return httpapi.Respond(body), nil
}
