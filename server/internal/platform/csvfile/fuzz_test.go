package csvfile_test

import (
	"bytes"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/platform/csvfile"
)

func FuzzReadAcceptsOnlyStorableText(f *testing.F) {
	for _, seed := range []string{"name,price\nOud,10\n", "Title\r\n\r\nname;price\r\n\"a\"\"b\";1,5", "\xff\xfen\x00a\x00m\x00e\x00\n\x00a\x00", "name\n\"a\x00"} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		rows, _ := csvfile.Read(bytes.NewReader(content), []csvfile.Column{{Name: "name", IsRequired: true}, {Name: "price"}})
		for _, row := range rows {
			if row.Err == nil {
				text := row.Get("name") + " " + row.Get("price")
				require.True(t, utf8.ValidString(text) && !strings.ContainsRune(text, 0), "line %d: %q", row.Line, text)
			}
		}
	})
}

func FuzzParseAmountSurvivesRoundTrip(f *testing.F) {
	for _, seed := range []string{"1,25,000.50", "1.250,5", "১২৫০", "١٬٢٥٠٫٥", "1 250", "-0.5", "1e3"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, cell string) {
		amount, err := csvfile.ParseAmount(cell)
		if err != nil {
			return
		}
		reparsed, err := csvfile.ParseAmount(amount.StringFixed(2))
		require.NoError(t, err)
		require.True(t, amount.Equal(reparsed), "%s became %s", amount, reparsed)
	})
}
