package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"foyer/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
)

// ListenAndServe calls Serve with a TCP listener on address.
func (a *App) ListenAndServe(ctx context.Context, address string) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	return a.Serve(ctx, listener)
}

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
