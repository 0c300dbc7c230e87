package imagefile

import (
	"context"
	"fmt"
	"runtime/debug"

	"golang.org/x/sync/semaphore"
)

// maxConcurrentPixels is the total size of the images that are processed together. A larger image
// is processed alone.
const maxConcurrentPixels = 3_000_000

var pixelBudget = semaphore.NewWeighted(maxConcurrentPixels)

// memoryReservation is one image's part of pixelBudget.
type memoryReservation struct {
	weight int64
}

// reserveMemory waits until an image of pixelCount pixels may be decoded.
func reserveMemory(ctx context.Context, pixelCount int) (memoryReservation, error) {
	reservation := memoryReservation{weight: int64(min(pixelCount, maxConcurrentPixels))}
	if err := pixelBudget.Acquire(ctx, reservation.weight); err != nil {
		return memoryReservation{}, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	reservation.collectGarbage()
	return reservation, nil
}

// collectGarbage returns unused memory to the operating system if the image has the whole budget.
// The garbage collector alone would wait until the heap has doubled, which is 400 MiB at maxPixels.
func (r memoryReservation) collectGarbage() {
	if r.weight == maxConcurrentPixels {
		debug.FreeOSMemory()
	}
}

func (r memoryReservation) releaseMemory() {
	r.collectGarbage()
	pixelBudget.Release(r.weight)
}
