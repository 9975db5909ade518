package push

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/push/queries"
)

const registrationsPerMinute = 30

// Device is the address of one installation of the app.
type Device struct {
	Provider Provider `json:"provider" enum:"fcm,apns,apns_sandbox"`
	Token    string   `json:"token"    maxLength:"1024" pattern:"^[A-Za-z0-9_:-]+$"`
}

type registerDeviceInput struct {
	Body Device
}

// RegisterRoutes adds the operation that registers a device. Ending the session removes the device.
func (service *Service) RegisterRoutes(api huma.API) {
	httpapi.Register(api, huma.Operation{
		OperationID: "registerPushDevice", Method: http.MethodPut, Path: "/me/push-device", Summary: "Set the push token of the caller's session",
	}, service.handleRegisterDevice, service.auth.RequireSession(), auth.LimitUserRate(registrationsPerMinute, time.Minute))
}

// handleRegisterDevice replaces the session's token, and takes the new one from any other session that has it.
func (service *Service) handleRegisterDevice(ctx context.Context, input *registerDeviceInput) (*struct{}, error) {
	sessionHash, device := auth.GetSessionHash(ctx), input.Body
	return nil, pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		_, err := txQueries.LockSession(ctx, sessionHash)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil // A concurrent sign-out came first, and would have removed the device.
		}
		if err != nil {
			return fmt.Errorf("lock session: %w", err)
		}
		if err := txQueries.DeleteReplacedDevice(ctx, queries.DeleteReplacedDeviceParams{SessionHash: sessionHash, Token: device.Token}); err != nil {
			return fmt.Errorf("delete replaced push device: %w", err)
		}
		return txQueries.UpsertDevice(ctx, queries.UpsertDeviceParams{
			SessionHash: sessionHash, Provider: string(device.Provider), Token: device.Token, Now: service.now(),
		})
	})
}
