package contract_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/test/harness"
)

func TestCreateUser_StoresNormalizedDetails(t *testing.T) {
	office := startOffice(t)
	request := overrideFields(newUserRequest, jsonObject{"email": " Mei.Tan@Foyer.example ", "displayName": " Mei Tan "})

	userID := harness.DecodeBody[api.User](office.HR.Post("/users", request), http.StatusCreated).ID

	assert.Equal(t, api.User{
		ID:          userID,
		Email:       "mei.tan@foyer.example",
		DisplayName: "Mei Tan",
		Role:        api.RoleEmployee,
		Department:  "Design",
		Active:      true,
		CreatedAt:   harness.DefaultStartTime,
	}, getBody[api.User](office.HR, "/users/"+userID))
}

func TestCreateUser_ValidatesFields(t *testing.T) {
	office := startOffice(t)

	for expected, overrides := range map[string]jsonObject{
		"400 email duplicate":      {"email": "SARA.LIND@foyer.example"},
		"400 email invalid_email":  {"email": "mei.tan"},
		"400 displayName required": {"displayName": "  "},
		"400 role invalid":         {"role": "system"},
	} {
		assert.Equal(t, expected, formatOutcome(office.HR.Post("/users", overrideFields(newUserRequest, overrides))))
	}
}

func TestUpdateUser_ChangesOnlySentFields(t *testing.T) {
	office := startOffice(t)
	expected := office.Employee.User
	expected.Department = "Finance"

	patchRecord[api.User](office.HR, "/users/"+expected.ID, jsonObject{"department": "Finance"})

	assert.Equal(t, expected, getBody[api.User](office.HR, "/users/"+expected.ID))
}

func TestUpdateUser_KeepsLastActiveHRUser(t *testing.T) {
	office := startOffice(t)
	deactivateUser(office, office.CreateUser("Mei Tan", account.RoleHR).User.ID)

	for _, patch := range []jsonObject{{"role": "employee"}, {"active": false}} {
		assert.Equal(t, "409 last_hr_user", formatOutcome(office.HR.Patch("/users/"+office.HR.User.ID, patch)), patch)
	}
}

func TestUpdateUser_ReactivationRestoresSignIn(t *testing.T) {
	office := startOffice(t)
	deactivateUser(office, office.Employee.User.ID)

	patchRecord[api.User](office.HR, "/users/"+office.Employee.User.ID, jsonObject{"active": true})

	postSignIn(office.NewClient(), office.Employee.User.Email, harness.Password).RequireStatus(http.StatusOK)
}

func TestUpdateUser_RecordsKeepNameOfDeactivatedUser(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	userID := office.Employee.User.ID
	visit := checkInNewVisitor(office, "Ada Byron", jsonObject{"hostId": userID})
	bookRoom(office.Employee, room, nil)

	deactivateUser(office, userID)

	assert.Equal(t, "Daniel Okafor", getVisit(office, visit.ID).HostName)
	assert.Equal(t, []string{"Daniel Okafor"}, listValues(office.HR, "/users/"+userID+"/bookings", "organizerName"))
}

func TestUpdateUser_MeetingsShowCorrectedName(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	meeting := bookRoom(office.Employee, room, nil)

	patchRecord[api.User](office.HR, "/users/"+office.Employee.User.ID, jsonObject{"displayName": "Dan Okafor"})

	assert.Equal(t, "Dan Okafor", getBooking(office.HR, meeting.ID).OrganizerName)
}

func TestListUsers_IncludesInactiveOnlyOnHRRequest(t *testing.T) {
	office := startOffice(t)
	deactivateUser(office, inviteUser(office.HR).ID)

	assert.NotContains(t, listValues(office.HR, "/users", "displayName"), "Mei Tan")
	assert.NotContains(t, listValues(office.Employee, "/users?includeInactive=true", "displayName"), "Mei Tan")
	assert.Contains(t, listValues(office.HR, "/users?includeInactive=true", "displayName"), "Mei Tan")
}

func TestListUsers_SearchesNameDepartmentAndEmail(t *testing.T) {
	office := startOffice(t)
	inviteUser(office.HR)

	for _, query := range []string{"MEI", "t", "tan mei", "design", "mei.tan@"} {
		assert.Equal(t, []string{"Mei Tan"}, listValues(office.Employee, "/users?q="+url.QueryEscape(query), "displayName"), query)
	}
}

func TestListUsers_PagesByNameIgnoringAccents(t *testing.T) {
	office := startOffice(t)
	patchRecord[api.User](office.HR, "/users/"+inviteUser(office.HR).ID, jsonObject{"displayName": "Émile Roux"})

	assert.Equal(t, []string{"Daniel Okafor", "Émile Roux", "Sara Lind"}, listValues(office.Employee, "/users?limit=1", "displayName"))
}
