package postgres

import (
	"context"
	"strconv"

	"gorm.io/gorm"

	"foyer/server/internal/booking"
	"foyer/server/internal/events"
	"foyer/server/internal/record"
)

// RoomRepository implements booking.RoomRepository.
type RoomRepository struct{ *Database }

func (r RoomRepository) GetRoom(ctx context.Context, id string) (booking.Room, error) {
	return getRow[booking.Room](ctx, r.Database, "id = ?", id)
}

func (r RoomRepository) GetRoomByOrigin(ctx context.Context, origin record.Origin) (booking.Room, error) {
	return getRowByOrigin[booking.Room](ctx, r.Database, origin)
}

func (r RoomRepository) ListRooms(ctx context.Context, includeInactive bool) ([]booking.Room, error) {
	return listSharedRows[booking.Room](ctx, r.Database, "rooms "+strconv.FormatBool(includeInactive), func(db *gorm.DB) *gorm.DB {
		return db.Where("active OR ?", includeInactive).Order("lower(name)")
	})
}

func (r RoomRepository) CreateRoom(ctx context.Context, room booking.Room) error {
	return r.runTransaction(ctx, func(tx *gorm.DB) error {
		if err := insertRows(tx, room); err != nil {
			return replaceViolation(err, "rooms_name", booking.ErrDuplicateRoomName)
		}
		return publishEvent(tx, events.Rooms, room.ID)
	})
}

func (r RoomRepository) UpdateRoom(ctx context.Context, id string, applyChange func(*booking.Room)) (booking.Room, error) {
	var room booking.Room
	err := r.runTransaction(ctx, func(tx *gorm.DB) (err error) {
		if room, err = lockRow[booking.Room](tx, lockForUpdate, id); err != nil {
			return err
		}
		applyChange(&room)
		if err := tx.Select("name", "capacity", "slot_minutes", "active").Updates(&room).Error; err != nil {
			return replaceViolation(err, "rooms_name", booking.ErrDuplicateRoomName)
		}
		if err := tx.Exec("UPDATE bookings SET room_name = ? WHERE room_id = ? AND room_name <> ?", room.Name, id, room.Name).Error; err != nil {
			return err
		}
		return publishEvent(tx, events.Rooms, id)
	})
	return room, err
}
