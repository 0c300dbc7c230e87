package contract_test

import (
	"fmt"
	"net/http"
	"os"
	"testing"

	"github.com/samber/lo"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/test/harness"
)

const (
	tomorrow     = "2027-07-07"
	newPassword  = "a-new-password"
	visitorPhone = "+44 7700 900123"
)

var newUserRequest = api.CreateUserRequest{Email: "mei.tan@foyer.example", DisplayName: "Mei Tan", Role: api.RoleEmployee, Department: "Design"}

func postSignIn(client harness.Client, email, password string) harness.Response {
	return client.Post("/auth/login", api.LoginRequest{Email: email, Password: password})
}

func inviteUser(hr harness.Client) api.UserWithTemporaryPassword {
	return harness.DecodeBody[api.UserWithTemporaryPassword](hr.Post("/users", newUserRequest), http.StatusCreated)
}

func deactivateUser(office harness.Office, userID string) {
	patchRecord[api.User](office.HR, "/users/"+userID, jsonObject{"active": false})
}

// createEmployees returns the IDs of employeeCount new users.
func createEmployees(office harness.Office, employeeCount int) []string {
	return lo.Times(employeeCount, func(index int) string {
		return office.CreateUser(fmt.Sprintf("Member %d", index), account.RoleEmployee).User.ID
	})
}

// createVisitor adds a visitor who has visitorPhone, even if others have it too.
func createVisitor(office harness.Office, name string) api.Visitor {
	request := harness.BuildVisitorRequest(name, visitorPhone)
	request.AllowSharedPhone = new(true)
	return office.HR.CreateVisitor(request)
}

func postVisit(office harness.Office, visitorID string, overrides jsonObject) harness.Response {
	return office.HR.Post("/visits", overrideFields(office.HR.BuildVisitRequest(visitorID), overrides))
}

func checkInVisitor(office harness.Office, visitorID string, overrides jsonObject) api.Visit {
	return harness.DecodeBody[api.Visit](postVisit(office, visitorID, overrides), http.StatusCreated)
}

func checkInNewVisitor(office harness.Office, name string, overrides jsonObject) api.Visit {
	return checkInVisitor(office, createVisitor(office, name).ID, overrides)
}

func clockOutVisit(office harness.Office, visitID string) api.Visit {
	return postAction[api.Visit](office.HR, "/visits/"+visitID+"/clock-out")
}

func getVisit(office harness.Office, visitID string) api.VisitDetail {
	return getBody[api.VisitDetail](office.HR, "/visits/"+visitID)
}

func getDashboard(office harness.Office) api.Dashboard {
	return getBody[api.Dashboard](office.HR, "/dashboard")
}

func listStoredFiles(office harness.Office) []string {
	return lo.Map(lo.Must(os.ReadDir(office.UploadDirectory)), func(entry os.DirEntry, _ int) string { return entry.Name() })
}

// startOfficeWithRoom adds Atlas, which has 4 seats and 60-minute slots.
func startOfficeWithRoom(t *testing.T) (harness.Office, api.Room) {
	office := startOffice(t)
	return office, office.HR.CreateRoom("Atlas", 4, 60)
}

func updateRoom(office harness.Office, room api.Room, patch jsonObject) {
	patchRecord[api.Room](office.HR, "/rooms/"+room.ID, patch)
}

// buildBooking returns a request for 10:00 to 11:00 today, changed by overrides.
func buildBooking(room api.Room, overrides jsonObject) jsonObject {
	return overrideFields(harness.BuildBookingRequest(room.ID, 600, 660), overrides)
}

func bookRoom(client harness.Client, room api.Room, overrides jsonObject) api.Booking {
	client.T.Helper()
	return harness.DecodeBody[api.Booking](client.Post("/bookings", buildBooking(room, overrides)), http.StatusCreated)
}

func getBooking(client harness.Client, bookingID string) api.Booking {
	return getBody[api.Booking](client, "/bookings/"+bookingID)
}

func updateBooking(client harness.Client, bookingID string, patch jsonObject) api.Booking {
	return patchRecord[api.Booking](client, "/bookings/"+bookingID, patch)
}

func cancelBooking(client harness.Client, bookingID string) api.Booking {
	return postAction[api.Booking](client, "/bookings/"+bookingID+"/cancel")
}

func buildWeeklySeries(firstBooking jsonObject, untilDate string) jsonObject {
	return jsonObject{"booking": firstBooking, "frequency": "weekly", "untilDate": untilDate}
}

func createSeries(client harness.Client, request jsonObject) api.Series {
	return harness.DecodeBody[api.Series](client.Post("/booking-series", request), http.StatusCreated)
}

// listSlotStatuses returns the status of each of the room's slots today.
func listSlotStatuses(office harness.Office, room api.Room) []string {
	return listValues(office.Employee, "/rooms/"+room.ID+"/slots?date="+harness.Today, "status")
}
