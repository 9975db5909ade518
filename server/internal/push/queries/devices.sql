-- name: LockSession :one
SELECT user_id FROM sessions WHERE token_hash = @session_hash FOR NO KEY UPDATE;

-- name: DeleteReplacedDevice :exec
DELETE FROM push_devices WHERE session_hash = @session_hash AND token <> @token;

-- name: UpsertDevice :exec
INSERT INTO push_devices (session_hash, provider, token, registered_at)
VALUES (@session_hash, @provider, @token, @now)
ON CONFLICT (token) DO UPDATE
SET session_hash = excluded.session_hash, provider = excluded.provider, registered_at = excluded.registered_at;

-- name: ListUndeliveredDevices :many
SELECT push_devices.id, push_devices.provider, push_devices.token, push_devices.registered_at, users.language
FROM push_devices
JOIN sessions ON sessions.token_hash = push_devices.session_hash
JOIN users ON users.id = sessions.user_id
WHERE sessions.user_id = @user_id
    AND sessions.expires_at > @now
    AND NOT EXISTS (SELECT 1 FROM push_deliveries WHERE device_id = push_devices.id AND event_key = @event_key)
ORDER BY push_devices.registered_at DESC;

-- name: DeleteRejectedDevice :exec
-- Keeps a device that registered again while the request was in flight.
DELETE FROM push_devices WHERE id = @id AND registered_at = @registered_at;

-- name: InsertDelivery :exec
-- Inserts nothing if the device was removed while the request was in flight.
INSERT INTO push_deliveries (device_id, event_key, sent_at)
SELECT id, @event_key, @now FROM push_devices WHERE id = @device_id FOR KEY SHARE
ON CONFLICT DO NOTHING;

-- name: DeleteDeliveriesBefore :exec
DELETE FROM push_deliveries WHERE sent_at < @cutoff;
