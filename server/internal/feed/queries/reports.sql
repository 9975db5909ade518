-- name: FindTargetType :one
SELECT 'post'::text AS target_type FROM posts WHERE posts.id = @id
UNION ALL SELECT 'comment' FROM comments WHERE comments.id = @id
UNION ALL SELECT 'user' FROM users WHERE users.id = @id;

-- name: InsertReport :execrows
INSERT INTO reports (target_id, target_type, author_id, post_id, comment_id, reporter_id, reason, reported_text, created_at)
VALUES (@target_id, @target_type, @author_id, @post_id, @comment_id, @reporter_id::uuid, @reason, @reported_text, @created_at)
ON CONFLICT (target_id, reporter_id) DO NOTHING;

-- name: ListOpenReasons :many
SELECT reason FROM reports WHERE target_id = @target_id AND NOT is_dismissed ORDER BY reason;

-- name: UpdatePostStatus :exec
UPDATE posts SET status = @status, hidden_reasons = coalesce(@hidden_reasons::text[], '{}') WHERE id = @id;

-- name: UpdateCommentStatus :exec
UPDATE comments SET status = @status, hidden_reasons = coalesce(@hidden_reasons::text[], '{}') WHERE id = @id;

-- name: DetachMedia :exec
UPDATE media SET post_id = NULL WHERE post_id = @post_id::uuid;

-- name: DismissReports :exec
UPDATE reports SET is_dismissed = true WHERE target_id = @target_id;

-- name: DeleteReports :exec
DELETE FROM reports WHERE target_id = @target_id;

-- name: DeleteDismissedReports :exec
DELETE FROM reports WHERE target_id = @target_id AND is_dismissed;

-- name: ListQueue :many
-- A target is represented by its oldest open report, so that a page reads only its own part of reports_queue_index.
WITH targets AS (
    SELECT oldest.target_id, oldest.target_type, oldest.author_id, oldest.post_id, oldest.created_at AS first_reported_at
    FROM reports AS oldest
    JOIN users AS authors ON authors.id = oldest.author_id
    WHERE NOT oldest.is_dismissed
        AND authors.deletion_requested_at IS NULL
        AND (oldest.created_at, oldest.target_id) > (@cursor_time::timestamptz, @cursor_id::uuid)
        AND NOT EXISTS (
            SELECT 1 FROM reports AS older
            WHERE older.target_id = oldest.target_id AND NOT older.is_dismissed AND (older.created_at, older.id) < (oldest.created_at, oldest.id)
        )
    ORDER BY oldest.created_at, oldest.target_id
    LIMIT @row_limit
)
SELECT targets.target_id, targets.target_type, targets.author_id, targets.post_id, targets.first_reported_at,
    (
        SELECT json_agg(json_build_object('reason', reason, 'reportedText', reported_text, 'createdAt', reports.created_at) ORDER BY reports.created_at)
        FROM reports WHERE reports.target_id = targets.target_id AND NOT is_dismissed
    ) AS reports,
    users.display_name, users.avatar_url, users.email,
    EXISTS (SELECT 1 FROM suspensions WHERE suspensions.email_hash = users.email_hash) AS is_suspended,
    coalesce(post_details.text, comments.text, users.display_name)::text AS text,
    coalesce(post_details.status, comments.status, 'visible')::text AS status,
    coalesce(post_details.media_type, 'none')::text AS media_type,
    post_details.media
FROM targets
JOIN users ON users.id = targets.author_id
LEFT JOIN post_details ON post_details.id = targets.target_id
LEFT JOIN comments ON comments.id = targets.target_id
ORDER BY targets.first_reported_at, targets.target_id;

-- name: CountOpenReports :one
SELECT count(*) AS report_count, count(DISTINCT reports.target_id) AS target_count
FROM reports
JOIN users ON users.id = reports.author_id
WHERE NOT reports.is_dismissed AND users.deletion_requested_at IS NULL;

-- name: ListSuspendedUsers :many
SELECT users.id, users.display_name, users.avatar_url, users.email, suspensions.created_at
FROM suspensions
JOIN users ON users.email_hash = suspensions.email_hash
WHERE users.deletion_requested_at IS NULL
    AND (suspensions.created_at, users.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY suspensions.created_at DESC, users.id DESC
LIMIT @row_limit;
