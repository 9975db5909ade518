-- name: InsertAuditEntry :one
INSERT INTO audit_entries (operator_id, operation_id, path, target_id, created_at)
VALUES ($1, $2, $3, $4, $5)
RETURNING id;

-- name: CompleteAuditEntry :exec
UPDATE audit_entries SET request = $2, result = $3, response_status = $4 WHERE id = $1;

-- name: DeleteAuditEntry :exec
DELETE FROM audit_entries WHERE id = $1;

-- name: ListAuditEntries :many
SELECT sqlc.embed(audit_entries),
    coalesce(operators.email, '')::text AS operator_email,
    coalesce(targets.email, '')::text AS target_email
FROM audit_entries
LEFT JOIN users AS operators ON operators.id = audit_entries.operator_id
LEFT JOIN users AS targets ON targets.id = audit_entries.target_id
WHERE audit_entries.id < sqlc.arg(before_id)
ORDER BY audit_entries.id DESC
LIMIT sqlc.arg(row_limit);
