package mail_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/test/harness"
)

func (o *mailOffice) waitForLog(text string) {
	o.t.Helper()
	waitUntil(o.t, func() bool { return strings.Contains(o.ReadLog(), text) })
}

func TestOutage_WritesSucceedWhileSMTPNeverAnswersAndMailArrivesLater(t *testing.T) {
	office := startOffice(t)
	office.smtp.setUnresponsive(true)
	office.checkInVisitor("Meera Iyer")
	require.NoError(t, office.dispatchMail())
	waitUntil(t, office.smtp.hasIgnoredConnection)

	office.bookMeeting()
	office.smtp.setUnresponsive(false)

	assert.ElementsMatch(t, []string{employeeEmail, employeeEmail, memberEmail, guestEmail}, office.flushMail().listRecipients())
}

func TestOutage_ServerStartsWithoutRedisAndMailArrivesLater(t *testing.T) {
	office := prepareOffice(t)
	office.redis.stop()
	office.startFirstInstance()

	office.checkInVisitor("Meera Iyer")
	office.bookMeeting()
	require.ErrorContains(t, office.dispatchMail(), "REDIS_URL")
	office.redis.start()

	assert.ElementsMatch(t, []string{employeeEmail, employeeEmail, memberEmail, guestEmail}, office.flushMail().listRecipients())
}

func TestOutage_MailArrivesAfterRedisLosesItsTasks(t *testing.T) {
	office := startOffice(t)
	office.smtp.setFailureCode(employeeEmail, 451)
	office.checkInVisitor("Meera Iyer")
	require.NoError(t, office.dispatchMail())
	office.waitForLog("SMTP code 451")

	office.redis.stop()
	office.smtp.setFailureCode(employeeEmail, 0)
	office.redis.start()

	assert.Equal(t, []string{employeeEmail}, office.flushMail().listRecipients())
}

func TestRecipientFailure_NeitherBlocksNorRepeatsOtherRecipients(t *testing.T) {
	office := startOffice(t)
	office.smtp.setFailureCode(employeeEmail, 451)
	office.bookMeeting()

	office.dispatchUntilPendingCount(1)
	office.waitForLog("SMTP code 451")
	assert.ElementsMatch(t, []string{memberEmail, guestEmail}, office.smtp.takeEmails().listRecipients())

	office.smtp.setFailureCode(employeeEmail, 0)
	assert.Equal(t, []string{employeeEmail}, office.flushMail().listRecipients())
}

func TestRecipientFailure_PermanentRejectionIsDroppedAndLoggedWithoutAddress(t *testing.T) {
	office := startOffice(t)
	office.smtp.setFailureCode(guestEmail, 550)
	office.bookMeeting()

	assert.ElementsMatch(t, []string{employeeEmail, memberEmail}, office.flushMail().listRecipients())
	assert.Contains(t, office.ReadLog(), "SMTP code 550")
	assert.NotContains(t, office.ReadLog(), guestEmail)
}

func TestOutage_MailIsKeptWhileSMTPCredentialsAreMissing(t *testing.T) {
	office := prepareOffice(t)
	office.smtpURL = "smtp://" + office.smtp.Addr().String()
	office.startFirstInstance()
	office.checkInVisitor("Meera Iyer")

	require.NoError(t, office.dispatchMail())

	office.waitForLog("will retry")
	assert.Equal(t, 1, countPendingRows(t, office.connection))
}

func TestTwoInstances_SendEachEmailOnce(t *testing.T) {
	office := startOffice(t)
	second := office.startInstance(harness.Options{Database: &office.Database})
	names := []string{"Meera Iyer", "Chen Wei", "Amara Diallo", "Tomás Herrera"}
	for _, name := range names {
		office.checkInVisitor(name)
	}

	second.SetTime("2027-07-06T07:00:05Z")
	office.SetTime("2027-07-06T07:00:05Z")

	assert.Len(t, office.flushMail(), len(names))
}
