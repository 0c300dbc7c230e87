package mail

import (
	"context"
)

// arrivalComposer tells a host that their visitor has checked in. A host may be an employee, who
// cannot read visits, so the mail holds only the name, company and party size.
type arrivalComposer struct{ *Service }

func (c arrivalComposer) listRecipients(ctx context.Context, visitIDs []string) ([]Recipient, error) {
	visits, err := c.Repository.ListInsideVisits(ctx, visitIDs)
	if err != nil || len(visits) == 0 {
		return nil, err
	}
	return c.listUserRecipients(ctx, visits[0].HostID)
}

func (c arrivalComposer) composeEmails(ctx context.Context, delivery Delivery) ([]email, error) {
	host, err := c.Accounts.GetUser(ctx, delivery.PersonID)
	if err != nil || !host.Active {
		return nil, err
	}
	visits, err := c.Repository.ListInsideVisits(ctx, delivery.RecordIDs)
	if err != nil || len(visits) == 0 {
		return nil, err
	}
	arrival := visits[0]
	if isAnonymized := arrival.VisitorName == ""; isAnonymized {
		return nil, nil
	}
	headline := arrival.VisitorName + " has arrived"
	return []email{{to: host.Email, content: content{
		Subject: headline,
		Tone:    toneAccent,
		Badge:   "Arrived",
		Heading: headline,
		Intro:   "Your visitor has checked in at reception.",
		Details: []detail{
			{"Visitor", arrival.VisitorName},
			{"Company", arrival.VisitorCompany},
			{"Party size", formatCount(arrival.PartySize, "person", "people")},
		},
	}}}, nil
}
