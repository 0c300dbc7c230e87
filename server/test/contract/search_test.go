package contract_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foyer/server/test/harness"
)

// startOfficeWithVisitors adds four visitors who differ in script, punctuation and phone format.
func startOfficeWithVisitors(t *testing.T) harness.Office {
	office := startOffice(t)
	for _, row := range []struct{ name, phone, company, email string }{
		{"INÉS DÍAZ", "+44 7700 900123", "Nordwind", "Ines@nordwind.example"},
		{"Sean O’Dalaigh", "030 555-0142", "100% Linen", ""},
		{"Łukasz Sørensen", "5550199", "data_works", ""},
		{"王小雨", "+86 138 0013 8000", "", ""},
	} {
		request := harness.BuildVisitorRequest(row.name, row.phone)
		request.Company, request.Email = &row.company, &row.email
		office.HR.CreateVisitor(request)
	}
	return office
}

func TestSearchVisitors_MatchesNormalizedText(t *testing.T) {
	office := startOfficeWithVisitors(t)

	for query, expected := range map[string][]string{
		"diaz":            {"INÉS DÍAZ"},
		"díaz in":         {"INÉS DÍAZ"},
		"WIND":            {"INÉS DÍAZ"},
		"(7700) 900":      {"INÉS DÍAZ"},
		"07700 900123":    {"INÉS DÍAZ"},
		"o'dalaigh":       {"Sean O’Dalaigh"},
		"odalaigh":        {"Sean O’Dalaigh"},
		"lukasz sorensen": {"Łukasz Sørensen"},
		"王":               {"王小雨"},
		"小雨":              {"王小雨"},
		"雨小":              nil,
		"diaz linen":      nil,
	} {
		assert.Equal(t, expected, listValues(office.HR, "/visitors?q="+url.QueryEscape(query), "name"), query)
	}
}

func TestSearchVisitors_TreatsWildcardsAsText(t *testing.T) {
	office := startOfficeWithVisitors(t)

	for query, expected := range map[string][]string{"00%": {"Sean O’Dalaigh"}, "a_w": {"Łukasz Sørensen"}, "%": nil, "d_az": nil, `\`: nil} {
		assert.Equal(t, expected, listValues(office.HR, "/visitors?q="+url.QueryEscape(query), "name"), query)
	}
}

func TestLookUpVisitors_MatchesPhoneSuffixOrEmail(t *testing.T) {
	office := startOfficeWithVisitors(t)

	for query, expected := range map[string][]string{
		"phone=07700900123":                         {"INÉS DÍAZ"},
		"phone=%2B49305550142":                      {"Sean O’Dalaigh"},
		"phone=555-0199":                            {"Łukasz Sørensen"},
		"phone=0900123":                             nil,
		"email=ines@NORDWIND.example":               {"INÉS DÍAZ"},
		"email=ines@nordwind.example&phone=5550199": {"Łukasz Sørensen", "INÉS DÍAZ"},
	} {
		assert.Equal(t, expected, listValues(office.HR, "/visitors?"+query, "name"), query)
	}
}

func TestListVisitors_PagesByMostRecentVisit(t *testing.T) {
	office := startOffice(t)
	returning := createVisitor(office, "Ada")
	createVisitor(office, "Ben")
	createVisitor(office, "Cleo")
	office.Clock.Advance(time.Minute)

	checkInVisitor(office, returning.ID, nil)

	assert.Equal(t, []string{"Ada", "Cleo", "Ben"}, listValues(office.HR, "/visitors?limit=1", "name"))
}
