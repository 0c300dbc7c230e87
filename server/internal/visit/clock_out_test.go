package visit_test

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"foyer/server/internal/officetime"
	"foyer/server/internal/visit"
	"foyer/server/test/property"
)

var berlin = lo.Must(time.LoadLocation("Europe/Berlin"))

// clockInTimes covers the three days around each daylight saving change.
var clockInTimes = rapid.Custom(func(t *rapid.T) time.Time {
	friday := rapid.SampledFrom([]time.Time{
		time.Date(2027, 3, 26, 23, 59, 0, 0, berlin),
		time.Date(2027, 10, 29, 23, 59, 0, 0, berlin),
	}).Draw(t, "friday")
	hourCount, secondCount := rapid.IntRange(0, 72).Draw(t, "hourCount"), rapid.IntRange(-1, 60).Draw(t, "secondCount")
	return friday.Add(time.Duration(hourCount)*time.Hour + time.Duration(secondCount)*time.Second)
})

func newServiceAt(now time.Time) *visit.Service {
	return &visit.Service{Clock: officetime.Clock{Source: clockwork.NewFakeClockAt(now), Location: berlin}}
}

func TestGetClockOutDeadline_IsFirst2359AfterClockIn(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		clockIn := clockInTimes.Draw(t, "clockIn")
		expected := clockIn.Truncate(time.Minute).Add(time.Minute)
		for expected.Format("15:04") != "23:59" {
			expected = expected.Add(time.Minute)
		}

		assert.Equal(t, expected.UTC(), newServiceAt(clockIn).GetClockOutDeadline(clockIn))
	})
}

func TestIsMissedClockOut_StartsExactlyAtDeadline(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		openVisit := visit.Visit{Status: visit.StatusInside, ClockIn: clockInTimes.Draw(t, "clockIn")}
		deadline := newServiceAt(openVisit.ClockIn).GetClockOutDeadline(openVisit.ClockIn)

		assert.False(t, newServiceAt(deadline.Add(-time.Microsecond)).IsMissedClockOut(openVisit))
		assert.True(t, newServiceAt(deadline).IsMissedClockOut(openVisit))
	})
}
