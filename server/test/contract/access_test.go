package contract_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
)

func TestAccess_OnlyHealthAndSignInOperationsArePublic(t *testing.T) {
	assert.ElementsMatch(t, []operation{
		{http.MethodGet, "/healthz"},
		{http.MethodHead, "/healthz"},
		{http.MethodGet, "/auth/options"},
		{http.MethodPost, "/auth/login"},
		{http.MethodPost, "/auth/password-code"},
		{http.MethodPost, "/auth/password-reset"},
	}, listOperations(t, "public"))
}

func TestAccess_OnlySessionOperationsAcceptTemporaryPassword(t *testing.T) {
	assert.ElementsMatch(t, []operation{
		{http.MethodGet, "/auth/session"},
		{http.MethodPost, "/auth/password"},
		{http.MethodPost, "/auth/logout"},
	}, listOperations(t, "session"))
}

func TestAccess_VisitorDataOperationsAreHROnly(t *testing.T) {
	for _, operation := range listOperations(t, "public", "session", "user") {
		assert.NotRegexp(t, `visit|^/(dashboard|files|purposes|expected-guests|roll-call|reports|exports)`, operation.pathTemplate)
	}
}

func TestAccess_NonPublicOperationsRequireToken(t *testing.T) {
	anonymous := startOffice(t).NewClient()

	for _, operation := range listOperations(t, "session", "user", "hr") {
		assert.Equal(t, "401 unauthenticated", formatOutcome(operation.sendEmptyRequest(anonymous)), operation)
	}
}

func TestAccess_HROperationsRejectEmployee(t *testing.T) {
	employee := startOffice(t).Employee

	for _, operation := range listOperations(t, "hr") {
		assert.Equal(t, "403 forbidden", formatOutcome(operation.sendEmptyRequest(employee)), operation)
	}
}

func TestAccess_UserAndHROperationsRejectTemporaryPassword(t *testing.T) {
	office := startOffice(t)
	reset := postAction[api.UserWithTemporaryPassword](office.HR, "/users/"+office.HR.User.ID+"/reset-password")
	client := office.NewClient().SignIn(reset.Email, reset.TemporaryPassword)

	for _, operation := range listOperations(t, "user", "hr") {
		assert.Equal(t, "403 password_change_required", formatOutcome(operation.sendEmptyRequest(client)), operation)
	}
}

func TestAccess_EmployeeCannotReadStoredVisitorData(t *testing.T) {
	office := startOffice(t)
	visit := checkInNewVisitor(office, "Ada Byron", nil)

	for _, path := range []string{"/dashboard", "/visits/" + visit.ID, "/visitors/" + visit.VisitorID, "/files/" + visit.SignaturePath} {
		assert.Equal(t, "403 forbidden", formatOutcome(office.Employee.Get(path)), path)
	}
}

func TestAccess_HealthCheckNeedsNoToken(t *testing.T) {
	anonymous := startOffice(t).NewClient()

	for _, method := range []string{http.MethodGet, http.MethodHead} {
		assert.Equal(t, http.StatusNoContent, anonymous.SendJSON(method, "/healthz", nil).Status, method)
	}
}
