package mail_test

import (
	"net/http"
	"testing"

	"github.com/emersion/go-ical"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/test/harness"
)

// bookWeeklySeries books Tuesdays from July 6 and returns the IDs of the bookings in date order.
func (o *mailOffice) bookWeeklySeries(untilDate api.DayKey) []string {
	request := api.CreateSeriesRequest{Booking: o.buildMeetingRequest(), Frequency: api.FrequencyWeekly, UntilDate: untilDate}
	o.Employee.Post("/booking-series", request).RequireStatus(http.StatusCreated)
	page := harness.DecodeBody[api.BookingPage](o.Employee.Get("/bookings/mine"), http.StatusOK)
	return lo.Map(page.Items, func(booking api.Booking, _ int) string { return booking.ID })
}

func TestSeries_EachPersonGetsOneSummary(t *testing.T) {
	office := startOffice(t)
	bookingIDs := office.bookWeeklySeries("2027-07-20")

	emails := office.flushMail()

	assert.ElementsMatch(t, []string{employeeEmail, memberEmail, guestEmail}, emails.listRecipients())
	for _, email := range emails {
		assert.Equal(t, "Invitation: Design review, 3 dates from Tue 6 Jul", email.subject)
		assert.Contains(t, email.text, "- Tuesday, 20 July 2027: 10:00–11:00 · Atlas")
		assert.Equal(t, bookingIDs, email.listValues(t, ical.PropUID))
	}
}

func TestSeries_KeepsOfficeTimeAcrossDaylightSavingChange(t *testing.T) {
	office := startOffice(t)
	office.bookWeeklySeries("2027-11-02")

	starts := office.flushMail().getEmail(t, memberEmail).listValues(t, ical.PropDateTimeStart)

	assert.Subset(t, starts, []string{"20271026T080000Z", "20271102T090000Z"})
}

func TestSeries_CancellingOneDateNamesOnlyThatDate(t *testing.T) {
	office := startOffice(t)
	bookingIDs := office.bookWeeklySeries("2027-07-20")
	office.flushMail()
	office.cancelMeeting(bookingIDs[1])

	email := office.flushMail().getEmail(t, memberEmail)

	assert.Equal(t, "Cancelled: Design review, Tue 13 Jul, 10:00–11:00", email.subject)
	assert.Equal(t, bookingIDs[1], email.getValue(t, ical.PropUID))
	assert.NotRegexp(t, `\b(6|20) Jul`, email.joinParts())
}

func TestSeries_CancellingFollowingDatesSendsOneEmail(t *testing.T) {
	office := startOffice(t)
	bookingIDs := office.bookWeeklySeries("2027-07-20")
	office.flushMail()
	office.Employee.Post("/bookings/"+bookingIDs[1]+"/cancel?includeFollowing=true", nil).RequireStatus(http.StatusOK)

	email := office.flushMail().getEmail(t, guestEmail)

	assert.Equal(t, "Cancelled: Design review, 2 dates from Tue 13 Jul", email.subject)
	assert.Equal(t, "CANCEL", email.getMethod(t))
	assert.Equal(t, bookingIDs[1:], email.listValues(t, ical.PropUID))
}

func TestSeries_SummaryOmitsDateFromWhichMemberWasRemoved(t *testing.T) {
	office := startOffice(t)
	bookingIDs := office.bookWeeklySeries("2027-07-20")
	office.updateMeeting(bookingIDs[0], removeMembersRequest)

	assert.Equal(t, bookingIDs[1:], office.flushMail().getEmail(t, memberEmail).listValues(t, ical.PropUID))
}
