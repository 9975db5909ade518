-- Serializes one user's orders, and orders against the account's deletion.
-- name: LockActiveUser :one
SELECT id FROM users WHERE id = @id AND deletion_requested_at IS NULL FOR NO KEY UPDATE;

-- name: GetOrderByIdempotencyKey :one
SELECT * FROM orders WHERE user_id = @user_id::uuid AND idempotency_key = @idempotency_key;

-- name: ListOpenOrderIDs :many
SELECT id FROM orders WHERE user_id = @user_id::uuid AND status IN ('placed', 'confirmed', 'shipped');

-- name: InsertOrder :one
INSERT INTO orders (
    user_id, idempotency_key, request_hash, currency, subtotal, delivery_fee,
    recipient_name, recipient_search_text, phone, address, created_at
) VALUES (
    @user_id::uuid, @idempotency_key, @request_hash, @currency, @subtotal, @delivery_fee,
    @recipient_name, @recipient_search_text, @phone, @address, @created_at
)
RETURNING *;

-- name: InsertOrderItems :exec
INSERT INTO order_items (order_id, position, product_id, quantity, unit_price, sku, name, name_translations, image)
SELECT @order_id, item.position, products.id, (@quantities::integer[])[item.position], price, sku, name,
    (SELECT coalesce(jsonb_object_agg(key, value - 'description'), '{}') FROM jsonb_each(translations)),
    coalesce(images[1], '')
FROM unnest(@product_ids::uuid[]) WITH ORDINALITY AS item (product_id, position)
JOIN products ON products.id = item.product_id;

-- name: GetOrder :one
SELECT * FROM orders WHERE id = @id;

-- name: LockOrder :one
SELECT * FROM orders WHERE id = @id FOR NO KEY UPDATE;

-- name: ListUserOrders :many
SELECT * FROM orders WHERE user_id = @user_id::uuid AND number < @before_number ORDER BY number DESC LIMIT @row_limit;

-- name: ListOrderItems :many
SELECT * FROM order_items WHERE order_id = ANY(@order_ids::uuid[]) ORDER BY order_id, position;

-- name: SetOrderStatus :one
UPDATE orders
SET status = @status,
    cancel_reason = @cancel_reason,
    tracking_number = @tracking_number,
    confirmed_at = CASE WHEN @status = 'confirmed' THEN @now::timestamptz ELSE confirmed_at END,
    shipped_at = CASE WHEN @status = 'shipped' THEN @now ELSE shipped_at END,
    delivered_at = CASE WHEN @status = 'delivered' THEN @now ELSE delivered_at END,
    cancelled_at = CASE WHEN @status = 'cancelled' THEN @now ELSE cancelled_at END
WHERE id = @id
RETURNING *;

-- name: SetTrackingNumber :one
UPDATE orders SET tracking_number = @tracking_number WHERE id = @id RETURNING *;

-- name: ListExpiredOrderIDs :many
SELECT id FROM orders WHERE status = 'placed' AND created_at < @placed_before ORDER BY number;

-- A courier can trace a tracking number to the address, and request_hash is derived from it.
-- name: AnonymizeClosedOrders :exec
UPDATE orders
SET user_id = NULL, recipient_name = '', recipient_search_text = '', phone = '', address = '',
    tracking_number = '', request_hash = ''
WHERE user_id = @user_id::uuid AND status IN ('delivered', 'cancelled');

-- name: HasOrders :one
SELECT EXISTS (SELECT 1 FROM orders WHERE user_id = @user_id::uuid);

-- name: GetShopper :one
SELECT id, email, language FROM users WHERE id = @id AND deletion_requested_at IS NULL;
