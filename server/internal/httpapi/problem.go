package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"

	"github.com/labstack/echo/v4"
	"github.com/samber/lo"

	"foyer/server/api"
	"foyer/server/internal/apperror"
)

var statusesByCode = map[apperror.Code]int{
	apperror.ValidationFailed:       http.StatusBadRequest,
	apperror.MalformedRequest:       http.StatusBadRequest,
	apperror.ExportTooLarge:         http.StatusBadRequest,
	apperror.InvalidCredentials:     http.StatusUnauthorized,
	apperror.Unauthenticated:        http.StatusUnauthorized,
	apperror.Forbidden:              http.StatusForbidden,
	apperror.PasswordChangeRequired: http.StatusForbidden,
	apperror.NotOrganizer:           http.StatusForbidden,
	apperror.NotFound:               http.StatusNotFound,
	apperror.MethodNotAllowed:       http.StatusMethodNotAllowed,
	apperror.LastHRUser:             http.StatusConflict,
	apperror.PhoneInUse:             http.StatusConflict,
	apperror.VisitorExists:          http.StatusConflict,
	apperror.VisitorAnonymized:      http.StatusConflict,
	apperror.AlreadyClockedOut:      http.StatusConflict,
	apperror.MissedClockOut:         http.StatusConflict,
	apperror.GuestAlreadyArrived:    http.StatusConflict,
	apperror.SlotTaken:              http.StatusConflict,
	apperror.SeriesDatesTaken:       http.StatusConflict,
	apperror.BookingClosed:          http.StatusConflict,
	apperror.BookingNotOngoing:      http.StatusConflict,
	apperror.BookingChanged:         http.StatusConflict,
	apperror.PayloadTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.RateLimited:            http.StatusTooManyRequests,
	apperror.Internal:               http.StatusInternalServerError,
	apperror.NotImplemented:         http.StatusNotImplemented,
	apperror.Unavailable:            http.StatusServiceUnavailable,
}

// writeProblem answers a failed request with an RFC 9457 problem document.
func (s *Server) writeProblem(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	appErr := classifyError(err)
	status := statusesByCode[appErr.Code]
	if status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		s.Logger.Error("request failed", "route", c.Path(), "error", err)
	}
	problem := api.Problem{
		Title:      http.StatusText(status),
		Status:     status,
		Code:       api.ProblemCode(appErr.Code),
		Detail:     appErr.Detail,
		Errors:     convertItems(appErr.Fields, toFieldErrorJSON),
		TakenDates: lo.EmptyableToPtr(appErr.TakenDates),
	}
	c.Response().Header().Set(echo.HeaderContentType, "application/problem+json")
	if err := c.JSON(status, problem); err != nil {
		s.Logger.Debug("problem response was not delivered", "error", err)
	}
}

func classifyError(err error) *apperror.Error {
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.PayloadTooLarge, "content exceeds the limit of %d bytes", sizeErr.Limit)
	}
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		return appErr
	}
	if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeErr.Field != "" {
		return apperror.NewField(typeErr.Field, apperror.Invalid, "%s has the wrong JSON type", typeErr.Field)
	}
	if httpErr, ok := errors.AsType[*echo.HTTPError](err); ok {
		return classifyEchoError(httpErr)
	}
	if errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) {
		return apperror.New(apperror.Unavailable, "request timed out or was canceled")
	}
	return apperror.New(apperror.Internal, "unexpected server error")
}

func classifyEchoError(err *echo.HTTPError) *apperror.Error {
	switch err.Code {
	case http.StatusNotFound:
		return apperror.New(apperror.NotFound, "no route has this path")
	case http.StatusMethodNotAllowed:
		return apperror.New(apperror.MethodNotAllowed, "the route does not support this method")
	default:
		return apperror.New(apperror.MalformedRequest, "%v", err.Message)
	}
}

func toFieldErrorJSON(field apperror.FieldError) api.FieldError {
	return api.FieldError{Field: field.Field, Code: api.FieldErrorCode(field.Code), Limit: field.Limit}
}
