-- +goose Up
CREATE TABLE mosques (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
    name text NOT NULL,
    -- True for a bundled mosque until an import supplies its mapped position.
    is_approximate boolean NOT NULL DEFAULT false,
    -- A strip of latitude, 0.02 degrees (2.2 km) high.
    lat_band integer NOT NULL GENERATED ALWAYS AS (floor(lat * 50)) STORED
);

-- A search reads one range of longitude in each band, from the index alone.
CREATE INDEX mosques_position_index ON mosques (lat_band, lon) INCLUDE (lat, id, name);

-- +goose Down
DROP TABLE mosques;
