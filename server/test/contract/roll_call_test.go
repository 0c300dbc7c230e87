package contract_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
)

func TestRollCall_EntryHasContactDetailsAndDeadline(t *testing.T) {
	office := startOffice(t)
	visit := checkInNewVisitor(office, "Ada Byron", jsonObject{"partySize": 3})
	office.Clock.Advance(time.Minute)

	assert.Equal(t, api.RollCall{
		GeneratedAt: visit.ClockIn.Add(time.Minute),
		Items: []api.RollCallEntry{{
			VisitID:          visit.ID,
			VisitorName:      "Ada Byron",
			Phone:            visitorPhone,
			PartySize:        3,
			HostName:         "Sara Lind",
			ClockIn:          visit.ClockIn,
			ClockOutDeadline: visit.ClockOutDeadline,
		}},
	}, getBody[api.RollCall](office.HR, "/roll-call"))
}

func TestRollCall_ListsInsideAndMissedVisitsByName(t *testing.T) {
	office := startOffice(t)
	checkInNewVisitor(office, "Zoe", nil)
	office.Clock.Advance(24 * time.Hour)
	checkInNewVisitor(office, "ada", nil)
	checkInNewVisitor(office, "Émile", nil)
	clockOutVisit(office, checkInNewVisitor(office, "Ben", nil).ID)

	assert.Equal(t, []string{"ada", "Émile", "Zoe"}, listValues(office.HR, "/roll-call", "visitorName"))
}

func TestRollCall_IsNotLimitedToPageSize(t *testing.T) {
	office := startOffice(t)
	request := office.HR.BuildVisitRequest(createVisitor(office, "Ada Byron").ID)
	for range 101 {
		office.HR.CreateVisit(request)
	}

	assert.Len(t, getBody[api.RollCall](office.HR, "/roll-call").Items, 101)
}
