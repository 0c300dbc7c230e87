package database_test

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/internal/account"
	"foyer/server/internal/app"
	"foyer/server/internal/paging"
	"foyer/server/internal/visit"
	"foyer/server/test/harness"
)

// privileges lists what each role may do with a table. The zero value is an owner-only table.
type privileges struct {
	hr, employee string
}

var expectedPrivilegesByTable = map[string]privileges{
	"users":           {hr: "SELECT", employee: "SELECT"},
	"rooms":           {hr: "INSERT SELECT UPDATE", employee: "SELECT UPDATE(idempotency_key)"},
	"bookings":        {hr: "INSERT SELECT UPDATE", employee: "INSERT SELECT UPDATE"},
	"booking_guests":  {hr: "INSERT SELECT UPDATE", employee: "INSERT SELECT UPDATE(company,email,name,phone,removed)"},
	"outbox_messages": {hr: "INSERT", employee: "INSERT"},

	"user_directory_versions": {hr: "SELECT", employee: "SELECT"},

	"visitors":           {hr: "INSERT SELECT UPDATE"},
	"visits":             {hr: "INSERT SELECT UPDATE"},
	"purposes":           {hr: "INSERT SELECT UPDATE"},
	"visit_totals":       {hr: "INSERT SELECT UPDATE"},
	"daily_visit_counts": {hr: "INSERT SELECT UPDATE"},
	"clock_out_edits":    {hr: "INSERT SELECT"},
	"notices":            {hr: "INSERT SELECT"},
	"uploads":            {hr: "DELETE INSERT SELECT UPDATE"},

	"credentials":      {},
	"sessions":         {},
	"password_codes":   {},
	"attempt_counters": {},
	"mail_deliveries":  {},
	"mail_invitations": {},
	"mail_digests":     {},
	"goose_db_version": {},
}

// queryPrivileges returns the role's effective privileges, with the columns of those that cover part of the table.
func queryPrivileges(t *testing.T, connection *pgx.Conn, role, table string) string {
	t.Helper()
	return strings.Join(harness.QueryStrings(t, connection, `
		SELECT privilege FROM unnest('{SELECT,INSERT,UPDATE,DELETE,TRUNCATE,REFERENCES,TRIGGER}'::text[]) AS privilege
		WHERE has_table_privilege($1::name, $2::text, privilege)
		UNION ALL
		SELECT privilege || '(' || string_agg(attname, ',' ORDER BY attname) || ')'
		FROM unnest('{SELECT,INSERT,UPDATE,REFERENCES}'::text[]) AS privilege, pg_attribute
		WHERE attrelid = to_regclass($2) AND has_column_privilege($1, attrelid, attnum, privilege)
			AND NOT has_table_privilege($1, $2, privilege)
		GROUP BY privilege
		ORDER BY 1`, role, table), " ")
}

func assertPermissionDenied(t *testing.T, err error) {
	t.Helper()
	serverErr, ok := errors.AsType[*pgconn.PgError](err)
	require.True(t, ok, "error: %v", err)
	assert.Equal(t, pgerrcode.InsufficientPrivilege, serverErr.Code)
}

func TestGrants_MatchMatrixForEveryTable(t *testing.T) {
	t.Parallel()
	connection := harness.ConnectDatabase(t, harness.AcquireMigratedDatabase(t))

	actual := map[string]privileges{}
	for _, table := range harness.ListTables(t, connection) {
		actual[table] = privileges{
			hr:       queryPrivileges(t, connection, "foyer_hr", table),
			employee: queryPrivileges(t, connection, "foyer_employee", table),
		}
	}

	assert.Equal(t, expectedPrivilegesByTable, actual)
}

func TestGrants_PublicCannotConnect(t *testing.T) {
	t.Parallel()
	database := harness.CreateEmptyDatabase(t)
	require.NoError(t, openPools(t, database).Migrate(t.Context()))

	canConnect := harness.QueryStrings(t, harness.ConnectDatabase(t, database),
		"SELECT has_database_privilege('public', current_database(), 'CONNECT')::text")

	assert.Equal(t, []string{"false"}, canConnect)
}

func TestAcceptance10_DatabaseDeniesEmployeeSelect(t *testing.T) {
	t.Parallel()
	connection := harness.ConnectDatabase(t, harness.AcquireMigratedDatabase(t))
	_, err := connection.Exec(t.Context(), "SET ROLE foyer_employee")
	require.NoError(t, err)

	for _, query := range []string{"SELECT * FROM visitors", "SELECT * FROM visits"} {
		_, err := connection.Exec(t.Context(), query)
		assertPermissionDenied(t, err)
	}
}

func TestRepository_EmployeeContextCannotReadVisitors(t *testing.T) {
	t.Parallel()
	repositories := app.NewPostgresRepositories(openPools(t, harness.AcquireMigratedDatabase(t)))
	ctx := account.WithCaller(t.Context(), account.Caller{User: account.User{Role: account.RoleEmployee}})

	_, err := repositories.Visitors.ListVisitors(ctx, visit.VisitorQuery{}, paging.Window[time.Time]{Limit: 1})

	assertPermissionDenied(t, err)
}

func TestRepository_ContextWithoutRoleIsError(t *testing.T) {
	t.Parallel()
	repositories := app.NewPostgresRepositories(openPools(t, harness.AcquireMigratedDatabase(t)))

	_, err := repositories.Rooms.ListRooms(t.Context(), false)

	assert.EqualError(t, err, `no database pool for caller role ""`)
}
