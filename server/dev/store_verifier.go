package dev

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"islamicallone/server/internal/billing"
)

// NewStoreVerifiers returns verifiers for the receipts of the preview's fake store, which are unsigned JSON.
func NewStoreVerifiers() map[billing.Store]billing.Verifier {
	return map[billing.Store]billing.Verifier{billing.Apple: storeVerifier{}, billing.Google: storeVerifier{}}
}

type storeVerifier struct{}

func (storeVerifier) VerifyReceipt(_ context.Context, receipt string) (billing.Transaction, error) {
	var purchase struct {
		ID        string    `json:"id"`
		ProductID string    `json:"productId"`
		ExpiresAt time.Time `json:"expiresAt"`
	}
	if err := json.Unmarshal([]byte(receipt), &purchase); err != nil {
		return billing.Transaction{}, fmt.Errorf("%w: %w", billing.ErrInvalidReceipt, err)
	}
	return billing.Transaction{
		ID: purchase.ID, SubscriptionID: purchase.ID, ProductID: purchase.ProductID, ExpiresAt: purchase.ExpiresAt, ReportedAt: time.Now(),
	}, nil
}

// VerifyNotification refuses every request, because the fake store sends none.
func (storeVerifier) VerifyNotification(context.Context, http.Header, []byte) ([]billing.Transaction, error) {
	return nil, billing.ErrInvalidNotification
}
