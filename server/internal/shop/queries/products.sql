-- LIKE ALL cannot use the trigram index, so indexed_pattern repeats one of search_patterns.
-- name: ListProducts :many
SELECT * FROM products
WHERE number < @before_number
    AND is_archived = @is_archived
    AND stock <= @max_stock
    AND (@category::text = '' OR category = @category)
    AND (cardinality(@ids::uuid[]) = 0 OR id = ANY(@ids))
    AND (@indexed_pattern::text = '' OR search_text LIKE @indexed_pattern)
    AND search_text LIKE ALL(@search_patterns::text[])
ORDER BY number DESC
LIMIT @row_limit;

-- name: GetProduct :one
SELECT * FROM products WHERE id = @id;

-- name: HasActiveProducts :one
SELECT EXISTS (SELECT 1 FROM products WHERE NOT is_archived);

-- Every transaction locks its products in one statement and in id order, so none can deadlock.
-- name: LockProducts :many
SELECT * FROM products WHERE id = ANY(@ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: LockProductsBySKU :many
SELECT * FROM products WHERE lower(sku) = ANY(@lower_skus::text[]) ORDER BY id FOR NO KEY UPDATE;

-- name: LockOrderProducts :exec
SELECT 1 FROM products
WHERE id IN (SELECT product_id FROM order_items WHERE order_id = @order_id)
ORDER BY id FOR NO KEY UPDATE;

-- name: TakeOrderStock :exec
UPDATE products SET stock = stock - order_items.quantity
FROM order_items WHERE order_items.order_id = @order_id AND products.id = order_items.product_id;

-- name: ReturnOrderStock :exec
UPDATE products SET stock = stock + order_items.quantity
FROM order_items WHERE order_items.order_id = @order_id AND products.id = order_items.product_id;

-- name: InsertProduct :one
INSERT INTO products (sku, category, name, description, translations, search_text, price, stock, images)
VALUES (@sku, @category, @name, @description, @translations, @search_text, @price, @stock, @images)
RETURNING *;

-- name: UpdateProduct :one
UPDATE products
SET sku = @sku, category = @category, name = @name, description = @description, translations = @translations,
    search_text = @search_text, price = @price, stock = @stock, images = @images, version = version + 1
WHERE id = @id
RETURNING *;

-- name: SetProductArchived :one
UPDATE products SET is_archived = @is_archived WHERE id = @id RETURNING *;

-- name: ListImagePaths :many
SELECT unnest(images)::text AS path FROM products
UNION
SELECT image FROM order_items WHERE image <> '';
