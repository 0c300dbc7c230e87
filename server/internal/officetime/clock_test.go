package officetime_test

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"foyer/server/internal/officetime"
	"foyer/server/test/property"
)

// timeZones includes changes at midnight (Santiago, Havana, Beirut) and of 30 minutes (Lord Howe).
var timeZones = []string{
	"UTC", "Europe/Berlin", "America/Los_Angeles", "Pacific/Auckland", "Asia/Kathmandu",
	"America/Santiago", "America/Havana", "Asia/Beirut", "Australia/Lord_Howe",
}

func newClock(timeZone string, now time.Time) officetime.Clock {
	return officetime.Clock{Source: clockwork.NewFakeClockAt(now), Location: lo.Must(time.LoadLocation(timeZone))}
}

func TestNow_IsUTCInMicroseconds(t *testing.T) {
	clock := newClock("Europe/Berlin", time.Date(2027, 7, 6, 9, 0, 0, 123_456_789, time.FixedZone("", 3600)))

	assert.Equal(t, time.Date(2027, 7, 6, 8, 0, 0, 123_456_000, time.UTC), clock.Now())
}

func TestGetInstant_FollowsDaylightSavingChanges(t *testing.T) {
	clock := newClock("Europe/Berlin", time.Time{})

	for date, expected := range map[officetime.Date]string{
		"2027-03-27": "2027-03-27T09:00:00Z",
		"2027-03-28": "2027-03-28T08:00:00Z",
		"2027-10-30": "2027-10-30T08:00:00Z",
		"2027-10-31": "2027-10-31T09:00:00Z",
	} {
		assert.Equal(t, expected, clock.GetInstant(date, 600).Format(time.RFC3339))
	}
}

func TestGetWallTime_InvertsGetInstantDuringOpeningHours(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		timeZone := rapid.SampledFrom(timeZones).Draw(t, "timeZone")
		expected := officetime.WallTime{
			Date:   officetime.Date("2027-01-01").AddDays(rapid.IntRange(0, 730).Draw(t, "dayIndex")),
			Minute: rapid.IntRange(600, 1080).Draw(t, "minute"),
		}

		instant := newClock(timeZone, time.Time{}).GetInstant(expected.Date, expected.Minute)

		assert.Equal(t, expected, newClock(timeZone, instant).GetWallTime())
	})
}

func TestGetDayStart_IsFirstInstantOfEveryDate(t *testing.T) {
	for _, timeZone := range timeZones {
		clock := newClock(timeZone, time.Time{})
		for date := officetime.Date("2027-01-01"); date <= "2028-12-31"; date = date.AddDays(1) {
			start := clock.GetDayStart(date)
			require.Equal(t, date, clock.GetDate(start), timeZone)
			require.Equal(t, date.AddDays(-1), clock.GetDate(start.Add(-time.Microsecond)), timeZone)
		}
	}
}

func TestHasReached(t *testing.T) {
	now := officetime.WallTime{Date: "2027-07-06", Minute: 600}

	assert.True(t, now.HasReached("2027-07-05", 1080))
	assert.True(t, now.HasReached("2027-07-06", 600))
	assert.False(t, now.HasReached("2027-07-06", 601))
	assert.False(t, now.HasReached("2027-07-07", 0))
}
