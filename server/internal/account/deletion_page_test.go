package account_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"islamicallone/server/internal/apptest"
)

func submitForm(server *apptest.Server, form url.Values) apptest.Response {
	browser := server.NewGuest().WithHeader("Content-Type", "application/x-www-form-urlencoded")
	return browser.Post("/delete-account", strings.NewReader(form.Encode()))
}

func TestPageDeletesAccountWithCodeInBanglaDigits(t *testing.T) {
	server := apptest.NewServer(t)
	member := server.SignIn(email)
	submitForm(server, url.Values{"email": {email}}).RequireStatus(http.StatusOK)
	code := strings.Map(func(digit rune) rune { return '০' + digit - '0' }, server.ReadCode(email))

	submitForm(server, url.Values{"email": {email}, "code": {code}}).RequireStatus(http.StatusOK)

	member.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestPageKeepsAccountAfterIncorrectCode(t *testing.T) {
	server := apptest.NewServer(t)
	member := server.SignIn(email)
	submitForm(server, url.Values{"email": {email}})

	response := submitForm(server, url.Values{"email": {email}, "code": {""}})

	assert.Contains(t, string(response.RequireStatus(http.StatusBadRequest).Body), "That code isn’t right")
	member.Get("/me").RequireStatus(http.StatusOK)
}

func TestPageCreatesNoAccountForUnknownAddress(t *testing.T) {
	server := apptest.NewServer(t)
	submitForm(server, url.Values{"email": {email}})

	submitForm(server, url.Values{"email": {email}, "code": {server.ReadCode(email)}}).RequireStatus(http.StatusOK)

	assert.Zero(t, server.CountRows("users"))
}

func TestPageEscapesTypedAddress(t *testing.T) {
	response := submitForm(apptest.NewServer(t), url.Values{"email": {`"><b>`}})

	assert.Contains(t, string(response.Body), `value="&#34;&gt;&lt;b&gt;"`)
}

func TestPageFollowsBrowserLanguage(t *testing.T) {
	browser := apptest.NewServer(t).NewGuest().WithHeader("Accept-Language", "fr, ar-EG;q=0.8, en;q=0.5")

	assert.Contains(t, string(browser.Get("/delete-account").Body), `<html lang="ar" dir="rtl">`)
}
