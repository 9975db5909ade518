package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
)

const sampleText = "01234567-89ab-cdef-0123-456789abcdef"

func TestUUIDCodec(t *testing.T) {
	pool := apptest.NewServer(t).Pool
	sampleID := uuid.MustParse(sampleText)

	t.Run("encodes a parameter", func(t *testing.T) {
		var text string
		require.NoError(t, pool.QueryRow(t.Context(), "SELECT $1::uuid::text", sampleID).Scan(&text))
		require.Equal(t, sampleText, text)
	})

	t.Run("scans a column", func(t *testing.T) {
		var id uuid.UUID
		require.NoError(t, pool.QueryRow(t.Context(), "SELECT $1::text::uuid", sampleText).Scan(&id))
		require.Equal(t, sampleID, id)
	})

	t.Run("scans NULL as uuid.Nil", func(t *testing.T) {
		var id uuid.UUID
		require.NoError(t, pool.QueryRow(t.Context(), "SELECT NULL::uuid").Scan(&id))
		require.Equal(t, uuid.Nil, id)
	})

	t.Run("preserves a pointer, nil or not", func(t *testing.T) {
		for _, expected := range []*uuid.UUID{nil, &sampleID} {
			var id *uuid.UUID
			require.NoError(t, pool.QueryRow(t.Context(), "SELECT $1::uuid", expected).Scan(&id))
			require.Equal(t, expected, id)
		}
	})

	t.Run("preserves an array", func(t *testing.T) {
		expected := []uuid.UUID{sampleID, uuid.Nil}
		var ids []uuid.UUID
		require.NoError(t, pool.QueryRow(t.Context(), "SELECT $1::uuid[]", expected).Scan(&ids))
		require.Equal(t, expected, ids)
	})
}
