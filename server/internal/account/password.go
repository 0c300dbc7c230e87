package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"strings"
	"time"

	"golang.org/x/crypto/bcrypt"

	"foyer/server/internal/apperror"
)

const (
	temporaryPasswordLifetime = 72 * time.Hour
	// maxPasswordBytes is the length beyond which bcrypt ignores its input.
	maxPasswordBytes = 72
)

// TemporaryPassword is shown to HR once and allows only a password change.
type TemporaryPassword struct {
	Password  string
	ExpiresAt time.Time
}

// ChangePassword sets the caller's password and revokes their other sessions.
func (s *Service) ChangePassword(ctx context.Context, currentPassword, newPassword string) error {
	caller := GetCaller(ctx)
	err := s.limitGuesses(ctx, passwordGuessLimit, caller.User.ID, func() error {
		_, _, err := s.verifyPassword(ctx, caller.User.Email, currentPassword)
		return err
	})
	if errors.Is(err, errWrongSecret) {
		return apperror.NewField("currentPassword", apperror.Incorrect, "currentPassword is incorrect")
	}
	if err != nil {
		return err
	}
	if newPassword == currentPassword {
		return apperror.NewField("newPassword", apperror.Unchanged, "newPassword equals currentPassword")
	}
	credential, err := s.buildCredential(caller.User.ID, newPassword, nil)
	if err != nil {
		return err
	}
	return s.Credentials.SetCredential(ctx, credential, caller.SessionID)
}

// SetPassword gives the active user with that email a permanent password and revokes their sessions.
func (s *Service) SetPassword(ctx context.Context, email, password string) error {
	user, _, err := s.Credentials.GetCredential(ctx, NormalizeEmail(email))
	if err != nil {
		return err
	}
	credential, err := s.buildCredential(user.ID, password, nil)
	if err != nil {
		return err
	}
	return s.Credentials.SetCredential(ctx, credential, "")
}

// IssueTemporaryPassword replaces a user's password and revokes their sessions.
func (s *Service) IssueTemporaryPassword(ctx context.Context, userID string) (User, TemporaryPassword, error) {
	user, err := s.Users.GetUser(ctx, userID)
	if err != nil {
		return User{}, TemporaryPassword{}, err
	}
	temporary := s.generateTemporaryPassword()
	credential, err := s.buildCredential(user.ID, temporary.Password, &temporary.ExpiresAt)
	if err != nil {
		return User{}, TemporaryPassword{}, err
	}
	return user, temporary, s.Credentials.SetCredential(ctx, credential, "")
}

// generateTemporaryPassword returns 60 random bits as three groups of four base32 characters.
func (s *Service) generateTemporaryPassword() TemporaryPassword {
	text := strings.ToLower(rand.Text())
	return TemporaryPassword{
		Password:  text[0:4] + "-" + text[4:8] + "-" + text[8:12],
		ExpiresAt: s.Clock.Now().Add(temporaryPasswordLifetime),
	}
}

func (s *Service) buildCredential(userID, password string, expiresAt *time.Time) (Credential, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
	if err != nil {
		return Credential{}, fmt.Errorf("hash password: %w", err)
	}
	return Credential{UserID: userID, PasswordHash: string(hash), ExpiresAt: expiresAt}, nil
}

// verifyPassword returns errWrongSecret unless email has an active user with that unexpired password.
func (s *Service) verifyPassword(ctx context.Context, email, password string) (User, Credential, error) {
	if len(password) > maxPasswordBytes {
		return User{}, Credential{}, errWrongSecret
	}
	user, credential, err := s.Credentials.GetCredential(ctx, email)
	if err != nil && !apperror.HasCode(err, apperror.NotFound) {
		return User{}, Credential{}, err
	}
	if credential.PasswordHash == "" {
		// Hashing takes as long as comparing, so the response time does not reveal a missing account.
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
		return User{}, Credential{}, errWrongSecret
	}
	isMatch := bcrypt.CompareHashAndPassword([]byte(credential.PasswordHash), []byte(password)) == nil
	isExpired := credential.ExpiresAt != nil && !s.Clock.Now().Before(*credential.ExpiresAt)
	if !isMatch || isExpired {
		return User{}, Credential{}, errWrongSecret
	}
	return user, credential, nil
}
