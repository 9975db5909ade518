package account_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/account"
	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/auth"
)

const email = "member@example.com"

func deleteAccount(client *apptest.Client) {
	client.Delete("/me").RequireStatus(http.StatusNoContent)
}

func suspendUser(t *testing.T, server *apptest.Server, userID uuid.UUID) {
	t.Helper()
	require.NoError(t, pgx.BeginFunc(t.Context(), server.Pool, func(tx pgx.Tx) error {
		return server.Auth.SuspendUser(t.Context(), tx, userID)
	}))
}

func TestDeletionEndsEverySession(t *testing.T) {
	server := apptest.NewServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	deleteAccount(phone)

	tablet.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestErasureDeletesOnlyThatUser(t *testing.T) {
	server := apptest.NewServer(t)
	member, otherMember := server.SignInMember(), server.SignInMember()

	deleteAccount(member)
	server.DrainJobs()

	assert.Equal(t, 1, server.CountRows("users"))
	otherMember.Get("/me").RequireStatus(http.StatusOK)
}

func TestSweepErasesUserWhoseJobWasLost(t *testing.T) {
	server := apptest.NewServer(t)
	deleteAccount(server.SignInMember())
	_, err := server.Pool.Exec(t.Context(), "DELETE FROM job_outbox")
	require.NoError(t, err)

	server.RunPeriodicJob(account.SweepJob)

	assert.Zero(t, server.CountRows("users"))
}

func TestDeferredErasureKeepsBlankUserUntilLaterSweep(t *testing.T) {
	server := apptest.NewServer(t)
	result := auth.ErrErasureDeferred
	server.Account.OnErasure(func(context.Context, auth.DeletionRequest) error { return result })
	deleteAccount(server.SignInMember())

	server.DrainJobs()
	assert.Equal(t, 1, server.CountRows("users WHERE email = '' AND display_name = ''"))

	result = nil
	server.RunPeriodicJob(account.SweepJob)
	assert.Zero(t, server.CountRows("users"))
}

func TestDeletedAddressStartsNewAccount(t *testing.T) {
	server := apptest.NewServer(t)
	member := server.SignIn(email)

	deleteAccount(member)

	assert.NotEqual(t, member.User.ID, server.SignIn(email).User.ID)
}

func TestSuspendedUserCannotChangeProfile(t *testing.T) {
	server := apptest.NewServer(t)
	member := server.SignInMember()

	suspendUser(t, server, member.User.ID)

	member.Patch("/me", apptest.JSON{"displayName": "Test Member"}).RequireError(http.StatusForbidden, "account_suspended")
}

func TestSuspensionOutlivesAccount(t *testing.T) {
	server := apptest.NewServer(t)
	member := server.SignIn(email)
	suspendUser(t, server, member.User.ID)

	deleteAccount(member)
	server.DrainJobs()

	assert.True(t, apptest.Decode[auth.User](server.SignIn(email).Get("/me"), http.StatusOK).IsSuspended)
}
