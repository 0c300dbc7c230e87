package postgres

import (
	"context"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"foyer/server/internal/account"
	"foyer/server/internal/coalesce"
)

// userDirectoryVersion is a single row. Every transaction that writes users increments Version.
type userDirectoryVersion struct {
	ID      int `gorm:"primaryKey;autoIncrement:false"`
	Version int `gorm:"not null"`
}

// userDirectory is an immutable copy of the users table. A page of meetings names over a hundred
// users, and reading their rows costs as much as reading the meetings.
type userDirectory struct {
	version   int
	usersByID map[string]account.User
}

// getUserDirectory compares the copy's version with the database's on every call, so the result has
// every change that any instance committed before the call.
func (d *Database) getUserDirectory(ctx context.Context) (*userDirectory, error) {
	version, err := d.readUserDirectoryVersion(ctx)
	if err != nil {
		return nil, err
	}
	if cached := d.userDirectory.Load(); cached != nil && cached.version == version {
		return cached, nil
	}
	return coalesce.RunRead(ctx, d.sharedReads, "user directory", func(ctx context.Context) (*userDirectory, error) {
		// The rows are read after version, so they are at least that new.
		users, err := listRows[account.User](ctx, d, func(db *gorm.DB) *gorm.DB { return db })
		if err != nil {
			return nil, err
		}
		directory := &userDirectory{version: version, usersByID: lo.KeyBy(users, func(user account.User) string { return user.ID })}
		d.userDirectory.Store(directory)
		return directory, nil
	})
}

func (d *Database) readUserDirectoryVersion(ctx context.Context) (int, error) {
	var version int
	err := d.runQuery(ctx, func(db *gorm.DB) error {
		return db.Raw("SELECT version FROM user_directory_versions").Row().Scan(&version)
	})
	return version, err
}

func incrementUserDirectoryVersion(tx *gorm.DB) error {
	return tx.Exec("UPDATE user_directory_versions SET version = version + 1").Error
}
