package booking

import (
	"context"
	"slices"

	"github.com/samber/lo"

	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
	"foyer/server/internal/officetime"
	"foyer/server/internal/outbox"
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
// longer fits its room can still be renamed. An edit that changes nothing sends no mail.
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
	if hasSameContent(previous, updated) {
		return s.loadMeeting(ctx, previous)
	}
	usersByID, err := s.loadParticipants(ctx, []Booking{updated})
	if err != nil {
		return Meeting{}, err
	}
	if err := checkMembers(lo.Without(updated.MemberIDs, previous.MemberIDs...), usersByID); err != nil {
		return Meeting{}, err
	}

	err = s.Bookings.UpdateBookings(ctx, Update{
		Bookings:  []Booking{updated},
		CheckRoom: func(room Room) error { return checkChange(previous, updated, room, now) },
		Messages:  []outbox.Message{s.buildMessage(outbox.BookingUpdated, updated)},
	})
	return s.buildMeeting(ctx, updated, usersByID), convertOverlap(err)
}

// getAuthorizedBooking returns a booking if the caller is its organizer or HR.
func (s *Service) getAuthorizedBooking(ctx context.Context, id string) (Booking, error) {
	booking, err := s.Bookings.GetBooking(ctx, id)
	if err != nil {
		return Booking{}, err
	}
	if booking.OrganizerID != account.GetCaller(ctx).User.ID && !isCallerHR(ctx) {
		return Booking{}, apperror.New(apperror.NotOrganizer, "only the organizer or HR can change booking %s", id)
	}
	return booking, nil
}

// getEditableBooking is getAuthorizedBooking for a booking that must be open at now.
func (s *Service) getEditableBooking(ctx context.Context, id string, now officetime.WallTime) (Booking, error) {
	booking, err := s.getAuthorizedBooking(ctx, id)
	if err != nil {
		return Booking{}, err
	}
	return booking, checkOpen(booking, now)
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

// hasSameContent compares the fields that a Patch can change.
func hasSameContent(a, b Booking) bool {
	return a.RoomID == b.RoomID && a.Date == b.Date && a.TimeRange == b.TimeRange &&
		a.Title == b.Title && a.Agenda == b.Agenda && a.Private == b.Private &&
		slices.Equal(a.MemberIDs, b.MemberIDs) && slices.Equal(a.Guests, b.Guests)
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
	if updated.EndMin > previous.EndMin && !room.Active {
		return errInactiveRoom
	}
	if now.HasReached(updated.Date, updated.EndMin) {
		return apperror.NewField("endMin", apperror.InPast, "endMin %d on %s has passed", updated.EndMin, updated.Date)
	}
	return checkEndOnGrid(updated.TimeRange, room.SlotMinutes)
}
