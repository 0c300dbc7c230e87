package contract_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/test/harness"
)

func addIdempotencyKey(client harness.Client) harness.Client {
	return client.WithHeader("Idempotency-Key", "form-1")
}

// buildCreateRequests returns a valid request for each creating operation, by path.
func buildCreateRequests(office harness.Office, room api.Room) map[string]any {
	return map[string]any{
		"/users":          newUserRequest,
		"/purposes":       api.CreatePurposeRequest{Label: "Audit"},
		"/rooms":          api.CreateRoomRequest{Name: "Birch", Capacity: 4, SlotMinutes: 60},
		"/visitors":       harness.BuildVisitorRequest("Ben Cole", "030 1234567"),
		"/visits":         office.HR.BuildVisitRequest(createVisitor(office, "Ada Byron").ID),
		"/bookings":       buildBooking(room, nil),
		"/booking-series": buildWeeklySeries(buildBooking(room, jsonObject{"date": tomorrow}), "2027-07-21"),
	}
}

// createRecord requires POST path to succeed and returns the record's ID.
func createRecord(client harness.Client, path string, request any) string {
	return harness.DecodeBody[struct{ ID string }](client.Post(path, request), http.StatusCreated).ID
}

func TestIdempotency_RetryReturnsFirstRecord(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	client := addIdempotencyKey(office.HR)

	for path, request := range lo.OmitByKeys(buildCreateRequests(office, room), []string{"/booking-series"}) {
		firstID := createRecord(client, path, request)
		assert.Equal(t, firstID, createRecord(client, path, request), path)
	}
}

func TestIdempotency_SeriesRetryReturnsSameDates(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	client, request := addIdempotencyKey(office.Employee), buildWeeklySeries(buildBooking(room, guestFields), "2027-07-20")
	first := createSeries(client, request)

	assert.Equal(t, first, createSeries(client, request))
}

func TestIdempotency_ConcurrentCheckInRetriesCountOnce(t *testing.T) {
	office := startOffice(t)
	request := office.HR.BuildVisitRequest(createVisitor(office, "Ada Byron").ID)

	outcomeCounts := sendConcurrently(8, func(int) harness.Response { return addIdempotencyKey(office.HR).Post("/visits", request) })

	assert.Equal(t, map[string]int{"201": 8}, outcomeCounts)
	assert.Len(t, listValues(office.HR, "/visits", "id"), 1)
	assert.Equal(t, 1, getDashboard(office).TotalVisits)
	assert.Equal(t, 1, getBody[api.Visitor](office.HR, "/visitors/"+request.VisitorID).VisitCount)
}

func TestIdempotency_ConcurrentBookingRetriesDoNotConflict(t *testing.T) {
	office, room := startOfficeWithRoom(t)

	outcomeCounts := sendConcurrently(8, func(int) harness.Response {
		return addIdempotencyKey(office.Employee).Post("/bookings", buildBooking(room, nil))
	})

	assert.Equal(t, map[string]int{"201": 8}, outcomeCounts)
	assert.Len(t, listBookedDates(office.Employee), 1)
}

func TestIdempotency_RetrySucceedsAfterSlotHasEnded(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	client := addIdempotencyKey(office.Employee)
	first := bookRoom(client, room, nil)

	office.SetTime("2027-07-06T11:00:00+02:00")

	assert.Equal(t, first.ID, bookRoom(client, room, nil).ID)
}

func TestIdempotency_KeyIsScopedToUser(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	bookRoom(addIdempotencyKey(office.HR), room, nil)

	response := addIdempotencyKey(office.Employee).Post("/bookings", buildBooking(room, nil))

	response.RequireProblem(http.StatusConflict, api.ProblemCodeSlotTaken)
}

func TestIdempotency_FailedRequestDoesNotConsumeKey(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	client, conflicting := addIdempotencyKey(office.Employee), bookRoom(office.HR, room, nil)
	client.Post("/bookings", buildBooking(room, nil)).RequireStatus(http.StatusConflict)

	cancelBooking(office.HR, conflicting.ID)

	client.Post("/bookings", buildBooking(room, nil)).RequireStatus(http.StatusCreated)
}

func TestIdempotency_SeriesRejectsKeyOfSingleBooking(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	client := addIdempotencyKey(office.Employee)
	bookRoom(client, room, nil)

	response := client.Post("/booking-series", buildWeeklySeries(buildBooking(room, nil), "2027-07-20"))

	response.RequireFieldError("Idempotency-Key", api.FieldErrorCodeDuplicate)
}

func TestIdempotency_UserRetryReturnsValidTemporaryPassword(t *testing.T) {
	office := startOffice(t)
	inviteUser(addIdempotencyKey(office.HR))

	retried := inviteUser(addIdempotencyKey(office.HR))

	postSignIn(office.NewClient(), retried.Email, retried.TemporaryPassword).RequireStatus(http.StatusOK)
}
