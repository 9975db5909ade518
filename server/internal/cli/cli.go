// Package cli holds the commands that both binaries offer.
package cli

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"

	"islamicallone/server/internal/app"
)

// OpenApp connects to the database and wires the app with the entry point's dependencies.
type OpenApp func(ctx context.Context) (*app.App, error)

// RunWithApp returns a cobra RunE that opens the app, calls run and closes the app.
func (openApp OpenApp) RunWithApp(run func(command *cobra.Command, args []string, application *app.App) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, args []string) error {
		application, err := openApp(command.Context())
		if err != nil {
			return err
		}
		defer application.Pool.Close()
		return run(command, args, application)
	}
}

// AddCommands adds the shared commands to root.
func AddCommands(root *cobra.Command, openApp OpenApp) {
	for _, newCommand := range commands {
		root.AddCommand(newCommand(openApp))
	}
}

// Execute runs root until it ends or a signal arrives, and returns the exit code.
func Execute(root *cobra.Command) int {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	root.SilenceUsage = true
	root.SilenceErrors = true
	root.CompletionOptions.DisableDefaultCmd = true
	root.SetOut(os.Stdout)
	if err := root.ExecuteContext(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "error:", err)
		return 1
	}
	return 0
}
