package harness

import (
	"cmp"
	"context"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"foyer/server/dev/devdatabase"
	"foyer/server/dev/fakeapi/memory"
	"foyer/server/internal/app"
	"foyer/server/internal/config"
)

// Today is the office date at DefaultStartTime.
const Today = "2027-07-06"

// DefaultStartTime is 09:00 in Europe/Berlin, an hour before the first slot.
var DefaultStartTime = time.Date(2027, 7, 6, 7, 0, 0, 0, time.UTC)

// Options adjusts a test server. The zero value is an office in Europe/Berlin at DefaultStartTime,
// on PostgresBackend.
type Options struct {
	Backend   Backend
	TimeZone  string
	StartTime time.Time
	// Database, if set, makes the server another instance on an existing database.
	Database *devdatabase.Database
	// AdjustDependencies, if set, is called before the app is assembled.
	AdjustDependencies func(*app.Dependencies)
}

// Server is a running server whose clock moves only when a test sets it.
type Server struct {
	*app.App
	URL             string
	Database        devdatabase.Database
	UploadDirectory string
	Clock           *clockwork.FakeClock

	t          testing.TB
	logPath    string
	httpClient *http.Client
}

// StartServer starts a server and stops it when the test ends.
func StartServer(t testing.TB, options Options) *Server {
	t.Helper()
	server := &Server{
		UploadDirectory: t.TempDir(),
		Clock:           clockwork.NewFakeClockAt(cmp.Or(options.StartTime, DefaultStartTime)),
		t:               t,
		logPath:         filepath.Join(t.TempDir(), "server.log"),
		httpClient:      &http.Client{Transport: &http.Transport{}},
	}
	withDependencies := app.WithProductionDependencies
	switch {
	case options.Backend == MemoryBackend:
		withDependencies = memory.WithDependencies
	case options.Database != nil:
		server.Database = *options.Database
	default:
		server.Database, withDependencies = AcquireMigratedDatabase(t), withMigratedDatabaseDependencies
	}
	location, err := time.LoadLocation(cmp.Or(options.TimeZone, "Europe/Berlin"))
	require.NoError(t, err)
	logFile, err := os.Create(server.logPath)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server.URL = "http://" + listener.Addr().String()
	settings := config.Server{
		Database:        config.Database{DatabaseURL: server.Database.GetURL()},
		JWTSecret:       "test-secret-of-at-least-32-bytes",
		UploadDirectory: server.UploadDirectory,
		Location:        location,
	}

	ctx, stop := context.WithCancel(context.Background())
	started, stopped := make(chan struct{}), make(chan error, 1)
	go func() {
		logger := slog.New(slog.NewJSONHandler(logFile, nil))
		stopped <- withDependencies(ctx, settings, logger, func(dependencies app.Dependencies) (err error) {
			dependencies.Clock.Source, dependencies.BcryptCost = server.Clock, bcrypt.MinCost
			if options.AdjustDependencies != nil {
				options.AdjustDependencies(&dependencies)
			}
			if server.App, err = app.New(dependencies); err != nil {
				return err
			}
			close(started)
			return server.Serve(ctx, listener)
		})
	}()
	select {
	case <-started:
	case err := <-stopped:
		require.NoError(t, err)
	}
	t.Cleanup(func() {
		server.httpClient.CloseIdleConnections()
		stop()
		require.NoError(t, <-stopped)
		require.NoError(t, logFile.Close())
		if t.Failed() {
			t.Log(server.ReadLog())
		}
	})
	return server
}

// SetTime moves the clock to an RFC 3339 time.
func (s *Server) SetTime(text string) {
	s.t.Helper()
	instant, err := time.Parse(time.RFC3339, text)
	require.NoError(s.t, err)
	s.Clock.Advance(s.Clock.Until(instant))
}

// ReadLog returns everything that the server has logged.
func (s *Server) ReadLog() string {
	content, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(content)
}
