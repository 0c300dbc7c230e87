package booking

import (
	"context"

	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
	"foyer/server/internal/officetime"
	"foyer/server/internal/outbox"

	"github.com/samber/lo"
)

// Patch holds the fields to change; nil leaves a field as it is.
type Patch struct {
	RoomID    *string
	Date      *officetime.Date
	StartMin  *int
	EndMin    *int
	Title     *string
	Agenda    *string
	MemberIDs *[]string
	Guests    *[]GuestInput
	Private   *bool
}

// UpdateBooking edits or moves a booking. It validates only what changes, so a booking that no
// longer fits its room can still be renamed.
func (s *Service) UpdateBooking(ctx context.Context, id string, patch Patch) (Meeting, error) {
	now := s.Clock.GetWallTime()
	previous, err := s.getEditableBooking(ctx, id, now)
	if err != nil {
		return Meeting{}, err
	}
	updated, err := s.applyPatch(ctx, previous, patch)
	if err != nil {
		return Meeting{}, err
	}
	usersByID, err := s.loadParticipants(ctx, []Booking{updated})
	if err != nil {
		return Meeting{}, err
	}
	if err := checkMembers(lo.Without(updated.MemberIDs, previous.MemberIDs...), usersByID); err != nil {
		return Meeting{}, err
	}

	message := s.buildMessage(outbox.BookingUpdated, updated)
	message.RemovedIDs = lo.Without(listInviteeIDs(previous), listInviteeIDs(updated)...)
	err = s.Bookings.UpdateBookings(ctx, Update{
		Bookings:  []Booking{updated},
		CheckRoom: func(room Room) error { return checkChange(previous, updated, room, now) },
		Messages:  []outbox.Message{message},
	})
	return s.buildMeeting(ctx, updated, usersByID), convertOverlap(err)
}

// CancelBooking cancels a booking and, with includeFollowing, the later bookings of its series.
// Cancelling a cancelled booking changes nothing, so a retry succeeds.
func (s *Service) CancelBooking(ctx context.Context, id string, includeFollowing bool) (Meeting, error) {
	booking, err := s.getEditableBooking(ctx, id, s.Clock.GetWallTime())
	if apperror.HasCode(err, apperror.BookingClosed) && booking.Cancelled {
		return s.loadMeeting(ctx, booking)
	}
	if err != nil {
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
	for index := range bookings {
		bookings[index].Cancelled = true
		bookings[index].Sequence++
	}
	update := Update{Bookings: bookings, Messages: []outbox.Message{s.buildMessage(outbox.BookingCancelled, bookings...)}}
	if err := s.Bookings.UpdateBookings(ctx, update); err != nil {
		return Meeting{}, err
	}
	return s.loadMeeting(ctx, bookings[0])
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

// getEditableBooking returns a booking that the caller may change. With apperror.BookingClosed it
// also returns the booking.
func (s *Service) getEditableBooking(ctx context.Context, id string, now officetime.WallTime) (Booking, error) {
	booking, err := s.Bookings.GetBooking(ctx, id)
	if err != nil {
		return Booking{}, err
	}
	if booking.OrganizerID != account.GetCaller(ctx).User.ID && !isCallerHR(ctx) {
		return Booking{}, apperror.New(apperror.NotOrganizer, "only the organizer or HR can change booking %s", id)
	}
	if status := booking.GetStatus(now); status == StatusPast || status == StatusCancelled {
		return booking, apperror.New(apperror.BookingClosed, "booking %s is %s", id, status)
	}
	return booking, nil
}

func (s *Service) applyPatch(ctx context.Context, booking Booking, patch Patch) (Booking, error) {
	booking.Sequence++
	booking.Date = lo.FromPtrOr(patch.Date, booking.Date)
	booking.StartMin = lo.FromPtrOr(patch.StartMin, booking.StartMin)
	booking.EndMin = lo.FromPtrOr(patch.EndMin, booking.EndMin)
	booking.Title = lo.FromPtrOr(patch.Title, booking.Title)
	booking.Agenda = lo.FromPtrOr(patch.Agenda, booking.Agenda)
	booking.Private = lo.FromPtrOr(patch.Private, booking.Private)
	booking.MemberIDs = normalizeMemberIDs(lo.FromPtrOr(patch.MemberIDs, booking.MemberIDs), booking.OrganizerID)
	if patch.Guests != nil {
		guests, err := mergeGuests(booking, *patch.Guests)
		if err != nil {
			return Booking{}, err
		}
		booking.Guests = guests
	}
	if patch.RoomID != nil {
		room, err := s.Rooms.GetRoom(ctx, *patch.RoomID)
		if apperror.HasCode(err, apperror.NotFound) {
			return Booking{}, errUnknownRoom
		}
		if err != nil {
			return Booking{}, err
		}
		booking.RoomID, booking.RoomName = room.ID, room.Name
	}
	return booking, nil
}

// checkChange validates the differences between previous and updated against updated's room.
func checkChange(previous, updated Booking, room Room, now officetime.WallTime) error {
	isRoomChanged := updated.RoomID != previous.RoomID
	if isRoomChanged || countInvitees(updated) > countInvitees(previous) {
		if err := checkCapacity(updated, room.Capacity); err != nil {
			return err
		}
	}
	if isRoomChanged || updated.Date != previous.Date || updated.StartMin != previous.StartMin {
		return checkTime(updated, room, now)
	}
	if updated.EndMin == previous.EndMin {
		return nil
	}
	// Only the end changes. The start may have passed, or lie on an earlier grid of the room.
	if updated.EndMin <= updated.StartMin || now.HasReached(updated.Date, updated.EndMin) {
		return apperror.NewField("endMin", apperror.InPast, "endMin %d has passed or is not after startMin %d", updated.EndMin, updated.StartMin)
	}
	return checkGrid(TimeRange{StartMin: OpeningMin, EndMin: updated.EndMin}, room)
}

func listInviteeIDs(booking Booking) []string {
	guestIDs := lo.Map(booking.Guests, func(guest Guest, _ int) string { return guest.ID })
	return append(guestIDs, booking.MemberIDs...)
}
