// Command devserver is the real server with development settings, a seeded database and a settable clock.
// It queues mail in the process if REDIS_URL is empty, and sends none if SMTP_URL is empty.
package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/crypto/bcrypt"

	"foyer/server/dev/devclock"
	"foyer/server/dev/devdatabase"
	"foyer/server/dev/devqueue"
	"foyer/server/dev/devsettings"
	"foyer/server/dev/seed"
	"foyer/server/internal/app"
	"foyer/server/internal/config"
)

type options struct {
	seedLevel   seed.Level
	isTemporary bool
	startTime   time.Time
}

func main() {
	var opts options
	flag.StringVar((*string)(&opts.seedLevel), "seed", string(seed.Office), "content of a new database: none, accounts or office")
	flag.BoolVar(&opts.isTemporary, "temporary", false, "use a new database and drop it on exit")
	flag.TextVar(&opts.startTime, "now", time.Time{}, "start the clock at this RFC 3339 time, serve PUT /dev/clock and print the addresses as JSON")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, opts)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, opts options) (err error) {
	if err := devsettings.LoadEnvironment(); err != nil {
		return err
	}
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	database, err := devdatabase.Parse(settings.DatabaseURL)
	if err != nil {
		return err
	}
	if opts.isTemporary {
		database = database.DeriveTemporary()
		settings.DatabaseURL = database.GetURL()
	}
	if _, err := database.Create(ctx); err != nil {
		return err
	}
	if opts.isTemporary {
		defer func() { err = errors.Join(err, database.Drop(context.WithoutCancel(ctx))) }()
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	return app.WithProductionDependencies(ctx, settings, logger, func(dependencies app.Dependencies) error {
		return seedAndServe(ctx, dependencies, settings, opts)
	})
}

func seedAndServe(ctx context.Context, dependencies app.Dependencies, settings config.Server, opts options) error {
	clock := devclock.New()
	dependencies.Clock.Source = clock
	dependencies.BcryptCost = bcrypt.MinCost
	if dependencies.MailQueue == nil {
		dependencies.MailQueue = devqueue.New()
	}
	isClockSettable := !opts.startTime.IsZero()
	if isClockSettable {
		clock.SetTime(opts.startTime)
	}
	if err := seed.FillEmptyOffice(ctx, dependencies, opts.seedLevel); err != nil {
		return fmt.Errorf("seed database: %w", err)
	}
	server, err := app.New(dependencies)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	if isClockSettable {
		server.Handler = addClockRoute(server.Handler, clock)
		addresses := map[string]string{"apiUrl": "http://" + listener.Addr().String(), "databaseUrl": settings.DatabaseURL}
		if err := json.NewEncoder(os.Stdout).Encode(addresses); err != nil {
			return err
		}
	}
	return server.Serve(ctx, listener)
}

// addClockRoute serves PUT /dev/clock?now=<RFC 3339 time> in front of api.
func addClockRoute(api http.Handler, clock *devclock.Clock) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", api)
	mux.HandleFunc("PUT /dev/clock", func(response http.ResponseWriter, request *http.Request) {
		now, err := time.Parse(time.RFC3339, request.URL.Query().Get("now"))
		if err != nil {
			http.Error(response, err.Error(), http.StatusBadRequest)
			return
		}
		clock.SetTime(now)
		response.WriteHeader(http.StatusNoContent)
	})
	return mux
}
