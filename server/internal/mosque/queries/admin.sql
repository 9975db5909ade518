-- name: CountInstalledMosques :one
SELECT count(*) FILTER (WHERE NOT is_approximate) AS mapped_count,
    count(*) FILTER (WHERE is_approximate) AS approximate_count
FROM mosques;
