package admin_test

import (
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/admin"
	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/auth"
)

var pathParameter = regexp.MustCompile(`\{\w+\}`)

func listOperatorOperations(t *testing.T, server *apptest.Server) []*huma.Operation {
	operations := slices.DeleteFunc(server.ListOperations(), func(operation *huma.Operation) bool {
		return !strings.HasPrefix(operation.Path, admin.RoutePrefix)
	})
	require.NotEmpty(t, operations)
	return operations
}

func createConsoleSession(server *apptest.Server, browser *apptest.Client, email string) apptest.Response {
	server.NewGuest().Post("/auth/request-code", apptest.JSON{"email": email}).RequireStatus(http.StatusNoContent)
	return browser.Post("/auth/console-session", apptest.JSON{"email": email, "code": server.ReadCode(email)})
}

func signInWithCookie(t *testing.T, server *apptest.Server) (*apptest.Client, *http.Cookie) {
	response := createConsoleSession(server, server.NewGuest(), server.SignInOperator().User.Email).RequireStatus(http.StatusOK)
	cookie, err := http.ParseSetCookie(response.Header.Get("Set-Cookie"))
	require.NoError(t, err)
	assert.NotContains(t, string(response.Body), cookie.Value)
	return server.NewGuest().WithHeader("Cookie", cookie.Name+"="+cookie.Value), cookie
}

func TestEveryOperatorRouteRefusesGuestsAndMembers(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	guest, member, operator := server.NewGuest(), server.SignInMember(), server.SignInOperator()

	for _, operation := range listOperatorOperations(t, server) {
		name, path := operation.Method+" "+operation.Path, pathParameter.ReplaceAllString(operation.Path, uuid.NewString())
		assert.NotEmpty(t, operation.Security, name)
		assert.Equal(t, http.StatusUnauthorized, guest.Send(operation.Method, path, nil).Status, name)
		assert.Equal(t, http.StatusForbidden, member.Send(operation.Method, path, nil).Status, name)
		assert.NotContains(t, []int{http.StatusUnauthorized, http.StatusForbidden}, operator.Send(operation.Method, path, nil).Status, name)
	}
}

func TestEveryOperatorWriteRefusesAnotherOrigin(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	browser, _ := signInWithCookie(t, server)

	for _, operation := range listOperatorOperations(t, server) {
		if operation.Method == http.MethodGet {
			continue
		}
		path := pathParameter.ReplaceAllString(operation.Path, uuid.NewString())
		for header, value := range map[string]string{"Sec-Fetch-Site": "same-site", "Origin": "https://other.example"} {
			browser.WithHeader(header, value).Send(operation.Method, path, nil).RequireError(http.StatusForbidden, "cross_site_request")
		}
	}
}

func TestCookieIsHiddenFromScriptsAndOtherSites(t *testing.T) {
	t.Parallel()
	_, cookie := signInWithCookie(t, apptest.NewServer(t))

	assert.True(t, cookie.HttpOnly)
	assert.True(t, cookie.Secure)
	assert.Equal(t, http.SameSiteStrictMode, cookie.SameSite)
}

func TestCookieIdentifiesTheOperator(t *testing.T) {
	t.Parallel()
	browser, _ := signInWithCookie(t, apptest.NewServer(t))

	user := apptest.Decode[auth.User](browser.Get("/admin/me"), http.StatusOK)

	assert.Equal(t, auth.RoleOperator, user.Role)
}

func TestOperatorResponsesAreNotCached(t *testing.T) {
	t.Parallel()

	response := apptest.NewServer(t).SignInOperator().Get("/admin/me").RequireStatus(http.StatusOK)

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestCookieIsIgnoredOutsideOperatorRoutes(t *testing.T) {
	t.Parallel()
	browser, _ := signInWithCookie(t, apptest.NewServer(t))

	browser.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestSignOutRevokesTheCookie(t *testing.T) {
	t.Parallel()
	browser, _ := signInWithCookie(t, apptest.NewServer(t))

	response := browser.Delete("/auth/console-session").RequireStatus(http.StatusNoContent)

	assert.Contains(t, response.Header.Get("Set-Cookie"), "Max-Age=0")
	browser.Get("/admin/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestOnlyOperatorsReceiveACookie(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	for _, email := range []string{server.SignInMember().User.Email, "unknown@example.com"} {
		response := createConsoleSession(server, server.NewGuest(), email)

		response.RequireError(http.StatusForbidden, "forbidden")
		assert.Empty(t, response.Header.Get("Set-Cookie"))
	}
	assert.Zero(t, server.CountRows("users WHERE email = 'unknown@example.com'"))
}

func TestSuspendedOperatorCannotSignIn(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	suspended := server.SignInOperator().User
	server.SignInOperator().Put("/admin/suspensions/"+suspended.ID.String(), nil).RequireStatus(http.StatusNoContent)

	createConsoleSession(server, server.NewGuest(), suspended.Email).RequireError(http.StatusForbidden, "account_suspended")
}

func TestSignInRefusesAnotherOrigin(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	browser := server.NewGuest().WithHeader("Sec-Fetch-Site", "cross-site")

	createConsoleSession(server, browser, server.SignInOperator().User.Email).RequireError(http.StatusForbidden, "cross_site_request")
}
