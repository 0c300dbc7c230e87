package contract_test

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/test/harness"
)

// sendRandomVisitWrite picks one of visits, and checks its visitor in again, clocks it out or edits it.
func sendRandomVisitWrite(office harness.Office, visits []api.Visit, random *rand.Rand) harness.Response {
	visit := visits[random.IntN(len(visits))]
	switch random.IntN(4) {
	case 0:
		return postVisit(office, visit.VisitorID, nil)
	case 1:
		return office.HR.Post("/visits/"+visit.ID+"/clock-out", nil)
	case 2:
		return patchClockOut(office, visit.ID, office.Clock.Now())
	default:
		return office.HR.Patch("/visitors/"+visit.VisitorID, jsonObject{"company": "Pike"})
	}
}

func TestCounters_EqualRecountAfterConcurrentWrites(t *testing.T) {
	for seed := range uint64(3) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			office := startOffice(t)
			// The visits span 33 hours, so those of the first day are missed clock-outs.
			visits := lo.Times(11, func(index int) api.Visit {
				visit := checkInNewVisitor(office, fmt.Sprintf("Visitor %d", index), nil)
				office.Clock.Advance(3 * time.Hour)
				return visit
			})

			outcomeCounts := sendConcurrently(48, func(index int) harness.Response {
				return sendRandomVisitWrite(office, visits, rand.New(rand.NewPCG(seed, uint64(index))))
			})

			require.Subset(t, []string{"200", "201", "409 already_clocked_out", "409 missed_clock_out"}, lo.Keys(outcomeCounts))
			dashboard := getDashboard(office)
			assert.Equal(t, len(visits)+outcomeCounts["201"], dashboard.TotalVisits)
			assert.Len(t, listValues(office.HR, "/visits", "id"), dashboard.TotalVisits)
			assert.Len(t, listValues(office.HR, "/visits?filter=today", "id"), dashboard.TodayVisitCount)
			assert.Len(t, listValues(office.HR, "/visits?filter=inside", "id"), dashboard.InsideNow)
			for _, visitor := range getBody[api.VisitorPage](office.HR, "/visitors").Items {
				assert.Len(t, listValues(office.HR, "/visitors/"+visitor.ID+"/visits", "id"), visitor.VisitCount)
			}
		})
	}
}
