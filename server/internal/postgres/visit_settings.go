package postgres

import (
	"context"

	"gorm.io/gorm"

	"foyer/server/internal/events"
	"foyer/server/internal/record"
	"foyer/server/internal/visit"
)

// VisitSettingsRepository implements visit.SettingsRepository.
type VisitSettingsRepository struct{ *Database }

func (r VisitSettingsRepository) ListPurposes(ctx context.Context) ([]visit.Purpose, error) {
	return listRows[visit.Purpose](ctx, r.Database, func(db *gorm.DB) *gorm.DB { return db.Order("id") })
}

func (r VisitSettingsRepository) GetPurposeByOrigin(ctx context.Context, origin record.Origin) (visit.Purpose, error) {
	return getRowByOrigin[visit.Purpose](ctx, r.Database, origin)
}

func (r VisitSettingsRepository) CreatePurpose(ctx context.Context, purpose visit.Purpose) error {
	return r.runTransaction(ctx, func(tx *gorm.DB) error {
		if err := insertRows(tx, purpose); err != nil {
			return replaceViolation(err, "purposes_label", visit.ErrDuplicatePurpose)
		}
		return publishEvent(tx, events.Purposes, purpose.ID)
	})
}

func (r VisitSettingsRepository) UpdatePurpose(ctx context.Context, id string, applyChange func(*visit.Purpose)) (visit.Purpose, error) {
	var purpose visit.Purpose
	err := r.runTransaction(ctx, func(tx *gorm.DB) (err error) {
		if purpose, err = lockRow[visit.Purpose](tx, lockForUpdate, id); err != nil {
			return err
		}
		applyChange(&purpose)
		if err := tx.Select("label", "active").Updates(&purpose).Error; err != nil {
			return replaceViolation(err, "purposes_label", visit.ErrDuplicatePurpose)
		}
		return publishEvent(tx, events.Purposes, id)
	})
	return purpose, err
}

func (r VisitSettingsRepository) GetNotice(ctx context.Context, id string) (visit.Notice, error) {
	return getRow[visit.Notice](ctx, r.Database, "id = ?", id)
}

func (r VisitSettingsRepository) GetLatestNotice(ctx context.Context) (visit.Notice, error) {
	var notice visit.Notice
	err := r.runQuery(ctx, func(db *gorm.DB) error { return db.Order("id DESC").Limit(1).Find(&notice).Error })
	return notice, err
}

func (r VisitSettingsRepository) CreateNotice(ctx context.Context, notice visit.Notice) error {
	return r.runTransaction(ctx, func(tx *gorm.DB) error {
		if err := insertRows(tx, notice); err != nil {
			return err
		}
		return publishEvent(tx, events.Notice, notice.ID)
	})
}
