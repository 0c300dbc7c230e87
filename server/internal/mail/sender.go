package mail

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

// minPermanentCode is the lowest SMTP reply code of a permanent failure.
const minPermanentCode = 500

var (
	defaultPortsByScheme = map[string]string{"smtp": "587", "smtps": "465"}

	// errInvalidURL omits the value, which may hold a password.
	errInvalidURL = errors.New("SMTP_URL is not of the form smtp://user:password@host:587 or smtps://user:password@host:465")
	errRejected   = errors.New("SMTP server rejected the recipient or the message")
)

// Sender sends email over SMTP.
type Sender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSender returns a Sender for the settings SMTP_URL and MAIL_FROM. It does not connect.
func NewSender(smtpURL, mailFrom string) (*Sender, error) {
	from, err := netmail.ParseAddress(mailFrom)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM %q is not an address such as Foyer <foyer@example.com>", mailFrom)
	}
	server, err := url.Parse(smtpURL)
	if err != nil || defaultPortsByScheme[server.Scheme] == "" {
		return nil, errInvalidURL
	}
	port, err := strconv.Atoi(cmp.Or(server.Port(), defaultPortsByScheme[server.Scheme]))
	if err != nil {
		return nil, errInvalidURL
	}
	client, err := gomail.NewClient(server.Hostname(), append(listSecurityOptions(server), gomail.WithPort(port))...)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", errInvalidURL, err)
	}
	return &Sender{client: client, from: from}, nil
}

// listSecurityOptions requires TLS, except for an smtp:// server on this host.
func listSecurityOptions(server *url.URL) []gomail.Option {
	encryption, authentication := gomail.WithTLSPolicy(gomail.TLSMandatory), gomail.SMTPAuthAutoDiscover
	switch {
	case server.Scheme == "smtps":
		encryption = gomail.WithSSL()
	case server.Hostname() == "localhost" || net.ParseIP(server.Hostname()).IsLoopback():
		encryption, authentication = gomail.WithTLSPolicy(gomail.NoTLS), gomail.SMTPAuthPlain
	}
	if server.User == nil {
		return []gomail.Option{encryption}
	}
	password, _ := server.User.Password()
	return []gomail.Option{encryption, gomail.WithSMTPAuth(authentication), gomail.WithUsername(server.User.Username()), gomail.WithPassword(password)}
}

// sendEmail returns errRejected if a retry cannot succeed.
func (s *Sender) sendEmail(ctx context.Context, email email) error {
	message, err := email.buildMessage(s.from)
	if err != nil {
		return err
	}
	err = s.client.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		// An error in closing the connection must not cause a second copy.
		return nil
	}
	sendErr, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return fmt.Errorf("connect to SMTP_URL: %w", err)
	}
	// The text of sendErr holds the recipient's address, which must stay out of the log.
	failure := fmt.Errorf("%s: SMTP code %d %s", sendErr.Reason, sendErr.ErrorCode(), sendErr.EnhancedStatusCode())
	// A refused sender is a fault in the settings, so that mail waits for their correction.
	isAboutMessage := sendErr.Reason == gomail.ErrSMTPRcptTo || sendErr.Reason == gomail.ErrSMTPDataClose
	if isAboutMessage && sendErr.ErrorCode() >= minPermanentCode {
		return fmt.Errorf("%w: %w", errRejected, failure)
	}
	return failure
}
