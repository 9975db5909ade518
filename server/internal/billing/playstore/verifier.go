// Package playstore verifies Google Play subscriptions with the Play Developer API.
package playstore

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"

	"islamicallone/server/internal/billing"
	"islamicallone/server/internal/platform/serviceaccount"
)

const (
	publisherScope    = "https://www.googleapis.com/auth/androidpublisher"
	keyRequestTimeout = 8 * time.Second
	maxErrorBytes     = 512
)

// purchaseTokenPattern keeps the token to one path segment that is not "." or "..".
var purchaseTokenPattern = regexp.MustCompile(`^[\w-][^/]*$`)

// entitledStates give access until the expiry time. A canceled subscription only stops renewing.
var entitledStates = []string{"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED"}

// unpaidStates are those of a purchase whose first payment has not arrived.
var unpaidStates = []string{"SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}

// Config holds the Google Play settings.
type Config struct {
	PackageName string `env:"PLAY_PACKAGE_NAME" envDefault:"app.islamicallone"`
	// ServiceAccountKey is the content of the file that the variable names.
	ServiceAccountKey string `env:"PLAY_SERVICE_ACCOUNT_FILE,file"`
	// NotificationEmail is the service account with which the Pub/Sub subscription authenticates.
	NotificationEmail string `env:"PLAY_NOTIFICATION_EMAIL"`
	// NotificationAudience is the audience of that subscription, by default its endpoint URL.
	NotificationAudience string `env:"PLAY_NOTIFICATION_AUDIENCE"`
}

// Endpoints holds the addresses that a Verifier calls.
type Endpoints struct {
	APIURL string
	// KeySetURL serves the keys that sign the ID tokens of Pub/Sub.
	KeySetURL string
}

// GoogleEndpoints are those of production.
var GoogleEndpoints = Endpoints{
	APIURL:    "https://androidpublisher.googleapis.com",
	KeySetURL: "https://www.googleapis.com/oauth2/v3/certs",
}

// subscriptionPurchase holds the fields that we use of SubscriptionPurchaseV2.
type subscriptionPurchase struct {
	SubscriptionState string `json:"subscriptionState"`
	LineItems         []struct {
		ProductID  string    `json:"productId"`
		ExpiryTime time.Time `json:"expiryTime"`
	} `json:"lineItems"`
}

// Verifier is the billing.Verifier of Google Play.
type Verifier struct {
	config          Config
	apiURL          string
	client          *http.Client
	idTokenVerifier *oidc.IDTokenVerifier
	now             func() time.Time
}

// NewVerifier validates config. It sends no request.
func NewVerifier(config Config, endpoints Endpoints, now func() time.Time) (*Verifier, error) {
	if config.NotificationEmail == "" || config.NotificationAudience == "" {
		return nil, errors.New("PLAY_NOTIFICATION_EMAIL and PLAY_NOTIFICATION_AUDIENCE are required with PLAY_SERVICE_ACCOUNT_FILE")
	}
	key, err := serviceaccount.ParseKey("the file", config.ServiceAccountKey)
	if err != nil {
		return nil, fmt.Errorf("PLAY_SERVICE_ACCOUNT_FILE: %w", err)
	}
	keySet := oidc.NewRemoteKeySet(oidc.ClientContext(context.Background(), &http.Client{Timeout: keyRequestTimeout}), endpoints.KeySetURL)
	return &Verifier{
		config:          config,
		apiURL:          endpoints.APIURL,
		client:          key.NewClient(publisherScope),
		idTokenVerifier: oidc.NewVerifier(idTokenIssuer, keySet, &oidc.Config{ClientID: config.NotificationAudience, Now: now}),
		now:             now,
	}, nil
}

// VerifyReceipt implements billing.Verifier. The receipt is a purchase token.
func (verifier *Verifier) VerifyReceipt(ctx context.Context, purchaseToken string) (billing.Transaction, error) {
	if !purchaseTokenPattern.MatchString(purchaseToken) {
		return billing.Transaction{}, fmt.Errorf("%w: malformed purchase token", billing.ErrInvalidReceipt)
	}
	// The time of the request, so that a slow response cannot overwrite a later one.
	requestedAt := verifier.now()
	purchase, err := verifier.fetchSubscription(ctx, purchaseToken)
	switch {
	case err != nil:
		return billing.Transaction{}, err
	case slices.Contains(unpaidStates, purchase.SubscriptionState):
		return billing.Transaction{}, billing.ErrPurchasePending
	case len(purchase.LineItems) == 0:
		return billing.Transaction{}, errors.New("subscription has no lineItems")
	}
	// Renewals keep the purchase token. It is a credential, so only its hash is stored.
	tokenHash := sha256.Sum256([]byte(purchaseToken))
	id := hex.EncodeToString(tokenHash[:])
	return billing.Transaction{
		ID:             id,
		SubscriptionID: id,
		ProductID:      purchase.LineItems[0].ProductID,
		ExpiresAt:      purchase.LineItems[0].ExpiryTime,
		IsRevoked:      !slices.Contains(entitledStates, purchase.SubscriptionState),
		ReportedAt:     requestedAt,
	}, nil
}

func (verifier *Verifier) fetchSubscription(ctx context.Context, purchaseToken string) (subscriptionPurchase, error) {
	var purchase subscriptionPurchase
	address := fmt.Sprintf("%s/androidpublisher/v3/applications/%s/purchases/subscriptionsv2/tokens/%s",
		verifier.apiURL, url.PathEscape(verifier.config.PackageName), url.PathEscape(purchaseToken))
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, address, nil)
	if err != nil {
		return purchase, err
	}
	response, err := verifier.client.Do(request)
	if err != nil {
		// Unwrapping drops the URL, whose purchase token must stay out of the log.
		return purchase, fmt.Errorf("get subscription: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()

	if response.StatusCode == http.StatusOK {
		return purchase, json.NewDecoder(response.Body).Decode(&purchase)
	}
	// The body only adds detail to the error, so a failed read is ignored.
	detail, _ := io.ReadAll(io.LimitReader(response.Body, maxErrorBytes))
	err = fmt.Errorf("get subscription: status %d: %s", response.StatusCode, detail)
	// 410 is for a subscription that expired more than 60 days ago.
	if slices.Contains([]int{http.StatusBadRequest, http.StatusNotFound, http.StatusGone}, response.StatusCode) {
		return purchase, fmt.Errorf("%w: %w", billing.ErrInvalidReceipt, err)
	}
	return purchase, err
}
