// Command fakeapi serves the API from memory, with the sample office. It needs no database.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"foyer/server/dev/devsettings"
	"foyer/server/dev/fakeapi/memory"
	"foyer/server/dev/seed"
	"foyer/server/internal/app"
	"foyer/server/internal/config"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	if err := devsettings.LoadEnvironment(); err != nil {
		return err
	}
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	// Uploads last as long as the records that refer to them.
	if settings.UploadDirectory, err = os.MkdirTemp("", "foyer-fakeapi-"); err != nil {
		return err
	}
	defer os.RemoveAll(settings.UploadDirectory)
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	return memory.WithDependencies(ctx, settings, logger, func(dependencies app.Dependencies) error {
		return seedAndServe(ctx, dependencies, settings.ListenAddress)
	})
}

func seedAndServe(ctx context.Context, dependencies app.Dependencies, listenAddress string) error {
	if err := seed.FillEmptyOffice(ctx, dependencies, seed.Office); err != nil {
		return fmt.Errorf("seed office: %w", err)
	}
	server, err := app.New(dependencies)
	if err != nil {
		return err
	}
	return server.ListenAndServe(ctx, listenAddress)
}
