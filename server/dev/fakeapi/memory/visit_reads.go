package memory

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/samber/lo"

	"foyer/server/internal/officetime"
	"foyer/server/internal/paging"
	"foyer/server/internal/record"
	"foyer/server/internal/visit"
)

func (s *store) GetVisitDetail(_ context.Context, id string) (visit.Detail, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	row, err := s.visits.getRow(id)
	if err != nil {
		return visit.Detail{}, err
	}
	detail := visit.Detail{
		Visit:         row,
		Visitor:       s.visitors.rows[row.VisitorID],
		ClockOutEdits: s.clockOutEdits.filterRows(func(edit visit.ClockOutEdit) bool { return edit.VisitID == id }),
	}
	if row.NoticeID != nil {
		detail.NoticeText = s.notices.rows[*row.NoticeID].Text
	}
	if row.GuestID != nil {
		meeting := s.bookings.rows[s.guests.rows[*row.GuestID].BookingID]
		detail.Meeting = &visit.MeetingReference{BookingID: meeting.ID, Title: meeting.Title}
	}
	return detail, nil
}

func (s *store) GetVisitByOrigin(_ context.Context, origin record.Origin) (visit.Visit, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.visits.getRowByOrigin(origin)
}

func (s *store) ListVisits(_ context.Context, query visit.Query, window paging.Window[time.Time]) ([]visit.Visit, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return selectWindow(s.filterVisits(query), window, getVisitPosition, compareNewestFirst), nil
}

func (s *store) ListRollCallEntries(context.Context) ([]visit.RollCallEntry, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	rows := s.filterVisits(visit.Query{InsideOnly: true})
	slices.SortStableFunc(rows, func(a, b visit.Visit) int {
		return cmp.Compare(s.visitors.rows[a.VisitorID].NameNorm, s.visitors.rows[b.VisitorID].NameNorm)
	})
	return lo.Map(rows, func(row visit.Visit, _ int) visit.RollCallEntry {
		return visit.RollCallEntry{
			VisitID:     row.ID,
			VisitorName: row.VisitorName,
			Phone:       s.visitors.rows[row.VisitorID].Phone,
			PartySize:   row.PartySize,
			HostName:    row.HostName,
			ClockIn:     row.ClockIn,
		}
	}), nil
}

func (s *store) GetCounts(_ context.Context, today officetime.Date, missedBefore time.Time) (visit.Counts, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return visit.Counts{
		TotalVisits:            len(s.visits.rows),
		InsideNow:              len(s.filterVisits(visit.Query{InsideOnly: true})),
		TodayVisitCount:        s.visits.countRows(func(row visit.Visit) bool { return row.DayKey == today }),
		MissedClockOutCount:    len(s.filterVisits(visit.Query{InsideOnly: true, ClockInBefore: missedBefore})),
		AnonymizedVisitorCount: s.visitors.countRows(func(row visit.Visitor) bool { return row.AnonymizedAt != nil }),
	}, nil
}

func (s *store) filterVisits(query visit.Query) []visit.Visit {
	return s.visits.filterRows(func(row visit.Visit) bool {
		return (query.VisitorID == "" || row.VisitorID == query.VisitorID) &&
			(!query.InsideOnly || row.Status == visit.StatusInside) &&
			(query.PurposeID == "" || lo.FromPtr(row.PurposeID) == query.PurposeID) &&
			(!query.FreeTextOnly || row.PurposeID == nil) &&
			(query.FreeText == "" || row.Purpose == query.FreeText) &&
			!row.ClockIn.Before(query.ClockInFrom) &&
			(query.ClockInBefore.IsZero() || row.ClockIn.Before(query.ClockInBefore))
	})
}

func getVisitPosition(row visit.Visit) paging.Position[time.Time] {
	return paging.Position[time.Time]{Key: row.ClockIn, ID: row.ID}
}
