-- name: IsKnownRevision :one
SELECT EXISTS (SELECT FROM content_revision_history WHERE revision = $1);

-- name: LockLatestRevision :one
SELECT revision FROM content_revision FOR UPDATE;

-- name: SetLatestRevision :exec
UPDATE content_revision SET revision = $1;

-- name: ListChanges :many
SELECT kind, id, published, revision::bigint AS revision
FROM content_items
WHERE revision > sqlc.arg(after_revision)::bigint
  AND NOT (is_imported AND sqlc.arg(exclude_imported)::boolean)
ORDER BY revision
LIMIT sqlc.arg(row_limit);

-- name: SummarizeImports :one
SELECT count(*) AS hadith_count, coalesce(sum(byte_count), 0)::bigint AS byte_count
FROM content_items
WHERE is_imported AND revision > sqlc.arg(after_revision)::bigint;

-- name: GetItem :one
SELECT * FROM content_items WHERE kind = $1 AND id = $2;

-- name: ListItems :many
SELECT * FROM content_items
WHERE kind = sqlc.arg(kind)
  AND (is_imported AND draft IS NULL) = sqlc.arg(is_imported)::boolean
  AND (updated_at, id) < (sqlc.arg(before_time)::timestamptz, sqlc.arg(before_id)::text)
  AND (sqlc.arg(search)::text = '' OR strpos(search_text, lower(sqlc.arg(search))) > 0)
ORDER BY updated_at DESC, id DESC
LIMIT sqlc.arg(row_limit);

-- name: ListClipURLs :many
SELECT (document ->> 'url')::text
FROM content_items, unnest(ARRAY[draft, published]) AS document
WHERE kind = 'clip' AND document ->> 'url' IS NOT NULL;

-- name: SaveItem :one
INSERT INTO content_items (kind, id, draft, published, revision, is_imported, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (kind, id) DO UPDATE
SET draft = excluded.draft, published = excluded.published, revision = excluded.revision,
    is_imported = excluded.is_imported, updated_at = excluded.updated_at,
    version = content_items.version + 1
RETURNING *;

-- name: DeleteItem :exec
DELETE FROM content_items WHERE kind = $1 AND id = $2;

-- name: ImportHadith :execrows
INSERT INTO content_items (kind, id, published, revision, is_imported, updated_at)
VALUES ('hadith', $1, $2, $3, true, $4)
ON CONFLICT (kind, id) DO UPDATE
SET published = excluded.published, revision = excluded.revision, updated_at = excluded.updated_at,
    version = content_items.version + 1
WHERE content_items.is_imported AND content_items.published <> excluded.published;
