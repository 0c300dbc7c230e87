package system_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/test/harness"
)

// startOutage makes the installation's database, and no other, unreachable.
func (i installation) startOutage() {
	i.t.Cleanup(i.endOutage)
	require.NoError(i.t, i.database.SetAllowConnections(i.t.Context(), false))
	require.NoError(i.t, i.database.TerminateConnections(i.t.Context()))
}

func (i installation) endOutage() {
	require.NoError(i.t, i.database.SetAllowConnections(context.Background(), true))
}

func TestOutage_RequestsReturn503(t *testing.T) {
	office := installOffice(t)
	hr := office.startServer().signInHR()

	office.startOutage()

	hr.Get("/dashboard").RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)
	hr.Post("/auth/login", api.LoginRequest{Email: hrEmail, Password: harness.Password}).
		RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)
}

func TestOutage_KeepsSessions(t *testing.T) {
	office := installOffice(t)
	hr := office.startServer().signInHR()

	office.startOutage()
	hr.Get("/auth/session").RequireStatus(http.StatusServiceUnavailable)
	office.endOutage()

	var session api.Session
	newRetryingClient(hr).sendJSON(http.MethodGet, "/auth/session", nil, &session)
	assert.Equal(t, hr.User, session.User)
}

func TestOutage_EventsResumeOnNewStream(t *testing.T) {
	office := installOffice(t)
	hr := office.startServer().signInHR()
	interruptedStream := hr.OpenEventStream()

	office.startOutage()
	office.endOutage()

	interruptedStream.RequireEnd()
	assertEventIsDelivered(t, hr)
}

func assertEventIsDelivered(t *testing.T, hr harness.Client) {
	t.Helper()
	// The first requests after an outage can still use a terminated connection.
	newRetryingClient(hr).sendJSON(http.MethodGet, "/dashboard", nil, &api.Dashboard{})
	stream := hr.OpenEventStream()
	room := hr.CreateRoom("Library", 8, 60)
	assert.Equal(t, api.ChangeEvent{Topic: api.TopicRooms, ID: &room.ID}, stream.ReadChange())
}
