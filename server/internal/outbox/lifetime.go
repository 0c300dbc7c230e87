package outbox

import "time"

const day = 24 * time.Hour

// Lifetimes holds, for each Kind, the time after Message.CreatedAt at which unsent mail is dropped.
var Lifetimes = map[Kind]time.Duration{
	VisitorArrived:   time.Hour,
	MissedClockOuts:  7 * day,
	BookingCreated:   7 * day,
	BookingUpdated:   7 * day,
	BookingCancelled: 7 * day,
	Welcome:          3 * day,
	PasswordCode:     15 * time.Minute,
}

// GetExpiry returns the instant from which the message is no longer sent.
func (m Message) GetExpiry() time.Time {
	return m.CreatedAt.Add(Lifetimes[m.Kind])
}
