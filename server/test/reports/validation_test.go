package reports_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/internal/app"
	"foyer/server/internal/report"
	"foyer/server/internal/visit"
	"foyer/server/test/harness"
)

// sheetRecordCapacity is the 1,048,576 rows of a sheet, less its header.
const sheetRecordCapacity = 1_048_575

var dateRangePaths = []string{"/reports", "/exports/visits", "/exports/bookings"}

// nearlyFullRepository adds to the real row counts, so that one stored record fills a sheet.
type nearlyFullRepository struct{ report.Repository }

func (r nearlyFullRepository) StreamVisitRows(ctx context.Context, query visit.Query, sink report.RowSink[report.VisitRow]) error {
	return r.Repository.StreamVisitRows(ctx, query, offsetRowCount(sink))
}

func (r nearlyFullRepository) StreamBookingRows(ctx context.Context, dates report.DateRange, sink report.RowSink[report.BookingRow]) error {
	return r.Repository.StreamBookingRows(ctx, dates, offsetRowCount(sink))
}

func offsetRowCount[Row any](sink report.RowSink[Row]) report.RowSink[Row] {
	return report.RowSink[Row]{
		CheckRowCount: func(rowCount int) error { return sink.CheckRowCount(sheetRecordCapacity - 1 + rowCount) },
		WriteRow:      sink.WriteRow,
	}
}

func startNearlyFullOffice(t *testing.T) harness.Office {
	t.Parallel()
	return harness.StartServer(t, harness.Options{AdjustDependencies: func(dependencies *app.Dependencies) {
		dependencies.Reports = nearlyFullRepository{dependencies.Reports}
	}}).CreateOffice()
}

func TestExportVisits_MoreRowsThanSheetCapacityAreRefused(t *testing.T) {
	hr := startNearlyFullOffice(t).HR
	visitor := hr.CreateVisitor(harness.BuildVisitorRequest("Mia Weber", "030 5550100"))
	hr.CreateVisit(hr.BuildVisitRequest(visitor.ID))
	hr.Get("/exports/visits").RequireStatus(http.StatusOK)

	hr.CreateVisit(hr.BuildVisitRequest(visitor.ID))

	problem := hr.Get("/exports/visits").RequireProblem(http.StatusBadRequest, api.ProblemCodeExportTooLarge)
	assert.Contains(t, problem.Detail, "narrow the date range")
}

func TestExportBookings_MoreRowsThanSheetCapacityAreRefused(t *testing.T) {
	const path = "/exports/bookings?from=" + harness.Today + "&to=" + harness.Today
	hr := startNearlyFullOffice(t).HR
	room := hr.CreateRoom("Atlas", 4, 60)
	hr.CreateBooking(harness.BuildBookingRequest(room.ID, 600, 660))
	hr.Get(path).RequireStatus(http.StatusOK)

	hr.CreateBooking(harness.BuildBookingRequest(room.ID, 660, 720))

	hr.Get(path).RequireProblem(http.StatusBadRequest, api.ProblemCodeExportTooLarge)
}

func TestDateRange_ReversedOrderIsRefused(t *testing.T) {
	office := startOffice(t)

	for _, path := range dateRangePaths {
		office.HR.Get(path+"?from=2027-03-02&to=2027-03-01").RequireFieldError("to", api.FieldErrorCodeBeforeStart)
	}
}

func TestDateRange_NonexistentDateIsRefused(t *testing.T) {
	office := startOffice(t)

	for _, path := range dateRangePaths {
		office.HR.Get(path+"?from=2027-02-30&to=2027-03-01").RequireFieldError("from", api.FieldErrorCodeInvalid)
	}
}

func TestExportBookings_MissingDateIsRefused(t *testing.T) {
	startOffice(t).HR.Get("/exports/bookings?to=2027-03-01").RequireFieldError("from", api.FieldErrorCodeRequired)
}

func TestExportVisits_UnknownFilterIsRefused(t *testing.T) {
	startOffice(t).HR.Get("/exports/visits?filter=recent").RequireFieldError("filter", api.FieldErrorCodeInvalid)
}
