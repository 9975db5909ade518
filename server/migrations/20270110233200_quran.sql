-- +goose Up
CREATE TABLE reciters (
    id text PRIMARY KEY,
    name text NOT NULL,
    arabic_name text NOT NULL,
    is_premium boolean NOT NULL,
    -- The surahs of which every ayah is in the media directory.
    surahs integer[] NOT NULL
);

CREATE TABLE translations (
    id text PRIMARY KEY,
    language text NOT NULL,
    title text NOT NULL,
    credit text NOT NULL,
    version text NOT NULL,
    size_bytes integer NOT NULL,
    -- One element for each ayah, from 1:1 to 114:6.
    texts text[] NOT NULL CHECK (cardinality(texts) = 6236),
    footnotes text[] NOT NULL CHECK (cardinality(footnotes) = 6236)
);

-- +goose Down
DROP TABLE translations;
DROP TABLE reciters;
