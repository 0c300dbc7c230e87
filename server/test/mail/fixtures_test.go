package mail_test

import (
	"net/http"

	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/test/harness"
)

// buildMeetingRequest adds a room and a member, and returns a request for 10:00–11:00 with that
// member, a guest and an agenda.
func (o *mailOffice) buildMeetingRequest() api.CreateBookingRequest {
	request := harness.BuildBookingRequest(o.HR.CreateRoom("Atlas", 8, 60).ID, 600, 660)
	request.Agenda = new("Salary bands")
	request.MemberIds = &api.MemberIDs{o.CreateUser("Priya Nair", account.RoleEmployee).User.ID}
	request.Guests = &api.GuestInputs{{Name: "Meera Iyer", Email: new(guestEmail)}}
	return request
}

// bookMeeting books a meeting as the employee and leaves its invitations in the outbox.
func (o *mailOffice) bookMeeting() api.Booking {
	return o.Employee.CreateBooking(o.buildMeetingRequest())
}

// bookAndInvite books a meeting and discards its invitations once they have arrived.
func (o *mailOffice) bookAndInvite() api.Booking {
	meeting := o.bookMeeting()
	o.flushMail()
	return meeting
}

func (o *mailOffice) updateMeeting(id string, request api.UpdateBookingRequest) {
	o.t.Helper()
	o.Employee.Patch("/bookings/"+id, request).RequireStatus(http.StatusOK)
}

func (o *mailOffice) moveMeeting(id string, startHour int) {
	o.t.Helper()
	o.updateMeeting(id, api.UpdateBookingRequest{StartMin: new(startHour * 60), EndMin: new(startHour*60 + 60)})
}

func (o *mailOffice) cancelMeeting(id string) {
	o.t.Helper()
	o.Employee.Post("/bookings/"+id+"/cancel", nil).RequireStatus(http.StatusOK)
}

// buildVisitRequest adds a visitor and returns a request whose host is the employee.
func (o *mailOffice) buildVisitRequest(name, company string) api.CreateVisitRequest {
	visitorRequest := harness.BuildVisitorRequest(name, "+44 7700 900123")
	visitorRequest.Company, visitorRequest.AllowSharedPhone = &company, new(true)
	request := o.HR.BuildVisitRequest(o.HR.CreateVisitor(visitorRequest).ID)
	request.HostID = o.Employee.User.ID
	return request
}

func (o *mailOffice) checkInVisitor(name string) api.Visit {
	return o.HR.CreateVisit(o.buildVisitRequest(name, "Northwind"))
}

func (o *mailOffice) anonymizeVisitor(id string) {
	o.t.Helper()
	o.HR.Post("/visitors/"+id+"/anonymize", nil).RequireStatus(http.StatusOK)
}

// anonymizeGuest checks the meeting's guest in and anonymizes the visitor.
func (o *mailOffice) anonymizeGuest(meeting api.Booking) {
	request := o.buildVisitRequest("Meera Iyer", "Northwind")
	request.GuestID = &meeting.Guests[0].ID
	o.anonymizeVisitor(o.HR.CreateVisit(request).VisitorID)
}

// addMember adds Priya Nair as HR does, which queues her welcome.
func addMember(hr harness.Client) harness.Response {
	response := hr.Post("/users", api.CreateUserRequest{Email: memberEmail, DisplayName: "Priya Nair", Role: api.RoleEmployee, Department: "Design"})
	response.RequireStatus(http.StatusCreated)
	return response
}

func (o *mailOffice) requestPasswordCode(email string) {
	o.t.Helper()
	o.NewClient().Post("/auth/password-code", api.PasswordCodeRequest{Email: email}).RequireStatus(http.StatusAccepted)
}

// runBeforeSending calls action after the recipients of the outbox are resolved and before any is sent to.
func (o *mailOffice) runBeforeSending(action func()) {
	o.t.Helper()
	o.redis.stop()
	require.ErrorContains(o.t, o.dispatchMail(), "REDIS_URL")
	action()
	o.redis.start()
}
