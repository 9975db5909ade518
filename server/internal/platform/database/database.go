// Package database connects to PostgreSQL and migrates it.
package database

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"islamicallone/server/migrations"
)

const connectTimeout = 10 * time.Second

// SQLSTATE codes, from appendix A of the PostgreSQL manual.
const (
	ForeignKeyViolation       = "23503"
	UniqueViolation           = "23505"
	CharacterNotInRepertoire  = "22021"
	UntranslatableCharacter   = "22P05"
	InvalidTextRepresentation = "22P02"
	NumericValueOutOfRange    = "22003"
	adminShutdown             = "57P01"
	crashShutdown             = "57P02"
)

// Connect opens a pool of up to poolSize connections and checks that the database answers.
func Connect(ctx context.Context, databaseURL string, poolSize int32) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.MaxConns = poolSize
	poolConfig.AfterConnect = registerUUIDCodec
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create pool with DATABASE_POOL_SIZE %d: %w", poolSize, err)
	}
	pingContext, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.Ping(pingContext); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return pool, nil
}

// Migrate applies the pending migrations. Concurrent calls wait for each other.
func Migrate(ctx context.Context, pool *pgxpool.Pool) error {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(pool), migrations.Files,
		goose.WithSessionLocker(locker), goose.WithAllowOutofOrder(true))
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	_, err = provider.Up(ctx)
	if err = errors.Join(err, provider.Close()); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// IsConnectionError reports whether err means that a connection could not be opened or was lost.
// pgx passes on the errors of its socket without a type of its own.
func IsConnectionError(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isSocketError := errors.AsType[*net.OpError](err)
	return isConnectError || isSocketError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed) ||
		HasErrorCode(err, adminShutdown) || HasErrorCode(err, crashShutdown)
}

// HasErrorCode reports whether err is a PostgreSQL error with the SQLSTATE code.
func HasErrorCode(err error, code string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == code
}
