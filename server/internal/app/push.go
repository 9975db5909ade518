package app

import (
	"context"
	"fmt"

	"islamicallone/server/internal/feed"
	"islamicallone/server/internal/platform/language"
	"islamicallone/server/internal/push"
	"islamicallone/server/internal/shop"
)

func (app *App) newPushService() *push.Service {
	return push.NewService(app.Pool, app.Auth, app.PushChannels, app.Logger, app.Now)
}

func wirePush(app *App) {
	service := app.newPushService()
	service.RegisterRoutes(app.API)
	service.RegisterJobs(app.Jobs)
}

// pushNotifier turns the events of the shop and the feed into push notifications.
type pushNotifier struct {
	service *push.Service
}

// NotifyStatusChange implements shop.Notifier.
func (notifier pushNotifier) NotifyStatusChange(ctx context.Context, change shop.StatusChange) error {
	isOwnAction := change.Status == shop.StatusPlaced || change.Order.CancelReason == shop.ReasonShopper
	// A retried job must not replace the notification of a later status.
	isSuperseded := change.Status != change.Order.Status
	if change.Shopper == nil || isOwnAction || isSuperseded {
		return nil
	}
	orderID := change.Order.ID.String()
	return notifier.service.Notify(ctx, push.Notification{
		RecipientID: change.Shopper.ID,
		EventKey:    fmt.Sprintf("order:%s:%s", orderID, change.Status),
		BuildMessage: func(code language.Code) push.Message {
			return push.Message{Title: change.FormatHeadline(code), Body: change.FormatExplanation(code), Route: "/orders/" + orderID, CollapseID: orderID}
		},
	})
}

// NotifyComment implements feed.CommentNotifier.
func (notifier pushNotifier) NotifyComment(ctx context.Context, notice feed.CommentNotice) error {
	commentID := notice.CommentID.String()
	return notifier.service.Notify(ctx, push.Notification{
		RecipientID: notice.RecipientID,
		EventKey:    "comment:" + commentID,
		BuildMessage: func(code language.Code) push.Message {
			return push.Message{Title: notice.FormatHeadline(code), Body: notice.FormatExcerpt(), Route: "/posts/" + notice.PostID.String(), CollapseID: commentID}
		},
	})
}
