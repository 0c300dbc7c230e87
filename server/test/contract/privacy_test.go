package contract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/test/harness"
)

func TestPrivateBooking_IsRedactedForNonParticipant(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	fields := overrideFields(guestFields, jsonObject{"private": true, "agenda": "Salaries", "memberIds": createEmployees(office, 1)})
	meeting := createSeries(office.HR, buildWeeklySeries(buildBooking(room, fields), "2027-07-13")).FirstBooking

	assert.Equal(t, api.Booking{
		ID:                  meeting.ID,
		RoomID:              room.ID,
		RoomName:            "Atlas",
		Date:                harness.Today,
		StartMin:            600,
		EndMin:              660,
		Status:              api.BookingStatusBooked,
		OrganizerID:         office.HR.User.ID,
		OrganizerName:       "Sara Lind",
		OrganizerDepartment: "Operations",
		MemberIds:           []string{},
		Members:             []api.Person{},
		Guests:              []api.Guest{},
		Private:             true,
		Redacted:            true,
		CreatedAt:           harness.DefaultStartTime,
	}, getBooking(office.Employee, meeting.ID))
}

func TestPrivateBooking_IsVisibleToParticipantsAndHR(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	member := office.CreateUser("Mei Tan", account.RoleEmployee)
	meeting := bookRoom(office.Employee, room, overrideFields(guestFields, jsonObject{"private": true, "memberIds": []string{member.User.ID}}))

	for _, client := range []harness.Client{office.Employee, member, office.HR} {
		actual := getBooking(client, meeting.ID)
		assert.Equal(t, "Design review", actual.Title, client.User.DisplayName)
		assert.Len(t, actual.Guests, 1, client.User.DisplayName)
	}
}

func TestPrivateBooking_IsRedactedForRemovedMember(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.HR, room, jsonObject{"private": true, "memberIds": []string{office.Employee.User.ID}})

	updateBooking(office.HR, meeting.ID, jsonObject{"memberIds": []string{}})

	assert.True(t, getBooking(office.Employee, meeting.ID).Redacted)
}

func TestPublicBooking_HidesOnlyGuestsFromNonParticipant(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	expected := bookRoom(office.HR, room, guestFields)
	expected.Guests = []api.Guest{}

	assert.Equal(t, expected, getBooking(office.Employee, expected.ID))
}
