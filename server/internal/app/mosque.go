package app

import "islamicallone/server/internal/mosque"

// NewMosqueService returns the mosque service on the app's database.
func (app *App) NewMosqueService() *mosque.Service {
	return mosque.NewService(app.Pool)
}

func wireMosque(app *App) {
	app.NewMosqueService().RegisterRoutes(app.API)
}
