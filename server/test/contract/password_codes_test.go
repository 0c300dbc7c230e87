package contract_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/internal/apperror"
	"foyer/server/test/harness"
)

// issuePasswordCode returns the code that the mail worker would send to the employee.
func issuePasswordCode(t *testing.T, office harness.Office) string {
	code, err := office.Accounts.IssuePasswordCode(t.Context(), office.Employee.User.ID)
	require.NoError(t, err)
	return code
}

func redeemPasswordCode(office harness.Office, email, code string) harness.Response {
	return office.NewClient().Post("/auth/password-reset", api.PasswordResetRequest{Email: email, Code: code, NewPassword: newPassword})
}

func TestPasswordCode_HasEightDigits(t *testing.T) {
	assert.Regexp(t, `^\d{8}$`, issuePasswordCode(t, startOffice(t)))
}

func TestPasswordCode_ReplacesPasswordAndRevokesSessions(t *testing.T) {
	office := startOffice(t)

	redeemPasswordCode(office, office.Employee.User.Email, issuePasswordCode(t, office)).RequireStatus(http.StatusNoContent)

	office.Employee.Get("/rooms").RequireStatus(http.StatusUnauthorized)
	postSignIn(office.NewClient(), office.Employee.User.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestPasswordCode_IsSingleUse(t *testing.T) {
	office := startOffice(t)
	code := issuePasswordCode(t, office)

	outcomeCounts := sendConcurrently(4, func(int) harness.Response { return redeemPasswordCode(office, office.Employee.User.Email, code) })

	assert.Equal(t, map[string]int{"204": 1, "400 code incorrect": 3}, outcomeCounts)
}

func TestPasswordCode_ExpiresAfter15Minutes(t *testing.T) {
	office := startOffice(t)

	for expected, age := range map[string]time.Duration{"204": 15*time.Minute - time.Second, "400 code incorrect": 15 * time.Minute} {
		code := issuePasswordCode(t, office)
		office.Clock.Advance(age)
		assert.Equal(t, expected, formatOutcome(redeemPasswordCode(office, office.Employee.User.Email, code)), age)
	}
}

func TestPasswordCode_IsRevokedByNewerCode(t *testing.T) {
	office := startOffice(t)
	code := issuePasswordCode(t, office)

	issuePasswordCode(t, office)

	redeemPasswordCode(office, office.Employee.User.Email, code).RequireFieldError("code", api.FieldErrorCodeIncorrect)
}

func TestPasswordCode_IsRevokedByPasswordChange(t *testing.T) {
	office := startOffice(t)
	code := issuePasswordCode(t, office)

	postPasswordChange(office.Employee, harness.Password, "another-password").RequireStatus(http.StatusNoContent)

	redeemPasswordCode(office, office.Employee.User.Email, code).RequireFieldError("code", api.FieldErrorCodeIncorrect)
}

func TestPasswordCode_FailsIdenticallyForOtherAndUnknownAccount(t *testing.T) {
	office := startOffice(t)
	code := issuePasswordCode(t, office)

	otherAccount := redeemPasswordCode(office, office.HR.User.Email, code)
	unknownAccount := redeemPasswordCode(office, "nobody@foyer.example", code)

	otherAccount.RequireFieldError("code", api.FieldErrorCodeIncorrect)
	assert.Equal(t, otherAccount.Body, unknownAccount.Body)
}

func TestPasswordCode_AllowsTenWrongGuessesPerDay(t *testing.T) {
	office := startOffice(t)
	email := office.Employee.User.Email
	for range 10 {
		redeemPasswordCode(office, email, "00000000").RequireStatus(http.StatusBadRequest)
	}

	redeemPasswordCode(office, email, issuePasswordCode(t, office)).RequireStatus(http.StatusTooManyRequests)

	office.Clock.Advance(24 * time.Hour)
	redeemPasswordCode(office, email, issuePasswordCode(t, office)).RequireStatus(http.StatusNoContent)
}

func TestPasswordCode_AllowsFiveRequestsForKnownAndUnknownAccount(t *testing.T) {
	office := startOffice(t)

	for _, email := range []string{office.Employee.User.Email, "nobody@foyer.example"} {
		for range 5 {
			require.NoError(t, office.Accounts.RequestPasswordCode(t.Context(), email))
		}
		assert.True(t, apperror.HasCode(office.Accounts.RequestPasswordCode(t.Context(), email), apperror.RateLimited), email)
	}
}

func TestPasswordCode_IsDisabledWithoutMailSettings(t *testing.T) {
	anonymous := startOffice(t).NewClient()

	assert.False(t, getBody[api.AuthOptions](anonymous, "/auth/options").PasswordCodeEnabled)
	anonymous.Post("/auth/password-code", jsonObject{"email": "sara.lind@foyer.example"}).RequireStatus(http.StatusNotImplemented)
}
