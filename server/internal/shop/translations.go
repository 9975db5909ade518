package shop

import (
	"encoding/json"
	"fmt"

	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/platform/language"
)

// encodeTranslations returns a JSON object, and refuses a key that is not an interface language.
func encodeTranslations[Text any](location string, translations map[language.Code]Text) ([]byte, error) {
	if len(translations) == 0 {
		return []byte("{}"), nil
	}
	for code := range translations {
		if !code.IsSupported() {
			return nil, httpapi.NewBadRequestError(fmt.Sprintf("%s: expected keys among %v, got %q", location, language.All, code))
		}
	}
	return json.Marshal(translations)
}
