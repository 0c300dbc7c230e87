package booking

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"foyer/server/internal/apperror"
	"foyer/server/internal/record"
)

// GuestInput describes a guest. In an edit, ID names the guest to keep and is empty for a new one.
type GuestInput struct {
	ID      string
	Name    string
	Company string
	Email   string
	Phone   string
}

// ListExpectedGuests returns the guests of today's meetings who have not arrived, by start time.
func (s *Service) ListExpectedGuests(ctx context.Context) ([]ExpectedGuest, error) {
	bookings, err := s.listAllBookings(ctx, Query{Date: s.Clock.GetToday(), WithExpectedGuests: true})
	if err != nil {
		return nil, err
	}
	meetings, err := s.loadMeetings(ctx, bookings)
	if err != nil {
		return nil, err
	}
	var expectedGuests []ExpectedGuest
	for _, meeting := range meetings {
		for _, guest := range meeting.Guests {
			if guest.ArrivedAt == nil && !guest.IsAnonymized() {
				expectedGuests = append(expectedGuests, ExpectedGuest{Guest: guest, Meeting: meeting})
			}
		}
	}
	return expectedGuests, nil
}

// IsAnonymized reports whether the guest's details were cleared with those of a visitor.
func (g Guest) IsAnonymized() bool {
	return g.Name == ""
}

func (i GuestInput) buildGuest(bookingID string) Guest {
	id := record.NewID()
	return i.applyTo(Guest{ID: id, InvitationID: id, BookingID: bookingID})
}

func (i GuestInput) applyTo(guest Guest) Guest {
	guest.Name, guest.Company, guest.Email, guest.Phone = i.Name, i.Company, i.Email, i.Phone
	return guest
}

// mergeGuests returns the booking's guests after an edit. A kept guest keeps their ID and arrival.
func mergeGuests(booking Booking, inputs []GuestInput) ([]Guest, error) {
	unmatchedGuests := lo.KeyBy(booking.Guests, func(guest Guest) string { return guest.ID })
	guests := make([]Guest, len(inputs))
	for index, input := range inputs {
		existing, exists := unmatchedGuests[input.ID]
		delete(unmatchedGuests, input.ID)
		switch {
		case input.ID == "":
			guests[index] = input.buildGuest(booking.ID)
		case !exists:
			field := fmt.Sprintf("guests[%d].id", index)
			return nil, apperror.NewField(field, apperror.Unknown, "guest %s is repeated or not in booking %s", input.ID, booking.ID)
		case existing.IsAnonymized():
			guests[index] = existing
		default:
			guests[index] = input.applyTo(existing)
		}
	}
	return guests, nil
}
