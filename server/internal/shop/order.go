package shop

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/platform/language"
	"islamicallone/server/internal/shop/queries"
)

// Another user's order gets the same response as one that does not exist.
var errOrderNotFound = httpapi.NewNotFoundError("order")

// Recipient is who receives an order. Its fields are empty in an anonymized order.
type Recipient struct {
	Name    string `json:"name"    maxLength:"100" pattern:"\\S" patternDescription:"filled in"`
	Phone   string `json:"phone"   pattern:"^\\+?[0-9]{7,15}$" patternDescription:"7 to 15 ASCII digits, with an optional leading +"`
	Address string `json:"address" maxLength:"500" pattern:"\\S" patternDescription:"filled in"`
}

// ItemTranslation is an item's name in one language.
type ItemTranslation struct {
	Name string `json:"name"`
}

// OrderItem is a product as it was sold.
type OrderItem struct {
	ProductID    uuid.UUID                         `json:"productId"`
	Quantity     int32                             `json:"quantity"`
	UnitPrice    Amount                            `json:"unitPrice"`
	SKU          string                            `json:"sku"`
	Name         string                            `json:"name"`
	Translations map[language.Code]ItemTranslation `json:"translations"`
	Image        string                            `json:"image,omitempty"`
}

// StatusEvent records when an order reached a status.
type StatusEvent struct {
	Status     Status    `json:"status"`
	OccurredAt time.Time `json:"occurredAt"`
}

// Order is an order as its shopper sees it.
type Order struct {
	ID     uuid.UUID  `json:"id"`
	Number int64      `json:"number"`
	UserID *uuid.UUID `json:"userId,omitempty" doc:"Absent once the order is anonymized."`
	Recipient
	Status         Status        `json:"status"`
	CancelReason   CancelReason  `json:"cancelReason,omitempty"`
	History        []StatusEvent `json:"history" doc:"Oldest first."`
	TrackingNumber string        `json:"trackingNumber"`
	Items          []OrderItem   `json:"items"`
	Currency       string        `json:"currency"`
	Subtotal       Amount        `json:"subtotal"`
	DeliveryFee    Amount        `json:"deliveryFee"`
	Total          Amount        `json:"total"`
	CreatedAt      time.Time     `json:"createdAt"`
}

func isOrderOwner(row queries.Order, userID uuid.UUID) bool {
	return row.UserID != nil && *row.UserID == userID
}

func convertOrder(row queries.Order, items []OrderItem) Order {
	history := []StatusEvent{}
	occurredAtByStatus := map[Status]*time.Time{
		StatusPlaced: &row.CreatedAt, StatusConfirmed: row.ConfirmedAt, StatusShipped: row.ShippedAt,
		StatusDelivered: row.DeliveredAt, StatusCancelled: row.CancelledAt,
	}
	for _, status := range statuses {
		if occurredAt := occurredAtByStatus[status]; occurredAt != nil {
			history = append(history, StatusEvent{Status: status, OccurredAt: *occurredAt})
		}
	}
	return Order{
		ID:             row.ID,
		Number:         row.Number,
		UserID:         row.UserID,
		Recipient:      Recipient{Name: row.RecipientName, Phone: row.Phone, Address: row.Address},
		Status:         Status(row.Status),
		CancelReason:   CancelReason(row.CancelReason),
		History:        history,
		TrackingNumber: row.TrackingNumber,
		Items:          items,
		Currency:       row.Currency,
		Subtotal:       formatAmount(row.Subtotal),
		DeliveryFee:    formatAmount(row.DeliveryFee),
		Total:          formatAmount(row.Subtotal.Add(row.DeliveryFee)),
		CreatedAt:      row.CreatedAt,
	}
}

// describeOrders converts rows, and loads all their items with one query.
func (service *Service) describeOrders(ctx context.Context, rows []queries.Order) ([]Order, error) {
	orderIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		orderIDs[index] = row.ID
	}
	itemRows, err := service.queries.ListOrderItems(ctx, orderIDs)
	if err != nil {
		return nil, fmt.Errorf("list order items: %w", err)
	}
	itemsByOrderID := map[uuid.UUID][]OrderItem{}
	for _, row := range itemRows {
		item := OrderItem{ProductID: row.ProductID, Quantity: row.Quantity, UnitPrice: formatAmount(row.UnitPrice), SKU: row.Sku, Name: row.Name, Image: row.Image}
		if err := json.Unmarshal(row.NameTranslations, &item.Translations); err != nil {
			return nil, fmt.Errorf("decode item of order %s: %w", row.OrderID, err)
		}
		itemsByOrderID[row.OrderID] = append(itemsByOrderID[row.OrderID], item)
	}
	orders := make([]Order, len(rows))
	for index, row := range rows {
		orders[index] = convertOrder(row, itemsByOrderID[row.ID])
	}
	return orders, nil
}

// describeOrder takes the result of a query for one order.
func (service *Service) describeOrder(ctx context.Context, row queries.Order, queryErr error) (Order, error) {
	if errors.Is(queryErr, pgx.ErrNoRows) {
		return Order{}, errOrderNotFound
	}
	if queryErr != nil {
		return Order{}, fmt.Errorf("query order: %w", queryErr)
	}
	orders, err := service.describeOrders(ctx, []queries.Order{row})
	if err != nil {
		return Order{}, err
	}
	return orders[0], nil
}

func (service *Service) loadOrder(ctx context.Context, orderID uuid.UUID) (Order, error) {
	row, err := service.queries.GetOrder(ctx, orderID)
	return service.describeOrder(ctx, row, err)
}

func (service *Service) loadOwnOrder(ctx context.Context, userID, orderID uuid.UUID) (Order, error) {
	row, err := service.queries.GetOrder(ctx, orderID)
	if err == nil && !isOrderOwner(row, userID) {
		return Order{}, errOrderNotFound
	}
	return service.describeOrder(ctx, row, err)
}

func (service *Service) listOwnOrders(ctx context.Context, userID uuid.UUID, query httpapi.PageQuery) (httpapi.Page[Order], error) {
	beforeNumber, err := httpapi.DecodeCursor(query, firstPageKey)
	if err != nil {
		return httpapi.Page[Order]{}, err
	}
	rows, err := service.queries.ListUserOrders(ctx, queries.ListUserOrdersParams{UserID: userID, BeforeNumber: beforeNumber, RowLimit: query.RowLimit()})
	if err != nil {
		return httpapi.Page[Order]{}, fmt.Errorf("list orders: %w", err)
	}
	orders, err := service.describeOrders(ctx, rows)
	if err != nil {
		return httpapi.Page[Order]{}, err
	}
	return httpapi.NewPage(query, orders, func(order Order) int64 { return order.Number })
}
