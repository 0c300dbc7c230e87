// Package devclock provides a clock that can be set.
package devclock

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// Clock runs at real speed from the instant to which it was last set. Its timers are real.
type Clock struct {
	clockwork.Clock
	offset atomic.Int64
}

// New returns a Clock that shows the real time.
func New() *Clock {
	return &Clock{Clock: clockwork.NewRealClock()}
}

// SetTime makes now the current time.
func (c *Clock) SetTime(now time.Time) {
	c.offset.Store(int64(time.Until(now)))
}

// Now implements clockwork.Clock.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Since implements clockwork.Clock.
func (c *Clock) Since(instant time.Time) time.Duration {
	return c.Now().Sub(instant)
}

// Until implements clockwork.Clock.
func (c *Clock) Until(instant time.Time) time.Duration {
	return instant.Sub(c.Now())
}
