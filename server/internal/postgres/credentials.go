package postgres

import (
	"context"
	"database/sql"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"foyer/server/internal/account"
	"foyer/server/internal/events"
	"foyer/server/internal/outbox"
)

// CredentialRepository implements account.CredentialRepository on the owner's pool.
type CredentialRepository struct{ *Database }

type attemptCounter struct {
	Key          string    `gorm:"primaryKey"`
	AttemptCount int       `gorm:"not null"`
	ExpiresAt    time.Time `gorm:"not null"`
}

var upsert = clause.OnConflict{UpdateAll: true}

func (r CredentialRepository) GetCredential(ctx context.Context, email string) (account.User, account.Credential, error) {
	var user account.User
	var credential account.Credential
	err := r.runQuery(account.WithSystemCaller(ctx), func(db *gorm.DB) error {
		if err := db.Where("email = ? AND active", email).Take(&user).Error; err != nil {
			return err
		}
		return db.Where("user_id = ?", user.ID).Find(&credential).Error
	})
	return user, credential, err
}

func (r CredentialRepository) SetCredential(ctx context.Context, credential account.Credential, keptSessionID string) error {
	return r.runTransaction(account.WithSystemCaller(ctx), func(tx *gorm.DB) error {
		return replaceCredential(tx, credential, keptSessionID)
	})
}

func (r CredentialRepository) CreateSession(ctx context.Context, session account.Session, passwordHash string) error {
	return r.runTransaction(account.WithSystemCaller(ctx), func(tx *gorm.DB) error {
		// The lock makes a concurrent password change either reject this session or revoke it.
		current := tx.Clauses(lockForShare).Where("user_id = ? AND password_hash = ?", session.UserID, passwordHash)
		if err := current.Take(&account.Credential{}).Error; err != nil {
			return err
		}
		return insertRows(tx, session)
	})
}

func (r CredentialRepository) GetSessionCaller(ctx context.Context, sessionID string, now time.Time) (account.Caller, error) {
	var row struct {
		account.User
		MustChangePassword bool
	}
	err := r.runQuery(account.WithSystemCaller(ctx), func(db *gorm.DB) error {
		return db.Raw(`
			SELECT users.*, credentials.expires_at IS NOT NULL AS must_change_password
			FROM sessions
			JOIN users ON users.id = sessions.user_id
			JOIN credentials ON credentials.user_id = sessions.user_id
			WHERE sessions.id = ? AND sessions.expires_at > ? AND users.active`, sessionID, now).Take(&row).Error
	})
	return account.Caller{User: row.User, SessionID: sessionID, MustChangePassword: row.MustChangePassword}, err
}

func (r CredentialRepository) DeleteSession(ctx context.Context, caller account.Caller) error {
	return r.runTransaction(account.WithSystemCaller(ctx), func(tx *gorm.DB) error {
		if err := tx.Delete(&account.Session{ID: caller.SessionID}).Error; err != nil {
			return err
		}
		return publishEvent(tx, events.Sessions, caller.User.ID)
	})
}

func (r CredentialRepository) AddOutboxMessage(ctx context.Context, message outbox.Message) error {
	return r.runQuery(account.WithSystemCaller(ctx), func(db *gorm.DB) error { return insertRows(db, message) })
}

func (r CredentialRepository) SetPasswordCode(ctx context.Context, code account.PasswordCode) error {
	return r.runQuery(account.WithSystemCaller(ctx), func(db *gorm.DB) error { return db.Clauses(upsert).Create(&code).Error })
}

func (r CredentialRepository) RedeemPasswordCode(ctx context.Context, credential account.Credential, codeHash string, now time.Time) error {
	return r.runTransaction(account.WithSystemCaller(ctx), func(tx *gorm.DB) error {
		validCode := tx.Where("user_id = ? AND code_hash = ? AND expires_at > ?", credential.UserID, codeHash, now)
		if err := requireAffectedRow(validCode.Delete(&account.PasswordCode{}), errNotFound); err != nil {
			return err
		}
		return replaceCredential(tx, credential, "")
	})
}

func (r CredentialRepository) IncrementAttemptCount(ctx context.Context, key string, now, expiresAt time.Time) (int, error) {
	var attemptCount int
	err := r.runQuery(account.WithSystemCaller(ctx), func(db *gorm.DB) error {
		return db.Raw(`
			INSERT INTO attempt_counters AS counter (key, attempt_count, expires_at) VALUES (@key, 1, @expiresAt)
			ON CONFLICT (key) DO UPDATE SET
				attempt_count = CASE WHEN counter.expires_at <= @now THEN 1 ELSE counter.attempt_count + 1 END,
				expires_at = CASE WHEN counter.expires_at <= @now THEN excluded.expires_at ELSE counter.expires_at END
			RETURNING attempt_count`,
			sql.Named("key", key), sql.Named("now", now), sql.Named("expiresAt", expiresAt)).Scan(&attemptCount).Error
	})
	return attemptCount, err
}

func (r CredentialRepository) DecrementAttemptCount(ctx context.Context, key string) error {
	return r.runQuery(account.WithSystemCaller(ctx), func(db *gorm.DB) error {
		return db.Exec("UPDATE attempt_counters SET attempt_count = attempt_count - 1 WHERE key = ? AND attempt_count > 0", key).Error
	})
}

func (r CredentialRepository) DeleteExpired(ctx context.Context, now time.Time) error {
	return r.runQuery(account.WithSystemCaller(ctx), func(db *gorm.DB) error {
		for _, model := range []any{&account.Session{}, &account.PasswordCode{}, &attemptCounter{}} {
			if err := db.Where("expires_at <= ?", now).Delete(model).Error; err != nil {
				return err
			}
		}
		return nil
	})
}

func replaceCredential(tx *gorm.DB, credential account.Credential, keptSessionID string) error {
	if err := tx.Where("user_id = ?", credential.UserID).Delete(&account.PasswordCode{}).Error; err != nil {
		return err
	}
	if err := tx.Clauses(upsert).Create(&credential).Error; err != nil {
		return err
	}
	if err := tx.Where("user_id = ? AND id::text <> ?", credential.UserID, keptSessionID).Delete(&account.Session{}).Error; err != nil {
		return err
	}
	return publishEvent(tx, events.Sessions, credential.UserID)
}
