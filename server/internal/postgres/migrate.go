package postgres

import (
	"context"
	"fmt"

	"github.com/pressly/goose/v3"
	"gorm.io/gorm"

	"foyer/server/internal/account"
	"foyer/server/internal/booking"
	"foyer/server/internal/mail"
	"foyer/server/internal/outbox"
	"foyer/server/internal/visit"
	"foyer/server/migrations"
)

var models = []any{
	&account.User{}, &account.Credential{}, &account.Session{}, &account.PasswordCode{}, &attemptCounter{}, &userDirectoryVersion{},
	&booking.Room{}, &booking.Booking{}, &booking.Guest{},
	&visit.Visitor{}, &visit.Visit{}, &visit.ClockOutEdit{}, &visit.Purpose{}, &visit.Notice{}, &visit.Upload{},
	&visitTotal{}, &dailyVisitCount{},
	&outbox.Message{}, &mail.Delivery{}, &mail.Invitation{}, &mailDigest{},
}

// Migrate applies AutoMigrate and then the SQL migrations. Concurrent calls run one after another.
func (d *Database) Migrate(ctx context.Context) error {
	owner := d.pools[account.RoleSystem].db.WithContext(ctx)
	connections, err := owner.DB()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, connections, migrations.Files)
	if err != nil {
		return fmt.Errorf("load SQL migrations: %w", err)
	}
	// The transaction only holds the lock; the migrations use other connections.
	return owner.Transaction(func(lockHolder *gorm.DB) error {
		if err := acquireLock(lockHolder, "migrate"); err != nil {
			return err
		}
		if err := owner.AutoMigrate(models...); err != nil {
			return fmt.Errorf("migrate tables: %w", err)
		}
		if _, err := provider.Up(ctx); err != nil {
			return fmt.Errorf("apply SQL migrations: %w", err)
		}
		return nil
	})
}
