package visit

import (
	"context"
	"time"

	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
	"foyer/server/internal/record"
)

// DeadlineMin is 23:59, the minute of the day at which visits that are inside become missed clock-outs.
const DeadlineMin = 23*60 + 59

// GetClockOutDeadline returns the first 23:59 after clockIn.
func (s *Service) GetClockOutDeadline(clockIn time.Time) time.Time {
	date := s.Clock.GetDate(clockIn)
	if deadline := s.Clock.GetInstant(date, DeadlineMin); deadline.After(clockIn) {
		return deadline
	}
	return s.Clock.GetInstant(date.AddDays(1), DeadlineMin)
}

// GetLastDeadline returns the most recent 23:59.
func (s *Service) GetLastDeadline() time.Time {
	nextDeadline := s.GetClockOutDeadline(s.Clock.Now())
	return s.Clock.GetInstant(s.Clock.GetDate(nextDeadline).AddDays(-1), DeadlineMin)
}

// IsMissedClockOut reports whether visit is still inside after its deadline.
func (s *Service) IsMissedClockOut(visit Visit) bool {
	return visit.Status == StatusInside && visit.ClockIn.Before(s.GetLastDeadline())
}

// ClockOut ends a visit at the server time.
func (s *Service) ClockOut(ctx context.Context, id string) (Visit, error) {
	return s.Visits.UpdateVisit(ctx, id, func(visit *Visit) (*ClockOutEdit, error) {
		if visit.Status == StatusLeft {
			return nil, apperror.New(apperror.AlreadyClockedOut, "visit %s already has a clockOut", id)
		}
		if s.IsMissedClockOut(*visit) {
			return nil, apperror.New(apperror.MissedClockOut, "visit %s is a missed clock-out; set its clockOut with PATCH", id)
		}
		visit.Status, visit.ClockOut = StatusLeft, new(s.Clock.Now())
		return nil, nil
	})
}

// EditClockOut sets a visit's clock-out to a time after its clock-in and not in the future.
func (s *Service) EditClockOut(ctx context.Context, id string, clockOut time.Time) (Visit, error) {
	now := s.Clock.Now()
	clockOut = clockOut.UTC().Truncate(time.Microsecond)
	if clockOut.After(now) {
		return Visit{}, apperror.NewField("clockOut", apperror.InFuture, "clockOut %s is after the server time %s", clockOut, now)
	}
	editor := account.GetCaller(ctx).User
	return s.Visits.UpdateVisit(ctx, id, func(visit *Visit) (*ClockOutEdit, error) {
		if !clockOut.After(visit.ClockIn) {
			return nil, apperror.NewField("clockOut", apperror.BeforeClockIn, "clockOut %s is not after clockIn %s", clockOut, visit.ClockIn)
		}
		if visit.ClockOutEdited && visit.ClockOut.Equal(clockOut) {
			return nil, nil // A retry adds no second audit record.
		}
		edit := ClockOutEdit{
			ID:               record.NewID(),
			VisitID:          id,
			EditedAt:         now,
			EditedBy:         editor.ID,
			EditedByName:     editor.DisplayName,
			PreviousClockOut: visit.ClockOut,
			ClockOut:         clockOut,
		}
		visit.Status, visit.ClockOut, visit.ClockOutEdited = StatusLeft, &clockOut, true
		return &edit, nil
	})
}
