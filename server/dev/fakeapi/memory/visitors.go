package memory

import (
	"context"
	"strings"
	"time"

	"foyer/server/internal/events"
	"foyer/server/internal/paging"
	"foyer/server/internal/record"
	"foyer/server/internal/visit"
)

func (s *store) GetVisitor(_ context.Context, id string) (visit.Visitor, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.visitors.getRow(id)
}

func (s *store) GetVisitorByOrigin(_ context.Context, origin record.Origin) (visit.Visitor, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.visitors.getRowByOrigin(origin)
}

func (s *store) ListVisitors(_ context.Context, query visit.VisitorQuery, window paging.Window[time.Time]) ([]visit.Visitor, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	visitors := s.visitors.filterRows(func(visitor visit.Visitor) bool {
		return visitor.AnonymizedAt == nil && containsTerms(visitor.SearchText, query.Terms) && matchesContact(visitor, query)
	})
	return selectWindow(visitors, window, getVisitorPosition, compareNewestFirst), nil
}

func (s *store) CreateVisitor(_ context.Context, visitor visit.Visitor, checkPhone func([]visit.Visitor) error) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	origin := record.Origin{CreatedBy: visitor.CreatedBy, IdempotencyKey: visitor.IdempotencyKey}
	if err := s.visitors.checkOrigin(origin); err != nil {
		return err
	}
	if err := checkPhone(s.listOthersWithPhone(visitor)); err != nil {
		return err
	}
	if err := s.replaceIDPhoto("", visitor.IDPhotoPath); err != nil {
		return err
	}
	s.visitors.setRowWithOrigin(visitor.ID, visitor, origin)
	s.publishEvent(events.Visitors, visitor.ID)
	return nil
}

func (s *store) UpdateVisitor(
	_ context.Context,
	id string,
	applyChange func(*visit.Visitor) error,
	checkPhone func([]visit.Visitor) error,
) (visit.Visitor, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.changeVisitor(id, func(visitor *visit.Visitor) error {
		if err := applyChange(visitor); err != nil {
			return err
		}
		return checkPhone(s.listOthersWithPhone(*visitor))
	})
}

func (s *store) AnonymizeVisitor(_ context.Context, id string, clearDetails func(*visit.Visitor)) (visit.Visitor, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.changeVisitor(id, func(visitor *visit.Visitor) error {
		clearDetails(visitor)
		for _, row := range s.filterVisits(visit.Query{VisitorID: id}) {
			s.anonymizeVisit(row)
		}
		s.publishEvent(events.Bookings)
		return nil
	})
}

// changeVisitor stores the result of applyChange and copies the name and company to the visitor's visits.
func (s *store) changeVisitor(id string, applyChange func(*visit.Visitor) error) (visit.Visitor, error) {
	visitor, err := s.visitors.getRow(id)
	if err != nil {
		return visit.Visitor{}, err
	}
	previousPhotoPath := visitor.IDPhotoPath
	if err := applyChange(&visitor); err != nil {
		return visit.Visitor{}, err
	}
	if err := s.replaceIDPhoto(previousPhotoPath, visitor.IDPhotoPath); err != nil {
		return visit.Visitor{}, err
	}
	s.visitors.setRow(id, visitor)
	for _, row := range s.filterVisits(visit.Query{VisitorID: id}) {
		row.VisitorName, row.VisitorCompany = visitor.Name, visitor.Company
		s.visits.setRow(row.ID, row)
	}
	s.publishEvent(events.Visitors, id)
	return visitor, nil
}

func (s *store) anonymizeVisit(row visit.Visit) {
	s.releaseUpload(row.SignaturePath)
	row.Notes, row.SignaturePath = "", ""
	if row.PurposeID == nil {
		row.Purpose = visit.OtherPurpose
	}
	s.visits.setRow(row.ID, row)
	if row.GuestID != nil {
		s.anonymizeGuests(s.guests.rows[*row.GuestID].InvitationID)
	}
}

func (s *store) listOthersWithPhone(visitor visit.Visitor) []visit.Visitor {
	return s.visitors.filterRows(func(other visit.Visitor) bool {
		return other.PhoneNorm == visitor.PhoneNorm && other.ID != visitor.ID && other.AnonymizedAt == nil
	})
}

func matchesContact(visitor visit.Visitor, query visit.VisitorQuery) bool {
	if query.PhoneSuffix == "" && query.Email == "" {
		return true
	}
	return visit.GetPhoneSuffix(visitor.PhoneNorm) == query.PhoneSuffix || (query.Email != "" && strings.EqualFold(visitor.Email, query.Email))
}

func getVisitorPosition(visitor visit.Visitor) paging.Position[time.Time] {
	return paging.Position[time.Time]{Key: visitor.LastVisitAt, ID: visitor.ID}
}
