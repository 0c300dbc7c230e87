package contract_test

import (
	"encoding/base64"
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/server/internal/record"
	"foyer/server/test/harness"
)

// unusualJSONValues covers each JSON type, and text and numbers that PostgreSQL cannot store.
var unusualJSONValues = []string{
	`null`, `true`, `-1`, `1.5`, `9223372036854775807`, `1e400`, `""`, `"a\u0000b"`, `"\ud800"`, "\"\xff\"",
	`[]`, `[null]`, `["a\u0000b"]`, `[{"name":"a\u0000b"}]`, `{}`,
}

// isServerError excludes 501, with which the in-memory storage answers a valid report or export request.
func isServerError(response harness.Response) bool {
	return response.Status >= http.StatusInternalServerError && response.Status != http.StatusNotImplemented
}

func TestMalformedInput_NoBodyFieldCausesServerError(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	validRequests := buildCreateRequests(office, room)
	visit := checkInNewVisitor(office, "Cleo Dunn", nil)
	recordIDs := map[string]string{
		"/users/{id}":            office.Employee.User.ID,
		"/purposes/{id}":         createPurpose(office, "Tour").ID,
		"/rooms/{id}":            office.HR.CreateRoom("Cedar", 4, 60).ID,
		"/visitors/{id}":         visit.VisitorID,
		"/visits/{id}":           visit.ID,
		"/visits/{id}/clock-out": visit.ID,
		"/bookings/{id}":         bookRoom(office.HR, room, jsonObject{"date": "2027-07-08"}).ID,
	}

	for _, operation := range listOperations(t, "public", "session", "user", "hr") {
		path := operation.buildPath(recordIDs[operation.pathTemplate])
		for _, field := range operation.listBodyFields() {
			for _, value := range unusualJSONValues {
				request := overrideFields(validRequests[path], jsonObject{field: json.RawMessage(value)})
				assert.False(t, isServerError(office.HR.SendJSON(operation.method, path, request)), "%v %s=%s", operation, field, value)
			}
		}
	}
}

func TestMalformedInput_NoQueryParameterCausesServerError(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	const validQuery = "date=2027-07-06&from=2027-07-06&to=2027-07-06&capacity=4&slotMinutes=60&peopleCount=2&durationMinutes=60"

	for _, operation := range listOperations(t, "user", "hr") {
		for _, parameter := range operation.listQueryParameters() {
			for _, value := range []string{"", " ", "a\x00b", "\xff", "\xff@foyer.example", "0", "-1", "99999999999999999999", `'"\%`} {
				query := lo.Must(url.ParseQuery(validQuery))
				query.Set(parameter, value)
				path := operation.buildPath(room.ID) + "?" + query.Encode()
				assert.False(t, isServerError(office.HR.SendJSON(operation.method, path, nil)), path)
			}
		}
	}
}

func TestMalformedInput_RejectsInvalidPathID(t *testing.T) {
	office := startOffice(t)

	for _, id := range []string{"1", "%00", "%FF", record.NewID() + "0"} {
		assert.Equal(t, "400 malformed_request", formatOutcome(office.HR.Get("/visits/"+id)), id)
	}
}

func TestMalformedInput_UnknownIDIsNotFound(t *testing.T) {
	office := startOffice(t)

	for _, operation := range listOperations(t, "user", "hr") {
		if strings.Contains(operation.pathTemplate, "{id}") {
			path := operation.buildPath(record.NewID()) + "?date=2027-07-06&capacity=4&slotMinutes=60"
			assert.Equal(t, "404 not_found", formatOutcome(office.HR.SendJSON(operation.method, path, jsonObject{})), operation)
		}
	}
}

func TestMalformedInput_UnknownRouteReturnsProblem(t *testing.T) {
	office := startOffice(t)

	assert.Equal(t, "404 not_found", formatOutcome(office.HR.Get("/unknown")))
	assert.Equal(t, "405 method_not_allowed", formatOutcome(office.HR.SendJSON(http.MethodDelete, "/visits/"+record.NewID(), nil)))
}

