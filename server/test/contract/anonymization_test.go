package contract_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/test/harness"
)

func anonymizeVisitor(hr harness.Client, visitorID string) api.Visitor {
	return postAction[api.Visitor](hr, "/visitors/"+visitorID+"/anonymize")
}

func TestAnonymize_ClearsVisitorAndRecordsAuthor(t *testing.T) {
	office := startOffice(t)
	visit := checkInNewVisitor(office, "Ada Byron", nil)
	details := jsonObject{"email": "ada@pike.example", "company": "Pike", "idPhotoPath": office.HR.UploadSignature()}
	patchRecord[api.Visitor](office.HR, "/visitors/"+visit.VisitorID, details)
	office.Clock.Advance(time.Minute)

	anonymizeVisitor(office.HR, visit.VisitorID)

	assert.Equal(t, api.Visitor{
		ID:               visit.VisitorID,
		IDType:           api.IDTypeOther,
		VisitCount:       1,
		LastVisitAt:      visit.ClockIn,
		CreatedBy:        office.HR.User.ID,
		AnonymizedAt:     new(visit.ClockIn.Add(time.Minute)),
		AnonymizedByName: new("Sara Lind"),
	}, getVisit(office, visit.ID).Visitor)
}

func TestAnonymize_ClearsPersonalDataOfVisits(t *testing.T) {
	office := startOffice(t)

	for purpose, expectedPurpose := range map[string]string{"Interview": "Interview", "Ada's hearing": "Other"} {
		expected := checkInNewVisitor(office, "Ada Byron", jsonObject{"purpose": purpose, "notes": "Uses a wheelchair"})
		expected.VisitorName, expected.Notes, expected.SignaturePath, expected.Purpose = "", nil, "", expectedPurpose
		patchRecord[api.Visitor](office.HR, "/visitors/"+expected.VisitorID, jsonObject{"company": "Pike"})

		anonymizeVisitor(office.HR, expected.VisitorID)

		assert.Equal(t, expected, getVisit(office, expected.ID).Visit)
	}
}

func TestAnonymize_DeletesOnlyImagesOfVisitor(t *testing.T) {
	office := startOffice(t)
	otherVisit, visit := checkInNewVisitor(office, "Ben Cole", nil), checkInNewVisitor(office, "Ada Byron", nil)
	checkInVisitor(office, visit.VisitorID, nil)
	patchRecord[api.Visitor](office.HR, "/visitors/"+visit.VisitorID, jsonObject{"idPhotoPath": office.HR.UploadSignature()})

	anonymizeVisitor(office.HR, visit.VisitorID)

	assert.Equal(t, []string{otherVisit.SignaturePath}, listStoredFiles(office))
}

func TestAnonymize_RemovesVisitorsFromSearchAndLookup(t *testing.T) {
	office := startOffice(t)
	createVisitor(office, "Cleo Byron")

	anonymizeVisitor(office.HR, createVisitor(office, "Ada Byron").ID)
	anonymizeVisitor(office.HR, createVisitor(office, "Ben Byron").ID)

	for _, path := range []string{"/visitors", "/visitors?q=byron", "/visitors?phone=447700900123"} {
		assert.Equal(t, []string{"Cleo Byron"}, listValues(office.HR, path, "name"), path)
	}
}

func TestAnonymize_KeepsCounters(t *testing.T) {
	office := startOffice(t)

	anonymizeVisitor(office.HR, checkInNewVisitor(office, "Ada Byron", nil).VisitorID)
	anonymizeVisitor(office.HR, checkInNewVisitor(office, "Ben Cole", nil).VisitorID)

	dashboard := getDashboard(office)
	assert.Equal(t, []int{2, 2, 2}, []int{dashboard.TotalVisits, dashboard.TodayVisitCount, dashboard.InsideNow})
}

func TestAnonymize_ClearsLinkedGuestOnEverySeriesDate(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	series := createSeries(office.Employee, buildWeeklySeries(buildBooking(room, guestFields), "2027-07-13"))

	anonymizeVisitor(office.HR, checkInGuest(office, series.FirstBooking).VisitorID)

	meetings := getBody[api.BookingPage](office.Employee, "/bookings/mine").Items
	require.Len(t, meetings, 2)
	for _, meeting := range meetings {
		guest := meeting.Guests[0]
		assert.Equal(t, api.Guest{ID: guest.ID, ArrivedAt: guest.ArrivedAt}, guest, meeting.Date)
	}
}

func TestAnonymize_MeetingEditCannotRestoreGuest(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, guestFields)
	anonymizeVisitor(office.HR, checkInGuest(office, meeting).VisitorID)

	updateBooking(office.Employee, meeting.ID, jsonObject{"title": "Renamed", "guests": meeting.Guests})

	assert.Empty(t, getBooking(office.Employee, meeting.ID).Guests[0].Name)
}

func TestAnonymize_BlocksEditAndCheckIn(t *testing.T) {
	office := startOffice(t)

	visitor := anonymizeVisitor(office.HR, createVisitor(office, "Ada Byron").ID)

	assert.Equal(t, "409 visitor_anonymized", formatOutcome(office.HR.Patch("/visitors/"+visitor.ID, jsonObject{"name": "Ada"})))
	assert.Equal(t, "409 visitor_anonymized", formatOutcome(postVisit(office, visitor.ID, nil)))
}

func TestAnonymize_RepeatKeepsFirstAuthor(t *testing.T) {
	office := startOffice(t)
	first := anonymizeVisitor(office.HR, createVisitor(office, "Ada Byron").ID)
	office.Clock.Advance(time.Minute)

	assert.Equal(t, first, anonymizeVisitor(office.CreateUser("Mei Tan", account.RoleHR), first.ID))
}

func TestAnonymize_RaisesDashboardCount(t *testing.T) {
	office := startOffice(t)
	visit := checkInNewVisitor(office, "Ada Byron", nil)

	anonymizeVisitor(office.HR, visit.VisitorID)

	assert.Equal(t, 1, getDashboard(office).AnonymizedVisitorCount)
}
