// Command dev runs the API and the worker with demo data and a mailer that prints.
// Its subcommands are those of the production binary, applied to the development database.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"islamicallone/server/dev"
	"islamicallone/server/internal/app"
	"islamicallone/server/internal/cli"
	"islamicallone/server/internal/platform/config"
	"islamicallone/server/internal/platform/database"
	"islamicallone/server/internal/platform/httpapi"
)

var mailer = dev.NewMailer(os.Stdout)

func main() {
	root := &cobra.Command{
		Use:   "dev",
		Short: "Run the development server",
		Args:  cobra.NoArgs,
		RunE:  cli.OpenApp(openApp).RunWithApp(runServer),
	}
	root.AddCommand(&cobra.Command{
		Use:   "e2e",
		Short: "Run the development server on a new database, for the end-to-end tests",
		Args:  cobra.NoArgs,
		RunE:  cli.OpenApp(openEndToEndApp).RunWithApp(runServer),
	})
	cli.AddCommands(root, openApp)
	os.Exit(cli.Execute(root))
}

func openApp(ctx context.Context) (*app.App, error) {
	settings, err := dev.LoadConfig()
	if err != nil {
		return nil, err
	}
	return openAppWithConfig(ctx, settings)
}

func openEndToEndApp(ctx context.Context) (*app.App, error) {
	settings, err := dev.ResetEndToEndData(ctx)
	if err != nil {
		return nil, err
	}
	return openAppWithConfig(ctx, settings)
}

func openAppWithConfig(ctx context.Context, settings config.Config) (*app.App, error) {
	if err := dev.CreateDatabaseIfAbsent(ctx, settings.DatabaseURL); err != nil {
		return nil, err
	}
	pool, err := database.Connect(ctx, settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	return app.New(app.Dependencies{
		Config:       settings,
		Pool:         pool,
		Logger:       slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Mailer:       mailer,
		PushChannels: dev.NewPushChannels(os.Stdout),
		Now:          time.Now,

		StoreVerifiers: dev.NewStoreVerifiers(),
	}), nil
}

func runServer(command *cobra.Command, _ []string, application *app.App) error {
	group, ctx := errgroup.WithContext(command.Context())
	if err := dev.Seed(ctx, application); err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", application.Config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("set DEV_PORT in .env to a free port: %w", err)
	}
	command.Printf("API: http://%s\nDemo accounts: %s (member), %s (operator). Sign-in codes are printed here.\n",
		listener.Addr(), dev.MemberEmail, dev.OperatorEmail)

	group.Go(func() error { return httpapi.Serve(ctx, listener, dev.NewHandler(application, mailer)) })
	if err := dev.PingRedis(ctx, application.Config.RedisURL); err != nil {
		command.PrintErrf("Redis is not available, so jobs wait until the next start. Start it, or set REDIS_URL in .env (see .env.example): %v\n", err)
	} else {
		group.Go(func() error { return application.RunWorker(ctx) })
	}
	return group.Wait()
}
