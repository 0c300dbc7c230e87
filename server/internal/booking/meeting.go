package booking

import (
	"context"

	"github.com/samber/lo"

	"foyer/server/internal/account"
	"foyer/server/internal/officetime"
	"foyer/server/internal/paging"
)

// GetMeeting returns a booking as the caller may see it.
func (s *Service) GetMeeting(ctx context.Context, id string) (Meeting, error) {
	booking, err := s.Bookings.GetBooking(ctx, id)
	if err != nil {
		return Meeting{}, err
	}
	return s.loadMeeting(ctx, booking)
}

// ListMyMeetings returns the meetings that the caller organizes or attends and that have not ended.
func (s *Service) ListMyMeetings(ctx context.Context, request paging.Request) (paging.Page[Meeting], error) {
	query := Query{ParticipantID: account.GetCaller(ctx).User.ID, EndsAfter: s.Clock.GetWallTime()}
	return s.loadMeetingPage(ctx, query, request)
}

// ListOrganizerMeetings returns the meetings that a user organizes and that have not ended.
func (s *Service) ListOrganizerMeetings(ctx context.Context, userID string, request paging.Request) (paging.Page[Meeting], error) {
	if _, err := s.Users.GetUser(ctx, userID); err != nil {
		return paging.Page[Meeting]{}, err
	}
	return s.loadMeetingPage(ctx, Query{OrganizerID: userID, EndsAfter: s.Clock.GetWallTime()}, request)
}

// ListDayMeetings returns everyone's meetings on date.
func (s *Service) ListDayMeetings(ctx context.Context, date officetime.Date, request paging.Request) (paging.Page[Meeting], error) {
	return s.loadMeetingPage(ctx, Query{Date: date}, request)
}

// CountTodayMeetings counts today's bookings that are not cancelled.
func (s *Service) CountTodayMeetings(ctx context.Context) (int, error) {
	return s.Bookings.CountBookings(ctx, s.Clock.GetToday())
}

func (s *Service) listAllBookings(ctx context.Context, query Query) ([]Booking, error) {
	return s.Bookings.ListBookings(ctx, query, paging.Window[officetime.WallTime]{})
}

func (s *Service) loadMeetingPage(ctx context.Context, query Query, request paging.Request) (paging.Page[Meeting], error) {
	return paging.LoadPage(request,
		func(meeting Meeting) paging.Position[officetime.WallTime] {
			start := officetime.WallTime{Date: meeting.Date, Minute: meeting.StartMin}
			return paging.Position[officetime.WallTime]{Key: start, ID: meeting.ID}
		},
		func(window paging.Window[officetime.WallTime]) ([]Meeting, error) {
			if window.After != nil && !window.After.Key.Date.IsValid() {
				return nil, paging.ErrInvalidCursor
			}
			bookings, err := s.Bookings.ListBookings(ctx, query, window)
			if err != nil {
				return nil, err
			}
			return s.loadMeetings(ctx, bookings)
		},
	)
}

func (s *Service) loadMeeting(ctx context.Context, booking Booking) (Meeting, error) {
	usersByID, err := s.loadParticipants(ctx, []Booking{booking})
	return s.buildMeeting(ctx, booking, usersByID), err
}

func (s *Service) loadMeetings(ctx context.Context, bookings []Booking) ([]Meeting, error) {
	usersByID, err := s.loadParticipants(ctx, bookings)
	return lo.Map(bookings, func(booking Booking, _ int) Meeting { return s.buildMeeting(ctx, booking, usersByID) }), err
}

// loadParticipants returns the organizers and members of bookings, by ID.
func (s *Service) loadParticipants(ctx context.Context, bookings []Booking) (map[string]account.User, error) {
	userIDs := lo.FlatMap(bookings, func(booking Booking, _ int) []string {
		return append([]string{booking.OrganizerID}, booking.MemberIDs...)
	})
	users, err := s.Users.ListUsersByID(ctx, lo.Uniq(userIDs))
	return lo.KeyBy(users, func(user account.User) string { return user.ID }), err
}

// buildMeeting hides the guests, and the content of a private booking, from a caller who is neither
// a participant nor HR.
func (s *Service) buildMeeting(ctx context.Context, booking Booking, usersByID map[string]account.User) Meeting {
	hasFullAccess := isCallerHR(ctx) || booking.HasParticipant(account.GetCaller(ctx).User.ID)
	if !hasFullAccess {
		booking.Guests = nil
	}
	isRedacted := booking.Private && !hasFullAccess
	if isRedacted {
		booking.Title, booking.Agenda, booking.MemberIDs = "", "", nil
		booking.SeriesID, booking.Frequency = nil, ""
	}
	return Meeting{
		Booking:   booking,
		Status:    booking.GetStatus(s.Clock.GetWallTime()),
		Organizer: usersByID[booking.OrganizerID],
		Members:   lo.Map(booking.MemberIDs, func(id string, _ int) account.User { return usersByID[id] }),
		Redacted:  isRedacted,
	}
}
