package contract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
)

func TestListVisits_CombinesFilters(t *testing.T) {
	office := startOffice(t)
	checkInNewVisitor(office, "Ada", jsonObject{"purpose": "Interview"})
	office.SetTime("2027-07-06T23:59:59+02:00")
	clockOutVisit(office, checkInNewVisitor(office, "Ben", jsonObject{"purpose": "Fire audit"}).ID)
	office.SetTime("2027-07-07T00:00:00+02:00")
	clockOutVisit(office, checkInNewVisitor(office, "Cleo", jsonObject{"purpose": "interview"}).ID)
	checkInNewVisitor(office, "Dev", jsonObject{"purpose": "Piano tuning"})

	for query, expected := range map[string][]string{
		"filter=all":                     {"Dev", "Cleo", "Ben", "Ada"},
		"filter=inside":                  {"Dev", "Ada"},
		"filter=today":                   {"Dev", "Cleo"},
		"filter=missed":                  {"Ada"},
		"purpose=Interview":              {"Cleo", "Ada"},
		"purpose=Other":                  {"Dev", "Ben"},
		"purpose=Fire+audit":             {"Ben"},
		"purpose=Delivery":               nil,
		"from=2027-07-07":                {"Dev", "Cleo"},
		"from=2027-07-06&to=2027-07-06":  {"Ben", "Ada"},
		"filter=today&purpose=Interview": {"Cleo"},
		"filter=inside&to=2027-07-06":    {"Ada"},
		"filter=today&to=2027-07-06":     nil,
	} {
		assert.Equal(t, expected, listValues(office.HR, "/visits?limit=1&"+query, "visitorName"), query)
	}
}

func TestListVisits_ValidatesParameters(t *testing.T) {
	office := startOffice(t)

	for query, expected := range map[string]string{
		"filter=yesterday":              "400 filter invalid",
		"from=2027-07-07&to=2027-07-06": "400 to before_start",
		"limit=0":                       "400 limit too_small",
		"limit=100":                     "200",
		"limit=101":                     "400 limit too_large",
	} {
		assert.Equal(t, expected, formatOutcome(office.HR.Get("/visits?"+query)), query)
	}
}

func TestListVisits_DefaultPageSizeIs25(t *testing.T) {
	office := startOffice(t)
	request := office.HR.BuildVisitRequest(createVisitor(office, "Ada").ID)
	for range 26 {
		office.HR.CreateVisit(request)
	}

	assert.Len(t, getBody[api.VisitPage](office.HR, "/visits").Items, 25)
}

func TestListVisits_CheckInBetweenPagesRepeatsNoVisit(t *testing.T) {
	office := startOffice(t)
	oldest := checkInNewVisitor(office, "Ada", nil)
	checkInNewVisitor(office, "Ben", nil)
	firstPage := getBody[api.VisitPage](office.HR, "/visits?limit=1")
	require.NotNil(t, firstPage.NextCursor)

	checkInNewVisitor(office, "Cleo", nil)

	secondPage := getBody[api.VisitPage](office.HR, "/visits?limit=1&cursor="+*firstPage.NextCursor)
	assert.Equal(t, api.VisitPage{Items: []api.Visit{oldest}}, secondPage)
}
