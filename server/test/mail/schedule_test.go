package mail_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/dev/devqueue"
	"foyer/server/internal/account"
	"foyer/server/internal/app"
	"foyer/server/test/harness"
)

// advanceUntilEmail moves the clock from one dispatch to the next until an email arrives.
func advanceUntilEmail(t *testing.T, server *harness.Server, smtp *smtpServer) inbox {
	var emails inbox
	waitUntil(t, func() bool {
		server.Clock.Advance(app.MailDispatchInterval)
		emails = smtp.takeEmails()
		return len(emails) > 0
	})
	return emails
}

func TestDispatch_RunsOnSchedule(t *testing.T) {
	office := startOffice(t)
	addMember(office.HR)

	assert.Equal(t, []string{memberEmail}, advanceUntilEmail(t, office.Server, office.smtp).listRecipients())
}

func TestDispatch_DevelopmentQueueNeedsNoRedis(t *testing.T) {
	t.Parallel()
	smtp := startSMTP(t)
	server := harness.StartServer(t, harness.Options{AdjustDependencies: func(dependencies *app.Dependencies) {
		dependencies.MailQueue, dependencies.MailSender = devqueue.New(), newSender(smtp.getURL())
	}})
	addMember(server.CreateOffice().HR)

	assert.Equal(t, []string{memberEmail}, advanceUntilEmail(t, server, smtp).listRecipients())
}

func TestCleanup_DeletesExpiredMessageWithMailOff(t *testing.T) {
	t.Parallel()
	office := harness.StartServer(t, harness.Options{}).CreateOffice()
	connection := harness.ConnectDatabase(t, office.Database)
	addMember(office.HR)
	require.Equal(t, 1, countPendingRows(t, connection))

	office.Clock.Advance(72 * time.Hour)

	waitUntil(t, func() bool {
		office.Clock.Advance(time.Minute)
		return countPendingRows(t, connection) == 0
	})
}

func TestCleanup_KeepsMailThatHasNotExpired(t *testing.T) {
	office := startOffice(t)
	addMember(office.HR)

	office.runBeforeSending(func() {
		office.checkInVisitor("Meera Iyer")
		require.NoError(t, office.Mail.DeleteExpired(account.WithSystemCaller(t.Context())))
	})

	assert.ElementsMatch(t, []string{memberEmail, employeeEmail}, office.flushMail().listRecipients())
}

func TestCleanup_DeletesInvitationsTheDayAfterMeeting(t *testing.T) {
	office := startOffice(t)
	office.bookAndInvite()
	require.Equal(t, 3, countRows(t, office.connection, "mail_invitations"))

	office.Clock.Advance(24 * time.Hour)

	waitUntil(t, func() bool { return countRows(t, office.connection, "mail_invitations") == 0 })
}
