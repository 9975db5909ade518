-- +goose Up
CREATE TABLE audit_entries (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    operator_id uuid REFERENCES users ON DELETE SET NULL,
    operation_id text NOT NULL,
    path text NOT NULL,
    -- The route's {id} parameter, if it is a UUID.
    target_id uuid,
    -- json, because jsonb refuses the escape \u0000.
    request json,
    result json,
    -- Null until the handler returns.
    response_status integer,
    created_at timestamptz NOT NULL
);

CREATE INDEX audit_entries_operator_id_index ON audit_entries (operator_id);

-- +goose Down
DROP TABLE audit_entries;
