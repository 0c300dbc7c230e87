package mail

import (
	"context"
	"errors"
	"fmt"

	"foyer/server/internal/account"
)

// SendPending sends the deliveries of one recipient. A delivery that fails stays for the next call.
// The queue runs one task per key at a time, so no two calls send the same delivery.
func (s *Service) SendPending(ctx context.Context, taskKey string) error {
	ctx = account.WithSystemCaller(ctx)
	deliveries, err := s.Repository.ListDeliveries(ctx, taskKey)
	if err != nil {
		return err
	}
	failureCount := 0
	for _, delivery := range deliveries {
		if err := ctx.Err(); err != nil {
			return err
		}
		if err := s.sendDelivery(ctx, delivery); err != nil {
			s.Logger.Warn("mail not sent, will retry", "kind", delivery.Kind, "personId", delivery.PersonID, "error", err)
			failureCount++
		}
	}
	if failureCount > 0 {
		return fmt.Errorf("%d of %d deliveries failed", failureCount, len(deliveries))
	}
	return nil
}

func (s *Service) sendDelivery(ctx context.Context, delivery Delivery) error {
	if !s.Clock.Now().Before(delivery.ExpiresAt) {
		return s.Repository.DeleteDelivery(ctx, delivery.ID)
	}
	emails, err := s.getComposer(delivery.Kind).composeEmails(ctx, delivery)
	if err != nil {
		return err
	}
	// A shutdown between sending and recording would send the email again.
	recordCtx := context.WithoutCancel(ctx)
	for _, email := range emails {
		err := s.Sender.sendEmail(ctx, email)
		if errors.Is(err, errRejected) {
			s.Logger.Error("mail dropped", "kind", delivery.Kind, "personId", delivery.PersonID, "error", err)
			continue
		}
		if err != nil {
			return err
		}
		if err := s.Repository.SaveInvitations(recordCtx, email.invitations); err != nil {
			return err
		}
	}
	return s.Repository.DeleteDelivery(recordCtx, delivery.ID)
}
