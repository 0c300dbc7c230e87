package contract_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/test/harness"
)

func postPasswordChange(client harness.Client, currentPassword, replacement string) harness.Response {
	return client.Post("/auth/password", api.ChangePasswordRequest{CurrentPassword: currentPassword, NewPassword: replacement})
}

func TestChangePassword_ReplacesPassword(t *testing.T) {
	office := startOffice(t)

	postPasswordChange(office.Employee, harness.Password, newPassword).RequireStatus(http.StatusNoContent)

	postSignIn(office.NewClient(), office.Employee.User.Email, harness.Password).RequireStatus(http.StatusUnauthorized)
	postSignIn(office.NewClient(), office.Employee.User.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestChangePassword_RevokesOnlyOtherSessions(t *testing.T) {
	office := startOffice(t)
	otherDevice := office.NewClient().SignIn(office.Employee.User.Email, harness.Password)

	postPasswordChange(office.Employee, harness.Password, newPassword).RequireStatus(http.StatusNoContent)

	office.Employee.Get("/rooms").RequireStatus(http.StatusOK)
	otherDevice.Get("/rooms").RequireStatus(http.StatusUnauthorized)
}

func TestChangePassword_ValidatesFields(t *testing.T) {
	office := startOffice(t)

	for _, row := range []struct{ currentPassword, replacement, expected string }{
		{"wrong", newPassword, "400 currentPassword incorrect"},
		{harness.Password, harness.Password, "400 newPassword unchanged"},
		{harness.Password, strings.Repeat("é", 9), "400 newPassword too_short"},
		{harness.Password, strings.Repeat("é", 37), "400 newPassword too_long"},
		{harness.Password, strings.Repeat("é", 10), "204"},
	} {
		assert.Equal(t, row.expected, formatOutcome(postPasswordChange(office.Employee, row.currentPassword, row.replacement)), row)
	}
}

func TestTemporaryPassword_ChangeGrantsFullAccess(t *testing.T) {
	office := startOffice(t)
	invited := inviteUser(office.HR)
	client := office.NewClient().SignIn(invited.Email, invited.TemporaryPassword)
	require.True(t, getBody[api.Session](client, "/auth/session").MustChangePassword)

	postPasswordChange(client, invited.TemporaryPassword, newPassword).RequireStatus(http.StatusNoContent)

	client.Get("/rooms").RequireStatus(http.StatusOK)
}

func TestTemporaryPassword_ExpiresAfter72Hours(t *testing.T) {
	office := startOffice(t)
	invited := inviteUser(office.HR)

	office.SetTime("2027-07-09T06:59:59Z")
	postSignIn(office.NewClient(), invited.Email, invited.TemporaryPassword).RequireStatus(http.StatusOK)

	office.SetTime("2027-07-09T07:00:00Z")
	postSignIn(office.NewClient(), invited.Email, invited.TemporaryPassword).RequireStatus(http.StatusUnauthorized)
}

func TestResetUserPassword_RevokesPasswordAndSessions(t *testing.T) {
	office := startOffice(t)

	office.HR.Post("/users/"+office.Employee.User.ID+"/reset-password", nil).RequireStatus(http.StatusOK)

	office.Employee.Get("/rooms").RequireStatus(http.StatusUnauthorized)
	postSignIn(office.NewClient(), office.Employee.User.Email, harness.Password).RequireStatus(http.StatusUnauthorized)
}
