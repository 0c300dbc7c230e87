package harness

import (
	"context"
	"log/slog"

	"foyer/server/dev/fakeapi/memory"
	"foyer/server/internal/app"
	"foyer/server/internal/config"
	"foyer/server/internal/postgres"
)

// Backend is the storage of a test server.
type Backend string

// Backends.
const (
	PostgresBackend Backend = "postgres"
	// MemoryBackend is the storage of dev/fakeapi.
	MemoryBackend Backend = "memory"
)

// withMigratedDatabaseDependencies replaces the in-memory repositories with PostgreSQL's. Unlike
// app.WithProductionDependencies it does not repeat the migration, which takes longer than most tests.
func withMigratedDatabaseDependencies(ctx context.Context, settings config.Server, logger *slog.Logger, run func(app.Dependencies) error) error {
	database, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close()
	return memory.WithDependencies(ctx, settings, logger, func(dependencies app.Dependencies) error {
		if err := database.ForwardEvents(ctx, dependencies.Broker, logger); err != nil {
			return err
		}
		dependencies.Repositories = app.NewPostgresRepositories(database)
		return run(dependencies)
	})
}
