package reports_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/internal/account"
)

func (o testOffice) exportBookings(from, to string) sheet {
	return o.downloadSheet("/exports/bookings?from=" + from + "&to=" + to)
}

func TestExportBookings_RecordHasEveryField(t *testing.T) {
	office := startOffice(t)
	request := buildBookingRequest(office.HR.CreateRoom("Atlas", 8, 30), "2027-03-22", 630, 720)
	request.Agenda, request.Private = new("Budget\nHiring"), new(true)
	request.MemberIds = &[]string{office.HR.User.ID, office.CreateUser("Ana Costa", account.RoleEmployee).User.ID}
	request.Guests = &[]api.GuestInput{{Name: "Zoe Park"}, {Name: "Ben Ode"}}
	office.Employee.CreateBooking(request)

	assert.Equal(t, []map[string]string{{
		"Start":     "2027-03-22 10:30",
		"End":       "2027-03-22 12:00",
		"Room":      "Atlas",
		"Title":     "Design review",
		"Organizer": "Daniel Okafor",
		"Members":   "Ana Costa, Sara Lind",
		"Guests":    "Zoe Park, Ben Ode",
		"Private":   "Yes",
		"Cancelled": "No",
		"Agenda":    "Budget\nHiring",
	}}, office.exportBookings("2027-03-22", "2027-03-22").records)
}

func TestExportBookings_TimesAreDateCellsInOfficeTime(t *testing.T) {
	office := startOffice(t)
	office.bookRoom(office.HR.CreateRoom("Atlas", 4, 60), "2027-03-28", 720, 1080)

	sheet := office.exportBookings("2027-03-28", "2027-03-28")

	assert.Equal(t, buildNumberCell("46474.5"), sheet.getFirstCell("Start"))
	assert.Equal(t, buildNumberCell("46474.75"), sheet.getFirstCell("End"))
}

func TestExportBookings_RangeSelectsRowsEarliestFirst(t *testing.T) {
	office := startOffice(t)
	room := office.HR.CreateRoom("Atlas", 4, 60)
	for _, date := range []string{"2027-03-30", "2027-03-29", "2027-03-27", "2027-03-26"} {
		office.bookRoom(room, date, 600, 660)
	}

	assert.Equal(t, []string{"2027-03-27 10:00", "2027-03-29 10:00"}, office.exportBookings("2027-03-27", "2027-03-29").getColumn("Start"))
}

func TestExportBookings_CancelledBookingIsMarked(t *testing.T) {
	office := startOffice(t)
	office.cancelBooking(office.bookRoom(office.HR.CreateRoom("Atlas", 4, 60), "2027-03-22", 600, 660))

	assert.Equal(t, []string{"Yes"}, office.exportBookings("2027-03-22", "2027-03-22").getColumn("Cancelled"))
}

func TestExportBookings_RemovedGuestIsOmitted(t *testing.T) {
	office := startOffice(t)
	request := buildBookingRequest(office.HR.CreateRoom("Atlas", 4, 60), "2027-03-22", 600, 660)
	request.Guests = &[]api.GuestInput{{Name: "Zoe Park"}}
	booking := office.Employee.CreateBooking(request)
	office.Employee.Patch("/bookings/"+booking.ID, api.UpdateBookingRequest{Guests: &[]api.GuestInput{{Name: "Ben Ode"}}}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Ben Ode"}, office.exportBookings("2027-03-22", "2027-03-22").getColumn("Guests"))
}
