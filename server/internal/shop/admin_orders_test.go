package shop_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/shop"
)

func TestOrdersAreFilteredAndSearched(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)
	shipped := f.createOrder(product, "confirmed")
	f.operator.Post("/admin/orders/"+shipped.ID.String()+"/status", apptest.JSON{"status": "shipped", "trackingNumber": "TRK-77"}).RequireStatus(http.StatusOK)
	f.AdvanceClock(2 * time.Hour)
	request := newOrderRequest(1, product)
	request.Name, request.Phone = "Deneme Alıcı", "+905001001123"
	placeOrder(f.shopper, request)
	between := url.QueryEscape(f.Now().Add(-time.Hour).Format(time.RFC3339))

	for query, expectedNumbers := range map[string][]int64{
		"":               {1002, 1001},
		"status=shipped": {1001},
		"search=ALICI":   {1002},
		"search=trk-77":  {1001},
		"search=1001":    {1002, 1001},
		"search=%231001": {1001},
		"search=" + url.QueryEscape("৫০০ ১০০"): {1002},
		"search=_":                 nil,
		"createdFrom=" + between:   {1002},
		"createdBefore=" + between: {1001},
	} {
		var numbers []int64
		for _, order := range listOrders(f.operator, "/admin/orders?"+query).Items {
			numbers = append(numbers, order.Number)
		}
		assert.Equal(t, expectedNumbers, numbers, query)
	}
}

func (f fixture) exportOrders(query string) [][]string {
	response := f.operator.Get("/admin/orders/export?" + query).RequireStatus(http.StatusOK)
	records, err := csv.NewReader(bytes.NewReader(response.Body)).ReadAll()
	require.NoError(f.t, err)
	return records[1:]
}

func TestExportKeepsShoppersTextAsText(t *testing.T) {
	f := newFixture(t)
	request := newOrderRequest(2, f.createProduct(apptest.JSON{"sku": "oud"}))
	request.Name, request.Address = "=1+1", "@SUM(A1), \"Dhaka\""
	placeOrder(f.shopper, request)

	records := f.exportOrders("")

	require.Len(t, records, 1)
	assert.Equal(t, []string{"placed", "'=1+1", "'01700000000", "'@SUM(A1), \"Dhaka\"", "2 × Oud attar (oud)", "BDT", "200.00", "0.00", "200.00", ""}, records[0][2:])
}

func TestExportHasEveryMatchingOrderAcrossBatches(t *testing.T) {
	f := newFixture(t)
	insertProducts(t, f.Server, 2)
	insertOrders(t, f.Server, 2500)

	assert.Len(t, f.exportOrders("status=delivered"), f.CountRows("orders WHERE status = 'delivered'"))
}

func TestExportRefusesSearchWithNULCharacter(t *testing.T) {
	f := newFixture(t)

	f.operator.Get("/admin/orders/export?search=%00").RequireError(http.StatusBadRequest, "invalid_request")
}

func (f fixture) getOverview(query string) shop.Overview {
	return apptest.Decode[shop.Overview](f.operator.Get("/admin/shop/overview?"+query), http.StatusOK)
}

func TestOverviewCountsOpenOrders(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)
	for _, status := range []shop.Status{"delivered", "placed", "placed", "confirmed"} {
		f.createOrder(product, status)
	}

	overview := f.getOverview("")

	assert.Equal(t, []int64{2, 1, 0}, []int64{overview.PlacedOrderCount, overview.ConfirmedOrderCount, overview.ShippedOrderCount})
}

func TestOverviewListsLowStock(t *testing.T) {
	f := newFixture(t)
	low, _, soldOut := f.createProduct(apptest.JSON{"stock": 5}), f.createProduct(apptest.JSON{"stock": 6}), f.createProduct(apptest.JSON{"stock": 0})

	overview := f.getOverview("")

	assert.Equal(t, []shop.AdminProduct{soldOut, low}, overview.LowStockProducts)
	assert.EqualValues(t, 2, overview.LowStockCount)
}

func TestOverviewSumsSalesByLocalDayWithoutCancellations(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)
	// 17:00 UTC is 23:00 in Dhaka, so two hours later is the next day there only.
	lateEvening := time.Date(2020, time.March, 1, 17, 0, 0, 0, time.UTC)
	f.AdvanceClock(lateEvening.Sub(f.Now()))
	f.createOrder(product, "delivered")
	f.AdvanceClock(2 * time.Hour)
	for _, status := range []shop.Status{"placed", "shipped", "cancelled"} {
		f.createOrder(product, status)
	}

	assert.Equal(t, []shop.DailySales{
		{Date: "2020-02-29", OrderCount: 0, Total: "0.00"},
		{Date: "2020-03-01", OrderCount: 1, Total: "100.00"},
		{Date: "2020-03-02", OrderCount: 2, Total: "200.00"},
	}, f.getOverview("timeZone=Asia/Dhaka&dayCount=3").DailySales)
}

func TestOverviewRefusesAnUnknownTimeZone(t *testing.T) {
	newFixture(t).operator.Get("/admin/shop/overview?timeZone=Mars/Olympus").RequireError(http.StatusBadRequest, "invalid_request")
}
