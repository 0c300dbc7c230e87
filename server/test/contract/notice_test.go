package contract_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/test/harness"
)

func setNotice(office harness.Office, text string) api.VisitorNotice {
	return harness.DecodeBody[api.VisitorNotice](office.HR.SendJSON(http.MethodPut, "/visitor-notice", jsonObject{"text": text}), http.StatusOK)
}

func getNotice(office harness.Office) api.VisitorNotice {
	return getBody[api.VisitorNotice](office.HR, "/visitor-notice")
}

func TestNotice_StartsEmpty(t *testing.T) {
	assert.Zero(t, getNotice(startOffice(t)))
}

func TestNotice_ReturnsLatestText(t *testing.T) {
	office := startOffice(t)

	for _, text := range []string{"No photographs.", "Wear your badge.", ""} {
		setNotice(office, text)
		assert.Equal(t, text, getNotice(office).Text)
	}
}

func TestNotice_UnchangedTextKeepsVersion(t *testing.T) {
	office := startOffice(t)
	original := setNotice(office, "No photographs.")

	assert.Equal(t, original, setNotice(office, " No photographs. "))
}

func TestNotice_RejectsRequestWithoutText(t *testing.T) {
	response := startOffice(t).HR.SendJSON(http.MethodPut, "/visitor-notice", jsonObject{})

	response.RequireFieldError("text", api.FieldErrorCodeRequired)
}

func TestNotice_VisitKeepsSignedText(t *testing.T) {
	office := startOffice(t)
	signedNotice := setNotice(office, "No photographs.")
	setNotice(office, "Changed during the check-in.")

	visit := checkInNewVisitor(office, "Ada Byron", jsonObject{"noticeId": signedNotice.ID})
	setNotice(office, "Changed after the check-in.")

	assert.Equal(t, new("No photographs."), getVisit(office, visit.ID).NoticeText)
}
