package postgres

import (
	"context"

	"gorm.io/gorm"

	"foyer/server/internal/booking"
	"foyer/server/internal/mail"
)

func (r MailRepository) ListBookingsByID(ctx context.Context, ids []string) ([]booking.Booking, error) {
	return BookingRepository(r).listWithGuests(ctx, func(db *gorm.DB) *gorm.DB {
		return db.Where("id = ANY(?)", formatArray(ids)).Order("date, start_min")
	})
}

func (r MailRepository) ListPreviousRecipients(ctx context.Context, bookingIDs []string) ([]mail.Recipient, error) {
	ids := formatArray(bookingIDs)
	return listRows[mail.Recipient](ctx, r.Database, func(db *gorm.DB) *gorm.DB {
		return db.Raw(`
			SELECT person_id, email FROM mail_invitations WHERE booking_id = ANY(?)
			UNION SELECT person_id, email FROM mail_deliveries WHERE record_ids && ?::uuid[]`, ids, ids)
	})
}

func (r MailRepository) ListInvitations(ctx context.Context, bookingIDs []string, email string) ([]mail.Invitation, error) {
	return listRows[mail.Invitation](ctx, r.Database, func(db *gorm.DB) *gorm.DB {
		return db.Where("booking_id = ANY(?) AND email = ?", formatArray(bookingIDs), email).
			Where("NOT EXISTS (SELECT FROM users WHERE users.id = person_id AND NOT active)").
			Where("NOT " + isAnonymizedGuestSQL)
	})
}

func (r MailRepository) SaveInvitations(ctx context.Context, invitations []mail.Invitation) error {
	return r.runQuery(ctx, func(db *gorm.DB) error {
		return insertRows(db.Clauses(upsert), invitations...)
	})
}
