-- +goose Up

-- With these columns a report reads the index alone, which is a fraction of the table's size.
DROP INDEX visits_by_clock_in;
CREATE INDEX visits_by_clock_in ON visits (clock_in, id) INCLUDE (clock_out, purpose_id, department);
