package httpapi_test

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/platform/httpapi"
)

func FuzzDecodeCursorFailsOnlyWith400(f *testing.F) {
	f.Add([]byte(`{"time":"2026-01-01T00:00:00.000001+06:00","id":"ffffffff-ffff-ffff-ffff-ffffffffffff"}`))
	f.Add([]byte(`null`))
	f.Fuzz(func(t *testing.T, key []byte) {
		for _, cursor := range []string{string(key), base64.RawURLEncoding.EncodeToString(key)} {
			if _, err := httpapi.DecodeCursor(httpapi.PageQuery{Cursor: cursor}, httpapi.MaxTimeKey); err != nil {
				require.Equal(t, "invalid_request", httpapi.ConvertError(t.Context(), err).Code)
			}
		}
	})
}
