package push_test

import (
	"crypto/rand"
	"encoding/json"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/feed"
	"islamicallone/server/internal/push"
	"islamicallone/server/internal/shop"
)

const (
	androidToken = "instance:android_token-1"
	iosToken     = "00fc13adff785122b4ad28809a3420982341241421348097878e577c991de8f0"
)

var (
	fcmUnavailable = newFCMError(http.StatusServiceUnavailable, "UNAVAILABLE", "UNAVAILABLE", "The service is currently unavailable.")
	fcmAccepted    = stubResponse{http.StatusOK, `{"name":"projects/test-project/messages/2"}`}
)

// fixture is the whole server, with its real push clients aimed at loopback providers.
type fixture struct {
	*apptest.Server
	providers
	t      *testing.T
	member *apptest.Client
}

type alert struct {
	Title string `json:"title"`
	Body  string `json:"body"`
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t}
	f.Server = apptest.NewServer(t, func(dependencies *app.Dependencies) {
		f.providers = startProviders(t, dependencies.Now)
		channels, err := push.NewChannels(f.config, f.endpoints, dependencies.Now)
		require.NoError(t, err)
		dependencies.PushChannels = channels
	})
	f.member = f.joinCommunity()
	return f
}

func newFCMError(httpStatus int, status, errorCode, message string) stubResponse {
	return stubResponse{httpStatus, fmt.Sprintf(`{"error":{"code":%d,"status":%q,"message":%q,"details":[
		{"@type":"type.googleapis.com/google.firebase.fcm.v1.FcmError","errorCode":%q}]}}`, httpStatus, status, message, errorCode)}
}

func newAPNsError(status int, reason string) stubResponse {
	return stubResponse{status, fmt.Sprintf(`{"reason":%q}`, reason)}
}

func registerDevice(client *apptest.Client, provider push.Provider, token string) {
	client.Put("/me/push-device", push.Device{Provider: provider, Token: token}).RequireStatus(http.StatusNoContent)
}

// registerPhones signs the member in on an Android phone and on an iPhone.
func (f *fixture) registerPhones() {
	registerDevice(f.member, push.ProviderFCM, androidToken)
	registerDevice(f.SignIn(f.member.User.Email), push.ProviderAPNs, iosToken)
}

func (f *fixture) joinCommunity() *apptest.Client {
	client := f.SignInMember()
	client.Put("/community/rule-acceptance", nil).RequireStatus(http.StatusNoContent)
	return client
}

// createComment creates a post by the member, and a comment on it by commenter.
func (f *fixture) createComment(commenter *apptest.Client, text string) (feed.Post, feed.Comment) {
	post := apptest.Decode[feed.Post](f.member.Post("/posts", feed.PostSubmission{IdempotencyKey: uuid.New(), Text: "post"}), http.StatusCreated)
	response := commenter.Post("/posts/"+post.ID.String()+"/comments", feed.CommentSubmission{IdempotencyKey: uuid.New(), Text: text})
	return post, apptest.Decode[feed.Comment](response, http.StatusCreated)
}

// deliverComment has another user comment on a post by the member, and runs the jobs.
func (f *fixture) deliverComment() {
	f.createComment(f.joinCommunity(), "comment")
	f.DrainJobs()
}

func (f *fixture) placeOrder() shop.Order {
	product := apptest.Decode[shop.AdminProduct](f.SignInOperator().Post("/admin/products", apptest.JSON{
		"sku": rand.Text(), "category": "attar", "name": "Oud attar", "description": "",
		"translations": apptest.JSON{}, "price": "100.00", "stock": 10, "images": []string{},
	}), http.StatusCreated)
	return apptest.Decode[shop.Order](f.member.WithHeader("Idempotency-Key", rand.Text()).Post("/orders", shop.OrderRequest{
		Recipient:   shop.Recipient{Name: "Test Shopper", Phone: "01700000000", Address: "House 1, Road 2, Dhaka"},
		Currency:    "BDT",
		DeliveryFee: "0",
		Items:       []shop.CartItem{{ProductID: product.ID, Quantity: 1, UnitPrice: product.Price}},
	}), http.StatusCreated)
}

func (f *fixture) setStatus(order shop.Order, status shop.Status) {
	f.SignInOperator().Post("/admin/orders/"+order.ID.String()+"/status", shop.StatusUpdate{Status: status}).RequireStatus(http.StatusOK)
}

// listFCMAlerts returns the text of each message that FCM has received.
func (f *fixture) listFCMAlerts() []alert {
	var alerts []alert
	for _, request := range f.fcm.listRequests() {
		var payload struct{ Message struct{ Notification alert } }
		require.NoError(f.t, json.Unmarshal([]byte(request.Body), &payload))
		alerts = append(alerts, payload.Message.Notification)
	}
	return alerts
}

func createChannels(t *testing.T, servers providers) push.Channels {
	channels, err := push.NewChannels(servers.config, servers.endpoints, time.Now)
	require.NoError(t, err)
	return channels
}
