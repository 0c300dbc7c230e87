package contract_test

import (
	"fmt"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/test/harness"
)

// sendConcurrently starts requestCount requests together and counts their outcomes.
func sendConcurrently(requestCount int, sendRequest func(index int) harness.Response) map[string]int {
	outcomes := make([]string, requestCount)
	startSignal := make(chan struct{})
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() {
			<-startSignal
			outcomes[index] = formatOutcome(sendRequest(index))
		})
	}
	close(startSignal)
	group.Wait()
	return lo.CountValues(outcomes)
}

// buildQuarterHourBooking returns a request for one slot of a room with 15-minute slots.
func buildQuarterHourBooking(room api.Room, slotIndex int) api.CreateBookingRequest {
	return harness.BuildBookingRequest(room.ID, 600+15*slotIndex, 615+15*slotIndex)
}

func TestConcurrency_OneOf64RequestsGetsSlot(t *testing.T) {
	office, room := startOfficeWithRoom(t)

	outcomeCounts := sendConcurrently(64, func(int) harness.Response { return office.Employee.Post("/bookings", buildBooking(room, nil)) })

	assert.Equal(t, map[string]int{"201": 1, "409 slot_taken": 63}, outcomeCounts)
	assert.Len(t, listBookedDates(office.Employee), 1)
}

func TestConcurrency_32NeighboringSlotsAreAllBooked(t *testing.T) {
	office := startOffice(t)
	room := office.HR.CreateRoom("Atlas", 4, 15)

	outcomeCounts := sendConcurrently(32, func(index int) harness.Response {
		return office.Employee.Post("/bookings", overrideFields(buildQuarterHourBooking(room, index), guestFields))
	})

	assert.Equal(t, map[string]int{"201": 32}, outcomeCounts)
}

func TestConcurrency_OneOfTwoOverlappingSeriesIsBookedCompletely(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	tenWeekSeries := []jsonObject{
		buildWeeklySeries(buildBooking(room, nil), "2027-09-07"),
		buildWeeklySeries(buildBooking(room, jsonObject{"date": "2027-07-13", "endMin": 720}), "2027-09-14"),
	}

	outcomeCounts := sendConcurrently(2, func(index int) harness.Response { return office.Employee.Post("/booking-series", tenWeekSeries[index]) })

	assert.Equal(t, map[string]int{"201": 1, "409 series_dates_taken": 1}, outcomeCounts)
	seriesIDs := listValues(office.Employee, "/bookings/mine", "seriesId")
	assert.Len(t, seriesIDs, 10)
	assert.Len(t, lo.Uniq(seriesIDs), 1)
}

func TestConcurrency_OneMoveGetsSlot(t *testing.T) {
	office := startOffice(t)
	room := office.HR.CreateRoom("Atlas", 4, 15)
	meetings := lo.Times(32, func(index int) api.Booking {
		return office.Employee.CreateBooking(buildQuarterHourBooking(room, index))
	})

	outcomeCounts := sendConcurrently(32, func(index int) harness.Response {
		return office.Employee.Patch("/bookings/"+meetings[index].ID, jsonObject{"date": tomorrow, "startMin": 600, "endMin": 615})
	})

	assert.Equal(t, map[string]int{"200": 1, "409 slot_taken": 31}, outcomeCounts)
}

func TestConcurrency_EditsOfDifferentBookingsAllSucceed(t *testing.T) {
	office := startOffice(t)
	room := office.HR.CreateRoom("Atlas", 4, 15)
	meetings := lo.Times(32, func(index int) api.Booking {
		return office.Employee.CreateBooking(buildQuarterHourBooking(room, index))
	})

	outcomeCounts := sendConcurrently(32, func(index int) harness.Response {
		return office.Employee.Patch("/bookings/"+meetings[index].ID, guestFields)
	})

	assert.Equal(t, map[string]int{"200": 32}, outcomeCounts)
}

func TestConcurrency_EditDoesNotOverwriteAcknowledgedEdit(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	path := "/bookings/" + bookRoom(office.Employee, room, nil).ID
	edits := lo.Entries(jsonObject{"title": "Renamed", "agenda": "Q3", "private": true, "date": tomorrow})

	outcomeCounts := sendConcurrently(len(edits), func(index int) harness.Response {
		return office.Employee.Patch(path, jsonObject{edits[index].Key: edits[index].Value})
	})

	stored := getBody[jsonObject](office.Employee, path)
	appliedCount := lo.CountBy(edits, func(edit lo.Entry[string, any]) bool { return stored[edit.Key] == edit.Value })
	assert.Equal(t, appliedCount, outcomeCounts["200"])
	assert.Equal(t, len(edits)-appliedCount, outcomeCounts["409 booking_changed"])
}

func TestConcurrency_BookingEditsDoNotRevertRoomRename(t *testing.T) {
	office := startOffice(t)
	room := office.HR.CreateRoom("Atlas", 4, 15)
	meetings := lo.Times(32, func(index int) api.Booking { return office.HR.CreateBooking(buildQuarterHourBooking(room, index)) })

	sendConcurrently(32, func(index int) harness.Response {
		if index == 16 {
			return office.HR.Patch("/rooms/"+room.ID, jsonObject{"name": "Birch"})
		}
		return office.HR.Patch("/bookings/"+meetings[index].ID, jsonObject{"title": "Renamed"})
	})

	assert.Equal(t, []string{"Birch"}, lo.Uniq(listValues(office.HR, "/bookings/mine", "roomName")))
}

func TestConcurrency_ClockOutsDecrementInsideNowOnce(t *testing.T) {
	office := startOffice(t)
	checkInNewVisitor(office, "Ben Cole", nil)
	visit := checkInNewVisitor(office, "Ada Byron", nil)

	outcomeCounts := sendConcurrently(8, func(int) harness.Response { return office.HR.Post("/visits/"+visit.ID+"/clock-out", nil) })

	assert.Equal(t, map[string]int{"200": 1, "409 already_clocked_out": 7}, outcomeCounts)
	assert.Equal(t, 1, getDashboard(office).InsideNow)
}

func TestConcurrency_SamePhoneAndNameCreateOneVisitor(t *testing.T) {
	office := startOffice(t)
	request := overrideFields(harness.BuildVisitorRequest("Ada Byron", visitorPhone), jsonObject{"allowSharedPhone": true})

	outcomeCounts := sendConcurrently(8, func(int) harness.Response { return office.HR.Post("/visitors", request) })

	assert.Equal(t, map[string]int{"201": 1, "409 visitor_exists": 7}, outcomeCounts)
}

func TestConcurrency_SamePhoneCreatesOneVisitor(t *testing.T) {
	office := startOffice(t)

	outcomeCounts := sendConcurrently(8, func(index int) harness.Response {
		return office.HR.Post("/visitors", harness.BuildVisitorRequest(fmt.Sprintf("Visitor %d", index), visitorPhone))
	})

	assert.Equal(t, map[string]int{"201": 1, "409 phone_in_use": 7}, outcomeCounts)
}

func TestConcurrency_DemotionsKeepOneHRUser(t *testing.T) {
	office := startOffice(t)
	clients := []harness.Client{office.HR, office.CreateUser("Mei Tan", account.RoleHR)}

	outcomeCounts := sendConcurrently(2, func(index int) harness.Response {
		return clients[index].Patch("/users/"+clients[index].User.ID, jsonObject{"role": "employee"})
	})

	assert.Equal(t, map[string]int{"200": 1, "409 last_hr_user": 1}, outcomeCounts)
}
