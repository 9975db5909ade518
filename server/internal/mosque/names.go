package mosque

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

type nameComparison int

const (
	// namesIncomparable means that a name is missing, generic or not in Latin script, as the bundled names are.
	namesIncomparable nameComparison = iota
	namesSimilar
	namesDifferent
)

// stemLength lets spellings such as "Mukarram" and "Mukaram" match.
const stemLength = 5

var genericWords = strings.Fields(`
	mosque masjid mosjid masjeed moshjid mescit mescidi cami camii jame jami jamia jamme
	islamic muslim centre center central cultural the and bin ibn pasa shahi`)

func compareNames(first, second string) nameComparison {
	firstStems, secondStems := listStems(first), listStems(second)
	switch {
	case len(firstStems) == 0 || len(secondStems) == 0:
		return namesIncomparable
	case slices.ContainsFunc(firstStems, func(stem string) bool { return slices.Contains(secondStems, stem) }):
		return namesSimilar
	default:
		return namesDifferent
	}
}

// listStems returns the start of each distinctive Latin word of name, in lower case and without accents.
func listStems(name string) []string {
	latinText := strings.Map(func(character rune) rune {
		switch {
		case unicode.Is(unicode.Mn, character):
			return -1
		case character == 'ı':
			return 'i'
		case character >= 'a' && character <= 'z':
			return character
		default:
			return ' '
		}
	}, strings.ToLower(norm.NFD.String(name)))

	var stems []string
	for word := range strings.FieldsSeq(latinText) {
		if len(word) > 2 && !slices.Contains(genericWords, word) {
			stems = append(stems, word[:min(len(word), stemLength)])
		}
	}
	return stems
}
