package media_test

import (
	"context"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/content"
	"islamicallone/server/internal/media"
	"islamicallone/server/internal/platform/jobs"
	"islamicallone/server/internal/shop"
)

const day = 24 * time.Hour

func uploadProductImage(t *testing.T, operator *apptest.Client) string {
	t.Helper()
	return apptest.Decode[media.OperatorFile](uploadOperatorFile(t, operator, "products", "green.webp"), http.StatusCreated).URL
}

func newProductBody(imageURL string) apptest.JSON {
	return apptest.JSON{
		"sku": "oud", "category": "attar", "name": "Oud attar", "description": "",
		"translations": apptest.JSON{}, "price": "100.00", "images": []string{imageURL},
	}
}

func createProduct(operator *apptest.Client, imageURL string) shop.AdminProduct {
	body := newProductBody(imageURL)
	body["stock"] = 10
	return apptest.Decode[shop.AdminProduct](operator.Post("/admin/products", body), http.StatusCreated)
}

func replaceProductImage(operator *apptest.Client, product shop.AdminProduct, imageURL string) shop.AdminProduct {
	body := newProductBody(imageURL)
	body["version"], body["stockChange"] = product.Version, 0
	return apptest.Decode[shop.AdminProduct](operator.Put("/admin/products/"+product.ID.String(), body), http.StatusOK)
}

// saveClipDraft uploads a recording as the draft of one clip, whose current version is version.
func saveClipDraft(t *testing.T, operator *apptest.Client, version int32) (url string, item content.Item) {
	t.Helper()
	url = apptest.Decode[media.OperatorFile](uploadOperatorFile(t, operator, "clips", "untagged.mp3"), http.StatusCreated).URL
	body := apptest.JSON{"version": version, "document": apptest.JSON{"id": "takbir", "url": url}}
	return url, apptest.Decode[content.Item](operator.Put("/admin/content/clip/takbir/draft", body), http.StatusOK)
}

func publishClip(t *testing.T, operator *apptest.Client, version int32) (url string, item content.Item) {
	t.Helper()
	url, item = saveClipDraft(t, operator, version)
	response := operator.Post("/admin/content/clip/takbir/publish", apptest.JSON{"version": item.Version})
	return url, apptest.Decode[content.Item](response, http.StatusOK)
}

// sweepAcross runs the sweep at the start and at the end of duration.
func sweepAcross(server *apptest.Server, duration time.Duration) {
	server.RunPeriodicJob(media.SweepJob)
	server.AdvanceClock(duration)
	server.RunPeriodicJob(media.SweepJob)
}

func TestSweepDeletesReplacedProductImageAfter30Days(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	operator := server.SignInOperator()
	oldURL, newURL := uploadProductImage(t, operator), uploadProductImage(t, operator)
	replaceProductImage(operator, createProduct(operator, oldURL), newURL)

	sweepAcross(server, 31*day)

	assert.NoFileExists(t, resolveFilePath(server, oldURL))
	assert.NoFileExists(t, resolveFilePath(server, oldURL)+".thumbnail")
	assert.FileExists(t, resolveFilePath(server, newURL))
	assert.FileExists(t, resolveFilePath(server, newURL)+".thumbnail")
}

func TestSweepDeletesReplacedClipButNotThePublishedOneOrTheDraft(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	operator := server.SignInOperator()
	replacedURL, item := publishClip(t, operator, 0)
	publishedURL, item := publishClip(t, operator, item.Version)
	draftURL, _ := saveClipDraft(t, operator, item.Version)

	sweepAcross(server, 31*day)

	assert.NoFileExists(t, resolveFilePath(server, replacedURL))
	assert.FileExists(t, resolveFilePath(server, publishedURL))
	assert.FileExists(t, resolveFilePath(server, draftURL))
}

func TestSweepKeepsReplacedImageThatAnOrderShows(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	operator := server.SignInOperator()
	orderedURL := uploadProductImage(t, operator)
	product := createProduct(operator, orderedURL)
	server.SignInMember().WithHeader("Idempotency-Key", uuid.NewString()).Post("/orders", shop.OrderRequest{
		Recipient:   shop.Recipient{Name: "Test Shopper", Phone: "01700000000", Address: "House 1, Road 2, Dhaka"},
		Items:       []shop.CartItem{{ProductID: product.ID, Quantity: 1, UnitPrice: product.Price}},
		Currency:    "BDT",
		DeliveryFee: "0",
	}).RequireStatus(http.StatusCreated)
	replaceProductImage(operator, product, uploadProductImage(t, operator))

	sweepAcross(server, 31*day)

	assert.FileExists(t, resolveFilePath(server, orderedURL))
}

func TestSweepKeepsImageOfArchivedProduct(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	operator := server.SignInOperator()
	url := uploadProductImage(t, operator)
	operator.Post("/admin/products/"+createProduct(operator, url).ID.String()+"/archive", nil).RequireStatus(http.StatusOK)

	sweepAcross(server, 31*day)

	assert.FileExists(t, resolveFilePath(server, url))
}

func TestSweepCountsRetentionFromTheLastUse(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	url := uploadProductImage(t, server.SignInOperator())
	sweepAcross(server, 29*day)
	operator := server.SignInOperator()
	product := createProduct(operator, url)
	server.RunPeriodicJob(media.SweepJob)
	replaceProductImage(operator, product, uploadProductImage(t, operator))

	sweepAcross(server, 29*day)

	assert.FileExists(t, resolveFilePath(server, url))
}

func TestSweepDeletesNothingWhileTheUsedFilesCannotBeListed(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	url := uploadProductImage(t, server.SignInOperator())
	server.RunPeriodicJob(media.SweepJob)
	server.AdvanceClock(31 * day)
	registry := jobs.NewRegistry(server.Pool)
	server.NewMediaService().RegisterJobs(registry, func(context.Context) ([]string, error) { return nil, assert.AnError })

	err := registry.RunPeriodic(t.Context(), media.SweepJob)

	require.ErrorIs(t, err, assert.AnError)
	assert.FileExists(t, resolveFilePath(server, url))
}

func TestSweepKeepsFileThatTheServerDidNotName(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	uploadProductImage(t, server.SignInOperator())
	filePath := resolveFilePath(server, "/media/products/logo.jpg")
	require.NoError(t, os.WriteFile(filePath, nil, 0o600))

	sweepAcross(server, 31*day)

	assert.FileExists(t, filePath)
}
