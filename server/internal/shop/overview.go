package shop

import (
	"context"
	"fmt"
	"time"
	_ "time/tzdata" // A minimal container image has no zone database.

	"github.com/shopspring/decimal"

	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/shop/queries"
)

const overviewProductLimit = 10

// DailySales sums the orders that were placed on one day and are not cancelled.
type DailySales struct {
	Date       string `json:"date" format:"date"`
	OrderCount int64  `json:"orderCount"`
	Total      Amount `json:"total"`
}

// Overview holds the shop's figures for the console's first page.
type Overview struct {
	PlacedOrderCount    int64          `json:"placedOrderCount"`
	ConfirmedOrderCount int64          `json:"confirmedOrderCount"`
	ShippedOrderCount   int64          `json:"shippedOrderCount"`
	LowStockCount       int64          `json:"lowStockCount"`
	LowStockProducts    []AdminProduct `json:"lowStockProducts" doc:"At most 10, lowest stock first."`
	Currency            string         `json:"currency"`
	DailySales          []DailySales   `json:"dailySales" doc:"Every day, oldest first, ending today."`
}

func (service *Service) loadOverview(ctx context.Context, timeZone string, dayCount int) (Overview, error) {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return Overview{}, httpapi.NewBadRequestError(fmt.Sprintf("query.timeZone: expected an IANA time zone, got %q", timeZone))
	}
	settings, err := service.loadSettings(ctx)
	if err != nil {
		return Overview{}, err
	}
	counts, err := service.queries.CountOpenOrders(ctx)
	if err != nil {
		return Overview{}, fmt.Errorf("count open orders: %w", err)
	}
	overview := Overview{
		PlacedOrderCount: counts.PlacedCount, ConfirmedOrderCount: counts.ConfirmedCount, ShippedOrderCount: counts.ShippedCount,
		Currency: settings.Currency,
	}

	lowStockRows, err := service.queries.ListLowStockProducts(ctx, queries.ListLowStockProductsParams{MaxStock: lowStockThreshold, RowLimit: overviewProductLimit})
	if err != nil {
		return Overview{}, fmt.Errorf("list low stock: %w", err)
	}
	var productRows []queries.Product
	for _, row := range lowStockRows {
		overview.LowStockCount = row.TotalCount
		productRows = append(productRows, row.Product)
	}
	if overview.LowStockProducts, err = service.describeProducts(ctx, productRows); err != nil {
		return Overview{}, err
	}
	overview.DailySales, err = service.sumDailySales(ctx, settings.Currency, location, dayCount)
	return overview, err
}

func (service *Service) sumDailySales(ctx context.Context, currency string, location *time.Location, dayCount int) ([]DailySales, error) {
	year, month, today := service.now().In(location).Date()
	dayStarts := make([]time.Time, dayCount)
	sales := make([]DailySales, dayCount)
	for index := range dayCount {
		day := today - (dayCount - 1) + index
		dayStarts[index] = time.Date(year, month, day, 0, 0, 0, 0, location)
		// The label comes from UTC, because daylight saving time can skip a local midnight.
		sales[index] = DailySales{Date: time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Format(time.DateOnly), Total: formatAmount(decimal.Zero)}
	}
	rows, err := service.queries.SumDailySales(ctx, queries.SumDailySalesParams{DayStarts: dayStarts, FirstDayStart: dayStarts[0], Currency: currency})
	if err != nil {
		return nil, fmt.Errorf("sum daily sales: %w", err)
	}
	for _, row := range rows {
		sales[row.DayNumber-1].OrderCount = row.OrderCount
		sales[row.DayNumber-1].Total = formatAmount(row.Total)
	}
	return sales, nil
}
