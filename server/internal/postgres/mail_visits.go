package postgres

import (
	"context"
	"time"

	"gorm.io/gorm"

	"foyer/server/internal/account"
	"foyer/server/internal/outbox"
	"foyer/server/internal/visit"
)

// mailDigest records that the clock-outs missed at Deadline have been reported.
type mailDigest struct {
	Deadline time.Time `gorm:"primaryKey"`
}

func (r MailRepository) AddDigestMessage(ctx context.Context, deadline time.Time) error {
	return r.runTransaction(ctx, func(tx *gorm.DB) error {
		if err := acquireLock(tx, "mail digest"); err != nil {
			return err
		}
		var previous mailDigest
		if err := tx.Order("deadline DESC").Limit(1).Find(&previous).Error; err != nil || !previous.Deadline.Before(deadline) {
			return err
		}
		if err := insertRows(tx, mailDigest{Deadline: deadline}); err != nil {
			return err
		}
		var visitIDs []string
		missed := visit.Query{InsideOnly: true, ClockInFrom: previous.Deadline, ClockInBefore: deadline}
		if err := filterVisits(tx.Model(&visit.Visit{}), missed).Pluck("id", &visitIDs).Error; err != nil || len(visitIDs) == 0 {
			return err
		}
		return insertRows(tx, outbox.NewMessage(outbox.MissedClockOuts, deadline, visitIDs...))
	})
}

func (r MailRepository) ListInsideVisits(ctx context.Context, ids []string) ([]visit.Visit, error) {
	return listRows[visit.Visit](ctx, r.Database, func(db *gorm.DB) *gorm.DB {
		return filterVisits(db, visit.Query{InsideOnly: true}).Where("id = ANY(?)", formatArray(ids)).Order("clock_in, id")
	})
}

func (r MailRepository) ListActiveHRUsers(ctx context.Context) ([]account.User, error) {
	return listRows[account.User](ctx, r.Database, func(db *gorm.DB) *gorm.DB { return db.Where("active AND role = ?", account.RoleHR) })
}
