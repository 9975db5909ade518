// Command server is the production binary.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/cli"
	"islamicallone/server/internal/platform/config"
	"islamicallone/server/internal/platform/database"
	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/platform/mail"
	"islamicallone/server/internal/push"
)

func main() {
	root := &cobra.Command{Use: "server", Short: "The Islamic All One server"}
	root.AddCommand(
		newProcessCommand("serve", "Serve the API", serveAPI),
		newProcessCommand("worker", "Run background jobs", (*app.App).RunWorker),
	)
	cli.AddCommands(root, openApp)
	os.Exit(cli.Execute(root))
}

func openApp(ctx context.Context) (*app.App, error) {
	settings, settingsErr := config.Load(env.ToMap(os.Environ()))
	smtpConfig, smtpErr := env.ParseAs[mail.SMTPConfig]()
	storeVerifiers, storeErr := loadStoreVerifiers()
	if err := errors.Join(settingsErr, smtpErr, storeErr); err != nil {
		return nil, err
	}
	mailer, err := mail.NewSMTPSender(smtpConfig)
	if err != nil {
		return nil, err
	}
	pushChannels, err := loadPushChannels()
	if err != nil {
		return nil, err
	}
	pool, err := database.Connect(ctx, settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return nil, err
	}
	return app.New(app.Dependencies{
		Config:       settings,
		Pool:         pool,
		Logger:       slog.New(slog.NewJSONHandler(os.Stderr, nil)),
		Mailer:       mailer,
		PushChannels: pushChannels,
		Now:          time.Now,

		StoreVerifiers: storeVerifiers,
	}), nil
}

func loadPushChannels() (push.Channels, error) {
	pushConfig, err := env.ParseAs[push.Config]()
	if err != nil {
		return nil, err
	}
	return push.NewChannels(pushConfig, push.ProductionEndpoints, time.Now)
}

func serveAPI(application *app.App, ctx context.Context) error {
	return httpapi.ListenAndServe(ctx, application.Config.HTTPAddress, application.Router)
}

// newProcessCommand returns a command that calls run, and serves metrics, until a signal arrives.
func newProcessCommand(name, description string, run func(*app.App, context.Context) error) *cobra.Command {
	return &cobra.Command{
		Use:   name,
		Short: description,
		Args:  cobra.NoArgs,
		RunE: cli.OpenApp(openApp).RunWithApp(func(command *cobra.Command, _ []string, application *app.App) error {
			application.Logger.Info("starting", "command", name)
			group, ctx := errgroup.WithContext(command.Context())
			group.Go(func() error { return run(application, ctx) })
			group.Go(func() error {
				metricsHandler := promhttp.HandlerFor(application.Metrics, promhttp.HandlerOpts{})
				return httpapi.ListenAndServe(ctx, application.Config.MetricsAddress, metricsHandler)
			})
			return group.Wait()
		}),
	}
}
