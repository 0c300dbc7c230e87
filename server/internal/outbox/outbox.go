// Package outbox defines the mail requests that are stored in the transaction of the write that causes them.
package outbox

import (
	"time"

	"foyer/server/internal/record"
)

// Kind names the mail to send.
type Kind string

// Kinds, grouped by the type of record that Message.RecordIDs refers to.
const (
	// Visit IDs.
	VisitorArrived  Kind = "visitor_arrived"
	MissedClockOuts Kind = "missed_clock_outs"

	// Booking IDs in date order; several when the change covers dates of a series.
	BookingCreated   Kind = "booking_created"
	BookingUpdated   Kind = "booking_updated"
	BookingCancelled Kind = "booking_cancelled"

	// One user ID.
	Welcome      Kind = "welcome"
	PasswordCode Kind = "password_code"
)

// Message holds record IDs only. The mail worker loads the records when it sends.
type Message struct {
	ID        string    `gorm:"type:uuid;primaryKey"`
	Kind      Kind      `gorm:"not null"`
	RecordIDs []string  `gorm:"type:uuid[];serializer:array;not null"`
	CreatedAt time.Time `gorm:"not null"`
}

// TableName implements GORM's Tabler.
func (Message) TableName() string { return "outbox_messages" }

// NewMessage returns a Message with a new ID.
func NewMessage(kind Kind, now time.Time, recordIDs ...string) Message {
	return Message{ID: record.NewID(), Kind: kind, RecordIDs: recordIDs, CreatedAt: now}
}
