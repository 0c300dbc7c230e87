package harness

import (
	"context"
	"os"
	"path"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// maxDatabaseTests is the number of tests that use PostgreSQL at once, across all packages. A server
// opens up to 25 connections, so the suite stays within the default max_connections of 100.
const maxDatabaseTests = 3

var (
	freePermitIndexes = createPermitIndexes()
	// permitHolders is the set of the names of the tests that hold a permit.
	permitHolders sync.Map
)

func createPermitIndexes() chan int {
	indexes := make(chan int, maxDatabaseTests)
	for index := range maxDatabaseTests {
		indexes <- index
	}
	return indexes
}

// acquireDatabasePermit waits until the test may use PostgreSQL. A test that calls t.Parallel must
// do so first, or it would hold its permit while it is paused.
func acquireDatabasePermit(t testing.TB) {
	if hasDatabasePermit(t.Name()) {
		return
	}
	index := <-freePermitIndexes
	permitHolders.Store(t.Name(), true)
	t.Cleanup(func() {
		permitHolders.Delete(t.Name())
		freePermitIndexes <- index
	})

	// Each package's tests are a child process of one `go test`, so its process ID scopes the lock.
	connection, err := templateDatabase.ConnectMaintenance(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close(context.Background()) })
	_, err = connection.Exec(t.Context(), "SELECT pg_advisory_lock($1, $2)", os.Getppid(), index)
	require.NoError(t, err)
}

// hasDatabasePermit reports whether the test or one of its parents holds a permit.
func hasDatabasePermit(testName string) bool {
	for name := testName; name != "."; name = path.Dir(name) {
		if _, isHeld := permitHolders.Load(name); isHeld {
			return true
		}
	}
	return false
}
