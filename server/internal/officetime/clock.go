// Package officetime converts between instants and the office's dates and minutes of the day.
package officetime

import (
	"time"
	_ "time/tzdata" // Minimal container images have no time zone database.

	"github.com/jonboulle/clockwork"
)

// Clock is the server's only source of the current time.
type Clock struct {
	Source   clockwork.Clock
	Location *time.Location
}

// WallTime is a date and a minute of that day in the office time zone.
type WallTime struct {
	Date   Date
	Minute int
}

// HasReached reports whether t is at or after the given minute of date.
func (t WallTime) HasReached(date Date, minute int) bool {
	return t.Date > date || (t.Date == date && t.Minute >= minute)
}

// Now returns the current instant in UTC, at PostgreSQL's microsecond precision.
func (c Clock) Now() time.Time {
	return c.Source.Now().UTC().Truncate(time.Microsecond)
}

// GetToday returns the current office date.
func (c Clock) GetToday() Date {
	return c.GetDate(c.Now())
}

// GetWallTime returns the current office date and minute.
func (c Clock) GetWallTime() WallTime {
	now := c.Now().In(c.Location)
	return WallTime{Date: c.GetDate(now), Minute: now.Hour()*60 + now.Minute()}
}

// GetDate returns the office date that contains instant.
func (c Clock) GetDate(instant time.Time) Date {
	return NewDate(instant.In(c.Location))
}

// GetInstant returns the instant at which the office's clocks show the given minute of date.
func (c Clock) GetInstant(date Date, minute int) time.Time {
	year, month, day := date.ToTime().Date()
	return time.Date(year, month, day, 0, minute, 0, 0, c.Location).UTC()
}

// GetDayStart returns the first instant of date.
func (c Clock) GetDayStart(date Date) time.Time {
	midnight := c.GetInstant(date, 0)
	if c.GetDate(midnight) == date {
		return midnight
	}
	// Daylight saving time skips 00:00 on this date, so the day starts at the transition.
	_, transition := midnight.In(c.Location).ZoneBounds()
	return transition.UTC()
}
