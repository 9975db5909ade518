package dev

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/redis/go-redis/v9"
)

const connectTimeout = 10 * time.Second

// ConnectToMaintenanceDatabase connects to the "postgres" database on the server of databaseURL.
func ConnectToMaintenanceDatabase(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	poolConfig.ConnConfig.Database = "postgres"
	poolConfig.ConnConfig.ConnectTimeout = connectTimeout
	connection, err := pgx.ConnectConfig(ctx, poolConfig.ConnConfig)
	if err != nil {
		return nil, fmt.Errorf("PostgreSQL is not available; start it, or set DATABASE_URL in .env (see .env.example): %w", err)
	}
	return connection, nil
}

// ReplaceDatabaseName returns the URL of another database on the server of databaseURL.
func ReplaceDatabaseName(databaseURL, name string) (string, error) {
	parsedURL, err := url.Parse(databaseURL)
	if err != nil || parsedURL.Scheme == "" || parsedURL.Query().Has("dbname") {
		return "", errors.New("DATABASE_URL must have the form postgres://user@host:port/database")
	}
	parsedURL.Path = "/" + name
	return parsedURL.String(), nil
}

// HasDatabase reports whether the server of connection has a database with the name.
func HasDatabase(ctx context.Context, connection *pgx.Conn, name string) (bool, error) {
	var exists bool
	err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT 1 FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	return exists, err
}

// CreateDatabaseIfAbsent creates the database that databaseURL names.
func CreateDatabaseIfAbsent(ctx context.Context, databaseURL string) (err error) {
	target, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	connection, err := ConnectToMaintenanceDatabase(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()
	exists, err := HasDatabase(ctx, connection, target.Database)
	if err != nil || exists {
		return err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{target.Database}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
	return err
}

// PingRedis checks that the server at redisURL answers.
func PingRedis(ctx context.Context, redisURL string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	client := redis.NewClient(options)
	return errors.Join(client.Ping(ctx).Err(), client.Close())
}
