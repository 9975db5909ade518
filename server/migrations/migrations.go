// Package migrations embeds the goose migrations, named <UTC timestamp>_<subject>.sql.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
