package shop_test

import (
	"crypto/rand"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/shop"
)

var testRecipient = shop.Recipient{Name: "Test Shopper", Phone: "01700000000", Address: "House 1, Road 2, Dhaka"}

type fixture struct {
	*apptest.Server
	t        testing.TB
	operator *apptest.Client
	shopper  *apptest.Client
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apptest.NewServer(t)
	return fixture{Server: server, t: t, operator: server.SignInOperator(), shopper: server.SignInMember()}
}

func newProductBody(changes apptest.JSON) apptest.JSON {
	body := apptest.JSON{
		"sku": rand.Text(), "category": "attar", "name": "Oud attar", "description": "",
		"translations": apptest.JSON{}, "price": "100.00", "stock": 10, "images": []string{},
	}
	for name, value := range changes {
		body[name] = value
	}
	return body
}

// createProduct creates a product with a price of 100.00 and a stock of 10, unless changes say otherwise.
func (f fixture) createProduct(changes apptest.JSON) shop.AdminProduct {
	return apptest.Decode[shop.AdminProduct](f.operator.Post("/admin/products", newProductBody(changes)), http.StatusCreated)
}

// editProduct saves the form that was loaded as product.
func (f fixture) editProduct(product shop.AdminProduct, changes apptest.JSON) apptest.Response {
	body := newProductBody(apptest.JSON{"sku": product.SKU, "version": product.Version, "stockChange": 0})
	delete(body, "stock")
	for name, value := range changes {
		body[name] = value
	}
	return f.operator.Put("/admin/products/"+product.ID.String(), body)
}

func (f fixture) getProduct(product shop.AdminProduct) shop.AdminProduct {
	return apptest.Decode[shop.AdminProduct](f.operator.Get("/admin/products/"+product.ID.String()), http.StatusOK)
}

func (f fixture) updateSettings(currency, deliveryFee string) apptest.Response {
	return f.operator.Put("/admin/shop/settings", apptest.JSON{
		"currency": currency, "deliveryFee": deliveryFee, "deliveryArea": "Dhaka", "deliveryAreaTranslations": apptest.JSON{"bn": "ঢাকা"},
	})
}

func newOrderRequest(quantity int32, products ...shop.AdminProduct) shop.OrderRequest {
	request := shop.OrderRequest{Recipient: testRecipient, Currency: "BDT", DeliveryFee: "0"}
	for _, product := range products {
		request.Items = append(request.Items, shop.CartItem{ProductID: product.ID, Quantity: quantity, UnitPrice: product.Price})
	}
	return request
}

func postOrderWithKey(client *apptest.Client, idempotencyKey string, request shop.OrderRequest) apptest.Response {
	return client.WithHeader("Idempotency-Key", idempotencyKey).Post("/orders", request)
}

func postOrder(client *apptest.Client, request shop.OrderRequest) apptest.Response {
	return postOrderWithKey(client, rand.Text(), request)
}

func placeOrder(client *apptest.Client, request shop.OrderRequest) shop.Order {
	return apptest.Decode[shop.Order](postOrder(client, request), http.StatusCreated)
}

func postCancellation(client *apptest.Client, order shop.Order) apptest.Response {
	return client.Post("/orders/"+order.ID.String()+"/cancel", nil)
}

func (f fixture) postStatus(order shop.Order, status shop.Status) apptest.Response {
	return f.operator.Post("/admin/orders/"+order.ID.String()+"/status", apptest.JSON{"status": status})
}

// createOrder returns the shopper's order of one unit of product, moved to status by the operator.
func (f fixture) createOrder(product shop.AdminProduct, status shop.Status) shop.Order {
	order := placeOrder(f.shopper, newOrderRequest(1, product))
	for _, nextStatus := range map[shop.Status][]shop.Status{
		"confirmed": {"confirmed"},
		"shipped":   {"confirmed", "shipped"},
		"delivered": {"confirmed", "shipped", "delivered"},
		"cancelled": {"cancelled"},
	}[status] {
		order = apptest.Decode[shop.Order](f.postStatus(order, nextStatus), http.StatusOK)
	}
	require.Equal(f.t, status, order.Status)
	return order
}

func (f fixture) getOrder(order shop.Order) shop.AdminOrder {
	return apptest.Decode[shop.AdminOrder](f.operator.Get("/admin/orders/"+order.ID.String()), http.StatusOK)
}

// sendConcurrently starts requestCount requests at once, and counts the responses by status.
func sendConcurrently(requestCount int, sendRequest func(index int) apptest.Response) map[int]int {
	statuses := make([]int, requestCount)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() {
			<-start
			statuses[index] = sendRequest(index).Status
		})
	}
	close(start)
	group.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
