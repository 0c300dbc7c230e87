// Package coalesce lets concurrent callers share one read, without giving any of them a stale result.
package coalesce

import (
	"context"
	"time"

	"golang.org/x/sync/semaphore"
	"golang.org/x/sync/singleflight"
)

// readTimeout bounds a read and its wait for a slot.
const readTimeout = 10 * time.Second

// Group runs a bounded number of reads at a time. Callers with the same key share a read only while
// it waits for a slot. Every result therefore comes from a read that started after its call did.
type Group struct {
	slots        *semaphore.Weighted
	waitingReads singleflight.Group
}

// NewGroup returns a Group that runs up to slotCount reads at a time.
func NewGroup(slotCount int64) *Group {
	return &Group{slots: semaphore.NewWeighted(slotCount)}
}

// RunRead returns the result of read, or of another caller's read with the same key. Callers must
// not modify the result.
func RunRead[Result any](ctx context.Context, group *Group, key string, read func(context.Context) (Result, error)) (Result, error) {
	shared, err, _ := group.waitingReads.Do(key, func() (any, error) {
		// The cancellation of the first caller must not fail the others.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), readTimeout)
		defer cancel()
		if err := group.slots.Acquire(ctx, 1); err != nil {
			return nil, err
		}
		defer group.slots.Release(1)
		group.waitingReads.Forget(key)
		return read(ctx)
	})
	result, _ := shared.(Result)
	return result, err
}
