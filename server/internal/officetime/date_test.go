package officetime_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"foyer/server/internal/officetime"
	"foyer/server/test/property"
)

func TestDateIsValid(t *testing.T) {
	for date, expected := range map[officetime.Date]bool{
		"2028-02-29": true,
		"1970-01-01": true,
		"2999-12-31": true,
		"2027-02-29": false,
		"1969-12-31": false,
		"3000-01-01": false,
		"2027-7-6":   false,
		"":           false,
	} {
		assert.Equal(t, expected, date.IsValid(), date)
	}
}

func TestCountDaysUntil_InvertsAddDays(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		date, dayCount := officetime.Date("2027-07-06"), rapid.IntRange(-20_000, 350_000).Draw(t, "dayCount")

		assert.Equal(t, dayCount, date.CountDaysUntil(date.AddDays(dayCount)))
	})
}
