package shop_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"islamicallone/server/internal/account"
	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/shop"
)

func (f fixture) deleteShopper() {
	f.shopper.Delete("/me").RequireStatus(http.StatusNoContent)
	f.DrainJobs()
}

func (f fixture) isShopperErased() bool {
	return f.CountRows("users WHERE id = $1", f.shopper.User.ID) == 0
}

func TestDeletionKeepsOrdersWithoutPersonalData(t *testing.T) {
	f := newFixture(t)
	order := f.createOrder(f.createProduct(nil), "delivered")
	f.operator.Put("/admin/orders/"+order.ID.String()+"/tracking", apptest.JSON{"trackingNumber": "TRK-1"}).RequireStatus(http.StatusOK)

	f.deleteShopper()

	expected := order
	expected.UserID, expected.Recipient = nil, shop.Recipient{}
	assert.Equal(t, expected, f.getOrder(order).Order)
	assert.Zero(t, f.CountRows("orders WHERE orders::text ~* 'shopper|01700000000|dhaka|trk' OR request_hash <> ''"))
	assert.True(t, f.isShopperErased())
}

func TestDeletionLeavesOtherUsersOrders(t *testing.T) {
	f := newFixture(t)
	order := placeOrder(f.SignInMember(), newOrderRequest(1, f.createProduct(nil)))

	f.deleteShopper()

	assert.Equal(t, order, f.getOrder(order).Order)
}

func TestDeletionCancelsAPlacedOrder(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)
	order := f.createOrder(product, "placed")

	f.deleteShopper()

	assert.Equal(t, shop.ReasonAccountDeleted, f.getOrder(order).CancelReason)
	assert.EqualValues(t, 10, f.getProduct(product).Stock)
	assert.True(t, f.isShopperErased())
}

func TestDeletionWaitsForAShippedOrder(t *testing.T) {
	f := newFixture(t)
	order := f.createOrder(f.createProduct(nil), "shipped")
	f.deleteShopper()
	assert.Equal(t, testRecipient, f.getOrder(order).Recipient)

	f.postStatus(order, "delivered").RequireStatus(http.StatusOK)
	f.RunPeriodicJob(account.SweepJob)

	assert.Zero(t, f.getOrder(order).Recipient)
	assert.True(t, f.isShopperErased())
}

func TestDeletionCancelsAnOrderStillOpenAfter28Days(t *testing.T) {
	f := newFixture(t)
	order := f.createOrder(f.createProduct(nil), "confirmed")
	f.deleteShopper()

	f.AdvanceClock(28 * 24 * time.Hour)
	f.RunPeriodicJob(account.SweepJob)

	f.operator = f.SignInOperator()
	assert.Equal(t, shop.StatusCancelled, f.getOrder(order).Status)
	assert.True(t, f.isShopperErased())
}
