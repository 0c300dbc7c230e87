package postgres

import (
	"context"
	"database/sql"

	"foyer/server/internal/report"
	"foyer/server/internal/visit"

	"gorm.io/gorm"
)

// ReportRepository implements report.Repository.
type ReportRepository struct{ *Database }

func (r ReportRepository) ListDayCounts(ctx context.Context, dates report.DateRange) ([]report.DayCount, error) {
	return listRows[report.DayCount](ctx, r.Database, func(db *gorm.DB) *gorm.DB {
		return db.Raw("SELECT day_key, visit_count FROM daily_visit_counts WHERE day_key BETWEEN ? AND ?", dates.From, dates.To)
	})
}

func (r ReportRepository) GetVisitStatistics(ctx context.Context, query visit.Query, timeZone string) (report.VisitStatistics, error) {
	var statistics report.VisitStatistics
	err := r.runTransactionAt(ctx, sql.LevelRepeatableRead, func(tx *gorm.DB) error {
		visits := filterVisits(tx.Table("visits"), query).Session(&gorm.Session{})
		err := visits.Select("COALESCE((SELECT label FROM purposes WHERE id = purpose_id), ?) AS label, count(*)", visit.OtherPurpose).
			Group("purpose_id").Order("count DESC, label").Scan(&statistics.ByPurpose).Error
		if err != nil {
			return err
		}
		err = visits.Select("department AS label, count(*)").Group("department").Order("count DESC, label").Scan(&statistics.ByDepartment).Error
		if err != nil {
			return err
		}
		var hourCounts []struct{ Hour, Count int }
		err = visits.Select("date_part('hour', clock_in AT TIME ZONE ?)::int AS hour, count(*)", timeZone).Group("hour").Scan(&hourCounts).Error
		if err != nil {
			return err
		}
		for _, row := range hourCounts {
			statistics.ByHour[row.Hour] = row.Count
		}
		return visits.Select("percentile_cont(0.5) WITHIN GROUP (ORDER BY date_part('epoch', clock_out - clock_in)) / 60").
			Row().Scan(&statistics.MedianDurationMinutes)
	})
	return statistics, err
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
