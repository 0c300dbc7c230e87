package postgres

import (
	"context"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"foyer/server/internal/visit"
)

// UploadRepository implements visit.UploadRepository.
type UploadRepository struct{ *Database }

func (r UploadRepository) CreateUpload(ctx context.Context, upload visit.Upload) error {
	return r.runQuery(ctx, func(db *gorm.DB) error { return insertRows(db, upload) })
}

func (r UploadRepository) DeleteUnusedUploads(ctx context.Context, now time.Time, deleteFile func(path string) error) error {
	return r.runTransaction(ctx, func(tx *gorm.DB) error {
		var paths []string
		if err := tx.Raw("DELETE FROM uploads WHERE reference_count = 0 AND expires_at <= ? RETURNING path", now).Scan(&paths).Error; err != nil {
			return err
		}
		for _, path := range paths {
			if err := deleteFile(path); err != nil {
				return err
			}
		}
		return nil
	})
}

// retainUpload adds a reference to the upload at path, which the request gave in field.
func retainUpload(tx *gorm.DB, path, field string) error {
	result := tx.Exec("UPDATE uploads SET reference_count = reference_count + 1 WHERE path = ?", path)
	return requireAffectedRow(result, visit.NewUnknownUploadError(field))
}

// releaseUploads removes one reference per path and ignores empty paths.
func releaseUploads(tx *gorm.DB, paths ...string) error {
	for _, path := range lo.Compact(paths) {
		err := tx.Exec("UPDATE uploads SET reference_count = reference_count - 1, expires_at = ? WHERE path = ?", time.Time{}, path).Error
		if err != nil {
			return err
		}
	}
	return nil
}
