package shop

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/shop/queries"
)

// ConfirmationTimeout is how long a placed order holds its stock.
const ConfirmationTimeout = 72 * time.Hour

// Status is the stage of an order.
type Status string

// The statuses.
const (
	StatusPlaced    Status = "placed"
	StatusConfirmed Status = "confirmed"
	StatusShipped   Status = "shipped"
	StatusDelivered Status = "delivered"
	StatusCancelled Status = "cancelled"
)

var statuses = []Status{StatusPlaced, StatusConfirmed, StatusShipped, StatusDelivered, StatusCancelled}

var nextStatuses = map[Status][]Status{
	StatusPlaced:    {StatusConfirmed, StatusCancelled},
	StatusConfirmed: {StatusShipped, StatusCancelled},
	StatusShipped:   {StatusDelivered, StatusCancelled},
	StatusDelivered: {},
	StatusCancelled: {},
}

// Schema makes a Status an enum in requests and in openapi.json.
func (Status) Schema(huma.Registry) *huma.Schema { return newEnumSchema(statuses) }

// CancelReason says who or what cancelled an order.
type CancelReason string

// The reasons for a cancellation.
const (
	ReasonShopper        CancelReason = "shopper"
	ReasonOperator       CancelReason = "operator"
	ReasonExpired        CancelReason = "expired"
	ReasonAccountDeleted CancelReason = "account_deleted"
)

// Schema makes a CancelReason an enum in openapi.json.
func (CancelReason) Schema(huma.Registry) *huma.Schema {
	return newEnumSchema([]CancelReason{ReasonShopper, ReasonOperator, ReasonExpired, ReasonAccountDeleted})
}

var errInvalidTransition = httpapi.NewError(http.StatusConflict, "invalid_transition", "the order's current status does not allow this change")

// StatusUpdate is an operator's change to an order.
type StatusUpdate struct {
	Status         Status `json:"status"`
	TrackingNumber string `json:"trackingNumber,omitempty" maxLength:"100" doc:"Replaces the tracking number unless it is empty."`
}

type transition struct {
	status         Status
	trackingNumber string
	cancelReason   CancelReason
	// requirePlaced refuses an order that an operator has confirmed.
	requirePlaced bool
	// ownerID, if set, refuses the order of any other user.
	ownerID *uuid.UUID
}

// applyTransition decides under the order's row lock, so concurrent changes apply one after the
// other and the stock returns once. Repeating a change succeeds and does nothing.
func (service *Service) applyTransition(ctx context.Context, orderID uuid.UUID, change transition) (Order, error) {
	var row queries.Order
	err := pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) (err error) {
		txQueries := queries.New(tx)
		if row, err = txQueries.LockOrder(ctx, orderID); err != nil {
			return err
		}
		currentStatus := Status(row.Status)
		switch {
		case change.ownerID != nil && !isOrderOwner(row, *change.ownerID):
			return errOrderNotFound
		case currentStatus == change.status:
			return nil
		case change.requirePlaced && currentStatus != StatusPlaced, !slices.Contains(nextStatuses[currentStatus], change.status):
			return errInvalidTransition
		}

		if change.status == StatusCancelled {
			if err := returnStock(ctx, txQueries, orderID); err != nil {
				return err
			}
		}
		row, err = txQueries.SetOrderStatus(ctx, queries.SetOrderStatusParams{
			ID:             orderID,
			Status:         string(change.status),
			CancelReason:   string(change.cancelReason),
			TrackingNumber: cmp.Or(strings.TrimSpace(change.trackingNumber), row.TrackingNumber),
			Now:            service.now(),
		})
		if err != nil {
			return fmt.Errorf("set status: %w", err)
		}
		return service.enqueueNotifications(ctx, tx, row)
	})
	return service.describeOrder(ctx, row, err)
}

func returnStock(ctx context.Context, txQueries *queries.Queries, orderID uuid.UUID) error {
	if err := txQueries.LockOrderProducts(ctx, orderID); err != nil {
		return fmt.Errorf("lock products: %w", err)
	}
	if err := txQueries.ReturnOrderStock(ctx, orderID); err != nil {
		return fmt.Errorf("return stock: %w", err)
	}
	return nil
}

// UpdateOrderStatus applies an operator's change. An operator can cancel any order that is not delivered.
func (service *Service) UpdateOrderStatus(ctx context.Context, orderID uuid.UUID, update StatusUpdate) (Order, error) {
	change := transition{status: update.Status, trackingNumber: update.TrackingNumber}
	if update.Status == StatusCancelled {
		change.cancelReason = ReasonOperator
	}
	return service.applyTransition(ctx, orderID, change)
}

func (service *Service) cancelOwnOrder(ctx context.Context, userID, orderID uuid.UUID) (Order, error) {
	return service.applyTransition(ctx, orderID, transition{status: StatusCancelled, cancelReason: ReasonShopper, requirePlaced: true, ownerID: &userID})
}

// cancelIfAllowed skips an order whose status has changed since a job selected it.
func (service *Service) cancelIfAllowed(ctx context.Context, orderID uuid.UUID, cancellation transition) error {
	if _, err := service.applyTransition(ctx, orderID, cancellation); err != nil && !errors.Is(err, errInvalidTransition) {
		return fmt.Errorf("cancel order %s: %w", orderID, err)
	}
	return nil
}

func (service *Service) expireOrders(ctx context.Context) error {
	orderIDs, err := service.queries.ListExpiredOrderIDs(ctx, service.now().Add(-ConfirmationTimeout))
	if err != nil {
		return fmt.Errorf("list expired orders: %w", err)
	}
	expiry := transition{status: StatusCancelled, cancelReason: ReasonExpired, requirePlaced: true}
	var failures []error
	for _, orderID := range orderIDs {
		failures = append(failures, service.cancelIfAllowed(ctx, orderID, expiry))
	}
	return errors.Join(failures...)
}
