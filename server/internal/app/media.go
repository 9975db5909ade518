package app

import "islamicallone/server/internal/media"

// NewMediaService returns a service for the app's media directory.
func (app *App) NewMediaService() *media.Service {
	return media.NewService(app.Pool, app.Auth, app.Config, app.Now)
}

func wireMedia(app *App) {
	service := app.NewMediaService()
	service.RegisterRoutes(app.Router, app.API)
	service.RegisterJobs(app.Jobs, app.NewShopService().ListImagePaths, app.NewContentService().ListClipURLs)
	app.Account.OnErasure(service.DeleteUserData)
}
