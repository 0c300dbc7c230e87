package memory

import (
	"context"
	"time"

	"foyer/server/internal/account"
	"foyer/server/internal/events"
	"foyer/server/internal/outbox"
)

type attemptCounter struct {
	attemptCount int
	expiresAt    time.Time
}

func (s *store) GetCredential(_ context.Context, email string) (account.User, account.Credential, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, user := range s.users.rows {
		if user.Email == email && user.Active {
			return user, s.credentials.rows[user.ID], nil
		}
	}
	return account.User{}, account.Credential{}, errNotFound
}

func (s *store) SetCredential(_ context.Context, credential account.Credential, keptSessionID string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.replaceCredential(credential, keptSessionID)
	return nil
}

func (s *store) CreateSession(_ context.Context, session account.Session, passwordHash string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.credentials.rows[session.UserID].PasswordHash != passwordHash {
		return errNotFound
	}
	s.sessions.setRow(session.ID, session)
	return nil
}

func (s *store) GetSessionCaller(_ context.Context, sessionID string, now time.Time) (account.Caller, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	session := s.sessions.rows[sessionID]
	user := s.users.rows[session.UserID]
	if !session.ExpiresAt.After(now) || !user.Active {
		return account.Caller{}, errNotFound
	}
	return account.Caller{User: user, SessionID: sessionID, MustChangePassword: s.credentials.rows[user.ID].ExpiresAt != nil}, nil
}

func (s *store) DeleteSession(_ context.Context, caller account.Caller) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.sessions.rows, caller.SessionID)
	s.publishEvent(events.Sessions, caller.User.ID)
	return nil
}

func (*store) AddOutboxMessage(context.Context, outbox.Message) error {
	return nil
}

func (s *store) SetPasswordCode(_ context.Context, code account.PasswordCode) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.passwordCodes.setRow(code.UserID, code)
	return nil
}

func (s *store) RedeemPasswordCode(_ context.Context, credential account.Credential, codeHash string, now time.Time) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if code := s.passwordCodes.rows[credential.UserID]; code.CodeHash != codeHash || !code.ExpiresAt.After(now) {
		return errNotFound
	}
	s.replaceCredential(credential, "")
	return nil
}

func (s *store) IncrementAttemptCount(_ context.Context, key string, now, expiresAt time.Time) (int, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	counter := s.attemptCounters.rows[key]
	if !counter.expiresAt.After(now) {
		counter = attemptCounter{expiresAt: expiresAt}
	}
	counter.attemptCount++
	s.attemptCounters.setRow(key, counter)
	return counter.attemptCount, nil
}

func (s *store) DecrementAttemptCount(_ context.Context, key string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if counter := s.attemptCounters.rows[key]; counter.attemptCount > 0 {
		counter.attemptCount--
		s.attemptCounters.setRow(key, counter)
	}
	return nil
}

func (s *store) DeleteExpired(_ context.Context, now time.Time) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.sessions.deleteRows(func(session account.Session) bool { return !session.ExpiresAt.After(now) })
	s.passwordCodes.deleteRows(func(code account.PasswordCode) bool { return !code.ExpiresAt.After(now) })
	s.attemptCounters.deleteRows(func(counter attemptCounter) bool { return !counter.expiresAt.After(now) })
	return nil
}

func (s *store) replaceCredential(credential account.Credential, keptSessionID string) {
	s.credentials.setRow(credential.UserID, credential)
	delete(s.passwordCodes.rows, credential.UserID)
	s.sessions.deleteRows(func(session account.Session) bool {
		return session.UserID == credential.UserID && session.ID != keptSessionID
	})
	s.publishEvent(events.Sessions, credential.UserID)
}
