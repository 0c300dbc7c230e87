package memory

import (
	"context"
	"strings"

	"github.com/samber/lo"

	"foyer/server/internal/events"
	"foyer/server/internal/record"
	"foyer/server/internal/visit"
)

func (s *store) ListPurposes(context.Context) ([]visit.Purpose, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.purposes.listRows(), nil
}

func (s *store) GetPurposeByOrigin(_ context.Context, origin record.Origin) (visit.Purpose, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.purposes.getRowByOrigin(origin)
}

func (s *store) CreatePurpose(_ context.Context, purpose visit.Purpose) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	origin := record.Origin{CreatedBy: lo.FromPtr(purpose.CreatedBy), IdempotencyKey: purpose.IdempotencyKey}
	if err := s.purposes.checkOrigin(origin); err != nil {
		return err
	}
	if s.hasDuplicateLabel(purpose) {
		return visit.ErrDuplicatePurpose
	}
	s.purposes.setRowWithOrigin(purpose.ID, purpose, origin)
	s.publishEvent(events.Purposes, purpose.ID)
	return nil
}

func (s *store) UpdatePurpose(_ context.Context, id string, applyChange func(*visit.Purpose)) (visit.Purpose, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	purpose, err := s.purposes.getRow(id)
	if err != nil {
		return visit.Purpose{}, err
	}
	applyChange(&purpose)
	if s.hasDuplicateLabel(purpose) {
		return visit.Purpose{}, visit.ErrDuplicatePurpose
	}
	s.purposes.setRow(id, purpose)
	for _, row := range s.filterVisits(visit.Query{PurposeID: id}) {
		row.Purpose = purpose.Label
		s.visits.setRow(row.ID, row)
	}
	s.publishEvent(events.Purposes, id)
	return purpose, nil
}

func (s *store) GetNotice(_ context.Context, id string) (visit.Notice, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.notices.getRow(id)
}

func (s *store) GetLatestNotice(context.Context) (visit.Notice, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return lo.LastOrEmpty(s.notices.listRows()), nil
}

func (s *store) CreateNotice(_ context.Context, notice visit.Notice) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.notices.setRow(notice.ID, notice)
	s.publishEvent(events.Notice, notice.ID)
	return nil
}

func (s *store) hasDuplicateLabel(purpose visit.Purpose) bool {
	return s.purposes.countRows(func(other visit.Purpose) bool {
		return other.ID != purpose.ID && strings.EqualFold(other.Label, purpose.Label)
	}) > 0
}
