package cli

import (
	"github.com/spf13/cobra"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/platform/database"
)

func newMigrateCommand(openApp OpenApp) *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations",
		Args:  cobra.NoArgs,
		RunE: openApp.RunWithApp(func(command *cobra.Command, _ []string, application *app.App) error {
			if err := database.Migrate(command.Context(), application.Pool); err != nil {
				return err
			}
			command.Println("The database is up to date.")
			return nil
		}),
	}
}
