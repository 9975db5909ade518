package feed

import (
	"fmt"
	"strings"

	"islamicallone/server/internal/platform/language"
)

// maxExcerptLength is in characters. It keeps a notice far below the 4 KB that a push message may have.
const maxExcerptLength = 180

// Each named headline is a format string for the commenter's name.
var headlinesByLanguage = map[language.Code]struct{ named, unnamed string }{
	language.English: {"%s commented on your post", "New comment on your post"},
	language.Bangla:  {"%s আপনার পোস্টে মন্তব্য করেছেন", "আপনার পোস্টে নতুন মন্তব্য"},
	language.Arabic:  {"تعليق جديد على منشورك من %s", "تعليق جديد على منشورك"},
	language.Turkish: {"%s gönderinize yorum yaptı", "Gönderinize yeni bir yorum geldi"},
}

// FormatHeadline describes the comment to the post's author in one line.
func (notice CommentNotice) FormatHeadline(code language.Code) string {
	if notice.CommenterName == "" {
		return headlinesByLanguage[code].unnamed
	}
	return fmt.Sprintf(headlinesByLanguage[code].named, notice.CommenterName)
}

// FormatExcerpt returns the start of the comment, on one line.
func (notice CommentNotice) FormatExcerpt() string {
	characters := []rune(strings.Join(strings.Fields(notice.Text), " "))
	if len(characters) <= maxExcerptLength {
		return string(characters)
	}
	return string(characters[:maxExcerptLength]) + "…"
}
