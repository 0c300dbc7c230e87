package mail_test

import (
	"testing"

	"github.com/emersion/go-ical"
	"github.com/stretchr/testify/assert"

	"foyer/server/api"
)

var removeMembersRequest = api.UpdateBookingRequest{MemberIds: &api.MemberIDs{}}

func TestRemovedMember_GetsCancellation(t *testing.T) {
	office := startOffice(t)
	meeting := office.bookAndInvite()
	office.updateMeeting(meeting.ID, removeMembersRequest)

	email := office.flushMail().getEmail(t, memberEmail)

	assert.Equal(t, "Invitation withdrawn: Design review, Tue 6 Jul, 10:00–11:00", email.subject)
	assert.Equal(t, "CANCEL", email.getMethod(t))
	assert.Equal(t, meeting.ID, email.getValue(t, ical.PropUID))
	assert.Equal(t, "1", email.getValue(t, ical.PropSequence))
}

func TestRemovedMember_SeesNoContentOfPrivateMeeting(t *testing.T) {
	office := startOffice(t)
	meeting := office.bookAndInvite()
	office.updateMeeting(meeting.ID, api.UpdateBookingRequest{MemberIds: &api.MemberIDs{}, Private: new(true), Title: new("Restructuring")})

	email := office.flushMail().getEmail(t, memberEmail)

	assert.Contains(t, email.subject, "Private meeting")
	assert.NotRegexp(t, "Restructuring|Design review|Salary bands|Meera", email.joinParts())
}

func TestRemovedMember_GetsNoLaterUpdate(t *testing.T) {
	office := startOffice(t)
	meeting := office.bookAndInvite()
	office.updateMeeting(meeting.ID, removeMembersRequest)
	office.flushMail()

	office.moveMeeting(meeting.ID, 12)

	assert.ElementsMatch(t, []string{employeeEmail, guestEmail}, office.flushMail().listRecipients())
}

func TestRemovedMember_GetsNothingIfInvitationWasNotSent(t *testing.T) {
	office := startOffice(t)
	meeting := office.bookMeeting()

	office.runBeforeSending(func() { office.updateMeeting(meeting.ID, removeMembersRequest) })

	assert.ElementsMatch(t, []string{employeeEmail, guestEmail}, office.flushMail().listRecipients())
}

func TestRemovedMember_IsInvitedAgainWhenAddedBack(t *testing.T) {
	office := startOffice(t)
	meeting := office.bookAndInvite()
	office.updateMeeting(meeting.ID, removeMembersRequest)
	office.flushMail()
	office.updateMeeting(meeting.ID, api.UpdateBookingRequest{MemberIds: &meeting.MemberIds})

	email := office.flushMail().getEmail(t, memberEmail)

	assert.Contains(t, email.subject, "Invitation: Design review")
	assert.Equal(t, "2", email.getValue(t, ical.PropSequence))
}

func TestDeactivatedMember_GetsNoUpdate(t *testing.T) {
	office := startOffice(t)
	meeting := office.bookAndInvite()
	office.deactivateUser(meeting.MemberIds[0])

	office.moveMeeting(meeting.ID, 12)

	assert.ElementsMatch(t, []string{employeeEmail, guestEmail}, office.flushMail().listRecipients())
}
