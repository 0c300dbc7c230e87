package httpapi

import (
	"context"

	"github.com/samber/lo"

	"foyer/server/api"
	"foyer/server/internal/booking"
	"foyer/server/internal/officetime"
	"foyer/server/internal/paging"
)

func (s *Server) GetBooking(ctx context.Context, request api.GetBookingRequestObject) (api.GetBookingResponseObject, error) {
	meeting, err := s.Bookings.GetMeeting(ctx, request.ID.String())
	return api.GetBooking200JSONResponse(toBookingJSON(meeting)), err
}

func (s *Server) ListMyBookings(ctx context.Context, request api.ListMyBookingsRequestObject) (api.ListMyBookingsResponseObject, error) {
	page, err := s.Bookings.ListMyMeetings(ctx, toPageRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListMyBookings200JSONResponse(toBookingPageJSON(page)), err
}

func (s *Server) ListDayBookings(ctx context.Context, request api.ListDayBookingsRequestObject) (api.ListDayBookingsResponseObject, error) {
	params := request.Params
	page, err := s.Bookings.ListDayMeetings(ctx, officetime.Date(params.Date), toPageRequest(params.Cursor, params.Limit))
	return api.ListDayBookings200JSONResponse(toBookingPageJSON(page)), err
}

func (s *Server) ListOrganizerBookings(ctx context.Context, request api.ListOrganizerBookingsRequestObject) (api.ListOrganizerBookingsResponseObject, error) {
	page, err := s.Bookings.ListOrganizerMeetings(ctx, request.ID.String(), toPageRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListOrganizerBookings200JSONResponse(toBookingPageJSON(page)), err
}

func toBookingPageJSON(page paging.Page[booking.Meeting]) api.BookingPage {
	return api.BookingPage{Items: convertItems(page.Items, toBookingJSON), NextCursor: lo.EmptyableToPtr(page.NextCursor)}
}

func toBookingJSON(meeting booking.Meeting) api.Booking {
	return api.Booking{
		ID:                  meeting.ID,
		RoomID:              meeting.RoomID,
		RoomName:            meeting.RoomName,
		Date:                string(meeting.Date),
		StartMin:            meeting.StartMin,
		EndMin:              meeting.EndMin,
		Status:              api.BookingStatus(meeting.Status),
		Title:               meeting.Title,
		Agenda:              lo.EmptyableToPtr(meeting.Agenda),
		OrganizerID:         meeting.OrganizerID,
		OrganizerName:       meeting.Organizer.DisplayName,
		OrganizerDepartment: meeting.Organizer.Department,
		MemberIds:           lo.CoalesceSliceOrEmpty(meeting.MemberIDs),
		Members:             convertItems(meeting.Members, toPersonJSON),
		Guests:              convertItems(meeting.Guests, toGuestJSON),
		Private:             meeting.Private,
		Redacted:            meeting.Redacted,
		Cancelled:           meeting.Cancelled,
		SeriesID:            meeting.SeriesID,
		Frequency:           lo.EmptyableToPtr(api.Frequency(meeting.Frequency)),
		CreatedAt:           meeting.CreatedAt,
	}
}

func toGuestJSON(guest booking.Guest) api.Guest {
	return api.Guest{
		ID:        guest.ID,
		Name:      guest.Name,
		Company:   lo.EmptyableToPtr(guest.Company),
		Email:     lo.EmptyableToPtr(guest.Email),
		Phone:     lo.EmptyableToPtr(guest.Phone),
		ArrivedAt: guest.ArrivedAt,
	}
}
