package shop

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/shop/queries"
)

// AdminOrder is an order as operators see it.
type AdminOrder struct {
	Order
	NextStatuses []Status `json:"nextStatuses" doc:"The statuses that an operator can set now."`
}

// OrderFilter selects orders for the list and the export, newest first.
type OrderFilter struct {
	Status        Status    `query:"status"`
	Search        string    `query:"search" maxLength:"100" doc:"Part of the number, name, phone or tracking number. #1001 matches that number only."`
	CreatedFrom   time.Time `query:"createdFrom"`
	CreatedBefore time.Time `query:"createdBefore"`
}

func newAdminOrder(order Order) AdminOrder {
	return AdminOrder{Order: order, NextStatuses: nextStatuses[order.Status]}
}

func (service *Service) searchOrders(ctx context.Context, filter OrderFilter, beforeNumber int64, rowLimit int32) ([]Order, error) {
	if filter.CreatedBefore.IsZero() {
		filter.CreatedBefore = httpapi.MaxTimeKey.Time
	}
	var rows []queries.Order
	err := service.runWithCustomPlans(ctx, func(txQueries *queries.Queries) (err error) {
		rows, err = txQueries.SearchOrders(ctx, queries.SearchOrdersParams{
			BeforeNumber:  beforeNumber,
			Status:        string(filter.Status),
			SearchPattern: createOrderPattern(filter.Search),
			CreatedFrom:   filter.CreatedFrom,
			CreatedBefore: filter.CreatedBefore,
			RowLimit:      rowLimit,
		})
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("search orders: %w", err)
	}
	return service.describeOrders(ctx, rows)
}

func (service *Service) listAdminOrders(ctx context.Context, filter OrderFilter, query httpapi.PageQuery) (httpapi.Page[AdminOrder], error) {
	beforeNumber, err := httpapi.DecodeCursor(query, firstPageKey)
	if err != nil {
		return httpapi.Page[AdminOrder]{}, err
	}
	orders, err := service.searchOrders(ctx, filter, beforeNumber, query.RowLimit())
	if err != nil {
		return httpapi.Page[AdminOrder]{}, err
	}
	adminOrders := make([]AdminOrder, len(orders))
	for index, order := range orders {
		adminOrders[index] = newAdminOrder(order)
	}
	return httpapi.NewPage(query, adminOrders, func(order AdminOrder) int64 { return order.Number })
}

func (service *Service) setTrackingNumber(ctx context.Context, orderID uuid.UUID, trackingNumber string) (Order, error) {
	row, err := service.queries.SetTrackingNumber(ctx, queries.SetTrackingNumberParams{ID: orderID, TrackingNumber: strings.TrimSpace(trackingNumber)})
	return service.describeOrder(ctx, row, err)
}
