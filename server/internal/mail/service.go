// Package mail turns outbox messages into email.
//
// Dispatch replaces each message with one Delivery per recipient and enqueues one task per
// recipient. SendPending, the task's handler, builds each email from the current records. All state
// is in the database, so the queue may lose its tasks.
package mail

import (
	"context"
	"log/slog"

	"foyer/server/internal/account"
	"foyer/server/internal/officetime"
	"foyer/server/internal/visit"
)

// Queue runs tasks that are identified by a key.
type Queue interface {
	// Enqueue adds a task, unless one with that key is waiting or running.
	Enqueue(ctx context.Context, key string) error
	// RunWorker calls handleTask for each task, again after an error, until ctx ends.
	RunWorker(ctx context.Context, handleTask func(ctx context.Context, key string) error) error
}

// Service sends mail. DeleteExpired needs neither Queue nor Sender.
type Service struct {
	Repository Repository
	Accounts   *account.Service
	Visits     *visit.Service
	Queue      Queue
	Sender     *Sender
	Clock      officetime.Clock
	Logger     *slog.Logger
}

// IsEnabled reports whether the service can send.
func (s *Service) IsEnabled() bool {
	return s.Repository != nil && s.Queue != nil && s.Sender != nil
}

// DeleteExpired deletes the mail that will never be sent, and the addresses that are no longer needed.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.Repository.DeleteExpired(ctx, s.Clock.Now(), s.Clock.GetToday())
}
