// Package harness starts isolated servers for tests and calls their API.
package harness

import (
	"context"
	"errors"
	"fmt"
	"os"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"foyer/server/dev/devdatabase"
	"foyer/server/dev/devsettings"
	"foyer/server/internal/postgres"
)

// templateDatabase is migrated once per test binary, and each test gets a copy.
var templateDatabase devdatabase.Database

// RunTests is the body of TestMain in a package that uses PostgreSQL.
func RunTests(m *testing.M) {
	RunSuite(m.Run)
}

// RunSuite is RunTests for a TestMain that does more than call m.Run once. runTests returns the exit code.
func RunSuite(runTests func() int) {
	exitCode := 0
	if err := runWithTemplate(func() { exitCode = runTests() }); err != nil {
		fmt.Fprintln(os.Stderr, err)
		exitCode = 1
	}
	if exitCode != 0 {
		os.Exit(exitCode)
	}
}

// CreateMigratedDatabase returns a migrated database that is dropped when the test ends.
func CreateMigratedDatabase(t testing.TB) devdatabase.Database {
	t.Helper()
	database := reserveDatabase(t)
	require.NoError(t, database.CreateFrom(t.Context(), templateDatabase))
	return database
}

// CreateEmptyDatabase returns a database without tables that is dropped when the test ends.
func CreateEmptyDatabase(t testing.TB) devdatabase.Database {
	t.Helper()
	database := reserveDatabase(t)
	_, err := database.Create(t.Context())
	require.NoError(t, err)
	return database
}

// ConnectDatabase returns a connection as the owner that is closed when the test ends.
func ConnectDatabase(t testing.TB, database devdatabase.Database) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), database.GetURL())
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close(context.Background()) })
	return connection
}

// QueryStrings returns the values of a query with one text column.
func QueryStrings(t testing.TB, connection *pgx.Conn, query string, args ...any) []string {
	t.Helper()
	rows, err := connection.Query(t.Context(), query, args...)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return values
}

// ListTables returns the names of all tables, sorted.
func ListTables(t testing.TB, connection *pgx.Conn) []string {
	t.Helper()
	return QueryStrings(t, connection, "SELECT tablename FROM pg_tables WHERE schemaname = current_schema ORDER BY 1")
}

func reserveDatabase(t testing.TB) devdatabase.Database {
	acquireDatabasePermit(t)
	database := templateDatabase.DeriveTemporary()
	t.Cleanup(func() { require.NoError(t, database.Drop(context.Background())) })
	return database
}

func runWithTemplate(run func()) (err error) {
	ctx := context.Background()
	if err := devsettings.LoadEnvironment(); err != nil {
		return err
	}
	configured, err := devdatabase.Parse(os.Getenv("DATABASE_URL"))
	if err != nil {
		return err
	}
	templateDatabase = configured.DeriveTemporary()
	if _, err := templateDatabase.Create(ctx); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, templateDatabase.Drop(ctx)) }()
	database, err := postgres.Open(ctx, templateDatabase.GetURL())
	if err != nil {
		return err
	}
	if err := errors.Join(database.Migrate(ctx), database.Close()); err != nil {
		return err
	}
	run()
	return migratedDatabases.dropDatabases(ctx)
}
