package admin_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/admin"
	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/platform/httpapi"
)

func listEntries(operator *apptest.Client, query string) httpapi.Page[admin.AuditEntry] {
	return apptest.Decode[httpapi.Page[admin.AuditEntry]](operator.Get("/admin/audit-entries"+query), http.StatusOK)
}

func getLatestEntry(t *testing.T, operator *apptest.Client) admin.AuditEntry {
	entries := listEntries(operator, "").Items
	require.NotEmpty(t, entries)
	return entries[0]
}

func TestAuditRecordsWhoChangedWhat(t *testing.T) {
	t.Parallel()
	operator := apptest.NewServer(t).SignInOperator()

	operator.Post("/admin/blocked-words", apptest.JSON{"word": "lottery"})

	entry := getLatestEntry(t, operator)
	assert.Equal(t, operator.User.Email, entry.OperatorEmail)
	assert.Equal(t, "addBlockedWord", entry.OperationID)
	assert.JSONEq(t, `{"word": "lottery"}`, string(entry.Request))
	assert.True(t, entry.IsConfirmed)
}

func TestAuditRecordsAnUploadWithoutItsContent(t *testing.T) {
	t.Parallel()
	operator := apptest.NewServer(t).SignInOperator()

	response := operator.Post("/admin/media/products", bytes.NewReader(apptest.EncodeImage(t))).RequireStatus(http.StatusCreated)

	entry := getLatestEntry(t, operator)
	assert.Equal(t, "uploadProductImage", entry.OperationID)
	assert.Empty(t, entry.Request)
	assert.JSONEq(t, string(response.Body), string(entry.Result))
}

func TestAuditNamesTheSuspendedUser(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	operator, member := server.SignInOperator(), server.SignInMember().User

	operator.Put("/admin/suspensions/"+member.ID.String(), nil)

	assert.Equal(t, member.Email, getLatestEntry(t, operator).TargetEmail)
}

func TestAuditNamesTheUnblockedWord(t *testing.T) {
	t.Parallel()
	operator := apptest.NewServer(t).SignInOperator()
	added := operator.Post("/admin/blocked-words", apptest.JSON{"word": "lottery"})
	var word struct{ ID string }
	require.NoError(t, json.Unmarshal(added.Body, &word))

	operator.Delete("/admin/blocked-words/" + word.ID)

	assert.JSONEq(t, `{"id": "`+word.ID+`", "word": "lottery"}`, string(getLatestEntry(t, operator).Result))
}

func TestAuditKeepsNoShopperDetails(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	operator := server.SignInOperator()
	type created struct{ ID string }
	product := apptest.Decode[created](operator.Post("/admin/products", apptest.JSON{
		"sku": "oud", "category": "attar", "name": "Oud", "description": "", "translations": apptest.JSON{}, "price": "5", "stock": 1, "images": []string{},
	}), http.StatusCreated)
	order := apptest.Decode[created](server.SignInMember().WithHeader("Idempotency-Key", uuid.NewString()).Post("/orders", apptest.JSON{
		"name": "Test Shopper", "phone": "01000000000", "address": "House 1", "currency": "BDT", "deliveryFee": "0",
		"items": []apptest.JSON{{"productId": product.ID, "quantity": 1, "unitPrice": "5"}},
	}), http.StatusCreated)

	operator.Post("/admin/orders/"+order.ID+"/status", apptest.JSON{"status": "confirmed"}).RequireStatus(http.StatusOK)

	assert.JSONEq(t, `{"id": "`+order.ID+`", "number": 1001}`, string(getLatestEntry(t, operator).Result))
}

func TestAuditOmitsALargeRequestBody(t *testing.T) {
	t.Parallel()
	operator := apptest.NewServer(t).SignInOperator()
	document := apptest.JSON{"id": "long", "summary": strings.Repeat("a", 40_000)}

	operator.Put("/admin/content/course/long/draft", apptest.JSON{"version": 0, "document": document}).RequireStatus(http.StatusOK)

	entry := getLatestEntry(t, operator)
	assert.Empty(t, entry.Request)
	assert.JSONEq(t, `{"kind": "course", "id": "long"}`, string(entry.Result))
}

func TestAuditSkipsRequestsThatChangeNothing(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	operator := server.SignInOperator()

	operator.Get("/admin/orders").RequireStatus(http.StatusOK)
	operator.Post("/admin/product-imports/preview", strings.NewReader("sku\noud\n")).RequireStatus(http.StatusOK)
	operator.Post("/admin/blocked-words", apptest.JSON{"word": " "}).RequireStatus(http.StatusBadRequest)
	server.SignInMember().Post("/admin/blocked-words", apptest.JSON{"word": "lottery"}).RequireStatus(http.StatusForbidden)

	assert.Empty(t, listEntries(operator, "").Items)
}

func TestChangeIsRefusedWhenItCannotBeAudited(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	_, err := server.Pool.Exec(t.Context(), "DROP TABLE audit_entries")
	require.NoError(t, err)

	server.SignInOperator().Post("/admin/blocked-words", apptest.JSON{"word": "lottery"}).RequireStatus(http.StatusInternalServerError)

	assert.Zero(t, server.CountRows("blocked_words WHERE word = 'lottery'"))
}

func TestAuditMarksAFailedChangeAsUnconfirmed(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	operator := server.SignInOperator()
	_, err := server.Pool.Exec(t.Context(), "DROP TABLE blocked_words")
	require.NoError(t, err)

	operator.Post("/admin/blocked-words", apptest.JSON{"word": "lottery"}).RequireStatus(http.StatusInternalServerError)

	assert.False(t, getLatestEntry(t, operator).IsConfirmed)
}

func TestAuditPagesNewestFirst(t *testing.T) {
	t.Parallel()
	operator := apptest.NewServer(t).SignInOperator()
	operator.Post("/admin/blocked-words", apptest.JSON{"word": "first"})
	operator.Post("/admin/blocked-words", apptest.JSON{"word": "second"})

	firstPage := listEntries(operator, "?limit=1")
	lastPage := listEntries(operator, "?limit=1&cursor="+firstPage.NextCursor)

	assert.JSONEq(t, `{"word": "second"}`, string(firstPage.Items[0].Request))
	assert.JSONEq(t, `{"word": "first"}`, string(lastPage.Items[0].Request))
	assert.Empty(t, lastPage.NextCursor)
}
