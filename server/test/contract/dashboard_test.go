package contract_test

import (
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/server/api"
)

func TestDashboard_StartsEmpty(t *testing.T) {
	assert.Equal(t, api.Dashboard{RecentVisits: []api.Visit{}}, getDashboard(startOffice(t)))
}

func TestDashboard_CountsCheckIn(t *testing.T) {
	office := startOffice(t)

	visit := checkInNewVisitor(office, "Ada Byron", jsonObject{"partySize": 50})

	assert.Equal(t, api.Dashboard{TotalVisits: 1, TodayVisitCount: 1, InsideNow: 1, RecentVisits: []api.Visit{visit}}, getDashboard(office))
}

func TestDashboard_CountsClockOut(t *testing.T) {
	office := startOffice(t)

	visit := clockOutVisit(office, checkInNewVisitor(office, "Ada Byron", nil).ID)

	assert.Equal(t, api.Dashboard{TotalVisits: 1, TodayVisitCount: 1, RecentVisits: []api.Visit{visit}}, getDashboard(office))
}

func TestDashboard_ResetsDailyCountsAtOfficeMidnight(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	bookRoom(office.Employee, room, nil)
	visit := checkInNewVisitor(office, "Ada Byron", nil)
	visit.MissedClockOut = true

	office.SetTime("2027-07-07T00:00:00+02:00")

	assert.Equal(t, api.Dashboard{TotalVisits: 1, InsideNow: 1, MissedClockOutCount: 1, RecentVisits: []api.Visit{visit}}, getDashboard(office))
}

func TestDashboard_ListsTenMostRecentVisits(t *testing.T) {
	office := startOffice(t)
	visitor := createVisitor(office, "Ada Byron")

	visits := lo.Times(11, func(int) api.Visit { return checkInVisitor(office, visitor.ID, nil) })

	slices.Reverse(visits)
	assert.Equal(t, visits[:10], getDashboard(office).RecentVisits)
}

func TestDashboard_CountsUncancelledMeetingsOfToday(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	cancelBooking(office.Employee, bookRoom(office.Employee, room, nil).ID)
	bookRoom(office.Employee, room, nil)
	bookRoom(office.Employee, room, jsonObject{"date": tomorrow})

	assert.Equal(t, 1, getDashboard(office).TodayMeetingCount)
}
