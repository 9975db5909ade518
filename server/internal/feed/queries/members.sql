-- name: HasAcceptedRules :one
SELECT EXISTS (SELECT 1 FROM rule_acceptances WHERE user_id = @user_id);

-- name: InsertRuleAcceptance :exec
INSERT INTO rule_acceptances (user_id, created_at) VALUES (@user_id, @created_at) ON CONFLICT DO NOTHING;

-- name: ListBlockedUsers :many
SELECT users.id, users.display_name, users.avatar_url, user_blocks.created_at
FROM user_blocks
JOIN users ON users.id = user_blocks.blocked_id
WHERE user_blocks.blocker_id = @blocker_id
    AND users.deletion_requested_at IS NULL
    AND (user_blocks.created_at, users.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY user_blocks.created_at DESC, users.id DESC
LIMIT @row_limit;

-- name: InsertBlock :exec
INSERT INTO user_blocks (blocker_id, blocked_id, created_at) VALUES (@blocker_id, @blocked_id, @created_at) ON CONFLICT DO NOTHING;

-- name: DeleteBlock :exec
DELETE FROM user_blocks WHERE blocker_id = @blocker_id AND blocked_id = @blocked_id;

-- name: LockMember :one
SELECT display_name FROM users WHERE id = @id AND deletion_requested_at IS NULL FOR NO KEY UPDATE;

-- name: ClearProfile :exec
WITH unmarked AS (UPDATE media SET is_avatar = false WHERE owner_id = @user_id AND is_avatar)
UPDATE users SET display_name = '', avatar_url = NULL WHERE users.id = @user_id;

-- name: DeleteUserPosts :exec
DELETE FROM posts WHERE author_id = @user_id;

-- name: DeleteUserComments :exec
DELETE FROM comments WHERE author_id = @user_id;

-- name: DeleteUserLikes :exec
DELETE FROM post_likes WHERE user_id = @user_id;

-- name: DeleteUserBlocks :exec
DELETE FROM user_blocks WHERE blocker_id = @user_id OR blocked_id = @user_id;

-- name: DeleteReportsOfUser :exec
DELETE FROM reports WHERE author_id = @user_id;
