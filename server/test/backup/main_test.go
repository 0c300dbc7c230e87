// Package backup_test runs the commands of docs/deployment.md as a database owner who is not a superuser.
package backup_test

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"foyer/server/dev/devdatabase"
	"foyer/server/dev/devsettings"
	"foyer/server/test/harness"
)

func TestMain(m *testing.M) {
	harness.RunTests(m)
}

// createOwnedDatabase returns an empty database with a new owner who has only LOGIN and CREATEROLE.
func createOwnedDatabase(t *testing.T) devdatabase.Database {
	database := lo.Must(devdatabase.Parse(os.Getenv("DATABASE_URL"))).DeriveTemporary()
	administrator := harness.ConnectDatabase(t, database.WithName("postgres"))
	executeStatement := func(format string, args ...any) {
		_, err := administrator.Exec(context.Background(), fmt.Sprintf(format, args...))
		require.NoError(t, err)
	}
	owner, password := database.GetName(), rand.Text()
	executeStatement("CREATE ROLE %s LOGIN CREATEROLE PASSWORD '%s'", owner, password)
	t.Cleanup(func() {
		require.NoError(t, database.Drop(context.Background()))
		executeStatement("DROP ROLE %s", owner)
	})
	executeStatement("GRANT %s TO CURRENT_USER", owner)
	executeStatement("CREATE DATABASE %s OWNER %s TEMPLATE template0 ENCODING 'UTF8'", database.GetName(), owner)
	// The roles exist already, and from PostgreSQL 16 CREATEROLE covers only the roles that its holder created.
	executeStatement(`DO $$ BEGIN
		IF current_setting('server_version_num')::int >= 160000 THEN GRANT foyer_hr, foyer_employee TO %s; END IF;
	END $$`, owner)

	address := lo.Must(url.Parse(database.GetURL()))
	address.User = url.UserPassword(owner, password)
	return lo.Must(devdatabase.Parse(address.String()))
}

// installBinary builds foyer and puts it on the test's PATH.
func installBinary(t *testing.T) {
	directory := t.TempDir()
	runCommand(t, exec.Command("go", "-C", devsettings.GetServerDirectory(), "build", "-o", directory, "./cmd/foyer"))
	t.Setenv("PATH", directory+string(os.PathListSeparator)+os.Getenv("PATH"))
}

// runDocumentedScript runs the first sh block under a heading of docs/deployment.md in the working directory.
func runDocumentedScript(t *testing.T, heading string, database devdatabase.Database, uploadDirectory string) {
	document, err := os.ReadFile(filepath.Join(devsettings.GetServerDirectory(), "..", "docs", "deployment.md"))
	require.NoError(t, err)
	match := regexp.MustCompile("(?s)\n## " + heading + "\n.*?```sh\n(.*?)```").FindSubmatch(document)
	require.NotNil(t, match, "no sh block under heading %q", heading)

	command := exec.Command("sh", "-euc", string(match[1]))
	command.Env = append(os.Environ(), "DATABASE_URL="+database.GetURL(), "UPLOAD_DIRECTORY="+uploadDirectory)
	runCommand(t, command)
}

func runCommand(t *testing.T, command *exec.Cmd) {
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s\n%s", command, output)
}
