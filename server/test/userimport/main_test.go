// Package userimport_test checks POST /users/import on PostgreSQL.
package userimport_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/test/harness"
)

const (
	importPath = "/users/import"
	csvHeader  = "email,name,department,role\n"
	newUserRow = "ines@foyer.example,Inés Díaz,Sales,\n"
)

func TestMain(m *testing.M) {
	harness.RunTests(m)
}

func startOffice(t *testing.T) harness.Office {
	t.Parallel()
	return harness.StartServer(t, harness.Options{}).CreateOffice()
}

func importFile(office harness.Office, content string) api.ImportResult {
	return harness.DecodeBody[api.ImportResult](office.HR.PostFile(importPath, []byte(content)), http.StatusOK)
}

func searchUsers(office harness.Office, query string) []api.User {
	return harness.DecodeBody[api.UserPage](office.HR.Get("/users?includeInactive=true&q="+query), http.StatusOK).Items
}

func findUser(t *testing.T, office harness.Office, query string) api.User {
	t.Helper()
	users := searchUsers(office, query)
	require.Len(t, users, 1)
	return users[0]
}
