package mail

import (
	"cmp"
	"context"
	"fmt"

	"github.com/samber/lo"

	"foyer/server/internal/visit"
)

// QueueDigest requests HR's list of the clock-outs that were missed since the previous list.
func (s *Service) QueueDigest(ctx context.Context) error {
	return s.Repository.AddDigestMessage(ctx, s.Visits.GetLastDeadline())
}

// digestComposer lists missed clock-outs for HR.
type digestComposer struct{ *Service }

func (c digestComposer) listRecipients(ctx context.Context, _ []string) ([]Recipient, error) {
	users, err := c.Repository.ListActiveHRUsers(ctx)
	return convertUsers(users), err
}

func (c digestComposer) composeEmails(ctx context.Context, delivery Delivery) ([]email, error) {
	user, err := c.Accounts.GetUser(ctx, delivery.PersonID)
	if err != nil || !user.IsActiveHR() {
		return nil, err
	}
	visits, err := c.Repository.ListInsideVisits(ctx, delivery.RecordIDs)
	if err != nil || len(visits) == 0 {
		return nil, err
	}
	return []email{{to: user.Email, content: content{
		Subject:  formatCount(len(visits), "missed clock-out", "missed clock-outs"),
		Tone:     toneWarning,
		Badge:    "Missed clock-out",
		Heading:  formatCount(len(visits), "visitor was", "visitors were") + " not clocked out",
		Intro:    "Foyer still counts them as inside. Open each visit in the app and tap “Edit clock-out” to enter when they left.",
		Rows:     lo.Map(visits, func(missed visit.Visit, _ int) row { return c.buildVisitRow(missed) }),
		TimeZone: c.Clock.Location.String(),
	}}}, nil
}

func (c digestComposer) buildVisitRow(missed visit.Visit) row {
	name := cmp.Or(missed.VisitorName, "Anonymized visitor")
	if missed.PartySize > 1 {
		name += fmt.Sprintf(" +%d", missed.PartySize-1)
	}
	clockIn := missed.ClockIn.In(c.Clock.Location).Format("Mon 2 Jan, 15:04")
	return row{Title: name, Subtitle: joinParts(missed.VisitorCompany, "to see "+missed.HostName, "arrived "+clockIn)}
}
