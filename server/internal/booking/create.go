package booking

import (
	"context"

	"github.com/samber/lo"

	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
	"foyer/server/internal/officetime"
	"foyer/server/internal/outbox"
	"foyer/server/internal/record"
)

// Input describes a new booking. The caller is its organizer.
type Input struct {
	RoomID string
	Date   officetime.Date
	TimeRange
	Title     string
	Agenda    string
	MemberIDs []string
	Guests    []GuestInput
	Private   bool
}

// CreateBooking books a room and queues the invitations. An overlap gives apperror.SlotTaken.
func (s *Service) CreateBooking(ctx context.Context, input Input, origin record.Origin) (Meeting, error) {
	meeting, err := s.bookDates(ctx, input, []officetime.Date{input.Date}, "", origin)
	return meeting, convertOverlap(err)
}

// bookDates stores one booking per date and returns the first. frequency is empty for a single booking.
func (s *Service) bookDates(ctx context.Context, input Input, dates []officetime.Date, frequency Frequency, origin record.Origin) (Meeting, error) {
	organizer := account.GetCaller(ctx).User
	template := Booking{
		TimeRange:     input.TimeRange,
		Title:         input.Title,
		Agenda:        input.Agenda,
		OrganizerID:   organizer.ID,
		OrganizerName: organizer.DisplayName,
		MemberIDs:     normalizeMemberIDs(input.MemberIDs, organizer.ID),
		Guests:        lo.Map(input.Guests, func(guest GuestInput, _ int) Guest { return guest.buildGuest("") }),
		Private:       input.Private,
		Frequency:     frequency,
		CreatedAt:     s.Clock.Now(),
	}
	if frequency != "" {
		template.SeriesID = new(record.NewID())
	}
	bookings := lo.Map(dates, func(date officetime.Date, _ int) Booking { return copyToDate(template, date) })
	bookings[0].IdempotencyKey = origin.IdempotencyKey

	return record.CreateOnce(origin,
		func() (Meeting, error) { return s.insertBookings(ctx, input.RoomID, bookings) },
		func() (Meeting, error) {
			existing, err := s.Bookings.GetBookingByOrigin(ctx, origin)
			if err != nil {
				return Meeting{}, err
			}
			return s.loadMeeting(ctx, existing)
		},
	)
}

func (s *Service) insertBookings(ctx context.Context, roomID string, bookings []Booking) (Meeting, error) {
	usersByID, err := s.loadParticipants(ctx, bookings[:1])
	if err != nil {
		return Meeting{}, err
	}
	if err := checkMembers(bookings[0].MemberIDs, usersByID); err != nil {
		return Meeting{}, err
	}
	now := s.Clock.GetWallTime()
	buildBookings := func(room Room) ([]Booking, error) {
		for index := range bookings {
			bookings[index].RoomID, bookings[index].RoomName = room.ID, room.Name
			if err := checkTime(bookings[index], room, now); err != nil {
				return nil, err
			}
		}
		return bookings, checkCapacity(bookings[0], room.Capacity)
	}
	err = s.Bookings.CreateBookings(ctx, roomID, buildBookings, s.buildMessage(outbox.BookingCreated, bookings...))
	if apperror.HasCode(err, apperror.NotFound) {
		return Meeting{}, errUnknownRoom
	}
	return s.buildMeeting(ctx, bookings[0], usersByID), err
}

// copyToDate returns template on date, with new IDs for it and its guests.
func copyToDate(template Booking, date officetime.Date) Booking {
	booking := template
	booking.ID, booking.Date = record.NewID(), date
	booking.Guests = lo.Map(template.Guests, func(guest Guest, _ int) Guest {
		guest.ID, guest.BookingID = record.NewID(), booking.ID
		return guest
	})
	return booking
}

func (s *Service) buildMessage(kind outbox.Kind, bookings ...Booking) outbox.Message {
	bookingIDs := lo.Map(bookings, func(booking Booking, _ int) string { return booking.ID })
	return outbox.NewMessage(kind, s.Clock.Now(), bookingIDs...)
}
