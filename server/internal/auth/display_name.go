package auth

import (
	"net/http"
	"strings"
	"unicode"

	"islamicallone/server/internal/platform/httpapi"
)

var errInvalidDisplayName = httpapi.NewError(http.StatusBadRequest, "invalid_display_name", "displayName must contain a letter or a digit")

// normalizeDisplayName collapses white space and removes the control characters that could reorder the text around a name.
func normalizeDisplayName(text string) (string, error) {
	withoutControls := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Bidi_Control) && !unicode.IsSpace(character) {
			return -1
		}
		return character
	}, text)
	displayName := strings.Join(strings.Fields(withoutControls), " ")
	if !strings.ContainsFunc(displayName, func(character rune) bool { return unicode.In(character, unicode.Letter, unicode.Digit) }) {
		return "", errInvalidDisplayName
	}
	return displayName, nil
}
