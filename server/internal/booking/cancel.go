package booking

import (
	"context"

	"github.com/samber/lo"

	"foyer/server/internal/apperror"
	"foyer/server/internal/officetime"
	"foyer/server/internal/outbox"
)

// CancelBooking cancels a booking and, with includeFollowing, the later bookings of its series.
// It accepts a booking that is already cancelled, so a retry succeeds.
func (s *Service) CancelBooking(ctx context.Context, id string, includeFollowing bool) (Meeting, error) {
	now := s.Clock.GetWallTime()
	booking, err := s.getAuthorizedBooking(ctx, id)
	if err != nil {
		return Meeting{}, err
	}
	if err := checkOpen(booking, now); err != nil && !booking.Cancelled {
		return Meeting{}, err
	}
	bookings := []Booking{booking}
	if includeFollowing && booking.SeriesID != nil {
		end := officetime.WallTime{Date: booking.Date, Minute: booking.EndMin}
		following, err := s.listAllBookings(ctx, Query{SeriesID: *booking.SeriesID, EndsAfter: end})
		if err != nil {
			return Meeting{}, err
		}
		bookings = append(bookings, following...)
	}
	if err := s.cancelOpenBookings(ctx, bookings, now); err != nil {
		return Meeting{}, err
	}
	booking.Cancelled = true
	return s.loadMeeting(ctx, booking)
}

// EndBooking ends an ongoing booking at the current minute, which frees its later slots.
func (s *Service) EndBooking(ctx context.Context, id string) (Meeting, error) {
	now := s.Clock.GetWallTime()
	booking, err := s.getEditableBooking(ctx, id, now)
	if err != nil {
		return Meeting{}, err
	}
	if booking.GetStatus(now) != StatusOngoing {
		return Meeting{}, apperror.New(apperror.BookingNotOngoing, "booking %s has not started", id)
	}
	booking.EndMin = now.Minute
	booking.Sequence++
	if err := s.Bookings.UpdateBookings(ctx, Update{Bookings: []Booking{booking}}); err != nil {
		return Meeting{}, err
	}
	return s.loadMeeting(ctx, booking)
}

func (s *Service) cancelOpenBookings(ctx context.Context, bookings []Booking, now officetime.WallTime) error {
	bookings = lo.Filter(bookings, func(booking Booking, _ int) bool { return checkOpen(booking, now) == nil })
	if len(bookings) == 0 {
		return nil
	}
	for index := range bookings {
		bookings[index].Cancelled = true
		bookings[index].Sequence++
	}
	message := s.buildMessage(outbox.BookingCancelled, bookings...)
	return s.Bookings.UpdateBookings(ctx, Update{Bookings: bookings, Messages: []outbox.Message{message}})
}
