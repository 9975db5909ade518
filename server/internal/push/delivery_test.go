package push_test

import (
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/dev"
	"islamicallone/server/internal/app"
	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/push"
	"islamicallone/server/internal/shop"
)

// assertDocumentedRequests checks that FCM and APNs each received exactly one request, for expected.
func assertDocumentedRequests(t *testing.T, f *fixture, expected push.Message) {
	t.Helper()
	require.Len(t, f.fcm.listRequests(), 1)
	assert.JSONEq(t, fmt.Sprintf(`{"message": {
		"token": %q,
		"notification": {"title": %q, "body": %q},
		"data": {"body": "{\"route\":\"%s\"}", "tag": %[5]q},
		"android": {"priority": "HIGH", "ttl": "86400s", "notification": {"channel_id": "push-v1", "tag": %[5]q}}
	}}`, androidToken, expected.Title, expected.Body, expected.Route, expected.CollapseID), f.fcm.listRequests()[0].Body)

	require.Len(t, f.apns.listRequests(), 1)
	request := f.apns.listRequests()[0]
	assert.Equal(t, "/3/device/"+iosToken, request.Path)
	assert.JSONEq(t, fmt.Sprintf(`{
		"aps": {"alert": {"title": %q, "body": %q}, "sound": "default", "thread-id": %[3]q},
		"body": {"route": %[3]q}
	}`, expected.Title, expected.Body, expected.Route), request.Body)
	for name, expectedValue := range map[string]string{
		"apns-topic": testTopic, "apns-push-type": "alert", "apns-priority": "10", "apns-collapse-id": expected.CollapseID,
	} {
		assert.Equal(t, expectedValue, request.Header.Get(name), name)
	}
	expiration, err := strconv.ParseInt(request.Header.Get("apns-expiration"), 10, 64)
	require.NoError(t, err)
	assert.WithinDuration(t, f.Now().Add(24*time.Hour), time.Unix(expiration, 0), 10*time.Minute)
}

func TestStatusChangeReachesFCMAndAPNs(t *testing.T) {
	f := newFixture(t)
	f.registerPhones()
	order := f.placeOrder()

	f.setStatus(order, shop.StatusConfirmed)
	f.DrainJobs()

	assertDocumentedRequests(t, f, push.Message{
		Title: fmt.Sprintf("Order #%d is confirmed", order.Number), Body: "We are getting it ready.",
		Route: "/orders/" + order.ID.String(), CollapseID: order.ID.String(),
	})
}

func TestCommentReachesFCMAndAPNs(t *testing.T) {
	f := newFixture(t)
	f.registerPhones()
	commenter := f.joinCommunity()
	commenter.Patch("/me", apptest.JSON{"displayName": "Commenter %d"}).RequireStatus(http.StatusOK)

	post, comment := f.createComment(commenter, "\"Ameen\"\n<b>100%</b>")
	f.DrainJobs()

	assertDocumentedRequests(t, f, push.Message{
		Title: "Commenter %d commented on your post", Body: `"Ameen" <b>100%</b>`,
		Route: "/posts/" + post.ID.String(), CollapseID: comment.ID.String(),
	})
}

func TestNotificationsAreInRecipientLanguage(t *testing.T) {
	for code, expected := range map[string]struct{ orderTitle, commentTitle string }{
		"en": {"Order #%d is confirmed", "New comment on your post"},
		"bn": {"অর্ডার #%d নিশ্চিত হয়েছে", "আপনার পোস্টে নতুন মন্তব্য"},
		"ar": {"تم تأكيد الطلب رقم %d", "تعليق جديد على منشورك"},
		"tr": {"#%d numaralı siparişiniz onaylandı", "Gönderinize yeni bir yorum geldi"},
	} {
		t.Run(code, func(t *testing.T) {
			f := newFixture(t)
			f.registerPhones()
			f.member.Patch("/me", apptest.JSON{"language": code}).RequireStatus(http.StatusOK)
			order := f.placeOrder()

			f.setStatus(order, shop.StatusConfirmed)
			f.DrainJobs()
			f.deliverComment()

			alerts := f.listFCMAlerts()
			require.Len(t, alerts, 2)
			assert.Equal(t, fmt.Sprintf(expected.orderTitle, order.Number), alerts[0].Title)
			assert.Equal(t, expected.commentTitle, alerts[1].Title)
		})
	}
}

func TestLongCommentIsCutAtCharacterBoundary(t *testing.T) {
	f := newFixture(t)
	f.registerPhones()

	f.createComment(f.joinCommunity(), strings.Repeat("আ", 500))
	f.DrainJobs()

	assert.Equal(t, []alert{{Title: "New comment on your post", Body: strings.Repeat("আ", 180) + "…"}}, f.listFCMAlerts())
}

