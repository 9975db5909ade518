package shop

import (
	"context"
	"fmt"
	"time"

	"islamicallone/server/internal/auth"
)

// deliveryGracePeriod leaves two of the promised 30 days for retries.
const deliveryGracePeriod = 28 * 24 * time.Hour

// DeleteUserData cancels the user's placed orders and anonymizes the closed ones. It defers for a
// confirmed or shipped order until that closes, and cancels it after deliveryGracePeriod.
func (service *Service) DeleteUserData(ctx context.Context, request auth.DeletionRequest) error {
	openOrderIDs, err := service.queries.ListOpenOrderIDs(ctx, request.UserID)
	if err != nil {
		return fmt.Errorf("list open orders: %w", err)
	}
	isInGracePeriod := service.now().Sub(request.RequestedAt) < deliveryGracePeriod
	cancellation := transition{status: StatusCancelled, cancelReason: ReasonAccountDeleted, requirePlaced: isInGracePeriod}
	for _, orderID := range openOrderIDs {
		if err := service.cancelIfAllowed(ctx, orderID, cancellation); err != nil {
			return err
		}
	}

	if err := service.queries.AnonymizeClosedOrders(ctx, request.UserID); err != nil {
		return fmt.Errorf("anonymize orders: %w", err)
	}
	hasOrders, err := service.queries.HasOrders(ctx, request.UserID)
	if err != nil {
		return fmt.Errorf("look for remaining orders: %w", err)
	}
	if hasOrders {
		return auth.ErrErasureDeferred
	}
	return nil
}