func TestMalformedInput_RejectsBodyThatIsNotOneJSONObject(t *testing.T) {
	office, room := startOfficeWithRoom(t)

	for _, row := range []struct{ contentType, body string }{
		{"application/json", ``},
		{"application/json", `{"name":`},
		{"application/json", `[]`},
		{"application/json", `{"name":"Birch"} {"name":"Cedar"}`},
		{"application/json", strings.Repeat("[", 100_000)},
		{"application/x-www-form-urlencoded", `name=Birch`},
		{"application/xml", `<room><Name>Birch</Name></room>`},
	} {
		response := office.HR.WithHeader("Content-Type", row.contentType).SendRequest(http.MethodPatch, "/rooms/"+room.ID, strings.NewReader(row.body))
		assert.Equal(t, "400 malformed_request", formatOutcome(response), "%s %.40s", row.contentType, row.body)
	}
}

func TestMalformedInput_ErrorNamesField(t *testing.T) {
	office, room := startOfficeWithRoom(t)

	for field, value := range (jsonObject{"title": 7, "startMin": "600", "endMin": 660.5, "private": "yes", "memberIds": "all", "agenda": "a\x00b", "roomId": "atlas"}) {
		assert.Equal(t, "400 "+field+" invalid", formatOutcome(office.HR.Post("/bookings", buildBooking(room, jsonObject{field: value}))))
	}
}

func TestMalformedInput_RejectsInvalidIdempotencyKey(t *testing.T) {
	office := startOffice(t)

	for _, key := range []string{"", "\xff", strings.Repeat("k", 201)} {
		response := office.HR.WithHeader("Idempotency-Key", key).Post("/purposes", jsonObject{"label": "Audit"})
		assert.Equal(t, http.StatusBadRequest, response.Status, "%q", key)
	}
}

func TestMalformedInput_RejectsInvalidDate(t *testing.T) {
	office := startOffice(t)

	for _, date := range []string{"2027-02-29", "2027-13-01", "2027-7-6", "0000-01-01", "9999-12-31", "2027-07-06T10:00:00Z", "today", "infinity"} {
		assert.Equal(t, "400 date invalid", formatOutcome(office.HR.Get("/schedule?date="+date)), date)
	}
}

func TestMalformedInput_RejectsInvalidTimestamp(t *testing.T) {
	office := startOffice(t)
	visit := checkInNewVisitor(office, "Ada Byron", nil)
	office.Clock.Advance(time.Hour)

	for _, clockOut := range []any{
		nil, 1814859000, "now", "2027-07-06", "2027-07-06T07:30:00", "2027-07-06T07:30:60Z",
		"0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-07-06T07:00:00.000000001Z",
	} {
		assert.Equal(t, http.StatusBadRequest, patchClockOut(office, visit.ID, clockOut).Status, clockOut)
	}
}

func TestMalformedInput_RejectsTamperedCursor(t *testing.T) {
	office := startOffice(t)
	encodeCursor := func(key any, id string) string {
		return base64.RawURLEncoding.EncodeToString(lo.Must(json.Marshal(jsonObject{"Key": key, "ID": id})))
	}
	cursors := []string{
		"not-base64!",
		encodeCursor(7, record.NewID()),
		encodeCursor("a\x00b", record.NewID()),
		encodeCursor(jsonObject{"Date": "2027-02-30"}, record.NewID()),
		encodeCursor(harness.DefaultStartTime, "1"),
		encodeCursor(harness.DefaultStartTime, "urn:uuid:"+record.NewID()),
	}

	for _, path := range []string{"/users", "/visitors", "/visits", "/bookings/mine"} {
		for index, cursor := range cursors {
			assert.Equal(t, "400 cursor invalid", formatOutcome(office.HR.Get(path+"?cursor="+cursor)), "%s with cursor %d", path, index)
		}
	}
}

func TestMalformedInput_AcceptsUpperCaseIDs(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	expected := bookRoom(office.Employee, room, guestFields)

	updated := updateBooking(office.Employee, strings.ToUpper(expected.ID), jsonObject{
		"roomId":    strings.ToUpper(room.ID),
		"memberIds": []string{strings.ToUpper(office.HR.User.ID), office.HR.User.ID, strings.ToUpper(office.Employee.User.ID)},
		"guests":    []jsonObject{overrideFields(expected.Guests[0], jsonObject{"id": strings.ToUpper(expected.Guests[0].ID)})},
	})

	assert.Equal(t, room.ID, updated.RoomID)
	assert.Equal(t, []string{office.HR.User.ID}, updated.MemberIds)
	assert.Equal(t, expected.Guests, updated.Guests)
}
