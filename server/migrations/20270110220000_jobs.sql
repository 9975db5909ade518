-- +goose Up
CREATE TABLE job_outbox (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind text NOT NULL,
    payload jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    -- When the relay next hands the job to Redis.
    relay_at timestamptz NOT NULL DEFAULT now(),
    -- Set when the job has no retries left.
    failed_at timestamptz
);

CREATE INDEX job_outbox_relay_at_index ON job_outbox (relay_at) WHERE failed_at IS NULL;

CREATE TABLE periodic_jobs (
    kind text PRIMARY KEY,
    next_run_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE periodic_jobs;
DROP TABLE job_outbox;
