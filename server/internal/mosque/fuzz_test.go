package mosque

import (
	"bytes"
	"math"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func FuzzParseAcceptsOnlyStorableRecords(f *testing.F) {
	for _, seed := range []string{
		"name;enlem;boylam\nCami;41,01;28,97\n",
		`{"elements":[{"type":"way","center":{"lat":23.7,"lon":90.4},"tags":{"name":"A","religion":"muslim"}}]}`,
		`{"features":[{"geometry":{"type":"Polygon","coordinates":[[[90.4,23.7],[1e308,-1e308]]]},"properties":{"name":"\u0000"}}]}`,
		"\ufeff[\n{\"lat\":1,\"lon\":2,\"name\":\"A\"},null,1]",
		`{"type":"Feature","geometry":{"coordinates":[90.4,23.7]}}`,
	} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		batch, _ := Parse(bytes.NewReader(content))
		for _, row := range batch.records {
			require.True(t, math.Abs(row.lat) <= 90 && math.Abs(row.lon) <= 180, "position %v", row.position)
			require.True(t, utf8.ValidString(row.name) && !strings.ContainsRune(row.name, 0), "name %q", row.name)
		}
	})
}
