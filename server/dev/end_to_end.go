package dev

import (
	"context"
	"errors"
	"net"
	"os"

	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/platform/config"
)

// ResetEndToEndData deletes the database and media of the previous end-to-end run, and returns the settings of the next.
// The database is named after the port, so it is never the development database or that of a concurrent run.
func ResetEndToEndData(ctx context.Context) (config.Config, error) {
	settings, err := LoadConfig()
	if err != nil {
		return config.Config{}, err
	}
	_, port, err := net.SplitHostPort(settings.HTTPAddress)
	if err != nil {
		return config.Config{}, err
	}
	databaseName := "iao_e2e_" + port
	settings.MediaDirectory = getMediaDirectory(databaseName)
	if settings.DatabaseURL, err = ReplaceDatabaseName(settings.DatabaseURL, databaseName); err != nil {
		return config.Config{}, err
	}
	connection, err := ConnectToMaintenanceDatabase(ctx, settings.DatabaseURL)
	if err != nil {
		return config.Config{}, err
	}
	_, err = connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{databaseName}.Sanitize())
	return settings, errors.Join(err, connection.Close(ctx), os.RemoveAll(settings.MediaDirectory))
}
