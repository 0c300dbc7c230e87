package account

import (
	"cmp"
	"context"

	"github.com/samber/lo"

	"foyer/server/internal/apperror"
	"foyer/server/internal/outbox"
)

// ImportStatus is the effect of one row of an import.
type ImportStatus string

// Import statuses.
const (
	ImportNew       ImportStatus = "new"
	ImportChanged   ImportStatus = "changed"
	ImportUnchanged ImportStatus = "unchanged"
	ImportInvalid   ImportStatus = "invalid"
)

// ImportRow is one user of an import file. An empty Role keeps an existing user's role and makes a
// new user an employee.
type ImportRow struct {
	UserInput
	// RowNumber is the 1-based row as a spreadsheet shows it.
	RowNumber int
	Errors    []apperror.FieldError
	// Status is set by ImportUsers.
	Status ImportStatus
}

func (r ImportRow) hasValidEmail() bool {
	return lo.NoneBy(r.Errors, func(fieldErr apperror.FieldError) bool { return fieldErr.Field == "email" })
}

// ImportResult is the preview of an import, and its outcome if Applied is true.
type ImportResult struct {
	Rows    []ImportRow
	Applied bool
}

// CountRows returns the number of rows that have status.
func (r ImportResult) CountRows(status ImportStatus) int {
	return lo.CountBy(r.Rows, func(row ImportRow) bool { return row.Status == status })
}

// ListPreviewRows returns the rows that are new, changed or invalid.
func (r ImportResult) ListPreviewRows() []ImportRow {
	return lo.Filter(r.Rows, func(row ImportRow, _ int) bool { return row.Status != ImportUnchanged })
}

// ImportUsers writes all rows, or none if dryRun is set or a row is invalid. It changes no password
// and reactivates no user.
func (s *Service) ImportUsers(ctx context.Context, rows []ImportRow, dryRun bool) (ImportResult, error) {
	var result ImportResult
	// An invalid email can hold bytes that PostgreSQL rejects in a query.
	emails := lo.FilterMap(rows, func(row ImportRow, _ int) (string, bool) { return NormalizeEmail(row.Email), row.hasValidEmail() })
	err := s.Users.ChangeUsers(ctx, emails, func(existing []User, activeHRCount int) (UserChanges, error) {
		var changes UserChanges
		usersByEmail := lo.KeyBy(existing, func(user User) string { return user.Email })
		result.Rows, changes = s.planImport(rows, usersByEmail)

		previousHRCount := lo.CountBy(changes.Updated, func(user User) bool { return usersByEmail[user.Email].IsActiveHR() })
		// A new HR user does not count: they have no password yet.
		if previousHRCount > 0 && activeHRCount-previousHRCount+lo.CountBy(changes.Updated, User.IsActiveHR) == 0 {
			return UserChanges{}, errLastHRUser
		}
		result.Applied = !dryRun && result.CountRows(ImportInvalid) == 0
		if !result.Applied {
			return UserChanges{}, nil
		}
		return changes, nil
	})
	return result, err
}

func (s *Service) planImport(rows []ImportRow, usersByEmail map[string]User) ([]ImportRow, UserChanges) {
	var changes UserChanges
	plannedRows := make([]ImportRow, 0, len(rows))
	seenEmails := map[string]bool{}
	for _, row := range rows {
		row.Email = NormalizeEmail(row.Email)
		if seenEmails[row.Email] && row.Email != "" {
			row.Errors = append(row.Errors, apperror.FieldError{Field: "email", Code: apperror.Duplicate})
		}
		seenEmails[row.Email] = true
		user, exists := usersByEmail[row.Email]
		row.Role = cmp.Or(row.Role, user.Role, RoleEmployee)

		switch {
		case len(row.Errors) > 0:
			row.Status = ImportInvalid
		case !exists:
			row.Status = ImportNew
			user = s.buildUser(row.UserInput)
			changes.Created = append(changes.Created, user)
			changes.Messages = append(changes.Messages, outbox.NewMessage(outbox.Welcome, user.CreatedAt, user.ID))
		case row.DisplayName == user.DisplayName && row.Department == user.Department && row.Role == user.Role:
			row.Status = ImportUnchanged
		default:
			row.Status = ImportChanged
			patch := UserPatch{DisplayName: &row.DisplayName, Department: &row.Department, Role: &row.Role}
			changes.Updated = append(changes.Updated, patch.applyTo(user))
		}
		plannedRows = append(plannedRows, row)
	}
	return plannedRows, changes
}
