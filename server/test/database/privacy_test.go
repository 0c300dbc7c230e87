package database_test

import (
	"net/http"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/internal/search"
	"foyer/server/test/harness"
)

type person struct {
	name, phone, email, company, idNumber, purpose, notes string
}

var samplePeople = []person{
	{"Meera Iyer", "+44 7700 900123", "meera@northwind.example", "Northwind", "PX918273QZKW", "Annual audit", "Uses a wheelchair"},
	{"Jonas Berg", "+46 70 174 0605", "jonas@aero.example", "Aero Cooling", "NL564738WXYV", "Boiler survey", "Left an umbrella"},
}

// listStoredDetails returns the person's values in the forms that the database stores.
func (p person) listStoredDetails() []string {
	return []string{p.name, p.phone, search.NormalizePhone(p.phone), p.email, p.company, p.idNumber[len(p.idNumber)-4:], p.purpose, p.notes}
}

// checkInGuest invites the person to a weekly series, checks them in for its first date and returns their visitor ID.
func checkInGuest(office harness.Office, guest person) string {
	booking := harness.BuildBookingRequest(office.HR.CreateRoom("Room "+guest.name[:1], 4, 60).ID, 600, 660)
	booking.Guests = &[]api.GuestInput{{Name: guest.name, Phone: &guest.phone, Email: &guest.email, Company: &guest.company}}
	response := office.Employee.Post("/booking-series", api.CreateSeriesRequest{Booking: booking, Frequency: api.FrequencyWeekly, UntilDate: "2027-07-13"})
	series := harness.DecodeBody[api.CreateSeries201JSONResponse](response, http.StatusCreated)

	visitor := harness.BuildVisitorRequest(guest.name, guest.phone)
	visitor.Email, visitor.Company, visitor.IDNumber, visitor.IDPhotoPath = &guest.email, &guest.company, guest.idNumber, new(office.HR.UploadSignature())
	visit := office.HR.BuildVisitRequest(office.HR.CreateVisitor(visitor).ID)
	visit.Purpose, visit.Notes, visit.GuestID = guest.purpose, &guest.notes, &series.FirstBooking.Guests[0].ID
	return office.HR.CreateVisit(visit).VisitorID
}

func anonymizeVisitor(office harness.Office, visitorID string) {
	office.HR.Post("/visitors/"+visitorID+"/anonymize", nil).RequireStatus(http.StatusOK)
}

// findValues returns the values that text contains in any letter case.
func findValues(text string, values ...string) []string {
	return lo.Filter(values, func(value string, _ int) bool { return strings.Contains(strings.ToLower(text), strings.ToLower(value)) })
}

func TestPrivacy_DatabaseHoldsOnlyMaskedIDNumber(t *testing.T) {
	office := startOffice(t)

	checkInGuest(office, samplePeople[0])

	assert.Equal(t, []string{"••••QZKW"}, findValues(dumpRows(t, office.Database), "PX918273", "••••QZKW"))
}

func TestPrivacy_LogHoldsNoPersonalData(t *testing.T) {
	office := startOffice(t)
	guest := samplePeople[0]
	duplicate := harness.BuildVisitorRequest(guest.name, guest.phone)
	duplicate.IDNumber = guest.idNumber

	checkInGuest(office, guest)
	office.HR.Get("/visitors?" + url.Values{"q": {guest.company}}.Encode()).RequireStatus(http.StatusOK)
	office.HR.Get("/visitors?phone=" + search.NormalizePhone(guest.phone)).RequireStatus(http.StatusOK)
	office.HR.Post("/visitors", duplicate).RequireStatus(http.StatusConflict)
	office.NewClient().Post("/auth/login", api.LoginRequest{Email: guest.email, Password: harness.Password}).RequireStatus(http.StatusUnauthorized)

	log := office.ReadLog()
	require.Contains(t, log, `"route":"/visitors"`)
	assert.Empty(t, findValues(log, guest.listStoredDetails()...))
	assert.Empty(t, findValues(log, guest.idNumber, office.HR.User.Email, office.HR.User.DisplayName, harness.Password))
}

func TestPrivacy_LoggedDatabaseErrorHoldsNoRowValues(t *testing.T) {
	t.Parallel()
	office := harness.StartServer(t, harness.Options{Database: new(harness.CreateMigratedDatabase(t))}).CreateOffice()
	guest := samplePeople[0]
	_, err := harness.ConnectDatabase(t, office.Database).Exec(t.Context(), "ALTER TABLE visitors ADD CONSTRAINT reject_all CHECK (false)")
	require.NoError(t, err)

	office.HR.Post("/visitors", harness.BuildVisitorRequest(guest.name, guest.phone)).RequireStatus(http.StatusInternalServerError)

	require.Contains(t, office.ReadLog(), "reject_all")
	assert.Empty(t, findValues(office.ReadLog(), guest.listStoredDetails()...))
}

func TestAnonymize_NoTableHoldsDetails(t *testing.T) {
	office := startOffice(t)
	firstID, secondID := checkInGuest(office, samplePeople[0]), checkInGuest(office, samplePeople[1])
	details := append(samplePeople[0].listStoredDetails(), samplePeople[1].listStoredDetails()...)
	require.Equal(t, details, findValues(dumpRows(t, office.Database), details...))

	anonymizeVisitor(office, firstID)
	anonymizeVisitor(office, secondID)

	assert.Empty(t, findValues(dumpRows(t, office.Database), details...))
}

func TestAnonymize_DeletesImageFiles(t *testing.T) {
	office := startOffice(t)
	visitorID := checkInGuest(office, samplePeople[0])
	require.Len(t, lo.Must(os.ReadDir(office.UploadDirectory)), 2)

	anonymizeVisitor(office, visitorID)

	assert.Empty(t, lo.Must(os.ReadDir(office.UploadDirectory)))
}
