package app

import "islamicallone/server/internal/feed"

// NewFeedService returns a service for the app's community.
func (app *App) NewFeedService() *feed.Service {
	return feed.NewService(app.Pool, app.Auth, app.Mailer, app.Config.ContactEmail, app.Now)
}

func wireFeed(app *App) {
	service := app.NewFeedService()
	service.RegisterRoutes(app.API)
	service.RegisterJobs(app.Jobs, pushNotifier{service: app.newPushService()})
	app.Account.OnErasure(service.DeleteUserData)
}
