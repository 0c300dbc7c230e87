package mail_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/test/harness"
)

var codePattern = regexp.MustCompile(`(?m)^\d{8}$`)

func TestWelcome_AddedUserIsToldToAskForTemporaryPassword(t *testing.T) {
	office := startOffice(t)
	created := harness.DecodeBody[api.CreateUser201JSONResponse](addMember(office.HR), http.StatusCreated)

	email := office.flushMail().getEmail(t, memberEmail)

	assert.Equal(t, "Welcome to Foyer", email.subject)
	assert.Contains(t, email.text, "Ask HR for your temporary password")
	assert.NotContains(t, email.joinParts(), created.TemporaryPassword)
}

func TestWelcome_ImportedUserIsToldToRequestCode(t *testing.T) {
	office := startOffice(t)
	row := account.ImportRow{UserInput: account.UserInput{Email: memberEmail, DisplayName: "Priya Nair", Department: "Design"}}
	_, err := office.Accounts.ImportUsers(account.WithSystemCaller(t.Context()), []account.ImportRow{row}, false)
	require.NoError(t, err)

	email := office.flushMail().getEmail(t, memberEmail)

	assert.Contains(t, email.text, "Forgot password?")
	assert.NotContains(t, email.text, "temporary password")
}

func TestPasswordCode_EmailedCodeSetsPassword(t *testing.T) {
	office := startOffice(t)
	office.requestPasswordCode(employeeEmail)
	email := office.flushMail().getEmail(t, employeeEmail)
	code := codePattern.FindString(email.text)

	request := api.PasswordResetRequest{Email: employeeEmail, Code: code, NewPassword: "a new password"}
	office.NewClient().Post("/auth/password-reset", request).RequireStatus(http.StatusNoContent)

	assert.Contains(t, email.html, code)
	assert.Equal(t, office.Employee.User.ID, office.NewClient().SignIn(employeeEmail, "a new password").User.ID)
}

func TestPasswordCode_UnknownAddressGetsNothing(t *testing.T) {
	office := startOffice(t)
	office.requestPasswordCode("nobody@foyer.example")

	assert.Empty(t, office.flushMail())
}

func TestPasswordCode_UserDeactivatedBeforeSendingGetsNothing(t *testing.T) {
	office := startOffice(t)
	office.requestPasswordCode(employeeEmail)

	office.runBeforeSending(func() { office.deactivateUser(office.Employee.User.ID) })

	assert.Empty(t, office.flushMail())
}
