package system_test

import (
	"net/http"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/test/harness"
)

func TestServe_MigratesEmptyDatabaseWithoutDefaultAccount(t *testing.T) {
	t.Parallel()
	office := createInstallation(t, harness.CreateEmptyDatabase(t))

	office.startServer()

	assert.Empty(t, office.listUserEmails())
}

func TestServe_SignsInFirstUserOfEmptyDatabase(t *testing.T) {
	t.Parallel()
	office := createInstallation(t, harness.CreateEmptyDatabase(t))
	output, err := office.runCommand("", "migrate")
	require.NoError(t, err, output)
	output, err = office.createHRUser(harness.Password)
	require.NoError(t, err, output)

	hr := office.startServer().signInHR()

	assert.Zero(t, harness.DecodeBody[api.Dashboard](hr.Get("/dashboard"), http.StatusOK).TotalVisits)
}

func TestServe_NamesMissingOrInvalidSetting(t *testing.T) {
	t.Parallel()
	database := harness.AcquireMigratedDatabase(t)
	cases := []struct{ setting, defect, value string }{
		{"DATABASE_URL", "missing", ""},
		{"DATABASE_URL", "malformed", "postgres://%"},
		{"DATABASE_URL", "of an absent database", database.DeriveTemporary().GetURL()},
		{"JWT_SECRET", "missing", ""},
		{"JWT_SECRET", "too short", "secret"},
		{"OFFICE_TIME_ZONE", "missing", ""},
		{"OFFICE_TIME_ZONE", "unknown", "Berlin"},
		{"OFFICE_TIME_ZONE", "not IANA", "Local"},
		{"LISTEN_ADDRESS", "without a port", "127.0.0.1"},
		{"UPLOAD_DIRECTORY", "of a file", filepath.Join(binaryDirectory, "foyer")},
		{"TRUSTED_PROXIES", "not CIDR", "127.0.0.1"},
	}
	for _, testCase := range cases {
		t.Run(testCase.setting+" "+testCase.defect, func(t *testing.T) {
			office := createInstallation(t, database)
			office.settings[testCase.setting] = testCase.value

			output, err := office.runCommand("", "serve")

			require.EqualError(t, err, "exit status 1")
			assert.Contains(t, output, testCase.setting)
		})
	}
}

func TestServe_NamesMissingMailSettings(t *testing.T) {
	t.Parallel()
	office := createInstallation(t, harness.AcquireMigratedDatabase(t))
	office.settings["MAIL_FROM"] = "foyer@foyer.example"

	output, err := office.runCommand("", "serve")

	require.EqualError(t, err, "exit status 1")
	assert.Contains(t, output, "REDIS_URL and SMTP_URL")
}

func TestServe_SIGTERMEndsOpenStreamAndExitsCleanly(t *testing.T) {
	server := installOffice(t).startServer()
	stream := server.signInHR().OpenEventStream()

	require.NoError(t, server.stopWithSignal(syscall.SIGTERM))

	stream.RequireEnd()
}
