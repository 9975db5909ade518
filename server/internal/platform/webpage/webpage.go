// Package webpage renders the server's public pages in one layout.
package webpage

import (
	_ "embed"
	"html/template"
	"net/http"

	textlanguage "golang.org/x/text/language"

	"islamicallone/server/internal/platform/language"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'"

//go:embed layout.html
var layoutSource string

// Template is the layout around one page's content.
type Template struct {
	layout *template.Template
}

// MustParse panics if contentSource is not a valid template.
func MustParse(contentSource string) Template {
	layout := template.Must(template.New("layout").Parse(layoutSource))
	template.Must(layout.New("content").Parse(contentSource))
	return Template{layout: layout}
}

// Render writes the page. The layout reads data.Language and data.Text.Title.
func (page Template) Render(w http.ResponseWriter, status int, data any) {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", contentSecurityPolicy)
	w.Header().Set("Cache-Control", "no-store")
	w.WriteHeader(status)
	// The status is sent already, so an error can only mean that the client is gone.
	_ = page.layout.Execute(w, data)
}

// SelectLanguage prefers the lang parameter, then the browser's languages.
func SelectLanguage(r *http.Request) language.Code {
	if code := language.Code(r.URL.Query().Get("lang")); code.IsSupported() {
		return code
	}
	// A malformed header gives no tags.
	tags, _, _ := textlanguage.ParseAcceptLanguage(r.Header.Get("Accept-Language"))
	for _, tag := range tags {
		base, _ := tag.Base()
		if code := language.Code(base.String()); code.IsSupported() {
			return code
		}
	}
	return language.English
}
