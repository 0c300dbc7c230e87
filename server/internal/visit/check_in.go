package visit

import (
	"context"
	"time"

	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
	"foyer/server/internal/outbox"
	"foyer/server/internal/paging"
	"foyer/server/internal/record"
)

// CheckInInput describes a new visit.
type CheckInInput struct {
	VisitorID string
	// Purpose is a purpose label or free text.
	Purpose       string
	HostID        string
	Department    string
	PartySize     int
	SignaturePath string
	Notes         string
	GuestID       *string
	NoticeID      *string
}

// CheckInDefaults is what a returning visitor's check-in starts with.
type CheckInDefaults struct {
	// Host is nil if there is no earlier visit or its host is deactivated.
	Host          *account.User
	Department    string
	InsideVisitID string
}

// NewUnexpectedGuestError reports that guestID is not a guest of a meeting on the visit's date.
func NewUnexpectedGuestError(guestID string) error {
	return apperror.NewField("guestId", apperror.Unknown, "guest %s is not expected today", guestID)
}

// CheckIn creates a visit whose ClockIn is the server time, and queues the host's email.
func (s *Service) CheckIn(ctx context.Context, input CheckInInput, origin record.Origin) (Visit, error) {
	return record.CreateOnce(origin,
		func() (Visit, error) { return s.createVisit(ctx, input, origin) },
		func() (Visit, error) { return s.Visits.GetVisitByOrigin(ctx, origin) },
	)
}

func (s *Service) createVisit(ctx context.Context, input CheckInInput, origin record.Origin) (Visit, error) {
	host, err := s.Users.GetUser(ctx, input.HostID)
	if err != nil {
		return Visit{}, convertNotFound(err, "hostId")
	}
	if !host.Active {
		return Visit{}, apperror.NewField("hostId", apperror.Inactive, "user %s is deactivated", host.ID)
	}
	if input.NoticeID != nil {
		if _, err := s.Settings.GetNotice(ctx, *input.NoticeID); err != nil {
			return Visit{}, convertNotFound(err, "noticeId")
		}
	}
	purpose, isListed, err := s.findPurpose(ctx, input.Purpose)
	if err != nil {
		return Visit{}, err
	}

	now := s.Clock.Now()
	visit := Visit{
		ID:             record.NewID(),
		Purpose:        input.Purpose,
		HostID:         host.ID,
		HostName:       host.DisplayName,
		Department:     input.Department,
		PartySize:      input.PartySize,
		ClockIn:        now,
		Status:         StatusInside,
		SignaturePath:  input.SignaturePath,
		Notes:          input.Notes,
		DayKey:         s.Clock.GetDate(now),
		GuestID:        input.GuestID,
		NoticeID:       input.NoticeID,
		CreatedBy:      origin.CreatedBy,
		IdempotencyKey: origin.IdempotencyKey,
	}
	if isListed {
		visit.PurposeID, visit.Purpose = &purpose.ID, purpose.Label
	}
	buildVisit := func(visitor Visitor) (Visit, error) {
		visit.VisitorID, visit.VisitorName, visit.VisitorCompany = visitor.ID, visitor.Name, visitor.Company
		return visit, checkNotAnonymized(visitor)
	}
	created, err := s.Visits.CreateVisit(ctx, input.VisitorID, buildVisit, outbox.NewMessage(outbox.VisitorArrived, now, visit.ID))
	return created, convertNotFound(err, "visitorId")
}

// GetCheckInDefaults returns the host and department of the visitor's last visit, and the newest
// visit that is still inside.
func (s *Service) GetCheckInDefaults(ctx context.Context, visitorID string) (CheckInDefaults, error) {
	var defaults CheckInDefaults
	if _, err := s.Visitors.GetVisitor(ctx, visitorID); err != nil {
		return defaults, err
	}
	newestOnly := paging.Window[time.Time]{Limit: 1}
	lastVisits, err := s.Visits.ListVisits(ctx, Query{VisitorID: visitorID}, newestOnly)
	if err != nil || len(lastVisits) == 0 {
		return defaults, err
	}
	host, err := s.Users.GetUser(ctx, lastVisits[0].HostID)
	if err != nil {
		return defaults, err
	}
	if host.Active {
		defaults.Host, defaults.Department = &host, lastVisits[0].Department
	}
	insideVisits, err := s.Visits.ListVisits(ctx, Query{VisitorID: visitorID, InsideOnly: true}, newestOnly)
	if len(insideVisits) > 0 {
		defaults.InsideVisitID = insideVisits[0].ID
	}
	return defaults, err
}

// convertNotFound turns apperror.NotFound for a referenced record into an error of the referring field.
func convertNotFound(err error, field string) error {
	if apperror.HasCode(err, apperror.NotFound) {
		return apperror.NewField(field, apperror.Unknown, "%s refers to no record", field)
	}
	return err
}
