package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/test/harness"
)

// openSecondInstanceStream starts another server on the office's database and opens client's stream on it.
func openSecondInstanceStream(t *testing.T, office harness.Office, client harness.Client) *harness.EventStream {
	t.Helper()
	second := harness.StartServer(t, harness.Options{Database: &office.Database})
	return second.NewClient().WithHeader("Authorization", client.Header.Get("Authorization")).OpenEventStream()
}

func TestEvents_CheckInReachesOtherInstance(t *testing.T) {
	office := startOffice(t)
	stream := openSecondInstanceStream(t, office, office.HR)

	visitor := office.HR.CreateVisitor(harness.BuildVisitorRequest("Meera Iyer", "+44 7700 900123"))
	visit := office.HR.CreateVisit(office.HR.BuildVisitRequest(visitor.ID))

	assert.Equal(t, api.ChangeEvent{Topic: api.TopicVisitors, ID: &visitor.ID}, stream.ReadChange())
	assert.Equal(t, api.ChangeEvent{Topic: api.TopicVisits, ID: &visit.ID}, stream.ReadChange())
}

func TestEvents_BookingReachesOtherInstance(t *testing.T) {
	office := startOffice(t)
	room := office.HR.CreateRoom("Boardroom", 8, 60)
	stream := openSecondInstanceStream(t, office, office.Employee)

	booking := office.HR.CreateBooking(harness.BuildBookingRequest(room.ID, 600, 660))

	assert.Equal(t, api.ChangeEvent{Topic: api.TopicBookings, ID: &booking.ID}, stream.ReadChange())
}
