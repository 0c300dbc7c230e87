package harness

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/dev/devdatabase"
)

// counterQueries holds, for each stored counter, a query of its values and a query that recounts them.
var counterQueries = []struct{ stored, recounted string }{
	{
		"SELECT (total_visits, inside_now)::text FROM visit_totals",
		"SELECT (count(*), count(*) FILTER (WHERE status = 'inside'))::text FROM visits",
	},
	{
		"SELECT (day_key, visit_count)::text FROM daily_visit_counts",
		"SELECT (day_key, count(*))::text FROM visits GROUP BY day_key",
	},
	{
		"SELECT (id, visit_count, last_visit_at)::text FROM visitors WHERE visit_count <> 0",
		"SELECT (visitor_id, count(*), max(clock_in))::text FROM visits GROUP BY visitor_id",
	},
	{
		"SELECT (path, reference_count)::text FROM uploads WHERE reference_count <> 0",
		`SELECT (path, count(*))::text
		FROM (SELECT signature_path FROM visits UNION ALL SELECT id_photo_path FROM visitors) AS used (path)
		WHERE path <> '' GROUP BY path`,
	},
}

// AssertCountersMatchRecount compares every stored counter with a recount of the records.
func AssertCountersMatchRecount(t testing.TB, database devdatabase.Database) {
	t.Helper()
	connection := ConnectDatabase(t, database)
	for _, queries := range counterQueries {
		assert.ElementsMatch(t, QueryStrings(t, connection, queries.recounted), QueryStrings(t, connection, queries.stored), queries.stored)
	}
}
