package memory

import (
	"context"

	"github.com/samber/lo"

	"foyer/server/internal/events"
	"foyer/server/internal/outbox"
	"foyer/server/internal/record"
	"foyer/server/internal/visit"
)

func (s *store) CreateVisit(
	_ context.Context,
	visitorID string,
	buildVisit func(visit.Visitor) (visit.Visit, error),
	_ outbox.Message,
) (visit.Visit, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	visitor, err := s.visitors.getRow(visitorID)
	if err != nil {
		return visit.Visit{}, err
	}
	created, err := buildVisit(visitor)
	if err != nil {
		return visit.Visit{}, err
	}
	if err := s.insertVisit(created); err != nil {
		return visit.Visit{}, err
	}
	visitor.VisitCount++
	visitor.LastVisitAt = lo.Latest(visitor.LastVisitAt, created.ClockIn)
	s.visitors.setRow(visitorID, visitor)
	s.publishEvent(events.Visits, created.ID)
	return created, nil
}

func (s *store) UpdateVisit(_ context.Context, id string, applyChange func(*visit.Visit) (*visit.ClockOutEdit, error)) (visit.Visit, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	row, err := s.visits.getRow(id)
	if err != nil {
		return visit.Visit{}, err
	}
	edit, err := applyChange(&row)
	if err != nil {
		return visit.Visit{}, err
	}
	s.visits.setRow(id, row)
	if edit != nil {
		s.clockOutEdits.setRow(edit.ID, *edit)
	}
	s.publishEvent(events.Visits, id)
	return row, nil
}

// insertVisit stores a visit, retains its signature and marks its guest as arrived.
func (s *store) insertVisit(created visit.Visit) error {
	origin := record.Origin{CreatedBy: created.CreatedBy, IdempotencyKey: created.IdempotencyKey}
	if err := s.visits.checkOrigin(origin); err != nil {
		return err
	}
	if !lo.HasKey(s.uploads.rows, created.SignaturePath) {
		return visit.NewUnknownUploadError("signaturePath")
	}
	if created.GuestID != nil {
		if err := s.markGuestArrived(*created.GuestID, created); err != nil {
			return err
		}
	}
	s.retainUpload(created.SignaturePath)
	s.visits.setRowWithOrigin(created.ID, created, origin)
	return nil
}
