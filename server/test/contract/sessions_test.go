package contract_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/test/harness"
)

func TestSession_SignOutRevokesOnlyItsToken(t *testing.T) {
	office := startOffice(t)
	otherDevice := office.NewClient().SignIn(office.HR.User.Email, harness.Password)

	office.HR.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	office.HR.Get("/auth/session").RequireStatus(http.StatusUnauthorized)
	otherDevice.Get("/auth/session").RequireStatus(http.StatusOK)
}

func TestSession_ExpiresAfter30Days(t *testing.T) {
	office := startOffice(t)

	office.SetTime("2027-08-05T06:59:59Z")
	office.HR.Get("/auth/session").RequireStatus(http.StatusOK)

	office.SetTime("2027-08-05T07:00:00Z")
	office.HR.Get("/auth/session").RequireStatus(http.StatusUnauthorized)
}

func TestSession_CleanupKeepsUnexpiredSession(t *testing.T) {
	office := startOffice(t)
	office.SetTime("2027-08-05T06:59:59Z")

	require.NoError(t, office.Accounts.DeleteExpired(t.Context()))

	office.HR.Get("/auth/session").RequireStatus(http.StatusOK)
}

func TestSession_DeactivationRevokesTokenPermanently(t *testing.T) {
	office := startOffice(t)

	deactivateUser(office, office.Employee.User.ID)
	office.Employee.Get("/rooms").RequireStatus(http.StatusUnauthorized)

	patchRecord[api.User](office.HR, "/users/"+office.Employee.User.ID, jsonObject{"active": true})
	office.Employee.Get("/rooms").RequireStatus(http.StatusUnauthorized)
}

func TestSession_RoleChangeAppliesToNextRequest(t *testing.T) {
	office := startOffice(t)
	userPath := "/users/" + office.Employee.User.ID

	patchRecord[api.User](office.HR, userPath, jsonObject{"role": "hr"})
	office.Employee.Get("/dashboard").RequireStatus(http.StatusOK)

	patchRecord[api.User](office.HR, userPath, jsonObject{"role": "employee"})
	office.Employee.Get("/dashboard").RequireStatus(http.StatusForbidden)
}

func TestSession_RejectsTokenWithoutValidSignature(t *testing.T) {
	office := startOffice(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(strings.TrimPrefix(office.HR.Header.Get("Authorization"), "Bearer "), &claims)
	require.NoError(t, err)

	for name, token := range map[string]string{
		"malformed":    "not-a-token",
		"unsigned":     lo.Must(jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)),
		"other secret": lo.Must(jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(strings.Repeat("x", 32)))),
	} {
		response := office.NewClient().WithHeader("Authorization", "Bearer "+token).Get("/auth/session")
		assert.Equal(t, "401 unauthenticated", formatOutcome(response), name)
	}
}
