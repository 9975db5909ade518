package shop_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/shop"
)

func listProductNames(client *apptest.Client, path string) (names []string, nextCursor string) {
	page := apptest.Decode[httpapi.Page[shop.Product]](client.Get(path), http.StatusOK)
	for _, product := range page.Items {
		names = append(names, product.Name)
	}
	return names, page.NextCursor
}

func TestProductsArePagedNewestFirst(t *testing.T) {
	f := newFixture(t)
	for _, name := range []string{"A", "B", "C"} {
		f.createProduct(apptest.JSON{"name": name})
	}

	firstPage, cursor := listProductNames(f.NewGuest(), "/products?limit=2")
	secondPage, lastCursor := listProductNames(f.NewGuest(), "/products?limit=2&cursor="+cursor)

	assert.Equal(t, []string{"C", "B"}, firstPage)
	assert.Equal(t, []string{"A"}, secondPage)
	assert.Empty(t, lastCursor)
}

func TestProductsAreFiltered(t *testing.T) {
	f := newFixture(t)
	musk := f.createProduct(apptest.JSON{"sku": "m", "name": "White musk, 6 ml", "translations": apptest.JSON{
		"ar": shop.ProductText{Name: "مِسْك أبيض"}, "bn": shop.ProductText{Name: "সাদা কস্তুরী"},
	}})
	ring := f.createProduct(apptest.JSON{"sku": "r", "name": "Ring", "category": "tasbih", "translations": apptest.JSON{
		"tr": shop.ProductText{Name: "Akıllı zikir yüzüğü"},
	}})

	for query, expectedNames := range map[string][]string{
		"category=tasbih":                                  {ring.Name},
		"ids=" + musk.ID.String():                          {musk.Name},
		"ids=" + musk.ID.String() + "," + ring.ID.String(): {ring.Name, musk.Name},
		"search=" + url.QueryEscape("MUSK white"):          {musk.Name},
		"search=" + url.QueryEscape("مسك ابيض"):            {musk.Name},
		"search=" + url.QueryEscape("কস্তুরি ৬"):           {musk.Name},
		"search=" + url.QueryEscape("AKILLI ZİKİR yuzugu"): {ring.Name},
		"search=" + url.QueryEscape("%"):                   nil,
		"search=musk&category=tasbih":                      nil,
	} {
		names, _ := listProductNames(f.NewGuest(), "/products?"+query)
		assert.Equal(t, expectedNames, names, query)
	}
}

func TestArchivedProductIsHiddenFromShoppers(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)

	f.operator.Post("/admin/products/"+product.ID.String()+"/archive", nil).RequireStatus(http.StatusOK)

	names, _ := listProductNames(f.shopper, "/products")
	assert.Empty(t, names)
	f.shopper.Get("/products/"+product.ID.String()).RequireError(http.StatusNotFound, "not_found")
	archivedNames, _ := listProductNames(f.operator, "/admin/products?isArchived=true")
	assert.Equal(t, []string{product.Name}, archivedNames)
}

func TestRestoredProductIsOnSaleAgain(t *testing.T) {
	f := newFixture(t)
	productID := f.createProduct(nil).ID.String()
	f.operator.Post("/admin/products/"+productID+"/archive", nil).RequireStatus(http.StatusOK)

	f.operator.Post("/admin/products/"+productID+"/restore", nil).RequireStatus(http.StatusOK)

	f.shopper.Get("/products/" + productID).RequireStatus(http.StatusOK)
}

func TestInvalidProductIsRefused(t *testing.T) {
	f := newFixture(t)
	for field, values := range map[string][]any{
		"name":         {" "},
		"price":        {"0", "-1", "1.234", "1e3", "123456789", 100},
		"stock":        {-1},
		"category":     {"books"},
		"sku":          {"", "a b"},
		"images":       {[]string{"https://example.com/a.jpg"}, []string{"/media/posts/a/b.jpg"}},
		"translations": {apptest.JSON{"fr": shop.ProductText{}}},
	} {
		for _, value := range values {
			apiError := f.operator.Post("/admin/products", newProductBody(apptest.JSON{field: value})).RequireError(http.StatusBadRequest, "invalid_request")
			assert.Contains(t, apiError.Message, "body."+field)
		}
	}
}

func TestSKUIsUniqueInAnyCase(t *testing.T) {
	f := newFixture(t)
	f.createProduct(apptest.JSON{"sku": "oud"})

	f.operator.Post("/admin/products", newProductBody(apptest.JSON{"sku": "OUD"})).RequireError(http.StatusConflict, "sku_taken")
}

func TestSavingAnEarlierFormKeepsLaterSales(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)
	placeOrder(f.shopper, newOrderRequest(3, product))

	f.editProduct(product, apptest.JSON{"stockChange": 5}).RequireStatus(http.StatusOK)

	assert.EqualValues(t, 10-3+5, f.getProduct(product).Stock)
}

func TestSavingTheSameFormTwiceChangesTheStockOnce(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(nil)
	f.editProduct(product, apptest.JSON{"stockChange": 5}).RequireStatus(http.StatusOK)

	f.editProduct(product, apptest.JSON{"stockChange": 5}).RequireError(http.StatusConflict, "version_conflict")

	assert.EqualValues(t, 15, f.getProduct(product).Stock)
}

func TestStockChangeCannotMakeTheStockNegative(t *testing.T) {
	f := newFixture(t)

	f.editProduct(f.createProduct(nil), apptest.JSON{"stockChange": -11}).RequireError(http.StatusConflict, "insufficient_stock")
}

func TestImagesInUseAreThoseOfProductsAndOrders(t *testing.T) {
	f := newFixture(t)
	newImagePath := func() string { return "/media/products/" + uuid.NewString() + ".jpg" }
	sold, replaced, current, archived := newImagePath(), newImagePath(), newImagePath(), newImagePath()
	product := f.createProduct(apptest.JSON{"images": []string{sold, replaced}})
	placeOrder(f.shopper, newOrderRequest(1, product, f.createProduct(nil)))
	f.editProduct(product, apptest.JSON{"images": []string{current}}).RequireStatus(http.StatusOK)
	archivedID := f.createProduct(apptest.JSON{"images": []string{archived}}).ID
	f.operator.Post("/admin/products/"+archivedID.String()+"/archive", nil).RequireStatus(http.StatusOK)

	paths, err := f.NewShopService().ListImagePaths(t.Context())

	require.NoError(t, err)
	assert.ElementsMatch(t, []string{sold, current, archived}, paths)
}
