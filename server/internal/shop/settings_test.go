package shop_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/shop"
)

func (f fixture) getSettings() shop.Settings {
	return apptest.Decode[shop.Settings](f.NewGuest().Get("/shop/settings"), http.StatusOK)
}

// saveDeliveryFee saves the form that was loaded as settings.
func (f fixture) saveDeliveryFee(settings shop.Settings, deliveryFee shop.Amount) apptest.Response {
	settings.DeliveryFee = deliveryFee
	return f.operator.Put("/admin/shop/settings", settings)
}

func TestDeliveryIsFreeByDefault(t *testing.T) {
	f := newFixture(t)

	assert.EqualValues(t, "0.00", f.getSettings().DeliveryFee)
}

func TestCurrencyChangesOnlyWithoutProductsOnSale(t *testing.T) {
	f := newFixture(t)
	f.updateSettings("TRY", "0").RequireStatus(http.StatusOK)
	assert.Equal(t, "TRY", f.createProduct(nil).Currency)

	f.updateSettings("USD", "0").RequireError(http.StatusConflict, "currency_in_use")
}

func TestSettingsWithAnOutdatedVersionAreRefused(t *testing.T) {
	f := newFixture(t)
	loaded := f.getSettings()
	f.saveDeliveryFee(loaded, "60").RequireStatus(http.StatusOK)

	f.saveDeliveryFee(loaded, "80").RequireError(http.StatusConflict, "version_conflict")

	assert.EqualValues(t, "60.00", f.getSettings().DeliveryFee)
}

func TestSavedSettingsHoldTheVersionForTheNextSave(t *testing.T) {
	f := newFixture(t)

	saved := apptest.Decode[shop.Settings](f.saveDeliveryFee(f.getSettings(), "60"), http.StatusOK)

	f.saveDeliveryFee(saved, "80").RequireStatus(http.StatusOK)
}

func TestSettingsWithoutAVersionOverwrite(t *testing.T) {
	f := newFixture(t)
	f.saveDeliveryFee(f.getSettings(), "60").RequireStatus(http.StatusOK)

	f.updateSettings("BDT", "80").RequireStatus(http.StatusOK)

	assert.EqualValues(t, "80.00", f.getSettings().DeliveryFee)
}

func TestConcurrentSavesOfOneVersionSucceedOnce(t *testing.T) {
	f := newFixture(t)
	loaded := f.getSettings()

	countByStatus := sendConcurrently(10, func(int) apptest.Response { return f.saveDeliveryFee(loaded, "60") })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 9}, countByStatus)
}
