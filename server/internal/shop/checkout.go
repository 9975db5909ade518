package shop

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/shop/queries"
)

// Nothing is paid in advance, so this bounds the stock that one account can hold.
const maxOpenOrderCount = 5

var (
	errKeyReused         = httpapi.NewError(http.StatusConflict, "idempotency_key_reused", "Idempotency-Key was used with a different body")
	errTooManyOpenOrders = httpapi.NewError(http.StatusConflict, "too_many_open_orders", fmt.Sprintf("a user can have at most %d open orders", maxOpenOrderCount))
)

// CartItem is a line of an OrderRequest.
type CartItem struct {
	ProductID uuid.UUID `json:"productId"`
	Quantity  int32     `json:"quantity" minimum:"1" maximum:"10"`
	UnitPrice Amount    `json:"unitPrice"`
}

// OrderRequest holds the amounts that the shopper saw. The server compares them with its own and never charges them.
type OrderRequest struct {
	Recipient
	Items       []CartItem `json:"items" minItems:"1" maxItems:"30"`
	Currency    string     `json:"currency" pattern:"^[A-Z]{3}$"`
	DeliveryFee Amount     `json:"deliveryFee"`
}

// PlaceOrder takes the stock and creates the order, or returns the user's earlier order of idempotencyKey.
func (service *Service) PlaceOrder(ctx context.Context, userID uuid.UUID, idempotencyKey string, request OrderRequest) (Order, error) {
	encodedRequest, err := json.Marshal(request)
	if err != nil {
		return Order{}, fmt.Errorf("encode order request: %w", err)
	}
	requestHash := sha256.Sum256(encodedRequest)

	var row queries.Order
	err = pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		_, err := txQueries.LockActiveUser(ctx, userID)
		if errors.Is(err, pgx.ErrNoRows) {
			return auth.ErrUserNotFound
		}
		if err != nil {
			return fmt.Errorf("lock user: %w", err)
		}

		row, err = txQueries.GetOrderByIdempotencyKey(ctx, queries.GetOrderByIdempotencyKeyParams{UserID: userID, IdempotencyKey: idempotencyKey})
		if errors.Is(err, pgx.ErrNoRows) {
			row, err = service.createOrder(ctx, tx, request, queries.InsertOrderParams{UserID: userID, IdempotencyKey: idempotencyKey, RequestHash: requestHash[:]})
		}
		if err == nil && !bytes.Equal(row.RequestHash, requestHash[:]) {
			return errKeyReused
		}
		return err
	})
	return service.describeOrder(ctx, row, err)
}

// createOrder completes params, which identify the request, and inserts the order.
func (service *Service) createOrder(ctx context.Context, tx pgx.Tx, request OrderRequest, params queries.InsertOrderParams) (queries.Order, error) {
	txQueries := queries.New(tx)
	var itemParams queries.InsertOrderItemsParams
	for _, item := range request.Items {
		if slices.Contains(itemParams.ProductIds, item.ProductID) {
			return queries.Order{}, httpapi.NewBadRequestError(fmt.Sprintf("body.items: productId %s is listed twice", item.ProductID))
		}
		itemParams.ProductIds = append(itemParams.ProductIds, item.ProductID)
		itemParams.Quantities = append(itemParams.Quantities, item.Quantity)
	}

	openOrderIDs, err := txQueries.ListOpenOrderIDs(ctx, params.UserID)
	if err != nil {
		return queries.Order{}, fmt.Errorf("list open orders: %w", err)
	}
	if len(openOrderIDs) >= maxOpenOrderCount {
		return queries.Order{}, errTooManyOpenOrders
	}
	settings, err := txQueries.GetSettings(ctx)
	if err != nil {
		return queries.Order{}, fmt.Errorf("load settings: %w", err)
	}
	products, err := txQueries.LockProducts(ctx, itemParams.ProductIds)
	if err != nil {
		return queries.Order{}, fmt.Errorf("lock products: %w", err)
	}
	if params.Subtotal, err = calculateSubtotal(request, products, settings); err != nil {
		return queries.Order{}, err
	}

	params.Currency = settings.Currency
	params.DeliveryFee = settings.DeliveryFee
	params.RecipientName = strings.TrimSpace(request.Name)
	params.RecipientSearchText = normalizeSearchText(request.Name)
	params.Phone = request.Phone
	params.Address = strings.TrimSpace(request.Address)
	params.CreatedAt = service.now()
	row, err := txQueries.InsertOrder(ctx, params)
	if err != nil {
		return queries.Order{}, fmt.Errorf("insert order: %w", err)
	}
	itemParams.OrderID = row.ID
	if err := txQueries.InsertOrderItems(ctx, itemParams); err != nil {
		return queries.Order{}, fmt.Errorf("insert order items: %w", err)
	}
	if err := txQueries.TakeOrderStock(ctx, row.ID); err != nil {
		return queries.Order{}, fmt.Errorf("take stock: %w", err)
	}
	return row, service.enqueueNotifications(ctx, tx, row)
}
