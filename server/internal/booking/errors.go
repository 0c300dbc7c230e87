package booking

import (
	"errors"
	"fmt"

	"foyer/server/internal/apperror"
	"foyer/server/internal/officetime"
)

var (
	// ErrDuplicateRoomName reports a name that another room has.
	ErrDuplicateRoomName = apperror.NewField("name", apperror.Duplicate, "another room has this name")
	// ErrBookingChanged reports that another request changed a booking first.
	ErrBookingChanged = apperror.New(apperror.BookingChanged, "a concurrent request changed the booking")

	errUnknownRoom  = apperror.NewField("roomId", apperror.Unknown, "roomId refers to no room")
	errInactiveRoom = apperror.NewField("roomId", apperror.Inactive, "roomId refers to a deactivated room")
)

// OverlapError lists the dates on which a stored booking overlaps the requested time.
type OverlapError struct {
	Dates []officetime.Date
}

func (e *OverlapError) Error() string {
	return fmt.Sprintf("another booking overlaps the requested time on %v", e.Dates)
}

// convertOverlap turns an *OverlapError into apperror.SlotTaken.
func convertOverlap(err error) error {
	if overlap, ok := errors.AsType[*OverlapError](err); ok {
		return apperror.New(apperror.SlotTaken, "%s", overlap)
	}
	return err
}
