package reports_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
)

func TestGetReport_RoomShareCountsBookedMinutesInRange(t *testing.T) {
	office := startOffice(t)
	atlas, birch := office.HR.CreateRoom("Atlas", 4, 60), office.HR.CreateRoom("Birch", 4, 60)
	office.bookRoom(atlas, "2027-03-26", 600, 660)
	office.bookRoom(birch, "2027-03-27", 600, 720)
	office.bookRoom(atlas, "2027-03-28", 600, 660)
	office.bookRoom(birch, "2027-03-29", 600, 660)
	office.bookRoom(atlas, "2027-03-30", 600, 660)

	assert.Equal(t, []api.RoomUsage{
		{RoomID: birch.ID, RoomName: "Birch", BookedMinutes: 180, Share: 0.75},
		{RoomID: atlas.ID, RoomName: "Atlas", BookedMinutes: 60, Share: 0.25},
	}, office.getReport("2027-03-27", "2027-03-29").Rooms)
}

func TestGetReport_RoomShareOmitsCancelledBookings(t *testing.T) {
	office := startOffice(t)
	atlas := office.HR.CreateRoom("Atlas", 4, 60)
	office.cancelBooking(office.bookRoom(atlas, "2027-03-22", 600, 660))

	assert.Equal(t, []api.RoomUsage{{RoomID: atlas.ID, RoomName: "Atlas"}}, office.getReport("2027-03-22", "2027-03-22").Rooms)
}

func TestGetReport_DeactivatedRoomIsListedOnlyIfBooked(t *testing.T) {
	office := startOffice(t)
	atlas, birch := office.HR.CreateRoom("Atlas", 4, 60), office.HR.CreateRoom("Birch", 4, 60)
	office.bookRoom(birch, "2027-03-22", 600, 660)
	for _, room := range []api.Room{atlas, birch} {
		office.HR.Patch("/rooms/"+room.ID, api.UpdateRoomRequest{Active: new(false)}).RequireStatus(http.StatusOK)
	}

	expected := []api.RoomUsage{{RoomID: birch.ID, RoomName: "Birch", BookedMinutes: 60, Share: 1}}
	assert.Equal(t, expected, office.getReport("2027-03-22", "2027-03-22").Rooms)
}
