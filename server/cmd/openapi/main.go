// Command openapi writes openapi.json in the working directory. It needs no database.
package main

import (
	"encoding/json"
	"log"
	"log/slog"
	"os"
	"time"

	"islamicallone/server/internal/app"
)

func main() {
	application := app.New(app.Dependencies{Logger: slog.Default(), Now: time.Now})
	document, err := json.MarshalIndent(application.API.OpenAPI(), "", "  ")
	if err != nil {
		log.Fatal(err)
	}
	if err := os.WriteFile("openapi.json", append(document, '\n'), 0o644); err != nil {
		log.Fatal(err)
	}
}
