package mail_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/test/harness"
)

// todayDeadline and tomorrowDeadline are 23:59 in Europe/Berlin.
const (
	todayDeadline    = "2027-07-06T21:59:00Z"
	tomorrowDeadline = "2027-07-07T21:59:00Z"
)

// advanceToDeadline sets the clock to deadline and waits for the digest job.
func (o *mailOffice) advanceToDeadline(deadline string) {
	o.SetTime(deadline)
	waitUntil(o.t, func() bool { return countRows(o.t, o.connection, "mail_digests WHERE deadline = '"+deadline+"'") == 1 })
}

func TestDigest_ListsVisitorsWhoAreStillInside(t *testing.T) {
	office := startOffice(t)
	office.checkInVisitor("Meera Iyer")
	office.checkInVisitor("Tomás Herrera")
	office.HR.Post("/visits/"+office.checkInVisitor("Chen Wei").ID+"/clock-out", nil).RequireStatus(http.StatusOK)

	office.advanceToDeadline(todayDeadline)

	emails := office.flushMail()
	require.Equal(t, []string{hrEmail}, emails.listRecipients())
	assert.Equal(t, "2 missed clock-outs", emails[0].subject)
	assert.Contains(t, emails[0].text, "- Meera Iyer: Northwind · to see Daniel Okafor · arrived Tue 6 Jul, 09:00\n- Tomás Herrera")
	assert.NotContains(t, emails[0].joinParts(), "Chen Wei")
}

func TestDigest_IsNotSentWithoutMissedClockOut(t *testing.T) {
	office := startOffice(t)

	office.advanceToDeadline(todayDeadline)

	assert.Empty(t, office.flushMail())
}

func TestDigest_TwoInstancesSendOne(t *testing.T) {
	office := startOffice(t)
	second := office.startInstance(harness.Options{Database: &office.Database})
	office.checkInVisitor("Meera Iyer")

	second.SetTime(todayDeadline)
	office.advanceToDeadline(todayDeadline)

	assert.Equal(t, []string{hrEmail}, office.flushMail().listRecipients())
}

func TestDigest_RestartDoesNotRepeatIt(t *testing.T) {
	office := startOffice(t)
	office.checkInVisitor("Meera Iyer")
	office.advanceToDeadline(todayDeadline)
	office.flushMail()

	office.startInstance(harness.Options{Database: &office.Database, StartTime: office.Clock.Now()})

	assert.Empty(t, office.flushMail())
}

func TestDigest_IsSentAtStartAfterDaysOfDowntime(t *testing.T) {
	office := startOffice(t)
	office.checkInVisitor("Meera Iyer")

	office.startInstance(harness.Options{Database: &office.Database, StartTime: harness.DefaultStartTime.Add(72 * time.Hour)})

	assert.Contains(t, office.flushMail().getEmail(t, hrEmail).text, "Meera Iyer")
}

func TestDigest_OmitsVisitsOfEarlierDigest(t *testing.T) {
	office := startOffice(t)
	office.checkInVisitor("Meera Iyer")
	office.advanceToDeadline(todayDeadline)
	office.checkInVisitor("Chen Wei")
	office.flushMail()

	office.advanceToDeadline(tomorrowDeadline)

	email := office.flushMail().getEmail(t, hrEmail)
	assert.Contains(t, email.text, "Chen Wei")
	assert.NotContains(t, email.text, "Meera Iyer")
}

func TestDigest_HidesVisitorAnonymizedBeforeSending(t *testing.T) {
	office := startOffice(t)
	visit := office.checkInVisitor("Meera Iyer")

	office.runBeforeSending(func() {
		office.advanceToDeadline(todayDeadline)
		office.anonymizeVisitor(visit.VisitorID)
	})

	email := office.flushMail().getEmail(t, hrEmail)
	assert.Contains(t, email.text, "Anonymized visitor")
	assert.NotRegexp(t, "Meera|Northwind", email.joinParts())
}

func TestDigest_UserDemotedBeforeSendingGetsNothing(t *testing.T) {
	office := startOffice(t)
	colleague := office.CreateUser("Priya Nair", account.RoleHR).User
	office.checkInVisitor("Meera Iyer")
	office.redis.stop()
	office.advanceToDeadline(todayDeadline)

	office.runBeforeSending(func() { office.updateUser(colleague.ID, api.UpdateUserRequest{Role: new(api.RoleEmployee)}) })

	assert.Equal(t, []string{hrEmail}, office.flushMail().listRecipients())
}
