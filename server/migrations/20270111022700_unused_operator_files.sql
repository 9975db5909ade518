-- +goose Up
-- The product images and audio clips that nothing has referred to on any sweep since unused_since.
CREATE TABLE unused_operator_files (
    url text PRIMARY KEY,
    unused_since timestamptz NOT NULL
);

-- +goose Down
DROP TABLE unused_operator_files;
