package app

import "islamicallone/server/internal/content"

// NewContentService returns the service of published hadith, duas, courses and clips.
func (app *App) NewContentService() *content.Service {
	return content.NewService(app.Pool, app.Now)
}

func wireContent(app *App) {
	app.NewContentService().RegisterRoutes(app.API)
}
