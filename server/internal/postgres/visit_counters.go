package postgres

import (
	"context"
	"time"

	"gorm.io/gorm"

	"foyer/server/internal/officetime"
	"foyer/server/internal/visit"
)

// visitTotal is the single row of office-wide counters.
type visitTotal struct {
	ID          int `gorm:"primaryKey;autoIncrement:false"`
	TotalVisits int `gorm:"not null"`
	InsideNow   int `gorm:"not null"`
}

type dailyVisitCount struct {
	DayKey     officetime.Date `gorm:"type:date;primaryKey"`
	VisitCount int             `gorm:"not null"`
}

func (r VisitRepository) GetCounts(ctx context.Context, today officetime.Date, missedBefore time.Time) (visit.Counts, error) {
	var counts visit.Counts
	err := r.runQuery(ctx, func(db *gorm.DB) error {
		return db.Raw(`
			SELECT total_visits, inside_now,
				COALESCE((SELECT visit_count FROM daily_visit_counts WHERE day_key = ?), 0) AS today_visit_count,
				(SELECT count(*) FROM visits WHERE status = 'inside' AND clock_in < ?) AS missed_clock_out_count,
				(SELECT count(*) FROM visitors WHERE anonymized_at IS NOT NULL) AS anonymized_visitor_count
			FROM visit_totals`, today, missedBefore).Take(&counts).Error
	})
	return counts, err
}

// countCheckIn is one statement, to hold the locks briefly. Selecting from total locks it before the day.
func countCheckIn(tx *gorm.DB, dayKey officetime.Date) error {
	return tx.Exec(`
		WITH total AS (UPDATE visit_totals SET total_visits = total_visits + 1, inside_now = inside_now + 1 RETURNING id)
		INSERT INTO daily_visit_counts (day_key, visit_count) SELECT ?, 1 FROM total
		ON CONFLICT (day_key) DO UPDATE SET visit_count = daily_visit_counts.visit_count + 1`, dayKey).Error
}

func countClockOut(tx *gorm.DB) error {
	return tx.Exec("UPDATE visit_totals SET inside_now = inside_now - 1").Error
}
