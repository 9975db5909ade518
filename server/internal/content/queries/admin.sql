-- name: ListItemsByID :many
SELECT * FROM content_items
WHERE kind = sqlc.arg(kind) AND id = ANY(sqlc.arg(ids)::text[])
ORDER BY id;
