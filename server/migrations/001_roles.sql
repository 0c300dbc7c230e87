-- +goose Up

-- Roles are cluster-wide, so another database's migration may create them at the same moment.
-- +goose StatementBegin
DO $$
DECLARE
  role_name text;
BEGIN
  FOREACH role_name IN ARRAY ARRAY['foyer_hr', 'foyer_employee'] LOOP
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = role_name) THEN
      BEGIN
        EXECUTE format('CREATE ROLE %I NOLOGIN', role_name);
      EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
      END;
    END IF;
    -- From PostgreSQL 16, a member can switch to a role only if the grant has the SET option.
    IF NOT pg_has_role(role_name, CASE WHEN current_setting('server_version_num')::int >= 160000 THEN 'SET' ELSE 'MEMBER' END) THEN
      BEGIN
        EXECUTE format('GRANT %I TO CURRENT_USER', role_name);
      EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
      END;
    END IF;
  END LOOP;

  -- Otherwise the owner of another Foyer database in the cluster could connect here as foyer_hr.
  EXECUTE format('REVOKE CONNECT ON DATABASE %I FROM PUBLIC', current_database());
END
$$;
-- +goose StatementEnd

-- credentials, sessions, password_codes and attempt_counters have no grant: only the owner reads them.
GRANT SELECT ON users, rooms TO foyer_hr, foyer_employee;
GRANT SELECT, INSERT, UPDATE ON bookings TO foyer_hr, foyer_employee;
GRANT INSERT ON outbox_messages TO foyer_hr, foyer_employee;

GRANT SELECT, INSERT, UPDATE (name, company, email, phone, removed) ON booking_guests TO foyer_employee;
-- SELECT ... FOR SHARE requires UPDATE on at least one column.
GRANT UPDATE (idempotency_key) ON rooms TO foyer_employee;

GRANT SELECT, INSERT, UPDATE
  ON rooms, booking_guests, visitors, visits, purposes, visit_totals, daily_visit_counts TO foyer_hr;
GRANT SELECT, INSERT ON clock_out_edits, notices TO foyer_hr;
GRANT SELECT, INSERT, UPDATE, DELETE ON uploads TO foyer_hr;
