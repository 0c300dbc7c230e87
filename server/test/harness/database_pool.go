package harness

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"foyer/server/dev/devdatabase"
)

// databasePool reuses migrated databases, because creating and dropping one takes far longer than most tests.
type databasePool struct {
	mutex   sync.Mutex
	created []devdatabase.Database
	idle    []pooledDatabase
}

type pooledDatabase struct {
	devdatabase.Database
	// resetScript restores the rows of a newly migrated database.
	resetScript string
}

var migratedDatabases databasePool

// AcquireMigratedDatabase gives the test exclusive use of a database with the rows of a newly
// migrated one. A test that changes more than rows needs CreateMigratedDatabase.
func AcquireMigratedDatabase(t testing.TB) devdatabase.Database {
	t.Helper()
	acquireDatabasePermit(t)
	database, isNew := migratedDatabases.takeDatabase()
	if isNew {
		require.NoError(t, database.CreateFrom(t.Context(), templateDatabase))
	}
	connection := ConnectDatabase(t, database.Database)
	defer connection.Close(t.Context())
	if isNew {
		database.resetScript = buildResetScript(t, connection)
	}
	_, err := connection.Exec(t.Context(), database.resetScript)
	require.NoError(t, err)
	t.Cleanup(func() { migratedDatabases.releaseDatabase(database) })
	return database.Database
}

// takeDatabase returns an idle database, or a new one that does not exist yet.
func (p *databasePool) takeDatabase() (database pooledDatabase, isNew bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if len(p.idle) > 0 {
		database, p.idle = p.idle[0], p.idle[1:]
		return database, false
	}
	database.Database = templateDatabase.DeriveTemporary()
	p.created = append(p.created, database.Database)
	return database, true
}

func (p *databasePool) releaseDatabase(database pooledDatabase) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.idle = append(p.idle, database)
}

// dropDatabases is called after the last test.
func (p *databasePool) dropDatabases(ctx context.Context) (err error) {
	for _, database := range p.created {
		err = errors.Join(err, database.Drop(ctx))
	}
	return err
}

// buildResetScript returns SQL that restores the current rows of every table.
func buildResetScript(t testing.TB, connection *pgx.Conn) string {
	var deletions, insertions []string
	for _, table := range ListTables(t, connection) {
		deletions = append(deletions, fmt.Sprintf("deleted_%[1]s AS (DELETE FROM %[1]s)", table))
		for _, row := range QueryStrings(t, connection, "SELECT quote_literal(to_json(record)) FROM "+table+" AS record") {
			insertions = append(insertions, fmt.Sprintf("INSERT INTO %[1]s SELECT * FROM json_populate_record(NULL::%[1]s, %[2]s)", table, row))
		}
	}
	// Foreign keys are checked at the end of a statement, so one statement needs no order of tables.
	return "WITH " + strings.Join(deletions, ", ") + " SELECT; " + strings.Join(insertions, "; ")
}
