package app

import "islamicallone/server/internal/quran"

// NewQuranService returns the service of reciters and translations.
func (app *App) NewQuranService() *quran.Service {
	return quran.NewService(app.Pool, app.Config.MediaDirectory, app.NewBillingService())
}

func wireQuran(app *App) {
	app.NewQuranService().RegisterRoutes(app.API, app.Router)
}
