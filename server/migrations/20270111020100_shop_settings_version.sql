-- +goose Up
-- Counts operators' saves.
ALTER TABLE shop_settings ADD COLUMN version integer NOT NULL DEFAULT 1;

-- +goose Down
ALTER TABLE shop_settings DROP COLUMN version;
