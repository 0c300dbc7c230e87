package officetime

import (
	"fmt"
	"time"
)

const (
	minYear = 1970
	maxYear = 2999
)

// Date is a calendar date in the form YYYY-MM-DD. Dates compare chronologically as strings.
type Date string

// NewDate returns the date of t in t's location.
func NewDate(t time.Time) Date {
	return Date(t.Format(time.DateOnly))
}

// IsValid reports whether d is an existing date between minYear and maxYear.
func (d Date) IsValid() bool {
	year := d.ToTime().Year()
	return year >= minYear && year <= maxYear
}

// ToTime returns midnight UTC of d, or the zero time if d is malformed.
func (d Date) ToTime() time.Time {
	midnight, _ := time.Parse(time.DateOnly, string(d))
	return midnight
}

// AddDays returns the date dayCount days after d.
func (d Date) AddDays(dayCount int) Date {
	return NewDate(d.ToTime().AddDate(0, 0, dayCount))
}

// CountDaysUntil returns the number of days from d to other, negative if other is earlier.
func (d Date) CountDaysUntil(other Date) int {
	const secondsPerDay = 24 * 60 * 60
	return int((other.ToTime().Unix() - d.ToTime().Unix()) / secondsPerDay)
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into officetime.Date", source)
	}
	*d = NewDate(midnight)
	return nil
}
