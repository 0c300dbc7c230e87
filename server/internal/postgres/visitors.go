package postgres

import (
	"context"
	"regexp"
	"strings"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"foyer/server/internal/events"
	"foyer/server/internal/paging"
	"foyer/server/internal/record"
	"foyer/server/internal/visit"
)

// specialCharactersSQL is the expression of the index visitors_by_special_character, which serves the
// terms that have no trigram. It lists the characters that specialCharacterPattern matches.
const specialCharactersSQL = "string_to_array(regexp_replace(search_text, '[a-z0-9 ]+', '', 'g'), NULL)"

var specialCharacterPattern = regexp.MustCompile(`[^a-z0-9 ]`)

// VisitorRepository implements visit.VisitorRepository.
type VisitorRepository struct{ *Database }

func (r VisitorRepository) GetVisitor(ctx context.Context, id string) (visit.Visitor, error) {
	return getRow[visit.Visitor](ctx, r.Database, "id = ?", id)
}

func (r VisitorRepository) GetVisitorByOrigin(ctx context.Context, origin record.Origin) (visit.Visitor, error) {
	return getRowByOrigin[visit.Visitor](ctx, r.Database, origin)
}

func (r VisitorRepository) ListVisitors(ctx context.Context, query visit.VisitorQuery, window paging.Window[time.Time]) ([]visit.Visitor, error) {
	return listRows[visit.Visitor](ctx, r.Database, func(db *gorm.DB) *gorm.DB {
		db = filterByTerms(db, query.Terms).Where("anonymized_at IS NULL")
		if characters := specialCharacterPattern.FindAllString(strings.Join(query.Terms, ""), -1); characters != nil {
			db = db.Where(specialCharactersSQL+" @> ?", formatArray(characters))
		}
		if query.PhoneSuffix != "" || query.Email != "" {
			db = db.Where("right(phone_norm, 8) = ? OR lower(email) = lower(?)",
				lo.EmptyableToPtr(query.PhoneSuffix), lo.EmptyableToPtr(query.Email))
		}
		if window.After != nil {
			db = db.Where("(last_visit_at, id) < (?, ?)", window.After.Key, window.After.ID)
		}
		return db.Order("last_visit_at DESC, id DESC").Limit(window.Limit)
	})
}

func (r VisitorRepository) CreateVisitor(ctx context.Context, visitor visit.Visitor, checkPhone func([]visit.Visitor) error) error {
	return r.runTransaction(ctx, func(tx *gorm.DB) error {
		if err := lockAndCheckPhone(tx, visitor, checkPhone); err != nil {
			return err
		}
		if err := replaceIDPhoto(tx, "", visitor.IDPhotoPath); err != nil {
			return err
		}
		if err := insertRows(tx, visitor); err != nil {
			return err
		}
		return publishEvent(tx, events.Visitors, visitor.ID)
	})
}

func (r VisitorRepository) UpdateVisitor(
	ctx context.Context,
	id string,
	applyChange func(*visit.Visitor) error,
	checkPhone func([]visit.Visitor) error,
) (visit.Visitor, error) {
	return r.changeVisitor(ctx, id, func(tx *gorm.DB, visitor *visit.Visitor) error {
		if err := applyChange(visitor); err != nil {
			return err
		}
		return lockAndCheckPhone(tx, *visitor, checkPhone)
	})
}

func (r VisitorRepository) AnonymizeVisitor(ctx context.Context, id string, clearDetails func(*visit.Visitor)) (visit.Visitor, error) {
	return r.changeVisitor(ctx, id, func(tx *gorm.DB, visitor *visit.Visitor) error {
		clearDetails(visitor)
		return anonymizeVisits(tx, id)
	})
}

// changeVisitor locks a visitor for applyChange, then stores them and the copies in their visits.
func (r VisitorRepository) changeVisitor(ctx context.Context, id string, applyChange func(*gorm.DB, *visit.Visitor) error) (visit.Visitor, error) {
	var visitor visit.Visitor
	err := r.runTransaction(ctx, func(tx *gorm.DB) error {
		previous, err := lockRow[visit.Visitor](tx, lockForUpdate, id)
		if err != nil {
			return err
		}
		visitor = previous
		if err := applyChange(tx, &visitor); err != nil {
			return err
		}
		if err := replaceIDPhoto(tx, previous.IDPhotoPath, visitor.IDPhotoPath); err != nil {
			return err
		}
		if err := tx.Select("*").Updates(&visitor).Error; err != nil {
			return err
		}
		err = tx.Exec("UPDATE visits SET visitor_name = ?, visitor_company = ? WHERE visitor_id = ?", visitor.Name, visitor.Company, id).Error
		if err != nil {
			return err
		}
		return publishEvent(tx, events.Visitors, id)
	})
	return visitor, err
}

func lockAndCheckPhone(tx *gorm.DB, visitor visit.Visitor, checkPhone func([]visit.Visitor) error) error {
	if err := acquireLock(tx, "phone "+visitor.PhoneNorm); err != nil {
		return err
	}
	var others []visit.Visitor
	if err := tx.Where("phone_norm = ? AND id <> ? AND anonymized_at IS NULL", visitor.PhoneNorm, visitor.ID).Find(&others).Error; err != nil {
		return err
	}
	return checkPhone(others)
}

func replaceIDPhoto(tx *gorm.DB, previousPath, path string) error {
	if path == previousPath {
		return nil
	}
	if path != "" {
		if err := retainUpload(tx, path, "idPhotoPath"); err != nil {
			return err
		}
	}
	return releaseUploads(tx, previousPath)
}

func anonymizeVisits(tx *gorm.DB, visitorID string) error {
	var signaturePaths []string
	if err := tx.Model(&visit.Visit{}).Where("visitor_id = ?", visitorID).Pluck("signature_path", &signaturePaths).Error; err != nil {
		return err
	}
	err := tx.Exec(`
		UPDATE visits SET notes = '', signature_path = '', purpose = CASE WHEN purpose_id IS NULL THEN ? ELSE purpose END
		WHERE visitor_id = ?`, visit.OtherPurpose, visitorID).Error
	if err != nil {
		return err
	}
	if err := releaseUploads(tx, signaturePaths...); err != nil {
		return err
	}
	err = tx.Exec(`
		UPDATE booking_guests SET name = '', company = '', email = '', phone = ''
		WHERE invitation_id IN (
			SELECT invitation_id FROM booking_guests JOIN visits ON visits.guest_id = booking_guests.id WHERE visitor_id = ?
		)`, visitorID).Error
	if err != nil {
		return err
	}
	return publishEvent(tx, events.Bookings, "")
}
