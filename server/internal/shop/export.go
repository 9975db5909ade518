package shop

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/danielgtaylor/huma/v2"

	"islamicallone/server/internal/shop/spreadsheet"
)

const exportBatchSize = 1000

var exportHeader = []string{
	"number", "placed_at_utc", "status", "name", "phone", "address", "items",
	"currency", "subtotal", "delivery_fee", "total", "tracking_number",
}

func (service *Service) handleExportOrders(ctx context.Context, filter *OrderFilter) (*huma.StreamResponse, error) {
	// The first batch is loaded before the status is sent, so that an invalid filter gets an error response.
	firstBatch, err := service.searchOrders(ctx, *filter, firstPageKey, exportBatchSize)
	if err != nil {
		return nil, err
	}
	return &huma.StreamResponse{Body: func(response huma.Context) {
		response.SetHeader("Content-Type", "text/csv; charset=utf-8")
		response.SetHeader("Content-Disposition", `attachment; filename="orders.csv"`)
		response.SetHeader("Cache-Control", "no-store")
		if err := service.writeOrders(response.Context(), response.BodyWriter(), *filter, firstBatch); err != nil {
			service.logger.ErrorContext(response.Context(), "order export failed", "error", err)
			// The status is sent already. Aborting keeps a partial file from looking complete.
			panic(http.ErrAbortHandler)
		}
	}}, nil
}

// writeOrders holds one batch in memory, and no connection while the client reads.
func (service *Service) writeOrders(ctx context.Context, output io.Writer, filter OrderFilter, firstBatch []Order) error {
	writer, err := spreadsheet.NewWriter(output, exportHeader)
	if err != nil {
		return err
	}
	for orders := firstBatch; ; {
		for _, order := range orders {
			if err := writer.WriteRow(formatExportRow(order)); err != nil {
				return err
			}
		}
		if len(orders) < exportBatchSize {
			return writer.Flush()
		}
		if orders, err = service.searchOrders(ctx, filter, orders[len(orders)-1].Number, exportBatchSize); err != nil {
			return err
		}
	}
}

func formatExportRow(order Order) []string {
	items := make([]string, len(order.Items))
	for index, item := range order.Items {
		items[index] = fmt.Sprintf("%d × %s (%s)", item.Quantity, item.Name, item.SKU)
	}
	return []string{
		strconv.FormatInt(order.Number, 10),
		order.CreatedAt.UTC().Format(time.DateTime),
		string(order.Status),
		order.Name,
		spreadsheet.KeepDigits(order.Phone),
		order.Address,
		strings.Join(items, "\n"),
		order.Currency,
		string(order.Subtotal),
		string(order.DeliveryFee),
		string(order.Total),
		spreadsheet.KeepDigits(order.TrackingNumber),
	}
}
