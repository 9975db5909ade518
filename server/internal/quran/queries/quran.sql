-- name: ListReciters :many
SELECT * FROM reciters WHERE cardinality(surahs) > 0 ORDER BY is_premium, name, id;

-- name: IsReciterPremium :one
SELECT is_premium FROM reciters WHERE id = $1;

-- name: UpsertReciter :exec
INSERT INTO reciters (id, name, arabic_name, is_premium, surahs)
VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (id) DO UPDATE
SET name = excluded.name, arabic_name = excluded.arabic_name, is_premium = excluded.is_premium, surahs = excluded.surahs;

-- name: ListTranslations :many
SELECT id, language, title, credit, version, size_bytes FROM translations ORDER BY language, title, id;

-- name: GetTranslation :one
SELECT * FROM translations WHERE id = $1;

-- name: UpsertTranslation :exec
INSERT INTO translations (id, language, title, credit, version, size_bytes, texts, footnotes)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (id) DO UPDATE
SET language = excluded.language, title = excluded.title, credit = excluded.credit, version = excluded.version,
    size_bytes = excluded.size_bytes, texts = excluded.texts, footnotes = excluded.footnotes;
