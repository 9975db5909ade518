package quran

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"islamicallone/server/internal/quran/queries"
)

var languagePattern = regexp.MustCompile(`^[a-z]{2,3}$`)

// Validate checks the fields that an operator supplies.
func (summary TranslationSummary) Validate() error {
	if err := validateID(summary.ID); err != nil {
		return err
	}
	if !languagePattern.MatchString(summary.Language) {
		return fmt.Errorf("language must be an ISO 639 code such as en, got %q", summary.Language)
	}
	for _, value := range []string{summary.Title, summary.Credit, summary.Version} {
		if strings.TrimSpace(value) == "" {
			return fmt.Errorf("title, credit and version must not be empty, got %q, %q and %q", summary.Title, summary.Credit, summary.Version)
		}
	}
	return nil
}

// ImportTranslation stores the text unmodified, in place of any earlier version.
// It stores nothing unless ayahs holds each ayah exactly once.
func (service *Service) ImportTranslation(ctx context.Context, summary TranslationSummary, ayahs []TranslatedAyah) error {
	if err := summary.Validate(); err != nil {
		return err
	}
	ayahByReference, err := indexAyahs(ayahs)
	if err != nil {
		return err
	}

	row := queries.UpsertTranslationParams{
		ID: summary.ID, Language: summary.Language, Title: summary.Title, Credit: summary.Credit, Version: summary.Version,
	}
	var missing []Reference
	for _, reference := range ListReferences(ListSurahs()...) {
		ayah := ayahByReference[reference]
		if strings.TrimSpace(ayah.Text) == "" {
			missing = append(missing, reference)
		}
		row.Texts = append(row.Texts, ayah.Text)
		row.Footnotes = append(row.Footnotes, ayah.Footnotes)
		row.SizeBytes += int32(len(ayah.Text) + len(ayah.Footnotes))
	}
	if len(missing) > 0 {
		return fmt.Errorf("translation %s has no text for %d of %d ayahs: %s", summary.ID, len(missing), len(row.Texts), FormatReferences(missing))
	}
	if err := service.queries.UpsertTranslation(ctx, row); err != nil {
		return fmt.Errorf("save translation %s: %w", summary.ID, err)
	}
	return nil
}

func indexAyahs(ayahs []TranslatedAyah) (map[Reference]TranslatedAyah, error) {
	ayahByReference := make(map[Reference]TranslatedAyah, len(ayahs))
	for _, ayah := range ayahs {
		if !ayah.isValid() {
			return nil, fmt.Errorf("ayah %s does not exist", ayah.Reference)
		}
		// PostgreSQL's text type cannot hold it.
		if strings.ContainsRune(ayah.Text+ayah.Footnotes, 0) {
			return nil, fmt.Errorf("ayah %s contains a NUL character", ayah.Reference)
		}
		if _, isDuplicate := ayahByReference[ayah.Reference]; isDuplicate {
			return nil, fmt.Errorf("ayah %s occurs more than once", ayah.Reference)
		}
		ayahByReference[ayah.Reference] = ayah
	}
	return ayahByReference, nil
}
