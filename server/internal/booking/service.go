// Package booking implements rooms, their schedules and meetings.
package booking

import (
	"foyer/server/internal/account"
	"foyer/server/internal/officetime"
)

// Service applies the booking rules.
type Service struct {
	Rooms    RoomRepository
	Bookings Repository
	Users    account.UserRepository
	Clock    officetime.Clock
}
