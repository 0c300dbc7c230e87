package harness

import (
	"bufio"
	"context"
	"encoding/json"
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"foyer/server/api"
)

// streamTimeout fails a test that waits for an event that is never sent.
const streamTimeout = time.Minute

// EventStream reads the server-sent events of GET /events.
type EventStream struct {
	t     testing.TB
	lines *bufio.Scanner
}

// OpenEventStream returns after the first heartbeat, so the stream receives every later change.
// The stream is closed when the test ends.
func (c Client) OpenEventStream() *EventStream {
	c.T.Helper()
	ctx, cancel := context.WithTimeout(c.T.Context(), streamTimeout)
	c.T.Cleanup(cancel)
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.BaseURL+"/events", nil)
	require.NoError(c.T, err)
	maps.Copy(request.Header, c.Header)
	response, err := c.HTTP.Do(request)
	require.NoError(c.T, err)
	c.T.Cleanup(func() { _ = response.Body.Close() })
	require.Equal(c.T, http.StatusOK, response.StatusCode)

	stream := &EventStream{t: c.T, lines: bufio.NewScanner(response.Body)}
	stream.ReadHeartbeat()
	return stream
}

// ReadHeartbeat returns the next heartbeat and skips the changes before it.
func (s *EventStream) ReadHeartbeat() (clock api.ServerClock) {
	s.t.Helper()
	require.True(s.t, s.readEvent("heartbeat", &clock), "stream ended before a heartbeat")
	return clock
}

// ReadChange returns the next change and skips the heartbeats before it.
func (s *EventStream) ReadChange() (change api.ChangeEvent) {
	s.t.Helper()
	require.True(s.t, s.readEvent("change", &change), "stream ended before a change")
	return change
}

// RequireEnd waits until the server ends the stream, and returns the unread changes.
func (s *EventStream) RequireEnd() (changes []api.ChangeEvent) {
	s.t.Helper()
	for {
		var change api.ChangeEvent
		if !s.readEvent("change", &change) {
			return changes
		}
		changes = append(changes, change)
	}
}

// readEvent decodes the next event with that name into data. It returns false if the stream ends first.
func (s *EventStream) readEvent(name string, data any) bool {
	s.t.Helper()
	for s.lines.Scan() {
		if s.lines.Text() == "event: "+name && s.lines.Scan() {
			require.NoError(s.t, json.Unmarshal([]byte(strings.TrimPrefix(s.lines.Text(), "data: ")), data))
			return true
		}
	}
	require.NoError(s.t, s.lines.Err())
	return false
}
