package app

import (
	"time"

	"github.com/go-co-op/gocron/v2"

	"foyer/server/internal/jobs"
)

// MailDispatchInterval is the time between two reads of the outbox.
const MailDispatchInterval = 2 * time.Second

func (a *App) listJobs() []jobs.Job {
	list := []jobs.Job{
		{Name: "delete unused uploads", Schedule: gocron.DurationJob(time.Hour), Run: a.Visits.DeleteUnusedUploads},
		{Name: "delete expired sessions", Schedule: gocron.DurationJob(time.Hour), Run: a.Accounts.DeleteExpired},
	}
	if a.dependencies.Mail != nil {
		list = append(list, jobs.Job{Name: "delete expired mail", Schedule: gocron.DurationJob(time.Minute), Run: a.Mail.DeleteExpired})
	}
	if a.Mail.IsEnabled() {
		list = append(list,
			jobs.Job{Name: "dispatch mail", Schedule: gocron.DurationJob(MailDispatchInterval), Run: a.Mail.Dispatch},
			// The run at 23:59 queues the digest. The other runs do so only if that one failed.
			jobs.Job{Name: "queue missed clock-outs digest", Schedule: gocron.CronJob("59 * * * *", false), Run: a.Mail.QueueDigest},
		)
	}
	return list
}
