package shop

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"

	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/platform/language"
	"islamicallone/server/internal/shop/queries"
)

var errCurrencyInUse = httpapi.NewError(http.StatusConflict, "currency_in_use", "currency can change only while every product is archived")

// Settings holds the shop's currency and its terms of delivery.
type Settings struct {
	Currency                 string                   `json:"currency"                 pattern:"^[A-Z]{3}$" doc:"ISO 4217 code of every price."`
	DeliveryFee              Amount                   `json:"deliveryFee"`
	DeliveryArea             string                   `json:"deliveryArea"             maxLength:"200"      doc:"Where the shop delivers, as shown to shoppers."`
	DeliveryAreaTranslations map[language.Code]string `json:"deliveryAreaTranslations"`
}

func convertSettings(row queries.ShopSetting) (Settings, error) {
	settings := Settings{Currency: row.Currency, DeliveryFee: formatAmount(row.DeliveryFee), DeliveryArea: row.DeliveryArea}
	return settings, json.Unmarshal(row.DeliveryAreaTranslations, &settings.DeliveryAreaTranslations)
}

func (service *Service) loadSettings(ctx context.Context) (Settings, error) {
	row, err := service.queries.GetSettings(ctx)
	if err != nil {
		return Settings{}, fmt.Errorf("load settings: %w", err)
	}
	return convertSettings(row)
}

// UpdateSettings refuses a change of currency that would reprice the products on sale.
func (service *Service) UpdateSettings(ctx context.Context, settings Settings) (Settings, error) {
	translations, err := encodeTranslations("body.deliveryAreaTranslations", settings.DeliveryAreaTranslations)
	if err != nil {
		return Settings{}, err
	}
	var row queries.ShopSetting
	err = pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		current, err := txQueries.LockSettings(ctx)
		if err != nil {
			return err
		}
		hasProducts, err := txQueries.HasActiveProducts(ctx)
		if err != nil {
			return err
		}
		if hasProducts && settings.Currency != current.Currency {
			return errCurrencyInUse
		}
		row, err = txQueries.UpdateSettings(ctx, queries.UpdateSettingsParams{
			Currency:                 settings.Currency,
			DeliveryFee:              settings.DeliveryFee.toDecimal(),
			DeliveryArea:             strings.TrimSpace(settings.DeliveryArea),
			DeliveryAreaTranslations: translations,
		})
		return err
	})
	if err != nil {
		return Settings{}, fmt.Errorf("update settings: %w", err)
	}
	return convertSettings(row)
}

// encodeTranslations returns a JSON object, and refuses a key that is not an interface language.
func encodeTranslations[Text any](location string, translations map[language.Code]Text) ([]byte, error) {
	if len(translations) == 0 {
		return []byte("{}"), nil
	}
	for code := range translations {
		if !code.IsSupported() {
			return nil, httpapi.NewBadRequestError(fmt.Sprintf("%s: expected keys among %v, got %q", location, language.All, code))
		}
	}
	return json.Marshal(translations)
}
