package shop

import (
	"context"
	"regexp"
	"strings"

	"github.com/jackc/pgx/v5"
	"golang.org/x/text/unicode/norm"

	"islamicallone/server/internal/platform/language"
	"islamicallone/server/internal/shop/queries"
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

// findLongestPattern returns the pattern that is likely to match the fewest rows, or "" if there is none.
func findLongestPattern(patterns []string) string {
	var longest string
	for _, pattern := range patterns {
		if len(pattern) > len(longest) {
			longest = pattern
		}
	}
	return longest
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

// runWithCustomPlans has PostgreSQL plan each query of runQueries for its arguments.
func (service *Service) runWithCustomPlans(ctx context.Context, runQueries func(*queries.Queries) error) error {
	return pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		if err := txQueries.ForceCustomPlans(ctx); err != nil {
			return err
		}
		return runQueries(txQueries)
	})
}
