package shop_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/shop"
)

func (f fixture) signInMembers(memberCount int) []*apptest.Client {
	members := make([]*apptest.Client, memberCount)
	for index := range members {
		members[index] = f.SignInMember()
	}
	return members
}

func TestTwoHundredBuyersOfTheLastTenUnitsMakeTenOrders(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(apptest.JSON{"stock": 10})
	buyers := f.signInMembers(200)

	countByStatus := sendConcurrently(200, func(index int) apptest.Response {
		return postOrder(buyers[index], newOrderRequest(1, product))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 10, http.StatusConflict: 190}, countByStatus)
	assert.Equal(t, 10, f.CountRows("orders"))
	assert.Zero(t, f.getProduct(product).Stock)
}

func TestCartsInOppositeOrderAndCancellationsDoNotDeadlock(t *testing.T) {
	f := newFixture(t)
	first, second := f.createProduct(apptest.JSON{"stock": 100}), f.createProduct(apptest.JSON{"stock": 100})
	requests := []shop.OrderRequest{newOrderRequest(1, first, second), newOrderRequest(1, second, first)}
	buyers := f.signInMembers(40)

	countByStatus := sendConcurrently(40, func(index int) apptest.Response {
		return postCancellation(buyers[index], placeOrder(buyers[index], requests[index%2]))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 40}, countByStatus)
	assert.Equal(t, []int32{100, 100}, []int32{f.getProduct(first).Stock, f.getProduct(second).Stock})
}

func TestConcurrentRetriesMakeOneOrder(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)

	countByStatus := sendConcurrently(20, func(int) apptest.Response {
		return postOrderWithKey(f.shopper, idempotencyKey, newOrderRequest(1, product))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 20}, countByStatus)
	assert.EqualValues(t, 9, f.getProduct(product).Stock)
}

func TestConcurrentOrdersRespectTheOpenOrderLimit(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(apptest.JSON{"stock": 100})

	countByStatus := sendConcurrently(20, func(int) apptest.Response { return postOrder(f.shopper, newOrderRequest(1, product)) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusConflict: 15}, countByStatus)
}

func TestConcurrentCancellationsReturnTheStockOnce(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)
	order := placeOrder(f.shopper, newOrderRequest(4, product))

	countByStatus := sendConcurrently(20, func(index int) apptest.Response {
		if index%2 == 0 {
			return postCancellation(f.shopper, order)
		}
		return f.postStatus(order, "cancelled")
	})

	assert.Equal(t, map[int]int{http.StatusOK: 20}, countByStatus)
	assert.EqualValues(t, 10, f.getProduct(product).Stock)
}

func TestOnlyOneOfConcurrentCancellationAndConfirmationSucceeds(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(apptest.JSON{"stock": 30})

	for _, buyer := range f.signInMembers(30) {
		order := placeOrder(buyer, newOrderRequest(1, product))
		countByStatus := sendConcurrently(2, func(index int) apptest.Response {
			if index == 0 {
				return postCancellation(buyer, order)
			}
			return f.postStatus(order, "confirmed")
		})
		assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, countByStatus)
	}

	assert.EqualValues(t, f.CountRows("orders WHERE status = 'cancelled'"), f.getProduct(product).Stock)
}
