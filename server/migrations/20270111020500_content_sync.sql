-- +goose Up
-- Every revision that this database has assigned. A client whose cursor is missing here synced
-- with a database that a restore has replaced.
CREATE TABLE content_revision_history (revision bigint PRIMARY KEY);

-- +goose StatementBegin
CREATE FUNCTION record_content_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO content_revision_history VALUES (NEW.revision) ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER content_items_revision_trigger AFTER INSERT OR UPDATE OF revision ON content_items
FOR EACH ROW WHEN (NEW.revision IS NOT NULL) EXECUTE FUNCTION record_content_revision();

-- Revisions were consecutive until now. 0 is the cursor of a client that has never synced.
INSERT INTO content_revision_history SELECT generate_series(0, revision) FROM content_revision;

ALTER TABLE content_items
ADD COLUMN byte_count integer NOT NULL GENERATED ALWAYS AS (coalesce(octet_length(published::text), 0)) STORED,
-- The id and the string values of the latest document, without its field names.
ADD COLUMN search_text text NOT NULL GENERATED ALWAYS AS (
    lower(id || ' ' || coalesce(jsonb_path_query_array(coalesce(draft, published), 'strict $.** ? (@.type() == "string")')::text, ''))
) STORED;

CREATE INDEX content_items_list_index ON content_items (kind, updated_at, id);

-- +goose Down
DROP INDEX content_items_list_index;
ALTER TABLE content_items DROP COLUMN byte_count, DROP COLUMN search_text;
DROP TRIGGER content_items_revision_trigger ON content_items;
DROP FUNCTION record_content_revision;
DROP TABLE content_revision_history;
