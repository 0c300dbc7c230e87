package booking

import (
	"cmp"
	"context"
	"slices"

	"github.com/samber/lo"

	"foyer/server/internal/officetime"
)

const (
	suggestionDayCount = 14
	maxSuggestionCount = 10
	// startGraceMinutes is how far a running slot may have advanced and still count as a whole slot in a suggestion.
	startGraceMinutes = 5
)

// RoomSchedule is a room with its slots on one date.
type RoomSchedule struct {
	Room  Room
	Slots []Slot
}

// Suggestion is a free time in a room.
type Suggestion struct {
	Room Room
	Date officetime.Date
	TimeRange
}

// GetSchedule returns the slots of every active room on date.
func (s *Service) GetSchedule(ctx context.Context, date officetime.Date) ([]RoomSchedule, error) {
	rooms, err := s.Rooms.ListRooms(ctx, false)
	if err != nil {
		return nil, err
	}
	return s.loadSchedules(ctx, rooms, date)
}

// ListRoomSlots returns one room's slots on date.
func (s *Service) ListRoomSlots(ctx context.Context, roomID string, date officetime.Date) ([]Slot, error) {
	room, err := s.Rooms.GetRoom(ctx, roomID)
	if err != nil {
		return nil, err
	}
	schedules, err := s.loadSchedules(ctx, []Room{room}, date)
	if err != nil {
		return nil, err
	}
	return schedules[0].Slots, nil
}

// SuggestRooms returns the earliest free times of at least durationMinutes in rooms that seat
// peopleCount. Among times that start together, the smallest room is first.
func (s *Service) SuggestRooms(ctx context.Context, peopleCount, durationMinutes int) ([]Suggestion, error) {
	rooms, err := s.Rooms.ListRooms(ctx, false)
	if err != nil {
		return nil, err
	}
	rooms = lo.Filter(rooms, func(room Room, _ int) bool { return room.Capacity >= peopleCount })
	if len(rooms) == 0 {
		return nil, nil
	}

	now := s.Clock.GetWallTime()
	var suggestions []Suggestion
	for dayIndex := 0; dayIndex < suggestionDayCount && len(suggestions) < maxSuggestionCount; dayIndex++ {
		date := now.Date.AddDays(dayIndex)
		schedules, err := s.loadSchedules(ctx, rooms, date)
		if err != nil {
			return nil, err
		}
		for _, schedule := range schedules {
			suggestions = append(suggestions, findFreeTimes(schedule, date, durationMinutes, now)...)
		}
	}
	slices.SortStableFunc(suggestions, func(a, b Suggestion) int {
		return cmp.Or(
			cmp.Compare(a.Date, b.Date),
			cmp.Compare(a.getUsableStartMin(now), b.getUsableStartMin(now)),
			cmp.Compare(a.Room.Capacity, b.Room.Capacity),
		)
	})
	return suggestions[:min(len(suggestions), maxSuggestionCount)], nil
}

func (s *Service) loadSchedules(ctx context.Context, rooms []Room, date officetime.Date) ([]RoomSchedule, error) {
	occupancies, err := s.Bookings.ListOccupancies(ctx, date)
	if err != nil {
		return nil, err
	}
	occupanciesByRoom := lo.GroupBy(occupancies, func(occupancy Occupancy) string { return occupancy.RoomID })
	now := s.Clock.GetWallTime()
	return lo.Map(rooms, func(room Room, _ int) RoomSchedule {
		return RoomSchedule{Room: room, Slots: buildSlots(room, date, occupanciesByRoom[room.ID], now)}
	}), nil
}

// findFreeTimes returns, for each free slot, the shortest run of free slots from it that offers durationMinutes.
func findFreeTimes(schedule RoomSchedule, date officetime.Date, durationMinutes int, now officetime.WallTime) []Suggestion {
	var suggestions []Suggestion
	for firstIndex, first := range schedule.Slots {
		suggestion := Suggestion{Room: schedule.Room, Date: date, TimeRange: first.TimeRange}
		for _, slot := range schedule.Slots[firstIndex:] {
			if slot.Status != StatusFree {
				break
			}
			suggestion.EndMin = slot.EndMin
			if suggestion.EndMin-suggestion.getUsableStartMin(now) >= durationMinutes {
				suggestions = append(suggestions, suggestion)
				break
			}
		}
	}
	return suggestions
}

// getUsableStartMin excludes the part of a running slot that has passed.
func (s Suggestion) getUsableStartMin(now officetime.WallTime) int {
	if s.Date == now.Date {
		return max(s.StartMin, now.Minute-startGraceMinutes)
	}
	return s.StartMin
}
