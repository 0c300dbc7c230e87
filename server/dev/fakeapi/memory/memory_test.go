package memory_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/dev/seed"
	"foyer/server/internal/account"
	"foyer/server/internal/app"
	"foyer/server/test/harness"
)

func TestMemory_StoresSampleOffice(t *testing.T) {
	server := harness.StartServer(t, harness.Options{
		Backend: harness.MemoryBackend,
		AdjustDependencies: func(dependencies *app.Dependencies) {
			assert.NoError(t, seed.FillEmptyOffice(t.Context(), *dependencies, seed.Office))
		},
	})

	response := server.CreateUser("Mia Weber", account.RoleHR).Get("/dashboard")

	assert.Len(t, harness.DecodeBody[api.Dashboard](response, http.StatusOK).RecentVisits, 10)
}

func TestMemory_ReportsAndExportsReturn501(t *testing.T) {
	hr := harness.StartServer(t, harness.Options{Backend: harness.MemoryBackend}).CreateOffice().HR

	for _, path := range []string{"/reports", "/exports/visits", "/exports/bookings"} {
		hr.Get(path+"?from=2027-07-01&to=2027-07-06").RequireProblem(http.StatusNotImplemented, api.ProblemCodeNotImplemented)
	}
}
