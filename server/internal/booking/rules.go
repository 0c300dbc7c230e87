package booking

import (
	"context"
	"slices"

	"github.com/samber/lo"

	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
	"foyer/server/internal/officetime"
)

// maxDaysAhead is how far after today a booking may be.
const maxDaysAhead = 365

// checkTime verifies that the booking covers slots of an active room that have not ended.
func checkTime(booking Booking, room Room, now officetime.WallTime) error {
	if !room.Active {
		return errInactiveRoom
	}
	if err := checkGrid(booking.TimeRange, room.SlotMinutes); err != nil {
		return err
	}
	if now.HasReached(booking.Date, booking.StartMin+room.SlotMinutes) {
		return apperror.NewField("startMin", apperror.InPast, "the slot at startMin %d on %s has ended", booking.StartMin, booking.Date)
	}
	return checkHorizon("date", booking.Date, now.Date)
}

// checkGrid verifies that timeRange is one or more consecutive slots of slotMinutes length.
func checkGrid(timeRange TimeRange, slotMinutes int) error {
	if !slices.ContainsFunc(GenerateSlots(slotMinutes), func(slot TimeRange) bool { return slot.StartMin == timeRange.StartMin }) {
		return apperror.NewField("startMin", apperror.OffGrid, "startMin %d is not the start of a %d-minute slot", timeRange.StartMin, slotMinutes)
	}
	return checkEndOnGrid(timeRange, slotMinutes)
}

func checkEndOnGrid(timeRange TimeRange, slotMinutes int) error {
	isSlotEnd := slices.ContainsFunc(GenerateSlots(slotMinutes), func(slot TimeRange) bool { return slot.EndMin == timeRange.EndMin })
	if !isSlotEnd || timeRange.EndMin <= timeRange.StartMin {
		return apperror.NewField("endMin", apperror.OffGrid,
			"endMin %d is not the end of a %d-minute slot after startMin %d", timeRange.EndMin, slotMinutes, timeRange.StartMin)
	}
	return nil
}

// checkOpen verifies that the booking has neither ended nor been cancelled.
func checkOpen(booking Booking, now officetime.WallTime) error {
	if status := booking.GetStatus(now); status == StatusPast || status == StatusCancelled {
		return apperror.New(apperror.BookingClosed, "booking %s is %s", booking.ID, status)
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
