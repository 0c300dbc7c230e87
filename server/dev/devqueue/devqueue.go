// Package devqueue is an in-process stand-in for the Redis queue.
package devqueue

import (
	"context"
	"sync"
)

const capacity = 1000

// Queue implements mail.Queue for one process. It drops a task that fails or exceeds its capacity,
// because mail.Service.Dispatch enqueues the key again.
type Queue struct {
	keys        chan string
	pendingKeys sync.Map
}

// New returns an empty Queue.
func New() *Queue {
	return &Queue{keys: make(chan string, capacity)}
}

// Enqueue implements mail.Queue.
func (q *Queue) Enqueue(_ context.Context, key string) error {
	if _, isPending := q.pendingKeys.LoadOrStore(key, true); isPending {
		return nil
	}
	select {
	case q.keys <- key:
	default:
		q.pendingKeys.Delete(key)
	}
	return nil
}

// RunWorker implements mail.Queue.
func (q *Queue) RunWorker(ctx context.Context, handleTask func(ctx context.Context, key string) error) error {
	for {
		select {
		case <-ctx.Done():
			return nil
		case key := <-q.keys:
			_ = handleTask(ctx, key) // The handler logs each failed delivery.
			q.pendingKeys.Delete(key)
		}
	}
}
