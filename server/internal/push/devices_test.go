package push_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/push"
)

func TestGuestCannotRegister(t *testing.T) {
	f := newFixture(t)

	f.NewGuest().Put("/me/push-device", push.Device{Provider: push.ProviderFCM, Token: androidToken}).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestInvalidDeviceIsRefusedAndKeepsCurrentToken(t *testing.T) {
	f := newFixture(t)
	registerDevice(f.member, push.ProviderFCM, androidToken)

	for _, device := range []push.Device{
		{Provider: "web", Token: androidToken},
		{Provider: push.ProviderFCM, Token: ""},
		{Provider: push.ProviderFCM, Token: strings.Repeat("a", 1025)},
		{Provider: push.ProviderAPNs, Token: "../other"},
		{Provider: push.ProviderAPNs, Token: "00fc\n"},
	} {
		f.member.Put("/me/push-device", device).RequireStatus(http.StatusBadRequest)
	}

	assert.Equal(t, 1, f.CountRows("push_devices WHERE token = $1", androidToken))
}

func TestRepeatedRegistrationKeepsOneDevice(t *testing.T) {
	f := newFixture(t)

	registerDevice(f.member, push.ProviderFCM, androidToken)
	registerDevice(f.member, push.ProviderFCM, androidToken)

	assert.Equal(t, 1, f.CountRows("push_devices"))
}

func TestNewTokenReplacesPreviousTokenOfSession(t *testing.T) {
	f := newFixture(t)
	registerDevice(f.member, push.ProviderAPNs, iosToken)

	registerDevice(f.member, push.ProviderAPNs, "abcd")
	f.deliverComment()

	require.Len(t, f.apns.listRequests(), 1)
	assert.Equal(t, "/3/device/abcd", f.apns.listRequests()[0].Path)
}

func TestNextUserOfPhoneGetsNothingOfPreviousUser(t *testing.T) {
	f := newFixture(t)
	registerDevice(f.member, push.ProviderFCM, androidToken)

	registerDevice(f.SignInMember(), push.ProviderFCM, androidToken)
	f.deliverComment()

	assert.Empty(t, f.fcm.listRequests())
}

func TestSignOutRemovesOnlyDeviceOfThatSession(t *testing.T) {
	f := newFixture(t)
	f.registerPhones()
	f.createComment(f.joinCommunity(), "comment")

	f.member.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	f.DrainJobs()

	assert.Empty(t, f.fcm.listRequests())
	assert.Len(t, f.apns.listRequests(), 1)
	assert.Equal(t, 1, f.CountRows("push_devices"))
}

func TestExpiredSessionGetsNothing(t *testing.T) {
	f := newFixture(t)
	f.registerPhones()
	f.createComment(f.joinCommunity(), "comment")

	f.AdvanceClock(auth.SessionLifetime + time.Hour)
	f.DrainJobs()

	assert.Empty(t, f.fcm.listRequests())
}

func TestAccountDeletionRemovesEveryDeviceAtOnce(t *testing.T) {
	f := newFixture(t)
	f.registerPhones()
	f.deliverComment()

	f.member.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Zero(t, f.CountRows("push_devices"))
	assert.Zero(t, f.CountRows("push_deliveries"))
}

func TestRejectedTokensAreRemovedWithoutRetry(t *testing.T) {
	f := newFixture(t)
	f.registerPhones()
	f.fcm.setResponse(newFCMError(http.StatusNotFound, "NOT_FOUND", "UNREGISTERED", "Requested entity was not found."))
	f.apns.setResponse(newAPNsError(http.StatusGone, "Unregistered"))

	f.deliverComment()

	assert.Zero(t, f.CountRows("push_devices"))
	assert.Zero(t, f.CountRows("job_outbox"))
}
