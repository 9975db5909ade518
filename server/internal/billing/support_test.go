package billing_test

import (
	"net/http"
	"testing"
	"time"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/billing"
)

const (
	applicationID = "app.islamicallone"
	day           = 24 * time.Hour
)

// startTime has whole seconds, so that it survives each store's time format.
var startTime = time.Now().UTC().Truncate(time.Second)

func newServer(t *testing.T, store billing.Store, verifier billing.Verifier) *apptest.Server {
	return apptest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.StoreVerifiers = map[billing.Store]billing.Verifier{store: verifier}
	})
}

func postReceipt(server *apptest.Server, store billing.Store, receipt string) apptest.Response {
	return server.NewGuest().Post("/billing/receipts", apptest.JSON{"store": store, "receipt": receipt})
}

func redeemReceipt(server *apptest.Server, store billing.Store, receipt string) billing.Grant {
	return apptest.Decode[billing.Grant](postReceipt(server, store, receipt), http.StatusOK)
}

func getWithToken(server *apptest.Server, path, accessToken string) apptest.Response {
	return server.NewGuest().WithHeader("X-Entitlement-Token", accessToken).Get(path)
}

func getEntitlement(server *apptest.Server, grant billing.Grant) billing.Entitlement {
	return apptest.Decode[billing.Entitlement](getWithToken(server, "/billing/entitlement", grant.AccessToken), http.StatusOK)
}

func newActiveEntitlement(remainingTime time.Duration) billing.Entitlement {
	return billing.Entitlement{Premium: true, ProductID: "premium.monthly", ExpiresAt: startTime.Add(remainingTime)}
}
