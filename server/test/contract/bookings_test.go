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

func TestCreateBooking_StoresMeeting(t *testing.T) {
	office, room := startOfficeWithRoom(t)

	meeting := bookRoom(office.Employee, room, jsonObject{"endMin": 720, "agenda": "Q3 <draft>", "memberIds": []string{office.HR.User.ID}})

	assert.Equal(t, api.Booking{
		ID:                  meeting.ID,
		RoomID:              room.ID,
		RoomName:            "Atlas",
		Date:                harness.Today,
		StartMin:            600,
		EndMin:              720,
		Status:              api.BookingStatusBooked,
		Title:               "Design review",
		Agenda:              new("Q3 <draft>"),
		OrganizerID:         office.Employee.User.ID,
		OrganizerName:       "Daniel Okafor",
		OrganizerDepartment: "Operations",
		MemberIds:           []string{office.HR.User.ID},
		Members:             []api.Person{{ID: office.HR.User.ID, DisplayName: "Sara Lind", Department: "Operations", Active: true}},
		Guests:              []api.Guest{},
		CreatedAt:           harness.DefaultStartTime,
	}, getBooking(office.Employee, meeting.ID))
}

func TestCreateBooking_RejectsOnlyOverlappingRanges(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	bookRoom(office.HR, room, jsonObject{"startMin": 720, "endMin": 900})

	for timeRange, expected := range map[api.TimeRange]string{
		{StartMin: 720, EndMin: 900}: "409 slot_taken",
		{StartMin: 660, EndMin: 780}: "409 slot_taken",
		{StartMin: 780, EndMin: 840}: "409 slot_taken",
		{StartMin: 840, EndMin: 960}: "409 slot_taken",
		{StartMin: 660, EndMin: 960}: "409 slot_taken",
		{StartMin: 660, EndMin: 720}: "201",
		{StartMin: 900, EndMin: 960}: "201",
	} {
		response := office.Employee.Post("/bookings", harness.BuildBookingRequest(room.ID, timeRange.StartMin, timeRange.EndMin))
		assert.Equal(t, expected, formatOutcome(response), timeRange)
	}
}

func TestCreateBooking_RejectsRangeOffGrid(t *testing.T) {
	office, room := startOfficeWithRoom(t)

	for timeRange, expected := range map[api.TimeRange]string{
		{StartMin: 540, EndMin: 660}:   "400 startMin off_grid",
		{StartMin: 630, EndMin: 720}:   "400 startMin off_grid",
		{StartMin: 1080, EndMin: 1140}: "400 startMin off_grid",
		{StartMin: 600, EndMin: 630}:   "400 endMin off_grid",
		{StartMin: 1020, EndMin: 1140}: "400 endMin off_grid",
		{StartMin: 660, EndMin: 660}:   "400 endMin off_grid",
		{StartMin: 720, EndMin: 660}:   "400 endMin off_grid",
	} {
		response := office.Employee.Post("/bookings", harness.BuildBookingRequest(room.ID, timeRange.StartMin, timeRange.EndMin))
		assert.Equal(t, expected, formatOutcome(response), timeRange)
	}
}

func TestCreateBooking_AllowsRunningSlotButNoEndedSlot(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	office.SetTime("2027-07-06T11:59:59+02:00")

	office.Employee.Post("/bookings", harness.BuildBookingRequest(room.ID, 600, 720)).RequireFieldError("startMin", api.FieldErrorCodeInPast)
	office.Employee.Post("/bookings", harness.BuildBookingRequest(room.ID, 660, 720)).RequireStatus(http.StatusCreated)
}

func TestCreateBooking_ValidatesFields(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	deactivateUser(office, office.Employee.User.ID)

	for expected, overrides := range map[string]jsonObject{
		"400 title required":     {"title": " "},
		"400 roomId unknown":     {"roomId": record.NewID()},
		"400 memberIds unknown":  {"memberIds": []string{record.NewID()}},
		"400 memberIds inactive": {"memberIds": []string{office.Employee.User.ID}},
		"400 startMin in_past":   {"date": "2027-07-05"},
		"201":                    {"date": "2028-07-05"},
		"400 date too_far_ahead": {"date": "2028-07-06"},
	} {
		assert.Equal(t, expected, formatOutcome(office.HR.Post("/bookings", buildBooking(room, overrides))))
	}
}

func TestCreateBooking_LimitsMembersToCapacityMinusOne(t *testing.T) {
	office, room := startOfficeWithRoom(t)

	response := office.Employee.Post("/bookings", buildBooking(room, jsonObject{"memberIds": createEmployees(office, 4)}))

	assert.Equal(t, new(3), response.RequireFieldError("memberIds", api.FieldErrorCodeTooMany).Limit)
}

func TestCreateBooking_IgnoresOrganizerAndRepeatedMembers(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	memberIDs := createEmployees(office, 3)

	meeting := bookRoom(office.Employee, room, jsonObject{"memberIds": slices.Concat(memberIDs, memberIDs, []string{office.Employee.User.ID})})

	assert.Equal(t, memberIDs, meeting.MemberIds)
}

func TestListBookings_SelectsAndPagesByStart(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	employeeID := office.Employee.User.ID
	bookRoom(office.Employee, room, jsonObject{"title": "Tomorrow", "date": tomorrow})
	bookRoom(office.HR, room, jsonObject{"title": "Member", "startMin": 720, "endMin": 780, "memberIds": []string{employeeID}})
	bookRoom(office.HR, room, jsonObject{"title": "Unrelated", "startMin": 780, "endMin": 840})
	bookRoom(office.Employee, room, jsonObject{"title": "Ongoing", "startMin": 660, "endMin": 720})
	bookRoom(office.Employee, room, jsonObject{"title": "Ended"})
	cancelBooking(office.Employee, bookRoom(office.Employee, room, jsonObject{"startMin": 840, "endMin": 900}).ID)
	office.SetTime("2027-07-06T11:00:00+02:00")

	for _, row := range []struct {
		client   harness.Client
		path     string
		expected []string
	}{
		{office.Employee, "/bookings/mine?limit=1", []string{"Ongoing", "Member", "Tomorrow"}},
		{office.HR, "/users/" + employeeID + "/bookings?limit=1", []string{"Ongoing", "Tomorrow"}},
		{office.HR, "/bookings?limit=1&date=" + harness.Today, []string{"Ended", "Ongoing", "Member", "Unrelated"}},
	} {
		assert.Equal(t, row.expected, listValues(row.client, row.path, "title"), row.path)
	}
}
