package shop

import (
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/shop/queries"
)

var (
	errCartOutdated       = httpapi.NewError(http.StatusConflict, "cart_outdated", "details lists the items that cannot be sold as requested")
	errDeliveryFeeChanged = httpapi.NewError(http.StatusConflict, "delivery_fee_changed", "deliveryFee differs from the shop's")
)

// ItemProblem flags an item in the details of a cart_outdated error.
type ItemProblem struct {
	ProductID uuid.UUID `json:"productId"`
	// Problem is unavailable, insufficient_stock or price_changed.
	Problem string `json:"problem"`
}

// calculateSubtotal prices request from products, and refuses it if it differs from them or from settings.
func calculateSubtotal(request OrderRequest, products []queries.Product, settings queries.ShopSetting) (decimal.Decimal, error) {
	subtotal := decimal.Zero
	var problems []ItemProblem
	for _, item := range request.Items {
		index := slices.IndexFunc(products, func(product queries.Product) bool { return product.ID == item.ProductID })
		switch {
		case index < 0 || products[index].IsArchived:
			problems = append(problems, ItemProblem{ProductID: item.ProductID, Problem: "unavailable"})
		case products[index].Stock < item.Quantity:
			problems = append(problems, ItemProblem{ProductID: item.ProductID, Problem: "insufficient_stock"})
		case request.Currency != settings.Currency || !products[index].Price.Equal(item.UnitPrice.toDecimal()):
			problems = append(problems, ItemProblem{ProductID: item.ProductID, Problem: "price_changed"})
		default:
			subtotal = subtotal.Add(products[index].Price.Mul(decimal.NewFromInt32(item.Quantity)))
		}
	}
	if len(problems) > 0 {
		return decimal.Zero, errCartOutdated.WithDetails(problems)
	}
	if !settings.DeliveryFee.Equal(request.DeliveryFee.toDecimal()) {
		return decimal.Zero, errDeliveryFeeChanged
	}
	return subtotal, nil
}
