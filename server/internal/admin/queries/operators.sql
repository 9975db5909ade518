-- name: FindOperatorID :one
SELECT id FROM users WHERE email = $1 AND role = 'operator' AND deletion_requested_at IS NULL;
