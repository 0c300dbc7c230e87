package httpapi

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/labstack/echo/v4"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/internal/events"
)

const (
	heartbeatInterval  = 20 * time.Second
	streamWriteTimeout = 10 * time.Second
)

var topicsByRole = map[account.Role][]events.Topic{
	account.RoleEmployee: {events.Bookings, events.Rooms, events.Users},
	account.RoleHR:       {events.Bookings, events.Rooms, events.Users, events.Visits, events.Visitors, events.Purposes, events.Notice},
}

// streamEvents writes server-sent events until the client leaves, the broker disconnects it or the
// session changes. The client then reconnects and refetches.
func (s *Server) streamEvents(c echo.Context) error {
	ctx := c.Request().Context()
	caller := account.GetCaller(ctx)
	subscription, unsubscribe := s.Broker.Subscribe()
	defer unsubscribe()
	heartbeats := s.Clock.Source.NewTicker(heartbeatInterval)
	defer heartbeats.Stop()

	response := c.Response()
	response.Header().Set(echo.HeaderContentType, "text/event-stream")
	response.Header().Set("X-Accel-Buffering", "no")
	// The deadline of the last event may have passed when the end of the response is written.
	defer func() { _ = extendWriteDeadline(response) }()
	err := s.writeHeartbeat(ctx, response)
	for err == nil {
		// A burst of events is flushed once.
		if len(subscription) == 0 {
			response.Flush()
		}
		select {
		case <-ctx.Done():
			return nil
		case <-heartbeats.Chan():
			err = s.writeHeartbeat(ctx, response)
		case event, isOpen := <-subscription:
			if !isOpen {
				return nil
			}
			if affectsSession(event, caller) {
				err = s.Accounts.VerifyCaller(ctx, caller)
			}
			if err == nil && slices.Contains(topicsByRole[caller.User.Role], event.Topic) {
				err = writeEvent(response, "change", event)
			}
		}
	}
	return err
}

// writeHeartbeat also verifies the session, because no event announces its expiry.
func (s *Server) writeHeartbeat(ctx context.Context, response *echo.Response) error {
	if err := s.Accounts.VerifyCaller(ctx, account.GetCaller(ctx)); err != nil {
		return err
	}
	return writeEvent(response, "heartbeat", s.getServerClock())
}

func (s *Server) getServerClock() api.ServerClock {
	return api.ServerClock{ServerTime: s.Clock.Now(), TimeZone: s.Clock.Location.String()}
}

func affectsSession(event events.Event, caller account.Caller) bool {
	isAccountEvent := event.Topic == events.Users || event.Topic == events.Sessions
	return isAccountEvent && (event.ID == "" || event.ID == caller.User.ID)
}

func writeEvent(response *echo.Response, name string, data any) error {
	payload, err := json.Marshal(data)
	if err != nil {
		return err
	}
	if err := extendWriteDeadline(response); err != nil {
		return err
	}
	_, err = fmt.Fprintf(response, "event: %s\ndata: %s\n\n", name, payload)
	return err
}

// extendWriteDeadline uses the operating system's clock, as sockets do, and not the injected one.
func extendWriteDeadline(response *echo.Response) error {
	return http.NewResponseController(response).SetWriteDeadline(time.Now().Add(streamWriteTimeout))
}
