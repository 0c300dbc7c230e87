package memory

import (
	"context"
	"slices"

	"foyer/server/internal/booking"
	"foyer/server/internal/events"
	"foyer/server/internal/officetime"
	"foyer/server/internal/outbox"
	"foyer/server/internal/record"
)

func (s *store) CreateBookings(
	_ context.Context,
	roomID string,
	buildBookings func(booking.Room) ([]booking.Booking, error),
	_ outbox.Message,
) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	room, err := s.rooms.getRow(roomID)
	if err != nil {
		return err
	}
	rows, err := buildBookings(room)
	if err != nil {
		return err
	}
	for _, row := range rows {
		if err := s.bookings.checkOrigin(getBookingOrigin(row)); err != nil {
			return err
		}
	}
	return s.writeBookings(rows)
}

func (s *store) UpdateBookings(_ context.Context, update booking.Update) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if update.CheckRoom != nil {
		if err := update.CheckRoom(s.rooms.rows[update.Bookings[0].RoomID]); err != nil {
			return err
		}
	}
	for _, row := range update.Bookings {
		if s.bookings.rows[row.ID].Sequence != row.Sequence-1 {
			return booking.ErrBookingChanged
		}
	}
	return s.writeBookings(update.Bookings)
}

// writeBookings stores rows with their guests, unless one overlaps another booking.
func (s *store) writeBookings(rows []booking.Booking) error {
	var takenDates []officetime.Date
	for _, row := range rows {
		if s.hasOverlap(row) {
			takenDates = append(takenDates, row.Date)
		}
	}
	if len(takenDates) > 0 {
		return &booking.OverlapError{Dates: takenDates}
	}
	var changedIDs []string
	for _, row := range rows {
		row.RoomName = s.rooms.rows[row.RoomID].Name
		s.bookings.setRowWithOrigin(row.ID, row, getBookingOrigin(row))
		s.replaceGuests(row)
		changedIDs = append(changedIDs, row.ID)
	}
	s.publishEvent(events.Bookings, changedIDs...)
	return nil
}

func (s *store) hasOverlap(row booking.Booking) bool {
	sameDay := s.filterBookings(booking.Query{Date: row.Date, RoomID: row.RoomID})
	return slices.ContainsFunc(sameDay, func(other booking.Booking) bool { return other.ID != row.ID && other.Overlaps(row.TimeRange) })
}

func getBookingOrigin(row booking.Booking) record.Origin {
	return record.Origin{CreatedBy: row.OrganizerID, IdempotencyKey: row.IdempotencyKey}
}
