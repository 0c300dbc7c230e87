package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"foyer/server/internal/apperror"
	"foyer/server/internal/outbox"
)

// PasswordCodeLifetime is the time for which an emailed code is valid.
const PasswordCodeLifetime = 15 * time.Minute

// RequestPasswordCode queues a code email. Its result does not depend on whether the account exists.
func (s *Service) RequestPasswordCode(ctx context.Context, email string) error {
	email = NormalizeEmail(email)
	if err := s.countAttempt(ctx, codeRequestLimit, email); err != nil {
		return err
	}
	user, _, err := s.Credentials.GetCredential(ctx, email)
	if apperror.HasCode(err, apperror.NotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	return s.Credentials.AddOutboxMessage(ctx, outbox.NewMessage(outbox.PasswordCode, s.Clock.Now(), user.ID))
}

// IssuePasswordCode replaces the user's code with a new 8-digit one. The mail worker calls it just
// before sending, so no queue ever holds a code.
func (s *Service) IssuePasswordCode(ctx context.Context, userID string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(100_000_000))
	if err != nil {
		return "", fmt.Errorf("generate password code: %w", err)
	}
	code := fmt.Sprintf("%08d", number)
	return code, s.Credentials.SetPasswordCode(ctx, PasswordCode{
		UserID:    userID,
		CodeHash:  s.computeDigest(userID, code),
		ExpiresAt: s.Clock.Now().Add(PasswordCodeLifetime),
	})
}

// ResetPassword redeems an emailed code, sets the password and revokes the user's sessions.
func (s *Service) ResetPassword(ctx context.Context, email, code, newPassword string) error {
	email = NormalizeEmail(email)
	err := s.limitGuesses(ctx, codeGuessLimit, email, func() error {
		err := s.redeemPasswordCode(ctx, email, code, newPassword)
		if apperror.HasCode(err, apperror.NotFound) {
			return errWrongSecret
		}
		return err
	})
	if errors.Is(err, errWrongSecret) {
		return apperror.NewField("code", apperror.Incorrect, "code is incorrect, used or expired")
	}
	return err
}

func (s *Service) redeemPasswordCode(ctx context.Context, email, code, newPassword string) error {
	// Hashing comes first, so the response time does not reveal a missing account.
	credential, err := s.buildCredential("", newPassword, nil)
	if err != nil {
		return err
	}
	user, _, err := s.Credentials.GetCredential(ctx, email)
	if err != nil {
		return err
	}
	credential.UserID = user.ID
	return s.Credentials.RedeemPasswordCode(ctx, credential, s.computeDigest(user.ID, code), s.Clock.Now())
}
