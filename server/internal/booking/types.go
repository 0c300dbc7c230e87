package booking

import (
	"slices"
	"time"

	"foyer/server/internal/account"
	"foyer/server/internal/officetime"
)

// Room is a bookable meeting room.
type Room struct {
	ID             string `gorm:"type:uuid;primaryKey"`
	Name           string `gorm:"not null"`
	Capacity       int    `gorm:"not null"`
	SlotMinutes    int    `gorm:"not null"`
	Active         bool   `gorm:"not null"`
	CreatedBy      string `gorm:"type:uuid;not null"`
	IdempotencyKey *string
}

// Status is the state of a booking or a slot at some time.
type Status string

// Statuses. Only a slot is free, and only a booking is cancelled.
const (
	StatusFree      Status = "free"
	StatusBooked    Status = "booked"
	StatusOngoing   Status = "ongoing"
	StatusPast      Status = "past"
	StatusCancelled Status = "cancelled"
)

// Booking reserves a room for a time range on one date.
type Booking struct {
	ID       string          `gorm:"type:uuid;primaryKey"`
	RoomID   string          `gorm:"type:uuid;not null"`
	RoomName string          `gorm:"not null"`
	Date     officetime.Date `gorm:"type:date;not null"`
	TimeRange
	Title         string   `gorm:"not null"`
	Agenda        string   `gorm:"not null"`
	OrganizerID   string   `gorm:"type:uuid;not null"`
	OrganizerName string   `gorm:"not null"`
	MemberIDs     []string `gorm:"type:uuid[];serializer:array;not null"`
	// Guests are ordered by ID and exclude removed guests.
	Guests    []Guest `gorm:"-"`
	Private   bool    `gorm:"not null"`
	Cancelled bool    `gorm:"not null"`
	// SeriesID is nil and Frequency is empty for a single booking.
	SeriesID  *string   `gorm:"type:uuid"`
	Frequency Frequency `gorm:"not null"`
	// Sequence counts changes. It is the iCalendar SEQUENCE, and it detects concurrent edits.
	Sequence       int       `gorm:"not null"`
	CreatedAt      time.Time `gorm:"not null"`
	IdempotencyKey *string
}

// GetStatus returns the booking's status at now.
func (b Booking) GetStatus(now officetime.WallTime) Status {
	if b.Cancelled {
		return StatusCancelled
	}
	return getTimeStatus(b.Date, b.TimeRange, now)
}

// HasParticipant reports whether the user is the organizer or a member.
func (b Booking) HasParticipant(userID string) bool {
	return b.OrganizerID == userID || slices.Contains(b.MemberIDs, userID)
}

// Guest is a participant from outside the office. Employees can read guests, so a guest never
// refers to a visitor or a visit.
type Guest struct {
	ID        string `gorm:"type:uuid;primaryKey"`
	BookingID string `gorm:"type:uuid;not null;index"`
	// InvitationID is shared by the copies of one guest in the bookings of a series.
	InvitationID string `gorm:"type:uuid;not null;index"`
	// Name is empty once the guest is anonymized.
	Name      string `gorm:"not null"`
	Company   string `gorm:"not null"`
	Email     string `gorm:"not null"`
	Phone     string `gorm:"not null"`
	ArrivedAt *time.Time
	Removed   bool `gorm:"not null"`
}

// TableName implements GORM's Tabler.
func (Guest) TableName() string { return "booking_guests" }

// Meeting is a booking as one caller may see it.
type Meeting struct {
	Booking
	Status    Status
	Organizer account.User
	Members   []account.User
	// Redacted is true when only the room, time and organizer are set.
	Redacted bool
}

// ExpectedGuest is a guest of one of today's meetings who has not arrived.
type ExpectedGuest struct {
	Guest   Guest
	Meeting Meeting
}

// Occupancy is the part of a booking that schedules need.
type Occupancy struct {
	BookingID string
	RoomID    string
	TimeRange
}
