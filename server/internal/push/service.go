// Package push keeps device tokens, and sends notifications to them through FCM and APNs.
package push

//go:generate go tool -modfile=../../tools/sqlc/go.mod sqlc generate

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/jobs"
	"islamicallone/server/internal/platform/language"
	"islamicallone/server/internal/push/queries"
)

// SweepJob deletes the records of deliveries whose jobs can no longer be retried.
const SweepJob = "push:sweep"

// deliveryRetention exceeds the two days for which a job is retried.
const deliveryRetention = 7 * 24 * time.Hour

// Notification is an event to report on each device of one user.
type Notification struct {
	RecipientID uuid.UUID
	// EventKey is the same on each retry of the event, and differs between events.
	EventKey     string
	BuildMessage func(language.Code) Message
}

// Service registers devices and notifies them.
type Service struct {
	pool     *pgxpool.Pool
	queries  *queries.Queries
	auth     *auth.Service
	channels Channels
	logger   *slog.Logger
	now      func() time.Time
}

// NewService returns a Service that sends through channels.
func NewService(pool *pgxpool.Pool, authService *auth.Service, channels Channels, logger *slog.Logger, now func() time.Time) *Service {
	return &Service{pool: pool, queries: queries.New(pool), auth: authService, channels: channels, logger: logger, now: now}
}

// RegisterJobs adds the sweep.
func (service *Service) RegisterJobs(registry *jobs.Registry) {
	registry.HandlePeriodic(SweepJob, 24*time.Hour, func(ctx context.Context) error {
		return service.queries.DeleteDeliveriesBefore(ctx, service.now().Add(-deliveryRetention))
	})
}

// Notify sends to each of the recipient's devices, even if one fails. Call it from a job:
// after an error, another call reaches only the devices that this one did not.
func (service *Service) Notify(ctx context.Context, notification Notification) error {
	devices, err := service.queries.ListUndeliveredDevices(ctx, queries.ListUndeliveredDevicesParams{
		UserID: notification.RecipientID, EventKey: notification.EventKey, Now: service.now(),
	})
	if err != nil {
		return fmt.Errorf("list push devices: %w", err)
	}
	var failures []error
	for _, device := range devices {
		failures = append(failures, service.notifyDevice(ctx, device, notification))
	}
	return errors.Join(failures...)
}

func (service *Service) notifyDevice(ctx context.Context, device queries.ListUndeliveredDevicesRow, notification Notification) error {
	channel, isConfigured := service.channels[Provider(device.Provider)]
	if !isConfigured {
		return nil
	}
	err := channel.Send(ctx, device.Token, notification.BuildMessage(language.Code(device.Language)))
	if errors.Is(err, ErrTokenRejected) {
		service.logger.InfoContext(ctx, "deleting rejected push token", "provider", device.Provider, "error", err)
		return service.queries.DeleteRejectedDevice(ctx, queries.DeleteRejectedDeviceParams{ID: device.ID, RegisteredAt: device.RegisteredAt})
	}
	if err != nil {
		return fmt.Errorf("push through %s: %w", device.Provider, err)
	}
	return service.queries.InsertDelivery(ctx, queries.InsertDeliveryParams{DeviceID: device.ID, EventKey: notification.EventKey, Now: service.now()})
}
