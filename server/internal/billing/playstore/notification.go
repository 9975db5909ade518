package playstore

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"islamicallone/server/internal/billing"
)

const idTokenIssuer = "https://accounts.google.com"

type purchaseReference struct {
	PurchaseToken string `json:"purchaseToken"`
}

// developerNotification holds the fields that we use of a real-time developer notification.
type developerNotification struct {
	PackageName    string            `json:"packageName"`
	Subscription   purchaseReference `json:"subscriptionNotification"`
	VoidedPurchase purchaseReference `json:"voidedPurchaseNotification"`
}

// VerifyNotification implements billing.Verifier for a Pub/Sub push request.
// A notification only says that a purchase changed, so its current state is fetched and the order does not matter.
func (verifier *Verifier) VerifyNotification(ctx context.Context, header http.Header, body []byte) ([]billing.Transaction, error) {
	if err := verifier.authenticateSender(ctx, header.Get("Authorization")); err != nil {
		return nil, fmt.Errorf("%w: %w", billing.ErrInvalidNotification, err)
	}
	notification, err := parseNotification(body)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", billing.ErrInvalidNotification, err)
	}
	purchaseToken := cmp.Or(notification.Subscription.PurchaseToken, notification.VoidedPurchase.PurchaseToken)
	if notification.PackageName != verifier.config.PackageName || purchaseToken == "" {
		return nil, nil // A test notification, or another app on the same topic.
	}
	transaction, err := verifier.VerifyReceipt(ctx, purchaseToken)
	if errors.Is(err, billing.ErrInvalidReceipt) || errors.Is(err, billing.ErrPurchasePending) {
		return nil, nil // There is nothing to store, and an error would make Pub/Sub retry.
	}
	if err != nil {
		return nil, err
	}
	return []billing.Transaction{transaction}, nil
}

// authenticateSender also checks the email, because any Google Cloud project can get a token for our audience.
func (verifier *Verifier) authenticateSender(ctx context.Context, authorization string) error {
	idToken, err := verifier.idTokenVerifier.Verify(ctx, strings.TrimPrefix(authorization, "Bearer "))
	if err != nil {
		return err
	}
	var claims struct {
		Email           string `json:"email"`
		IsEmailVerified bool   `json:"email_verified"`
	}
	if err := idToken.Claims(&claims); err != nil {
		return err
	}
	if claims.Email != verifier.config.NotificationEmail || !claims.IsEmailVerified {
		return fmt.Errorf("email must be %q and verified, got %q with email_verified %t", verifier.config.NotificationEmail, claims.Email, claims.IsEmailVerified)
	}
	return nil
}

func parseNotification(body []byte) (developerNotification, error) {
	var envelope struct {
		Message struct {
			// encoding/json decodes the base64.
			Data []byte `json:"data"`
		} `json:"message"`
	}
	var notification developerNotification
	if err := json.Unmarshal(body, &envelope); err != nil {
		return notification, err
	}
	err := json.Unmarshal(envelope.Message.Data, &notification)
	return notification, err
}
