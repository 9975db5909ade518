package app

import "islamicallone/server/internal/legal"

func wireLegal(app *App) {
	legal.RegisterPages(app.Router, app.Config.ContactEmail)
}
