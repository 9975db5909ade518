package mosque_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/mosque"
)

func TestSummaryCountsMappedAndApproximateMosques(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	_, err := server.Pool.Exec(t.Context(), `
		DELETE FROM mosques;
		INSERT INTO mosques (lat, lon, name, is_approximate) VALUES (1, 1, 'A', false), (2, 2, 'B', false), (3, 3, 'C', true)`)
	require.NoError(t, err)

	summary := apptest.Decode[mosque.Summary](server.SignInOperator().Get("/admin/mosques/summary"), http.StatusOK)

	assert.Equal(t, mosque.Summary{MappedCount: 2, ApproximateCount: 1}, summary)
}
