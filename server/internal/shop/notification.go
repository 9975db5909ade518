package shop

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/platform/jobs"
	"islamicallone/server/internal/platform/language"
	"islamicallone/server/internal/shop/queries"
)

const notifyJob = jobs.Kind[notifyPayload]("shop:notify")

// Notifier reports a status change on one channel, such as email. It can be called again for the same change.
type Notifier interface {
	NotifyStatusChange(ctx context.Context, change StatusChange) error
}

// Shopper is the user who placed an order.
type Shopper struct {
	ID       uuid.UUID
	Email    string
	Language language.Code
}

// StatusChange is the event that an order reached Status. Order.Status can be a later one.
type StatusChange struct {
	Order  Order
	Status Status
	// Shopper is nil once the account's deletion is requested.
	Shopper *Shopper
}

type notifyPayload struct {
	OrderID uuid.UUID `json:"orderId"`
	Status  Status    `json:"status"`
	Channel string    `json:"channel"`
}

// enqueueNotifications writes one job for each channel, so that the retry of one repeats no other.
func (service *Service) enqueueNotifications(ctx context.Context, tx pgx.Tx, row queries.Order) error {
	for channel := range service.notifierByChannel {
		if err := notifyJob.Enqueue(ctx, tx, notifyPayload{OrderID: row.ID, Status: Status(row.Status), Channel: channel}); err != nil {
			return err
		}
	}
	return nil
}

func (service *Service) sendNotification(ctx context.Context, payload notifyPayload) error {
	notifier, ok := service.notifierByChannel[payload.Channel]
	if !ok {
		return fmt.Errorf("no notifier for channel %q", payload.Channel)
	}
	order, err := service.loadOrder(ctx, payload.OrderID)
	if err != nil {
		return err
	}
	change := StatusChange{Order: order, Status: payload.Status}
	if order.UserID != nil {
		user, err := service.queries.GetShopper(ctx, *order.UserID)
		if err == nil {
			change.Shopper = &Shopper{ID: user.ID, Email: user.Email, Language: language.Code(user.Language)}
		} else if !errors.Is(err, pgx.ErrNoRows) {
			return fmt.Errorf("load shopper: %w", err)
		}
	}
	return notifier.NotifyStatusChange(ctx, change)
}
