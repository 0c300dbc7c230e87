package mail_test

import (
	"html"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestArrival_HostGetsOnlyNameCompanyAndPartySize(t *testing.T) {
	office := startOffice(t)
	request := office.buildVisitRequest("Meera Iyer", "Northwind")
	request.PartySize, request.Purpose, request.Notes = 3, "Interview", new("Needs a badge")
	office.HR.CreateVisit(request)

	emails := office.flushMail()

	require.Equal(t, []string{employeeEmail}, emails.listRecipients())
	assert.Equal(t, `Meera Iyer has arrived

Your visitor has checked in at reception.

Visitor: Meera Iyer
Company: Northwind
Party size: 3 people

Sent by Foyer.
`, emails[0].text)
	assert.NotRegexp(t, "Interview|Needs a badge|900123|4821", emails[0].joinParts())
}

func TestArrival_SpecialCharactersStayText(t *testing.T) {
	office := startOffice(t)
	office.HR.CreateVisit(office.buildVisitRequest("O'Dalaigh", "Pike & Rowe <UK>"))

	email := office.flushMail().getEmail(t, employeeEmail)

	assert.Equal(t, "O'Dalaigh has arrived", email.subject)
	assert.Contains(t, email.text, "Visitor: O'Dalaigh\nCompany: Pike & Rowe <UK>")
	assert.NotContains(t, email.html, "<UK>")
	assert.Contains(t, html.UnescapeString(email.html), "Pike & Rowe <UK>")
}

func TestArrival_LineBreakInNameKeepsSubjectOnOneLine(t *testing.T) {
	office := startOffice(t)
	office.checkInVisitor("王小雨\r\nNote: second line")

	email := office.flushMail().getEmail(t, employeeEmail)

	assert.Equal(t, "王小雨 Note: second line has arrived", email.subject)
	assert.False(t, email.header.Has("Note"))
}

func TestArrival_VisitorAnonymizedBeforeSendingIsNotAnnounced(t *testing.T) {
	office := startOffice(t)
	visit := office.checkInVisitor("Meera Iyer")

	office.runBeforeSending(func() { office.anonymizeVisitor(visit.VisitorID) })

	assert.Empty(t, office.flushMail())
}

func TestArrival_HostDeactivatedBeforeSendingGetsNothing(t *testing.T) {
	office := startOffice(t)
	office.checkInVisitor("Meera Iyer")

	office.runBeforeSending(func() { office.deactivateUser(office.Employee.User.ID) })

	assert.Empty(t, office.flushMail())
}

func TestArrival_IsDroppedAfterAnHour(t *testing.T) {
	office := startOffice(t)
	office.checkInVisitor("Meera Iyer")

	office.runBeforeSending(func() { office.SetTime("2027-07-06T08:00:00Z") })

	assert.Empty(t, office.flushMail())
}
