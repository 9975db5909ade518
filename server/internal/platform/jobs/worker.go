package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"islamicallone/server/internal/platform/jobs/queries"
)

const (
	relayInterval    = 500 * time.Millisecond
	scheduleInterval = 30 * time.Second
	relayBatchSize   = 500
	// overdueInterval is how long a relayed job may stay in the outbox before Redis is assumed to have lost it.
	overdueInterval = 5 * time.Minute
	// maxRetryCount spans about two days with asynq's backoff.
	maxRetryCount     = 15
	workerConcurrency = 4
)

type worker struct {
	registry  *Registry
	client    *asynq.Client
	queueName string
	logger    *slog.Logger
	runCounts *prometheus.CounterVec
}

// RunWorker relays and runs jobs until ctx ends. It keeps retrying while Redis is unreachable.
func (registry *Registry) RunWorker(ctx context.Context, redisURL string, logger *slog.Logger, metrics prometheus.Registerer) error {
	redisOptions, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		return errors.New("REDIS_URL must have the form redis://[:password@]host:port[/database]")
	}
	w := &worker{
		registry: registry,
		client:   asynq.NewClient(redisOptions),
		// Databases that share a Redis server must not take each other's jobs.
		queueName: registry.pool.Config().ConnConfig.Database,
		logger:    logger,
		runCounts: promauto.With(metrics).NewCounterVec(prometheus.CounterOpts{
			Name: "job_runs_total",
			Help: "Number of job runs.",
		}, []string{"kind", "result"}),
	}
	server := asynq.NewServer(redisOptions, asynq.Config{
		Concurrency:       workerConcurrency,
		Queues:            map[string]int{w.queueName: 1},
		TaskCheckInterval: relayInterval,
		ErrorHandler:      asynq.ErrorHandlerFunc(w.recordFailure),
		LogLevel:          asynq.WarnLevel,
	})
	if err := server.Start(asynq.HandlerFunc(w.processTask)); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	var steps sync.WaitGroup
	steps.Go(func() { w.repeatStep(ctx, "job scheduling", scheduleInterval, w.schedulePeriodicJobs) })
	steps.Go(func() { w.repeatStep(ctx, "job relay", relayInterval, w.relayDueJobs) })
	steps.Wait()
	server.Shutdown()
	return w.client.Close()
}

// repeatStep calls step until ctx ends, and logs the first error of each run of errors.
func (w *worker) repeatStep(ctx context.Context, name string, interval time.Duration, step func(context.Context) error) {
	var previousErr error
	for {
		err := step(ctx)
		if err != nil && previousErr == nil && ctx.Err() == nil {
			w.logger.ErrorContext(ctx, name+" failed and will retry", "error", err)
		}
		previousErr = err
		select {
		case <-ctx.Done():
			return
		case <-time.After(interval):
		}
	}
}

func (w *worker) schedulePeriodicJobs(ctx context.Context) error {
	for kind, interval := range w.registry.intervalByKind {
		params := queries.InsertPeriodicJobIfDueParams{Kind: kind, IntervalSeconds: interval.Seconds()}
		if err := queries.New(w.registry.pool).InsertPeriodicJobIfDue(ctx, params); err != nil {
			return fmt.Errorf("schedule periodic job %s: %w", kind, err)
		}
	}
	return nil
}

// relayDueJobs hands jobs to Redis. A failure rolls the claim back, so the jobs stay due.
func (w *worker) relayDueJobs(ctx context.Context) error {
	return pgx.BeginFunc(ctx, w.registry.pool, func(tx pgx.Tx) error {
		dueJobs, err := queries.New(tx).ClaimDueJobs(ctx, queries.ClaimDueJobsParams{
			OverdueSeconds: overdueInterval.Seconds(),
			RowLimit:       relayBatchSize,
		})
		if err != nil {
			return fmt.Errorf("claim due jobs: %w", err)
		}
		for _, job := range dueJobs {
			_, err := w.client.EnqueueContext(ctx, asynq.NewTask(job.Kind, job.ID[:]),
				asynq.TaskID(job.ID.String()), asynq.Queue(w.queueName), asynq.MaxRetry(maxRetryCount))
			// A conflict means that Redis still has the job.
			if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
				return fmt.Errorf("enqueue job %s in Redis: %w", job.ID, err)
			}
		}
		return nil
	})
}

func (w *worker) processTask(ctx context.Context, task *asynq.Task) error {
	jobID, err := uuid.FromBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse job id: %w", err)
	}
	if err := w.registry.runJob(ctx, jobID); err != nil {
		return err
	}
	w.runCounts.WithLabelValues(task.Type(), "success").Inc()
	return nil
}

func (w *worker) recordFailure(ctx context.Context, task *asynq.Task, err error) {
	retryCount, _ := asynq.GetRetryCount(ctx)
	if jobID, parseErr := uuid.FromBytes(task.Payload()); parseErr == nil && retryCount >= maxRetryCount {
		err = errors.Join(err, queries.New(w.registry.pool).MarkJobFailed(context.WithoutCancel(ctx), jobID))
	}
	w.runCounts.WithLabelValues(task.Type(), "failure").Inc()
	w.logger.ErrorContext(ctx, "job failed", "kind", task.Type(), "retryCount", retryCount, "error", err)
}
