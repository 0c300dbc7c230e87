package mail

import (
	"context"
	"time"

	"foyer/server/internal/account"
	"foyer/server/internal/booking"
	"foyer/server/internal/officetime"
	"foyer/server/internal/outbox"
	"foyer/server/internal/visit"
)

// Recipient is an address, with the user or guest that has or had it.
type Recipient struct {
	PersonID string `gorm:"type:uuid;not null"`
	// Email is normalized by account.NormalizeEmail.
	Email string `gorm:"not null"`
}

// Delivery is an outbox message that one recipient has not been sent yet.
type Delivery struct {
	ID string `gorm:"type:uuid;primaryKey"`
	Recipient
	// TaskKey is a hash of Email, so the queue holds no address.
	TaskKey   string      `gorm:"not null;index"`
	Kind      outbox.Kind `gorm:"not null"`
	RecordIDs []string    `gorm:"type:uuid[];serializer:array;not null"`
	ExpiresAt time.Time   `gorm:"not null"`
}

// TableName implements GORM's Tabler.
func (Delivery) TableName() string { return "mail_deliveries" }

// Event is the part of a booking that every recipient may see.
type Event struct {
	Title    string          `gorm:"not null"`
	RoomName string          `gorm:"not null"`
	Date     officetime.Date `gorm:"type:date;not null"`
	booking.TimeRange
}

// Invitation is the state of a booking as it was last sent to an address.
type Invitation struct {
	BookingID string `gorm:"type:uuid;primaryKey"`
	Email     string `gorm:"primaryKey"`
	PersonID  string `gorm:"type:uuid;not null"`
	Event
	Sequence  int  `gorm:"not null"`
	Cancelled bool `gorm:"not null"`
}

// TableName implements GORM's Tabler.
func (Invitation) TableName() string { return "mail_invitations" }

// Repository stores pending mail and reads the records that it describes.
type Repository interface {
	// ListMessages returns the oldest messages.
	ListMessages(ctx context.Context, limit int) ([]outbox.Message, error)
	// ReplaceMessage atomically deletes the message and stores deliveries. It does nothing if the
	// message no longer exists.
	ReplaceMessage(ctx context.Context, messageID string, deliveries []Delivery) error
	// AddDigestMessage stores a MissedClockOuts message for the visits that are inside and began
	// between the previous digest's deadline and this one. It does nothing if there is no such visit,
	// or if it has been called with that deadline before.
	AddDigestMessage(ctx context.Context, deadline time.Time) error

	// ListTaskKeys returns the distinct keys of the deliveries, earliest expiry first.
	ListTaskKeys(ctx context.Context) ([]string, error)
	// ListDeliveries orders by ID, which is the order of creation.
	ListDeliveries(ctx context.Context, taskKey string) ([]Delivery, error)
	DeleteDelivery(ctx context.Context, id string) error

	// ListPreviousRecipients returns everyone who has an Invitation or a Delivery for the bookings.
	ListPreviousRecipients(ctx context.Context, bookingIDs []string) ([]Recipient, error)
	// ListInvitations omits those of deactivated users and anonymized guests.
	ListInvitations(ctx context.Context, bookingIDs []string, email string) ([]Invitation, error)
	SaveInvitations(ctx context.Context, invitations []Invitation) error

	// DeleteExpired deletes the messages and deliveries that have expired at now, the invitations to
	// bookings before today, and the deliveries and invitations of anonymized guests.
	DeleteExpired(ctx context.Context, now time.Time, today officetime.Date) error

	ListActiveHRUsers(ctx context.Context) ([]account.User, error)
	// ListInsideVisits returns those of the visits that are inside, by ClockIn.
	ListInsideVisits(ctx context.Context, ids []string) ([]visit.Visit, error)
	// ListBookingsByID includes cancelled bookings and orders by Date and StartMin.
	ListBookingsByID(ctx context.Context, ids []string) ([]booking.Booking, error)
}
