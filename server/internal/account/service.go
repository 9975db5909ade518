// Package account serves a user's profile and deletes accounts.
package account

//go:generate go tool -modfile=../../tools/sqlc/go.mod sqlc generate

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"islamicallone/server/internal/account/queries"
	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/jobs"
)

// SweepJob retries every erasure that is deferred or has failed.
const SweepJob = "account:sweep"

const eraseJob = jobs.Kind[uuid.UUID]("account:erase")

// DeleteUserData erases a feature's data. It is idempotent, and may return auth.ErrErasureDeferred.
type DeleteUserData func(ctx context.Context, request auth.DeletionRequest) error

// Service manages profiles and deletion.
type Service struct {
	pool        *pgxpool.Pool
	queries     *queries.Queries
	auth        *auth.Service
	now         func() time.Time
	deleteHooks []DeleteUserData
}

// NewService returns a Service that knows of no feature's data yet.
func NewService(pool *pgxpool.Pool, authService *auth.Service, now func() time.Time) *Service {
	return &Service{pool: pool, queries: queries.New(pool), auth: authService, now: now}
}

// OnErasure adds a feature's step to the erasure. The user's row is deleted once every step has succeeded.
func (service *Service) OnErasure(hook DeleteUserData) {
	service.deleteHooks = append(service.deleteHooks, hook)
}

// RegisterJobs adds the erasure job and its sweep.
func (service *Service) RegisterJobs(registry *jobs.Registry) {
	eraseJob.Handle(registry, service.eraseUser)
	registry.HandlePeriodic(SweepJob, time.Hour, service.eraseDeletedUsers)
}

// requestDeletion ends the user's sessions and enqueues the erasure. The features hide the content of a marked user.
func (service *Service) requestDeletion(ctx context.Context, userID uuid.UUID) error {
	return pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		rowCount, err := txQueries.MarkDeletionRequested(ctx, queries.MarkDeletionRequestedParams{ID: userID, Now: service.now()})
		if err != nil {
			return fmt.Errorf("mark user for deletion: %w", err)
		}
		if rowCount == 0 {
			return nil // A concurrent request came first.
		}
		if err := txQueries.DeleteSessions(ctx, userID); err != nil {
			return fmt.Errorf("delete sessions: %w", err)
		}
		return eraseJob.Enqueue(ctx, tx, userID)
	})
}

func (service *Service) eraseDeletedUsers(ctx context.Context) error {
	userIDs, err := service.queries.ListDeletedUserIDs(ctx)
	if err != nil {
		return fmt.Errorf("list deleted users: %w", err)
	}
	var failures []error
	for _, userID := range userIDs {
		failures = append(failures, service.eraseUser(ctx, userID))
	}
	return errors.Join(failures...)
}

// eraseUser runs every step even if one fails or defers, so that no feature holds back the erasure of another.
func (service *Service) eraseUser(ctx context.Context, userID uuid.UUID) error {
	requestedAt, err := service.queries.GetDeletionTime(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil // The user is erased already.
	}
	if err != nil {
		return fmt.Errorf("load deletion request: %w", err)
	}
	failures := []error{service.queries.EraseProfile(ctx, userID)}
	isDeferred := false
	for _, deleteUserData := range service.deleteHooks {
		err := deleteUserData(ctx, auth.DeletionRequest{UserID: userID, RequestedAt: requestedAt})
		if errors.Is(err, auth.ErrErasureDeferred) {
			isDeferred = true
		} else {
			failures = append(failures, err)
		}
	}
	if err := errors.Join(failures...); err != nil {
		return fmt.Errorf("erase user %s: %w", userID, err)
	}
	if isDeferred {
		return nil
	}
	return service.queries.DeleteUser(ctx, userID)
}
