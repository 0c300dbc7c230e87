package mail_test

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

// smtpServer requires authentication and stores what it receives.
type smtpServer struct {
	net.Listener
	t *testing.T

	mutex              sync.Mutex
	messages           []rawMessage
	codesByRecipient   map[string]int
	isUnresponsive     bool
	ignoredConnections []net.Conn
}

type rawMessage struct {
	recipient string
	data      []byte
}

func startSMTP(t *testing.T) *smtpServer {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &smtpServer{Listener: listener, t: t, codesByRecipient: map[string]int{}}
	protocol := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{server: server}, nil }))
	protocol.AllowInsecureAuth, protocol.MaxRecipients = true, 1
	go func() { _ = protocol.Serve(server) }()
	t.Cleanup(func() { _ = protocol.Close() })
	return server
}

func (s *smtpServer) getURL() string {
	return "smtp://foyer:p%40ssword@" + s.Addr().String()
}

// Accept implements net.Listener. It withholds connections while the server is unresponsive.
func (s *smtpServer) Accept() (net.Conn, error) {
	for {
		connection, err := s.Listener.Accept()
		if err != nil || !s.ignoreConnection(connection) {
			return connection, err
		}
	}
}

func (s *smtpServer) ignoreConnection(connection net.Conn) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isUnresponsive {
		s.ignoredConnections = append(s.ignoredConnections, connection)
	}
	return s.isUnresponsive
}

func (s *smtpServer) hasIgnoredConnection() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.ignoredConnections) > 0
}

// setUnresponsive selects whether new connections get no answer, and closes those that got none.
func (s *smtpServer) setUnresponsive(isUnresponsive bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, connection := range s.ignoredConnections {
		_ = connection.Close()
	}
	s.isUnresponsive, s.ignoredConnections = isUnresponsive, nil
}

// setFailureCode sets the reply to a recipient. Code 0 accepts the recipient.
func (s *smtpServer) setFailureCode(recipient string, code int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.codesByRecipient[recipient] = code
}

// takeEmails returns the emails received since the last call.
func (s *smtpServer) takeEmails() inbox {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	emails := lo.Map(s.messages, func(message rawMessage, _ int) receivedEmail { return parseEmail(s.t, message) })
	s.messages = nil
	return emails
}

// smtpSession implements smtp.AuthSession.
type smtpSession struct {
	server          *smtpServer
	isAuthenticated bool
	recipient       string
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }
func (s *smtpSession) Reset()                   {}
func (s *smtpSession) Logout() error            { return nil }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != "foyer" || password != "p@ssword" {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	if code := s.server.codesByRecipient[recipient]; code != 0 {
		return &smtp.SMTPError{Code: code, Message: recipient + " is unavailable"}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, rawMessage{recipient: s.recipient, data: data})
	return nil
}
