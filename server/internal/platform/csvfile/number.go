package csvfile

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/shopspring/decimal"
)

var (
	plainNumber = regexp.MustCompile(`^[+-]?(\d+|\d*[.,]\d+)([eE][+-]?\d{1,2})?$`)
	// Groups of two digits are the South Asian notation, as in 1,25,000.50.
	commaGroupedNumber = regexp.MustCompile(`^[+-]?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d+)?$`)
	pointGroupedNumber = regexp.MustCompile(`^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d+)?$`)
	// A space, an apostrophe and the Arabic thousands separator never mark decimals.
	neutralGroupSeparator = regexp.MustCompile(`[\p{Zs}'’٬](\d{3})`)
)

// ParseDecimal parses a number without grouping separators, such as a coordinate.
// Its decimal separator is a point or a comma, and its digits are Latin, Bangla or Arabic.
func ParseDecimal(cell string) (decimal.Decimal, error) {
	text := strings.Map(normalizeNumberCharacter, cell)
	if !plainNumber.MatchString(text) {
		return decimal.Zero, fmt.Errorf("expected a number, got %q", cell)
	}
	return decimal.NewFromString(strings.Replace(text, ",", ".", 1))
}

// ParseAmount parses a price or a count, which has at most two decimal places.
// A separator before three digits is therefore a grouping separator: "1.250" and "1,250" are both 1250.
func ParseAmount(cell string) (decimal.Decimal, error) {
	text := neutralGroupSeparator.ReplaceAllString(strings.Map(normalizeNumberCharacter, cell), "$1")
	switch {
	case commaGroupedNumber.MatchString(text):
		text = strings.ReplaceAll(text, ",", "")
	case pointGroupedNumber.MatchString(text):
		text = strings.ReplaceAll(text, ".", "")
	}
	amount, err := ParseDecimal(text)
	// A spreadsheet writes an exponent only after it has dropped digits.
	if err != nil || strings.ContainsAny(text, "eE") || !amount.Equal(amount.Round(2)) {
		return decimal.Zero, fmt.Errorf("expected a number with at most 2 decimal places, got %q", cell)
	}
	return amount, nil
}

func normalizeNumberCharacter(character rune) rune {
	for _, zero := range []rune{'০', '٠', '۰'} {
		if character >= zero && character <= zero+9 {
			return '0' + character - zero
		}
	}
	switch character {
	case '٫':
		return '.'
	case '−':
		return '-'
	default:
		return character
	}
}
