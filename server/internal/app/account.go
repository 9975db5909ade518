package app

func wireAccount(app *App) {
	app.Account.RegisterRoutes(app.API)
	app.Account.RegisterDeletionPage(app.Router)
	app.Account.RegisterJobs(app.Jobs)
}
