package report

import (
	"context"

	"github.com/samber/lo"

	"foyer/server/internal/apperror"
	"foyer/server/internal/officetime"
	"foyer/server/internal/visit"
)

const (
	maxReportDays = 1096
	// maxDailyPeriods is the longest range that is reported by day and not by month.
	maxDailyPeriods = 62
)

// Granularity is the length of a report's periods.
type Granularity string

// Granularities.
const (
	ByDay   Granularity = "day"
	ByMonth Granularity = "month"
)

// Report summarizes a date range.
type Report struct {
	VisitStatistics
	Granularity        Granularity
	VisitCount         int
	PreviousVisitCount int
	Periods            []Period
	Rooms              []RoomUsage
}

// Period is a day or a month of a report. PreviousVisitCount covers the days at the same offsets in
// the previous range.
type Period struct {
	DateRange
	VisitCount         int
	PreviousVisitCount int
}

// DayCount is the number of visits on one date.
type DayCount struct {
	DayKey     officetime.Date
	VisitCount int
}

// VisitStatistics aggregates visits. Its lists are ordered by count, descending.
type VisitStatistics struct {
	// ByPurpose counts every free-text purpose as visit.OtherPurpose.
	ByPurpose    []LabelCount
	ByDepartment []LabelCount
	ByHour       [24]int
	// MedianDurationMinutes is nil if no visit has a clock-out.
	MedianDurationMinutes *float64
}

// LabelCount is the number of visits that have one label.
type LabelCount struct {
	Count int
	Label string
}

// RoomUsage is a room's booked time. Share is its fraction of the booked time of all rooms.
type RoomUsage struct {
	BookedMinutes int
	RoomID        string
	RoomName      string
	Share         float64
}

// GetReport summarizes dates and compares them with the same number of days before.
func (s *Service) GetReport(ctx context.Context, dates DateRange) (Report, error) {
	query, err := s.Visits.BuildQuery(ctx, visit.Filter{From: dates.From, To: dates.To})
	if err != nil {
		return Report{}, err
	}
	dayCount := dates.countDays()
	if dayCount > maxReportDays {
		return Report{}, apperror.NewLimit("to", apperror.RangeTooLong, dayCount, maxReportDays)
	}

	report := Report{Granularity: lo.Ternary(dayCount <= maxDailyPeriods, ByDay, ByMonth)}
	dayCounts, err := s.Repository.ListDayCounts(ctx, DateRange{From: dates.From.AddDays(-dayCount), To: dates.To})
	if err != nil {
		return Report{}, err
	}
	report.Periods = buildPeriods(dates, report.Granularity, dayCounts)
	for _, period := range report.Periods {
		report.VisitCount += period.VisitCount
		report.PreviousVisitCount += period.PreviousVisitCount
	}
	if report.VisitStatistics, err = s.Repository.GetVisitStatistics(ctx, query, s.Clock.Location.String()); err != nil {
		return Report{}, err
	}
	report.Rooms, err = s.loadRoomUsage(ctx, dates)
	return report, err
}

func buildPeriods(dates DateRange, granularity Granularity, dayCounts []DayCount) []Period {
	countsByDate := lo.KeyBy(dayCounts, func(count DayCount) officetime.Date { return count.DayKey })
	var periods []Period
	for date := dates.From; date <= dates.To; date = date.AddDays(1) {
		if date == dates.From || granularity == ByDay || date.ToTime().Day() == 1 {
			periods = append(periods, Period{DateRange: DateRange{From: date}})
		}
		period := &periods[len(periods)-1]
		period.To = date
		period.VisitCount += countsByDate[date].VisitCount
		period.PreviousVisitCount += countsByDate[date.AddDays(-dates.countDays())].VisitCount
	}
	return periods
}

func (s *Service) loadRoomUsage(ctx context.Context, dates DateRange) ([]RoomUsage, error) {
	rooms, err := s.Repository.ListRoomUsage(ctx, dates)
	totalMinutes := lo.SumBy(rooms, func(room RoomUsage) int { return room.BookedMinutes })
	for index := range rooms {
		rooms[index].Share = float64(rooms[index].BookedMinutes) / float64(max(totalMinutes, 1))
	}
	return rooms, err
}
