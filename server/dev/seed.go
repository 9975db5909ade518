package dev

import (
	"context"
	"fmt"

	"islamicallone/server/internal/app"
)

type seed struct {
	name string
	run  func(ctx context.Context, application *app.App) error
}

// Seed runs each seed that has not yet succeeded on this database.
func Seed(ctx context.Context, application *app.App) error {
	pool := application.Pool
	if _, err := pool.Exec(ctx, "CREATE TABLE IF NOT EXISTS dev_seeds (name text PRIMARY KEY)"); err != nil {
		return fmt.Errorf("create dev_seeds: %w", err)
	}
	for _, seed := range seeds {
		var hasRun bool
		if err := pool.QueryRow(ctx, "SELECT EXISTS (SELECT 1 FROM dev_seeds WHERE name = $1)", seed.name).Scan(&hasRun); err != nil {
			return fmt.Errorf("read dev_seeds: %w", err)
		}
		if hasRun {
			continue
		}
		if err := seed.run(ctx, application); err != nil {
			return fmt.Errorf("seed %s: %w", seed.name, err)
		}
		if _, err := pool.Exec(ctx, "INSERT INTO dev_seeds (name) VALUES ($1)", seed.name); err != nil {
			return fmt.Errorf("record seed %s: %w", seed.name, err)
		}
	}
	return nil
}
