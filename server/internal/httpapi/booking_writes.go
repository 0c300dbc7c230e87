package httpapi

import (
	"context"

	"github.com/samber/lo"

	"foyer/server/api"
	"foyer/server/internal/booking"
	"foyer/server/internal/officetime"
)

func (s *Server) CreateBooking(ctx context.Context, request api.CreateBookingRequestObject) (api.CreateBookingResponseObject, error) {
	meeting, err := s.Bookings.CreateBooking(ctx, toBookingInput(*request.Body), toOrigin(ctx, request.Params.IdempotencyKey))
	return api.CreateBooking201JSONResponse(toBookingJSON(meeting)), err
}

func (s *Server) CreateSeries(ctx context.Context, request api.CreateSeriesRequestObject) (api.CreateSeriesResponseObject, error) {
	body := request.Body
	input := booking.SeriesInput{
		Input:     toBookingInput(body.Booking),
		Frequency: booking.Frequency(body.Frequency),
		UntilDate: officetime.Date(body.UntilDate),
		SkipDates: convertItems(lo.FromPtr(body.SkipDates), func(date string) officetime.Date { return officetime.Date(date) }),
	}
	series, err := s.Bookings.CreateSeries(ctx, input, toOrigin(ctx, request.Params.IdempotencyKey))
	return api.CreateSeries201JSONResponse{
		ID:           series.ID,
		Dates:        convertItems(series.Dates, func(date officetime.Date) string { return string(date) }),
		FirstBooking: toBookingJSON(series.FirstMeeting),
	}, err
}

func (s *Server) UpdateBooking(ctx context.Context, request api.UpdateBookingRequestObject) (api.UpdateBookingResponseObject, error) {
	body := request.Body
	patch := booking.Patch{
		RoomID:    body.RoomID,
		Date:      (*officetime.Date)(body.Date),
		StartMin:  body.StartMin,
		EndMin:    body.EndMin,
		Title:     body.Title,
		Agenda:    body.Agenda,
		MemberIDs: body.MemberIds,
		Private:   body.Private,
	}
	if body.Guests != nil {
		patch.Guests = new(convertItems(*body.Guests, toGuestInput))
	}
	meeting, err := s.Bookings.UpdateBooking(ctx, request.ID.String(), patch)
	return api.UpdateBooking200JSONResponse(toBookingJSON(meeting)), err
}

func (s *Server) CancelBooking(ctx context.Context, request api.CancelBookingRequestObject) (api.CancelBookingResponseObject, error) {
	meeting, err := s.Bookings.CancelBooking(ctx, request.ID.String(), lo.FromPtr(request.Params.IncludeFollowing))
	return api.CancelBooking200JSONResponse(toBookingJSON(meeting)), err
}

func (s *Server) EndBooking(ctx context.Context, request api.EndBookingRequestObject) (api.EndBookingResponseObject, error) {
	meeting, err := s.Bookings.EndBooking(ctx, request.ID.String())
	return api.EndBooking200JSONResponse(toBookingJSON(meeting)), err
}

func toBookingInput(body api.CreateBookingRequest) booking.Input {
	return booking.Input{
		RoomID:    body.RoomID,
		Date:      officetime.Date(body.Date),
		TimeRange: booking.TimeRange{StartMin: body.StartMin, EndMin: body.EndMin},
		Title:     body.Title,
		Agenda:    lo.FromPtr(body.Agenda),
		MemberIDs: lo.FromPtr(body.MemberIds),
		Guests:    convertItems(lo.FromPtr(body.Guests), toGuestInput),
		Private:   lo.FromPtr(body.Private),
	}
}

func toGuestInput(guest api.GuestInput) booking.GuestInput {
	return booking.GuestInput{
		ID:      lo.FromPtr(guest.ID),
		Name:    guest.Name,
		Company: lo.FromPtr(guest.Company),
		Email:   lo.FromPtr(guest.Email),
		Phone:   lo.FromPtr(guest.Phone),
	}
}
