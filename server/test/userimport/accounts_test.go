package userimport_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/test/harness"
)

func TestImport_NewUserWithoutRoleIsEmployee(t *testing.T) {
	office := startOffice(t)

	importFile(office, csvHeader+newUserRow)

	assert.Equal(t, api.RoleEmployee, findUser(t, office, "ines").Role)
}

func TestImport_UpdatesExistingUser(t *testing.T) {
	office := startOffice(t)
	expected := office.Employee.User
	expected.DisplayName, expected.Department, expected.Role = "Dan Okafor", "Legal", "hr"

	importFile(office, csvHeader+"Daniel.Okafor@foyer.example,Dan Okafor,Legal,HR\n")

	assert.Equal(t, expected, findUser(t, office, "okafor"))
}

func TestImport_OmittedRoleDoesNotDemote(t *testing.T) {
	office := startOffice(t)

	importFile(office, csvHeader+"sara.lind@foyer.example,Sara Lind,Legal,\n")

	assert.Equal(t, office.HR.User.Role, findUser(t, office, "sara").Role)
}

func TestImport_CannotDemoteLastHRUser(t *testing.T) {
	office := startOffice(t)

	response := office.HR.PostFile(importPath, []byte(csvHeader+"sara.lind@foyer.example,Sara Lind,Legal,employee\n"))

	response.RequireProblem(http.StatusConflict, "last_hr_user")
}

func TestImport_KeepsExistingPassword(t *testing.T) {
	office := startOffice(t)

	importFile(office, csvHeader+"daniel.okafor@foyer.example,Daniel Okafor,Legal,\n")

	assert.Equal(t, "Legal", office.NewClient().SignIn(office.Employee.User.Email, harness.Password).User.Department)
}

func TestImport_DoesNotReactivateUser(t *testing.T) {
	office := startOffice(t)
	office.HR.Patch("/users/"+office.Employee.User.ID, api.UpdateUserRequest{Active: new(false)}).RequireStatus(http.StatusOK)

	importFile(office, csvHeader+"daniel.okafor@foyer.example,Daniel Okafor,Legal,\n")

	assert.False(t, findUser(t, office, "okafor").Active)
}

func TestImport_NewUserSignsInAfterPasswordReset(t *testing.T) {
	office := startOffice(t)
	importFile(office, csvHeader+newUserRow)
	user := findUser(t, office, "ines")

	reset := harness.DecodeBody[api.UserWithTemporaryPassword](office.HR.Post("/users/"+user.ID+"/reset-password", nil), http.StatusOK)

	assert.Equal(t, user, office.NewClient().SignIn(user.Email, reset.TemporaryPassword).User)
}
