// Package jobs runs scheduled and queued work in the server process.
package jobs

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/go-co-op/gocron/v2"

	"foyer/server/internal/account"
	"foyer/server/internal/officetime"
)

// Job is scheduled work. Every server instance runs every job, so Run must be idempotent.
type Job struct {
	Name     string
	Schedule gocron.JobDefinition
	Run      func(ctx context.Context) error
}

// RunScheduler runs each job at once, to make up for downtime, and then on its schedule until ctx ends.
func RunScheduler(ctx context.Context, jobs []Job, clock officetime.Clock, logger *slog.Logger) error {
	scheduler, err := gocron.NewScheduler(gocron.WithClock(clock.Source), gocron.WithLocation(clock.Location))
	if err != nil {
		return fmt.Errorf("create scheduler: %w", err)
	}
	for _, job := range jobs {
		task := gocron.NewTask(func() {
			if err := job.Run(account.WithSystemCaller(ctx)); err != nil && ctx.Err() == nil {
				logger.Error("job failed", "job", job.Name, "error", err)
			}
		})
		_, err := scheduler.NewJob(job.Schedule, task,
			gocron.WithName(job.Name),
			gocron.WithSingletonMode(gocron.LimitModeReschedule),
			// Otherwise a clock that is set back delays the next run by the same amount.
			gocron.WithIntervalFromCompletion(),
			gocron.WithStartAt(gocron.WithStartImmediately()),
		)
		if err != nil {
			return fmt.Errorf("schedule job %q: %w", job.Name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	return scheduler.Shutdown()
}
