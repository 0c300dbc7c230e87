package contract_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/internal/record"
	"foyer/server/test/harness"
)

func getCheckInDefaults(office harness.Office, visitorID string) api.CheckInDefaults {
	return getBody[api.CheckInDefaults](office.HR, "/visitors/"+visitorID+"/check-in-defaults")
}

func TestCheckIn_StoresVisit(t *testing.T) {
	office := startOffice(t)
	visitor, signaturePath := createVisitor(office, "Ada Byron"), office.HR.UploadSignature()

	visit := checkInVisitor(office, visitor.ID, jsonObject{
		"hostId": office.Employee.User.ID, "department": "Legal", "partySize": 3, "signaturePath": signaturePath, "notes": "Line 1\nLine 2",
	})

	assert.Equal(t, api.Visit{
		ID:               visit.ID,
		VisitorID:        visitor.ID,
		VisitorName:      "Ada Byron",
		Purpose:          "Meeting",
		HostID:           office.Employee.User.ID,
		HostName:         "Daniel Okafor",
		Department:       "Legal",
		PartySize:        3,
		ClockIn:          harness.DefaultStartTime,
		ClockOutDeadline: time.Date(2027, 7, 6, 21, 59, 0, 0, time.UTC),
		Status:           api.VisitStatusInside,
		SignaturePath:    signaturePath,
		Notes:            new("Line 1\nLine 2"),
		CreatedBy:        office.HR.User.ID,
		DayKey:           harness.Today,
	}, getVisit(office, visit.ID).Visit)
}

func TestCheckIn_IgnoresClientTime(t *testing.T) {
	visit := checkInNewVisitor(startOffice(t), "Ada Byron", jsonObject{"clockIn": "2020-01-01T00:00:00Z"})

	assert.Equal(t, harness.DefaultStartTime, visit.ClockIn)
}

func TestCheckIn_UsesOfficeDate(t *testing.T) {
	office := startOfficeWith(t, harness.Options{TimeZone: "Pacific/Auckland", StartTime: time.Date(2027, 1, 11, 20, 30, 0, 0, time.UTC)})

	visit := checkInNewVisitor(office, "Ada Byron", nil)

	assert.Equal(t, "2027-01-12", visit.DayKey)
	assert.Equal(t, 1, getDashboard(office).TodayVisitCount)
}

func TestCheckIn_RejectsInvalidFieldsWithoutCounting(t *testing.T) {
	office := startOffice(t)
	visitor := createVisitor(office, "Ada Byron")
	deactivateUser(office, office.Employee.User.ID)

	for expected, overrides := range map[string]jsonObject{
		"400 visitorId unknown":      {"visitorId": record.NewID()},
		"400 hostId unknown":         {"hostId": record.NewID()},
		"400 hostId inactive":        {"hostId": office.Employee.User.ID},
		"400 purpose required":       {"purpose": " "},
		"400 department required":    {"department": ""},
		"400 partySize too_small":    {"partySize": 0},
		"400 partySize too_large":    {"partySize": 51},
		"400 signaturePath required": {"signaturePath": ""},
		"400 signaturePath unknown":  {"signaturePath": record.NewID() + ".png"},
		"400 noticeId unknown":       {"noticeId": record.NewID()},
		"400 guestId unknown":        {"guestId": record.NewID()},
	} {
		assert.Equal(t, expected, formatOutcome(postVisit(office, visitor.ID, overrides)))
	}
	assert.Zero(t, getDashboard(office).TotalVisits)
	assert.Zero(t, getBody[api.Visitor](office.HR, "/visitors/"+visitor.ID).VisitCount)
}

func TestCheckIn_ReturningVisitorExtendsHistory(t *testing.T) {
	office := startOffice(t)
	first := checkInNewVisitor(office, "Ada Byron", nil)
	checkInNewVisitor(office, "Ben Cole", nil)
	office.Clock.Advance(time.Minute)

	second := checkInVisitor(office, first.VisitorID, nil)

	visitor := getVisit(office, second.ID).Visitor
	assert.Equal(t, 2, visitor.VisitCount)
	assert.Equal(t, second.ClockIn, visitor.LastVisitAt)
	assert.Equal(t, []string{second.ID, first.ID}, listValues(office.HR, "/visitors/"+visitor.ID+"/visits?limit=1", "id"))
}

func TestCheckIn_KeepsEarlierMissedClockOut(t *testing.T) {
	office := startOffice(t)
	first := checkInNewVisitor(office, "Ada Byron", nil)
	office.Clock.Advance(24 * time.Hour)

	second := checkInVisitor(office, first.VisitorID, nil)

	assert.False(t, second.MissedClockOut)
	assert.True(t, getVisit(office, first.ID).MissedClockOut)
}

func TestCheckInDefaults_AreEmptyBeforeFirstVisit(t *testing.T) {
	office := startOffice(t)

	assert.Zero(t, getCheckInDefaults(office, createVisitor(office, "Ada Byron").ID))
}

func TestCheckInDefaults_HoldLastHostAndOpenVisit(t *testing.T) {
	office := startOffice(t)
	openVisit := checkInNewVisitor(office, "Ada Byron", nil)
	lastVisit := checkInVisitor(office, openVisit.VisitorID, jsonObject{"hostId": office.Employee.User.ID, "department": "Legal"})
	clockOutVisit(office, lastVisit.ID)

	assert.Equal(t, api.CheckInDefaults{
		Host:          &api.Person{ID: office.Employee.User.ID, DisplayName: "Daniel Okafor", Department: "Operations", Active: true},
		Department:    new("Legal"),
		InsideVisitID: &openVisit.ID,
	}, getCheckInDefaults(office, openVisit.VisitorID))
}

func TestCheckInDefaults_OmitDeactivatedHost(t *testing.T) {
	office := startOffice(t)
	visit := checkInNewVisitor(office, "Ada Byron", jsonObject{"hostId": office.Employee.User.ID})

	deactivateUser(office, office.Employee.User.ID)

	assert.Nil(t, getCheckInDefaults(office, visit.VisitorID).Host)
}

func TestUpdateVisit_KeepsReplacesAndClearsNotes(t *testing.T) {
	office := startOffice(t)
	visit := checkInNewVisitor(office, "Ada Byron", jsonObject{"notes": "Badge 7"})

	for _, row := range []struct {
		patch    jsonObject
		expected *string
	}{
		{jsonObject{}, new("Badge 7")},
		{jsonObject{"notes": "Badge 9"}, new("Badge 9")},
		{jsonObject{"notes": ""}, nil},
	} {
		patchRecord[api.Visit](office.HR, "/visits/"+visit.ID, row.patch)
		assert.Equal(t, row.expected, getVisit(office, visit.ID).Notes, row.patch)
	}
}
