package postgres

import (
	"context"
	"slices"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"foyer/server/internal/account"
	"foyer/server/internal/events"
	"foyer/server/internal/paging"
	"foyer/server/internal/record"
)

// UserRepository implements account.UserRepository.
type UserRepository struct{ *Database }

func (r UserRepository) GetUser(ctx context.Context, id string) (account.User, error) {
	return getRow[account.User](ctx, r.Database, "id = ?", id)
}

func (r UserRepository) GetUserByOrigin(ctx context.Context, origin record.Origin) (account.User, error) {
	return getRowByOrigin[account.User](ctx, r.Database, origin)
}

func (r UserRepository) ListUsersByID(ctx context.Context, ids []string) ([]account.User, error) {
	directory, err := r.getUserDirectory(ctx)
	if err != nil {
		return nil, err
	}
	return lo.FilterMap(lo.Uniq(ids), func(id string, _ int) (account.User, bool) {
		user, isKnown := directory.usersByID[id]
		return user, isKnown
	}), nil
}

func (r UserRepository) ListUsers(ctx context.Context, query account.UserQuery, window paging.Window[string]) ([]account.User, error) {
	return listRows[account.User](ctx, r.Database, func(db *gorm.DB) *gorm.DB {
		if !query.IncludeInactive {
			db = db.Where("active")
		}
		if window.After != nil {
			db = db.Where(`(search_text COLLATE "C", id) > (?, ?)`, window.After.Key, window.After.ID)
		}
		return filterByTerms(db, query.Terms).Order(`search_text COLLATE "C", id`).Limit(window.Limit)
	})
}

// ChangeUsers runs as the owner, because it writes credentials and sessions along with the users.
func (r UserRepository) ChangeUsers(
	ctx context.Context,
	emails []string,
	planChanges func([]account.User, int) (account.UserChanges, error),
) error {
	return r.runTransaction(account.WithSystemCaller(ctx), func(tx *gorm.DB) error {
		if err := acquireLock(tx, "users"); err != nil {
			return err
		}
		var existing []account.User
		if err := tx.Where("email = ANY(?)", formatArray(emails)).Find(&existing).Error; err != nil {
			return err
		}
		var activeHRCount int64
		if err := tx.Model(&account.User{}).Where("active AND role = ?", account.RoleHR).Count(&activeHRCount).Error; err != nil {
			return err
		}
		changes, err := planChanges(existing, int(activeHRCount))
		if err != nil || len(changes.Created)+len(changes.Updated) == 0 {
			return err
		}
		return writeUserChanges(tx, changes)
	})
}

func writeUserChanges(tx *gorm.DB, changes account.UserChanges) error {
	if err := insertRows(tx, changes.Created...); err != nil {
		return err
	}
	if err := insertRows(tx, changes.Credentials...); err != nil {
		return err
	}
	for _, user := range changes.Updated {
		if err := tx.Select("display_name", "role", "department", "active", "search_text").Updates(&user).Error; err != nil {
			return err
		}
	}
	if err := incrementUserDirectoryVersion(tx); err != nil {
		return err
	}
	if err := tx.Exec("DELETE FROM sessions USING users WHERE users.id = user_id AND NOT active").Error; err != nil {
		return err
	}
	if err := insertRows(tx, changes.Messages...); err != nil {
		return err
	}
	return publishEvent(tx, events.Users, getSingleUserID(changes))
}

// getSingleUserID returns the ID of the only changed user, or "" if several changed.
func getSingleUserID(changes account.UserChanges) string {
	if users := slices.Concat(changes.Created, changes.Updated); len(users) == 1 {
		return users[0].ID
	}
	return ""
}
