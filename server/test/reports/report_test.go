package reports_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/test/harness"
)

func (o testOffice) getReport(from, to string) api.Report {
	return harness.DecodeBody[api.Report](o.HR.Get("/reports?from="+from+"&to="+to), http.StatusOK)
}

func buildHourCounts(countsByHour map[int]int) []int {
	return lo.Times(24, func(hour int) int { return countsByHour[hour] })
}

func TestGetReport_DaysEndAtOfficeMidnightAcrossDaylightSavingChange(t *testing.T) {
	office := startOffice(t)
	office.recordArrivals(
		"2027-03-23T23:59:59+01:00",
		"2027-03-24T00:00:00+01:00",
		"2027-03-26T23:59:59+01:00",
		"2027-03-27T00:00:00+01:00",
		"2027-03-28T00:00:00+01:00", "2027-03-28T12:00:00+02:00", "2027-03-28T23:59:59+02:00",
		"2027-03-29T00:00:00+02:00", "2027-03-29T23:59:59+02:00",
		"2027-03-30T00:00:00+02:00",
	)

	report := office.getReport("2027-03-27", "2027-03-29")

	assert.Equal(t, []api.ReportPeriod{
		{From: "2027-03-27", To: "2027-03-27", VisitCount: 1, PreviousVisitCount: 1},
		{From: "2027-03-28", To: "2027-03-28", VisitCount: 3, PreviousVisitCount: 0},
		{From: "2027-03-29", To: "2027-03-29", VisitCount: 2, PreviousVisitCount: 1},
	}, report.Periods)
	assert.Equal(t, 6, report.VisitCount)
	assert.Equal(t, 2, report.PreviousVisitCount)
	assert.Equal(t, []api.LabelCount{{Label: "Meeting", Count: 6}}, report.ByPurpose)
}

func TestGetReport_HoursFollowDaylightSavingChange(t *testing.T) {
	// PostgreSQL also knows CET as an abbreviation, which has no daylight saving time.
	for _, timeZone := range []string{"Europe/Berlin", "CET"} {
		t.Run(timeZone, func(t *testing.T) {
			office := startOfficeIn(t, timeZone)
			office.recordArrivals("2027-03-27T08:30:00Z", "2027-03-28T00:59:59Z", "2027-03-28T01:00:00Z", "2027-03-29T07:30:00Z")

			report := office.getReport("2027-03-27", "2027-03-29")

			assert.Equal(t, buildHourCounts(map[int]int{1: 1, 3: 1, 9: 2}), report.ByHour)
		})
	}
}

func TestGetReport_HoursFollowFractionalUTCOffset(t *testing.T) {
	office := startOfficeIn(t, "Asia/Kathmandu")
	office.recordArrivals("2027-03-22T09:59:59+05:45", "2027-03-22T10:00:00+05:45")

	assert.Equal(t, buildHourCounts(map[int]int{9: 1, 10: 1}), office.getReport("2027-03-22", "2027-03-22").ByHour)
}

func TestGetReport_MedianUsesElapsedTimeAcrossDaylightSavingChange(t *testing.T) {
	office := startOffice(t)
	office.recordVisit(visitFixture{clockIn: "2027-03-28T01:30:00+01:00", clockOut: "2027-03-28T03:15:00+02:00"})

	assert.Equal(t, new(45.0), office.getReport("2027-03-27", "2027-03-29").MedianDurationMinutes)
}

func TestGetReport_MedianAveragesTheMiddleTwoCompletedVisits(t *testing.T) {
	office := startOffice(t)
	office.recordVisit(visitFixture{clockIn: "2027-03-27T08:00:00Z", clockOut: "2027-03-27T16:00:00Z"})
	office.recordVisit(visitFixture{clockIn: "2027-03-28T08:00:00Z", clockOut: "2027-03-28T08:20:00Z"})
	office.recordVisit(visitFixture{clockIn: "2027-03-28T09:00:00Z", clockOut: "2027-03-28T09:05:00Z"})
	office.recordVisit(visitFixture{clockIn: "2027-03-29T08:00:00Z", clockOut: "2027-03-29T08:45:00Z"})
	office.recordArrivals("2027-03-29T10:00:00Z")

	assert.Equal(t, new(32.5), office.getReport("2027-03-27", "2027-03-29").MedianDurationMinutes)
}

