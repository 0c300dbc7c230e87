// Package mail_test checks every email, from the API call through Redis to a local SMTP server.
package mail_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/internal/app"
	"foyer/server/internal/jobs"
	"foyer/server/internal/mail"
	"foyer/server/test/harness"
)

const (
	hrEmail       = "sara.lind@foyer.example"
	employeeEmail = "daniel.okafor@foyer.example"
	memberEmail   = "priya.nair@foyer.example"
	guestEmail    = "meera@northwind.example"

	scheduledJobCount = 5
	waitTimeout       = 2 * time.Minute
	pollInterval      = 50 * time.Millisecond
)

func TestMain(m *testing.M) {
	harness.RunTests(m)
}

// mailOffice is an office with its own Redis and SMTP servers. Its clock stands still, so the outbox
// is read only when a test dispatches or moves the clock.
type mailOffice struct {
	harness.Office
	t          *testing.T
	redis      *redisServer
	smtp       *smtpServer
	smtpURL    string
	connection *pgx.Conn
}

func startOffice(t *testing.T) *mailOffice {
	office := prepareOffice(t)
	office.startFirstInstance()
	return office
}

// prepareOffice marks the test as parallel and starts the Redis and SMTP servers.
func prepareOffice(t *testing.T) *mailOffice {
	t.Parallel()
	smtp := startSMTP(t)
	return &mailOffice{t: t, redis: startRedis(t), smtp: smtp, smtpURL: smtp.getURL()}
}

func (o *mailOffice) startFirstInstance() {
	o.Office = o.startInstance(harness.Options{}).CreateOffice()
	o.connection = harness.ConnectDatabase(o.t, o.Database)
}

// startInstance starts a server on the office's Redis and SMTP servers and waits for the first run of its jobs.
func (o *mailOffice) startInstance(options harness.Options) *harness.Server {
	options.AdjustDependencies = func(dependencies *app.Dependencies) {
		queue := lo.Must(jobs.NewRedisQueue(o.redis.getURL(), dependencies.Logger))
		o.t.Cleanup(func() { _ = queue.Close() })
		dependencies.MailQueue, dependencies.MailSender = queue, newSender(o.smtpURL)
	}
	server := harness.StartServer(o.t, options)
	// A job sets its timer when a run ends.
	require.NoError(o.t, server.Clock.BlockUntilContext(o.t.Context(), scheduledJobCount))
	return server
}

func newSender(smtpURL string) *mail.Sender {
	return lo.Must(mail.NewSender(smtpURL, "Foyer <foyer@foyer.example>"))
}

func (o *mailOffice) dispatchMail() error {
	return o.Mail.Dispatch(account.WithSystemCaller(o.t.Context()))
}

// flushMail dispatches until nothing is pending, and returns the emails received since the last call.
func (o *mailOffice) flushMail() inbox {
	o.t.Helper()
	o.dispatchUntilPendingCount(0)
	return o.smtp.takeEmails()
}

func (o *mailOffice) dispatchUntilPendingCount(expected int) {
	o.t.Helper()
	waitUntil(o.t, func() bool { return o.dispatchMail() == nil && countPendingRows(o.t, o.connection) == expected })
}

func (o *mailOffice) updateUser(id string, request api.UpdateUserRequest) {
	o.t.Helper()
	o.HR.Patch("/users/"+id, request).RequireStatus(http.StatusOK)
}

func (o *mailOffice) deactivateUser(id string) {
	o.t.Helper()
	o.updateUser(id, api.UpdateUserRequest{Active: new(false)})
}

func countPendingRows(t *testing.T, connection *pgx.Conn) int {
	return countRows(t, connection, "(SELECT id FROM outbox_messages UNION ALL SELECT id FROM mail_deliveries) AS pending")
}

func countRows(t *testing.T, connection *pgx.Conn, source string) int {
	var rowCount int
	require.NoError(t, connection.QueryRow(t.Context(), "SELECT count(*) FROM "+source).Scan(&rowCount))
	return rowCount
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, pollInterval)
}
