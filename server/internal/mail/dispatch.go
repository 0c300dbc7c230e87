package mail

import (
	"context"
	"crypto/sha256"
	"fmt"

	"github.com/samber/lo"

	"foyer/server/internal/account"
	"foyer/server/internal/outbox"
	"foyer/server/internal/record"
)

const dispatchBatchSize = 500

// composer builds the mail of an outbox.Kind.
type composer interface {
	listRecipients(ctx context.Context, recordIDs []string) ([]Recipient, error)
	// composeEmails reloads the records, and returns nothing if the mail no longer applies.
	composeEmails(ctx context.Context, delivery Delivery) ([]email, error)
}

func (s *Service) getComposer(kind outbox.Kind) composer {
	return map[outbox.Kind]composer{
		outbox.VisitorArrived:   arrivalComposer{s},
		outbox.MissedClockOuts:  digestComposer{s},
		outbox.BookingCreated:   bookingComposer{s},
		outbox.BookingUpdated:   bookingComposer{s},
		outbox.BookingCancelled: bookingComposer{s},
		outbox.Welcome:          accountComposer{s, buildWelcomeContent},
		outbox.PasswordCode:     accountComposer{s, s.buildPasswordCodeContent},
	}[kind]
}

// Dispatch turns outbox messages into deliveries and enqueues a task for each recipient who has one.
func (s *Service) Dispatch(ctx context.Context) error {
	messages, err := s.Repository.ListMessages(ctx, dispatchBatchSize)
	if err != nil {
		return err
	}
	for _, message := range messages {
		deliveries, err := s.buildDeliveries(ctx, message)
		if err != nil {
			return fmt.Errorf("list recipients of message %s: %w", message.ID, err)
		}
		if err := s.Repository.ReplaceMessage(ctx, message.ID, deliveries); err != nil {
			return err
		}
	}
	taskKeys, err := s.Repository.ListTaskKeys(ctx)
	if err != nil {
		return err
	}
	for _, key := range taskKeys {
		if err := s.Queue.Enqueue(ctx, key); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) buildDeliveries(ctx context.Context, message outbox.Message) ([]Delivery, error) {
	if !s.Clock.Now().Before(message.GetExpiry()) {
		return nil, nil
	}
	recipients, err := s.getComposer(message.Kind).listRecipients(ctx, message.RecordIDs)
	recipients = lo.UniqBy(recipients, func(recipient Recipient) string { return recipient.Email })
	return lo.Map(recipients, func(recipient Recipient, _ int) Delivery {
		return Delivery{
			ID:        record.NewID(),
			Recipient: recipient,
			TaskKey:   fmt.Sprintf("%x", sha256.Sum256([]byte(recipient.Email))),
			Kind:      message.Kind,
			RecordIDs: message.RecordIDs,
			ExpiresAt: message.GetExpiry(),
		}
	}), err
}

func (s *Service) listUserRecipients(ctx context.Context, userIDs ...string) ([]Recipient, error) {
	users, err := s.Accounts.Users.ListUsersByID(ctx, userIDs)
	return convertUsers(users), err
}

// convertUsers returns the recipients of the active users.
func convertUsers(users []account.User) []Recipient {
	return lo.FilterMap(users, func(user account.User, _ int) (Recipient, bool) {
		return Recipient{PersonID: user.ID, Email: user.Email}, user.Active
	})
}
