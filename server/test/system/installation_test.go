package system_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"foyer/server/dev/devdatabase"
	"foyer/server/test/harness"
)

const hrEmail = "sara.lind@foyer.example"

// installation is the binary with its own working directory, database and settings.
type installation struct {
	t         *testing.T
	directory string
	database  devdatabase.Database
	// settings replace the inherited environment variables. An empty value unsets one.
	settings map[string]string
}

func createInstallation(t *testing.T, database devdatabase.Database) installation {
	return installation{t: t, directory: t.TempDir(), database: database, settings: map[string]string{
		"DATABASE_URL":     database.GetURL(),
		"JWT_SECRET":       "test-secret-of-at-least-32-bytes",
		"OFFICE_TIME_ZONE": "Europe/Berlin",
		"LISTEN_ADDRESS":   "127.0.0.1:0",
		"UPLOAD_DIRECTORY": "",
		"TRUSTED_PROXIES":  "",
		"REDIS_URL":        "",
		"SMTP_URL":         "",
		"MAIL_FROM":        "",
	}}
}

// installOffice marks the test as parallel and returns an installation with one HR user.
func installOffice(t *testing.T) installation {
	t.Parallel()
	office := createInstallation(t, harness.AcquireMigratedDatabase(t))
	output, err := office.createHRUser(harness.Password)
	require.NoError(t, err, output)
	return office
}

func (i installation) createHRUser(password string) (string, error) {
	return i.runCommand(password+"\n", "create-user", "--email", hrEmail, "--name", "Sara Lind", "--role", "hr", "--department", "Operations")
}

// runCommand returns the combined output, and an error unless the exit code is 0.
func (i installation) runCommand(stdin string, args ...string) (string, error) {
	command := i.buildCommand(args...)
	command.Stdin = strings.NewReader(stdin)
	output, err := command.CombinedOutput()
	return string(output), err
}

// buildCommand returns a command that is killed when the test ends.
func (i installation) buildCommand(args ...string) *exec.Cmd {
	command := exec.CommandContext(i.t.Context(), filepath.Join(binaryDirectory, "foyer"), args...)
	command.Dir = i.directory
	command.Env = slices.DeleteFunc(os.Environ(), func(variable string) bool {
		name, _, _ := strings.Cut(variable, "=")
		return lo.HasKey(i.settings, name)
	})
	for name, value := range lo.OmitByValues(i.settings, []string{""}) {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}
