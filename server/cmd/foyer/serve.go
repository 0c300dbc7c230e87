package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"

	"foyer/server/internal/app"
	"foyer/server/internal/config"

	"github.com/spf13/cobra"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Migrate the database and serve the API",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runServer(command.Context(), slog.New(slog.NewJSONHandler(command.ErrOrStderr(), nil)))
		},
	}
}

func runServer(ctx context.Context, logger *slog.Logger) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	if err := settings.Mail.CheckComplete(); err != nil {
		return err
	}
	return app.WithProductionDependencies(ctx, settings, logger, func(dependencies app.Dependencies) error {
		server, err := app.New(dependencies)
		if err != nil {
			return err
		}
		listener, err := net.Listen("tcp", settings.ListenAddress)
		if err != nil {
			return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
		}
		return server.Serve(ctx, listener)
	})
}
