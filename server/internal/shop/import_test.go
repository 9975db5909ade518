package shop_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/shop"
)

func (f fixture) postFile(path, file string) apptest.Response {
	return f.operator.WithHeader("Content-Type", "text/csv").Post(path, strings.NewReader(file))
}

func (f fixture) previewImport(file string) shop.ImportPreview {
	return apptest.Decode[shop.ImportPreview](f.postFile("/admin/product-imports/preview", file), http.StatusOK)
}

func (f fixture) postImport(file string, preview shop.ImportPreview) apptest.Response {
	return f.postFile("/admin/product-imports?previewToken="+preview.PreviewToken, file)
}

func TestImportCreatesProductsFromASpreadsheetsFile(t *testing.T) {
	f := newFixture(t)
	file := "\uFEFFSKU;Name;Category;Price;Stock;Name (bn)\r\nring;\"Ring; gold\";Digital tasbih;1.250,50 ₺;১২;আংটি\r\n;;;;;\r\n"

	f.postImport(file, f.previewImport(file)).RequireStatus(http.StatusOK)

	products := apptest.Decode[httpapi.Page[shop.Product]](f.shopper.Get("/products"), http.StatusOK).Items
	require.Len(t, products, 1)
	product := products[0]
	assert.Equal(t, []any{"Ring; gold", shop.Category("tasbih"), shop.Amount("1250.50"), int32(12), "আংটি"},
		[]any{product.Name, product.Category, product.Price, product.Stock, product.Translations["bn"].Name})
}

func TestPreviewChangesNothing(t *testing.T) {
	f := newFixture(t)

	preview := f.previewImport("sku,name,category,price\na,Oud,attar,10\n")

	assert.Equal(t, 1, preview.CreateCount)
	assert.Zero(t, f.CountRows("products"))
}

func TestPreviewNamesTheColumnsThatItIgnores(t *testing.T) {
	f := newFixture(t)

	preview := f.previewImport("sku,name,category,price,Stok\na,Oud,attar,10,5\n")

	assert.Equal(t, []string{"Stok"}, preview.IgnoredColumns)
}

func TestImportKeepsTheValuesOfEmptyCells(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(apptest.JSON{
		"sku": "oud", "images": []string{"/media/products/00000000-0000-0000-0000-000000000000.jpg"},
		"translations": apptest.JSON{"tr": shop.ProductText{Name: "Ud esansı"}},
	})
	file := "sku,name,price,stock\nOUD,,120,\n"

	f.postImport(file, f.previewImport(file)).RequireStatus(http.StatusOK)

	expected := product
	expected.Price, expected.Version = "120.00", 2
	assert.Equal(t, expected, f.getProduct(product))
}

func TestPreviewReportsErrorsByLineAndColumn(t *testing.T) {
	f := newFixture(t)

	preview := f.previewImport(strings.Join([]string{
		"sku,name,category,price,stock",
		"a,Oud,attar,10,1",
		"A,Oud,attar,10,1",
		"b,,books,free,1.5",
		"c d,??? ???,attar,0,-1",
		"e,Oud, 12 ml,attar,10,1",
		"f," + strings.Repeat("x", 121) + ",attar,100000000,99999999999999999999",
	}, "\n"))

	columnsByLine := map[int][]string{}
	for _, row := range preview.Rows {
		for _, rowError := range row.Errors {
			columnsByLine[row.Line] = append(columnsByLine[row.Line], rowError.Column)
		}
	}
	assert.Equal(t, map[int][]string{
		3: {"sku"}, 4: {"name", "category", "price", "stock"}, 5: {"sku", "name", "price", "stock"}, 6: {""}, 7: {"name", "price", "stock"},
	}, columnsByLine)
}

func TestImportWithAnInvalidRowSavesNothing(t *testing.T) {
	f := newFixture(t)
	file := "sku,name,category,price\na,Oud,attar,10\nb,Musk,attar,free\n"

	f.postImport(file, f.previewImport(file)).RequireError(http.StatusBadRequest, "invalid_rows")

	assert.Zero(t, f.CountRows("products"))
}

func TestImportDoesNotOverwriteASaleMadeAfterItsPreview(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(apptest.JSON{"sku": "oud"})
	file := "sku,stock\noud,10\n"
	preview := f.previewImport(file)
	placeOrder(f.shopper, newOrderRequest(3, product))

	f.postImport(file, preview).RequireError(http.StatusConflict, "preview_outdated")

	assert.EqualValues(t, 7, f.getProduct(product).Stock)
}

func TestImportOfPricesKeepsASaleMadeAfterItsPreview(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct(apptest.JSON{"sku": "oud"})
	file := "sku,price\noud,120\n"
	preview := f.previewImport(file)
	placeOrder(f.shopper, newOrderRequest(3, product))

	f.postImport(file, preview).RequireStatus(http.StatusOK)

	assert.EqualValues(t, 7, f.getProduct(product).Stock)
}

func TestUnusableFileIsRefused(t *testing.T) {
	f := newFixture(t)

	for _, file := range []string{"name,price\nOud,10\n", "sku,name\n", "PK\x03\x04\x14\x00", "sku\n" + strings.Repeat("a\n", 2001)} {
		f.postFile("/admin/product-imports/preview", file).RequireError(http.StatusBadRequest, "invalid_file")
	}
}
