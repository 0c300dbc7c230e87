// Package httpapi serves the API contract with Echo. Handlers only convert between HTTP and the services.
package httpapi

import (
	"context"
	"log/slog"
	"net"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/internal/booking"
	"foyer/server/internal/events"
	"foyer/server/internal/officetime"
	"foyer/server/internal/report"
	"foyer/server/internal/visit"
)

// Server implements every operation of the API contract.
type Server struct {
	Accounts *account.Service
	Visits   *visit.Service
	Bookings *booking.Service
	Reports  *report.Service
	Broker   *events.Broker
	Clock    officetime.Clock
	Logger   *slog.Logger
	// TrustedProxies are the peers whose X-Forwarded-For header names the client.
	TrustedProxies []*net.IPNet
	IsMailEnabled  bool
}

// NewRouter returns the HTTP handler of server. It fails if a route is missing from the contract,
// because such a route would have no access rule.
func NewRouter(server *Server) (*echo.Echo, error) {
	rules, err := parseAccessRules(api.Contract)
	if err != nil {
		return nil, err
	}
	router := echo.New()
	router.Binder = jsonBinder{}
	router.HTTPErrorHandler = server.writeProblem
	router.IPExtractor = newIPExtractor(server.TrustedProxies)
	router.Use(
		server.logRequests(),
		middleware.RecoverWithConfig(middleware.RecoverConfig{LogErrorFunc: attachStack, DisableStackAll: true}),
		setResponseHeaders,
		limitDuration,
		server.parseToken(rules),
		server.authorizeCaller(rules),
		limitBodySize,
	)

	api.RegisterHandlers(router, api.NewStrictHandler(server, []api.StrictMiddlewareFunc{validateRequest, attachClientAddress}))
	router.GET(eventsRoute, server.streamEvents)
	router.POST(uploadRoute, server.uploadFile)
	router.GET("/files/:path", server.getFile)
	router.POST(importRoute, server.importUsers)
	router.GET(visitExportRoute, server.exportVisits)
	router.GET(bookingExportRoute, server.exportBookings)
	return router, rules.checkCoverage(router.Routes())
}

func (*Server) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

func (*Server) HeadHealth(context.Context, api.HeadHealthRequestObject) (api.HeadHealthResponseObject, error) {
	return api.HeadHealth204Response{}, nil
}
