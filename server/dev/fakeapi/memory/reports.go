package memory

import (
	"context"

	"foyer/server/internal/apperror"
	"foyer/server/internal/report"
	"foyer/server/internal/visit"
)

var errReportsUnimplemented = apperror.New(apperror.NotImplemented, "reports and exports require PostgreSQL")

// unimplementedReports implements report.Repository.
type unimplementedReports struct{}

func (unimplementedReports) ListDayCounts(context.Context, report.DateRange) ([]report.DayCount, error) {
	return nil, errReportsUnimplemented
}

func (unimplementedReports) GetVisitStatistics(context.Context, visit.Query, string) (report.VisitStatistics, error) {
	return report.VisitStatistics{}, errReportsUnimplemented
}

func (unimplementedReports) ListRoomUsage(context.Context, report.DateRange) ([]report.RoomUsage, error) {
	return nil, errReportsUnimplemented
}

func (unimplementedReports) StreamVisitRows(context.Context, visit.Query, report.RowSink[report.VisitRow]) error {
	return errReportsUnimplemented
}

func (unimplementedReports) StreamBookingRows(context.Context, report.DateRange, report.RowSink[report.BookingRow]) error {
	return errReportsUnimplemented
}
