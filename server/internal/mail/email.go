package mail

import (
	netmail "net/mail"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

// email is one message to one address.
type email struct {
	to      string
	content content
	// replyTo, calendar and invitations are set for mail about bookings.
	replyTo  string
	calendar *calendar
	// invitations are stored once the email is sent.
	invitations []Invitation
}

func (e email) buildMessage(from *netmail.Address) (*gomail.Msg, error) {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.FromMailAddress(from)
	message.ToMailAddress(&netmail.Address{Address: e.to})
	if e.replyTo != "" {
		message.ReplyToMailAddress(&netmail.Address{Address: e.replyTo})
	}
	message.Subject(collapseWhitespace(e.content.Subject))
	// RFC 3834: this header suppresses out-of-office replies.
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	if err := message.SetBodyTextTemplate(textTemplate, e.content); err != nil {
		return nil, err
	}
	if err := message.AddAlternativeHTMLTemplate(htmlTemplate, e.content); err != nil {
		return nil, err
	}
	if e.calendar == nil {
		return message, nil
	}
	return message, attachCalendar(message, *e.calendar)
}

// attachCalendar adds file as an attachment. A single event is also an alternative part, which mail
// clients show as an invitation.
func attachCalendar(message *gomail.Msg, file calendar) error {
	contentType := gomail.ContentType("text/calendar; method=" + file.method)
	if file.eventCount == 1 {
		message.AddAlternativeString(contentType, file.text, gomail.WithPartEncoding(gomail.EncodingB64))
	}
	return message.AttachReader("invite.ics", strings.NewReader(file.text), gomail.WithFileContentType(contentType+"; charset=UTF-8"))
}
