package contract_test

import (
	"fmt"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/internal/app"
	"foyer/server/test/harness"
)

func failSignIns(client harness.Client, email string, attemptCount int) {
	for range attemptCount {
		postSignIn(client, email, "wrong").RequireStatus(http.StatusUnauthorized)
	}
}

func TestRateLimit_TenFailuresBlockSignInFor15Minutes(t *testing.T) {
	office := startOffice(t)
	client, email := office.NewClient(), office.HR.User.Email
	failSignIns(client, email, 10)

	office.SetTime("2027-07-06T07:14:59Z")
	postSignIn(client, email, harness.Password).RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)

	office.SetTime("2027-07-06T07:15:00Z")
	postSignIn(client, email, harness.Password).RequireStatus(http.StatusOK)
}

func TestRateLimit_AppliesToUnknownAccount(t *testing.T) {
	client := startOffice(t).NewClient()
	failSignIns(client, "nobody@foyer.example", 10)

	postSignIn(client, "NOBODY@foyer.example", "wrong").RequireStatus(http.StatusTooManyRequests)
}

func TestRateLimit_DoesNotBlockOtherAccount(t *testing.T) {
	office := startOffice(t)
	failSignIns(office.NewClient(), office.HR.User.Email, 10)

	postSignIn(office.NewClient(), office.Employee.User.Email, harness.Password).RequireStatus(http.StatusOK)
}

func TestRateLimit_DoesNotCountSuccessfulSignIns(t *testing.T) {
	office := startOffice(t)
	failSignIns(office.NewClient(), office.HR.User.Email, 9)

	for range 3 {
		postSignIn(office.NewClient(), office.HR.User.Email, harness.Password).RequireStatus(http.StatusOK)
	}
}

func TestRateLimit_IgnoresForwardedAddressFromUntrustedPeer(t *testing.T) {
	office := startOffice(t)
	failSignIns(office.NewClient(), office.HR.User.Email, 10)

	response := postSignIn(office.NewClient().WithHeader("X-Forwarded-For", "192.0.2.1"), office.HR.User.Email, harness.Password)

	response.RequireStatus(http.StatusTooManyRequests)
}

func TestRateLimit_SeparatesAddressesBehindTrustedProxy(t *testing.T) {
	_, loopback, err := net.ParseCIDR("127.0.0.1/32")
	require.NoError(t, err)
	office := startOfficeWith(t, harness.Options{AdjustDependencies: func(dependencies *app.Dependencies) {
		dependencies.TrustedProxies = []*net.IPNet{loopback}
	}})
	failSignIns(office.NewClient().WithHeader("X-Forwarded-For", "192.0.2.1"), office.HR.User.Email, 10)

	response := postSignIn(office.NewClient().WithHeader("X-Forwarded-For", "192.0.2.2"), office.HR.User.Email, harness.Password)

	response.RequireStatus(http.StatusOK)
}

func TestRateLimit_BlocksAddressAfter500Failures(t *testing.T) {
	office := startOffice(t)
	for index := range 50 {
		failSignIns(office.NewClient(), fmt.Sprintf("user%d@foyer.example", index), 10)
	}

	postSignIn(office.NewClient(), office.HR.User.Email, harness.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestRateLimit_ConcurrentFailuresCannotExceedLimit(t *testing.T) {
	office := startOffice(t)

	outcomeCounts := sendConcurrently(30, func(int) harness.Response { return postSignIn(office.NewClient(), office.HR.User.Email, "wrong") })

	assert.Equal(t, map[string]int{"401 invalid_credentials": 10, "429 rate_limited": 20}, outcomeCounts)
}

func TestRateLimit_ConcurrentValidSignInsDoNotBlockAccount(t *testing.T) {
	office := startOffice(t)
	client, email := office.NewClient(), office.HR.User.Email

	sendConcurrently(64, func(int) harness.Response { return postSignIn(client, email, harness.Password) })

	postSignIn(client, email, harness.Password).RequireStatus(http.StatusOK)
}

func TestRateLimit_AppliesToCurrentPassword(t *testing.T) {
	office := startOffice(t)
	for range 10 {
		postPasswordChange(office.HR, "wrong", newPassword).RequireStatus(http.StatusBadRequest)
	}

	postPasswordChange(office.HR, harness.Password, newPassword).RequireStatus(http.StatusTooManyRequests)
}
