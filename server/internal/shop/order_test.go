package shop_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/shop"
)

func listOrders(client *apptest.Client, path string) httpapi.Page[shop.Order] {
	return apptest.Decode[httpapi.Page[shop.Order]](client.Get(path), http.StatusOK)
}

func TestMyOrdersArePagedNewestFirst(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)
	older, newer := f.createOrder(product, "placed"), f.createOrder(product, "shipped")

	firstPage := listOrders(f.shopper, "/orders/mine?limit=1")
	secondPage := listOrders(f.shopper, "/orders/mine?limit=1&cursor="+firstPage.NextCursor)

	assert.Equal(t, []shop.Order{newer, older}, append(firstPage.Items, secondPage.Items...))
}

func TestNoUserCanReadOrChangeAnothersOrder(t *testing.T) {
	f := newFixture(t)
	order := f.createOrder(f.createProduct(nil), "placed")
	guest, otherMember := f.NewGuest(), f.SignInMember()
	path := "/orders/" + order.ID.String()

	for _, testCase := range []struct {
		method, path      string
		body              any
		otherMemberStatus int
	}{
		{http.MethodGet, path, nil, http.StatusNotFound},
		{http.MethodPost, path + "/cancel", nil, http.StatusNotFound},
		{http.MethodGet, "/admin/orders", nil, http.StatusForbidden},
		{http.MethodGet, "/admin/orders/export", nil, http.StatusForbidden},
		{http.MethodGet, "/admin" + path, nil, http.StatusForbidden},
		{http.MethodPost, "/admin" + path + "/status", apptest.JSON{"status": "cancelled"}, http.StatusForbidden},
		{http.MethodPut, "/admin" + path + "/tracking", apptest.JSON{"trackingNumber": "1"}, http.StatusForbidden},
	} {
		assert.Equal(t, http.StatusUnauthorized, guest.Send(testCase.method, testCase.path, testCase.body).Status, testCase.path)
		assert.Equal(t, testCase.otherMemberStatus, otherMember.Send(testCase.method, testCase.path, testCase.body).Status, testCase.path)
	}

	assert.Empty(t, listOrders(otherMember, "/orders/mine").Items)
	assert.Equal(t, order, apptest.Decode[shop.Order](f.shopper.Get(path), http.StatusOK))
}

func TestShopperCancelsAPlacedOrder(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)

	order := apptest.Decode[shop.Order](postCancellation(f.shopper, f.createOrder(product, "placed")), http.StatusOK)

	assert.Equal(t, shop.StatusCancelled, order.Status)
	assert.Equal(t, shop.ReasonShopper, order.CancelReason)
	assert.EqualValues(t, 10, f.getProduct(product).Stock)
}

func TestShopperCannotCancelAfterConfirmation(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)

	for _, status := range []shop.Status{"confirmed", "shipped", "delivered"} {
		postCancellation(f.shopper, f.createOrder(product, status)).RequireError(http.StatusConflict, "invalid_transition")
	}
}

func TestOperatorCanMakeOnlyTheAllowedStatusChanges(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(apptest.JSON{"stock": 100})
	allowedStatuses := map[shop.Status][]shop.Status{
		"placed": {"confirmed", "cancelled"}, "confirmed": {"shipped", "cancelled"}, "shipped": {"delivered", "cancelled"},
		"delivered": {}, "cancelled": {},
	}

	for from, expectedStatuses := range allowedStatuses {
		f.shopper = f.SignInMember()
		for to := range allowedStatuses {
			order := f.createOrder(product, from)
			assert.Equal(t, expectedStatuses, f.getOrder(order).NextStatuses)
			expectedStatus := http.StatusConflict
			if from == to || slices.Contains(expectedStatuses, to) {
				expectedStatus = http.StatusOK
			}
			assert.Equal(t, expectedStatus, f.postStatus(order, to).Status, "%s to %s", from, to)
		}
	}
}

func TestHistoryListsEachStatusInOrder(t *testing.T) {
	f := newFixture(t)

	order := f.createOrder(f.createProduct(nil), "delivered")

	var statuses []shop.Status
	for _, event := range order.History {
		statuses = append(statuses, event.Status)
	}
	assert.Equal(t, []shop.Status{"placed", "confirmed", "shipped", "delivered"}, statuses)
}

func TestShopperSeesTheTrackingNumber(t *testing.T) {
	f := newFixture(t)
	path := "/orders/" + f.createOrder(f.createProduct(nil), "shipped").ID.String()

	f.operator.Put("/admin"+path+"/tracking", apptest.JSON{"trackingNumber": " TRK-1 "}).RequireStatus(http.StatusOK)

	assert.Equal(t, "TRK-1", apptest.Decode[shop.Order](f.shopper.Get(path), http.StatusOK).TrackingNumber)
}

func TestOnlyOrdersUnconfirmedForThreeDaysExpire(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)
	old, confirmed := f.createOrder(product, "placed"), f.createOrder(product, "confirmed")
	f.AdvanceClock(2 * time.Hour)
	recent := f.createOrder(product, "placed")
	f.AdvanceClock(71 * time.Hour)

	f.RunPeriodicJob(shop.ExpiryJob)

	assert.Equal(t, shop.ReasonExpired, f.getOrder(old).CancelReason)
	assert.Equal(t, shop.StatusConfirmed, f.getOrder(confirmed).Status)
	assert.Equal(t, shop.StatusPlaced, f.getOrder(recent).Status)
	assert.EqualValues(t, 8, f.getProduct(product).Stock)
}

func (f fixture) listSubjects(email string) (subjects []string) {
	for _, message := range f.Mailbox.ListMessages(email) {
		subjects = append(subjects, message.Subject)
	}
	return subjects
}

func TestShopperIsEmailedOnceForEachStatus(t *testing.T) {
	f := newFixture(t)
	order := f.createOrder(f.createProduct(nil), "shipped")
	f.postStatus(order, "shipped").RequireStatus(http.StatusOK)

	f.DrainJobs()

	assert.Equal(t, []string{"We received order #1001", "Order #1001 is confirmed", "Order #1001 is on its way"}, f.listSubjects(f.shopper.User.Email))
}

func TestShopperIsEmailedInTheAccountsLanguage(t *testing.T) {
	f := newFixture(t)
	f.shopper.Patch("/me", apptest.JSON{"language": "tr"}).RequireStatus(http.StatusOK)
	f.createOrder(f.createProduct(apptest.JSON{"translations": apptest.JSON{"tr": shop.ProductText{Name: "Ud esansı"}}}), "placed")

	f.DrainJobs()

	messages := f.Mailbox.ListMessages(f.shopper.User.Email)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Body, "Ud esansı: 1 × 100.00 BDT\nTeslimat: 0.00 BDT\nToplam: 100.00 BDT")
}

func TestOperatorIsEmailedOnlyAboutOthersChanges(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)
	f.createOrder(product, "cancelled")
	postCancellation(f.shopper, f.createOrder(product, "placed")).RequireStatus(http.StatusOK)

	f.DrainJobs()

	assert.Equal(t, []string{"New order #1001", "New order #1002", "Order #1002 was cancelled"}, f.listSubjects(f.Config.ContactEmail))
}
