-- name: LockActiveUser :one
SELECT id FROM users WHERE id = @user_id AND deletion_requested_at IS NULL FOR NO KEY UPDATE;

-- name: SumUsedBytes :one
-- Media that the next sweep deletes does not count.
SELECT coalesce(sum(byte_size), 0)::bigint
FROM media
WHERE owner_id = @owner_id AND (post_id IS NOT NULL OR is_avatar OR created_at >= @unused_before);

-- name: InsertMedia :exec
INSERT INTO media (id, owner_id, kind, url, width, height, duration_ms, byte_size, created_at)
VALUES (@id, @owner_id, @kind, @url, @width, @height, @duration_ms, @byte_size, @created_at);

-- name: GetMediaAccess :one
SELECT media.kind,
    (users.deletion_requested_at IS NULL AND (media.is_avatar OR posts.status IS NOT DISTINCT FROM 'visible'))::boolean AS is_public
FROM media
JOIN users ON users.id = media.owner_id
LEFT JOIN posts ON posts.id = media.post_id
WHERE media.id = @id AND media.owner_id = @owner_id;

-- name: MarkAvatar :one
UPDATE media SET is_avatar = true
WHERE id = @id AND owner_id = @owner_id AND kind = 'image' AND post_id IS NULL
RETURNING url;

-- name: UnmarkAvatar :exec
UPDATE media SET is_avatar = false WHERE owner_id = @owner_id AND is_avatar;

-- name: DeleteUnusedMedia :many
DELETE FROM media
WHERE id IN (
    SELECT unused.id FROM media AS unused
    WHERE unused.post_id IS NULL AND NOT unused.is_avatar AND unused.created_at < @unused_before
    LIMIT @row_limit
    FOR UPDATE SKIP LOCKED
)
RETURNING id, owner_id;

-- name: DeleteUserMedia :exec
DELETE FROM media WHERE owner_id = @owner_id;
