-- name: InsertJob :exec
INSERT INTO job_outbox (kind, payload) VALUES (@kind, @payload);

-- name: GetPendingJob :one
SELECT kind, payload FROM job_outbox WHERE id = @id AND failed_at IS NULL;

-- name: ListPendingJobIDs :many
SELECT id FROM job_outbox WHERE failed_at IS NULL ORDER BY created_at;

-- name: ClaimDueJobs :many
UPDATE job_outbox
SET relay_at = now() + make_interval(secs => @overdue_seconds::float8)
WHERE id IN (
    SELECT id FROM job_outbox
    WHERE failed_at IS NULL AND relay_at <= now()
    ORDER BY relay_at
    LIMIT @row_limit
    FOR UPDATE SKIP LOCKED
)
RETURNING id, kind;

-- name: DeleteJob :exec
DELETE FROM job_outbox WHERE id = @id;

-- name: MarkJobFailed :exec
UPDATE job_outbox SET failed_at = now() WHERE id = @id;

-- Writes one job if the interval has passed, however many workers ask at once.
-- name: InsertPeriodicJobIfDue :exec
WITH due AS (
    INSERT INTO periodic_jobs (kind, next_run_at)
    VALUES (@kind, now() + make_interval(secs => @interval_seconds::float8))
    ON CONFLICT (kind) DO UPDATE SET next_run_at = excluded.next_run_at
    WHERE periodic_jobs.next_run_at <= now()
    RETURNING periodic_jobs.kind
)
INSERT INTO job_outbox (kind, payload) SELECT due.kind, '{}' FROM due;
