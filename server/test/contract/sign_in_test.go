package contract_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/test/harness"
)

func TestSignIn_ReturnsUserAndServerClock(t *testing.T) {
	office := startOffice(t)

	response := postSignIn(office.NewClient(), "sara.lind@foyer.example", harness.Password)

	result := harness.DecodeBody[api.LoginResult](response, http.StatusOK)
	assert.Equal(t, "Sara Lind", result.User.DisplayName)
	assert.Equal(t, api.RoleHr, result.User.Role)
	assert.Equal(t, api.ServerClock{ServerTime: harness.DefaultStartTime, TimeZone: "Europe/Berlin"}, result.ServerClock)
	assert.False(t, result.MustChangePassword)
}

func TestSignIn_NormalizesEmail(t *testing.T) {
	office := startOffice(t)

	client := office.NewClient().SignIn("  Sara.LIND@Foyer.example ", harness.Password)

	assert.Equal(t, office.HR.User.ID, client.User.ID)
}

func TestSignIn_RejectsWrongPassword(t *testing.T) {
	office := startOffice(t)

	for _, password := range []string{"wrong", harness.Password + " ", harness.Password + "\x00", strings.ToUpper(harness.Password)} {
		assert.Equal(t, "401 invalid_credentials", formatOutcome(postSignIn(office.NewClient(), office.HR.User.Email, password)), password)
	}
}

func TestSignIn_RejectsSuffixBeyondBcryptLimit(t *testing.T) {
	office := startOffice(t)
	longestPassword := strings.Repeat("a", 72)
	postPasswordChange(office.HR, harness.Password, longestPassword).RequireStatus(http.StatusNoContent)

	response := postSignIn(office.NewClient(), office.HR.User.Email, longestPassword+"b")

	response.RequireProblem(http.StatusUnauthorized, api.ProblemCodeInvalidCredentials)
}

func TestSignIn_DoesNotRevealWhetherAccountExists(t *testing.T) {
	office := startOffice(t)
	deactivateUser(office, office.Employee.User.ID)

	wrongPassword := postSignIn(office.NewClient(), office.HR.User.Email, "wrong")
	unknownUser := postSignIn(office.NewClient(), "nobody@foyer.example", harness.Password)
	inactiveUser := postSignIn(office.NewClient(), office.Employee.User.Email, harness.Password)

	assert.Equal(t, wrongPassword.Body, unknownUser.Body)
	assert.Equal(t, wrongPassword.Body, inactiveUser.Body)
}
