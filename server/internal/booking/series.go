package booking

import (
	"context"
	"errors"
	"time"

	"github.com/samber/lo"

	"foyer/server/internal/apperror"
	"foyer/server/internal/officetime"
	"foyer/server/internal/record"
)

// Frequency is the interval of a series.
type Frequency string

// Frequencies.
const (
	Weekdays Frequency = "weekdays"
	Weekly   Frequency = "weekly"
	Biweekly Frequency = "biweekly"
)

var intervalDaysByFrequency = map[Frequency]int{Weekdays: 1, Weekly: 7, Biweekly: 14}

// SeriesInput describes a series. Input.Date is its first date, and UntilDate is inclusive.
type SeriesInput struct {
	Input
	Frequency Frequency
	UntilDate officetime.Date
	SkipDates []officetime.Date
}

// Series is the result of CreateSeries.
type Series struct {
	ID           string
	Dates        []officetime.Date
	FirstMeeting Meeting
}

// GenerateSeriesDates returns the dates from first to until. Weekdays omits Saturdays and Sundays.
func GenerateSeriesDates(first, until officetime.Date, frequency Frequency) []officetime.Date {
	var dates []officetime.Date
	for date := first; date <= until; date = date.AddDays(intervalDaysByFrequency[frequency]) {
		weekday := date.ToTime().Weekday()
		if frequency != Weekdays || (weekday != time.Saturday && weekday != time.Sunday) {
			dates = append(dates, date)
		}
	}
	return dates
}

// CreateSeries books every date that is not skipped, or none: apperror.SeriesDatesTaken names the taken dates.
func (s *Service) CreateSeries(ctx context.Context, input SeriesInput, origin record.Origin) (Series, error) {
	// Counting from a past first date bounds the number of generated dates.
	if err := checkHorizon("untilDate", input.UntilDate, min(input.Date, s.Clock.GetToday())); err != nil {
		return Series{}, err
	}
	dates := lo.Without(GenerateSeriesDates(input.Date, input.UntilDate, input.Frequency), input.SkipDates...)
	if len(dates) == 0 {
		return Series{}, apperror.NewField("untilDate", apperror.BeforeStart, "no date to book from %s to untilDate %s", input.Date, input.UntilDate)
	}

	first, err := s.bookDates(ctx, input.Input, dates, input.Frequency, origin)
	if overlap, ok := errors.AsType[*OverlapError](err); ok {
		takenErr := apperror.New(apperror.SeriesDatesTaken, "%s", overlap)
		takenErr.TakenDates = lo.Map(overlap.Dates, func(date officetime.Date, _ int) string { return string(date) })
		return Series{}, takenErr
	}
	if err != nil {
		return Series{}, err
	}
	if first.SeriesID == nil {
		return Series{}, apperror.NewField("Idempotency-Key", apperror.Duplicate, "Idempotency-Key belongs to the single booking %s", first.ID)
	}
	bookings, err := s.listAllBookings(ctx, Query{SeriesID: *first.SeriesID})
	bookedDates := lo.Map(bookings, func(booking Booking, _ int) officetime.Date { return booking.Date })
	return Series{ID: *first.SeriesID, Dates: bookedDates, FirstMeeting: first}, err
}
