// Package database_test checks what PostgreSQL stores and enforces.
package database_test

import (
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/dev/devdatabase"
	"foyer/server/internal/postgres"
	"foyer/server/test/harness"
)

func TestMain(m *testing.M) {
	harness.RunTests(m)
}

func startOffice(t *testing.T) harness.Office {
	t.Parallel()
	return harness.StartServer(t, harness.Options{}).CreateOffice()
}

// startSecondInstance starts another server on the office's database and returns client's session on it.
func startSecondInstance(t *testing.T, office harness.Office, client harness.Client) harness.Client {
	t.Helper()
	second := harness.StartServer(t, harness.Options{Database: &office.Database})
	return second.NewClient().WithHeader("Authorization", client.Header.Get("Authorization"))
}

// openPools opens the server's connection pools and closes them when the test ends.
func openPools(t *testing.T, database devdatabase.Database) *postgres.Database {
	t.Helper()
	pools, err := postgres.Open(t.Context(), database.GetURL())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, pools.Close()) })
	return pools
}

// dumpRows returns every row of every table as text.
func dumpRows(t *testing.T, database devdatabase.Database) string {
	t.Helper()
	connection := harness.ConnectDatabase(t, database)
	var lines []string
	for _, table := range harness.ListTables(t, connection) {
		query := "SELECT $1 || to_json(record)::text FROM " + pgx.Identifier{table}.Sanitize() + " AS record ORDER BY 1"
		lines = append(lines, harness.QueryStrings(t, connection, query, table)...)
	}
	return strings.Join(lines, "\n")
}
