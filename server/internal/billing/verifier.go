package billing

import (
	"context"
	"net/http"
	"time"

	"islamicallone/server/internal/platform/httpapi"
)

// Store names an app store.
type Store string

// The stores.
const (
	Apple  Store = "apple"
	Google Store = "google"
)

// The errors that a Verifier wraps. Any other error means that the store is unavailable.
var (
	ErrInvalidReceipt      = httpapi.NewError(http.StatusBadRequest, "invalid_receipt", "receipt is not a purchase of a premium product of this app")
	ErrPurchasePending     = httpapi.NewError(http.StatusConflict, "purchase_pending", "the store has not received the payment")
	ErrInvalidNotification = httpapi.NewError(http.StatusUnauthorized, "invalid_notification", "notification is not from the store or not for this app")
)

// Transaction is what a store reported about one purchase or renewal.
type Transaction struct {
	ID string
	// SubscriptionID is the same for a purchase and its renewals.
	SubscriptionID string
	ProductID      string
	ExpiresAt      time.Time
	// GraceExpiresAt is the end of the access that the store grants after a failed renewal, or zero.
	GraceExpiresAt time.Time
	// IsRevoked is true if the transaction grants no access whatever its expiry, as after a refund.
	IsRevoked bool
	// ReportedAt orders the reports of one transaction: the latest stands.
	ReportedAt time.Time
}

// Verifier authenticates the receipts and server notifications of one store.
type Verifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (Transaction, error)
	// VerifyNotification returns the transactions that the notification changes, which can be none.
	VerifyNotification(ctx context.Context, header http.Header, body []byte) ([]Transaction, error)
}
