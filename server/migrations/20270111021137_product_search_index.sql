-- +goose Up
CREATE INDEX products_search_index ON products USING gin (search_text gin_trgm_ops);

-- +goose Down
DROP INDEX products_search_index;
