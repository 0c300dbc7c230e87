package seed

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"foyer/server/internal/visit"
)

const visitorNotice = "I agree to follow the site's safety rules and to stay with my host. My details are kept in the visitor log."

// sampleVisit has a zero duration if the visitor is still inside.
type sampleVisit struct {
	visitorIndex int
	clockIn      time.Time
	duration     time.Duration
	partySize    int
	notes        string
}

func (s *seeder) createVisits(ctx context.Context) error {
	ctx, origin := s.impersonateUser(ctx, hrName)
	notice, err := s.Visits.SetNotice(ctx, visitorNotice)
	if err != nil {
		return err
	}
	inputs := make([]visit.CheckInInput, len(sampleVisitors))
	for index := range sampleVisitors {
		if inputs[index], err = s.createVisitor(ctx, index); err != nil {
			return err
		}
	}
	for _, sample := range s.generateVisits() {
		input := inputs[sample.visitorIndex]
		input.PartySize, input.Notes, input.NoticeID = sample.partySize, sample.notes, &notice.ID
		s.clock.SetTime(sample.clockIn)
		created, err := s.Visits.CheckIn(ctx, input, origin)
		if err != nil {
			return err
		}
		if sample.duration > 0 {
			s.clock.SetTime(sample.clockIn.Add(sample.duration))
			if _, err := s.Visits.ClockOut(ctx, created.ID); err != nil {
				return err
			}
		}
	}
	return nil
}

// createVisitor stores sampleVisitors[index] with a signature and returns their usual check-in.
func (s *seeder) createVisitor(ctx context.Context, index int) (visit.CheckInInput, error) {
	ctx, origin := s.impersonateUser(ctx, hrName)
	sample := sampleVisitors[index]
	visitor, err := s.Visits.CreateVisitor(ctx, visit.VisitorInput{
		Name:     &sample.name,
		Company:  &sample.company,
		Email:    &sample.email,
		Phone:    new(fmt.Sprintf("+44 7700 900%d", 123+index*37)),
		IDType:   new([]string{"passport", "national_id", "driving_licence"}[index%3]),
		IDNumber: new(fmt.Sprintf("X000%d", 4821+index*311)),
	}, origin)
	if err != nil {
		return visit.CheckInInput{}, err
	}
	signaturePath, err := s.Visits.UploadImage(ctx, bytes.NewReader(DrawSignature(s.random)))
	host := s.usersByName[sample.hostName]
	return visit.CheckInInput{
		VisitorID:     visitor.ID,
		Purpose:       sample.purpose,
		HostID:        host.ID,
		Department:    host.Department,
		SignaturePath: signaturePath,
	}, err
}

func (s *seeder) generateVisits() []sampleVisit {
	var visits []sampleVisit
	for date := s.today.AddDays(-historyDayCount); date < s.today; date = date.AddDays(1) {
		visitCount := 3 + s.random.IntN(6)
		if isWeekend(date) {
			visitCount = s.random.IntN(2)
		}
		for _, visitorIndex := range s.random.Perm(len(sampleVisitors))[:visitCount] {
			visits = append(visits, sampleVisit{
				visitorIndex: visitorIndex,
				clockIn:      s.officeClock.GetInstant(date, 8*60+s.random.IntN(200)+s.random.IntN(280)),
				duration:     time.Duration(10+s.random.IntN(110)) * time.Minute,
				partySize:    pickItem(s.random, []int{1, 1, 1, 1, 2, 3}),
			})
		}
	}
	return append(visits,
		sampleVisit{4, s.officeClock.GetInstant(s.today.AddDays(-1), 16*60+15), 0, 1, "Servicing the roof unit"},
		sampleVisit{7, s.now.Add(-125 * time.Minute), 0, 1, ""},
		sampleVisit{3, s.now.Add(-109 * time.Minute), 87 * time.Minute, 1, ""},
		sampleVisit{2, s.now.Add(-75 * time.Minute), 15 * time.Minute, 1, ""},
		sampleVisit{1, s.now.Add(-38 * time.Minute), 0, 3, ""},
		sampleVisit{0, s.now.Add(-12 * time.Minute), 0, 1, "Brought a demo laptop"},
	)
}
