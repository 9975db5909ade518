// Package jobs runs background work at least once.
//
// A job is written to the job_outbox table in the transaction that causes it. A worker relays it to asynq,
// runs it and deletes the row. PostgreSQL is the only record, so losing Redis loses no job.
package jobs

//go:generate go tool -modfile=../../../tools/sqlc/go.mod sqlc generate

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"islamicallone/server/internal/platform/jobs/queries"
)

// Kind names a job, such as "account:erase", and fixes the type of its payload.
// A payload holds ids, not personal data, because the row of a failed job is kept.
type Kind[Payload any] string

// Enqueue writes a job that runs once tx commits.
func (kind Kind[Payload]) Enqueue(ctx context.Context, tx pgx.Tx, payload Payload) error {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of job %s: %w", kind, err)
	}
	if err := queries.New(tx).InsertJob(ctx, queries.InsertJobParams{Kind: string(kind), Payload: encodedPayload}); err != nil {
		return fmt.Errorf("enqueue job %s: %w", kind, err)
	}
	return nil
}

// Handle registers the handler of the kind. It must be idempotent; an error makes the job run again later.
func (kind Kind[Payload]) Handle(registry *Registry, handler func(context.Context, Payload) error) {
	registry.addHandler(string(kind), func(ctx context.Context, encodedPayload []byte) error {
		var payload Payload
		if err := json.Unmarshal(encodedPayload, &payload); err != nil {
			return fmt.Errorf("decode payload: %w", err)
		}
		return handler(ctx, payload)
	})
}

type handlerFunc func(ctx context.Context, encodedPayload []byte) error

// Registry holds the handler of each kind of job.
type Registry struct {
	pool           *pgxpool.Pool
	handlerByKind  map[string]handlerFunc
	intervalByKind map[string]time.Duration
}

// NewRegistry returns an empty registry for the outbox in pool.
func NewRegistry(pool *pgxpool.Pool) *Registry {
	return &Registry{pool: pool, handlerByKind: map[string]handlerFunc{}, intervalByKind: map[string]time.Duration{}}
}

// HandlePeriodic registers a job that one of the workers runs once in each interval.
func (registry *Registry) HandlePeriodic(kind string, interval time.Duration, handler func(context.Context) error) {
	registry.addHandler(kind, func(ctx context.Context, _ []byte) error { return handler(ctx) })
	registry.intervalByKind[kind] = interval
}

// RunPeriodic runs a periodic job now, in this process.
func (registry *Registry) RunPeriodic(ctx context.Context, kind string) error {
	if _, ok := registry.intervalByKind[kind]; !ok {
		return fmt.Errorf("no periodic job has kind %q", kind)
	}
	return registry.handlerByKind[kind](ctx, nil)
}

// Drain runs the pending jobs, and those that they enqueue, in this process. It stops at the first error.
func (registry *Registry) Drain(ctx context.Context) error {
	for {
		jobIDs, err := queries.New(registry.pool).ListPendingJobIDs(ctx)
		if err != nil {
			return fmt.Errorf("list pending jobs: %w", err)
		}
		if len(jobIDs) == 0 {
			return nil
		}
		for _, jobID := range jobIDs {
			if err := registry.runJob(ctx, jobID); err != nil {
				return err
			}
		}
	}
}

func (registry *Registry) addHandler(kind string, handler handlerFunc) {
	if _, exists := registry.handlerByKind[kind]; exists {
		panic(fmt.Sprintf("job kind %q is registered twice", kind))
	}
	registry.handlerByKind[kind] = handler
}

func (registry *Registry) runJob(ctx context.Context, jobID uuid.UUID) error {
	outbox := queries.New(registry.pool)
	job, err := outbox.GetPendingJob(ctx, jobID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil // An earlier delivery completed the job.
	}
	if err != nil {
		return fmt.Errorf("load job %s: %w", jobID, err)
	}
	handler, ok := registry.handlerByKind[job.Kind]
	if !ok {
		return fmt.Errorf("no handler for job kind %q", job.Kind)
	}
	if err := handler(ctx, job.Payload); err != nil {
		return fmt.Errorf("run job %s: %w", job.Kind, err)
	}
	return outbox.DeleteJob(ctx, jobID)
}
