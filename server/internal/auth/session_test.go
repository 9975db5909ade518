package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/httpapi"
)

const day = 24 * time.Hour

func addGuardedRoute(server *apptest.Server, guards ...httpapi.Guard) {
	router := server.Router
	for _, guard := range guards {
		router = router.With(guard.Middleware)
	}
	router.Get("/guarded", func(http.ResponseWriter, *http.Request) {})
}

func TestUnusedSessionExpiresAfterNinetyDays(t *testing.T) {
	server := apptest.NewServer(t)
	member := server.SignInMember()

	server.AdvanceClock(90 * day)

	member.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestUseRenewsSession(t *testing.T) {
	server := apptest.NewServer(t)
	member := server.SignInMember()
	server.AdvanceClock(89 * day)
	member.Get("/me")

	server.AdvanceClock(89 * day)

	member.Get("/me").RequireStatus(http.StatusOK)
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	server := apptest.NewServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireStatus(http.StatusUnauthorized)
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestCleanupDeletesOnlyExpiredRows(t *testing.T) {
	server := apptest.NewServer(t)
	receiveCode(server)
	server.SignInMember()
	server.AdvanceClock(90 * day)
	server.SignInMember()

	server.RunPeriodicJob("auth:delete-expired")

	assert.Equal(t, 1, server.CountRows("sessions"))
	assert.Zero(t, server.CountRows("sign_in_codes"))
	assert.Zero(t, server.CountRows("sign_in_counters"))
}

func TestRequireOperatorAdmitsOnlyOperators(t *testing.T) {
	server := apptest.NewServer(t)
	addGuardedRoute(server, server.Auth.RequireOperator())

	server.NewGuest().Get("/guarded").RequireError(http.StatusUnauthorized, "unauthorized")
	server.SignInMember().Get("/guarded").RequireError(http.StatusForbidden, "forbidden")
	server.SignInOperator().Get("/guarded").RequireStatus(http.StatusOK)
}

func TestAllowGuestRefusesOnlyInvalidToken(t *testing.T) {
	server := apptest.NewServer(t)
	addGuardedRoute(server, server.Auth.AllowGuest())

	server.NewGuest().Get("/guarded").RequireStatus(http.StatusOK)
	server.SignInMember().Get("/guarded").RequireStatus(http.StatusOK)
	server.NewGuest().WithHeader("Authorization", "Bearer unknown").Get("/guarded").RequireStatus(http.StatusUnauthorized)
}

func TestUserRateLimitCountsEachUserSeparately(t *testing.T) {
	server := apptest.NewServer(t)
	addGuardedRoute(server, server.Auth.RequireUser(), auth.LimitUserRate(1, time.Hour))
	member := server.SignInMember()
	member.Get("/guarded").RequireStatus(http.StatusOK)

	member.Get("/guarded").RequireError(http.StatusTooManyRequests, "rate_limited")
	server.SignInMember().Get("/guarded").RequireStatus(http.StatusOK)
}

func TestCreateOperatorPromotesExistingAccount(t *testing.T) {
	server := apptest.NewServer(t)
	member := server.SignIn(email)

	_, err := server.RunCommand("create-operator", email)

	require.NoError(t, err)
	assert.Equal(t, auth.RoleOperator, apptest.Decode[auth.User](member.Get("/me"), http.StatusOK).Role)
}
