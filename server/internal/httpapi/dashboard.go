package httpapi

import (
	"context"

	"foyer/server/api"
	"foyer/server/internal/booking"
	"foyer/server/internal/visit"
)

func (s *Server) GetDashboard(ctx context.Context, _ api.GetDashboardRequestObject) (api.GetDashboardResponseObject, error) {
	dashboard, err := s.Visits.GetDashboard(ctx)
	if err != nil {
		return nil, err
	}
	meetingCount, err := s.Bookings.CountTodayMeetings(ctx)
	return api.GetDashboard200JSONResponse{
		TotalVisits:            dashboard.TotalVisits,
		TodayVisitCount:        dashboard.TodayVisitCount,
		InsideNow:              dashboard.InsideNow,
		MissedClockOutCount:    dashboard.MissedClockOutCount,
		TodayMeetingCount:      meetingCount,
		AnonymizedVisitorCount: dashboard.AnonymizedVisitorCount,
		RecentVisits:           convertItems(dashboard.RecentVisits, s.toVisitJSON),
	}, err
}

func (s *Server) ListExpectedGuests(ctx context.Context, _ api.ListExpectedGuestsRequestObject) (api.ListExpectedGuestsResponseObject, error) {
	guests, err := s.Bookings.ListExpectedGuests(ctx)
	return api.ListExpectedGuests200JSONResponse{Items: convertItems(guests, toExpectedGuestJSON)}, err
}

func (s *Server) GetRollCall(ctx context.Context, _ api.GetRollCallRequestObject) (api.GetRollCallResponseObject, error) {
	entries, err := s.Visits.ListRollCallEntries(ctx)
	return api.GetRollCall200JSONResponse{GeneratedAt: s.Clock.Now(), Items: convertItems(entries, s.toRollCallEntryJSON)}, err
}

func toExpectedGuestJSON(expected booking.ExpectedGuest) api.ExpectedGuest {
	meeting := expected.Meeting
	return api.ExpectedGuest{
		Guest:        toGuestJSON(expected.Guest),
		BookingID:    meeting.ID,
		MeetingTitle: meeting.Title,
		RoomName:     meeting.RoomName,
		Date:         string(meeting.Date),
		StartMin:     meeting.StartMin,
		EndMin:       meeting.EndMin,
		Host:         toPersonJSON(meeting.Organizer),
	}
}

func (s *Server) toRollCallEntryJSON(entry visit.RollCallEntry) api.RollCallEntry {
	return api.RollCallEntry{
		VisitID:          entry.VisitID,
		VisitorName:      entry.VisitorName,
		Phone:            entry.Phone,
		PartySize:        entry.PartySize,
		HostName:         entry.HostName,
		ClockIn:          entry.ClockIn,
		ClockOutDeadline: s.Visits.GetClockOutDeadline(entry.ClockIn),
	}
}
