package backup_test

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/dev/devdatabase"
	"foyer/server/internal/app"
	"foyer/server/internal/filestore"
	"foyer/server/test/harness"
)

func TestRestore(t *testing.T) {
	installBinary(t)
	t.Chdir(t.TempDir())
	source, target := createOwnedDatabase(t), createOwnedDatabase(t)
	original := harness.StartServer(t, harness.Options{Database: &source}).CreateOffice()
	visitor := original.HR.CreateVisitor(harness.BuildVisitorRequest("Meera Iyer", "+44 7700 900123"))
	visitRequest := original.HR.BuildVisitRequest(visitor.ID)
	visitPath := "/visits/" + original.HR.CreateVisit(visitRequest).ID
	room := original.HR.CreateRoom("Atlas", 8, 60)
	original.Employee.CreateBooking(harness.BuildBookingRequest(room.ID, 600, 660))

	uploadDirectory := filepath.Join(t.TempDir(), "uploads")
	runDocumentedScript(t, "Backup", source, original.UploadDirectory)
	runDocumentedScript(t, "Restore", target, uploadDirectory)

	files := lo.Must(filestore.Open(uploadDirectory))
	t.Cleanup(func() { _ = files.Close() })
	restored := harness.StartServer(t, harness.Options{
		Database:           &target,
		AdjustDependencies: func(dependencies *app.Dependencies) { dependencies.Files = files },
	})
	signIn := func(t *testing.T, user api.User) harness.Client {
		client := restored.NewClient()
		client.T = t
		return client.SignIn(user.Email, harness.Password)
	}

	t.Run("keeps records", func(t *testing.T) {
		assert.JSONEq(t, string(original.HR.Get(visitPath).Body), string(signIn(t, original.HR.User).Get(visitPath).Body))
	})
	t.Run("keeps uploads", func(t *testing.T) {
		filePath := "/files/" + visitRequest.SignaturePath
		actual := signIn(t, original.HR.User).Get(filePath)
		actual.RequireStatus(http.StatusOK)
		assert.Equal(t, original.HR.Get(filePath).Body, actual.Body)
	})
	t.Run("accepts a new booking", func(t *testing.T) {
		signIn(t, original.Employee.User).Post("/bookings", harness.BuildBookingRequest(room.ID, 660, 720)).RequireStatus(http.StatusCreated)
	})
	t.Run("rejects an overlapping booking", func(t *testing.T) {
		signIn(t, original.Employee.User).Post("/bookings", harness.BuildBookingRequest(room.ID, 600, 660)).RequireStatus(http.StatusConflict)
	})
	t.Run("keeps role grants", func(t *testing.T) {
		expected := listGrants(t, source)
		require.Contains(t, expected, "foyer_hr SELECT visitors")
		assert.Equal(t, expected, listGrants(t, target))
	})
	t.Run("denies visitors to the employee role", func(t *testing.T) {
		_, err := harness.ConnectDatabase(t, target).Exec(t.Context(), "SET ROLE foyer_employee; SELECT FROM visitors")
		assert.ErrorContains(t, err, "permission denied for table visitors")
	})
	t.Run("denies CONNECT to the owner of another database", func(t *testing.T) {
		_, err := pgx.Connect(t.Context(), source.WithName(target.GetName()).GetURL())
		assert.ErrorContains(t, err, "permission denied for database")
	})
}

// listGrants returns the table and column privileges of foyer_hr and foyer_employee.
func listGrants(t *testing.T, database devdatabase.Database) []string {
	var grants []string
	require.NoError(t, harness.ConnectDatabase(t, database).QueryRow(t.Context(), `
		SELECT ARRAY(
			SELECT concat_ws(' ', grantee, privilege_type, table_name, column_name) FROM (
				SELECT grantee, privilege_type, table_name, column_name FROM information_schema.column_privileges
				UNION SELECT grantee, privilege_type, table_name, NULL FROM information_schema.table_privileges
			) AS privileges
			WHERE grantee IN ('foyer_hr', 'foyer_employee') ORDER BY 1
		)`).Scan(&grants))
	return grants
}
