-- +goose Up

-- With date in the index, My Meetings reads no past booking.
CREATE EXTENSION IF NOT EXISTS btree_gin;
DROP INDEX bookings_by_participant;
CREATE INDEX bookings_by_participant ON bookings USING gin ((member_ids || organizer_id), date)
  WITH (fastupdate = off) WHERE NOT cancelled;

-- A search for symbols, or for one or two Chinese characters, has no trigram.
CREATE INDEX visitors_by_special_character ON visitors
  USING gin (string_to_array(regexp_replace(search_text, '[a-z0-9 ]+', '', 'g'), NULL)) WITH (fastupdate = off);

-- The planner has no statistics for an indexed expression until its table is analyzed.
ANALYZE bookings, visitors;
