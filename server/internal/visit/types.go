package visit

import (
	"time"

	"foyer/server/internal/officetime"
	"foyer/server/internal/search"
)

// Visitor is a person who has been checked in. Optional text is empty when absent.
type Visitor struct {
	ID             string `gorm:"type:uuid;primaryKey"`
	Name           string `gorm:"not null"`
	NameNorm       string `gorm:"not null"`
	Phone          string `gorm:"not null"`
	PhoneNorm      string `gorm:"not null"`
	Email          string `gorm:"not null"`
	Company        string `gorm:"not null"`
	IDType         string `gorm:"not null"`
	IDNumberMasked string `gorm:"not null"`
	IDPhotoPath    string `gorm:"not null"`
	SearchText     string `gorm:"not null"`
	VisitCount     int    `gorm:"not null"`
	// LastVisitAt is the creation time while VisitCount is 0.
	LastVisitAt      time.Time `gorm:"not null"`
	AnonymizedAt     *time.Time
	AnonymizedBy     *string `gorm:"type:uuid"`
	AnonymizedByName string  `gorm:"not null"`
	CreatedBy        string  `gorm:"type:uuid;not null"`
	IdempotencyKey   *string
}

// UpdateDerivedFields derives NameNorm, PhoneNorm and SearchText.
func (v *Visitor) UpdateDerivedFields() {
	v.NameNorm = search.NormalizeText(v.Name)
	v.PhoneNorm = search.NormalizePhone(v.Phone)
	v.SearchText = search.BuildText(v.Name, v.Company, v.PhoneNorm)
}

// Status is the state of a visit. It only moves from StatusInside to StatusLeft.
type Status string

// Visit statuses.
const (
	StatusInside Status = "inside"
	StatusLeft   Status = "left"
)

// Visit is one stay of a visitor and their party.
type Visit struct {
	ID             string `gorm:"type:uuid;primaryKey"`
	VisitorID      string `gorm:"type:uuid;not null"`
	VisitorName    string `gorm:"not null"`
	VisitorCompany string `gorm:"not null"`
	// PurposeID is nil when Purpose is free text. Otherwise a read sets Purpose to the current label.
	PurposeID      *string   `gorm:"type:uuid"`
	Purpose        string    `gorm:"not null"`
	HostID         string    `gorm:"type:uuid;not null"`
	HostName       string    `gorm:"not null"`
	Department     string    `gorm:"not null"`
	PartySize      int       `gorm:"not null"`
	ClockIn        time.Time `gorm:"not null"`
	ClockOut       *time.Time
	ClockOutEdited bool            `gorm:"not null"`
	Status         Status          `gorm:"not null"`
	SignaturePath  string          `gorm:"not null"`
	Notes          string          `gorm:"not null"`
	DayKey         officetime.Date `gorm:"type:date;not null"`
	GuestID        *string         `gorm:"type:uuid"`
	NoticeID       *string         `gorm:"type:uuid"`
	CreatedBy      string          `gorm:"type:uuid;not null"`
	IdempotencyKey *string
}

// ClockOutEdit records who set a visit's clock-out by hand.
type ClockOutEdit struct {
	ID               string    `gorm:"type:uuid;primaryKey"`
	VisitID          string    `gorm:"type:uuid;not null;index"`
	EditedAt         time.Time `gorm:"not null"`
	EditedBy         string    `gorm:"type:uuid;not null"`
	EditedByName     string    `gorm:"not null"`
	PreviousClockOut *time.Time
	ClockOut         time.Time `gorm:"not null"`
}

// Detail is a visit with its related records.
type Detail struct {
	Visit   Visit
	Visitor Visitor
	// ClockOutEdits are ordered oldest first.
	ClockOutEdits []ClockOutEdit
	NoticeText    string
	// Meeting is set when the visitor was an expected guest.
	Meeting *MeetingReference
}

// MeetingReference names the meeting that a visitor came for.
type MeetingReference struct {
	BookingID string
	Title     string
}

// Purpose is a reason for a visit that HR offers in the check-in form.
type Purpose struct {
	ID     string `gorm:"type:uuid;primaryKey"`
	Label  string `gorm:"not null"`
	Active bool   `gorm:"not null"`
	// CreatedBy is nil for the purposes of a new database.
	CreatedBy      *string `gorm:"type:uuid"`
	IdempotencyKey *string
}

// Notice is one version of the text that visitors sign. Versions never change.
type Notice struct {
	ID        string    `gorm:"type:uuid;primaryKey"`
	Text      string    `gorm:"not null"`
	CreatedBy string    `gorm:"type:uuid;not null"`
	CreatedAt time.Time `gorm:"not null"`
}

// Counts are the dashboard's figures.
type Counts struct {
	TotalVisits            int
	InsideNow              int
	TodayVisitCount        int
	MissedClockOutCount    int
	AnonymizedVisitorCount int
}

// RollCallEntry is a visit that is inside, with the visitor's phone number.
type RollCallEntry struct {
	VisitID     string
	VisitorName string
	Phone       string
	PartySize   int
	HostName    string
	ClockIn     time.Time
}
