-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Exactly one row. Every price is in its currency.
CREATE TABLE shop_settings (
    is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    currency text NOT NULL DEFAULT 'BDT',
    delivery_fee numeric(10, 2) NOT NULL DEFAULT 0 CHECK (delivery_fee >= 0),
    delivery_area text NOT NULL DEFAULT '',
    delivery_area_translations jsonb NOT NULL DEFAULT '{}'
);

INSERT INTO shop_settings DEFAULT VALUES;

CREATE TABLE products (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The sort key of every product list.
    number bigint NOT NULL GENERATED ALWAYS AS IDENTITY UNIQUE,
    sku text NOT NULL,
    category text NOT NULL CHECK (category IN ('tasbih', 'attar', 'premium', 'essentials')),
    name text NOT NULL,
    description text NOT NULL,
    translations jsonb NOT NULL,
    search_text text NOT NULL,
    price numeric(10, 2) NOT NULL CHECK (price > 0),
    stock integer NOT NULL CHECK (stock >= 0),
    images text[] NOT NULL,
    is_archived boolean NOT NULL DEFAULT false,
    -- Counts operators' edits. A sale does not change it.
    version integer NOT NULL DEFAULT 1
);

CREATE UNIQUE INDEX products_sku_index ON products (lower(sku));

CREATE TABLE orders (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    number bigint NOT NULL GENERATED ALWAYS AS IDENTITY (START WITH 1001) UNIQUE,
    -- Null once the order is anonymized.
    user_id uuid REFERENCES users,
    idempotency_key text NOT NULL,
    request_hash bytea NOT NULL,
    status text NOT NULL DEFAULT 'placed' CHECK (status IN ('placed', 'confirmed', 'shipped', 'delivered', 'cancelled')),
    currency text NOT NULL,
    subtotal numeric(14, 2) NOT NULL,
    delivery_fee numeric(10, 2) NOT NULL,
    recipient_name text NOT NULL,
    -- recipient_name, folded for search.
    recipient_search_text text NOT NULL,
    phone text NOT NULL,
    address text NOT NULL,
    tracking_number text NOT NULL DEFAULT '',
    search_text text NOT NULL GENERATED ALWAYS AS (
        '#' || number::text || ' ' || recipient_search_text || ' ' || phone || ' ' || lower(tracking_number)
    ) STORED,
    cancel_reason text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    confirmed_at timestamptz,
    shipped_at timestamptz,
    delivered_at timestamptz,
    cancelled_at timestamptz,
    UNIQUE (user_id, idempotency_key)
);

CREATE INDEX orders_user_index ON orders (user_id, number);
CREATE INDEX orders_status_index ON orders (status, number);
CREATE INDEX orders_created_at_index ON orders (created_at) INCLUDE (status, currency, subtotal, delivery_fee);
CREATE INDEX orders_search_index ON orders USING gin (search_text gin_trgm_ops);

-- The product as it was sold. Later edits to the product do not change it.
CREATE TABLE order_items (
    order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
    position integer NOT NULL,
    product_id uuid NOT NULL REFERENCES products,
    quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 10),
    unit_price numeric(10, 2) NOT NULL,
    sku text NOT NULL,
    name text NOT NULL,
    name_translations jsonb NOT NULL,
    image text NOT NULL,
    PRIMARY KEY (order_id, position)
);

-- +goose Down
DROP TABLE order_items;
DROP TABLE orders;
DROP TABLE products;
DROP TABLE shop_settings;
