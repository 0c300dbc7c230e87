package system_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/test/harness"
)

const (
	newPassword = "another-password"
	validCSV    = "email,name,department\nines@foyer.example,Inés Díaz,Sales\n"
)

func (i installation) resetPassword(email string) (string, error) {
	return i.runCommand(newPassword+"\n", "reset-password", "--email", email)
}

func (i installation) importUsers(content string, flags ...string) (string, error) {
	require.NoError(i.t, os.WriteFile(filepath.Join(i.directory, "users.csv"), []byte(content), 0o600))
	return i.runCommand("", append([]string{"import-users", "users.csv"}, flags...)...)
}

func (i installation) listUserEmails() []string {
	return harness.QueryStrings(i.t, harness.ConnectDatabase(i.t, i.database), "SELECT email FROM users ORDER BY email")
}

func TestCreateUser_RejectsShortPassword(t *testing.T) {
	t.Parallel()
	office := createInstallation(t, harness.AcquireMigratedDatabase(t))

	output, err := office.createHRUser("short")

	require.Error(t, err)
	assert.Contains(t, output, "too_short (limit 10)")
}

func TestCreateUser_RejectsExistingEmail(t *testing.T) {
	output, err := installOffice(t).createHRUser(newPassword)

	require.Error(t, err)
	assert.Contains(t, output, "email already belongs to user")
}

func TestResetPassword_ReplacesPassword(t *testing.T) {
	office := installOffice(t)

	output, err := office.resetPassword(hrEmail)

	require.NoError(t, err, output)
	client := office.startServer().client
	client.Post("/auth/login", api.LoginRequest{Email: hrEmail, Password: harness.Password}).RequireStatus(http.StatusUnauthorized)
	client.SignIn(hrEmail, newPassword).Get("/dashboard").RequireStatus(http.StatusOK)
}

func TestResetPassword_RevokesSessions(t *testing.T) {
	office := installOffice(t)
	hr := office.startServer().signInHR()

	output, err := office.resetPassword(hrEmail)

	require.NoError(t, err, output)
	hr.Get("/dashboard").RequireStatus(http.StatusUnauthorized)
}

func TestResetPassword_NamesUnknownEmail(t *testing.T) {
	output, err := installOffice(t).resetPassword("unknown@foyer.example")

	require.Error(t, err)
	assert.Contains(t, output, `no active user has the email "unknown@foyer.example"`)
}

func TestImportUsers_WritesUsers(t *testing.T) {
	office := installOffice(t)

	output, err := office.importUsers(validCSV)

	require.NoError(t, err, output)
	assert.Equal(t, []string{"ines@foyer.example", hrEmail}, office.listUserEmails())
}

func TestImportUsers_DryRunOnlyPrintsPreview(t *testing.T) {
	office := installOffice(t)

	output, err := office.importUsers(validCSV, "--dry-run")

	require.NoError(t, err, output)
	assert.Contains(t, output, `Row 2, new: "ines@foyer.example" "Inés Díaz" "Sales" "employee"`)
	assert.Equal(t, []string{hrEmail}, office.listUserEmails())
}

func TestImportUsers_FailsAndNamesInvalidRow(t *testing.T) {
	output, err := installOffice(t).importUsers(validCSV + "ravi,Ravi Shah,Finance\n")

	require.Error(t, err)
	assert.Regexp(t, `Row 3, invalid: .*\n  email: invalid_email`, output)
}
