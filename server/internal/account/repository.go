package account

import (
	"context"
	"time"

	"foyer/server/internal/outbox"
	"foyer/server/internal/paging"
	"foyer/server/internal/record"
)

// UserQuery filters a user list.
type UserQuery struct {
	// Terms are substrings that SearchText must all contain.
	Terms           []string
	IncludeInactive bool
}

// UserChanges is one atomic write.
type UserChanges struct {
	Created     []User
	Updated     []User
	Credentials []Credential
	Messages    []outbox.Message
}

// UserRepository stores users. Get methods return apperror.NotFound for a missing record.
type UserRepository interface {
	GetUser(ctx context.Context, id string) (User, error)
	GetUserByOrigin(ctx context.Context, origin record.Origin) (User, error)
	// ListUsersByID omits unknown IDs.
	ListUsersByID(ctx context.Context, ids []string) ([]User, error)
	// ListUsers orders by SearchText and ID.
	ListUsers(ctx context.Context, query UserQuery, window paging.Window[string]) ([]User, error)
	// ChangeUsers excludes other ChangeUsers calls, passes planChanges the users that have the given
	// emails and the number of active HR users, and writes its result. An updated user who is
	// inactive loses every session.
	ChangeUsers(
		ctx context.Context,
		emails []string,
		planChanges func(existing []User, activeHRCount int) (UserChanges, error),
	) error
}

// Credential is a user's password. An imported user has none until they set one.
type Credential struct {
	UserID       string `gorm:"type:uuid;primaryKey"`
	PasswordHash string `gorm:"not null"`
	// ExpiresAt is set for a temporary password only.
	ExpiresAt *time.Time
}

// Session is the revocable record behind a token.
type Session struct {
	ID        string    `gorm:"type:uuid;primaryKey"`
	UserID    string    `gorm:"type:uuid;not null;index"`
	ExpiresAt time.Time `gorm:"not null"`
}

// PasswordCode is the most recent code emailed to a user.
type PasswordCode struct {
	UserID    string    `gorm:"type:uuid;primaryKey"`
	CodeHash  string    `gorm:"not null"`
	ExpiresAt time.Time `gorm:"not null"`
}

// CredentialRepository stores what only the database owner may read. Its methods need no caller.
type CredentialRepository interface {
	// GetCredential returns the active user with that email, or apperror.NotFound.
	// The Credential is zero if the user has no password.
	GetCredential(ctx context.Context, email string) (User, Credential, error)
	// SetCredential also deletes the user's password code and all sessions but keptSessionID.
	SetCredential(ctx context.Context, credential Credential, keptSessionID string) error

	// CreateSession returns apperror.NotFound if the user's password hash is no longer passwordHash.
	CreateSession(ctx context.Context, session Session, passwordHash string) error
	// GetSessionCaller returns apperror.NotFound unless the session expires after now and its user is active.
	GetSessionCaller(ctx context.Context, sessionID string, now time.Time) (Caller, error)
	DeleteSession(ctx context.Context, caller Caller) error

	AddOutboxMessage(ctx context.Context, message outbox.Message) error
	SetPasswordCode(ctx context.Context, code PasswordCode) error
	// RedeemPasswordCode acts as SetCredential if the user has a code with codeHash that expires
	// after now, and returns apperror.NotFound otherwise.
	RedeemPasswordCode(ctx context.Context, credential Credential, codeHash string, now time.Time) error

	// IncrementAttemptCount returns the new count of key. A counter that is absent or has expired
	// at now restarts at 1 and expires at expiresAt.
	IncrementAttemptCount(ctx context.Context, key string, now, expiresAt time.Time) (int, error)
	DecrementAttemptCount(ctx context.Context, key string) error

	// DeleteExpired deletes the sessions, codes and attempt counters that have expired at now.
	DeleteExpired(ctx context.Context, now time.Time) error
}
