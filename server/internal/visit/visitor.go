package visit

import (
	"context"
	"strings"
	"time"

	"github.com/samber/lo"

	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
	"foyer/server/internal/paging"
	"foyer/server/internal/record"
	"foyer/server/internal/search"
)

const visibleIDCharacterCount = 4

// VisitorInput holds a visitor's details. In an update, nil leaves a field as it is.
type VisitorInput struct {
	Name        *string
	Phone       *string
	Email       *string
	Company     *string
	IDType      *string
	IDNumber    *string
	IDPhotoPath *string
	// AllowSharedPhone accepts a phone number that a visitor with another name has.
	AllowSharedPhone bool
}

// VisitorSearch selects visitors by search text, or by the phone or email of a returning visitor.
type VisitorSearch struct {
	Text  string
	Phone string
	Email string
}

// MaskIDNumber returns "••••" and the last 4 characters of idNumber, not counting spaces.
func MaskIDNumber(idNumber string) string {
	characters := []rune(strings.Join(strings.Fields(idNumber), ""))
	return "••••" + string(characters[max(0, len(characters)-visibleIDCharacterCount):])
}

// GetPhoneSuffix returns the last PhoneSuffixLength digits of phone, or all if it has fewer.
func GetPhoneSuffix(phone string) string {
	digits := search.NormalizePhone(phone)
	return digits[max(0, len(digits)-PhoneSuffixLength):]
}

// GetVisitor returns a visitor, anonymized or not.
func (s *Service) GetVisitor(ctx context.Context, id string) (Visitor, error) {
	return s.Visitors.GetVisitor(ctx, id)
}

// ListVisitors returns the matching visitors, most recent visit first.
func (s *Service) ListVisitors(ctx context.Context, criteria VisitorSearch, request paging.Request) (paging.Page[Visitor], error) {
	query := VisitorQuery{
		Terms:       search.ParseQuery(criteria.Text),
		PhoneSuffix: GetPhoneSuffix(criteria.Phone),
		Email:       criteria.Email,
	}
	return paging.LoadPage(request,
		func(visitor Visitor) paging.Position[time.Time] {
			return paging.Position[time.Time]{Key: visitor.LastVisitAt, ID: visitor.ID}
		},
		func(window paging.Window[time.Time]) ([]Visitor, error) {
			return s.Visitors.ListVisitors(ctx, query, window)
		},
	)
}

// CreateVisitor adds a visitor, storing only the masked ID number.
func (s *Service) CreateVisitor(ctx context.Context, input VisitorInput, origin record.Origin) (Visitor, error) {
	visitor := Visitor{
		ID:             record.NewID(),
		LastVisitAt:    s.Clock.Now(),
		CreatedBy:      origin.CreatedBy,
		IdempotencyKey: origin.IdempotencyKey,
	}
	input.applyTo(&visitor)
	checkPhone := func(others []Visitor) error { return checkDuplicates(visitor, others, input.AllowSharedPhone) }
	return record.CreateOnce(origin,
		func() (Visitor, error) { return visitor, s.Visitors.CreateVisitor(ctx, visitor, checkPhone) },
		func() (Visitor, error) { return s.Visitors.GetVisitorByOrigin(ctx, origin) },
	)
}

// UpdateVisitor corrects a visitor's details.
func (s *Service) UpdateVisitor(ctx context.Context, id string, input VisitorInput) (Visitor, error) {
	var previous, updated Visitor
	applyChange := func(visitor *Visitor) error {
		previous = *visitor
		input.applyTo(visitor)
		updated = *visitor
		return checkNotAnonymized(previous)
	}
	checkPhone := func(others []Visitor) error {
		return checkDuplicates(updated, others, input.AllowSharedPhone || updated.PhoneNorm == previous.PhoneNorm)
	}
	return s.Visitors.UpdateVisitor(ctx, id, applyChange, checkPhone)
}

// AnonymizeVisitor clears a visitor's personal data and deletes their images. Repeating it keeps
// the first record of who did it.
func (s *Service) AnonymizeVisitor(ctx context.Context, id string) (Visitor, error) {
	user := account.GetCaller(ctx).User
	visitor, err := s.Visitors.AnonymizeVisitor(ctx, id, func(visitor *Visitor) {
		if visitor.AnonymizedAt != nil {
			return
		}
		*visitor = Visitor{
			ID:               visitor.ID,
			IDType:           "other",
			VisitCount:       visitor.VisitCount,
			LastVisitAt:      visitor.LastVisitAt,
			CreatedBy:        visitor.CreatedBy,
			IdempotencyKey:   visitor.IdempotencyKey,
			AnonymizedAt:     new(s.Clock.Now()),
			AnonymizedBy:     &user.ID,
			AnonymizedByName: user.DisplayName,
		}
	})
	if err != nil {
		return Visitor{}, err
	}
	return visitor, s.DeleteUnusedUploads(ctx)
}

func (i VisitorInput) applyTo(visitor *Visitor) {
	visitor.Name = lo.FromPtrOr(i.Name, visitor.Name)
	visitor.Phone = lo.FromPtrOr(i.Phone, visitor.Phone)
	visitor.Email = lo.FromPtrOr(i.Email, visitor.Email)
	visitor.Company = lo.FromPtrOr(i.Company, visitor.Company)
	visitor.IDType = lo.FromPtrOr(i.IDType, visitor.IDType)
	visitor.IDPhotoPath = lo.FromPtrOr(i.IDPhotoPath, visitor.IDPhotoPath)
	if i.IDNumber != nil {
		visitor.IDNumberMasked = MaskIDNumber(*i.IDNumber)
	}
	visitor.UpdateDerivedFields()
}

// checkDuplicates compares visitor with the others that have the same phone number.
func checkDuplicates(visitor Visitor, others []Visitor, allowSharedPhone bool) error {
	for _, other := range others {
		if other.NameNorm == visitor.NameNorm {
			return apperror.New(apperror.VisitorExists, "visitor %s has the same phone and name", other.ID)
		}
	}
	if len(others) > 0 && !allowSharedPhone {
		return apperror.New(apperror.PhoneInUse, "visitor %s has the same phone and allowSharedPhone is not set", others[0].ID)
	}
	return nil
}

func checkNotAnonymized(visitor Visitor) error {
	if visitor.AnonymizedAt != nil {
		return apperror.New(apperror.VisitorAnonymized, "visitor %s is anonymized", visitor.ID)
	}
	return nil
}
