package shop

import (
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"

	"islamicallone/server/internal/platform/language"
)

var (
	// Latin accents, Arabic vowel marks and hamzas, tatweel, joiners, direction marks and apostrophes.
	ignoredCharacters = regexp.MustCompile(`[\x{300}-\x{36f}\x{64b}-\x{65f}\x{670}\x{640}\x{200c}-\x{200f}'’]`)
	// Letters that Unicode does not decompose, or that people type for one another.
	letterReplacer = strings.NewReplacer("ı", "i", "ٱ", "ا", "ة", "ه", "ى", "ي", "ی", "ي", "ک", "ك", "ী", "ি", "ূ", "ু", "ণ", "ন")
	likeEscaper    = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)

	orderNumberQuery = regexp.MustCompile(`^#\d+$`)
	phoneQuery       = regexp.MustCompile(`^[+(]*\d[\d ()-]*$`)
	phoneSeparators  = regexp.MustCompile(`[ ()-]`)
)

// normalizeSearchText folds case, accents, vowel marks and digits, for both a query and what it searches.
func normalizeSearchText(text string) string {
	folded := strings.ToLower(strings.Map(language.NormalizeDigit, norm.NFKD.String(text)))
	folded = letterReplacer.Replace(ignoredCharacters.ReplaceAllString(folded, ""))
	return strings.Join(strings.Fields(folded), " ")
}

// createWordPatterns returns a LIKE pattern for each word of query.
func createWordPatterns(query string) []string {
	patterns := []string{}
	for word := range strings.FieldsSeq(normalizeSearchText(query)) {
		patterns = append(patterns, "%"+likeEscaper.Replace(word)+"%")
	}
	return patterns
}

// createOrderPattern returns the LIKE pattern for orders.search_text, or "" for a blank query.
func createOrderPattern(query string) string {
	text := normalizeSearchText(query)
	switch {
	case text == "":
		return ""
	case orderNumberQuery.MatchString(text):
		return text + " %"
	case phoneQuery.MatchString(text):
		// A phone number is stored without separators, and a numeric tracking number with them.
		return "%" + phoneSeparators.ReplaceAllString(text, "%") + "%"
	default:
		return "%" + likeEscaper.Replace(text) + "%"
	}
}
