package booking

import (
	"context"

	"foyer/server/internal/officetime"
	"foyer/server/internal/outbox"
	"foyer/server/internal/paging"
	"foyer/server/internal/record"
)

// RoomRepository stores rooms. Its methods return apperror.NotFound for a missing room, and
// ErrDuplicateRoomName for a name that another room has in any letter case.
type RoomRepository interface {
	GetRoom(ctx context.Context, id string) (Room, error)
	GetRoomByOrigin(ctx context.Context, origin record.Origin) (Room, error)
	// ListRooms orders by name, without regard to letter case.
	ListRooms(ctx context.Context, includeInactive bool) ([]Room, error)
	CreateRoom(ctx context.Context, room Room) error
	// UpdateRoom locks the room for applyChange, and copies a new name to its bookings.
	UpdateRoom(ctx context.Context, id string, applyChange func(*Room)) (Room, error)
}

// Query filters the bookings that are not cancelled. A zero field does not filter.
type Query struct {
	Date          officetime.Date
	RoomID        string
	OrganizerID   string
	ParticipantID string
	SeriesID      string
	EndsAfter     officetime.WallTime
	// WithExpectedGuests selects bookings with a guest who has not arrived.
	WithExpectedGuests bool
}

// Update is one atomic change to stored bookings.
type Update struct {
	// Bookings each have a Sequence one above the stored one.
	Bookings []Booking
	// CheckRoom, unless nil, is called with the first booking's room, locked against changes.
	CheckRoom func(Room) error
	Messages  []outbox.Message
}

// Repository stores bookings with their guests. Get methods return apperror.NotFound for a missing booking.
type Repository interface {
	GetBooking(ctx context.Context, id string) (Booking, error)
	GetBookingByOrigin(ctx context.Context, origin record.Origin) (Booking, error)
	// ListBookings orders by Date, StartMin and ID. A window with Limit 0 selects all.
	ListBookings(ctx context.Context, query Query, window paging.Window[officetime.WallTime]) ([]Booking, error)
	// CountBookings counts the bookings on date that are not cancelled.
	CountBookings(ctx context.Context, date officetime.Date) (int, error)
	// ListOccupancies returns the bookings on date that are not cancelled, by StartMin.
	ListOccupancies(ctx context.Context, date officetime.Date) ([]Occupancy, error)
	// CreateBookings locks the room against changes, or returns apperror.NotFound, and stores the
	// result of buildBookings with message. If any of them overlaps a stored booking, it stores
	// nothing and returns an *OverlapError.
	CreateBookings(
		ctx context.Context,
		roomID string,
		buildBookings func(Room) ([]Booking, error),
		message outbox.Message,
	) error
	// UpdateBookings returns an *OverlapError, or ErrBookingChanged if a Sequence is outdated. It marks
	// guests that are no longer listed as removed, and changes neither ArrivedAt nor an anonymized guest.
	// It stores the room's current name as RoomName.
	UpdateBookings(ctx context.Context, update Update) error
}
