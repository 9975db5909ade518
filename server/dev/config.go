// Package dev holds the fakes and demo data of the development server. The production binary does not link it.
package dev

import (
	"cmp"
	"fmt"
	"net"
	"os"
	"path/filepath"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/platform/config"
)

var defaultEnvironment = map[string]string{
	"DATABASE_URL":  "postgres://postgres@127.0.0.1:5432/islamic_all_one_dev",
	"REDIS_URL":     "redis://127.0.0.1:6379",
	"SECRET_KEY":    "development-key-that-protects-nothing",
	"CONTACT_EMAIL": "support@example.com",
	"DEV_HOST":      "127.0.0.1",
	"DEV_PORT":      "8080",
}

// LoadConfig reads the environment, with a default for every variable.
func LoadConfig() (config.Config, error) {
	environment := env.ToMap(os.Environ())
	for name, defaultValue := range defaultEnvironment {
		environment[name] = cmp.Or(environment[name], defaultValue)
	}
	connection, err := pgx.ParseConfig(environment["DATABASE_URL"])
	if err != nil {
		return config.Config{}, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	environment["MEDIA_DIRECTORY"] = cmp.Or(environment["MEDIA_DIRECTORY"], getMediaDirectory(connection.Database))
	environment["HTTP_ADDRESS"] = net.JoinHostPort(environment["DEV_HOST"], environment["DEV_PORT"])
	return config.Load(environment)
}

// getMediaDirectory returns a path relative to server/. Each database has its own files.
func getMediaDirectory(databaseName string) string {
	return filepath.Join("..", ".data", databaseName)
}
