-- +goose Up

ALTER TABLE users
  ADD CONSTRAINT users_role CHECK (role IN ('hr', 'employee')),
  ADD FOREIGN KEY (created_by) REFERENCES users;
CREATE UNIQUE INDEX users_email ON users (email);
CREATE UNIQUE INDEX users_origin ON users (created_by, idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE INDEX users_by_name ON users (search_text COLLATE "C", id);

ALTER TABLE credentials ADD FOREIGN KEY (user_id) REFERENCES users;
ALTER TABLE sessions ADD FOREIGN KEY (user_id) REFERENCES users;
ALTER TABLE password_codes ADD FOREIGN KEY (user_id) REFERENCES users;
