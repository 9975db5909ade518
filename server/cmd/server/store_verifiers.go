package main

import (
	"errors"
	"time"

	"github.com/caarlos0/env/v11"

	"islamicallone/server/internal/billing"
	"islamicallone/server/internal/billing/appstore"
	"islamicallone/server/internal/billing/playstore"
)

// loadStoreVerifiers leaves Google Play out if PLAY_SERVICE_ACCOUNT_FILE is not set. The App Store needs no secret.
func loadStoreVerifiers() (map[billing.Store]billing.Verifier, error) {
	appleConfig, appleErr := env.ParseAs[appstore.Config]()
	googleConfig, googleErr := env.ParseAs[playstore.Config]()
	if err := errors.Join(appleErr, googleErr); err != nil {
		return nil, err
	}
	verifiers := map[billing.Store]billing.Verifier{billing.Apple: appstore.NewVerifier(appleConfig, appstore.RootFingerprint)}
	if googleConfig.ServiceAccountKey == "" {
		return verifiers, nil
	}
	googleVerifier, err := playstore.NewVerifier(googleConfig, playstore.GoogleEndpoints, time.Now)
	if err != nil {
		return nil, err
	}
	verifiers[billing.Google] = googleVerifier
	return verifiers, nil
}
