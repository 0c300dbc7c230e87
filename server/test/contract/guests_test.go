package contract_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/test/harness"
)

// guestFields adds one guest to a booking request.
var guestFields = jsonObject{"guests": []jsonObject{{"name": "Ada Byron", "company": "Pike", "email": "ada@pike.example", "phone": visitorPhone}}}

// checkInGuest checks the meeting's first guest in as a new visitor.
func checkInGuest(office harness.Office, meeting api.Booking) api.Visit {
	return checkInNewVisitor(office, meeting.Guests[0].Name, jsonObject{"guestId": meeting.Guests[0].ID})
}

func TestGuests_TakeSeatsLikeMembers(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	request := buildBooking(room, overrideFields(guestFields, jsonObject{"memberIds": createEmployees(office, 3)}))

	office.Employee.Post("/bookings", request).RequireFieldError("memberIds", api.FieldErrorCodeTooMany)
}

func TestGuests_ErrorsNameGuestByIndex(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, jsonObject{"date": tomorrow})
	otherMeeting := bookRoom(office.HR, room, guestFields)

	for expected, guest := range map[string]jsonObject{
		"400 guests[1].name required":       {"name": "  "},
		"400 guests[1].email invalid_email": {"name": "Ben", "email": "ben@"},
		"400 guests[1].phone invalid_phone": {"name": "Ben", "phone": "12"},
		"400 guests[1].id unknown":          {"name": "Ben", "id": otherMeeting.Guests[0].ID},
	} {
		response := office.Employee.Patch("/bookings/"+meeting.ID, jsonObject{"guests": []jsonObject{{"name": "Cleo"}, guest}})
		assert.Equal(t, expected, formatOutcome(response))
	}
}

func TestExpectedGuests_HoldMeetingAndHost(t *testing.T) {
	office, room := startOfficeWithRoom(t)

	meeting := bookRoom(office.Employee, room, guestFields)

	assert.Equal(t, []api.ExpectedGuest{{
		Guest:        api.Guest{ID: meeting.Guests[0].ID, Name: "Ada Byron", Company: new("Pike"), Email: new("ada@pike.example"), Phone: new(visitorPhone)},
		BookingID:    meeting.ID,
		MeetingTitle: "Design review",
		RoomName:     "Atlas",
		Date:         harness.Today,
		StartMin:     600,
		EndMin:       660,
		Host:         api.Person{ID: office.Employee.User.ID, DisplayName: "Daniel Okafor", Department: "Operations", Active: true},
	}}, getBody[api.ExpectedGuestList](office.HR, "/expected-guests").Items)
}

func TestExpectedGuests_FollowGuestEdits(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, jsonObject{"guests": []jsonObject{{"name": "Ada"}, {"name": "Ben"}}})

	updateBooking(office.Employee, meeting.ID, jsonObject{"guests": []jsonObject{{"id": meeting.Guests[1].ID, "name": "Benjamin"}, {"name": "Cleo"}}})

	assert.Equal(t, []string{"Benjamin", "Cleo"}, listValues(office.HR, "/expected-guests", "name"))
}

func TestExpectedGuests_ExcludeMovedAndCancelledMeetings(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	visitor := createVisitor(office, "Ada Byron")

	moved := updateBooking(office.Employee, bookRoom(office.Employee, room, guestFields).ID, jsonObject{"date": tomorrow})
	cancelled := cancelBooking(office.Employee, bookRoom(office.Employee, room, guestFields).ID)

	assert.Empty(t, listValues(office.HR, "/expected-guests", "name"))
	for _, meeting := range []api.Booking{moved, cancelled} {
		postVisit(office, visitor.ID, jsonObject{"guestId": meeting.Guests[0].ID}).RequireFieldError("guestId", api.FieldErrorCodeUnknown)
	}
}

func TestGuestCheckIn_ChangesOnlyArrivalInMeeting(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	expected := bookRoom(office.Employee, room, guestFields)

	visit := checkInGuest(office, expected)

	expected.Guests[0].ArrivedAt = &visit.ClockIn
	assert.Equal(t, expected, getBooking(office.Employee, expected.ID))
	assert.Empty(t, listValues(office.HR, "/expected-guests", "name"))
}

func TestGuestCheckIn_LinksVisitToMeeting(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, guestFields)

	visit := checkInGuest(office, meeting)

	assert.Equal(t, &api.MeetingReference{BookingID: meeting.ID, Title: "Design review"}, getVisit(office, visit.ID).Meeting)
}

func TestGuestCheckIn_RejectsSecondArrival(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, guestFields)
	visit := checkInGuest(office, meeting)

	response := postVisit(office, visit.VisitorID, jsonObject{"guestId": meeting.Guests[0].ID})

	response.RequireProblem(http.StatusConflict, api.ProblemCodeGuestAlreadyArrived)
}

func TestGuestCheckIn_MeetingEditKeepsArrival(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, guestFields)
	guestID, visit := meeting.Guests[0].ID, checkInGuest(office, meeting)

	updateBooking(office.Employee, meeting.ID, jsonObject{"endMin": 720, "guests": []jsonObject{{"id": guestID, "name": "Ada King"}}})

	assert.Equal(t, []api.Guest{{ID: guestID, Name: "Ada King", ArrivedAt: &visit.ClockIn}}, getBooking(office.Employee, meeting.ID).Guests)
}
