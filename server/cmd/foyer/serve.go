package main

import (
	"context"
	"log/slog"
	"os"
	"runtime/debug"

	"github.com/spf13/cobra"

	"foyer/server/internal/app"
	"foyer/server/internal/config"
)

const (
	// defaultMemoryLimitBytes is the Go runtime's soft limit. It keeps the process below 256 MiB while
	// the largest images are decoded.
	defaultMemoryLimitBytes = 180 << 20
	// defaultGCPercent suits a live heap of a few MiB, which Go's default would collect every few requests.
	defaultGCPercent = 800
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
	configureGarbageCollector()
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
		return server.ListenAndServe(ctx, settings.ListenAddress)
	})
}

func configureGarbageCollector() {
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimitBytes)
	}
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
}
