-- +goose Up

CREATE EXTENSION IF NOT EXISTS btree_gist;

ALTER TABLE rooms
  ADD CONSTRAINT rooms_size CHECK (capacity > 0 AND slot_minutes > 0),
  ADD FOREIGN KEY (created_by) REFERENCES users;
CREATE UNIQUE INDEX rooms_name ON rooms (lower(name));
CREATE UNIQUE INDEX rooms_origin ON rooms (created_by, idempotency_key) WHERE idempotency_key IS NOT NULL;

ALTER TABLE bookings
  -- A booking that is ended in its first minute has an empty range.
  ADD CONSTRAINT bookings_time_range CHECK (start_min <= end_min),
  ADD CONSTRAINT bookings_no_overlap EXCLUDE USING gist (
    int8range((date - DATE '2000-01-01')::bigint * 1440 + start_min, (date - DATE '2000-01-01')::bigint * 1440 + end_min) WITH &&,
    room_id WITH =
  ) WHERE (NOT cancelled),
  ADD FOREIGN KEY (room_id) REFERENCES rooms,
  ADD FOREIGN KEY (organizer_id) REFERENCES users;
CREATE UNIQUE INDEX bookings_origin ON bookings (organizer_id, idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE INDEX bookings_by_start ON bookings (date, start_min, id) INCLUDE (room_id, end_min) WHERE NOT cancelled;
CREATE INDEX bookings_by_series ON bookings (series_id) WHERE series_id IS NOT NULL;
CREATE INDEX bookings_by_participant ON bookings USING gin ((member_ids || organizer_id))
  WITH (fastupdate = off) WHERE NOT cancelled;

ALTER TABLE booking_guests ADD FOREIGN KEY (booking_id) REFERENCES bookings;
