package main

import (
	"context"
	"fmt"

	"github.com/spf13/cobra"

	"foyer/server/internal/config"
	"foyer/server/internal/postgres"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Bring the database schema up to date",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return withMigratedDatabase(command.Context(), func(*postgres.Database) error {
				_, err := fmt.Fprintln(command.OutOrStdout(), "The database is up to date.")
				return err
			})
		},
	}
}

// withMigratedDatabase migrates the database at DATABASE_URL and passes it to run.
func withMigratedDatabase(ctx context.Context, run func(*postgres.Database) error) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	database, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := database.Migrate(ctx); err != nil {
		return err
	}
	return run(database)
}
