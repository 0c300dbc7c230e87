// Package memory implements the repositories on maps. It stores no outbox, so it sends no mail, and
// its reports and exports return apperror.NotImplemented.
package memory

import (
	"context"
	"log/slog"
	"sync"

	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"

	"foyer/server/internal/account"
	"foyer/server/internal/app"
	"foyer/server/internal/booking"
	"foyer/server/internal/config"
	"foyer/server/internal/events"
	"foyer/server/internal/filestore"
	"foyer/server/internal/officetime"
	"foyer/server/internal/record"
	"foyer/server/internal/visit"
)

var initialPurposeLabels = []string{"Meeting", "Interview", "Delivery", "Maintenance"}

// store implements every repository. Each method holds mutex and makes all its checks before its
// first change, which makes it atomic.
type store struct {
	mutex  sync.Mutex
	broker *events.Broker

	users           table[account.User]
	credentials     table[account.Credential]
	sessions        table[account.Session]
	passwordCodes   table[account.PasswordCode]
	attemptCounters table[attemptCounter]

	visitors      table[visit.Visitor]
	visits        table[visit.Visit]
	clockOutEdits table[visit.ClockOutEdit]
	purposes      table[visit.Purpose]
	notices       table[visit.Notice]
	uploads       table[visit.Upload]

	rooms    table[booking.Room]
	bookings table[booking.Booking]
	guests   table[booking.Guest]
}

func newStore() *store {
	s := &store{broker: events.NewBroker()}
	for _, label := range initialPurposeLabels {
		purpose := visit.Purpose{ID: record.NewID(), Label: label, Active: true}
		s.purposes.setRow(purpose.ID, purpose)
	}
	return s
}

// WithDependencies is app.WithProductionDependencies for an empty office in memory.
func WithDependencies(_ context.Context, settings config.Server, logger *slog.Logger, run func(app.Dependencies) error) error {
	files, err := filestore.Open(settings.UploadDirectory)
	if err != nil {
		return err
	}
	defer files.Close()

	s := newStore()
	return run(app.Dependencies{
		Repositories: app.Repositories{
			Users:         s,
			Credentials:   s,
			Visitors:      s,
			Visits:        s,
			VisitSettings: s,
			Uploads:       s,
			Rooms:         s,
			Bookings:      s,
			Reports:       unimplementedReports{},
		},
		Files:          files,
		Broker:         s.broker,
		Clock:          officetime.Clock{Source: clockwork.NewRealClock(), Location: settings.Location},
		Logger:         logger,
		JWTSecret:      settings.JWTSecret,
		BcryptCost:     bcrypt.MinCost,
		TrustedProxies: settings.TrustedProxies,
	})
}

// publishEvent names the changed record if there is exactly one.
func (s *store) publishEvent(topic events.Topic, changedIDs ...string) {
	event := events.Event{Topic: topic}
	if len(changedIDs) == 1 {
		event.ID = changedIDs[0]
	}
	s.broker.Publish(event)
}
