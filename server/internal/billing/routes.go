package billing

import (
	"context"
	"io"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/go-chi/chi/v5"

	"islamicallone/server/internal/platform/httpapi"
)

const (
	// receiptsPerMinute limits each IP address, because each Google receipt spends Play Developer API quota.
	receiptsPerMinute    = 60
	maxNotificationBytes = 256 << 10
	notificationTimeout  = 9 * time.Second
)

type redeemReceiptInput struct {
	Body struct {
		Store   Store  `json:"store"   enum:"apple,google"`
		Receipt string `json:"receipt" minLength:"1" maxLength:"32768" doc:"Apple's signed transaction, or Google's purchase token."`
	}
}

type getEntitlementInput struct {
	AccessToken string `header:"X-Entitlement-Token" required:"true"`
}

// RegisterRoutes adds the app's operations, which need no account, and the stores' webhooks.
func (service *Service) RegisterRoutes(api huma.API, router chi.Router) {
	httpapi.Register(api, huma.Operation{
		OperationID: "redeemReceipt", Method: http.MethodPost, Path: "/billing/receipts",
	}, service.handleRedeemReceipt, httpapi.LimitRate(receiptsPerMinute, time.Minute, httpapi.GetClientIP))
	httpapi.Register(api, huma.Operation{
		OperationID: "getEntitlement", Method: http.MethodGet, Path: "/billing/entitlement",
	}, service.handleGetEntitlement)

	for _, store := range []Store{Apple, Google} {
		router.Post("/billing/notifications/"+string(store), service.newNotificationHandler(store))
	}
}

func (service *Service) handleRedeemReceipt(ctx context.Context, input *redeemReceiptInput) (*httpapi.Response[Grant], error) {
	grant, err := service.redeemReceipt(ctx, input.Body.Store, input.Body.Receipt)
	return httpapi.Respond(grant), err
}

func (service *Service) handleGetEntitlement(ctx context.Context, input *getEntitlementInput) (*httpapi.Response[Entitlement], error) {
	entitlement, err := service.getEntitlement(ctx, input.AccessToken)
	return httpapi.Respond(entitlement), err
}

// newNotificationHandler responds with 200 only after the change is stored. Both stores retry after an error.
func (service *Service) newNotificationHandler(store Store) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), notificationTimeout)
		defer cancel()
		body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxNotificationBytes))
		if err == nil {
			err = service.applyNotification(ctx, store, r.Header, body)
		}
		if err != nil {
			httpapi.WriteError(w, r, err)
			return
		}
		w.WriteHeader(http.StatusOK)
	}
}
