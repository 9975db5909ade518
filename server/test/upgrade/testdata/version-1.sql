-- Rows in the schema of the first release. Do not edit them: a later release gets a file of its own.
INSERT INTO users (id, email, email_hash, display_name, language, role, created_at) VALUES
    ('00000000-0000-0000-0000-000000000001', 'member@example.com', '\x01', 'সদস্য', 'bn', 'member', now()),
    ('00000000-0000-0000-0000-000000000002', 'operator@example.com', '\x02', 'Operator', 'en', 'operator', now());
INSERT INTO sessions (token_hash, user_id, expires_at)
SELECT sha256((role || '-token')::bytea), id, now() + interval '30 days' FROM users;

UPDATE shop_settings SET delivery_fee = 60, delivery_area = 'Dhaka', delivery_area_translations = '{"bn": "ঢাকা"}';
INSERT INTO products (id, sku, category, name, description, translations, search_text, price, stock, images) VALUES
    ('00000000-0000-0000-0000-000000000003', 'oud', 'attar', 'Oud attar', 'Woody', '{"tr": {"name": "Ud", "description": ""}}', 'oud attar ud', 250.50, 8, '{}');
INSERT INTO orders (
    id, user_id, idempotency_key, request_hash, currency, subtotal, delivery_fee, recipient_name, recipient_search_text, phone, address, created_at
) VALUES (
    '00000000-0000-0000-0000-000000000004', '00000000-0000-0000-0000-000000000001', 'key', '', 'BDT', 501, 60,
    'Shopper', 'shopper', '01700000000', 'House 1', now()
);
INSERT INTO order_items (order_id, position, product_id, quantity, unit_price, sku, name, name_translations, image) VALUES
    ('00000000-0000-0000-0000-000000000004', 1, '00000000-0000-0000-0000-000000000003', 2, 250.50, 'oud', 'Oud attar', '{}', '');

INSERT INTO posts (id, author_id, idempotency_key, text, media_type, created_at) VALUES
    ('00000000-0000-0000-0000-000000000005', '00000000-0000-0000-0000-000000000001', gen_random_uuid(), 'A post', 'none', now());
INSERT INTO comments (post_id, author_id, idempotency_key, text, created_at)
SELECT id, author_id, gen_random_uuid(), 'A comment', now() FROM posts;
INSERT INTO post_likes (post_id, user_id) SELECT id, author_id FROM posts;
INSERT INTO reports (target_id, target_type, author_id, post_id, reporter_id, reason, reported_text, created_at)
SELECT id, 'post', author_id, id, '00000000-0000-0000-0000-000000000002', 'spam', text, '2027-01-01T00:00:00Z' FROM posts;

-- Revision 2 was the publication of the dua that revision 4 withdrew.
INSERT INTO content_items (kind, id, draft, published, revision, is_imported, updated_at) VALUES
    ('hadith', 'imported', NULL, '{"id": "imported", "arabic": "أول"}', 1, true, now()),
    ('hadith', 'published', NULL, '{"id": "published", "arabic": "ثان"}', 3, false, now()),
    ('dua', 'withdrawn', NULL, NULL, 4, false, now()),
    ('course', 'draft', '{"id": "draft", "title": {"en": "Zakat"}}', NULL, NULL, false, now());
UPDATE content_revision SET revision = 4;
