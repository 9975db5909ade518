-- name: ReplaceUnusedOperatorFiles :exec
-- A file that was unused on the previous sweep keeps its unused_since.
WITH unmarked AS (
    DELETE FROM unused_operator_files WHERE url NOT IN (SELECT unnest(@unused_urls::text[]))
)
INSERT INTO unused_operator_files (url, unused_since)
SELECT unnest(@unused_urls::text[]), @unused_since::timestamptz
ON CONFLICT (url) DO NOTHING;

-- name: ListExpiredOperatorURLs :many
SELECT url FROM unused_operator_files WHERE unused_since < @unused_before;
