package contract_test

import (
	"fmt"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/test/harness"
)

// listSuggestions returns texts such as "Atlas 2027-07-06 600-660".
func listSuggestions(office harness.Office, peopleCount, durationMinutes int) []string {
	path := fmt.Sprintf("/room-suggestions?peopleCount=%d&durationMinutes=%d", peopleCount, durationMinutes)
	return lo.Map(getBody[api.RoomSuggestionList](office.Employee, path).Items, func(suggestion api.RoomSuggestion, _ int) string {
		return fmt.Sprintf("%s %s %d-%d", suggestion.Room.Name, suggestion.Date, suggestion.StartMin, suggestion.EndMin)
	})
}

func TestSuggestRooms_OrdersByStartThenCapacity(t *testing.T) {
	office, _ := startOfficeWithRoom(t)
	office.HR.CreateRoom("Birch", 3, 60)

	suggestions := listSuggestions(office, 3, 60)

	require.Len(t, suggestions, 10)
	assert.Equal(t, []string{"Birch 2027-07-06 600-660", "Atlas 2027-07-06 600-660", "Birch 2027-07-06 660-720"}, suggestions[:3])
}

func TestSuggestRooms_OmitsSmallAndInactiveRooms(t *testing.T) {
	office, _ := startOfficeWithRoom(t)
	updateRoom(office, office.HR.CreateRoom("Hall", 20, 60), jsonObject{"active": false})

	assert.Empty(t, listSuggestions(office, 5, 60))
}

func TestSuggestRooms_RequiresConsecutiveFreeSlots(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	bookRoom(office.HR, room, jsonObject{"startMin": 660, "endMin": 720})

	assert.Equal(t, "Atlas 2027-07-06 720-840", listSuggestions(office, 2, 90)[0])
}

func TestSuggestRooms_CountsOnlyRemainderOfRunningSlot(t *testing.T) {
	office, _ := startOfficeWithRoom(t)

	for _, row := range []struct{ now, expected string }{
		{"2027-07-06T10:05:00+02:00", "Atlas 2027-07-06 600-660"},
		{"2027-07-06T10:30:00+02:00", "Atlas 2027-07-06 600-720"},
		{"2027-07-06T17:30:00+02:00", "Atlas 2027-07-07 600-660"},
	} {
		office.SetTime(row.now)
		assert.Equal(t, row.expected, listSuggestions(office, 2, 60)[0], row.now)
	}
}

func TestSuggestRooms_IsEmptyWhenDurationExceedsGrid(t *testing.T) {
	office := startOffice(t)
	office.HR.CreateRoom("Atlas", 4, 45)

	assert.Empty(t, listSuggestions(office, 2, 480))
}
