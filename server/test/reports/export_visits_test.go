package reports_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/test/harness"
)

func TestExportVisits_RecordHasEveryField(t *testing.T) {
	office := startOffice(t)
	request := harness.BuildVisitorRequest("Ben Ode", "030 5550199")
	request.Company, request.Email = new("Northwind"), new("ben@northwind.example")
	visit := office.recordVisit(visitFixture{
		clockIn:    "2027-03-22T09:05:00+01:00",
		clockOut:   "2027-03-22T17:00:00+01:00",
		visitorID:  office.HR.CreateVisitor(request).ID,
		purpose:    "Interview",
		department: "Legal",
		notes:      "Badge 12",
	})
	office.HR.Patch("/visits/"+visit.ID+"/clock-out", api.EditClockOutRequest{ClockOut: visit.ClockIn.Add(time.Hour)}).RequireStatus(http.StatusOK)

	assert.Equal(t, []map[string]string{{
		"Clock-in":         "2027-03-22 09:05",
		"Clock-out":        "2027-03-22 10:05",
		"Status":           "Left",
		"Name":             "Ben Ode",
		"Company":          "Northwind",
		"Phone":            "030 5550199",
		"Email":            "ben@northwind.example",
		"Purpose":          "Interview",
		"Host":             "Sara Lind",
		"Department":       "Legal",
		"Party size":       "1",
		"ID type":          "Passport",
		"ID number":        "••••4821",
		"Clock-out edited": "Yes",
		"Notes":            "Badge 12",
	}}, office.downloadSheet("/exports/visits").records)
}

func TestExportVisits_TimesAreDateCellsInOfficeTime(t *testing.T) {
	office := startOffice(t)
	office.recordVisit(visitFixture{clockIn: "2027-03-28T01:30:00+01:00", clockOut: "2027-03-28T12:00:00+02:00"})

	sheet := office.downloadSheet("/exports/visits")

	// A date cell holds the days since 1899-12-30.
	assert.Equal(t, buildNumberCell("46474.0625"), sheet.getFirstCell("Clock-in"))
	assert.Equal(t, buildNumberCell("46474.5"), sheet.getFirstCell("Clock-out"))
}

func TestExportVisits_MissingValuesAreBlankCells(t *testing.T) {
	office := startOffice(t)
	office.recordArrivals("2027-03-22T10:00:00Z")

	sheet := office.downloadSheet("/exports/visits")

	assert.Zero(t, sheet.getFirstCell("Clock-out"))
	assert.Zero(t, sheet.getFirstCell("Company"))
}

func TestExportVisits_StatusSeparatesMissedClockOuts(t *testing.T) {
	office := startOffice(t)
	office.recordArrivals("2027-03-22T10:00:00Z", "2027-03-23T10:00:00Z")

	assert.Equal(t, []string{"Inside", "Missed clock-out"}, office.downloadSheet("/exports/visits").getColumn("Status"))
}

func TestExportVisits_FiltersSelectRowsNewestFirst(t *testing.T) {
	office := startOffice(t)
	office.recordVisit(visitFixture{notes: "first", clockIn: "2027-03-22T10:00:00Z", purpose: "Audit"})
	office.recordVisit(visitFixture{notes: "second", clockIn: "2027-03-23T10:00:00Z", clockOut: "2027-03-23T11:00:00Z"})
	office.recordVisit(visitFixture{notes: "third", clockIn: "2027-03-24T10:00:00Z"})
	expectedNotesByQuery := map[string][]string{
		"":                              {"third", "second", "first"},
		"filter=inside":                 {"third", "first"},
		"filter=today":                  {"third"},
		"filter=missed":                 {"first"},
		"purpose=Meeting":               {"third", "second"},
		"purpose=Other":                 {"first"},
		"from=2027-03-23&to=2027-03-23": {"second"},
		"filter=today&purpose=Other":    {},
	}

	for query, expected := range expectedNotesByQuery {
		assert.Equal(t, expected, office.downloadSheet("/exports/visits?"+query).getColumn("Notes"), query)
	}
}

func TestExportVisits_RenamedPurposeHasItsCurrentLabel(t *testing.T) {
	office := startOffice(t)
	office.recordArrivals("2027-03-22T10:00:00Z")
	office.renameMeetingPurpose("Appointment")

	assert.Equal(t, []string{"Appointment"}, office.downloadSheet("/exports/visits").getColumn("Purpose"))
}

func TestExportVisits_AnonymizedVisitorHasNoDetails(t *testing.T) {
	office := startOffice(t)
	office.recordVisit(visitFixture{clockIn: "2027-03-22T10:00:00+01:00", purpose: "Mia's farewell", notes: "Call Mia"})
	office.HR.Post("/visitors/"+office.visitor.ID+"/anonymize", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []map[string]string{{
		"Clock-in":         "2027-03-22 10:00",
		"Status":           "Inside",
		"Name":             "Anonymized visitor",
		"Purpose":          "Other",
		"Host":             "Sara Lind",
		"Department":       "Operations",
		"Party size":       "1",
		"ID type":          "Other",
		"Clock-out edited": "No",
	}}, office.downloadSheet("/exports/visits").records)
}

func TestExportVisits_ResponseIsAttachmentOfKnownLength(t *testing.T) {
	response := startOffice(t).HR.Get("/exports/visits")

	assert.Equal(t, "attachment; filename=visits.xlsx", response.Header.Get("Content-Disposition"))
	assert.Equal(t, strconv.Itoa(len(response.Body)), response.Header.Get("Content-Length"))
}
