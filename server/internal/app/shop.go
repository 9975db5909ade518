package app

import "islamicallone/server/internal/shop"

// NewShopService returns the shop, with every channel on which it reports a status change.
func (app *App) NewShopService() *shop.Service {
	return shop.NewService(app.Pool, app.Auth, app.Logger, app.Now, map[string]shop.Notifier{
		"shopper-email":  shop.ShopperMailer{Sender: app.Mailer, ContactEmail: app.Config.ContactEmail},
		"shopper-push":   pushNotifier{service: app.newPushService()},
		"operator-email": shop.OperatorMailer{Sender: app.Mailer, To: app.Config.ContactEmail},
	})
}

func wireShop(app *App) {
	service := app.NewShopService()
	service.RegisterRoutes(app.API)
	service.RegisterAdminRoutes(app.API)
	service.RegisterJobs(app.Jobs)
	app.Account.OnErasure(service.DeleteUserData)
}
