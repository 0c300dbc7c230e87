package contract_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/test/harness"
)

func TestSchedule_ListsSlotsOfEachActiveRoom(t *testing.T) {
	office := startOffice(t)
	bookedRoom, freeRoom := office.HR.CreateRoom("Atlas", 4, 240), office.HR.CreateRoom("Birch", 4, 200)
	updateRoom(office, office.HR.CreateRoom("Cedar", 4, 60), jsonObject{"active": false})
	meeting := bookRoom(office.HR, bookedRoom, jsonObject{"endMin": 840})

	assert.Equal(t, []api.RoomSchedule{
		{Room: bookedRoom, Slots: []api.Slot{
			{StartMin: 600, EndMin: 840, Status: api.SlotStatusBooked, BookingID: &meeting.ID, BookingStartMin: new(600), BookingEndMin: new(840)},
			{StartMin: 840, EndMin: 1080, Status: api.SlotStatusFree},
		}},
		{Room: freeRoom, Slots: []api.Slot{
			{StartMin: 600, EndMin: 800, Status: api.SlotStatusFree},
			{StartMin: 800, EndMin: 1000, Status: api.SlotStatusFree},
		}},
	}, getBody[api.Schedule](office.Employee, "/schedule?date="+harness.Today).Items)
}

func TestSchedule_StatusChangesAtBookingBoundaries(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, nil)

	for _, row := range []struct{ now, expected string }{
		{"2027-07-06T07:59:59Z", "booked"},
		{"2027-07-06T08:00:00Z", "ongoing"},
		{"2027-07-06T08:59:59Z", "ongoing"},
		{"2027-07-06T09:00:00Z", "past"},
	} {
		office.SetTime(row.now)
		assert.Equal(t, row.expected, listSlotStatuses(office, room)[0], row.now)
		assert.Equal(t, row.expected, string(getBooking(office.Employee, meeting.ID).Status), row.now)
	}
}

func TestSchedule_MarksEndedSlotsAsPast(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	bookRoom(office.Employee, room, jsonObject{"startMin": 660, "endMin": 840})

	office.SetTime("2027-07-06T12:30:00+02:00")

	assert.Equal(t, []string{"past", "past", "ongoing", "ongoing", "free", "free", "free", "free"}, listSlotStatuses(office, room))
}

func TestSchedule_FollowsDaylightSavingChanges(t *testing.T) {
	for date, openingTime := range map[string]time.Time{
		"2027-03-28": time.Date(2027, 3, 28, 8, 0, 0, 0, time.UTC),
		"2027-10-31": time.Date(2027, 10, 31, 9, 0, 0, 0, time.UTC),
	} {
		t.Run(date, func(t *testing.T) {
			office := startOfficeWith(t, harness.Options{StartTime: openingTime.Add(-time.Second)})
			room := office.HR.CreateRoom("Atlas", 4, 60)
			bookRoom(office.Employee, room, jsonObject{"date": date, "endMin": 1080})
			path := "/rooms/" + room.ID + "/slots?date=" + date

			assert.Equal(t, slices.Repeat([]string{"booked"}, 8), listValues(office.Employee, path, "status"))
			office.Clock.Advance(time.Second)
			assert.Equal(t, slices.Repeat([]string{"ongoing"}, 8), listValues(office.Employee, path, "status"))
		})
	}
}

func TestSchedule_BookingBlocksEveryOverlappedSlotOfNewGrid(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	bookRoom(office.Employee, room, jsonObject{"startMin": 660, "endMin": 720})

	updateRoom(office, room, jsonObject{"slotMinutes": 90})

	assert.Equal(t, []string{"booked", "booked", "free", "free", "free"}, listSlotStatuses(office, room))
	assert.Equal(t, "409 slot_taken", formatOutcome(office.HR.Post("/bookings", harness.BuildBookingRequest(room.ID, 690, 780))))
}
