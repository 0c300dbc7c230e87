package contract_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/test/harness"
)

func TestCreateVisitor_StoresDetailsVerbatim(t *testing.T) {
	office := startOffice(t)
	request := harness.BuildVisitorRequest("O'Dalaigh", visitorPhone)
	request.Company, request.Email = new("Pike & Rowe <UK>"), new("od@pike.example")

	visitorID := office.HR.CreateVisitor(request).ID

	assert.Equal(t, api.Visitor{
		ID:             visitorID,
		Name:           "O'Dalaigh",
		Phone:          visitorPhone,
		PhoneNorm:      "447700900123",
		Email:          request.Email,
		Company:        request.Company,
		IDType:         api.IDTypePassport,
		IDNumberMasked: "••••4821",
		LastVisitAt:    harness.DefaultStartTime,
		CreatedBy:      office.HR.User.ID,
	}, getBody[api.Visitor](office.HR, "/visitors/"+visitorID))
}

func TestCreateVisitor_ValidatesFields(t *testing.T) {
	office := startOffice(t)

	for _, row := range []struct{ field, value, expected string }{
		{"name", " \t", "400 name required"},
		{"phone", "", "400 phone required"},
		{"phone", "123 456", "400 phone invalid_phone"},
		{"phone", "1234567890123456", "400 phone invalid_phone"},
		{"phone", "call 1234567", "400 phone invalid_phone"},
		{"phone", "123-4567", "201"},
		{"phone", "+1 (234) 567.890/12345", "201"},
		{"email", "ada@", "400 email invalid_email"},
		{"idType", "library_card", "400 idType invalid"},
		{"idNumber", "", "400 idNumber required"},
		{"idPhotoPath", "missing.jpg", "400 idPhotoPath unknown"},
		{"email", "", "201"},
	} {
		request := overrideFields(harness.BuildVisitorRequest("Ada Byron", visitorPhone), jsonObject{row.field: row.value})
		assert.Equal(t, row.expected, formatOutcome(office.HR.Post("/visitors", request)), row)
	}
}

func TestCreateVisitor_RejectsStoredPhone(t *testing.T) {
	office := startOffice(t)
	createVisitor(office, "Ada Byron")

	response := office.HR.Post("/visitors", harness.BuildVisitorRequest("Ben Cole", "44-7700-900123"))

	response.RequireProblem(http.StatusConflict, api.ProblemCodePhoneInUse)
}

func TestCreateVisitor_SharedPhoneAddsSecondVisitor(t *testing.T) {
	office := startOffice(t)

	first, second := createVisitor(office, "Ada Byron"), createVisitor(office, "Ben Cole")

	assert.Equal(t, []api.Visitor{second, first}, getBody[api.VisitorPage](office.HR, "/visitors?phone=447700900123").Items)
}

func TestCreateVisitor_SharedPhoneRejectsSameName(t *testing.T) {
	office := startOffice(t)
	createVisitor(office, "Inés Díaz")
	request := overrideFields(harness.BuildVisitorRequest("INES  DIAZ", visitorPhone), jsonObject{"allowSharedPhone": true})

	office.HR.Post("/visitors", request).RequireProblem(http.StatusConflict, api.ProblemCodeVisitorExists)
}

func TestUpdateVisitor_ChangesOnlySentFields(t *testing.T) {
	office := startOffice(t)
	createVisitor(office, "Ben Cole")
	expected := createVisitor(office, "Ada Byron")
	expected.IDNumberMasked = "••••7654"

	patchRecord[api.Visitor](office.HR, "/visitors/"+expected.ID, jsonObject{"idNumber": "AB987654"})

	assert.Equal(t, expected, getBody[api.Visitor](office.HR, "/visitors/"+expected.ID))
}

func TestUpdateVisitor_EmptyStringClearsOptionalFields(t *testing.T) {
	office := startOffice(t)
	original := createVisitor(office, "Ada Byron")
	path := "/visitors/" + original.ID
	patchRecord[api.Visitor](office.HR, path, jsonObject{"email": "ada@pike.example", "company": "Pike", "idPhotoPath": office.HR.UploadSignature()})

	patchRecord[api.Visitor](office.HR, path, jsonObject{"email": "", "company": "", "idPhotoPath": ""})

	assert.Equal(t, original, getBody[api.Visitor](office.HR, path))
}

func TestUpdateVisitor_UpdatesVisits(t *testing.T) {
	office := startOffice(t)
	visit := checkInNewVisitor(office, "Ada Biron", nil)

	patchRecord[api.Visitor](office.HR, "/visitors/"+visit.VisitorID, jsonObject{"name": "Ada Byron", "company": "Pike"})

	updated := getVisit(office, visit.ID)
	assert.Equal(t, "Ada Byron", updated.VisitorName)
	assert.Equal(t, new("Pike"), updated.VisitorCompany)
}

func TestUpdateVisitor_AppliesDuplicateRules(t *testing.T) {
	office := startOffice(t)
	createVisitor(office, "Ada Byron")
	path := "/visitors/" + office.HR.CreateVisitor(harness.BuildVisitorRequest("Ben Cole", "030 1234567")).ID

	assert.Equal(t, "409 phone_in_use", formatOutcome(office.HR.Patch(path, jsonObject{"phone": visitorPhone})))
	assert.Equal(t, "200", formatOutcome(office.HR.Patch(path, jsonObject{"phone": visitorPhone, "allowSharedPhone": true})))
	assert.Equal(t, "409 visitor_exists", formatOutcome(office.HR.Patch(path, jsonObject{"name": "ada byron"})))
}

func TestVisitors_LogHoldsNoPersonalData(t *testing.T) {
	office := startOffice(t)
	request := harness.BuildVisitorRequest("Ada Byron", visitorPhone)

	checkInVisitor(office, office.HR.CreateVisitor(request).ID, nil)
	office.HR.Get("/visitors?q=Byron").RequireStatus(http.StatusOK)
	office.HR.Post("/visitors", request).RequireStatus(http.StatusConflict)

	logText := office.ReadLog()
	require.Contains(t, logText, "/visitors")
	for _, value := range []string{request.IDNumber, "Byron", visitorPhone, office.HR.User.Email, harness.Password} {
		assert.NotContains(t, logText, value)
	}
}
