package app

func wireAuth(app *App) {
	app.Auth.RegisterRoutes(app.API)
	app.Auth.RegisterJobs(app.Jobs)
}
