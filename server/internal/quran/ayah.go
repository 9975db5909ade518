package quran

import (
	"fmt"
	"slices"
	"strconv"
	"strings"
)

// SurahCount is the number of surahs in the Quran.
const SurahCount = 114

// ayahCounts is by surah, in the Kufan numbering that the app's text uses.
var ayahCounts = [SurahCount]int{
	7, 286, 200, 176, 120, 165, 206, 75, 129, 109, 123, 111, 43, 52, 99, 128, 111, 110, 98,
	135, 112, 78, 118, 64, 77, 227, 93, 88, 69, 60, 34, 30, 73, 54, 45, 83, 182, 88,
	75, 85, 54, 53, 89, 59, 37, 35, 38, 29, 18, 45, 60, 49, 62, 55, 78, 96, 29,
	22, 24, 13, 14, 11, 11, 18, 12, 12, 30, 52, 52, 44, 28, 28, 20, 56, 40, 31,
	50, 40, 46, 42, 29, 19, 36, 25, 22, 17, 19, 26, 30, 20, 15, 21, 11, 8, 8,
	19, 5, 8, 8, 11, 11, 8, 3, 9, 5, 4, 7, 3, 6, 3, 5, 4, 5, 6,
}

// Reference identifies an ayah.
type Reference struct {
	Surah int
	Ayah  int
}

func (reference Reference) String() string {
	return fmt.Sprintf("%d:%d", reference.Surah, reference.Ayah)
}

// FileName pads both numbers to three digits, so that 1:11 and 11:1 differ.
func (reference Reference) FileName() string {
	return fmt.Sprintf("%03d%03d.mp3", reference.Surah, reference.Ayah)
}

func (reference Reference) isValid() bool {
	return isValidSurah(reference.Surah) && reference.Ayah >= 1 && reference.Ayah <= ayahCounts[reference.Surah-1]
}

func isValidSurah(surah int) bool {
	return surah >= 1 && surah <= SurahCount
}

// ListSurahs returns the numbers 1 to 114.
func ListSurahs() []int {
	surahs := make([]int, SurahCount)
	for index := range surahs {
		surahs[index] = index + 1
	}
	return surahs
}

// ListReferences returns every ayah of surahs, in order.
func ListReferences(surahs ...int) []Reference {
	var references []Reference
	for _, surah := range surahs {
		for index := range ayahCounts[surah-1] {
			references = append(references, Reference{Surah: surah, Ayah: index + 1})
		}
	}
	return references
}

// ParseSurahs reads a list of numbers and ranges, such as "1,78-114".
func ParseSurahs(list string) ([]int, error) {
	var surahs []int
	for part := range strings.SplitSeq(list, ",") {
		firstText, lastText, isRange := strings.Cut(part, "-")
		if !isRange {
			lastText = firstText
		}
		first, firstErr := strconv.Atoi(strings.TrimSpace(firstText))
		last, lastErr := strconv.Atoi(strings.TrimSpace(lastText))
		if firstErr != nil || lastErr != nil || !isValidSurah(first) || !isValidSurah(last) || first > last {
			return nil, fmt.Errorf("surahs must be numbers or ascending ranges from 1 to %d, got %q", SurahCount, part)
		}
		surahs = append(surahs, ListSurahs()[first-1:last]...)
	}
	slices.Sort(surahs)
	return slices.Compact(surahs), nil
}

// FormatReferences joins sorted references, and collapses consecutive ayahs: "2:1-5, 3:7".
func FormatReferences(references []Reference) string {
	var parts []string
	for start := 0; start < len(references); {
		end := start
		for end+1 < len(references) && references[end+1] == (Reference{Surah: references[end].Surah, Ayah: references[end].Ayah + 1}) {
			end++
		}
		part := references[start].String()
		if end > start {
			part += "-" + strconv.Itoa(references[end].Ayah)
		}
		parts = append(parts, part)
		start = end + 1
	}
	return strings.Join(parts, ", ")
}
