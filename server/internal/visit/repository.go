package visit

import (
	"context"
	"io"
	"time"

	"foyer/server/internal/officetime"
	"foyer/server/internal/outbox"
	"foyer/server/internal/paging"
	"foyer/server/internal/record"
)

// PhoneSuffixLength is the number of final digits that national and international spellings share.
const PhoneSuffixLength = 8

// VisitorQuery filters a visitor list. With both PhoneSuffix and Email, a visitor matches on either.
type VisitorQuery struct {
	// Terms are substrings that SearchText must all contain.
	Terms []string
	// PhoneSuffix is compared with the last PhoneSuffixLength digits of PhoneNorm.
	PhoneSuffix string
	// Email is compared without regard to letter case.
	Email string
}

// VisitorRepository stores visitors. Its methods return apperror.NotFound for a missing visitor.
//
// Writes pass checkPhone the other visitors that have the same PhoneNorm, and exclude concurrent
// writes to that number. They keep Upload.ReferenceCount current and return NewUnknownUploadError
// for an IDPhotoPath that is not an upload.
type VisitorRepository interface {
	GetVisitor(ctx context.Context, id string) (Visitor, error)
	GetVisitorByOrigin(ctx context.Context, origin record.Origin) (Visitor, error)
	// ListVisitors omits anonymized visitors and orders by LastVisitAt and ID, descending.
	ListVisitors(ctx context.Context, query VisitorQuery, window paging.Window[time.Time]) ([]Visitor, error)
	CreateVisitor(ctx context.Context, visitor Visitor, checkPhone func(others []Visitor) error) error
	// UpdateVisitor locks the visitor for applyChange, and copies the name and company to their visits.
	UpdateVisitor(
		ctx context.Context,
		id string,
		applyChange func(*Visitor) error,
		checkPhone func(others []Visitor) error,
	) (Visitor, error)
	// AnonymizeVisitor locks the visitor for clearDetails, then clears the name, company, notes and
	// signature of their visits, sets free-text purposes to OtherPurpose and clears linked guests.
	AnonymizeVisitor(ctx context.Context, id string, clearDetails func(*Visitor)) (Visitor, error)
}

// Query filters a visit list. A zero field does not filter.
type Query struct {
	VisitorID  string
	InsideOnly bool
	PurposeID  string
	// FreeTextOnly selects visits without a PurposeID; FreeText narrows them to one Purpose.
	FreeTextOnly bool
	FreeText     string
	// ClockInFrom is inclusive and ClockInBefore is exclusive.
	ClockInFrom   time.Time
	ClockInBefore time.Time
}

// Repository stores visits and their counters. Its methods return apperror.NotFound for a missing visit.
type Repository interface {
	GetVisitDetail(ctx context.Context, id string) (Detail, error)
	GetVisitByOrigin(ctx context.Context, origin record.Origin) (Visit, error)
	// ListVisits orders by ClockIn and ID, descending.
	ListVisits(ctx context.Context, query Query, window paging.Window[time.Time]) ([]Visit, error)
	// ListRollCallEntries returns every visit that is inside, by visitor name.
	ListRollCallEntries(ctx context.Context) ([]RollCallEntry, error)
	// GetCounts counts as missed the visits that are inside with a ClockIn before missedBefore.
	GetCounts(ctx context.Context, today officetime.Date, missedBefore time.Time) (Counts, error)
	// CreateVisit locks the visitor for buildVisit, then atomically stores the visit and message,
	// updates the visitor's VisitCount and LastVisitAt, the counters and the signature's
	// ReferenceCount, and marks the guest as arrived. It returns apperror.NotFound for an unknown
	// visitor, NewUnknownUploadError, NewUnexpectedGuestError or apperror.GuestAlreadyArrived.
	CreateVisit(
		ctx context.Context,
		visitorID string,
		buildVisit func(Visitor) (Visit, error),
		message outbox.Message,
	) (Visit, error)
	// UpdateVisit locks the visit for applyChange, then atomically stores it and the edit, if one is
	// returned, and decrements InsideNow if Status changed.
	UpdateVisit(ctx context.Context, id string, applyChange func(*Visit) (*ClockOutEdit, error)) (Visit, error)
}

// SettingsRepository stores what HR configures for the check-in form. Writes return
// ErrDuplicatePurpose for a label that another purpose has in any letter case.
type SettingsRepository interface {
	// ListPurposes orders by ID, which is the order of creation.
	ListPurposes(ctx context.Context) ([]Purpose, error)
	GetPurposeByOrigin(ctx context.Context, origin record.Origin) (Purpose, error)
	CreatePurpose(ctx context.Context, purpose Purpose) error
	UpdatePurpose(ctx context.Context, id string, applyChange func(*Purpose)) (Purpose, error)

	GetNotice(ctx context.Context, id string) (Notice, error)
	// GetLatestNotice returns a zero Notice if there is none.
	GetLatestNotice(ctx context.Context) (Notice, error)
	CreateNotice(ctx context.Context, notice Notice) error
}

// Upload tracks the use of a stored image.
type Upload struct {
	Path           string `gorm:"primaryKey"`
	ReferenceCount int    `gorm:"not null"`
	// ExpiresAt is when the image may be deleted if ReferenceCount is 0. Releasing a reference
	// resets it to the zero time.
	ExpiresAt time.Time `gorm:"not null"`
}

// UploadRepository stores Upload records.
type UploadRepository interface {
	CreateUpload(ctx context.Context, upload Upload) error
	// DeleteUnusedUploads deletes the unreferenced uploads that have expired at now, provided that
	// deleteFile succeeds for each.
	DeleteUnusedUploads(ctx context.Context, now time.Time, deleteFile func(path string) error) error
}

// FileStore holds the content of uploads.
type FileStore interface {
	// WriteFile stores the content completely or not at all.
	WriteFile(path string, writeContent func(io.Writer) error) error
	// OpenFile returns apperror.NotFound for a path that is not a stored file.
	OpenFile(path string) (io.ReadCloser, error)
	// DeleteFile succeeds if the file does not exist.
	DeleteFile(path string) error
}
