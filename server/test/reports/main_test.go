// Package reports_test checks reports and exports over HTTP, on PostgreSQL.
package reports_test

import (
	"cmp"
	"net/http"
	"testing"
	"time"

	"foyer/server/api"
	"foyer/server/test/harness"
)

// startTime is a week before 2027-03-28T01:00Z, when Europe/Berlin changes from UTC+1 to UTC+2.
var startTime = time.Date(2027, 3, 21, 7, 0, 0, 0, time.UTC)

func TestMain(m *testing.M) {
	harness.RunTests(m)
}

// testOffice is an office with one visitor, Mia Weber.
type testOffice struct {
	harness.Office
	visitor api.Visitor
}

// visitFixture describes a visit. Its times are in RFC 3339, and only clockIn is required.
type visitFixture struct {
	clockIn    string
	clockOut   string
	purpose    string
	department string
	notes      string
	visitorID  string
}

// startOffice marks the test as parallel and starts an office in Europe/Berlin at startTime.
func startOffice(t *testing.T) testOffice {
	return startOfficeIn(t, "Europe/Berlin")
}

func startOfficeIn(t *testing.T, timeZone string) testOffice {
	t.Parallel()
	office := harness.StartServer(t, harness.Options{TimeZone: timeZone, StartTime: startTime}).CreateOffice()
	return testOffice{Office: office, visitor: office.HR.CreateVisitor(harness.BuildVisitorRequest("Mia Weber", "030 5550100"))}
}

// recordVisit sets the clock to each time of fixture, and checks the visitor in and out.
func (o testOffice) recordVisit(fixture visitFixture) api.Visit {
	o.SetTime(fixture.clockIn)
	request := o.HR.BuildVisitRequest(cmp.Or(fixture.visitorID, o.visitor.ID))
	request.Purpose = cmp.Or(fixture.purpose, request.Purpose)
	request.Department = cmp.Or(fixture.department, request.Department)
	request.Notes = &fixture.notes
	visit := o.HR.CreateVisit(request)
	if fixture.clockOut != "" {
		o.SetTime(fixture.clockOut)
		o.HR.Post("/visits/"+visit.ID+"/clock-out", nil).RequireStatus(http.StatusOK)
	}
	return visit
}

func (o testOffice) recordArrivals(clockIns ...string) {
	for _, clockIn := range clockIns {
		o.recordVisit(visitFixture{clockIn: clockIn})
	}
}

func (o testOffice) bookRoom(room api.Room, date string, startMin, endMin int) api.Booking {
	return o.Employee.CreateBooking(buildBookingRequest(room, date, startMin, endMin))
}

func (o testOffice) cancelBooking(booking api.Booking) {
	o.Employee.Post("/bookings/"+booking.ID+"/cancel", nil).RequireStatus(http.StatusOK)
}

// renameMeetingPurpose changes the label of the first purpose, "Meeting".
func (o testOffice) renameMeetingPurpose(label string) {
	purposes := harness.DecodeBody[api.PurposeList](o.HR.Get("/purposes"), http.StatusOK)
	o.HR.Patch("/purposes/"+purposes.Items[0].ID, api.UpdatePurposeRequest{Label: &label}).RequireStatus(http.StatusOK)
}

func buildBookingRequest(room api.Room, date string, startMin, endMin int) api.CreateBookingRequest {
	request := harness.BuildBookingRequest(room.ID, startMin, endMin)
	request.Date = date
	return request
}
