package account

import (
	"context"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"foyer/server/internal/apperror"
	"foyer/server/internal/record"
)

const sessionLifetime = 30 * 24 * time.Hour

var errInvalidCredentials = apperror.New(apperror.InvalidCredentials, "email or password is incorrect")

// SignIn checks the credentials and returns the token of a new session.
func (s *Service) SignIn(ctx context.Context, email, password, clientAddress string) (string, Caller, error) {
	email = NormalizeEmail(email)
	var user User
	var credential Credential
	err := s.limitGuesses(ctx, addressSignInLimit, clientAddress, func() error {
		return s.limitGuesses(ctx, accountSignInLimit, email+" "+clientAddress, func() (err error) {
			user, credential, err = s.verifyPassword(ctx, email, password)
			return err
		})
	})
	if errors.Is(err, errWrongSecret) {
		return "", Caller{}, errInvalidCredentials
	}
	if err != nil {
		return "", Caller{}, err
	}
	return s.startSession(ctx, user, credential)
}

func (s *Service) startSession(ctx context.Context, user User, credential Credential) (string, Caller, error) {
	session := Session{ID: record.NewID(), UserID: user.ID, ExpiresAt: s.Clock.Now().Add(sessionLifetime)}
	err := s.Credentials.CreateSession(ctx, session, credential.PasswordHash)
	if apperror.HasCode(err, apperror.NotFound) {
		return "", Caller{}, errInvalidCredentials
	}
	if err != nil {
		return "", Caller{}, err
	}
	claims := jwt.RegisteredClaims{ID: session.ID, Subject: user.ID, ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret)
	return token, Caller{User: user, SessionID: session.ID, MustChangePassword: credential.ExpiresAt != nil}, err
}

// ParseToken verifies the token's signature and expiry and returns its session ID.
func (s *Service) ParseToken(token string) (string, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now),
	)
	return claims.ID, err
}

// LoadCaller returns the session's user with their current role, or apperror.Unauthenticated.
func (s *Service) LoadCaller(ctx context.Context, sessionID string) (Caller, error) {
	caller, err := s.Credentials.GetSessionCaller(ctx, sessionID, s.Clock.Now())
	if apperror.HasCode(err, apperror.NotFound) {
		return Caller{}, apperror.New(apperror.Unauthenticated, "session is revoked or expired")
	}
	return caller, err
}

// VerifyCaller fails if the caller's session has ended or their role has changed since it was loaded.
func (s *Service) VerifyCaller(ctx context.Context, caller Caller) error {
	current, err := s.LoadCaller(ctx, caller.SessionID)
	if err == nil && current.User.Role != caller.User.Role {
		return apperror.New(apperror.Forbidden, "role changed from %s to %s", caller.User.Role, current.User.Role)
	}
	return err
}

// SignOut revokes the caller's session.
func (s *Service) SignOut(ctx context.Context) error {
	return s.Credentials.DeleteSession(ctx, GetCaller(ctx))
}
