package app

func wireAccount(app *App) {
	app.Account.RegisterRoutes(app.API)
	app.Account.RegisterJobs(app.Jobs)
}
