-- +goose Up

INSERT INTO user_directory_versions (id, version) VALUES (1, 1);
GRANT SELECT ON user_directory_versions TO foyer_hr, foyer_employee;
