package booking_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"foyer/server/internal/booking"
	"foyer/server/test/property"
)

func TestGenerateSlots_FillsOpeningHoursForEveryLength(t *testing.T) {
	for slotMinutes := 15; slotMinutes <= 240; slotMinutes++ {
		endMin := 600
		for _, slot := range booking.GenerateSlots(slotMinutes) {
			require.Equal(t, booking.TimeRange{StartMin: endMin, EndMin: endMin + slotMinutes}, slot)
			endMin = slot.EndMin
		}
		require.LessOrEqual(t, endMin, 1080, "slotMinutes %d", slotMinutes)
		require.Greater(t, endMin+slotMinutes, 1080, "slotMinutes %d", slotMinutes)
	}
}

func TestGenerateSlots_45MinutesGiveTenSlotsUntil1730(t *testing.T) {
	slots := booking.GenerateSlots(45)

	require.Len(t, slots, 10)
	assert.Equal(t, booking.TimeRange{StartMin: 16*60 + 45, EndMin: 17*60 + 30}, slots[9])
}

func TestOverlaps_IsTrueExactlyWhenRangesShareMinute(t *testing.T) {
	timeRanges := rapid.Custom(func(t *rapid.T) booking.TimeRange {
		startMin := rapid.IntRange(600, 606).Draw(t, "startMin")
		return booking.TimeRange{StartMin: startMin, EndMin: rapid.IntRange(startMin, 606).Draw(t, "endMin")}
	})
	listMinutes := func(timeRange booking.TimeRange) []int {
		return lo.RangeFrom(timeRange.StartMin, timeRange.EndMin-timeRange.StartMin)
	}

	property.Check(t, func(t *rapid.T) {
		first, second := timeRanges.Draw(t, "first"), timeRanges.Draw(t, "second")

		assert.Equal(t, lo.Some(listMinutes(first), listMinutes(second)), first.Overlaps(second))
	})
}