func TestGetReport_MedianIsAbsentWithoutClockOut(t *testing.T) {
	office := startOffice(t)
	office.recordArrivals("2027-03-22T10:00:00Z")

	assert.Nil(t, office.getReport("2027-03-22", "2027-03-22").MedianDurationMinutes)
}

func TestGetReport_FreeTextPurposesCountAsOther(t *testing.T) {
	office := startOffice(t)
	for _, purpose := range []string{"Meeting", "Fire drill", "Delivery", "Audit"} {
		office.recordVisit(visitFixture{clockIn: "2027-03-22T10:00:00Z", purpose: purpose})
	}

	expected := []api.LabelCount{{Label: "Other", Count: 2}, {Label: "Delivery", Count: 1}, {Label: "Meeting", Count: 1}}
	assert.Equal(t, expected, office.getReport("2027-03-22", "2027-03-22").ByPurpose)
}

func TestGetReport_RenamedPurposeKeepsItsVisits(t *testing.T) {
	office := startOffice(t)
	office.recordVisit(visitFixture{clockIn: "2027-03-22T10:00:00Z", purpose: "Meeting"})
	office.renameMeetingPurpose("Appointment")
	office.recordVisit(visitFixture{clockIn: "2027-03-22T11:00:00Z", purpose: "Appointment"})

	assert.Equal(t, []api.LabelCount{{Label: "Appointment", Count: 2}}, office.getReport("2027-03-22", "2027-03-22").ByPurpose)
}

func TestGetReport_DepartmentsAreOrderedByCountThenName(t *testing.T) {
	office := startOffice(t)
	for _, department := range []string{"Legal", "Sales", "Finance", "Sales"} {
		office.recordVisit(visitFixture{clockIn: "2027-03-22T10:00:00Z", department: department})
	}

	expected := []api.LabelCount{{Label: "Sales", Count: 2}, {Label: "Finance", Count: 1}, {Label: "Legal", Count: 1}}
	assert.Equal(t, expected, office.getReport("2027-03-22", "2027-03-22").ByDepartment)
}

func TestGetReport_LongRangeHasCalendarMonths(t *testing.T) {
	office := startOffice(t)
	office.recordArrivals("2027-03-24T12:00:00+01:00", "2027-03-31T23:59:59+02:00", "2027-04-01T00:00:00+02:00", "2027-04-02T12:00:00+02:00")

	assert.Equal(t, []api.ReportPeriod{
		{From: "2027-03-25", To: "2027-03-31", VisitCount: 1},
		{From: "2027-04-01", To: "2027-04-30", VisitCount: 2},
		{From: "2027-05-01", To: "2027-05-28", PreviousVisitCount: 1},
	}, office.getReport("2027-03-25", "2027-05-28").Periods)
}

func TestGetReport_GranularityChangesAfter62Days(t *testing.T) {
	office := startOffice(t)

	assert.Equal(t, api.GranularityDay, office.getReport("2026-12-01", "2027-01-31").Granularity)
	assert.Equal(t, api.GranularityMonth, office.getReport("2026-12-01", "2027-02-01").Granularity)
}

func TestGetReport_EmptyRangeHasZeroCounts(t *testing.T) {
	office := startOffice(t)

	assert.Equal(t, api.Report{
		From:         "2027-03-01",
		To:           "2027-03-01",
		Granularity:  api.GranularityDay,
		Periods:      []api.ReportPeriod{{From: "2027-03-01", To: "2027-03-01"}},
		ByPurpose:    []api.LabelCount{},
		ByDepartment: []api.LabelCount{},
		ByHour:       buildHourCounts(nil),
		Rooms:        []api.RoomUsage{},
	}, office.getReport("2027-03-01", "2027-03-01"))
}

func TestGetReport_RangeIsLimitedTo1096Days(t *testing.T) {
	office := startOffice(t)

	office.HR.Get("/reports?from=2024-01-01&to=2026-12-31").RequireStatus(http.StatusOK)
	office.HR.Get("/reports?from=2024-01-01&to=2027-01-01").RequireFieldError("to", api.FieldErrorCodeRangeTooLong)
}
