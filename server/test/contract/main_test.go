// Package contract_test checks the API's behavior over HTTP. Every test runs once on PostgreSQL and
// once on the in-memory storage of dev/fakeapi.
package contract_test

import (
	"fmt"
	"testing"

	"foyer/server/test/harness"
)

// backend is the storage of the current run of the tests.
var backend harness.Backend

func TestMain(m *testing.M) {
	harness.RunSuite(func() (exitCode int) {
		for _, backend = range []harness.Backend{harness.PostgresBackend, harness.MemoryBackend} {
			fmt.Println("Backend:", backend)
			exitCode = max(exitCode, m.Run())
		}
		return exitCode
	})
}

// startOffice marks the test as parallel and starts a server with an HR user and an employee.
func startOffice(t *testing.T) harness.Office {
	return startOfficeWith(t, harness.Options{})
}

// startOfficeWith is startOffice with options.
func startOfficeWith(t *testing.T, options harness.Options) harness.Office {
	t.Parallel()
	t.Log("backend:", backend)
	options.Backend = backend
	return harness.StartServer(t, options).CreateOffice()
}
