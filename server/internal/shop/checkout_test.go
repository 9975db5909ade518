package shop_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/shop"
)

const idempotencyKey = "0123456789abcdef"

func TestServerPricesTheOrder(t *testing.T) {
	f := newFixture(t)
	f.updateSettings("BDT", "60").RequireStatus(http.StatusOK)
	request := newOrderRequest(3, f.createProduct(apptest.JSON{"price": "0.10"}), f.createProduct(apptest.JSON{"price": "19.99"}))
	request.DeliveryFee = "60"

	order := placeOrder(f.shopper, request)

	assert.Equal(t, []shop.Amount{"60.27", "60.00", "120.27"}, []shop.Amount{order.Subtotal, order.DeliveryFee, order.Total})
}

func TestOrderTakesEachItemsStock(t *testing.T) {
	f := newFixture(t)
	first, second := f.createProduct(nil), f.createProduct(nil)
	request := newOrderRequest(2, first, second)
	request.Items[1].Quantity = 7

	placeOrder(f.shopper, request)

	assert.Equal(t, []int32{8, 3}, []int32{f.getProduct(first).Stock, f.getProduct(second).Stock})
}

func TestOrderKeepsTheProductAsItWasSold(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(apptest.JSON{"translations": apptest.JSON{"tr": shop.ProductText{Name: "Ud esansı"}}})
	order := placeOrder(f.shopper, newOrderRequest(1, product))

	f.editProduct(product, apptest.JSON{"name": "Renamed", "price": "999"}).RequireStatus(http.StatusOK)

	item := f.getOrder(order).Items[0]
	assert.Equal(t, []string{"Oud attar", "Ud esansı", "100.00"}, []string{item.Name, item.Translations["tr"].Name, string(item.UnitPrice)})
}

func TestOutdatedCartIsRefusedWholeWithItsItemsFlagged(t *testing.T) {
	f := newFixture(t)
	valid, lowStock, archived, repriced := f.createProduct(nil), f.createProduct(apptest.JSON{"stock": 1}), f.createProduct(nil), f.createProduct(nil)
	f.operator.Post("/admin/products/"+archived.ID.String()+"/archive", nil).RequireStatus(http.StatusOK)
	f.editProduct(repriced, apptest.JSON{"price": "90"}).RequireStatus(http.StatusOK)

	response := postOrder(f.shopper, newOrderRequest(2, valid, lowStock, archived, repriced))

	response.RequireError(http.StatusConflict, "cart_outdated")
	assert.Equal(t, []shop.ItemProblem{
		{ProductID: lowStock.ID, Problem: "insufficient_stock"},
		{ProductID: archived.ID, Problem: "unavailable"},
		{ProductID: repriced.ID, Problem: "price_changed"},
	}, apptest.Decode[struct{ Details []shop.ItemProblem }](response, http.StatusConflict).Details)
	assert.EqualValues(t, 10, f.getProduct(valid).Stock)
	assert.Zero(t, f.CountRows("orders"))
}

func TestInvalidOrderIsRefused(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)
	for name, testCase := range map[string]struct {
		change         func(*shop.OrderRequest)
		expectedStatus int
		expectedCode   string
	}{
		"no items":         {func(r *shop.OrderRequest) { r.Items = []shop.CartItem{} }, 400, "invalid_request"},
		"quantity 0":       {func(r *shop.OrderRequest) { r.Items[0].Quantity = 0 }, 400, "invalid_request"},
		"quantity 11":      {func(r *shop.OrderRequest) { r.Items[0].Quantity = 11 }, 400, "invalid_request"},
		"repeated product": {func(r *shop.OrderRequest) { r.Items = append(r.Items, r.Items[0]) }, 400, "invalid_request"},
		"blank name":       {func(r *shop.OrderRequest) { r.Name = " " }, 400, "invalid_request"},
		"short phone":      {func(r *shop.OrderRequest) { r.Phone = "123" }, 400, "invalid_request"},
		"NUL in address":   {func(r *shop.OrderRequest) { r.Address = "House 1\x00, Dhaka" }, 400, "invalid_request"},
		"unknown product":  {func(r *shop.OrderRequest) { r.Items[0].ProductID = uuid.New() }, 409, "cart_outdated"},
		"other currency":   {func(r *shop.OrderRequest) { r.Currency = "USD" }, 409, "cart_outdated"},
		"other fee":        {func(r *shop.OrderRequest) { r.DeliveryFee = "5" }, 409, "delivery_fee_changed"},
	} {
		request := newOrderRequest(1, product)
		testCase.change(&request)

		apiError := apptest.Decode[httpapi.Error](postOrder(f.shopper, request), testCase.expectedStatus)

		assert.Equal(t, testCase.expectedCode, apiError.Code, name)
	}
}

func TestRetryReturnsTheSameOrderAfterItTookTheLastUnit(t *testing.T) {
	f := newFixture(t)
	request := newOrderRequest(1, f.createProduct(apptest.JSON{"stock": 1}))
	first := apptest.Decode[shop.Order](postOrderWithKey(f.shopper, idempotencyKey, request), http.StatusCreated)

	second := apptest.Decode[shop.Order](postOrderWithKey(f.shopper, idempotencyKey, request), http.StatusCreated)

	assert.Equal(t, first, second)
}

func TestKeyWithAnotherBodyIsRefused(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)
	postOrderWithKey(f.shopper, idempotencyKey, newOrderRequest(1, product)).RequireStatus(http.StatusCreated)

	postOrderWithKey(f.shopper, idempotencyKey, newOrderRequest(2, product)).RequireError(http.StatusConflict, "idempotency_key_reused")
}

func TestKeysAreScopedToTheUser(t *testing.T) {
	f := newFixture(t)
	request := newOrderRequest(1, f.createProduct(nil))

	first := apptest.Decode[shop.Order](postOrderWithKey(f.shopper, idempotencyKey, request), http.StatusCreated)
	second := apptest.Decode[shop.Order](postOrderWithKey(f.SignInMember(), idempotencyKey, request), http.StatusCreated)

	assert.NotEqual(t, first.ID, second.ID)
}

func TestOrderNeedsAnIdempotencyKey(t *testing.T) {
	f := newFixture(t)

	f.shopper.Post("/orders", newOrderRequest(1, f.createProduct(nil))).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestOnlyOpenOrdersCountTowardsTheLimit(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)
	for _, status := range []shop.Status{"delivered", "cancelled", "placed", "placed", "placed", "confirmed", "shipped"} {
		f.createOrder(product, status)
	}

	postOrder(f.shopper, newOrderRequest(1, product)).RequireError(http.StatusConflict, "too_many_open_orders")
}
