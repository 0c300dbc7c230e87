package visit

import (
	"context"
	"strings"

	"github.com/samber/lo"

	"foyer/server/internal/apperror"
	"foyer/server/internal/record"
)

// OtherPurpose stands for every free-text purpose in filters and reports, so no purpose may have it as its label.
const OtherPurpose = "Other"

var (
	// ErrDuplicatePurpose reports a label that another purpose has.
	ErrDuplicatePurpose = apperror.NewField("label", apperror.Duplicate, "another purpose has this label")
	errReservedPurpose  = apperror.NewField("label", apperror.Reserved, "label %q is reserved", OtherPurpose)
)

// ListPurposes returns all purposes in the order of their creation.
func (s *Service) ListPurposes(ctx context.Context) ([]Purpose, error) {
	return s.Settings.ListPurposes(ctx)
}

// CreatePurpose adds an active purpose.
func (s *Service) CreatePurpose(ctx context.Context, label string, origin record.Origin) (Purpose, error) {
	if strings.EqualFold(label, OtherPurpose) {
		return Purpose{}, errReservedPurpose
	}
	purpose := Purpose{
		ID:             record.NewID(),
		Label:          label,
		Active:         true,
		CreatedBy:      &origin.CreatedBy,
		IdempotencyKey: origin.IdempotencyKey,
	}
	return record.CreateOnce(origin,
		func() (Purpose, error) { return purpose, s.Settings.CreatePurpose(ctx, purpose) },
		func() (Purpose, error) { return s.Settings.GetPurposeByOrigin(ctx, origin) },
	)
}

// UpdatePurpose sets the fields that are not nil.
func (s *Service) UpdatePurpose(ctx context.Context, id string, label *string, active *bool) (Purpose, error) {
	if strings.EqualFold(lo.FromPtr(label), OtherPurpose) {
		return Purpose{}, errReservedPurpose
	}
	return s.Settings.UpdatePurpose(ctx, id, func(purpose *Purpose) {
		purpose.Label = lo.FromPtrOr(label, purpose.Label)
		purpose.Active = lo.FromPtrOr(active, purpose.Active)
	})
}

// findPurpose returns the purpose that has label in any letter case.
func (s *Service) findPurpose(ctx context.Context, label string) (Purpose, bool, error) {
	purposes, err := s.Settings.ListPurposes(ctx)
	purpose, found := lo.Find(purposes, func(purpose Purpose) bool { return strings.EqualFold(purpose.Label, label) })
	return purpose, found, err
}
