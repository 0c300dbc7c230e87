package mail_test

import (
	"testing"
	"time"

	"github.com/emersion/go-ical"
	"github.com/stretchr/testify/assert"

	"foyer/server/api"
)

func TestGuest_SeesNeitherAgendaNorOtherParticipants(t *testing.T) {
	office := startOffice(t)
	request := office.buildMeetingRequest()
	*request.Guests = append(*request.Guests, api.GuestInput{Name: "Chen Wei", Email: new("chen@swift.example")})
	office.Employee.CreateBooking(request)

	email := office.flushMail().getEmail(t, guestEmail)

	assert.Equal(t, "Design review", email.getValue(t, ical.PropSummary))
	assert.NotRegexp(t, "(?i)Salary bands|Priya|Chen", email.joinParts())
}

func TestGuest_ReplyGoesToOrganizer(t *testing.T) {
	office := startOffice(t)
	office.bookMeeting()

	email := office.flushMail().getEmail(t, guestEmail)

	assert.Equal(t, "<"+employeeEmail+">", email.header.Get("Reply-To"))
}

func TestGuest_GetsUpdateWhenMeetingMoves(t *testing.T) {
	office := startOffice(t)
	office.moveMeeting(office.bookAndInvite().ID, 12)

	assert.Equal(t, "20270706T100000Z", office.flushMail().getEmail(t, guestEmail).getValue(t, ical.PropDateTimeStart))
}

func TestGuest_GetsNoUpdateWhenOnlyAgendaChanges(t *testing.T) {
	office := startOffice(t)
	office.updateMeeting(office.bookAndInvite().ID, api.UpdateBookingRequest{Agenda: new("Bonuses")})

	assert.ElementsMatch(t, []string{employeeEmail, memberEmail}, office.flushMail().listRecipients())
}

func TestGuest_RemovalRevealsNoNewDetail(t *testing.T) {
	office := startOffice(t)
	meeting := office.bookAndInvite()
	office.updateMeeting(meeting.ID, api.UpdateBookingRequest{Guests: &api.GuestInputs{}, Title: new("Other vendors")})
	office.moveMeeting(meeting.ID, 12)

	email := office.flushMail().getEmail(t, guestEmail)

	assert.Equal(t, "CANCEL", email.getMethod(t))
	assert.NotRegexp(t, "Other vendors|12:00|T100000Z", email.joinParts())
}

func TestGuest_EditedEmailCancelsOldAddressAndInvitesNewOne(t *testing.T) {
	office := startOffice(t)
	meeting := office.bookAndInvite()
	guest := api.GuestInput{ID: &meeting.Guests[0].ID, Name: "Meera Iyer", Email: new("m.iyer@northwind.example")}
	office.updateMeeting(meeting.ID, api.UpdateBookingRequest{Guests: &api.GuestInputs{guest}})

	emails := office.flushMail()

	assert.Equal(t, "CANCEL", emails.getEmail(t, guestEmail).getMethod(t))
	assert.Contains(t, emails.getEmail(t, *guest.Email).subject, "Invitation: Design review")
}

func TestGuest_WithMemberAddressGetsOnlyMemberInvitation(t *testing.T) {
	office := startOffice(t)
	request := office.buildMeetingRequest()
	request.Guests = &api.GuestInputs{{Name: "Priya", Email: new("Priya.Nair@foyer.example")}}
	office.Employee.CreateBooking(request)

	emails := office.flushMail()

	assert.ElementsMatch(t, []string{employeeEmail, memberEmail}, emails.listRecipients())
	assert.Contains(t, emails.getEmail(t, memberEmail).text, "Salary bands")
}

func TestAnonymizedGuest_IsNeitherMailedNorNamed(t *testing.T) {
	office := startOffice(t)
	meeting := office.bookAndInvite()
	office.anonymizeGuest(meeting)
	office.moveMeeting(meeting.ID, 12)

	emails := office.flushMail()

	assert.ElementsMatch(t, []string{employeeEmail, memberEmail}, emails.listRecipients())
	assert.NotContains(t, emails.getEmail(t, memberEmail).joinParts(), "Meera")
}

func TestAnonymizedGuest_AddressIsDeletedWithinAMinute(t *testing.T) {
	office := startOffice(t)
	office.anonymizeGuest(office.bookAndInvite())

	office.Clock.Advance(time.Minute)

	waitUntil(t, func() bool {
		return countRows(t, office.connection, "mail_invitations WHERE email = '"+guestEmail+"'") == 0
	})
	assert.Equal(t, 2, countRows(t, office.connection, "mail_invitations"))
}
