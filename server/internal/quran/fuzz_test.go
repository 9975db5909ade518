package quran_test

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/quran"
)

func FuzzParseTranslationReturnsUTF8Text(f *testing.F) {
	f.Add([]byte(`{"result":[{"sura":"1","aya":"1","translation":"Text[1]","footnotes":"[1] Note"}]}`))
	f.Add([]byte("\ufeff" + `[{"chapter":114,"verse":6,"text":"\ud800"}]`))
	f.Fuzz(func(t *testing.T, data []byte) {
		ayahs, _ := quran.ParseTranslation(data)
		for _, ayah := range ayahs {
			require.True(t, utf8.ValidString(ayah.Text) && utf8.ValidString(ayah.Footnotes), "ayah %s", ayah.Reference)
		}
	})
}

func FuzzParseSurahsReturnsAscendingSurahs(f *testing.F) {
	f.Add("1,78-114")
	f.Add(" 2 - 5 ,3,-1")
	f.Fuzz(func(t *testing.T, list string) {
		surahs, _ := quran.ParseSurahs(list)
		require.IsIncreasing(t, surahs)
		require.Subset(t, quran.ListSurahs(), surahs)
	})
}
