package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"foyer/server/dev/devdatabase"
	"foyer/server/test/harness"
)

// dumpSchema returns the definitions of all columns, indexes and constraints.
func dumpSchema(t *testing.T, database devdatabase.Database) []string {
	t.Helper()
	return harness.QueryStrings(t, harness.ConnectDatabase(t, database), `
		SELECT (table_name, column_name, udt_name, is_nullable, column_default)::text
		FROM information_schema.columns WHERE table_schema = current_schema
		UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = current_schema
		UNION ALL SELECT conname || ' ' || pg_get_constraintdef(oid) FROM pg_constraint WHERE connamespace = to_regnamespace(current_schema)
		ORDER BY 1`)
}

// listCatalogVersions returns the transaction that last wrote each catalog row. Any DDL statement
// changes it, even one that restores the same definition.
func listCatalogVersions(t *testing.T, database devdatabase.Database) []string {
	t.Helper()
	return harness.QueryStrings(t, harness.ConnectDatabase(t, database), `
		SELECT (relname, pg_class.xmin, attname, pg_attribute.xmin)::text
		FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid WHERE relnamespace = to_regnamespace(current_schema)
		UNION ALL SELECT (conname, xmin)::text FROM pg_constraint WHERE connamespace = to_regnamespace(current_schema)
		ORDER BY 1`)
}

func TestMigrate_SecondRunChangesNoSchemaObject(t *testing.T) {
	t.Parallel()
	database := harness.CreateMigratedDatabase(t)
	expected := listCatalogVersions(t, database)
	require.NotEmpty(t, expected)

	require.NoError(t, openPools(t, database).Migrate(t.Context()))

	assert.Equal(t, expected, listCatalogVersions(t, database))
}

func TestMigrate_KeepsData(t *testing.T) {
	office := startOffice(t)
	checkInGuest(office, samplePeople[0])
	expected := dumpRows(t, office.Database)

	require.NoError(t, openPools(t, office.Database).Migrate(t.Context()))

	assert.Equal(t, expected, dumpRows(t, office.Database))
}

func TestMigrate_ParallelRunsGiveSameSchemaAsOneRun(t *testing.T) {
	t.Parallel()
	database := harness.CreateEmptyDatabase(t)

	var migrations errgroup.Group
	for range 4 {
		pools := openPools(t, database)
		migrations.Go(func() error { return pools.Migrate(t.Context()) })
	}

	require.NoError(t, migrations.Wait())
	assert.Equal(t, dumpSchema(t, harness.CreateMigratedDatabase(t)), dumpSchema(t, database))
}
