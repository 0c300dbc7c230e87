package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"foyer/server/internal/jobs"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
)

// Serve answers requests on listener and runs the jobs and the mail worker. When ctx ends, it closes
// the event streams and waits for the requests in progress.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{Handler: a.Handler, ReadHeaderTimeout: readHeaderTimeout, IdleTimeout: idleTimeout}
	server.RegisterOnShutdown(a.dependencies.Broker.Close)
	a.dependencies.Logger.Info("listening", "address", listener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		return jobs.RunScheduler(ctx, a.listJobs(), a.dependencies.Clock, a.dependencies.Logger)
	})
	if a.Mail.IsEnabled() {
		group.Go(func() error { return a.Mail.Queue.RunWorker(ctx, a.Mail.SendPending) })
	}
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	return group.Wait()
}
