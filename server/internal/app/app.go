// Package app assembles the services, the HTTP API and the jobs from their dependencies.
package app

import (
	"log/slog"
	"net"
	"net/http"
	"time"

	"foyer/server/internal/account"
	"foyer/server/internal/booking"
	"foyer/server/internal/events"
	"foyer/server/internal/httpapi"
	"foyer/server/internal/jobs"
	"foyer/server/internal/officetime"
	"foyer/server/internal/report"
	"foyer/server/internal/visit"

	"github.com/go-co-op/gocron/v2"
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
}

// App is an assembled server.
type App struct {
	Accounts *account.Service
	Visits   *visit.Service
	Bookings *booking.Service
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
	router, err := httpapi.NewRouter(&httpapi.Server{
		Accounts:       accounts,
		Visits:         visits,
		Bookings:       bookings,
		Reports:        &report.Service{Repository: dependencies.Reports, Visits: visits, Clock: dependencies.Clock},
		Broker:         dependencies.Broker,
		Clock:          dependencies.Clock,
		Logger:         dependencies.Logger,
		TrustedProxies: dependencies.TrustedProxies,
	})
	if err != nil {
		return nil, err
	}
	return &App{Accounts: accounts, Visits: visits, Bookings: bookings, Handler: router, dependencies: dependencies}, nil
}

func (a *App) listJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "delete unused uploads", Schedule: gocron.DurationJob(time.Hour), Run: a.Visits.DeleteUnusedUploads},
		{Name: "delete expired sessions", Schedule: gocron.DurationJob(time.Hour), Run: a.Accounts.DeleteExpired},
	}
}
