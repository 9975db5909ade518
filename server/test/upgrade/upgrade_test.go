// Package upgrade_test checks that a database of an earlier release loses nothing in `migrate`.
package upgrade_test

import (
	_ "embed"
	"encoding/json"
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/migrations"
)

// firstReleaseVersion is the last migration of the first release.
const firstReleaseVersion = 20270111002100

const postPath = "/posts/00000000-0000-0000-0000-000000000005"

//go:embed testdata/version-1.sql
var firstReleaseRows string

func newUpgradedServer(t *testing.T) *apptest.Server {
	server := apptest.NewServer(t)
	_, err := server.Pool.Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(server.Pool), migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), firstReleaseVersion)
	require.NoError(t, err)
	require.NoError(t, provider.Close())
	_, err = server.Pool.Exec(t.Context(), firstReleaseRows)
	require.NoError(t, err)

	output, err := server.RunCommand("migrate")
	require.NoError(t, err, output)
	return server
}

func TestRowsOfTheFirstReleaseAreServedAfterMigration(t *testing.T) {
	server := newUpgradedServer(t)
	member := server.NewGuest().WithHeader("Authorization", "Bearer member-token")
	operator := server.NewGuest().WithHeader("Authorization", "Bearer operator-token")

	// For a page, expectedFields are those of its only item.
	for _, testCase := range []struct {
		client               *apptest.Client
		path, expectedFields string
	}{
		{member, "/me", `{"email": "member@example.com", "displayName": "সদস্য", "language": "bn"}`},
		{operator, "/admin/me", `{"email": "operator@example.com", "role": "operator"}`},
		{operator, "/admin/shop/settings", `{"deliveryFee": "60.00", "deliveryArea": "Dhaka", "deliveryAreaTranslations": {"bn": "ঢাকা"}}`},
		{member, "/products?search=attar", `{"name": "Oud attar", "price": "250.50", "stock": 8, "translations": {"tr": {"name": "Ud", "description": ""}}}`},
		{member, "/orders/mine", `{"number": 1001, "status": "placed", "address": "House 1", "total": "561.00", "items": [{
			"productId": "00000000-0000-0000-0000-000000000003", "quantity": 2, "unitPrice": "250.50", "sku": "oud", "name": "Oud attar", "translations": {}
		}]}`},
		{member, postPath, `{"text": "A post", "likeCount": 1, "commentCount": 1, "isLiked": true}`},
		{member, postPath + "/comments", `{"text": "A comment", "status": "visible"}`},
		{operator, "/admin/moderation/queue", `{"targetType": "post", "text": "A post", "firstReportedAt": "2027-01-01T00:00:00Z"}`},
		{operator, "/admin/content/course?search=zakat", `{"draft": {"id": "draft", "title": {"en": "Zakat"}}}`},
		{operator, "/admin/content/hadith?isImported=true", `{"published": {"id": "imported", "arabic": "أول"}}`},
		{member, "/content/changes?after=2", `{"isRestart": false, "revision": 4, "changes": [
			{"kind": "hadith", "id": "published", "document": {"id": "published", "arabic": "ثان"}}, {"kind": "dua", "id": "withdrawn"}
		]}`},
	} {
		var expectedFields apptest.JSON
		require.NoError(t, json.Unmarshal([]byte(testCase.expectedFields), &expectedFields))

		resource := apptest.Decode[apptest.JSON](testCase.client.Get(testCase.path), http.StatusOK)

		if items, isPage := resource["items"].([]any); isPage {
			require.Len(t, items, 1, testCase.path)
			resource = items[0].(apptest.JSON)
		}
		assert.Subset(t, resource, expectedFields, testCase.path)
	}
}
