package contract_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/internal/record"
	"foyer/server/test/harness"
)

// readPendingChanges creates a room as a sentinel and returns the changes that precede its event.
func readPendingChanges(office harness.Office, stream *harness.EventStream) (changes []api.ChangeEvent) {
	sentinel := office.HR.CreateRoom(record.NewID(), 1, 60)
	for change := stream.ReadChange(); lo.FromPtr(change.ID) != sentinel.ID; change = stream.ReadChange() {
		changes = append(changes, change)
	}
	return changes
}

// openEmptyStream discards the events of earlier writes, which can arrive after the stream opens.
func openEmptyStream(office harness.Office, client harness.Client) *harness.EventStream {
	stream := client.OpenEventStream()
	readPendingChanges(office, stream)
	return stream
}

func TestEvents_HRReceivesVisitorLogChanges(t *testing.T) {
	office := startOffice(t)
	stream := openEmptyStream(office, office.HR)

	visit := clockOutVisit(office, checkInNewVisitor(office, "Ada Byron", nil).ID)
	purpose := createPurpose(office, "Audit")
	notice := setNotice(office, "No photographs.")

	assert.Equal(t, []api.ChangeEvent{
		{Topic: api.TopicVisitors, ID: &visit.VisitorID},
		{Topic: api.TopicVisits, ID: &visit.ID},
		{Topic: api.TopicVisits, ID: &visit.ID},
		{Topic: api.TopicPurposes, ID: &purpose.ID},
		{Topic: api.TopicNotice, ID: notice.ID},
	}, readPendingChanges(office, stream))
}

func TestEvents_EmployeeReceivesBookingRoomAndUserChanges(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	stream := openEmptyStream(office, office.Employee)

	meeting := cancelBooking(office.HR, bookRoom(office.HR, room, nil).ID)
	updateRoom(office, room, jsonObject{"capacity": 6})
	invited := inviteUser(office.HR)

	assert.Equal(t, []api.ChangeEvent{
		{Topic: api.TopicBookings, ID: &meeting.ID},
		{Topic: api.TopicBookings, ID: &meeting.ID},
		{Topic: api.TopicRooms, ID: &room.ID},
		{Topic: api.TopicUsers, ID: &invited.ID},
	}, readPendingChanges(office, stream))
}

func TestEvents_EmployeeReceivesNoVisitorLogChange(t *testing.T) {
	office := startOffice(t)
	stream := openEmptyStream(office, office.Employee)

	clockOutVisit(office, checkInNewVisitor(office, "Ada Byron", jsonObject{"hostId": office.Employee.User.ID}).ID)
	createPurpose(office, "Audit")
	setNotice(office, "No photographs.")

	assert.Empty(t, readPendingChanges(office, stream))
}

func TestEvents_EmployeeReceivesGuestArrivalAsBookingChange(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, guestFields)
	stream := openEmptyStream(office, office.Employee)

	checkInGuest(office, meeting)

	assert.Equal(t, []api.ChangeEvent{{Topic: api.TopicBookings, ID: &meeting.ID}}, readPendingChanges(office, stream))
}

func TestEvents_SeriesPublishesOneChange(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	stream := openEmptyStream(office, office.Employee)

	createThreeWeekSeries(office, room)

	assert.Equal(t, []api.ChangeEvent{{Topic: api.TopicBookings}}, readPendingChanges(office, stream))
}

func TestEvents_RejectedWritePublishesNothing(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	bookRoom(office.HR, room, nil)
	stream := openEmptyStream(office, office.HR)

	office.Employee.Post("/bookings", buildBooking(room, nil)).RequireStatus(http.StatusConflict)

	assert.Empty(t, readPendingChanges(office, stream))
}

func TestEvents_UnchangedBookingPublishesNothing(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, guestFields)
	stream := openEmptyStream(office, office.Employee)

	updateBooking(office.Employee, meeting.ID, buildBooking(room, jsonObject{"guests": meeting.Guests, "memberIds": []string{}}))

	assert.Empty(t, readPendingChanges(office, stream))
}

func TestEvents_HeartbeatCarriesServerClock(t *testing.T) {
	office := startOffice(t)
	stream := office.Employee.OpenEventStream()

	office.Clock.Advance(20 * time.Second)

	assert.Equal(t, api.ServerClock{ServerTime: harness.DefaultStartTime.Add(20 * time.Second), TimeZone: "Europe/Berlin"}, stream.ReadHeartbeat())
}

func TestEvents_StreamEndsWithSession(t *testing.T) {
	for name, endSession := range map[string]func(harness.Office){
		"sign-out":     func(office harness.Office) { office.Employee.Post("/auth/logout", nil) },
		"expiry":       func(office harness.Office) { office.Clock.Advance(30 * 24 * time.Hour) },
		"deactivation": func(office harness.Office) { deactivateUser(office, office.Employee.User.ID) },
		"role change": func(office harness.Office) {
			office.HR.Patch("/users/"+office.Employee.User.ID, jsonObject{"role": "hr"})
		},
		"password reset": func(office harness.Office) {
			office.HR.Post("/users/"+office.Employee.User.ID+"/reset-password", nil)
		},
	} {
		t.Run(name, func(t *testing.T) {
			office := startOffice(t)
			stream := openEmptyStream(office, office.Employee)

			endSession(office)

			assert.Empty(t, stream.RequireEnd())
		})
	}
}

func TestEvents_StreamStaysOpenWhenOtherSessionEnds(t *testing.T) {
	office := startOffice(t)
	otherDevice := office.NewClient().SignIn(office.Employee.User.Email, harness.Password)
	stream := openEmptyStream(office, office.Employee)

	otherDevice.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, readPendingChanges(office, stream))
}
