package contract_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/test/harness"
)

func patchClockOut(office harness.Office, visitID string, clockOut any) harness.Response {
	return office.HR.Patch("/visits/"+visitID+"/clock-out", jsonObject{"clockOut": clockOut})
}

func TestClockOut_StoresServerTime(t *testing.T) {
	office := startOffice(t)
	expected := checkInNewVisitor(office, "Ada Byron", nil)
	expected.Status, expected.ClockOut = api.VisitStatusLeft, new(expected.ClockIn.Add(45*time.Minute))
	office.Clock.Advance(45 * time.Minute)

	clockOutVisit(office, expected.ID)

	assert.Equal(t, expected, getVisit(office, expected.ID).Visit)
}

func TestClockOut_RejectsMissedClockOut(t *testing.T) {
	office := startOffice(t)
	visit := checkInNewVisitor(office, "Ada Byron", nil)
	office.Clock.Advance(72 * time.Hour)

	office.HR.Post("/visits/"+visit.ID+"/clock-out", nil).RequireProblem(http.StatusConflict, api.ProblemCodeMissedClockOut)
}

func TestMissedClockOut_StartsAtFirst2359AfterClockIn(t *testing.T) {
	office := startOffice(t)

	for _, row := range []struct{ clockIn, lastSecondInside string }{
		{"2027-07-06T09:00:00+02:00", "2027-07-06T23:58:59+02:00"},
		{"2027-07-06T23:59:30+02:00", "2027-07-07T23:58:59+02:00"},
	} {
		office.SetTime(row.clockIn)
		visit := checkInNewVisitor(office, "Visitor "+row.clockIn, nil)

		office.SetTime(row.lastSecondInside)
		assert.False(t, getVisit(office, visit.ID).MissedClockOut, row)
		office.Clock.Advance(time.Second)
		assert.True(t, getVisit(office, visit.ID).MissedClockOut, row)
	}
}

func TestEditClockOut_RequiresTimeBetweenClockInAndNow(t *testing.T) {
	office := startOffice(t)
	visit := checkInNewVisitor(office, "Ada Byron", nil)
	office.SetTime("2027-07-07T07:00:00Z")

	for clockOut, expected := range map[string]string{
		"2027-07-06T06:59:00Z":      "400 clockOut before_clock_in",
		"2027-07-06T07:00:00Z":      "400 clockOut before_clock_in",
		"2027-07-06T08:30:00+02:00": "400 clockOut before_clock_in",
		"2027-07-06T07:00:01Z":      "200",
		"2027-07-07T07:00:00Z":      "200",
		"2027-07-07T07:00:01Z":      "400 clockOut in_future",
	} {
		assert.Equal(t, expected, formatOutcome(patchClockOut(office, visit.ID, clockOut)), clockOut)
	}
}

func TestEditClockOut_ResolvesMissedClockOut(t *testing.T) {
	office := startOffice(t)
	expected := checkInNewVisitor(office, "Ada Byron", nil)
	expected.Status, expected.ClockOut, expected.ClockOutEdited = api.VisitStatusLeft, new(expected.ClockIn.Add(time.Hour)), true
	office.Clock.Advance(24 * time.Hour)

	patchClockOut(office, expected.ID, expected.ClockOut).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, getVisit(office, expected.ID).Visit)
	assert.Zero(t, getDashboard(office).InsideNow)
}

func TestEditClockOut_RecordsEachEdit(t *testing.T) {
	office := startOffice(t)
	visit := checkInNewVisitor(office, "Ada Byron", nil)
	firstTime, secondTime, now := visit.ClockIn.Add(time.Minute), visit.ClockIn.Add(2*time.Minute), visit.ClockIn.Add(time.Hour)
	office.Clock.Advance(time.Hour)

	patchClockOut(office, visit.ID, firstTime).RequireStatus(http.StatusOK)
	patchClockOut(office, visit.ID, secondTime).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.ClockOutEdit{
		{EditedAt: now, EditedByName: "Sara Lind", ClockOut: firstTime},
		{EditedAt: now, EditedByName: "Sara Lind", ClockOut: secondTime, PreviousClockOut: &firstTime},
	}, getVisit(office, visit.ID).ClockOutEdits)
}

func TestEditClockOut_RetryRecordsOneEdit(t *testing.T) {
	office := startOffice(t)
	visit := checkInNewVisitor(office, "Ada Byron", nil)
	office.Clock.Advance(time.Hour)

	for range 2 {
		patchClockOut(office, visit.ID, "2027-07-06T07:30:00.123456789Z").RequireStatus(http.StatusOK)
	}

	assert.Len(t, getVisit(office, visit.ID).ClockOutEdits, 1)
}
