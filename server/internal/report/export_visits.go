package report

import (
	"cmp"
	"context"
	"io"
	"time"

	"foyer/server/internal/visit"
)

// VisitRow is a visit with its visitor's contact details.
type VisitRow struct {
	ClockIn        time.Time
	ClockOut       *time.Time
	ClockOutEdited bool
	Status         visit.Status
	VisitorName    string
	VisitorCompany string
	Phone          string
	Email          string
	IDType         string
	IDNumberMasked string
	Purpose        string
	HostName       string
	Department     string
	PartySize      int
	Notes          string
}

var idTypeLabels = map[string]string{
	"national_id":     "National ID",
	"passport":        "Passport",
	"driving_licence": "Driving licence",
	"other":           "Other",
}

// ExportVisits writes the visits that match filter as an XLSX file, newest first.
func (s *Service) ExportVisits(ctx context.Context, filter visit.Filter, destination io.Writer) error {
	query, err := s.Visits.BuildQuery(ctx, filter)
	if err != nil {
		return err
	}
	columns := []column[VisitRow]{
		{"Clock-in", 17, dateTimeFormat, func(row VisitRow) any { return s.getTimeValue(&row.ClockIn) }},
		{"Clock-out", 17, dateTimeFormat, func(row VisitRow) any { return s.getTimeValue(row.ClockOut) }},
		{"Status", 16, textFormat, func(row VisitRow) any { return s.formatVisitStatus(row) }},
		{"Name", 26, textFormat, func(row VisitRow) any { return cmp.Or(row.VisitorName, "Anonymized visitor") }},
		{"Company", 24, textFormat, func(row VisitRow) any { return row.VisitorCompany }},
		{"Phone", 18, textFormat, func(row VisitRow) any { return row.Phone }},
		{"Email", 28, textFormat, func(row VisitRow) any { return row.Email }},
		{"Purpose", 16, textFormat, func(row VisitRow) any { return row.Purpose }},
		{"Host", 22, textFormat, func(row VisitRow) any { return row.HostName }},
		{"Department", 18, textFormat, func(row VisitRow) any { return row.Department }},
		{"Party size", 10, numberFormat, func(row VisitRow) any { return row.PartySize }},
		{"ID type", 15, textFormat, func(row VisitRow) any { return idTypeLabels[row.IDType] }},
		{"ID number", 12, textFormat, func(row VisitRow) any { return row.IDNumberMasked }},
		{"Clock-out edited", 16, textFormat, func(row VisitRow) any { return formatBoolean(row.ClockOutEdited) }},
		{"Notes", 40, textFormat, func(row VisitRow) any { return row.Notes }},
	}
	return writeWorkbook(ctx, destination, "Visits", columns, func(sink RowSink[VisitRow]) error {
		return s.Repository.StreamVisitRows(ctx, query, sink)
	})
}

// getTimeValue returns the cell value of instant: office time, or an empty cell for nil.
func (s *Service) getTimeValue(instant *time.Time) any {
	if instant == nil {
		return nil
	}
	return instant.In(s.Clock.Location)
}

func (s *Service) formatVisitStatus(row VisitRow) string {
	switch {
	case row.Status == visit.StatusLeft:
		return "Left"
	case s.Visits.IsMissedClockOut(visit.Visit{Status: row.Status, ClockIn: row.ClockIn}):
		return "Missed clock-out"
	default:
		return "Inside"
	}
}

func formatBoolean(value bool) string {
	if value {
		return "Yes"
	}
	return "No"
}
