package mail

import (
	"github.com/samber/lo"

	"foyer/server/internal/account"
	"foyer/server/internal/booking"
)

type changeKind int

const (
	changeInvited changeKind = iota
	changeUpdated
	changeCancelled
	changeRemoved
)

// change is what one recipient is told about one booking. It holds nothing that they may not see.
type change struct {
	Invitation
	kind      changeKind
	organizer account.User
	isPrivate bool
	// agenda, memberNames and guestNames are set only for the organizer and the members.
	agenda      string
	memberNames []string
	guestNames  []string
}

// listParticipants returns the meeting's active users, then its guests who have an email.
func listParticipants(meeting booking.Meeting) []Recipient {
	users := convertUsers(append([]account.User{meeting.Organizer}, meeting.Members...))
	guests := lo.FilterMap(meeting.Guests, func(guest booking.Guest, _ int) (Recipient, bool) {
		return Recipient{PersonID: guest.ID, Email: account.NormalizeEmail(guest.Email)}, guest.Email != ""
	})
	return append(users, guests...)
}

// findChange compares meeting with the invitation last sent to address, which is nil if there was
// none. It returns false if there is nothing to send.
func findChange(meeting booking.Meeting, address string, sent *Invitation) (change, bool) {
	if sent != nil && sent.Sequence >= meeting.Sequence {
		return change{}, false
	}
	isInCalendar := sent != nil && !sent.Cancelled
	participant, isParticipant := lo.Find(listParticipants(meeting), func(recipient Recipient) bool { return recipient.Email == address })
	switch {
	case !isParticipant && isInCalendar:
		return buildRemoval(meeting, *sent), true
	case !isParticipant:
		return change{}, false
	case meeting.Cancelled:
		return buildChange(changeCancelled, meeting, participant), true
	case !isInCalendar:
		return buildChange(changeInvited, meeting, participant), true
	default:
		update := buildChange(changeUpdated, meeting, participant)
		// A guest sees only the Event, so no other edit concerns them.
		return update, meeting.HasParticipant(participant.PersonID) || update.Event != sent.Event
	}
}

func buildChange(kind changeKind, meeting booking.Meeting, participant Recipient) change {
	result := change{kind: kind, organizer: meeting.Organizer, isPrivate: meeting.Private, Invitation: Invitation{
		BookingID: meeting.ID,
		Email:     participant.Email,
		PersonID:  participant.PersonID,
		Event:     Event{Title: meeting.Title, RoomName: meeting.RoomName, Date: meeting.Date, TimeRange: meeting.TimeRange},
		Sequence:  meeting.Sequence,
		Cancelled: meeting.Cancelled,
	}}
	if meeting.HasParticipant(participant.PersonID) && !meeting.Cancelled {
		result.agenda = meeting.Agenda
		result.memberNames = lo.Map(meeting.Members, func(member account.User, _ int) string { return member.DisplayName })
		result.guestNames = lo.FilterMap(meeting.Guests, func(guest booking.Guest, _ int) (string, bool) { return guest.Name, !guest.IsAnonymized() })
	}
	return result
}

// buildRemoval cancels the event as the recipient last saw it, which reveals no later edit.
func buildRemoval(meeting booking.Meeting, sent Invitation) change {
	sent.Sequence, sent.Cancelled = meeting.Sequence, true
	if meeting.Private {
		sent.Title = "Private meeting"
	}
	return change{kind: changeRemoved, organizer: meeting.Organizer, isPrivate: meeting.Private, Invitation: sent}
}
