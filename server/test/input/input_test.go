// Package input_test sends invalid input to every route. It reads the routes from the router and
// their parameters from the OpenAPI document, so a new route needs no change here.
package input_test

import (
	"math"
	"testing"

	"islamicallone/server/dev"
	"islamicallone/server/internal/app"
	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/billing"
	"islamicallone/server/internal/billing/appstore"
)

func TestNoRouteAnswersInvalidInputWithServerError(t *testing.T) {
	for _, callerRole := range []role{guest, member, operator} {
		t.Run(string(callerRole), func(t *testing.T) {
			t.Parallel()
			server := apptest.NewServer(t, configureServer)
			for _, operation := range listOperations(t, server) {
				t.Run(operation.Method+" "+operation.Path, func(t *testing.T) {
					caller := &caller{t: t, server: server, role: callerRole, operation: operation}
					caller.selectPathID()
					for _, change := range caller.listMutations() {
						caller.sendMutation(change)
					}
				})
			}
		})
	}
}

func configureServer(dependencies *app.Dependencies) {
	dependencies.Config.IPRequestsPerMinute = math.MaxInt32
	dependencies.Config.MediaMinFreeBytes = 0
	dependencies.StoreVerifiers = dev.NewStoreVerifiers()
	// Unlike Google's, the App Store's real verifier makes no network request.
	dependencies.StoreVerifiers[billing.Apple] = appstore.NewVerifier(appstore.Config{}, appstore.RootFingerprint)
}
