-- name: ListComments :many
SELECT * FROM comment_details
WHERE post_id = @post_id
    AND (created_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
    AND (status = 'visible' OR author_id = @viewer_id)
    AND author_id NOT IN (SELECT blocked_id FROM user_blocks WHERE blocker_id = @viewer_id)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit;

-- name: GetComment :one
SELECT * FROM comment_details WHERE id = @id;

-- name: FindCommentByKey :one
SELECT id FROM comments WHERE author_id = @author_id AND idempotency_key = @idempotency_key;

-- name: InsertComment :one
INSERT INTO comments (post_id, author_id, idempotency_key, text, created_at)
VALUES (@post_id, @author_id, @idempotency_key, @text, @created_at)
ON CONFLICT (author_id, idempotency_key) DO NOTHING
RETURNING id;

-- name: UpdateCommentText :exec
UPDATE comments SET text = @text, is_edited = true WHERE id = @id;

-- name: DeleteComment :exec
DELETE FROM comments WHERE id = @id;

-- name: GetCommentNotice :one
-- Has no row if the post's author is not to be told of the comment.
SELECT comment_details.post_id, comment_details.display_name, comment_details.text, posts.author_id AS recipient_id
FROM comment_details
JOIN posts ON posts.id = comment_details.post_id
JOIN users AS recipients ON recipients.id = posts.author_id
WHERE comment_details.id = @id
    AND comment_details.status = 'visible'
    AND comment_details.author_id <> posts.author_id
    AND recipients.deletion_requested_at IS NULL
    AND NOT EXISTS (SELECT 1 FROM user_blocks WHERE blocker_id = posts.author_id AND blocked_id = comment_details.author_id);
