package mail

import (
	"context"

	"github.com/samber/lo"

	"foyer/server/internal/account"
	"foyer/server/internal/booking"
)

// bookingComposer brings a recipient's calendar up to date. It compares each booking with the
// Invitation last sent, so changes that queue up give one email with the current state and SEQUENCE.
type bookingComposer struct{ *Service }

func (c bookingComposer) listRecipients(ctx context.Context, bookingIDs []string) ([]Recipient, error) {
	meetings, err := c.loadMeetings(ctx, bookingIDs)
	if err != nil {
		return nil, err
	}
	current := lo.FlatMap(meetings, func(meeting booking.Meeting, _ int) []Recipient { return listParticipants(meeting) })
	previous, err := c.Repository.ListPreviousRecipients(ctx, bookingIDs)
	return append(current, previous...), err
}

func (c bookingComposer) composeEmails(ctx context.Context, delivery Delivery) ([]email, error) {
	meetings, err := c.loadMeetings(ctx, delivery.RecordIDs)
	if err != nil {
		return nil, err
	}
	sent, err := c.Repository.ListInvitations(ctx, delivery.RecordIDs, delivery.Email)
	if err != nil {
		return nil, err
	}
	sentByBookingID := lo.KeyBy(lo.ToSlicePtr(sent), func(invitation *Invitation) string { return invitation.BookingID })
	changes := lo.FilterMap(meetings, func(meeting booking.Meeting, _ int) (change, bool) {
		return findChange(meeting, delivery.Email, sentByBookingID[meeting.ID])
	})
	groups := lo.PartitionBy(changes, func(change change) changeKind { return change.kind })
	return lo.Map(groups, func(group []change, _ int) email { return c.buildEmail(delivery.Email, group) }), nil
}

// buildEmail returns one email for changes of the same kind.
func (c bookingComposer) buildEmail(to string, changes []change) email {
	result := email{
		to:          to,
		content:     buildBookingContent(changes, c.Clock.Location),
		calendar:    buildCalendar(changes, c.Sender.from.Address, c.Clock),
		invitations: lo.Map(changes, func(change change, _ int) Invitation { return change.Invitation }),
	}
	if organizer := changes[0].organizer; organizer.Active {
		result.replyTo = organizer.Email
	}
	return result
}

// loadMeetings returns the bookings that have not ended, unredacted.
func (c bookingComposer) loadMeetings(ctx context.Context, bookingIDs []string) ([]booking.Meeting, error) {
	bookings, err := c.Repository.ListBookingsByID(ctx, bookingIDs)
	if err != nil {
		return nil, err
	}
	userIDs := lo.FlatMap(bookings, func(stored booking.Booking, _ int) []string {
		return append([]string{stored.OrganizerID}, stored.MemberIDs...)
	})
	users, err := c.Accounts.Users.ListUsersByID(ctx, lo.Uniq(userIDs))
	usersByID := lo.KeyBy(users, func(user account.User) string { return user.ID })
	now := c.Clock.GetWallTime()
	return lo.FilterMap(bookings, func(stored booking.Booking, _ int) (booking.Meeting, bool) {
		members := lo.Map(stored.MemberIDs, func(id string, _ int) account.User { return usersByID[id] })
		meeting := booking.Meeting{Booking: stored, Organizer: usersByID[stored.OrganizerID], Members: members}
		return meeting, !now.HasReached(stored.Date, stored.EndMin)
	}), err
}
