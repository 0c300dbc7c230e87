// Package report computes statistics and exports of visits and bookings.
package report

import (
	"context"

	"foyer/server/internal/apperror"
	"foyer/server/internal/officetime"
	"foyer/server/internal/visit"
)

// Service builds reports and exports.
type Service struct {
	Repository Repository
	Visits     *visit.Service
	Clock      officetime.Clock
}

// Repository aggregates and streams stored records.
type Repository interface {
	// ListDayCounts omits dates without visits.
	ListDayCounts(ctx context.Context, dates DateRange) ([]DayCount, error)
	GetVisitStatistics(ctx context.Context, query visit.Query, timeZone string) (VisitStatistics, error)
	// ListRoomUsage returns the rooms that are active or booked in dates, most booked first, without Share.
	ListRoomUsage(ctx context.Context, dates DateRange) ([]RoomUsage, error)
	StreamVisitRows(ctx context.Context, query visit.Query, sink RowSink[VisitRow]) error
	StreamBookingRows(ctx context.Context, dates DateRange, sink RowSink[BookingRow]) error
}

// RowSink receives the number of rows and then each row.
type RowSink[Row any] struct {
	CheckRowCount func(rowCount int) error
	WriteRow      func(Row) error
}

// DateRange is a range of office dates, both inclusive.
type DateRange struct {
	From officetime.Date
	To   officetime.Date
}

func (r DateRange) countDays() int {
	return r.From.CountDaysUntil(r.To) + 1
}

func (r DateRange) checkOrder() error {
	if r.To < r.From {
		return apperror.NewField("to", apperror.BeforeStart, "to %s is before from %s", r.To, r.From)
	}
	return nil
}
