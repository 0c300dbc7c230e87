package postgres

import (
	"context"
	"time"

	"gorm.io/gorm"

	"foyer/server/internal/paging"
	"foyer/server/internal/record"
	"foyer/server/internal/visit"
)

// VisitRepository implements visit.Repository.
type VisitRepository struct{ *Database }

// currentPurposeSQL is the current label of a visit's purpose, or its free text.
const currentPurposeSQL = "COALESCE((SELECT label FROM purposes WHERE purposes.id = purpose_id), purpose)"

// selectVisits reads visits with their current purpose. GORM assigns columns in order, so the
// second purpose column replaces the stored one.
func selectVisits(db *gorm.DB) *gorm.DB {
	return db.Select("visits.*, " + currentPurposeSQL + " AS purpose")
}

func filterVisits(db *gorm.DB, query visit.Query) *gorm.DB {
	if query.VisitorID != "" {
		db = db.Where("visitor_id = ?", query.VisitorID)
	}
	if query.InsideOnly {
		db = db.Where("status = 'inside'")
	}
	if query.PurposeID != "" {
		// With a plain =, the planner would drop purpose_id from the order of ListVisits.
		db = db.Where("purpose_id = ANY(?)", formatArray([]string{query.PurposeID}))
	}
	if query.FreeTextOnly {
		db = db.Where("purpose_id IS NULL")
	}
	if query.FreeText != "" {
		db = db.Where("purpose = ?", query.FreeText)
	}
	if !query.ClockInFrom.IsZero() {
		db = db.Where("clock_in >= ?", query.ClockInFrom)
	}
	if !query.ClockInBefore.IsZero() {
		db = db.Where("clock_in < ?", query.ClockInBefore)
	}
	return db.Scopes(useCustomPlan)
}

func (r VisitRepository) GetVisitDetail(ctx context.Context, id string) (visit.Detail, error) {
	var detail visit.Detail
	err := r.runQuery(ctx, func(db *gorm.DB) error {
		if err := selectVisits(db).Where("id = ?", id).Take(&detail.Visit).Error; err != nil {
			return err
		}
		if err := db.Where("id = ?", detail.Visit.VisitorID).Take(&detail.Visitor).Error; err != nil {
			return err
		}
		if err := db.Where("visit_id = ?", id).Order("id").Find(&detail.ClockOutEdits).Error; err != nil {
			return err
		}
		if err := db.Raw("SELECT text FROM notices WHERE id = ?", detail.Visit.NoticeID).Scan(&detail.NoticeText).Error; err != nil {
			return err
		}
		if detail.Visit.GuestID == nil {
			return nil
		}
		return db.Raw(`
			SELECT booking_id, title FROM booking_guests JOIN bookings ON bookings.id = booking_id
			WHERE booking_guests.id = ?`, detail.Visit.GuestID).Scan(&detail.Meeting).Error
	})
	return detail, err
}

func (r VisitRepository) GetVisitByOrigin(ctx context.Context, origin record.Origin) (visit.Visit, error) {
	return getRowByOrigin[visit.Visit](ctx, r.Database, origin)
}

func (r VisitRepository) ListVisits(ctx context.Context, query visit.Query, window paging.Window[time.Time]) ([]visit.Visit, error) {
	return listRows[visit.Visit](ctx, r.Database, func(db *gorm.DB) *gorm.DB {
		if window.After != nil {
			db = db.Where("(clock_in, id) < (?, ?)", window.After.Key, window.After.ID)
		}
		// This selects visits_by_purpose. Filtering visits_by_clock_in would read every visit since the
		// purpose was last used. InsideOnly has the smaller visits_inside.
		if query.PurposeID != "" && !query.InsideOnly {
			db = db.Order("purpose_id DESC")
		}
		return filterVisits(selectVisits(db), query).Order("clock_in DESC, id DESC").Limit(window.Limit)
	})
}

func (r VisitRepository) ListRollCallEntries(ctx context.Context) ([]visit.RollCallEntry, error) {
	return listRows[visit.RollCallEntry](ctx, r.Database, func(db *gorm.DB) *gorm.DB {
		return db.Raw(`
			SELECT visits.id AS visit_id, visitor_name, phone, party_size, host_name, clock_in
			FROM visits JOIN visitors ON visitors.id = visitor_id
			WHERE status = 'inside' ORDER BY name_norm, visits.id`)
	})
}