func TestEachStatusOfOneOrderIsSent(t *testing.T) {
	f := newFixture(t)
	f.registerPhones()
	order := f.placeOrder()

	for _, status := range []shop.Status{shop.StatusConfirmed, shop.StatusShipped, shop.StatusCancelled} {
		f.setStatus(order, status)
		f.DrainJobs()
	}

	assert.Len(t, f.fcm.listRequests(), 3)
}

func TestSupersededStatusIsNotSent(t *testing.T) {
	f := newFixture(t)
	f.registerPhones()
	order := f.placeOrder()

	f.setStatus(order, shop.StatusConfirmed)
	f.setStatus(order, shop.StatusShipped)
	f.DrainJobs()

	require.Len(t, f.listFCMAlerts(), 1)
	assert.Contains(t, f.listFCMAlerts()[0].Title, "is on its way")
}

func TestOwnActionsAreNotSent(t *testing.T) {
	f := newFixture(t)
	f.registerPhones()

	order := f.placeOrder()
	f.DrainJobs()
	f.member.Post("/orders/"+order.ID.String()+"/cancel", nil).RequireStatus(http.StatusOK)
	f.createComment(f.member, "own comment")
	f.DrainJobs()

	assert.Empty(t, f.fcm.listRequests())
}

func TestCommentOfBlockedUserIsNotSent(t *testing.T) {
	f := newFixture(t)
	f.registerPhones()
	commenter := f.joinCommunity()
	f.createComment(commenter, "before the block")

	f.member.Put("/blocks/"+commenter.User.ID.String(), nil).RequireStatus(http.StatusNoContent)
	f.createComment(commenter, "after the block")
	f.DrainJobs()

	assert.Empty(t, f.fcm.listRequests())
}

func TestSandboxTokenGoesToSandbox(t *testing.T) {
	f := newFixture(t)
	registerDevice(f.member, push.ProviderAPNsSandbox, iosToken)

	f.deliverComment()

	assert.Len(t, f.apnsSandbox.listRequests(), 1)
	assert.Empty(t, f.apns.listRequests())
}

func TestRetryReachesOnlyFailedDevice(t *testing.T) {
	f := newFixture(t)
	f.registerPhones()
	f.fcm.setResponse(fcmUnavailable)
	f.createComment(f.joinCommunity(), "comment")
	require.ErrorContains(t, f.Jobs.Drain(t.Context()), "push through fcm: status 503")

	f.fcm.setResponse(fcmAccepted)
	f.DrainJobs()

	assert.Len(t, f.fcm.listRequests(), 2)
	assert.Len(t, f.apns.listRequests(), 1)
}

func TestStatusIsVisibleWhileProviderIsDown(t *testing.T) {
	f := newFixture(t)
	f.registerPhones()
	f.fcm.setResponse(fcmUnavailable)
	order := f.placeOrder()

	f.setStatus(order, shop.StatusConfirmed)
	require.Error(t, f.Jobs.Drain(t.Context()))

	assert.Equal(t, shop.StatusConfirmed, apptest.Decode[shop.Order](f.member.Get("/orders/"+order.ID.String()), http.StatusOK).Status)
}

func TestJobCompletesWhenPushIsOff(t *testing.T) {
	t.Parallel()
	f := &fixture{t: t, Server: apptest.NewServer(t)}
	f.member = f.joinCommunity()
	f.registerPhones()

	f.deliverComment()

	assert.Zero(t, f.CountRows("job_outbox"))
	assert.Zero(t, f.CountRows("push_deliveries"))
}

func TestDevelopmentChannelPrintsMessage(t *testing.T) {
	t.Parallel()
	var output strings.Builder
	f := &fixture{t: t, Server: apptest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.PushChannels = dev.NewPushChannels(&output)
	})}
	f.member = f.joinCommunity()
	registerDevice(f.member, push.ProviderFCM, "device")

	f.deliverComment()

	assert.Contains(t, output.String(), "Push to fcm device device: New comment on your post")
}

func TestSweepDeletesOnlyOldDeliveries(t *testing.T) {
	f := newFixture(t)
	registerDevice(f.member, push.ProviderFCM, androidToken)
	f.deliverComment()
	f.AdvanceClock(8 * 24 * time.Hour)
	f.deliverComment()

	f.RunPeriodicJob(push.SweepJob)

	assert.Equal(t, 1, f.CountRows("push_deliveries"))
}
