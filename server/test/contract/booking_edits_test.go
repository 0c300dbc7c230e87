package contract_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/internal/record"
	"foyer/server/test/harness"
)

// listChangeOutcomes tries to edit, end and cancel a booking, in that order.
func listChangeOutcomes(client harness.Client, bookingID string) []string {
	path := "/bookings/" + bookingID
	return []string{
		formatOutcome(client.Patch(path, jsonObject{"title": "Renamed"})),
		formatOutcome(client.Post(path+"/end", nil)),
		formatOutcome(client.Post(path+"/cancel", nil)),
	}
}

func TestChangeBooking_RejectsMember(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.HR, room, jsonObject{"memberIds": []string{office.Employee.User.ID}})

	assert.Equal(t, slices.Repeat([]string{"403 not_organizer"}, 3), listChangeOutcomes(office.Employee, meeting.ID))
}

func TestChangeBooking_RejectsEndedBooking(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, nil)
	office.SetTime("2027-07-06T11:00:00+02:00")

	assert.Equal(t, slices.Repeat([]string{"409 booking_closed"}, 3), listChangeOutcomes(office.Employee, meeting.ID))
}

func TestUpdateBooking_HREditChangesOnlySentFields(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	expected := bookRoom(office.Employee, room, overrideFields(guestFields, jsonObject{"agenda": "Q3", "memberIds": []string{office.HR.User.ID}}))
	expected.Title = "Renamed"

	updateBooking(office.HR, expected.ID, jsonObject{"title": "Renamed"})

	assert.Equal(t, expected, getBooking(office.Employee, expected.ID))
}

func TestUpdateBooking_MoveMayOverlapOwnPreviousTime(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, jsonObject{"endMin": 720})

	updateBooking(office.Employee, meeting.ID, jsonObject{"startMin": 660, "endMin": 780})

	assert.Equal(t, []string{"free", "booked", "booked", "free"}, listSlotStatuses(office, room)[:4])
}

func TestUpdateBooking_MovesToOtherRoom(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	expected := bookRoom(office.Employee, room, nil)
	expected.RoomID, expected.RoomName = office.HR.CreateRoom("Birch", 4, 30).ID, "Birch"

	updateBooking(office.Employee, expected.ID, jsonObject{"roomId": expected.RoomID})

	assert.Equal(t, expected, getBooking(office.Employee, expected.ID))
}

func TestUpdateBooking_ConflictLeavesBookingUnchangedAndEditable(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	bookRoom(office.HR, room, jsonObject{"date": tomorrow})
	meeting := bookRoom(office.Employee, room, nil)

	response := office.Employee.Patch("/bookings/"+meeting.ID, jsonObject{"date": tomorrow, "title": "Moved"})

	response.RequireProblem(http.StatusConflict, api.ProblemCodeSlotTaken)
	assert.Equal(t, meeting, getBooking(office.Employee, meeting.ID))
	assert.Equal(t, "Renamed", updateBooking(office.Employee, meeting.ID, jsonObject{"title": "Renamed"}).Title)
}

func TestUpdateBooking_ValidatesChangedFields(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, jsonObject{"startMin": 660, "endMin": 840, "memberIds": []string{office.HR.User.ID}})
	office.SetTime("2027-07-06T12:30:00+02:00")

	for _, row := range []struct {
		patch    jsonObject
		expected string
	}{
		{jsonObject{"title": ""}, "400 title required"},
		{jsonObject{"roomId": record.NewID()}, "400 roomId unknown"},
		{jsonObject{"roomId": office.HR.CreateRoom("Booth", 1, 60).ID}, "400 memberIds too_many"},
		{jsonObject{"memberIds": createEmployees(office, 4)}, "400 memberIds too_many"},
		{jsonObject{"memberIds": []string{record.NewID()}}, "400 memberIds unknown"},
		{jsonObject{"date": "2028-07-06"}, "400 date too_far_ahead"},
		{jsonObject{"startMin": 600}, "400 startMin in_past"},
		{jsonObject{"startMin": 790}, "400 startMin off_grid"},
		{jsonObject{"endMin": 720}, "400 endMin in_past"},
		{jsonObject{"endMin": 850}, "400 endMin off_grid"},
		{jsonObject{"endMin": 900}, "200"},
	} {
		assert.Equal(t, row.expected, formatOutcome(office.Employee.Patch("/bookings/"+meeting.ID, row.patch)), row.patch)
	}
}

func TestUpdateBooking_DoesNotValidateUnchangedFields(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	memberIDs := createEmployees(office, 3)
	meeting := bookRoom(office.Employee, room, jsonObject{"memberIds": memberIDs})
	deactivateUser(office, memberIDs[0])
	updateRoom(office, room, jsonObject{"capacity": 1, "slotMinutes": 45, "active": false})

	updated := updateBooking(office.Employee, meeting.ID, buildBooking(room, jsonObject{"memberIds": memberIDs, "title": "Renamed"}))

	assert.Equal(t, "Renamed", updated.Title)
}

func TestUpdateBooking_InactiveRoomAllowsOnlyShortening(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	path := "/bookings/" + bookRoom(office.Employee, room, jsonObject{"endMin": 720}).ID
	updateRoom(office, room, jsonObject{"active": false})

	office.Employee.Patch(path, jsonObject{"endMin": 780}).RequireFieldError("roomId", api.FieldErrorCodeInactive)
	office.Employee.Patch(path, jsonObject{"endMin": 660}).RequireStatus(http.StatusOK)
}

func TestCancelBooking_KeepsRecordAndFreesSlot(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	expected := bookRoom(office.Employee, room, guestFields)
	expected.Cancelled, expected.Status = true, api.BookingStatusCancelled

	cancelBooking(office.HR, expected.ID)

	assert.Equal(t, expected, getBooking(office.Employee, expected.ID))
	assert.Equal(t, "free", listSlotStatuses(office, room)[0])
}

func TestCancelBooking_AllowsOnlyRetryAfterwards(t *testing.T) {
	office, room := startOfficeWithRoom(t)

	meeting := cancelBooking(office.Employee, bookRoom(office.Employee, room, nil).ID)

	assert.Equal(t, []string{"409 booking_closed", "409 booking_closed", "200"}, listChangeOutcomes(office.Employee, meeting.ID))
}

func TestEndBooking_FreesLaterSlots(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	expected := bookRoom(office.Employee, room, jsonObject{"startMin": 840, "endMin": 1020})
	expected.EndMin, expected.Status = 890, api.BookingStatusPast
	office.SetTime("2027-07-06T14:50:00+02:00")

	ended := postAction[api.Booking](office.Employee, "/bookings/"+expected.ID+"/end")

	assert.Equal(t, expected, ended)
	assert.Equal(t, []string{"past", "free", "free"}, listSlotStatuses(office, room)[4:7])
}

func TestEndBooking_InFirstMinuteFreesRunningSlot(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, nil)
	office.SetTime("2027-07-06T10:00:30+02:00")

	postAction[api.Booking](office.Employee, "/bookings/"+meeting.ID+"/end")

	office.HR.Post("/bookings", buildBooking(room, nil)).RequireStatus(http.StatusCreated)
}

func TestEndBooking_RejectsBookingThatHasNotStarted(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, nil)

	office.Employee.Post("/bookings/"+meeting.ID+"/end", nil).RequireProblem(http.StatusConflict, api.ProblemCodeBookingNotOngoing)
}
