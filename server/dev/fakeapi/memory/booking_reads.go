package memory

import (
	"cmp"
	"context"

	"github.com/samber/lo"

	"foyer/server/internal/booking"
	"foyer/server/internal/officetime"
	"foyer/server/internal/paging"
	"foyer/server/internal/record"
)

func (s *store) GetBooking(_ context.Context, id string) (booking.Booking, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	row, err := s.bookings.getRow(id)
	return s.attachGuests(row), err
}

func (s *store) GetBookingByOrigin(_ context.Context, origin record.Origin) (booking.Booking, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	row, err := s.bookings.getRowByOrigin(origin)
	return s.attachGuests(row), err
}

func (s *store) ListBookings(_ context.Context, query booking.Query, window paging.Window[officetime.WallTime]) ([]booking.Booking, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	rows := selectWindow(s.filterBookings(query), window, getBookingPosition, compareBookingPositions)
	return lo.Map(rows, func(row booking.Booking, _ int) booking.Booking { return s.attachGuests(row) }), nil
}

func (s *store) CountBookings(_ context.Context, date officetime.Date) (int, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.filterBookings(booking.Query{Date: date})), nil
}

func (s *store) ListOccupancies(ctx context.Context, date officetime.Date) ([]booking.Occupancy, error) {
	rows, err := s.ListBookings(ctx, booking.Query{Date: date}, paging.Window[officetime.WallTime]{})
	return lo.Map(rows, func(row booking.Booking, _ int) booking.Occupancy {
		return booking.Occupancy{BookingID: row.ID, RoomID: row.RoomID, TimeRange: row.TimeRange}
	}), err
}

func (s *store) filterBookings(query booking.Query) []booking.Booking {
	return s.bookings.filterRows(func(row booking.Booking) bool {
		return !row.Cancelled &&
			(query.Date == "" || row.Date == query.Date) &&
			(query.RoomID == "" || row.RoomID == query.RoomID) &&
			(query.OrganizerID == "" || row.OrganizerID == query.OrganizerID) &&
			(query.ParticipantID == "" || row.HasParticipant(query.ParticipantID)) &&
			(query.SeriesID == "" || lo.FromPtr(row.SeriesID) == query.SeriesID) &&
			!query.EndsAfter.HasReached(row.Date, row.EndMin) &&
			(!query.WithExpectedGuests || s.hasExpectedGuest(row.ID))
	})
}

func getBookingPosition(row booking.Booking) paging.Position[officetime.WallTime] {
	return paging.Position[officetime.WallTime]{Key: officetime.WallTime{Date: row.Date, Minute: row.StartMin}, ID: row.ID}
}

func compareBookingPositions(a, b paging.Position[officetime.WallTime]) int {
	return cmp.Or(cmp.Compare(a.Key.Date, b.Key.Date), cmp.Compare(a.Key.Minute, b.Key.Minute), cmp.Compare(a.ID, b.ID))
}
