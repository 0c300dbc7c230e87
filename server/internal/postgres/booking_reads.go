package postgres

import (
	"context"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"foyer/server/internal/booking"
	"foyer/server/internal/officetime"
	"foyer/server/internal/paging"
	"foyer/server/internal/record"
)

// BookingRepository implements booking.Repository.
type BookingRepository struct{ *Database }

func (r BookingRepository) GetBooking(ctx context.Context, id string) (booking.Booking, error) {
	return r.getBooking(ctx, "id = ?", id)
}

func (r BookingRepository) GetBookingByOrigin(ctx context.Context, origin record.Origin) (booking.Booking, error) {
	return r.getBooking(ctx, "organizer_id = ? AND idempotency_key = ?", origin.CreatedBy, origin.IdempotencyKey)
}

func (r BookingRepository) ListBookings(ctx context.Context, query booking.Query, window paging.Window[officetime.WallTime]) ([]booking.Booking, error) {
	return r.listWithGuests(ctx, func(db *gorm.DB) *gorm.DB {
		if after := window.After; after != nil {
			db = db.Where("(date, start_min, id) > (?, ?, ?)", after.Key.Date, after.Key.Minute, after.ID)
		}
		if window.Limit > 0 {
			db = db.Limit(window.Limit)
		}
		return filterBookings(db, query).Order("date, start_min, id")
	})
}

func (r BookingRepository) CountBookings(ctx context.Context, date officetime.Date) (int, error) {
	var bookingCount int64
	err := r.runQuery(ctx, func(db *gorm.DB) error {
		return filterBookings(db.Model(&booking.Booking{}), booking.Query{Date: date}).Count(&bookingCount).Error
	})
	return int(bookingCount), err
}

func (r BookingRepository) ListOccupancies(ctx context.Context, date officetime.Date) ([]booking.Occupancy, error) {
	return listSharedRows[booking.Occupancy](ctx, r.Database, "occupancies "+string(date), func(db *gorm.DB) *gorm.DB {
		return db.Raw(`
			SELECT id AS booking_id, room_id, start_min, end_min FROM bookings
			WHERE date = ? AND NOT cancelled ORDER BY start_min`, date)
	})
}

func (r BookingRepository) getBooking(ctx context.Context, condition string, args ...any) (booking.Booking, error) {
	bookings, err := r.listWithGuests(ctx, func(db *gorm.DB) *gorm.DB { return db.Where(condition, args...) })
	if err != nil {
		return booking.Booking{}, err
	}
	if len(bookings) == 0 {
		return booking.Booking{}, errNotFound
	}
	return bookings[0], nil
}

func (r BookingRepository) listWithGuests(ctx context.Context, buildQuery func(*gorm.DB) *gorm.DB) ([]booking.Booking, error) {
	bookings, err := listRows[booking.Booking](ctx, r.Database, buildQuery)
	if err != nil || len(bookings) == 0 {
		return nil, err
	}
	bookingIDs := lo.Map(bookings, func(row booking.Booking, _ int) string { return row.ID })
	guests, err := listRows[booking.Guest](ctx, r.Database, func(db *gorm.DB) *gorm.DB {
		return db.Where("booking_id = ANY(?) AND NOT removed", formatArray(bookingIDs)).Order("id")
	})
	guestsByBooking := lo.GroupBy(guests, func(guest booking.Guest) string { return guest.BookingID })
	for index := range bookings {
		bookings[index].Guests = guestsByBooking[bookings[index].ID]
	}
	return bookings, err
}

func filterBookings(db *gorm.DB, query booking.Query) *gorm.DB {
	db = db.Where("NOT cancelled")
	if query.Date != "" {
		db = db.Where("date = ?", query.Date)
	}
	if query.RoomID != "" {
		db = db.Where("room_id = ?", query.RoomID)
	}
	if query.OrganizerID != "" {
		db = db.Where("organizer_id = ?", query.OrganizerID)
	}
	// The organizer is a participant, so both filters can use the participant index.
	if userIDs := lo.Compact([]string{query.ParticipantID, query.OrganizerID}); len(userIDs) > 0 {
		db = db.Where("?::uuid[] <@ (member_ids || organizer_id)", formatArray(userIDs))
	}
	if query.SeriesID != "" {
		db = db.Where("series_id = ?", query.SeriesID)
	}
	if end := query.EndsAfter; end.Date != "" {
		db = db.Where("date >= ? AND (date, end_min) > (?, ?)", end.Date, end.Date, end.Minute)
	}
	if query.WithExpectedGuests {
		db = db.Where("EXISTS (SELECT FROM booking_guests WHERE booking_id = bookings.id AND NOT removed AND arrived_at IS NULL)")
	}
	return db
}
