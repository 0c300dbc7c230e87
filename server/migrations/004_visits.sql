-- +goose Up

CREATE EXTENSION IF NOT EXISTS pg_trgm;

ALTER TABLE visitors
  ADD FOREIGN KEY (created_by) REFERENCES users,
  ADD FOREIGN KEY (anonymized_by) REFERENCES users;
CREATE UNIQUE INDEX visitors_identity ON visitors (phone_norm, md5(name_norm)) WHERE anonymized_at IS NULL;
CREATE UNIQUE INDEX visitors_origin ON visitors (created_by, idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE INDEX visitors_by_last_visit ON visitors (last_visit_at, id);
CREATE INDEX visitors_by_phone_suffix ON visitors (right(phone_norm, 8));
CREATE INDEX visitors_by_email ON visitors (lower(email));
CREATE INDEX visitors_by_search_text ON visitors USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);

ALTER TABLE visits
  ADD CONSTRAINT visits_status CHECK (
    (status = 'inside' AND clock_out IS NULL) OR (status = 'left' AND clock_out IS NOT NULL)
  ),
  ADD FOREIGN KEY (visitor_id) REFERENCES visitors,
  ADD FOREIGN KEY (purpose_id) REFERENCES purposes,
  ADD FOREIGN KEY (host_id) REFERENCES users,
  ADD FOREIGN KEY (guest_id) REFERENCES booking_guests,
  ADD FOREIGN KEY (notice_id) REFERENCES notices,
  ADD FOREIGN KEY (created_by) REFERENCES users;
CREATE UNIQUE INDEX visits_origin ON visits (created_by, idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE INDEX visits_by_clock_in ON visits (clock_in, id);
CREATE INDEX visits_inside ON visits (clock_in, id) WHERE status = 'inside';
CREATE INDEX visits_by_visitor ON visits (visitor_id, clock_in, id);
CREATE INDEX visits_by_purpose ON visits (purpose_id, clock_in, id) WHERE purpose_id IS NOT NULL;
CREATE INDEX visits_with_free_text ON visits (clock_in, id) WHERE purpose_id IS NULL;
CREATE INDEX visits_by_free_text ON visits (purpose, clock_in, id) WHERE purpose_id IS NULL;

ALTER TABLE clock_out_edits
  ADD FOREIGN KEY (visit_id) REFERENCES visits,
  ADD FOREIGN KEY (edited_by) REFERENCES users;

CREATE INDEX uploads_unused ON uploads (expires_at) WHERE reference_count = 0;

CREATE UNIQUE INDEX purposes_label ON purposes (lower(label));
CREATE UNIQUE INDEX purposes_origin ON purposes (created_by, idempotency_key) WHERE idempotency_key IS NOT NULL;

-- Purposes are listed by ID, and these sort before every generated one.
INSERT INTO purposes (id, label, active) VALUES
  ('00000000-0000-7000-8000-000000000001', 'Meeting', true),
  ('00000000-0000-7000-8000-000000000002', 'Interview', true),
  ('00000000-0000-7000-8000-000000000003', 'Delivery', true),
  ('00000000-0000-7000-8000-000000000004', 'Maintenance', true);

INSERT INTO visit_totals (id, total_visits, inside_now) VALUES (1, 0, 0);
