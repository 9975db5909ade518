package quran

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strconv"
	"unicode/utf8"
)

// TranslatedAyah is one row of a translation.
type TranslatedAyah struct {
	Reference
	Text      string
	Footnotes string
}

// translationRow has QuranEnc's field names, and those of the common chapter-and-verse format.
// json.Number also accepts the quoted numbers that QuranEnc sends.
type translationRow struct {
	Sura        json.Number `json:"sura"`
	Aya         json.Number `json:"aya"`
	Translation string      `json:"translation"`
	Chapter     json.Number `json:"chapter"`
	Verse       json.Number `json:"verse"`
	Text        string      `json:"text"`
	Footnotes   string      `json:"footnotes"`
}

// ParseTranslation reads a JSON array of rows, or an object whose values are such arrays.
func ParseTranslation(data []byte) ([]TranslatedAyah, error) {
	data = bytes.TrimSpace(bytes.TrimPrefix(data, []byte("\ufeff")))
	// encoding/json would replace the invalid bytes without an error.
	if !utf8.Valid(data) {
		return nil, errors.New("translation must be encoded as UTF-8")
	}
	rows, err := decodeRows(data)
	if err != nil {
		return nil, fmt.Errorf("translation must be a JSON array of rows, or an object of such arrays: %w", err)
	}

	ayahs := make([]TranslatedAyah, len(rows))
	for index, row := range rows {
		surahText, ayahText := cmp.Or(row.Sura, row.Chapter).String(), cmp.Or(row.Aya, row.Verse).String()
		surah, surahErr := strconv.Atoi(surahText)
		ayah, ayahErr := strconv.Atoi(ayahText)
		if surahErr != nil || ayahErr != nil {
			return nil, fmt.Errorf("a row must have integer sura and aya, or chapter and verse, got %q and %q", surahText, ayahText)
		}
		ayahs[index] = TranslatedAyah{
			Reference: Reference{Surah: surah, Ayah: ayah},
			Text:      cmp.Or(row.Translation, row.Text),
			Footnotes: row.Footnotes,
		}
	}
	return ayahs, nil
}

func decodeRows(data []byte) ([]translationRow, error) {
	if bytes.HasPrefix(data, []byte("[")) {
		var rows []translationRow
		err := json.Unmarshal(data, &rows)
		return rows, err
	}
	var rowGroups map[string][]translationRow
	if err := json.Unmarshal(data, &rowGroups); err != nil {
		return nil, err
	}
	return slices.Concat(slices.Collect(maps.Values(rowGroups))...), nil
}
