package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/migrations"
)

const fixedSessionsVersion = 20270111020000

// reapplyMigration rolls the migration back and applies it, as an upgrade does to the rows that exist.
func reapplyMigration(t *testing.T, server *apptest.Server, version int64) {
	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(server.Pool), migrations.Files)
	require.NoError(t, err)
	for _, isUp := range []bool{false, true} {
		_, err := provider.ApplyVersion(t.Context(), version, isUp)
		require.NoError(t, err)
	}
	require.NoError(t, provider.Close())
}

func TestUpgradeLimitsOnlyOperatorSessionsToTwelveHours(t *testing.T) {
	server := apptest.NewServer(t)
	member, operator := server.SignInMember(), server.SignInOperator()

	reapplyMigration(t, server, fixedSessionsVersion)

	operator.Get("/me").RequireStatus(http.StatusOK)
	server.AdvanceClock(13 * time.Hour)
	operator.Get("/me").RequireStatus(http.StatusUnauthorized)
	member.Get("/me").RequireStatus(http.StatusOK)
}
