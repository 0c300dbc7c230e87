package postgres

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"foyer/server/internal/apperror"
	"foyer/server/internal/booking"
	"foyer/server/internal/events"
	"foyer/server/internal/outbox"
	"foyer/server/internal/visit"
)

// Writes lock in the order visitor, visit, total, day. Any other order deadlocks under contention.

func (r VisitRepository) CreateVisit(
	ctx context.Context,
	visitorID string,
	buildVisit func(visit.Visitor) (visit.Visit, error),
	message outbox.Message,
) (visit.Visit, error) {
	var created visit.Visit
	err := r.runTransaction(ctx, func(tx *gorm.DB) error {
		visitor, err := lockRow[visit.Visitor](tx, lockForUpdate, visitorID)
		if err != nil {
			return err
		}
		if created, err = buildVisit(visitor); err != nil {
			return err
		}
		if err := insertVisit(tx, created); err != nil {
			return err
		}
		if err := insertRows(tx, message); err != nil {
			return err
		}
		if err := publishEvent(tx, events.Visits, created.ID); err != nil {
			return err
		}
		// Every check-in waits for the counters' lock, so they come last.
		return countCheckIn(tx, created.DayKey)
	})
	return created, err
}

func (r VisitRepository) UpdateVisit(
	ctx context.Context,
	id string,
	applyChange func(*visit.Visit) (*visit.ClockOutEdit, error),
) (visit.Visit, error) {
	var updated visit.Visit
	err := r.runTransaction(ctx, func(tx *gorm.DB) error {
		previous, err := lockRow[visit.Visit](selectVisits(tx), lockForUpdate, id)
		if err != nil {
			return err
		}
		updated = previous
		edit, err := applyChange(&updated)
		if err != nil {
			return err
		}
		if err := tx.Select("status", "clock_out", "clock_out_edited", "notes").Updates(&updated).Error; err != nil {
			return err
		}
		if edit != nil {
			if err := insertRows(tx, *edit); err != nil {
				return err
			}
		}
		if err := publishEvent(tx, events.Visits, id); err != nil || updated.Status == previous.Status {
			return err
		}
		return countClockOut(tx)
	})
	return updated, err
}

// insertVisit stores a visit and updates the records that it refers to.
func insertVisit(tx *gorm.DB, created visit.Visit) error {
	err := tx.Exec("UPDATE visitors SET visit_count = visit_count + 1, last_visit_at = GREATEST(last_visit_at, ?) WHERE id = ?",
		created.ClockIn, created.VisitorID).Error
	if err != nil {
		return err
	}
	if err := retainUpload(tx, created.SignaturePath, "signaturePath"); err != nil {
		return err
	}
	if created.GuestID != nil {
		if err := markGuestArrived(tx, *created.GuestID, created); err != nil {
			return err
		}
	}
	return insertRows(tx, created)
}

func markGuestArrived(tx *gorm.DB, guestID string, arrival visit.Visit) error {
	expected := tx.Where("NOT removed AND EXISTS (SELECT FROM bookings WHERE bookings.id = booking_id AND date = ? AND NOT cancelled)", arrival.DayKey)
	guest, err := lockRow[booking.Guest](expected, lockForUpdate, guestID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return visit.NewUnexpectedGuestError(guestID)
	}
	if err != nil {
		return err
	}
	if guest.ArrivedAt != nil {
		return apperror.New(apperror.GuestAlreadyArrived, "guest %s already has a visit", guestID)
	}
	if err := tx.Model(&guest).Update("arrived_at", arrival.ClockIn).Error; err != nil {
		return err
	}
	return publishEvent(tx, events.Bookings, guest.BookingID)
}
