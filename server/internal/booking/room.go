package booking

import (
	"context"

	"github.com/samber/lo"

	"foyer/server/internal/record"
)

// RoomPatch holds the fields to change; nil leaves a field as it is.
type RoomPatch struct {
	Name        *string
	Capacity    *int
	SlotMinutes *int
	Active      *bool
}

// RoomImpact counts a room's bookings that have not ended.
type RoomImpact struct {
	UpcomingCount int
	// AffectedCount counts those that are off the proposed grid or exceed the proposed capacity.
	AffectedCount int
}

// ListRooms returns rooms by name. includeInactive applies to HR callers only.
func (s *Service) ListRooms(ctx context.Context, includeInactive bool) ([]Room, error) {
	return s.Rooms.ListRooms(ctx, includeInactive && isCallerHR(ctx))
}

// CreateRoom adds an active room.
func (s *Service) CreateRoom(ctx context.Context, name string, capacity, slotMinutes int, origin record.Origin) (Room, error) {
	room := Room{
		ID:             record.NewID(),
		Name:           name,
		Capacity:       capacity,
		SlotMinutes:    slotMinutes,
		Active:         true,
		CreatedBy:      origin.CreatedBy,
		IdempotencyKey: origin.IdempotencyKey,
	}
	return record.CreateOnce(origin,
		func() (Room, error) { return room, s.Rooms.CreateRoom(ctx, room) },
		func() (Room, error) { return s.Rooms.GetRoomByOrigin(ctx, origin) },
	)
}

// UpdateRoom applies patch. Existing bookings keep their times and members.
func (s *Service) UpdateRoom(ctx context.Context, id string, patch RoomPatch) (Room, error) {
	return s.Rooms.UpdateRoom(ctx, id, func(room *Room) {
		room.Name = lo.FromPtrOr(patch.Name, room.Name)
		room.Capacity = lo.FromPtrOr(patch.Capacity, room.Capacity)
		room.SlotMinutes = lo.FromPtrOr(patch.SlotMinutes, room.SlotMinutes)
		room.Active = lo.FromPtrOr(patch.Active, room.Active)
	})
}

// GetRoomImpact counts the upcoming bookings that the proposed capacity and slotMinutes affect.
func (s *Service) GetRoomImpact(ctx context.Context, id string, capacity, slotMinutes int) (RoomImpact, error) {
	if _, err := s.Rooms.GetRoom(ctx, id); err != nil {
		return RoomImpact{}, err
	}
	upcoming, err := s.listAllBookings(ctx, Query{RoomID: id, EndsAfter: s.Clock.GetWallTime()})
	affectedCount := lo.CountBy(upcoming, func(booking Booking) bool {
		return checkGrid(booking.TimeRange, slotMinutes) != nil || checkCapacity(booking, capacity) != nil
	})
	return RoomImpact{UpcomingCount: len(upcoming), AffectedCount: affectedCount}, err
}
