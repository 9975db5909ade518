package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/language"
)

func TestProfileRequiresSession(t *testing.T) {
	server := apptest.NewServer(t)

	server.NewGuest().Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestUpdateProfileKeepsOmittedFields(t *testing.T) {
	member := apptest.NewServer(t).SignInMember()
	member.Patch("/me", apptest.JSON{"displayName": "Test Member"}).RequireStatus(http.StatusOK)

	member.Patch("/me", apptest.JSON{"language": "bn"}).RequireStatus(http.StatusOK)

	user := apptest.Decode[auth.User](member.Get("/me"), http.StatusOK)
	assert.Equal(t, "Test Member", user.DisplayName)
	assert.Equal(t, language.Bangla, user.Language)
}

func TestUpdateProfileRemovesControlCharactersFromName(t *testing.T) {
	member := apptest.NewServer(t).SignInMember()

	response := member.Patch("/me", apptest.JSON{"displayName": " \u202eTest\n Mem\x00ber "})

	assert.Equal(t, "Test Member", apptest.Decode[auth.User](response, http.StatusOK).DisplayName)
}

func TestUpdateProfileRefusesInvalidInput(t *testing.T) {
	member := apptest.NewServer(t).SignInMember()

	for _, testCase := range []struct {
		body         apptest.JSON
		expectedCode string
	}{
		{apptest.JSON{"displayName": "  "}, "invalid_display_name"},
		{apptest.JSON{"displayName": strings.Repeat("অ", 51)}, "invalid_request"},
		{apptest.JSON{"language": "fr"}, "invalid_request"},
		{apptest.JSON{"role": "operator"}, "invalid_request"},
	} {
		member.Patch("/me", testCase.body).RequireError(http.StatusBadRequest, testCase.expectedCode)
	}
}
