// Package contract_test checks the API's behavior over HTTP.
package contract_test

import (
	"testing"

	"foyer/server/test/harness"
)

func TestMain(m *testing.M) {
	harness.RunTests(m)
}

// startOffice marks the test as parallel and starts a server with an HR user and an employee.
func startOffice(t *testing.T) harness.Office {
	return startOfficeWith(t, harness.Options{})
}

// startOfficeWith is startOffice with options.
func startOfficeWith(t *testing.T, options harness.Options) harness.Office {
	t.Parallel()
	return harness.StartServer(t, options).CreateOffice()
}
