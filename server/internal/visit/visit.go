package visit

import (
	"context"
	"strings"
	"time"

	"github.com/samber/lo"

	"foyer/server/internal/apperror"
	"foyer/server/internal/officetime"
	"foyer/server/internal/paging"
)

const recentVisitCount = 10

// Scope is the coarse filter of the visit list.
type Scope string

// Scopes.
const (
	ScopeAll    Scope = "all"
	ScopeInside Scope = "inside"
	ScopeToday  Scope = "today"
	ScopeMissed Scope = "missed"
)

// Filter selects visits. Its fields combine, and a zero field does not filter.
type Filter struct {
	Scope Scope
	// Purpose is a purpose label, a free text, or OtherPurpose for every free text.
	Purpose string
	// From and To are inclusive.
	From officetime.Date
	To   officetime.Date
}

// Dashboard is the visitor log's part of HR Home.
type Dashboard struct {
	Counts
	RecentVisits []Visit
}

// GetVisitDetail returns a visit with its related records.
func (s *Service) GetVisitDetail(ctx context.Context, id string) (Detail, error) {
	return s.Visits.GetVisitDetail(ctx, id)
}

// UpdateNotes replaces a visit's notes, unless notes is nil.
func (s *Service) UpdateNotes(ctx context.Context, id string, notes *string) (Visit, error) {
	return s.Visits.UpdateVisit(ctx, id, func(visit *Visit) (*ClockOutEdit, error) {
		visit.Notes = lo.FromPtrOr(notes, visit.Notes)
		return nil, nil
	})
}

// ListVisits returns the visits that match filter, newest first.
func (s *Service) ListVisits(ctx context.Context, filter Filter, request paging.Request) (paging.Page[Visit], error) {
	query, err := s.BuildQuery(ctx, filter)
	if err != nil {
		return paging.Page[Visit]{}, err
	}
	return s.loadVisitPage(ctx, query, request)
}

// ListVisitorVisits returns a visitor's history, newest first.
func (s *Service) ListVisitorVisits(ctx context.Context, visitorID string, request paging.Request) (paging.Page[Visit], error) {
	if _, err := s.Visitors.GetVisitor(ctx, visitorID); err != nil {
		return paging.Page[Visit]{}, err
	}
	return s.loadVisitPage(ctx, Query{VisitorID: visitorID}, request)
}

// ListRollCallEntries returns every visit that is inside, missed clock-outs included.
func (s *Service) ListRollCallEntries(ctx context.Context) ([]RollCallEntry, error) {
	return s.Visits.ListRollCallEntries(ctx)
}

// GetDashboard returns the counters and the most recent visits.
func (s *Service) GetDashboard(ctx context.Context) (Dashboard, error) {
	counts, err := s.Visits.GetCounts(ctx, s.Clock.GetToday(), s.GetLastDeadline())
	if err != nil {
		return Dashboard{}, err
	}
	visits, err := s.Visits.ListVisits(ctx, Query{}, paging.Window[time.Time]{Limit: recentVisitCount})
	return Dashboard{Counts: counts, RecentVisits: visits}, err
}

// BuildQuery resolves filter's purpose label and office dates.
func (s *Service) BuildQuery(ctx context.Context, filter Filter) (Query, error) {
	if filter.To != "" && filter.To < filter.From {
		return Query{}, apperror.NewField("to", apperror.BeforeStart, "to %s is before from %s", filter.To, filter.From)
	}
	var lowerBounds, upperBounds []time.Time
	if filter.From != "" {
		lowerBounds = append(lowerBounds, s.Clock.GetDayStart(filter.From))
	}
	if filter.To != "" {
		upperBounds = append(upperBounds, s.Clock.GetDayStart(filter.To.AddDays(1)))
	}
	if filter.Scope == ScopeToday {
		today := s.Clock.GetToday()
		lowerBounds = append(lowerBounds, s.Clock.GetDayStart(today))
		upperBounds = append(upperBounds, s.Clock.GetDayStart(today.AddDays(1)))
	}
	if filter.Scope == ScopeMissed {
		upperBounds = append(upperBounds, s.GetLastDeadline())
	}
	query := Query{
		InsideOnly:    filter.Scope == ScopeInside || filter.Scope == ScopeMissed,
		ClockInFrom:   lo.Latest(lowerBounds...),
		ClockInBefore: lo.Earliest(upperBounds...),
	}
	if filter.Purpose == "" {
		return query, nil
	}

	purpose, isListed, err := s.findPurpose(ctx, filter.Purpose)
	switch {
	case isListed:
		query.PurposeID = purpose.ID
	case strings.EqualFold(filter.Purpose, OtherPurpose):
		query.FreeTextOnly = true
	default:
		query.FreeTextOnly, query.FreeText = true, filter.Purpose
	}
	return query, err
}

func (s *Service) loadVisitPage(ctx context.Context, query Query, request paging.Request) (paging.Page[Visit], error) {
	return paging.LoadPage(request,
		func(visit Visit) paging.Position[time.Time] {
			return paging.Position[time.Time]{Key: visit.ClockIn, ID: visit.ID}
		},
		func(window paging.Window[time.Time]) ([]Visit, error) { return s.Visits.ListVisits(ctx, query, window) },
	)
}
