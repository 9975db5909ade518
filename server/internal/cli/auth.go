package cli

import (
	"github.com/spf13/cobra"

	"islamicallone/server/internal/app"
)

func newCreateOperatorCommand(openApp OpenApp) *cobra.Command {
	return &cobra.Command{
		Use:   "create-operator EMAIL",
		Short: "Give the operator role to an account, creating it if needed",
		Args:  cobra.ExactArgs(1),
		RunE: openApp.RunWithApp(func(command *cobra.Command, args []string, application *app.App) error {
			operator, err := application.Auth.EnsureOperator(command.Context(), args[0])
			if err != nil {
				return err
			}
			command.Printf("%s is an operator.\n", operator.Email)
			return nil
		}),
	}
}
