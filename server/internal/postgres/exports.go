package postgres

import (
	"context"
	"database/sql"

	"gorm.io/gorm"

	"foyer/server/internal/report"
	"foyer/server/internal/visit"
)

func (r ReportRepository) StreamVisitRows(ctx context.Context, query visit.Query, sink report.RowSink[report.VisitRow]) error {
	filterRows := func(tx *gorm.DB) *gorm.DB { return filterVisits(tx.Table("visits"), query) }
	return streamRows(ctx, r.Database, sink, filterRows, func(rows *gorm.DB) *gorm.DB {
		return rows.Joins("JOIN visitors ON visitors.id = visitor_id").Order("clock_in DESC, visits.id DESC").Select(`
			clock_in, clock_out, clock_out_edited, status, visitor_name, visitor_company, phone, email, id_type,
			id_number_masked, host_name, department, party_size, notes, ` + currentPurposeSQL + " AS purpose")
	})
}

func (r ReportRepository) StreamBookingRows(ctx context.Context, dates report.DateRange, sink report.RowSink[report.BookingRow]) error {
	filterRows := func(tx *gorm.DB) *gorm.DB {
		return tx.Table("bookings").Where("date BETWEEN ? AND ?", dates.From, dates.To)
	}
	return streamRows(ctx, r.Database, sink, filterRows, func(rows *gorm.DB) *gorm.DB {
		return rows.Order("date, start_min, id").Select(`
			date, start_min, end_min, room_name, title, agenda, organizer_name, private, cancelled,
			COALESCE((SELECT string_agg(display_name, ', ' ORDER BY search_text) FROM users WHERE users.id = ANY(member_ids)), '') AS member_names,
			COALESCE((SELECT string_agg(NULLIF(name, ''), ', ' ORDER BY booking_guests.id) FROM booking_guests
				WHERE booking_id = bookings.id AND NOT removed), '') AS guest_names`)
	})
}

// streamRows counts and then reads the filtered rows in one snapshot, holding one row at a time.
func streamRows[Row any](
	ctx context.Context,
	database *Database,
	sink report.RowSink[Row],
	filterRows, selectColumns func(*gorm.DB) *gorm.DB,
) error {
	return database.runTransactionAt(ctx, sql.LevelRepeatableRead, func(tx *gorm.DB) error {
		var rowCount int64
		if err := filterRows(tx).Count(&rowCount).Error; err != nil {
			return err
		}
		if err := sink.CheckRowCount(int(rowCount)); err != nil {
			return err
		}
		rows, err := selectColumns(filterRows(tx)).Rows()
		if err != nil {
			return err
		}
		defer rows.Close()
		for rows.Next() {
			var row Row
			if err := tx.ScanRows(rows, &row); err != nil {
				return err
			}
			if err := sink.WriteRow(row); err != nil {
				return err
			}
		}
		return rows.Err()
	})
}
