package app

import (
	"context"
	"errors"
	"log/slog"

	"github.com/jonboulle/clockwork"

	"foyer/server/internal/config"
	"foyer/server/internal/events"
	"foyer/server/internal/filestore"
	"foyer/server/internal/jobs"
	"foyer/server/internal/mail"
	"foyer/server/internal/officetime"
	"foyer/server/internal/postgres"
)

// ProductionBcryptCost is the work factor of stored passwords.
const ProductionBcryptCost = 11

// NewPostgresRepositories returns the repositories of database.
func NewPostgresRepositories(database *postgres.Database) Repositories {
	return Repositories{
		Users:         postgres.UserRepository{Database: database},
		Credentials:   postgres.CredentialRepository{Database: database},
		Visitors:      postgres.VisitorRepository{Database: database},
		Visits:        postgres.VisitRepository{Database: database},
		VisitSettings: postgres.VisitSettingsRepository{Database: database},
		Uploads:       postgres.UploadRepository{Database: database},
		Rooms:         postgres.RoomRepository{Database: database},
		Bookings:      postgres.BookingRepository{Database: database},
		Reports:       postgres.ReportRepository{Database: database},
		Mail:          postgres.MailRepository{Database: database},
	}
}

// WithProductionDependencies migrates the database, calls run with the dependencies that settings
// describe, and releases them when it returns.
func WithProductionDependencies(ctx context.Context, settings config.Server, logger *slog.Logger, run func(Dependencies) error) (err error) {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	database, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close()) }()
	if err := database.Migrate(ctx); err != nil {
		return err
	}
	broker := events.NewBroker()
	if err := database.ForwardEvents(ctx, broker, logger); err != nil {
		return err
	}
	files, err := filestore.Open(settings.UploadDirectory)
	if err != nil {
		return err
	}
	defer files.Close()

	dependencies := Dependencies{
		Repositories:   NewPostgresRepositories(database),
		Files:          files,
		Broker:         broker,
		Clock:          officetime.Clock{Source: clockwork.NewRealClock(), Location: settings.Location},
		Logger:         logger,
		JWTSecret:      settings.JWTSecret,
		BcryptCost:     ProductionBcryptCost,
		TrustedProxies: settings.TrustedProxies,
	}
	if settings.Mail.SMTPURL != "" {
		if dependencies.MailSender, err = mail.NewSender(settings.Mail.SMTPURL, settings.Mail.From); err != nil {
			return err
		}
	}
	if settings.Mail.RedisURL != "" {
		queue, err := jobs.NewRedisQueue(settings.Mail.RedisURL, logger)
		if err != nil {
			return err
		}
		defer queue.Close()
		dependencies.MailQueue = queue
	}
	return run(dependencies)
}
