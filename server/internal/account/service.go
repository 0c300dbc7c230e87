package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"strings"

	"foyer/server/internal/officetime"
)

// Service applies the account rules.
type Service struct {
	Users       UserRepository
	Credentials CredentialRepository
	Clock       officetime.Clock
	// Secret signs tokens and keys the digests of password codes and rate limit subjects.
	Secret []byte
	// BcryptCost is the work factor of new password hashes.
	BcryptCost int
}

// DeleteExpired deletes expired sessions, password codes and attempt counters.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.Credentials.DeleteExpired(ctx, s.Clock.Now())
}

// computeDigest returns a keyed hash, so that a database dump reveals neither codes nor addresses.
func (s *Service) computeDigest(parts ...string) string {
	digest := hmac.New(sha256.New, s.Secret)
	digest.Write([]byte(strings.Join(parts, "\x00")))
	return hex.EncodeToString(digest.Sum(nil))
}
