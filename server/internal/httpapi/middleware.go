package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"reflect"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"github.com/samber/lo"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/internal/imagefile"
	"foyer/server/internal/userimport"
	"foyer/server/internal/validation"
)

// Routes with limits of their own.
const (
	eventsRoute        = "/events"
	uploadRoute        = "/files"
	importRoute        = "/users/import"
	visitExportRoute   = "/exports/visits"
	bookingExportRoute = "/exports/bookings"
)

const (
	maxJSONBytes           = 256 << 10
	multipartOverheadBytes = 16 << 10
	requestTimeout         = 15 * time.Second
	transferTimeout        = 5 * time.Minute
)

var (
	maxBodyBytesByRoute = map[string]int64{
		uploadRoute: imagefile.MaxBytes + multipartOverheadBytes,
		importRoute: userimport.MaxBytes + multipartOverheadBytes,
	}
	timeoutsByRoute = map[string]time.Duration{
		uploadRoute:        transferTimeout,
		importRoute:        transferTimeout,
		visitExportRoute:   transferTimeout,
		bookingExportRoute: transferTimeout,
	}
)

// logRequests logs the route pattern and not the URL, whose query can hold a name or a phone number.
func (s *Server) logRequests() echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		Skipper:      func(c echo.Context) bool { return c.Path() == "/healthz" },
		HandleError:  true,
		LogMethod:    true,
		LogRoutePath: true,
		LogStatus:    true,
		LogLatency:   true,
		LogValuesFunc: func(c echo.Context, values middleware.RequestLoggerValues) error {
			ctx := c.Request().Context()
			s.Logger.LogAttrs(ctx, slog.LevelInfo, "request",
				slog.String("method", values.Method),
				slog.String("route", values.RoutePath),
				slog.Int("status", values.Status),
				slog.Int64("durationMs", values.Latency.Milliseconds()),
				slog.String("userId", account.GetCaller(ctx).User.ID),
			)
			return nil
		},
	})
}

func attachStack(_ echo.Context, err error, stack []byte) error {
	return fmt.Errorf("panic: %w\n%s", err, stack)
}

func setResponseHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
		c.Response().Header().Set(echo.HeaderXContentTypeOptions, "nosniff")
		return next(c)
	}
}

func limitDuration(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		if c.Path() == eventsRoute {
			return next(c)
		}
		deadline := time.Now().Add(lo.ValueOr(timeoutsByRoute, c.Path(), requestTimeout))
		// A context does not interrupt the read of a stalled body. Without a body, net/http would
		// treat the expired read deadline as a closed connection.
		if c.Request().ContentLength != 0 {
			_ = http.NewResponseController(c.Response()).SetReadDeadline(deadline)
		}
		ctx, cancel := context.WithDeadline(c.Request().Context(), deadline)
		defer cancel()
		c.SetRequest(c.Request().WithContext(ctx))
		return next(c)
	}
}

func limitBodySize(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		request := c.Request()
		limit := lo.ValueOr(maxBodyBytesByRoute, c.Path(), maxJSONBytes)
		if request.ContentLength > limit {
			return &http.MaxBytesError{Limit: limit}
		}
		request.Body = http.MaxBytesReader(c.Response().Writer, request.Body, limit)
		return next(c)
	}
}

// validateRequest trims and checks the Params and Body of a generated request object.
func validateRequest(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c echo.Context, request any) (any, error) {
		// Trimming needs an addressable copy.
		trimmed := reflect.New(reflect.TypeOf(request)).Elem()
		trimmed.Set(reflect.ValueOf(request))
		for _, name := range []string{"Params", "Body"} {
			if part := trimmed.FieldByName(name); part.IsValid() {
				if err := validation.CheckStruct(c.Request().Context(), reflect.Indirect(part).Addr().Interface()); err != nil {
					return nil, err
				}
			}
		}
		return next(c, trimmed.Interface())
	}
}
