package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/test/harness"
)

func TestEvents_CheckInReachesOtherInstance(t *testing.T) {
	office := startOffice(t)
	stream := startSecondInstance(t, office, office.HR).OpenEventStream()

	visitor := office.HR.CreateVisitor(harness.BuildVisitorRequest("Meera Iyer", "+44 7700 900123"))
	visit := office.HR.CreateVisit(office.HR.BuildVisitRequest(visitor.ID))

	assert.Equal(t, api.ChangeEvent{Topic: api.TopicVisitors, ID: &visitor.ID}, stream.ReadChange())
	assert.Equal(t, api.ChangeEvent{Topic: api.TopicVisits, ID: &visit.ID}, stream.ReadChange())
}

func TestEvents_BookingReachesOtherInstance(t *testing.T) {
	office := startOffice(t)
	room := office.HR.CreateRoom("Boardroom", 8, 60)
	stream := startSecondInstance(t, office, office.Employee).OpenEventStream()

	booking := office.HR.CreateBooking(harness.BuildBookingRequest(room.ID, 600, 660))

	assert.Equal(t, api.ChangeEvent{Topic: api.TopicBookings, ID: &booking.ID}, stream.ReadChange())
}
