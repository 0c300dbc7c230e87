package database_test

import (
	"context"
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
	"foyer/server/internal/paging"
	"foyer/server/internal/record"
	"foyer/server/internal/visit"
	"foyer/server/test/harness"
)

// visitOperation writes to an existing visit or its visitor.
type visitOperation func(ctx context.Context, service *visit.Service, target visit.Visit) error

func checkInAgain(ctx context.Context, service *visit.Service, target visit.Visit) error {
	input := visit.CheckInInput{VisitorID: target.VisitorID, HostID: target.HostID, SignaturePath: target.SignaturePath, PartySize: 1}
	_, err := service.CheckIn(ctx, input, record.Origin{CreatedBy: target.CreatedBy, IdempotencyKey: &target.ID})
	return err
}

func clockOut(ctx context.Context, service *visit.Service, target visit.Visit) error {
	_, err := service.ClockOut(ctx, target.ID)
	if apperror.HasCode(err, apperror.AlreadyClockedOut) || apperror.HasCode(err, apperror.MissedClockOut) {
		return nil
	}
	return err
}

func editClockOut(ctx context.Context, service *visit.Service, target visit.Visit) error {
	_, err := service.EditClockOut(ctx, target.ID, service.Clock.Now())
	return err
}

func editNotes(ctx context.Context, service *visit.Service, target visit.Visit) error {
	_, err := service.UpdateNotes(ctx, target.ID, new("Brought a laptop"))
	return err
}

func editVisitor(ctx context.Context, service *visit.Service, target visit.Visit) error {
	_, err := service.UpdateVisitor(ctx, target.VisitorID, visit.VisitorInput{Company: new("Northwind")})
	return err
}

func TestCounters_MatchRecountAfterConcurrentWrites(t *testing.T) {
	const visitorCount, roundCount, operationsPerRound = 4, 8, 25
	operations := []visitOperation{checkInAgain, checkInAgain, clockOut, editClockOut, editNotes, editVisitor}

	for seed := range uint64(3) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			office := startOffice(t)
			random := rand.New(rand.NewPCG(seed, seed))
			ctx := account.WithCaller(t.Context(), account.Caller{User: account.User{ID: office.HR.User.ID, Role: account.RoleHR}})
			for index := range visitorCount {
				visitor := office.HR.CreateVisitor(harness.BuildVisitorRequest("Meera Iyer", fmt.Sprint("+44 7700 90012", index)))
				office.HR.CreateVisit(office.HR.BuildVisitRequest(visitor.ID))
			}

			for range roundCount {
				office.Clock.Advance(time.Duration(1+random.IntN(12)) * time.Hour)
				// With few targets, operations collide on visits and on idempotency keys.
				targets, err := office.Visits.ListVisits(ctx, visit.Filter{}, paging.Request{Limit: 8})
				require.NoError(t, err)
				var writes errgroup.Group
				for range operationsPerRound {
					operation, target := operations[random.IntN(len(operations))], targets.Items[random.IntN(len(targets.Items))]
					writes.Go(func() error { return operation(ctx, office.Visits, target) })
				}
				require.NoError(t, writes.Wait())
			}

			harness.AssertCountersMatchRecount(t, office.Database)
		})
	}
}
