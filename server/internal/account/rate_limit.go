package account

import (
	"context"
	"errors"
	"time"

	"foyer/server/internal/apperror"
)

type rateLimit struct {
	name        string
	maxAttempts int
	window      time.Duration
}

var (
	accountSignInLimit = rateLimit{"failed sign-ins per account and address", 10, 15 * time.Minute}
	// An office shares one address, so this limit is far higher.
	addressSignInLimit = rateLimit{"failed sign-ins per address", 500, 15 * time.Minute}
	passwordGuessLimit = rateLimit{"wrong current passwords per account", 10, 15 * time.Minute}
	codeRequestLimit   = rateLimit{"password codes per account", 5, 24 * time.Hour}
	codeGuessLimit     = rateLimit{"wrong password codes per account", 10, 24 * time.Hour}
)

// errWrongSecret is the failure that limitGuesses counts.
var errWrongSecret = errors.New("password or code does not match")

// countAttempt returns apperror.RateLimited once subject has exceeded limit.
func (s *Service) countAttempt(ctx context.Context, limit rateLimit, subject string) error {
	now := s.Clock.Now()
	key := s.computeDigest(limit.name, subject)
	attemptCount, err := s.Credentials.IncrementAttemptCount(ctx, key, now, now.Add(limit.window))
	if err != nil {
		return err
	}
	if attemptCount > limit.maxAttempts {
		return apperror.New(apperror.RateLimited, "limit of %d %s in %s reached", limit.maxAttempts, limit.name, limit.window)
	}
	return nil
}

// limitGuesses calls checkGuess unless subject has exceeded limit. It counts the attempt first and
// refunds it if the result is not errWrongSecret, so concurrent guesses cannot pass the limit.
func (s *Service) limitGuesses(ctx context.Context, limit rateLimit, subject string, checkGuess func() error) error {
	guessErr := s.countAttempt(ctx, limit, subject)
	if guessErr != nil && !apperror.HasCode(guessErr, apperror.RateLimited) {
		return guessErr
	}
	if guessErr == nil {
		guessErr = checkGuess()
	}
	if errors.Is(guessErr, errWrongSecret) {
		return guessErr
	}
	return errors.Join(guessErr, s.Credentials.DecrementAttemptCount(ctx, s.computeDigest(limit.name, subject)))
}
