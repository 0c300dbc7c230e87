package httpapi

import (
	"context"

	"foyer/server/api"
	"foyer/server/internal/officetime"
	"foyer/server/internal/report"
)

func (s *Server) GetReport(ctx context.Context, request api.GetReportRequestObject) (api.GetReportResponseObject, error) {
	summary, err := s.Reports.GetReport(ctx, toDateRange(request.Params))
	toLabelCountJSON := func(count report.LabelCount) api.LabelCount { return api.LabelCount(count) }
	return api.GetReport200JSONResponse{
		From:                  request.Params.From,
		To:                    request.Params.To,
		Granularity:           api.Granularity(summary.Granularity),
		VisitCount:            summary.VisitCount,
		PreviousVisitCount:    summary.PreviousVisitCount,
		MedianDurationMinutes: summary.MedianDurationMinutes,
		Periods:               convertItems(summary.Periods, toPeriodJSON),
		ByPurpose:             convertItems(summary.ByPurpose, toLabelCountJSON),
		ByDepartment:          convertItems(summary.ByDepartment, toLabelCountJSON),
		ByHour:                summary.ByHour[:],
		Rooms:                 convertItems(summary.Rooms, func(usage report.RoomUsage) api.RoomUsage { return api.RoomUsage(usage) }),
	}, err
}

func toDateRange(params api.GetReportParams) report.DateRange {
	return report.DateRange{From: officetime.Date(params.From), To: officetime.Date(params.To)}
}

func toPeriodJSON(period report.Period) api.ReportPeriod {
	return api.ReportPeriod{From: string(period.From), To: string(period.To), VisitCount: period.VisitCount, PreviousVisitCount: period.PreviousVisitCount}
}
