package app

import "islamicallone/server/internal/billing"

// NewBillingService returns the service of premium subscriptions.
func (app *App) NewBillingService() *billing.Service {
	return billing.NewService(app.Pool, app.StoreVerifiers, app.Config.SecretKey, app.Logger, app.Now)
}

func wireBilling(app *App) {
	app.NewBillingService().RegisterRoutes(app.API, app.Router)
}
