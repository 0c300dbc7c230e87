package memory

import (
	"slices"

	"foyer/server/internal/apperror"
	"foyer/server/internal/booking"
	"foyer/server/internal/events"
	"foyer/server/internal/visit"
)

func (s *store) listGuests(bookingID string) []booking.Guest {
	return s.guests.filterRows(func(guest booking.Guest) bool { return guest.BookingID == bookingID && !guest.Removed })
}

func (s *store) attachGuests(row booking.Booking) booking.Booking {
	row.Guests = s.listGuests(row.ID)
	return row
}

func (s *store) hasExpectedGuest(bookingID string) bool {
	return slices.ContainsFunc(s.listGuests(bookingID), func(guest booking.Guest) bool { return guest.ArrivedAt == nil })
}

// replaceGuests stores row.Guests and marks the booking's other guests as removed. It changes
// neither ArrivedAt nor the details of an anonymized guest.
func (s *store) replaceGuests(row booking.Booking) {
	for _, stored := range s.listGuests(row.ID) {
		stored.Removed = !slices.ContainsFunc(row.Guests, func(guest booking.Guest) bool { return guest.ID == stored.ID })
		s.guests.setRow(stored.ID, stored)
	}
	for _, guest := range row.Guests {
		if stored, exists := s.guests.rows[guest.ID]; !exists || !stored.IsAnonymized() {
			guest.ArrivedAt = stored.ArrivedAt
			s.guests.setRow(guest.ID, guest)
		}
	}
}

func (s *store) markGuestArrived(guestID string, arrival visit.Visit) error {
	guest, exists := s.guests.rows[guestID]
	meeting := s.bookings.rows[guest.BookingID]
	if !exists || guest.Removed || meeting.Cancelled || meeting.Date != arrival.DayKey {
		return visit.NewUnexpectedGuestError(guestID)
	}
	if guest.ArrivedAt != nil {
		return apperror.New(apperror.GuestAlreadyArrived, "guest %s already has a visit", guestID)
	}
	guest.ArrivedAt = &arrival.ClockIn
	s.guests.setRow(guestID, guest)
	s.publishEvent(events.Bookings, guest.BookingID)
	return nil
}

func (s *store) anonymizeGuests(invitationID string) {
	for _, guest := range s.guests.filterRows(func(guest booking.Guest) bool { return guest.InvitationID == invitationID }) {
		guest.Name, guest.Company, guest.Email, guest.Phone = "", "", "", ""
		s.guests.setRow(guest.ID, guest)
	}
}
