// Package record provides the identity of stored records: IDs and idempotent creation.
package record

import (
	"github.com/google/uuid"

	"foyer/server/internal/apperror"
)

// NewID returns a time-ordered UUID.
func NewID() string {
	return uuid.Must(uuid.NewV7()).String()
}

// Origin identifies the request that creates a record. Each table has a unique index on the pair.
type Origin struct {
	CreatedBy string
	// IdempotencyKey is nil when the request has none.
	IdempotencyKey *string
}

// CreateOnce calls createRecord. If that fails and an earlier request with the same origin created
// a record, it returns that record, so a retry never conflicts with its own first attempt.
func CreateOnce[Record any](
	origin Origin,
	createRecord func() (Record, error),
	getRecordByOrigin func() (Record, error),
) (Record, error) {
	created, createErr := createRecord()
	if createErr == nil || origin.IdempotencyKey == nil {
		return created, createErr
	}
	existing, err := getRecordByOrigin()
	if apperror.HasCode(err, apperror.NotFound) {
		return created, createErr
	}
	return existing, err
}
