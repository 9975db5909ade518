package quran

import (
	"context"
	"encoding/json"
	"fmt"
	"net/url"
	"slices"
)

// QuranEncURL is the base of QuranEnc's API.
const QuranEncURL = "https://quranenc.com/api/v1"

// quranEncCredit is the attribution that QuranEnc's terms require, beside the version.
const quranEncCredit = "QuranEnc.com"

type quranEncEntry struct {
	Key      string `json:"key"`
	Language string `json:"language_iso_code"`
	Title    string `json:"title"`
	Version  string `json:"version"`
}

// FetchQuranEncSummary returns the catalogue's entry for key. Its fields are empty if key is not listed.
func FetchQuranEncSummary(ctx context.Context, baseURL, key string) (TranslationSummary, error) {
	summary := TranslationSummary{ID: key, Credit: quranEncCredit}
	body, err := downloadFile(ctx, baseURL+"/translations/list")
	if err != nil {
		return summary, err
	}
	var catalogue struct {
		Translations []quranEncEntry `json:"translations"`
	}
	if err := json.Unmarshal(body, &catalogue); err != nil {
		return summary, fmt.Errorf("decode the QuranEnc catalogue: %w", err)
	}
	if index := slices.IndexFunc(catalogue.Translations, func(entry quranEncEntry) bool { return entry.Key == key }); index >= 0 {
		entry := catalogue.Translations[index]
		summary.Language, summary.Title, summary.Version = entry.Language, entry.Title, entry.Version
	}
	return summary, nil
}

// FetchQuranEncAyahs downloads a translation, one surah at a time.
func FetchQuranEncAyahs(ctx context.Context, baseURL, key string) ([]TranslatedAyah, error) {
	var ayahs []TranslatedAyah
	for _, surah := range ListSurahs() {
		body, err := downloadFile(ctx, fmt.Sprintf("%s/translation/sura/%s/%d", baseURL, url.PathEscape(key), surah))
		if err != nil {
			return nil, err
		}
		surahAyahs, err := ParseTranslation(body)
		if err != nil {
			return nil, fmt.Errorf("surah %d of %s: %w", surah, key, err)
		}
		ayahs = append(ayahs, surahAyahs...)
	}
	return ayahs, nil
}
