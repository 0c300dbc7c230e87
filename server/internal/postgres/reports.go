package postgres

import (
	"cmp"
	"context"
	"slices"

	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"foyer/server/internal/report"
	"foyer/server/internal/visit"
)

// ReportRepository implements report.Repository.
type ReportRepository struct{ *Database }

func (r ReportRepository) ListDayCounts(ctx context.Context, dates report.DateRange) ([]report.DayCount, error) {
	return listRows[report.DayCount](ctx, r.Database, func(db *gorm.DB) *gorm.DB {
		return db.Raw("SELECT day_key, visit_count FROM daily_visit_counts WHERE day_key BETWEEN ? AND ?", dates.From, dates.To)
	})
}

// visitGroup counts the visits that share a purpose, a department and an hour of arrival.
type visitGroup struct {
	Purpose    string
	Department string
	Hour       int
	Count      int
}

// GetVisitStatistics runs its two queries concurrently, because each reads every visit of the range.
func (r ReportRepository) GetVisitStatistics(ctx context.Context, query visit.Query, timeZone string) (report.VisitStatistics, error) {
	var groups []visitGroup
	var medianMinutes *float64
	queries, ctx := errgroup.WithContext(ctx)
	queries.Go(func() (err error) {
		groups, err = r.listVisitGroups(ctx, query, timeZone)
		return err
	})
	queries.Go(func() (err error) {
		medianMinutes, err = r.getMedianDurationMinutes(ctx, query)
		return err
	})
	err := queries.Wait()
	statistics := sumVisitGroups(groups)
	statistics.MedianDurationMinutes = medianMinutes
	return statistics, err
}

func (r ReportRepository) listVisitGroups(ctx context.Context, query visit.Query, timeZone string) ([]visitGroup, error) {
	var groups []visitGroup
	err := r.runTransaction(ctx, func(tx *gorm.DB) error {
		// AT TIME ZONE would read a zone such as CET as an abbreviation, without daylight saving time.
		if err := tx.Exec("SELECT set_config('TimeZone', ?, true)", timeZone).Error; err != nil {
			return err
		}
		return filterVisits(tx.Table("visits"), query).Select(`
			COALESCE((SELECT label FROM purposes WHERE id = purpose_id), ?) AS purpose,
			department, date_part('hour', clock_in)::int AS hour, count(*)`, visit.OtherPurpose).
			Group("purpose_id, department, hour").Scan(&groups).Error
	})
	return groups, err
}

// getMedianDurationMinutes returns nil if no visit has a clock-out.
func (r ReportRepository) getMedianDurationMinutes(ctx context.Context, query visit.Query) (*float64, error) {
	var medianMinutes *float64
	err := r.runQuery(ctx, func(db *gorm.DB) error {
		return filterVisits(db.Table("visits"), query).
			Select("percentile_cont(0.5) WITHIN GROUP (ORDER BY date_part('epoch', clock_out - clock_in)) / 60").
			Row().Scan(&medianMinutes)
	})
	return medianMinutes, err
}

func sumVisitGroups(groups []visitGroup) report.VisitStatistics {
	var countsByHour [24]int
	countsByPurpose, countsByDepartment := map[string]int{}, map[string]int{}
	for _, group := range groups {
		countsByHour[group.Hour] += group.Count
		countsByPurpose[group.Purpose] += group.Count
		countsByDepartment[group.Department] += group.Count
	}
	return report.VisitStatistics{ByPurpose: rankLabels(countsByPurpose), ByDepartment: rankLabels(countsByDepartment), ByHour: countsByHour}
}

// rankLabels orders by count, descending, and then by label.
func rankLabels(countsByLabel map[string]int) []report.LabelCount {
	ranked := lo.MapToSlice(countsByLabel, func(label string, count int) report.LabelCount { return report.LabelCount{Label: label, Count: count} })
	slices.SortFunc(ranked, func(a, b report.LabelCount) int {
		return cmp.Or(cmp.Compare(b.Count, a.Count), cmp.Compare(a.Label, b.Label))
	})
	return ranked
}

func (r ReportRepository) ListRoomUsage(ctx context.Context, dates report.DateRange) ([]report.RoomUsage, error) {
	return listRows[report.RoomUsage](ctx, r.Database, func(db *gorm.DB) *gorm.DB {
		return db.Raw(`
			SELECT rooms.id AS room_id, name AS room_name, COALESCE(booked_minutes, 0) AS booked_minutes
			FROM rooms LEFT JOIN (
				SELECT room_id, sum(end_min - start_min)::bigint AS booked_minutes FROM bookings
				WHERE date BETWEEN ? AND ? AND NOT cancelled GROUP BY room_id
			) AS usage ON usage.room_id = rooms.id
			WHERE active OR booked_minutes > 0
			ORDER BY 3 DESC, name`, dates.From, dates.To)
	})
}
