// Package app assembles the services, the HTTP API and the jobs from their dependencies.
package app

import (
	"log/slog"
	"net"
	"net/http"

	"foyer/server/internal/account"
	"foyer/server/internal/booking"
	"foyer/server/internal/events"
	"foyer/server/internal/httpapi"
	"foyer/server/internal/mail"
	"foyer/server/internal/officetime"
	"foyer/server/internal/report"
	"foyer/server/internal/visit"
)

// Repositories is the storage that the services need.
type Repositories struct {
	Users         account.UserRepository
	Credentials   account.CredentialRepository
	Visitors      visit.VisitorRepository
	Visits        visit.Repository
	VisitSettings visit.SettingsRepository
	Uploads       visit.UploadRepository
	Rooms         booking.RoomRepository
	Bookings      booking.Repository
	Reports       report.Repository
	// Mail is nil for storage that keeps no outbox.
	Mail mail.Repository
}

// Dependencies is everything that differs between production, development and tests.
type Dependencies struct {
	Repositories
	Files visit.FileStore
	// Broker receives the events that the repositories publish.
	Broker         *events.Broker
	Clock          officetime.Clock
	Logger         *slog.Logger
	JWTSecret      string
	BcryptCost     int
	TrustedProxies []*net.IPNet
	// Mail is off unless both MailQueue and MailSender are set.
	MailQueue  mail.Queue
	MailSender *mail.Sender
}

// App is an assembled server.
type App struct {
	Accounts *account.Service
	Visits   *visit.Service
	Bookings *booking.Service
	Mail     *mail.Service
	Handler  http.Handler

	dependencies Dependencies
}

// New assembles an App. It starts nothing.
func New(dependencies Dependencies) (*App, error) {
	accounts := &account.Service{
		Users:       dependencies.Users,
		Credentials: dependencies.Credentials,
		Clock:       dependencies.Clock,
		Secret:      []byte(dependencies.JWTSecret),
		BcryptCost:  dependencies.BcryptCost,
	}
	visits := &visit.Service{
		Visitors: dependencies.Visitors,
		Visits:   dependencies.Visits,
		Settings: dependencies.VisitSettings,
		Uploads:  dependencies.Uploads,
		Files:    dependencies.Files,
		Users:    dependencies.Users,
		Clock:    dependencies.Clock,
	}
	bookings := &booking.Service{
		Rooms:    dependencies.Rooms,
		Bookings: dependencies.Bookings,
		Users:    dependencies.Users,
		Clock:    dependencies.Clock,
	}
	mailer := &mail.Service{
		Repository: dependencies.Mail,
		Accounts:   accounts,
		Visits:     visits,
		Queue:      dependencies.MailQueue,
		Sender:     dependencies.MailSender,
		Clock:      dependencies.Clock,
		Logger:     dependencies.Logger,
	}
	router, err := httpapi.NewRouter(&httpapi.Server{
		Accounts:       accounts,
		Visits:         visits,
		Bookings:       bookings,
		Reports:        &report.Service{Repository: dependencies.Reports, Visits: visits, Clock: dependencies.Clock},
		Broker:         dependencies.Broker,
		Clock:          dependencies.Clock,
		Logger:         dependencies.Logger,
		TrustedProxies: dependencies.TrustedProxies,
		IsMailEnabled:  mailer.IsEnabled(),
	})
	if err != nil {
		return nil, err
	}
	return &App{Accounts: accounts, Visits: visits, Bookings: bookings, Mail: mailer, Handler: router, dependencies: dependencies}, nil
}
