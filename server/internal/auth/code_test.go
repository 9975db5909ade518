package auth_test

import (
	"errors"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/auth"
)

const email = "member@example.com"

func requestCode(server *apptest.Server, address string) apptest.Response {
	return server.NewGuest().Post("/auth/request-code", apptest.JSON{"email": address})
}

func verifyCode(server *apptest.Server, address, code string) apptest.Response {
	return server.NewGuest().Post("/auth/verify-code", apptest.JSON{"email": address, "code": code})
}

func receiveCode(server *apptest.Server) string {
	requestCode(server, email).RequireStatus(http.StatusNoContent)
	return server.ReadCode(email)
}

func getIncorrectCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func enterIncorrectCodes(server *apptest.Server, code string, attemptCount int) {
	for range attemptCount {
		verifyCode(server, email, getIncorrectCode(code)).RequireError(http.StatusBadRequest, "incorrect_code")
	}
}

// countConcurrentMatches sends 20 requests at once and counts the responses that match.
func countConcurrentMatches(sendAndMatch func() bool) int {
	var matchCount atomic.Int32
	var group sync.WaitGroup
	for range 20 {
		group.Go(func() {
			if sendAndMatch() {
				matchCount.Add(1)
			}
		})
	}
	group.Wait()
	return int(matchCount.Load())
}

func TestEmailedCodeOpensSession(t *testing.T) {
	server := apptest.NewServer(t)

	session := apptest.Decode[auth.Session](verifyCode(server, email, receiveCode(server)), http.StatusOK)

	response := server.NewGuest().WithHeader("Authorization", "Bearer "+session.Token).Get("/me")
	assert.Equal(t, email, apptest.Decode[auth.User](response, http.StatusOK).Email)
}

func TestAddressIsTrimmedAndCaseFolded(t *testing.T) {
	server := apptest.NewServer(t)
	member := server.SignIn(email)
	requestCode(server, " Member@Example.COM ")

	response := verifyCode(server, "MEMBER@example.com", server.ReadCode(email))

	assert.Equal(t, member.User.ID, apptest.Decode[auth.Session](response, http.StatusOK).User.ID)
}

func TestInvalidAddressIsRefused(t *testing.T) {
	server := apptest.NewServer(t)

	for _, address := range []string{"", "member", "member@localhost", "Name <a@example.com>", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"} {
		requestCode(server, address).RequireError(http.StatusBadRequest, "invalid_email")
	}
}

func TestKnownAndUnknownAddressesGetSameReply(t *testing.T) {
	server := apptest.NewServer(t)
	server.SignIn(email)

	known, unknown := requestCode(server, email), requestCode(server, "unknown@example.com")

	assert.Equal(t, known.Status, unknown.Status)
	assert.Equal(t, known.Body, unknown.Body)
}

func TestEmailIsInRequestedLanguage(t *testing.T) {
	server := apptest.NewServer(t)

	for language, expectedText := range map[string]string{"en": "Your code", "bn": "আপনার কোড", "ar": "رمزك", "tr": "Kodunuz"} {
		address := language + "@example.com"
		server.NewGuest().Post("/auth/request-code", apptest.JSON{"email": address, "language": language})

		assert.Contains(t, server.Mailbox.ListMessages(address)[0].Body, expectedText)
		assert.Len(t, server.ReadCode(address), 6)
	}
}

func TestMailFailureIsReported(t *testing.T) {
	server := apptest.NewServer(t)
	server.Mailbox.SetFailure(errors.New("simulated failure"))

	requestCode(server, email).RequireError(http.StatusServiceUnavailable, "mail_unavailable")
}

func TestCodeLastsTenMinutes(t *testing.T) {
	server := apptest.NewServer(t)

	for age, expectedStatus := range map[time.Duration]int{9 * time.Minute: http.StatusOK, 10 * time.Minute: http.StatusBadRequest} {
		code := receiveCode(server)
		server.AdvanceClock(age)

		verifyCode(server, email, code).RequireStatus(expectedStatus)
	}
}

func TestCodeOpensNoOtherAccount(t *testing.T) {
	server := apptest.NewServer(t)

	verifyCode(server, "other@example.com", receiveCode(server)).RequireError(http.StatusBadRequest, "code_expired")
}

func TestConcurrentRequestsUseCodeOnce(t *testing.T) {
	server := apptest.NewServer(t)
	code := receiveCode(server)

	successCount := countConcurrentMatches(func() bool { return verifyCode(server, email, code).Status == http.StatusOK })

	assert.Equal(t, 1, successCount)
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	server := apptest.NewServer(t)

	for failureCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		code := receiveCode(server)
		enterIncorrectCodes(server, code, failureCount)

		verifyCode(server, email, code).RequireStatus(expectedStatus)
	}
}

func TestConcurrentGuessesGetFiveAttempts(t *testing.T) {
	server := apptest.NewServer(t)
	incorrectCode := getIncorrectCode(receiveCode(server))

	attemptCount := countConcurrentMatches(func() bool {
		return apptest.Decode[apptest.JSON](verifyCode(server, email, incorrectCode), http.StatusBadRequest)["code"] == "incorrect_code"
	})

	assert.Equal(t, 5, attemptCount)
}

func TestAddressGetsFiveCodesAnHour(t *testing.T) {
	server := apptest.NewServer(t)
	for range 5 {
		receiveCode(server)
	}

	requestCode(server, email).RequireError(http.StatusTooManyRequests, "too_many_codes")
	server.AdvanceClock(time.Hour)
	requestCode(server, email).RequireStatus(http.StatusNoContent)
}

func TestLimitOfOneAddressDoesNotApplyToOthersOnSameIP(t *testing.T) {
	server := apptest.NewServer(t)
	for range 10 {
		requestCode(server, email)
	}

	requestCode(server, "other@example.com").RequireStatus(http.StatusNoContent)
}

func TestTwentyFailuresLockAddressForADay(t *testing.T) {
	server := apptest.NewServer(t)
	for range 4 {
		enterIncorrectCodes(server, receiveCode(server), 5)
	}

	server.AdvanceClock(23 * time.Hour)
	requestCode(server, email).RequireError(http.StatusTooManyRequests, "sign_in_locked")
	server.AdvanceClock(time.Hour)
	verifyCode(server, email, receiveCode(server)).RequireStatus(http.StatusOK)
}

func TestCodeAndTokenAreStoredHashed(t *testing.T) {
	server := apptest.NewServer(t)
	code, token := receiveCode(server), server.SignIn(email).Token

	assert.Equal(t, 1, server.CountRows("sign_in_codes WHERE position($1 IN code_hash) = 0 AND code_hash <> sha256($1)", []byte(code)))
	assert.Equal(t, 1, server.CountRows("sessions WHERE token_hash = sha256($1)", []byte(token)))
}

func TestLogsHoldNoAddressCodeOrToken(t *testing.T) {
	server := apptest.NewServer(t)
	code := receiveCode(server)
	token := apptest.Decode[auth.Session](verifyCode(server, email, code), http.StatusOK).Token
	server.NewGuest().WithHeader("Authorization", "Bearer "+token).Get("/me")

	logs := server.ReadLogs()

	assert.Contains(t, logs, "POST /auth/verify-code")
	assert.NotContains(t, logs, email)
	assert.NotRegexp(t, `[ ="]`+code, logs)
	assert.NotContains(t, logs, token)
}
