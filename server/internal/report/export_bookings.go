package report

import (
	"context"
	"io"

	"foyer/server/internal/officetime"
)

// BookingRow is a booking with the names of its participants.
type BookingRow struct {
	Date          officetime.Date
	StartMin      int
	EndMin        int
	RoomName      string
	Title         string
	Agenda        string
	OrganizerName string
	MemberNames   string
	GuestNames    string
	Private       bool
	Cancelled     bool
}

// ExportBookings writes the bookings on dates, cancelled ones included, as an XLSX file.
func (s *Service) ExportBookings(ctx context.Context, dates DateRange, destination io.Writer) error {
	if err := dates.checkOrder(); err != nil {
		return err
	}
	columns := []column[BookingRow]{
		{"Start", 17, dateTimeFormat, func(row BookingRow) any { return s.getTimeValue(new(s.Clock.GetInstant(row.Date, row.StartMin))) }},
		{"End", 17, dateTimeFormat, func(row BookingRow) any { return s.getTimeValue(new(s.Clock.GetInstant(row.Date, row.EndMin))) }},
		{"Room", 18, textFormat, func(row BookingRow) any { return row.RoomName }},
		{"Title", 30, textFormat, func(row BookingRow) any { return row.Title }},
		{"Organizer", 22, textFormat, func(row BookingRow) any { return row.OrganizerName }},
		{"Members", 40, textFormat, func(row BookingRow) any { return row.MemberNames }},
		{"Guests", 30, textFormat, func(row BookingRow) any { return row.GuestNames }},
		{"Private", 9, textFormat, func(row BookingRow) any { return formatBoolean(row.Private) }},
		{"Cancelled", 10, textFormat, func(row BookingRow) any { return formatBoolean(row.Cancelled) }},
		{"Agenda", 40, textFormat, func(row BookingRow) any { return row.Agenda }},
	}
	return writeWorkbook(ctx, destination, "Bookings", columns, func(sink RowSink[BookingRow]) error {
		return s.Repository.StreamBookingRows(ctx, dates, sink)
	})
}
