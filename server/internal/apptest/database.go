package apptest

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"islamicallone/server/dev"
	"islamicallone/server/internal/platform/database"
	"islamicallone/server/migrations"
)

// createDatabase returns the URL of a migrated database on the server of serverURL, and drops it when the test ends.
func createDatabase(t testing.TB, serverURL string) string {
	t.Helper()
	name := "iao_test_" + strings.ToLower(rand.Text())
	runOnMaintenanceDatabase(t, serverURL, func(ctx context.Context, connection *pgx.Conn) {
		_, err := connection.Exec(ctx, "CREATE DATABASE "+name+" TEMPLATE "+ensureTemplate(t, connection, serverURL))
		require.NoError(t, err)
	})
	t.Cleanup(func() {
		runOnMaintenanceDatabase(t, serverURL, func(ctx context.Context, connection *pgx.Conn) {
			_, err := connection.Exec(ctx, "DROP DATABASE "+name+" WITH (FORCE)")
			require.NoError(t, err)
		})
	})
	return replaceDatabaseName(t, serverURL, name)
}

// ensureTemplate returns the name of a database with the current migrations. The name holds their hash,
// and a lock guards its creation, so any number of checkouts and test processes can share the server.
func ensureTemplate(t testing.TB, connection *pgx.Conn, serverURL string) string {
	t.Helper()
	ctx := t.Context()
	name := "iao_template_" + hashMigrations(t)
	executeStatement := func(statement string, arguments ...any) {
		_, err := connection.Exec(ctx, statement, arguments...)
		require.NoError(t, err)
	}
	executeStatement("SELECT pg_advisory_lock(hashtext($1))", name)
	defer executeStatement("SELECT pg_advisory_unlock(hashtext($1))", name)

	exists, err := dev.HasDatabase(ctx, connection, name)
	require.NoError(t, err)
	if exists {
		return name
	}
	// The rename makes the template appear only once it is complete.
	partialName := name + "_partial"
	executeStatement("DROP DATABASE IF EXISTS " + partialName)
	executeStatement("CREATE DATABASE " + partialName + " TEMPLATE template0 ENCODING 'UTF8'")
	pool, err := database.Connect(ctx, replaceDatabaseName(t, serverURL, partialName), poolSize)
	require.NoError(t, err)
	err = database.Migrate(ctx, pool)
	pool.Close()
	require.NoError(t, err)
	executeStatement("ALTER DATABASE " + partialName + " RENAME TO " + name)
	return name
}

func runOnMaintenanceDatabase(t testing.TB, serverURL string, run func(context.Context, *pgx.Conn)) {
	t.Helper()
	// t.Context() ends before cleanup functions run.
	ctx := context.Background()
	connection, err := dev.ConnectToMaintenanceDatabase(ctx, serverURL)
	require.NoError(t, err)
	defer func() { require.NoError(t, connection.Close(ctx)) }()
	run(ctx, connection)
}

func hashMigrations(t testing.TB) string {
	t.Helper()
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		hash.Write([]byte(fileName))
		hash.Write(content)
	}
	return fmt.Sprintf("%.8x", hash.Sum(nil))
}

func replaceDatabaseName(t testing.TB, serverURL, name string) string {
	t.Helper()
	databaseURL, err := dev.ReplaceDatabaseName(serverURL, name)
	require.NoError(t, err)
	return databaseURL
}
