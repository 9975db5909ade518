// Package appstore verifies StoreKit 2 transactions and App Store Server Notifications V2. It sends no requests.
package appstore

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"islamicallone/server/internal/billing"
)

// Config holds the App Store settings.
type Config struct {
	BundleID string `env:"APP_STORE_BUNDLE_ID" envDefault:"app.islamicallone"`
	// AcceptsSandbox is on by default, because App Review and TestFlight buy in the sandbox.
	AcceptsSandbox bool `env:"APP_STORE_ACCEPTS_SANDBOX" envDefault:"true"`
}

type transactionPayload struct {
	signedPayload
	TransactionID         string `json:"transactionId"`
	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	Environment           string `json:"environment"`
	ExpiresDateMs         int64  `json:"expiresDate"`
	RevocationDateMs      int64  `json:"revocationDate"`
	IsUpgraded            bool   `json:"isUpgraded"`
}

type renewalPayload struct {
	signedPayload
	GracePeriodExpiresDateMs int64 `json:"gracePeriodExpiresDate"`
}

type notificationPayload struct {
	signedPayload
	Data struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
		SignedRenewalInfo     string `json:"signedRenewalInfo"`
	} `json:"data"`
}

// Verifier is the billing.Verifier of the App Store.
type Verifier struct {
	config          Config
	rootFingerprint string
}

// NewVerifier returns a Verifier that trusts the root certificate whose SHA-256 is rootFingerprint.
func NewVerifier(config Config, rootFingerprint string) *Verifier {
	return &Verifier{config: config, rootFingerprint: rootFingerprint}
}

// VerifyReceipt implements billing.Verifier. The receipt is a signed transaction.
func (verifier *Verifier) VerifyReceipt(_ context.Context, receipt string) (billing.Transaction, error) {
	transaction, err := verifier.decodeTransaction(receipt)
	if err != nil {
		return billing.Transaction{}, fmt.Errorf("%w: %w", billing.ErrInvalidReceipt, err)
	}
	return transaction, nil
}

// VerifyNotification implements billing.Verifier.
func (verifier *Verifier) VerifyNotification(_ context.Context, _ http.Header, body []byte) ([]billing.Transaction, error) {
	transactions, err := verifier.decodeNotification(body)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", billing.ErrInvalidNotification, err)
	}
	return transactions, nil
}

// decodeNotification ignores the notification's type: its transaction holds the resulting state.
func (verifier *Verifier) decodeNotification(body []byte) ([]billing.Transaction, error) {
	var envelope struct {
		SignedPayload string `json:"signedPayload"`
	}
	if err := json.Unmarshal(body, &envelope); err != nil {
		return nil, err
	}
	var notification notificationPayload
	if err := decodeSignedData(envelope.SignedPayload, verifier.rootFingerprint, &notification); err != nil {
		return nil, err
	}
	if notification.Data.SignedTransactionInfo == "" {
		return nil, nil // A TEST notification, for example.
	}
	transaction, err := verifier.decodeTransaction(notification.Data.SignedTransactionInfo)
	if err != nil {
		return nil, err
	}
	if notification.Data.SignedRenewalInfo != "" {
		var renewal renewalPayload
		if err := decodeSignedData(notification.Data.SignedRenewalInfo, verifier.rootFingerprint, &renewal); err != nil {
			return nil, err
		}
		if renewal.GracePeriodExpiresDateMs != 0 {
			transaction.GraceExpiresAt = time.UnixMilli(renewal.GracePeriodExpiresDateMs)
		}
	}
	return []billing.Transaction{transaction}, nil
}

func (verifier *Verifier) decodeTransaction(jws string) (billing.Transaction, error) {
	var payload transactionPayload
	if err := decodeSignedData(jws, verifier.rootFingerprint, &payload); err != nil {
		return billing.Transaction{}, err
	}
	isEnvironmentAccepted := payload.Environment == "Production" || (payload.Environment == "Sandbox" && verifier.config.AcceptsSandbox)
	switch {
	case payload.BundleID != verifier.config.BundleID:
		return billing.Transaction{}, fmt.Errorf("bundleId must be %q, got %q", verifier.config.BundleID, payload.BundleID)
	case !isEnvironmentAccepted:
		return billing.Transaction{}, fmt.Errorf("environment %q is not accepted", payload.Environment)
	case payload.TransactionID == "" || payload.OriginalTransactionID == "":
		return billing.Transaction{}, errors.New("payload must have transactionId and originalTransactionId")
	}
	return billing.Transaction{
		// The prefix keeps a sandbox transaction apart from a production one with the same id.
		ID:             payload.Environment + ":" + payload.TransactionID,
		SubscriptionID: payload.Environment + ":" + payload.OriginalTransactionID,
		ProductID:      payload.ProductID,
		ExpiresAt:      time.UnixMilli(payload.ExpiresDateMs),
		IsRevoked:      payload.RevocationDateMs != 0 || payload.IsUpgraded,
		ReportedAt:     payload.getSignedDate(),
	}, nil
}
