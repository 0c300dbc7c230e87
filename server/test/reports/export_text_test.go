package reports_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/test/harness"
)

// exportSingleVisit records a visit of a new visitor and returns the export.
func (o testOffice) exportSingleVisit(name, company, phone, notes string) sheet {
	request := harness.BuildVisitorRequest(name, phone)
	request.Company = &company
	o.recordVisit(visitFixture{clockIn: "2027-03-22T10:00:00Z", visitorID: o.HR.CreateVisitor(request).ID, notes: notes})
	return o.downloadSheet("/exports/visits")
}

func TestExportVisits_ScriptsQuotesAndLineBreaksStayInOneRecord(t *testing.T) {
	sheet := startOffice(t).exportSingleVisit("王小雨", `Müller, Söhne "Nord"`, "030 5550199", "First line\nSecond line")

	assert.Equal(t, []string{"王小雨"}, sheet.getColumn("Name"))
	assert.Equal(t, []string{`Müller, Söhne "Nord"`}, sheet.getColumn("Company"))
	assert.Equal(t, []string{"First line\nSecond line"}, sheet.getColumn("Notes"))
}

func TestExportVisits_FormulaAndPhoneNumberStayText(t *testing.T) {
	sheet := startOffice(t).exportSingleVisit("Ben Ode", "=1+1", "+44 7700 900123", "")

	assert.Equal(t, buildTextCell("=1+1"), sheet.getFirstCell("Company"))
	assert.Equal(t, buildTextCell("+44 7700 900123"), sheet.getFirstCell("Phone"))
}

func TestExportVisits_NotesAreStoredVerbatim(t *testing.T) {
	notesByCase := map[string]string{
		"leading zeros":           "007",
		"date":                    "2027-03-22",
		"function call":           "@SUM(A1:A2)",
		"markup":                  "Pike & Rowe <UK> ]]></t>&#xA;",
		"escape sequences":        "a_x000D__x000A_b",
		"escaped escape sequence": "a_x005F_x000D_b",
		"tab and CRLF":            "a\tb\r\nc",
		"longest note":            strings.Repeat("😀", 5000),
	}
	for name, notes := range notesByCase {
		t.Run(name, func(t *testing.T) {
			sheet := startOffice(t).exportSingleVisit("Ben Ode", "", "030 5550199", notes)

			assert.Equal(t, buildTextCell(notes), sheet.getFirstCell("Notes"))
		})
	}
}

func TestExportVisits_CharactersThatXMLForbidsBecomeReplacementCharacters(t *testing.T) {
	sheet := startOffice(t).exportSingleVisit("Ben Ode", "", "030 5550199", "a\x01b\x1Bc\uFFFFd")

	assert.Equal(t, buildTextCell("a\uFFFDb\uFFFDc\uFFFDd"), sheet.getFirstCell("Notes"))
}

func TestExportBookings_FormulaStaysText(t *testing.T) {
	office := startOffice(t)
	request := buildBookingRequest(office.HR.CreateRoom("Atlas", 4, 60), "2027-03-22", 600, 660)
	request.Title = "=1+1"
	office.Employee.CreateBooking(request)

	assert.Equal(t, buildTextCell("=1+1"), office.exportBookings("2027-03-22", "2027-03-22").getFirstCell("Title"))
}
