package database_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/test/harness"
)

func TestUserDirectory_OtherInstanceShowsRenameAtOnce(t *testing.T) {
	office := startOffice(t)
	organizer := startSecondInstance(t, office, office.Employee)
	booking := organizer.CreateBooking(harness.BuildBookingRequest(office.HR.CreateRoom("Boardroom", 8, 60).ID, 600, 660))

	office.HR.Patch("/users/"+booking.OrganizerID, api.UpdateUserRequest{DisplayName: new("Noor Haddad")}).RequireStatus(http.StatusOK)

	actual := harness.DecodeBody[api.Booking](organizer.Get("/bookings/"+booking.ID), http.StatusOK)
	assert.Equal(t, "Noor Haddad", actual.OrganizerName)
}

func TestUserDirectory_OtherInstanceAcceptsNewMemberAtOnce(t *testing.T) {
	office := startOffice(t)
	organizer := startSecondInstance(t, office, office.Employee)
	room := office.HR.CreateRoom("Boardroom", 8, 60)
	organizer.CreateBooking(harness.BuildBookingRequest(room.ID, 600, 660))

	request := harness.BuildBookingRequest(room.ID, 660, 720)
	request.MemberIds = &[]string{office.CreateUser("Noor Haddad", account.RoleEmployee).User.ID}

	assert.Equal(t, "Noor Haddad", organizer.CreateBooking(request).Members[0].DisplayName)
}
