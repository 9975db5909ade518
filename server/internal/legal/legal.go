// Package legal serves the privacy page and the terms of use. Both are model-written.
package legal

import (
	_ "embed"
	"encoding/json"
	"net/http"

	"github.com/go-chi/chi/v5"

	"islamicallone/server/internal/platform/language"
	"islamicallone/server/internal/platform/webpage"
)

var (
	//go:embed documents/privacy.json
	privacyJSON []byte
	//go:embed documents/terms.json
	termsJSON []byte
)

var pageTemplate = webpage.MustParse(`<h1>{{.Text.Title}}</h1>
{{range .Text.Sections}}<section><h2>{{.Heading}}</h2><p>{{.Text}}</p></section>{{end}}
<a href="mailto:{{.ContactEmail}}">{{.ContactEmail}}</a>`)

type document struct {
	Title    string
	Sections []struct{ Heading, Text string }
}

type page struct {
	Language     language.Code
	Text         document
	ContactEmail string
}

// RegisterPages adds GET /privacy and GET /terms.
func RegisterPages(router chi.Router, contactEmail string) {
	router.Get("/privacy", newPageHandler(privacyJSON, contactEmail))
	router.Get("/terms", newPageHandler(termsJSON, contactEmail))
}

func newPageHandler(documentJSON []byte, contactEmail string) http.HandlerFunc {
	var documents map[language.Code]document
	if err := json.Unmarshal(documentJSON, &documents); err != nil {
		panic(err)
	}
	return func(w http.ResponseWriter, r *http.Request) {
		code := webpage.SelectLanguage(r)
		pageTemplate.Render(w, http.StatusOK, page{Language: code, Text: documents[code], ContactEmail: contactEmail})
	}
}
