package contract_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
)

func TestCreateRoom_ValidatesFields(t *testing.T) {
	office, _ := startOfficeWithRoom(t)

	for request, expected := range map[api.CreateRoomRequest]string{
		{Name: "Booth", Capacity: 1, SlotMinutes: 15}:   "201",
		{Name: "Hall", Capacity: 500, SlotMinutes: 240}: "201",
		{Name: " ATLAS ", Capacity: 4, SlotMinutes: 60}: "400 name duplicate",
		{Name: "Loft", Capacity: 0, SlotMinutes: 14}:    "400 capacity too_small slotMinutes too_small",
		{Name: "Loft", Capacity: 501, SlotMinutes: 241}: "400 capacity too_large slotMinutes too_large",
	} {
		assert.Equal(t, expected, formatOutcome(office.HR.Post("/rooms", request)), request)
	}
}

func TestListRooms_OrdersByNameIgnoringCase(t *testing.T) {
	office, _ := startOfficeWithRoom(t)
	office.HR.CreateRoom("Cedar", 4, 60)
	office.HR.CreateRoom("birch", 4, 60)

	assert.Equal(t, []string{"Atlas", "birch", "Cedar"}, listValues(office.Employee, "/rooms", "name"))
}

func TestListRooms_IncludesInactiveOnlyOnHRRequest(t *testing.T) {
	office, room := startOfficeWithRoom(t)

	updateRoom(office, room, jsonObject{"active": false})

	assert.Empty(t, listValues(office.HR, "/rooms", "name"))
	assert.Empty(t, listValues(office.Employee, "/rooms?includeInactive=true", "name"))
	assert.Equal(t, []string{"Atlas"}, listValues(office.HR, "/rooms?includeInactive=true", "name"))
}

func TestUpdateRoom_RejectsDuplicateName(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	office.HR.CreateRoom("Birch", 4, 60)

	office.HR.Patch("/rooms/"+room.ID, jsonObject{"name": "birch"}).RequireFieldError("name", api.FieldErrorCodeDuplicate)
}

func TestUpdateRoom_BookingsFollowRename(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, nil)

	updateRoom(office, room, jsonObject{"name": "Birch"})

	assert.Equal(t, "Birch", getBooking(office.Employee, meeting.ID).RoomName)
}

func TestUpdateRoom_KeepsExistingBookings(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, jsonObject{"memberIds": createEmployees(office, 3)})

	updateRoom(office, room, jsonObject{"capacity": 1, "slotMinutes": 45, "active": false})

	assert.Equal(t, meeting, getBooking(office.Employee, meeting.ID))
}

func TestUpdateRoom_BlocksNewBookingsWhileInactive(t *testing.T) {
	office, room := startOfficeWithRoom(t)

	updateRoom(office, room, jsonObject{"active": false})
	office.Employee.Post("/bookings", buildBooking(room, nil)).RequireFieldError("roomId", api.FieldErrorCodeInactive)

	updateRoom(office, room, jsonObject{"active": true})
	office.Employee.Post("/bookings", buildBooking(room, nil)).RequireStatus(http.StatusCreated)
}

func TestRoomImpact_CountsUpcomingBookingsThatDoNotFit(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	bookRoom(office.Employee, room, nil)
	bookRoom(office.Employee, room, jsonObject{"startMin": 720, "endMin": 840, "memberIds": createEmployees(office, 2)})
	bookRoom(office.Employee, room, jsonObject{"date": tomorrow})
	office.SetTime("2027-07-06T11:00:00+02:00")

	for query, affectedCount := range map[string]int{
		"capacity=3&slotMinutes=30":  0,
		"capacity=2&slotMinutes=60":  1,
		"capacity=4&slotMinutes=120": 1,
		"capacity=2&slotMinutes=45":  2,
	} {
		impact := getBody[api.RoomImpact](office.HR, "/rooms/"+room.ID+"/impact?"+query)
		assert.Equal(t, api.RoomImpact{UpcomingCount: 2, AffectedCount: affectedCount}, impact, query)
	}
}

func TestPreviewSlots_OmitsSlotThatEndsAfterClosing(t *testing.T) {
	preview := getBody[api.TimeRangeList](startOffice(t).HR, "/slot-preview?slotMinutes=180")

	assert.Equal(t, []api.TimeRange{{StartMin: 600, EndMin: 780}, {StartMin: 780, EndMin: 960}}, preview.Items)
}
