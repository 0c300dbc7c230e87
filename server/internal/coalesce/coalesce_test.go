package coalesce_test

import (
	"context"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"

	"foyer/server/internal/coalesce"
)

// blockedReader numbers its reads from 1 and blocks them until release is closed.
type blockedReader struct {
	group     *coalesce.Group
	release   chan struct{}
	readCount int
}

type readResult struct {
	readNumber int
	err        error
}

// startBlockedReader returns a reader whose only slot is taken by read 1, of key "a".
func startBlockedReader(ctx context.Context) *blockedReader {
	reader := &blockedReader{group: coalesce.NewGroup(1), release: make(chan struct{})}
	reader.startCall(ctx, "a")
	return reader
}

// startCall returns once the call is blocked.
func (r *blockedReader) startCall(ctx context.Context, key string) <-chan readResult {
	results := make(chan readResult, 1)
	go func() {
		readNumber, err := coalesce.RunRead(ctx, r.group, key, func(ctx context.Context) (int, error) {
			r.readCount++
			<-r.release
			return r.readCount, ctx.Err()
		})
		results <- readResult{readNumber: readNumber, err: err}
	}()
	synctest.Wait()
	return results
}

func TestRunRead_DoesNotShareStartedRead(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		reader := startBlockedReader(t.Context())

		later := reader.startCall(t.Context(), "a")
		close(reader.release)

		assert.Equal(t, readResult{readNumber: 2}, <-later)
	})
}

func TestRunRead_SharesWaitingRead(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		reader := startBlockedReader(t.Context())

		first, second := reader.startCall(t.Context(), "a"), reader.startCall(t.Context(), "a")
		close(reader.release)

		assert.Equal(t, <-first, <-second)
	})
}

func TestRunRead_DoesNotShareBetweenKeys(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		reader := startBlockedReader(t.Context())

		first, second := reader.startCall(t.Context(), "a"), reader.startCall(t.Context(), "b")
		close(reader.release)

		assert.NotEqual(t, <-first, <-second)
	})
}

func TestRunRead_CanceledCallerDoesNotFailOthers(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		reader := startBlockedReader(t.Context())
		ctx, cancel := context.WithCancel(t.Context())
		reader.startCall(ctx, "a")
		other := reader.startCall(t.Context(), "a")

		cancel()
		close(reader.release)

		assert.Equal(t, readResult{readNumber: 2}, <-other)
	})
}

func TestRunRead_TimesOutWithoutFreeSlot(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		reader := startBlockedReader(t.Context())
		defer close(reader.release)

		waiting := reader.startCall(t.Context(), "a")

		assert.ErrorIs(t, (<-waiting).err, context.DeadlineExceeded)
	})
}
