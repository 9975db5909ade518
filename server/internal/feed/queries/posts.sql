-- viewer_id is the nil UUID for a guest. Only its author sees content that is not visible.
-- is_liked uses count, because PostgreSQL answers EXISTS here by hashing all of the viewer's likes.

-- name: ListPosts :many
-- 101 is the largest row_limit. Without a constant limit, PostgreSQL plans the statement on every call.
SELECT sqlc.embed(post_details),
    (SELECT count(*) > 0 FROM post_likes WHERE post_id = post_details.id AND user_id = @viewer_id) AS is_liked
FROM (
    SELECT * FROM post_details
    WHERE (created_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
        AND (status = 'visible' OR author_id = @viewer_id)
        AND author_id NOT IN (SELECT blocked_id FROM user_blocks WHERE blocker_id = @viewer_id)
    ORDER BY created_at DESC, id DESC
    LIMIT 101
) AS post_details
ORDER BY created_at DESC, id DESC
LIMIT @row_limit;

-- name: ListVideoPosts :many
-- A statement of its own, because the generic plan of a parameterized filter cannot use the partial index.
SELECT sqlc.embed(post_details),
    (SELECT count(*) > 0 FROM post_likes WHERE post_id = post_details.id AND user_id = @viewer_id) AS is_liked
FROM (
    SELECT * FROM post_details
    WHERE (created_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
        AND media_type = 'video'
        AND (status = 'visible' OR author_id = @viewer_id)
        AND author_id NOT IN (SELECT blocked_id FROM user_blocks WHERE blocker_id = @viewer_id)
    ORDER BY created_at DESC, id DESC
    LIMIT 101
) AS post_details
ORDER BY created_at DESC, id DESC
LIMIT @row_limit;

-- name: GetPost :one
SELECT sqlc.embed(post_details),
    (SELECT count(*) > 0 FROM post_likes WHERE post_id = post_details.id AND user_id = @viewer_id) AS is_liked
FROM post_details
WHERE id = @id
    AND (status = 'visible' OR author_id = @viewer_id)
    AND author_id NOT IN (SELECT blocked_id FROM user_blocks WHERE blocker_id = @viewer_id);

-- name: LockPost :one
-- Every change to a post's likes, comments or reports locks the post first, which rules out deadlocks between them.
SELECT posts.author_id, posts.text, posts.status, posts.media_type
FROM posts
JOIN users ON users.id = posts.author_id
WHERE posts.id = @id AND users.deletion_requested_at IS NULL
FOR NO KEY UPDATE OF posts;

-- name: FindPostByKey :one
SELECT id FROM posts WHERE author_id = @author_id AND idempotency_key = @idempotency_key;

-- name: InsertPost :one
INSERT INTO posts (author_id, idempotency_key, text, media_type, created_at)
VALUES (@author_id, @idempotency_key, @text, @media_type, @created_at)
ON CONFLICT (author_id, idempotency_key) DO NOTHING
RETURNING id;

-- name: AttachMedia :execrows
UPDATE media SET post_id = @post_id::uuid, position = @position
WHERE id = @id AND owner_id = @owner_id AND kind = @kind AND post_id IS NULL AND NOT is_avatar;

-- name: UpdatePostText :exec
UPDATE posts SET text = @text, is_edited = true WHERE id = @id;

-- name: DeletePost :execrows
DELETE FROM posts WHERE id = @id AND author_id = @author_id;

-- name: InsertLike :exec
INSERT INTO post_likes (post_id, user_id) VALUES (@post_id, @user_id) ON CONFLICT DO NOTHING;

-- name: DeleteLike :exec
DELETE FROM post_likes WHERE post_id = @post_id AND user_id = @user_id;

-- name: GetLikeCount :one
SELECT like_count FROM posts WHERE id = @id;
