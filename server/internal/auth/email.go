package auth

import (
	"net/http"
	"net/mail"
	"strings"

	"islamicallone/server/internal/platform/httpapi"
)

// maxEmailLength is the limit of RFC 5321.
const maxEmailLength = 254

var errInvalidEmail = httpapi.NewError(http.StatusBadRequest, "invalid_email", "email must be an address such as name@example.com")

// NormalizeEmail trims and lower-cases an address, and refuses anything but a bare address.
func NormalizeEmail(text string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(text))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || len(email) > maxEmailLength {
		return "", errInvalidEmail
	}
	if _, domain, _ := strings.Cut(email, "@"); !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", errInvalidEmail
	}
	return email, nil
}
