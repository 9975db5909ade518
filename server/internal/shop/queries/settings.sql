-- name: GetSettings :one
SELECT * FROM shop_settings;

-- name: LockSettings :one
SELECT * FROM shop_settings FOR UPDATE;

-- name: UpdateSettings :one
UPDATE shop_settings
SET currency = @currency, delivery_fee = @delivery_fee, delivery_area = @delivery_area,
    delivery_area_translations = @delivery_area_translations, version = version + 1
RETURNING *;
