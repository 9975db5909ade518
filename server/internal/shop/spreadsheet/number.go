package spreadsheet

import (
	"regexp"
	"strings"
	"unicode"
)

// Digits in groups of three, or in lakh and crore, then an optional fraction.
var decimalPointNumber = regexp.MustCompile(`^(\d+|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?$`)

var (
	separatorSwapper        = strings.NewReplacer(",", ".", ".", ",")
	arabicSeparatorReplacer = strings.NewReplacer("٬", ",", "٫", ".")
)

// ParseNumber converts a formatted, non-negative number in ASCII digits, such as "৳ 1,250.50",
// to "1250.50". The table's own decimal mark comes first; the other applies only to text that is
// malformed with it.
func (table Table) ParseNumber(cell string) (number string, isValid bool) {
	text := strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.In(character, unicode.Sc, unicode.Cf) {
			return -1
		}
		return character
	}, cell)

	candidates := []string{text, separatorSwapper.Replace(text)}
	if table.UsesDecimalComma {
		candidates[0], candidates[1] = candidates[1], candidates[0]
	}
	for _, candidate := range candidates {
		candidate = arabicSeparatorReplacer.Replace(candidate)
		if decimalPointNumber.MatchString(candidate) {
			return strings.ReplaceAll(candidate, ",", ""), true
		}
	}
	return "", false
}
