package contract_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/test/harness"
)

// createThreeWeekSeries books July 6, 13 and 20 for the employee and returns the booking IDs.
func createThreeWeekSeries(office harness.Office, room api.Room) []string {
	createSeries(office.Employee, buildWeeklySeries(buildBooking(room, nil), "2027-07-20"))
	return listValues(office.Employee, "/bookings/mine", "id")
}

func listBookedDates(client harness.Client) []string {
	return listValues(client, "/bookings/mine", "date")
}

func TestCreateSeries_BooksDatesOfFrequency(t *testing.T) {
	office := startOffice(t)

	for _, row := range []struct {
		frequency, untilDate string
		expected             []string
	}{
		{"weekdays", "2027-07-12", []string{"2027-07-06", "2027-07-07", "2027-07-08", "2027-07-09", "2027-07-12"}},
		{"weekly", "2027-07-20", []string{"2027-07-06", "2027-07-13", "2027-07-20"}},
		{"biweekly", "2027-08-02", []string{"2027-07-06", "2027-07-20"}},
	} {
		room := office.HR.CreateRoom(row.frequency, 4, 60)
		series := createSeries(office.Employee, jsonObject{"booking": buildBooking(room, nil), "frequency": row.frequency, "untilDate": row.untilDate})
		assert.Equal(t, row.expected, series.Dates)
	}
}

func TestCreateSeries_KeepsOfficeTimeAcrossDaylightSavingChange(t *testing.T) {
	office := startOfficeWith(t, harness.Options{StartTime: time.Date(2027, 3, 22, 7, 0, 0, 0, time.UTC)})
	room := office.HR.CreateRoom("Atlas", 4, 60)
	createSeries(office.Employee, buildWeeklySeries(buildBooking(room, jsonObject{"date": "2027-03-22"}), "2027-03-29"))

	for _, lastSecondBeforeStart := range []string{"2027-03-22T08:59:59Z", "2027-03-29T07:59:59Z"} {
		office.SetTime(lastSecondBeforeStart)
		assert.Equal(t, "booked", listValues(office.Employee, "/bookings/mine", "status")[0], lastSecondBeforeStart)
		office.Clock.Advance(time.Second)
		assert.Equal(t, "ongoing", listValues(office.Employee, "/bookings/mine", "status")[0], lastSecondBeforeStart)
	}
}

func TestCreateSeries_NamesTakenDatesAndWritesNothing(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	bookRoom(office.HR, room, jsonObject{"date": "2027-07-13"})

	response := office.Employee.Post("/booking-series", buildWeeklySeries(buildBooking(room, nil), "2027-07-20"))

	assert.Equal(t, &[]string{"2027-07-13"}, response.RequireProblem(http.StatusConflict, api.ProblemCodeSeriesDatesTaken).TakenDates)
	assert.Empty(t, listBookedDates(office.Employee))
}

func TestCreateSeries_SkipsDates(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	bookRoom(office.HR, room, jsonObject{"date": "2027-07-13"})
	request := buildWeeklySeries(buildBooking(room, nil), "2027-07-20")
	request["skipDates"] = []string{"2027-07-13"}

	createSeries(office.Employee, request)

	assert.Equal(t, []string{"2027-07-06", "2027-07-20"}, listBookedDates(office.Employee))
}

func TestCreateSeries_ValidatesFields(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	request := buildWeeklySeries(buildBooking(room, nil), harness.Today)

	for _, row := range []struct {
		overrides jsonObject
		expected  string
	}{
		{jsonObject{"frequency": "daily"}, "400 frequency invalid"},
		{jsonObject{"untilDate": "2027-07-05"}, "400 untilDate before_start"},
		{jsonObject{"untilDate": "2028-07-06"}, "400 untilDate too_far_ahead"},
		{jsonObject{"skipDates": []string{harness.Today}}, "400 untilDate before_start"},
		{jsonObject{"skipDates": []string{"July 13"}}, "400 skipDates[0] invalid"},
		{jsonObject{"booking": buildBooking(room, jsonObject{"title": " "})}, "400 booking.title required"},
		{jsonObject{"booking": buildBooking(room, jsonObject{"date": "2027-06-29"})}, "400 startMin in_past"},
		{jsonObject{"untilDate": "2028-07-05"}, "201"},
	} {
		assert.Equal(t, row.expected, formatOutcome(office.Employee.Post("/booking-series", overrideFields(request, row.overrides))), row.overrides)
	}
}

func TestSeries_EditChangesOneDate(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	bookingIDs := createThreeWeekSeries(office, room)

	updateBooking(office.Employee, bookingIDs[1], jsonObject{"endMin": 720})

	assert.Equal(t, []string{"660", "720", "660"}, listValues(office.Employee, "/bookings/mine", "endMin"))
}

func TestSeries_CancelRemovesOneDate(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	bookingIDs := createThreeWeekSeries(office, room)

	cancelBooking(office.Employee, bookingIDs[1])

	assert.Equal(t, []string{"2027-07-06", "2027-07-20"}, listBookedDates(office.Employee))
}

func TestSeries_CancelFollowingKeepsEarlierDatesAndOtherBookings(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	bookingIDs := createThreeWeekSeries(office, room)
	bookRoom(office.Employee, room, jsonObject{"date": "2027-07-27"})

	postAction[api.Booking](office.Employee, "/bookings/"+bookingIDs[1]+"/cancel?includeFollowing=true")

	assert.Equal(t, []string{"2027-07-06", "2027-07-27"}, listBookedDates(office.Employee))
}

func TestSeries_CancelFollowingFromCancelledDateCancelsUpcomingDates(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	bookingIDs := createThreeWeekSeries(office, room)
	cancelBooking(office.HR, bookingIDs[0])
	office.SetTime("2027-07-14T07:00:00Z")

	postAction[api.Booking](office.Employee, "/bookings/"+bookingIDs[0]+"/cancel?includeFollowing=true")

	assert.Equal(t, api.BookingStatusPast, getBooking(office.Employee, bookingIDs[1]).Status)
	assert.Equal(t, api.BookingStatusCancelled, getBooking(office.Employee, bookingIDs[2]).Status)
}
