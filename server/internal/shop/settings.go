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
	Version                  int32                    `json:"version,omitempty" minimum:"1" doc:"Counts the saves. An update sends the version that its form loaded; one without a version always overwrites."`
}

func convertSettings(row queries.ShopSetting) (Settings, error) {
	settings := Settings{Currency: row.Currency, DeliveryFee: formatAmount(row.DeliveryFee), DeliveryArea: row.DeliveryArea, Version: row.Version}
	return settings, json.Unmarshal(row.DeliveryAreaTranslations, &settings.DeliveryAreaTranslations)
}

func (service *Service) loadSettings(ctx context.Context) (Settings, error) {
	row, err := service.queries.GetSettings(ctx)
	if err != nil {
		return Settings{}, fmt.Errorf("load settings: %w", err)
	}
	return convertSettings(row)
}

// UpdateSettings refuses an outdated settings.Version, and a change of currency that would reprice the products on sale.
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
		if settings.Version != 0 && settings.Version != current.Version {
			return errVersionConflict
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
