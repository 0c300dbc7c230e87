package booking

import (
	"context"

	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
	"foyer/server/internal/officetime"

	"github.com/samber/lo"
)

// maxDaysAhead is how far after today a booking may be.
const maxDaysAhead = 365

// checkTime verifies that the booking covers slots of an active room that have not ended.
func checkTime(booking Booking, room Room, now officetime.WallTime) error {
	if err := checkGrid(booking.TimeRange, room); err != nil {
		return err
	}
	if now.HasReached(booking.Date, booking.StartMin+room.SlotMinutes) {
		return apperror.NewField("startMin", apperror.InPast, "the slot at startMin %d on %s has ended", booking.StartMin, booking.Date)
	}
	return checkHorizon("date", booking.Date, now.Date)
}

func checkGrid(timeRange TimeRange, room Room) error {
	if !room.Active {
		return apperror.NewField("roomId", apperror.Inactive, "room %s is deactivated", room.ID)
	}
	if !isOnGrid(timeRange, room.SlotMinutes) {
		return apperror.NewField("startMin", apperror.OffGrid,
			"startMin %d to endMin %d is not a run of %d-minute slots between %d and %d",
			timeRange.StartMin, timeRange.EndMin, room.SlotMinutes, OpeningMin, ClosingMin)
	}
	return nil
}

func checkHorizon(field string, date, today officetime.Date) error {
	if daysAhead := today.CountDaysUntil(date); daysAhead > maxDaysAhead {
		return apperror.NewLimit(field, apperror.TooFarAhead, daysAhead, maxDaysAhead)
	}
	return nil
}

// checkCapacity verifies that members and guests fit in the seats beside the organizer's.
func checkCapacity(booking Booking, capacity int) error {
	if seatCount := countInvitees(booking); seatCount > capacity-1 {
		return apperror.NewLimit("memberIds", apperror.TooMany, seatCount, capacity-1)
	}
	return nil
}

func countInvitees(booking Booking) int {
	return len(booking.MemberIDs) + len(booking.Guests)
}

// normalizeMemberIDs removes repeated IDs and the organizer's.
func normalizeMemberIDs(memberIDs []string, organizerID string) []string {
	return lo.Without(lo.Uniq(memberIDs), organizerID)
}

// checkMembers verifies that every ID is that of an active user.
func checkMembers(memberIDs []string, usersByID map[string]account.User) error {
	for _, id := range memberIDs {
		user, exists := usersByID[id]
		if !exists {
			return apperror.NewField("memberIds", apperror.Unknown, "member %s is not a user", id)
		}
		if !user.Active {
			return apperror.NewField("memberIds", apperror.Inactive, "member %s is deactivated", id)
		}
	}
	return nil
}

func isCallerHR(ctx context.Context) bool {
	return account.GetCaller(ctx).User.Role == account.RoleHR
}
