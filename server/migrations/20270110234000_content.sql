-- +goose Up
-- The last revision that was assigned. A writer holds this row's lock until it commits, so revisions
-- become visible in order. With a sequence, a sync could pass a revision that commits later.
CREATE TABLE content_revision (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    revision bigint NOT NULL
);
INSERT INTO content_revision (revision) VALUES (0);

-- A row whose id is also bundled in the app corrects or withdraws the bundled item.
CREATE TABLE content_items (
    kind text NOT NULL CHECK (kind IN ('hadith', 'dua', 'course', 'clip')),
    id text NOT NULL,
    draft jsonb,
    published jsonb,
    -- Null until the first publication or withdrawal. A revision without `published` is a withdrawal.
    revision bigint UNIQUE,
    -- True until an operator publishes or withdraws the item, after which imports leave it alone.
    is_imported boolean NOT NULL DEFAULT false,
    -- Counts every change, so that a stale form cannot overwrite a newer one.
    version integer NOT NULL DEFAULT 1,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (kind, id),
    CHECK (published IS NULL OR revision IS NOT NULL)
);

-- +goose Down
DROP TABLE content_items, content_revision;
