package booking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"foyer/server/internal/booking"
	"foyer/server/internal/officetime"
	"foyer/server/test/property"
)

func TestGenerateSeriesDates_EqualsFilteredCalendar(t *testing.T) {
	for frequency, isIncluded := range map[booking.Frequency]func(day time.Time, dayIndex int) bool{
		booking.Weekdays: func(day time.Time, _ int) bool { return day.Weekday() >= time.Monday && day.Weekday() <= time.Friday },
		booking.Weekly:   func(_ time.Time, dayIndex int) bool { return dayIndex%7 == 0 },
		booking.Biweekly: func(_ time.Time, dayIndex int) bool { return dayIndex%14 == 0 },
	} {
		property.Check(t, func(t *rapid.T) {
			firstDay := time.Date(2027, 1, rapid.IntRange(1, 1500).Draw(t, "firstDay"), 0, 0, 0, 0, time.UTC)
			dayCount := rapid.IntRange(0, 366).Draw(t, "dayCount")
			var expected []officetime.Date
			for dayIndex := range dayCount {
				if day := firstDay.AddDate(0, 0, dayIndex); isIncluded(day, dayIndex) {
					expected = append(expected, officetime.NewDate(day))
				}
			}

			firstDate := officetime.NewDate(firstDay)
			assert.Equal(t, expected, booking.GenerateSeriesDates(firstDate, firstDate.AddDays(dayCount-1), frequency), frequency)
		})
	}
}
