package mail_test

import (
	"bytes"
	"errors"
	"io"
	"strings"
	"testing"

	"github.com/emersion/go-ical"
	"github.com/emersion/go-message/mail"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

// receivedEmail is a decoded message.
type receivedEmail struct {
	recipient string
	header    mail.Header
	subject   string
	text      string
	html      string
	// inlineMethod is the method in the MIME type of the text/calendar alternative.
	inlineMethod   string
	inlineCalendar string
	attachment     string
}

type inbox []receivedEmail

func parseEmail(t *testing.T, message rawMessage) receivedEmail {
	reader, err := mail.CreateReader(bytes.NewReader(message.data))
	require.NoError(t, err)
	email := receivedEmail{recipient: message.recipient, header: reader.Header, subject: lo.Must(reader.Header.Subject())}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return email
		}
		require.NoError(t, err)
		body := string(lo.Must(io.ReadAll(part.Body)))
		header, isInline := part.Header.(*mail.InlineHeader)
		if !isInline {
			email.attachment = body
			continue
		}
		switch mediaType, parameters := lo.Must2(header.ContentType()); mediaType {
		case "text/plain":
			email.text = strings.ReplaceAll(body, "\r\n", "\n")
		case "text/html":
			email.html = body
		case "text/calendar":
			email.inlineMethod, email.inlineCalendar = parameters["method"], body
		}
	}
}

func (i inbox) listRecipients() []string {
	return lo.Map(i, func(email receivedEmail, _ int) string { return email.recipient })
}

// getEmail requires exactly one email to recipient.
func (i inbox) getEmail(t *testing.T, recipient string) receivedEmail {
	t.Helper()
	require.Equal(t, 1, lo.Count(i.listRecipients(), recipient), "emails to %s among %v", recipient, i.listRecipients())
	return i[lo.IndexOf(i.listRecipients(), recipient)]
}

// joinParts returns everything that the recipient can read.
func (e receivedEmail) joinParts() string {
	unfoldedCalendars := strings.ReplaceAll(e.inlineCalendar+e.attachment, "\r\n ", "")
	return e.subject + e.text + e.html + unfoldedCalendars
}

func (e receivedEmail) parseCalendar(t *testing.T) *ical.Calendar {
	t.Helper()
	calendar, err := ical.NewDecoder(strings.NewReader(e.attachment)).Decode()
	require.NoError(t, err)
	return calendar
}

func (e receivedEmail) getMethod(t *testing.T) string {
	t.Helper()
	return lo.Must(e.parseCalendar(t).Props.Text(ical.PropMethod))
}

// listValues returns the raw value of a property in each event.
func (e receivedEmail) listValues(t *testing.T, property string) []string {
	t.Helper()
	return lo.Map(e.parseCalendar(t).Events(), func(event ical.Event, _ int) string { return lo.FromPtr(event.Props.Get(property)).Value })
}

// getValue requires exactly one event and returns the raw value of its property.
func (e receivedEmail) getValue(t *testing.T, property string) string {
	t.Helper()
	values := e.listValues(t, property)
	require.Len(t, values, 1)
	return values[0]
}
