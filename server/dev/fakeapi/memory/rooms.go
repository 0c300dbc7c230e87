package memory

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"foyer/server/internal/booking"
	"foyer/server/internal/events"
	"foyer/server/internal/record"
)

func (s *store) GetRoom(_ context.Context, id string) (booking.Room, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.rooms.getRow(id)
}

func (s *store) GetRoomByOrigin(_ context.Context, origin record.Origin) (booking.Room, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.rooms.getRowByOrigin(origin)
}

func (s *store) ListRooms(_ context.Context, includeInactive bool) ([]booking.Room, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	rooms := s.rooms.filterRows(func(room booking.Room) bool { return room.Active || includeInactive })
	slices.SortFunc(rooms, func(a, b booking.Room) int { return cmp.Compare(strings.ToLower(a.Name), strings.ToLower(b.Name)) })
	return rooms, nil
}

func (s *store) CreateRoom(_ context.Context, room booking.Room) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	origin := record.Origin{CreatedBy: room.CreatedBy, IdempotencyKey: room.IdempotencyKey}
	if err := s.rooms.checkOrigin(origin); err != nil {
		return err
	}
	if s.hasDuplicateName(room) {
		return booking.ErrDuplicateRoomName
	}
	s.rooms.setRowWithOrigin(room.ID, room, origin)
	s.publishEvent(events.Rooms, room.ID)
	return nil
}

func (s *store) UpdateRoom(_ context.Context, id string, applyChange func(*booking.Room)) (booking.Room, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	room, err := s.rooms.getRow(id)
	if err != nil {
		return booking.Room{}, err
	}
	applyChange(&room)
	if s.hasDuplicateName(room) {
		return booking.Room{}, booking.ErrDuplicateRoomName
	}
	s.rooms.setRow(id, room)
	for _, row := range s.bookings.filterRows(func(row booking.Booking) bool { return row.RoomID == id }) {
		row.RoomName = room.Name
		s.bookings.setRow(row.ID, row)
	}
	s.publishEvent(events.Rooms, id)
	return room, nil
}

func (s *store) hasDuplicateName(room booking.Room) bool {
	return s.rooms.countRows(func(other booking.Room) bool { return other.ID != room.ID && strings.EqualFold(other.Name, room.Name) }) > 0
}
