package postgres

import (
	"context"
	"time"

	"gorm.io/gorm"

	"foyer/server/internal/mail"
	"foyer/server/internal/officetime"
	"foyer/server/internal/outbox"
)

// MailRepository implements mail.Repository. Only the owner has privileges on its tables.
type MailRepository struct{ *Database }

// isAnonymizedGuestSQL is true for a delivery or an invitation of an anonymized guest.
const isAnonymizedGuestSQL = "EXISTS (SELECT FROM booking_guests WHERE booking_guests.id = person_id AND name = '')"

func (r MailRepository) ListMessages(ctx context.Context, limit int) ([]outbox.Message, error) {
	return listRows[outbox.Message](ctx, r.Database, func(db *gorm.DB) *gorm.DB { return db.Order("id").Limit(limit) })
}

func (r MailRepository) ReplaceMessage(ctx context.Context, messageID string, deliveries []mail.Delivery) error {
	return r.runTransaction(ctx, func(tx *gorm.DB) error {
		if result := tx.Delete(&outbox.Message{ID: messageID}); result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return insertRows(tx, deliveries...)
	})
}

func (r MailRepository) ListTaskKeys(ctx context.Context) ([]string, error) {
	return listRows[string](ctx, r.Database, func(db *gorm.DB) *gorm.DB {
		return db.Raw("SELECT task_key FROM mail_deliveries GROUP BY task_key ORDER BY min(expires_at)")
	})
}

func (r MailRepository) ListDeliveries(ctx context.Context, taskKey string) ([]mail.Delivery, error) {
	return listRows[mail.Delivery](ctx, r.Database, func(db *gorm.DB) *gorm.DB { return db.Where("task_key = ?", taskKey).Order("id") })
}

func (r MailRepository) DeleteDelivery(ctx context.Context, id string) error {
	return r.runQuery(ctx, func(db *gorm.DB) error { return db.Delete(&mail.Delivery{ID: id}).Error })
}

func (r MailRepository) DeleteExpired(ctx context.Context, now time.Time, today officetime.Date) error {
	return r.runQuery(ctx, func(db *gorm.DB) error {
		for kind, lifetime := range outbox.Lifetimes {
			if err := db.Where("kind = ? AND created_at <= ?", kind, now.Add(-lifetime)).Delete(&outbox.Message{}).Error; err != nil {
				return err
			}
		}
		if err := db.Where("expires_at <= ?", now).Or(isAnonymizedGuestSQL).Delete(&mail.Delivery{}).Error; err != nil {
			return err
		}
		return db.Where("(SELECT date FROM bookings WHERE bookings.id = booking_id) < ?", today).
			Or(isAnonymizedGuestSQL).Delete(&mail.Invitation{}).Error
	})
}
