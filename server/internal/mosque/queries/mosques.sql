-- angle_cosine is the cosine of the central angle, so it is greatest for the nearest mosque.
-- name: ListNearestMosques :many
WITH nearest AS (
    SELECT
        id, lat, lon, name,
        cos(radians(lat - sqlc.arg(lat)::float8))
            - sqlc.arg(lat_cosine)::float8 * cos(radians(lat)) * (1 - cos(radians(lon - sqlc.arg(lon)::float8))) AS angle_cosine
    FROM mosques
    WHERE lat_band = ANY(sqlc.arg(lat_bands)::integer[]) AND lon BETWEEN sqlc.arg(west)::float8 AND sqlc.arg(east)::float8
    ORDER BY angle_cosine DESC
    LIMIT 200
)
SELECT id, lat, lon, name FROM nearest
WHERE angle_cosine >= sqlc.arg(min_angle_cosine)::float8
ORDER BY angle_cosine DESC;

-- Blocks other imports, but no search.
-- name: LockMosques :exec
LOCK TABLE mosques IN SHARE ROW EXCLUSIVE MODE;

-- name: ListMosques :many
SELECT id, lat, lon, name, is_approximate FROM mosques ORDER BY id;

-- name: InsertMosques :copyfrom
INSERT INTO mosques (lat, lon, name) VALUES (@lat, @lon, @name);

-- name: UpdateMosque :exec
UPDATE mosques SET lat = @lat, lon = @lon, name = @name, is_approximate = false WHERE id = @id;
