// Package billing verifies premium subscriptions with the app stores, and keeps their entitlements.
package billing

//go:generate go tool -modfile=../../tools/sqlc/go.mod sqlc generate

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"islamicallone/server/internal/billing/queries"
	"islamicallone/server/internal/platform/httpapi"
)

// productIDs must match PREMIUM_PLANS in the app, and the subscriptions in both stores.
var productIDs = []string{"premium.monthly", "premium.yearly"}

var (
	errStoreUnavailable   = httpapi.NewError(http.StatusServiceUnavailable, "store_unavailable", "the store is unavailable")
	errInvalidAccessToken = httpapi.NewError(http.StatusForbidden, "invalid_entitlement_token", "X-Entitlement-Token must hold a token that this server issued")
)

// Entitlement is the current state of a subscription.
type Entitlement struct {
	Premium   bool      `json:"premium"`
	ProductID string    `json:"productId"`
	ExpiresAt time.Time `json:"expiresAt"`
}

// Grant is the result of a verified receipt.
type Grant struct {
	Entitlement Entitlement `json:"entitlement"`
	AccessToken string      `json:"accessToken" doc:"The value of X-Entitlement-Token."`
}

// Service keeps entitlements by store transaction.
type Service struct {
	pool            *pgxpool.Pool
	verifierByStore map[Store]Verifier
	signingKey      []byte
	logger          *slog.Logger
	now             func() time.Time
}

// NewService returns a Service for which a store without a verifier is unavailable.
func NewService(pool *pgxpool.Pool, verifierByStore map[Store]Verifier, secretKey string, logger *slog.Logger, now func() time.Time) *Service {
	return &Service{pool: pool, verifierByStore: verifierByStore, signingKey: deriveSigningKey(secretKey), logger: logger, now: now}
}

// IsEntitled reports whether accessToken belongs to an active subscription.
func (service *Service) IsEntitled(ctx context.Context, accessToken string) (bool, error) {
	entitlement, err := service.getEntitlement(ctx, accessToken)
	if errors.Is(err, errInvalidAccessToken) {
		return false, nil
	}
	return entitlement.Premium, err
}

func (service *Service) getEntitlement(ctx context.Context, accessToken string) (Entitlement, error) {
	claims, err := parseAccessToken(service.signingKey, accessToken)
	if err != nil {
		return Entitlement{}, errInvalidAccessToken
	}
	entitlement, err := service.loadEntitlement(ctx, claims.Store, claims.SubscriptionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Entitlement{}, errInvalidAccessToken // The database was restored from before the purchase.
	}
	return entitlement, err
}

func (service *Service) redeemReceipt(ctx context.Context, store Store, receipt string) (Grant, error) {
	verifier, err := service.getVerifier(store)
	if err != nil {
		return Grant{}, err
	}
	transaction, err := verifier.VerifyReceipt(ctx, receipt)
	if err == nil && !slices.Contains(productIDs, transaction.ProductID) {
		err = fmt.Errorf("%w: unknown product %q", ErrInvalidReceipt, transaction.ProductID)
	}
	if err != nil {
		return Grant{}, service.convertVerificationError(ctx, store, err)
	}
	if err := service.saveTransaction(ctx, store, transaction); err != nil {
		return Grant{}, err
	}
	// The stored state can be newer than the receipt, such as a refund.
	entitlement, err := service.loadEntitlement(ctx, store, transaction.SubscriptionID)
	if err != nil {
		return Grant{}, err
	}
	accessToken, err := signAccessToken(service.signingKey, store, transaction.SubscriptionID)
	return Grant{Entitlement: entitlement, AccessToken: accessToken}, err
}

func (service *Service) applyNotification(ctx context.Context, store Store, header http.Header, body []byte) error {
	verifier, err := service.getVerifier(store)
	if err != nil {
		return err
	}
	transactions, err := verifier.VerifyNotification(ctx, header, body)
	if err != nil {
		return service.convertVerificationError(ctx, store, err)
	}
	for _, transaction := range transactions {
		if !slices.Contains(productIDs, transaction.ProductID) {
			continue
		}
		if err := service.saveTransaction(ctx, store, transaction); err != nil {
			return err
		}
	}
	return nil
}

func (service *Service) getVerifier(store Store) (Verifier, error) {
	verifier, ok := service.verifierByStore[store]
	if !ok {
		return nil, fmt.Errorf("%w: store %q is not configured", errStoreUnavailable, store)
	}
	return verifier, nil
}

// convertVerificationError logs the reason of a refusal, which the response omits: a wrong setting and a forged receipt get the same response.
func (service *Service) convertVerificationError(ctx context.Context, store Store, err error) error {
	if _, isRefusal := errors.AsType[*httpapi.Error](err); !isRefusal {
		return fmt.Errorf("%w: %w", errStoreUnavailable, err)
	}
	service.logger.WarnContext(ctx, "store verification refused", "store", store, "error", err)
	return err
}

// saveTransaction gives the same result for any order and repetition of the reports.
func (service *Service) saveTransaction(ctx context.Context, store Store, transaction Transaction) error {
	err := pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		err := queries.New(tx).SaveTransaction(ctx, queries.SaveTransactionParams{
			Store:          string(store),
			TransactionID:  transaction.ID,
			SubscriptionID: transaction.SubscriptionID,
			ProductID:      transaction.ProductID,
			ExpiresAt:      transaction.ExpiresAt,
			IsRevoked:      transaction.IsRevoked,
			ReportedAt:     transaction.ReportedAt,
		})
		if err != nil || transaction.GraceExpiresAt.IsZero() {
			return err
		}
		// Only a notification has the grace period, so it applies even if a later receipt is stored.
		return queries.New(tx).ExtendGracePeriod(ctx, queries.ExtendGracePeriodParams{
			Store: string(store), TransactionID: transaction.ID, GraceExpiresAt: transaction.GraceExpiresAt,
		})
	})
	if err != nil {
		return fmt.Errorf("save transaction: %w", err)
	}
	return nil
}

func (service *Service) loadEntitlement(ctx context.Context, store Store, subscriptionID string) (Entitlement, error) {
	period, err := queries.New(service.pool).GetLatestPeriod(ctx, queries.GetLatestPeriodParams{Store: string(store), SubscriptionID: subscriptionID})
	if err != nil {
		return Entitlement{}, fmt.Errorf("load entitlement: %w", err)
	}
	return Entitlement{
		Premium:   !period.IsRevoked && service.now().Before(period.EndsAt),
		ProductID: period.ProductID,
		ExpiresAt: period.EndsAt.UTC(),
	}, nil
}
