package memory

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"github.com/samber/lo"

	"foyer/server/internal/paging"
)

// selectWindow sorts rows by position and returns those in window. A Limit of 0 selects all.
func selectWindow[Row, Key any](
	rows []Row,
	window paging.Window[Key],
	getPosition func(Row) paging.Position[Key],
	comparePositions func(a, b paging.Position[Key]) int,
) []Row {
	if window.After != nil {
		rows = lo.Filter(rows, func(row Row, _ int) bool { return comparePositions(getPosition(row), *window.After) > 0 })
	}
	slices.SortFunc(rows, func(a, b Row) int { return comparePositions(getPosition(a), getPosition(b)) })
	if window.Limit > 0 && len(rows) > window.Limit {
		return rows[:window.Limit]
	}
	return rows
}

func compareNewestFirst(a, b paging.Position[time.Time]) int {
	return cmp.Or(b.Key.Compare(a.Key), cmp.Compare(b.ID, a.ID))
}

func containsTerms(searchText string, terms []string) bool {
	return lo.EveryBy(terms, func(term string) bool { return strings.Contains(searchText, term) })
}
