package legal_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/platform/language"
)

func TestPagesHaveEverySectionInEveryLanguage(t *testing.T) {
	guest := apptest.NewServer(t).NewGuest()

	for path, expectedSectionCount := range map[string]int{"/privacy": 7, "/terms": 3} {
		for _, code := range language.All {
			body := string(guest.Get(path + "?lang=" + string(code)).Body)
			assert.Equal(t, expectedSectionCount, strings.Count(body, "<section>"), "%s in %s", path, code)
		}
	}
}

func TestPrivacyPageIsRightToLeftInArabic(t *testing.T) {
	response := apptest.NewServer(t).NewGuest().Get("/privacy?lang=ar")

	assert.Contains(t, string(response.Body), `<html lang="ar" dir="rtl">`)
}
