package postgres

import (
	"context"
	"database/sql"
	"slices"

	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"foyer/server/internal/booking"
	"foyer/server/internal/events"
	"foyer/server/internal/officetime"
	"foyer/server/internal/outbox"
)

// upsertGuestDetails leaves arrived_at, and the cleared details of an anonymized guest, as they are.
var upsertGuestDetails = clause.OnConflict{
	Columns:   []clause.Column{{Name: "id"}},
	DoUpdates: clause.AssignmentColumns([]string{"name", "company", "email", "phone"}),
	Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("booking_guests.name <> ''")}},
}

// CreateBookings leaves overlap detection to the exclusion constraint: under SERIALIZABLE, an overlap
// SELECT makes bookings of neighboring slots abort each other.
func (r BookingRepository) CreateBookings(
	ctx context.Context,
	roomID string,
	buildBookings func(booking.Room) ([]booking.Booking, error),
	message outbox.Message,
) error {
	return r.runTransactionAt(ctx, sql.LevelSerializable, func(tx *gorm.DB) error {
		room, err := lockRow[booking.Room](tx, lockForShare, roomID)
		if err != nil {
			return err
		}
		bookings, err := buildBookings(room)
		if err != nil {
			return err
		}
		if err := insertBookings(tx, bookings); err != nil {
			return err
		}
		return publishBookingChange(tx, bookings, message)
	})
}

func (r BookingRepository) UpdateBookings(ctx context.Context, update booking.Update) error {
	return r.runTransactionAt(ctx, sql.LevelSerializable, func(tx *gorm.DB) error {
		if update.CheckRoom != nil {
			room, err := lockRow[booking.Room](tx, lockForShare, update.Bookings[0].RoomID)
			if err != nil {
				return err
			}
			if err := update.CheckRoom(room); err != nil {
				return err
			}
		}
		for _, row := range update.Bookings {
			if err := updateBooking(tx, row); err != nil {
				return err
			}
		}
		return publishBookingChange(tx, update.Bookings, update.Messages...)
	})
}

func insertBookings(tx *gorm.DB, bookings []booking.Booking) error {
	// Without DO NOTHING, two concurrent inserts of one slot deadlock on the exclusion constraint.
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&bookings)
	if result.Error != nil {
		return result.Error
	}
	if int(result.RowsAffected) < len(bookings) {
		return buildOverlapError(tx, bookings)
	}
	return insertRows(tx, lo.FlatMap(bookings, func(row booking.Booking, _ int) []booking.Guest { return row.Guests })...)
}

// buildOverlapError lists the dates of the bookings that the INSERT skipped.
func buildOverlapError(tx *gorm.DB, bookings []booking.Booking) error {
	ids := lo.Map(bookings, func(row booking.Booking, _ int) string { return row.ID })
	var insertedIDs []string
	if err := tx.Raw("SELECT id FROM bookings WHERE id = ANY(?)", formatArray(ids)).Scan(&insertedIDs).Error; err != nil {
		return err
	}
	return &booking.OverlapError{Dates: lo.FilterMap(bookings, func(row booking.Booking, _ int) (officetime.Date, bool) {
		return row.Date, !slices.Contains(insertedIDs, row.ID)
	})}
}

func updateBooking(tx *gorm.DB, row booking.Booking) error {
	// A room's rename does not change Sequence, so row may hold the previous name.
	if err := tx.Raw("SELECT name FROM rooms WHERE id = ?", row.RoomID).Scan(&row.RoomName).Error; err != nil {
		return err
	}
	result := tx.Where("sequence = ?", row.Sequence-1).Select("*").Updates(&row)
	if err := requireAffectedRow(result, booking.ErrBookingChanged); err != nil {
		return replaceViolation(err, "bookings_no_overlap", &booking.OverlapError{Dates: []officetime.Date{row.Date}})
	}
	var keptGuestIDs []string
	for _, guest := range row.Guests {
		if err := tx.Clauses(upsertGuestDetails).Create(&guest).Error; err != nil {
			return err
		}
		keptGuestIDs = append(keptGuestIDs, guest.ID)
	}
	return tx.Exec("UPDATE booking_guests SET removed = true WHERE booking_id = ? AND id <> ALL(?)", row.ID, formatArray(keptGuestIDs)).Error
}

// publishBookingChange queues the mail and publishes the event of a change to bookings.
func publishBookingChange(tx *gorm.DB, bookings []booking.Booking, messages ...outbox.Message) error {
	if err := insertRows(tx, messages...); err != nil {
		return err
	}
	if len(bookings) > 1 {
		return publishEvent(tx, events.Bookings, "")
	}
	return publishEvent(tx, events.Bookings, bookings[0].ID)
}
