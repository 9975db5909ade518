package app

import "islamicallone/server/internal/admin"

// wireAdmin must be the first feature, because chi accepts middleware only before the first route.
func wireAdmin(app *App) {
	service := admin.NewService(app.Pool, app.Auth, app.Logger, app.Now)
	app.Router.Use(service.NewMiddleware(app.Router, app.API))
	service.RegisterRoutes(app.API)
	if app.Config.AdminDirectory != "" {
		admin.RegisterConsole(app.Router, app.Config.AdminDirectory)
	}
	app.NewContentService().RegisterAdminRoutes(app.API, app.Auth.RequireOperator())
	app.NewMosqueService().RegisterAdminRoutes(app.API, app.Auth.RequireOperator())
}
