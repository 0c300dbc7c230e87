package contract_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/test/harness"
)

func createPurpose(office harness.Office, label string) api.Purpose {
	return harness.DecodeBody[api.Purpose](office.HR.Post("/purposes", jsonObject{"label": label}), http.StatusCreated)
}

func TestListPurposes_ReturnsDefaultsThenAdditions(t *testing.T) {
	office := startOffice(t)

	createPurpose(office, "Audit")

	assert.Equal(t, []string{"Meeting", "Interview", "Delivery", "Maintenance", "Audit"}, listValues(office.HR, "/purposes", "label"))
}

func TestPurposes_ValidateLabel(t *testing.T) {
	office := startOffice(t)
	purpose := createPurpose(office, "Audit")

	for label, expected := range map[string]string{"MEETING": "400 label duplicate", "other": "400 label reserved", "": "400 label required"} {
		assert.Equal(t, expected, formatOutcome(office.HR.Post("/purposes", jsonObject{"label": label})))
		assert.Equal(t, expected, formatOutcome(office.HR.Patch("/purposes/"+purpose.ID, jsonObject{"label": label})))
	}
}

func TestUpdatePurpose_VisitsFollowRename(t *testing.T) {
	office := startOffice(t)
	purpose := createPurpose(office, "Audit")
	checkInNewVisitor(office, "Ada Byron", jsonObject{"purpose": "Audit"})

	patchRecord[api.Purpose](office.HR, "/purposes/"+purpose.ID, jsonObject{"label": "Inspection"})

	assert.Equal(t, []string{"Inspection"}, listValues(office.HR, "/visits?purpose=Inspection", "purpose"))
}

func TestUpdatePurpose_DeactivatedPurposeStillFiltersVisits(t *testing.T) {
	office := startOffice(t)
	purpose := createPurpose(office, "Audit")
	visit := checkInNewVisitor(office, "Ada Byron", jsonObject{"purpose": "Audit"})

	patchRecord[api.Purpose](office.HR, "/purposes/"+purpose.ID, jsonObject{"active": false})

	assert.Contains(t, getBody[api.PurposeList](office.HR, "/purposes").Items, api.Purpose{ID: purpose.ID, Label: "Audit", Active: false})
	assert.Equal(t, []string{visit.ID}, listValues(office.HR, "/visits?purpose=Audit", "id"))
}
