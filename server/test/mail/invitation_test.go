package mail_test

import (
	"strings"
	"testing"

	"github.com/emersion/go-ical"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/server/api"
)

func TestInvitation_GoesToOrganizerMembersAndGuestsWithEmail(t *testing.T) {
	office := startOffice(t)
	request := office.buildMeetingRequest()
	*request.Guests = append(*request.Guests, api.GuestInput{Name: "Chen Wei"})
	office.Employee.CreateBooking(request)

	assert.ElementsMatch(t, []string{employeeEmail, memberEmail, guestEmail}, office.flushMail().listRecipients())
}

func TestInvitation_DescribesMeetingInOfficeTime(t *testing.T) {
	office := startOffice(t)
	office.bookMeeting()

	email := office.flushMail().getEmail(t, memberEmail)

	assert.Equal(t, "Invitation: Design review, Tue 6 Jul, 10:00–11:00", email.subject)
	assert.Contains(t, email.text, `
Date: Tuesday, 6 July 2027
Time: 10:00–11:00
Room: Atlas
Organizer: Daniel Okafor
Members: Priya Nair
Guests: Meera Iyer
Agenda: Salary bands

Sent by Foyer. Times are office time (Europe/Berlin).
`)
}

func TestInvitation_HoldsCompleteCalendarRequest(t *testing.T) {
	office := startOffice(t)
	meeting := office.bookMeeting()

	email := office.flushMail().getEmail(t, memberEmail)

	assert.Equal(t, email.attachment, email.inlineCalendar)
	for property, expected := range map[string]string{
		ical.PropUID:           meeting.ID,
		ical.PropDateTimeStamp: "20270706T070000Z",
		ical.PropDateTimeStart: "20270706T080000Z",
		ical.PropDateTimeEnd:   "20270706T090000Z",
		ical.PropSummary:       "Design review",
		ical.PropLocation:      "Atlas",
		ical.PropOrganizer:     "mailto:foyer@foyer.example",
		ical.PropAttendee:      "mailto:" + memberEmail,
	} {
		assert.Equal(t, expected, email.getValue(t, property), property)
	}
}

func TestInvitation_TwoMovesAndCancellationShareUID(t *testing.T) {
	office := startOffice(t)
	meeting := office.bookMeeting()
	emails := inbox{office.flushMail().getEmail(t, memberEmail)}
	for _, startHour := range []int{12, 14} {
		office.moveMeeting(meeting.ID, startHour)
		emails = append(emails, office.flushMail().getEmail(t, memberEmail))
	}
	office.cancelMeeting(meeting.ID)
	emails = append(emails, office.flushMail().getEmail(t, memberEmail))

	actual := lo.Map(emails, func(email receivedEmail, _ int) []string {
		return []string{
			email.getValue(t, ical.PropUID), email.getValue(t, ical.PropSequence), email.getValue(t, ical.PropDateTimeStart),
			email.getMethod(t), email.inlineMethod,
		}
	})
	assert.Equal(t, [][]string{
		{meeting.ID, "0", "20270706T080000Z", "REQUEST", "REQUEST"},
		{meeting.ID, "1", "20270706T100000Z", "REQUEST", "REQUEST"},
		{meeting.ID, "2", "20270706T120000Z", "REQUEST", "REQUEST"},
		{meeting.ID, "3", "20270706T120000Z", "CANCEL", "CANCEL"},
	}, actual)
}

func TestInvitation_QueuedChangesGiveOneUpdateWithLastSequence(t *testing.T) {
	office := startOffice(t)
	meeting := office.bookAndInvite()
	office.moveMeeting(meeting.ID, 12)
	office.moveMeeting(meeting.ID, 14)

	email := office.flushMail().getEmail(t, memberEmail)

	assert.Equal(t, "Updated: Design review, Tue 6 Jul, 14:00–15:00", email.subject)
	assert.Equal(t, "2", email.getValue(t, ical.PropSequence))
}

func TestInvitation_MeetingCancelledBeforeSendingGivesOnlyCancellation(t *testing.T) {
	office := startOffice(t)
	office.cancelMeeting(office.bookMeeting().ID)

	assert.Equal(t, "CANCEL", office.flushMail().getEmail(t, memberEmail).getMethod(t))
}

func TestInvitation_IsDroppedOnceMeetingHasEnded(t *testing.T) {
	office := startOffice(t)
	office.bookMeeting()

	office.runBeforeSending(func() { office.SetTime("2027-07-06T09:00:00Z") })

	assert.Empty(t, office.flushMail())
}

func TestInvitation_SpecialCharactersSurviveInCalendar(t *testing.T) {
	office := startOffice(t)
	request := office.buildMeetingRequest()
	request.Title = `Müller, Söhne; "Nord" \ <b>O'Dalaigh</b> ` + strings.Repeat("王小雨", 30)
	request.Agenda = new("First\r\nEND:VEVENT\nLast")
	office.Employee.CreateBooking(request)

	email := office.flushMail().getEmail(t, memberEmail)

	properties := email.parseCalendar(t).Events()[0].Props
	assert.Equal(t, request.Title, lo.Must(properties.Text(ical.PropSummary)))
	assert.Equal(t, "Organized by Daniel Okafor\n\nFirst\nEND:VEVENT\nLast", lo.Must(properties.Text(ical.PropDescription)))
	for line := range strings.SplitSeq(email.attachment, "\r\n") {
		assert.LessOrEqual(t, len(line), 75, line)
	}
}

func TestInvitation_PrivateMeetingIsPrivateInCalendar(t *testing.T) {
	office := startOffice(t)
	request := office.buildMeetingRequest()
	request.Private = new(true)
	office.Employee.CreateBooking(request)

	assert.Equal(t, "PRIVATE", office.flushMail().getEmail(t, memberEmail).getValue(t, ical.PropClass))
}
