package userimport

import (
	"cmp"
	"context"
	"errors"
	"regexp"
	"strings"

	"github.com/samber/lo"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
	"foyer/server/internal/validation"
)

// corruptValuePattern matches the result of a failed formula or decoding, and control characters.
var corruptValuePattern = regexp.MustCompile(`^#(N/A|NAME\?|REF!|VALUE!)$|[\x{FFFD}\p{Cc}]`)

// buildRow validates record as POST /users validates its body, except that the role is optional.
func buildRow(ctx context.Context, header header, record record) (account.ImportRow, error) {
	row := account.ImportRow{RowNumber: record.rowNumber, UserInput: account.UserInput{
		Email:       header.getCell(record, emailColumn),
		DisplayName: header.getCell(record, nameColumn),
		Department:  header.getCell(record, departmentColumn),
		Role:        account.Role(strings.ToLower(header.getCell(record, roleColumn))),
	}}
	err := validation.CheckStruct(ctx, &api.CreateUserRequest{
		Email:       row.Email,
		DisplayName: row.DisplayName,
		Department:  row.Department,
		Role:        api.Role(cmp.Or(row.Role, account.RoleEmployee)),
	})
	if validationErr, ok := errors.AsType[*apperror.Error](err); ok {
		row.Errors = validationErr.Fields
	} else if err != nil {
		return account.ImportRow{}, err
	}

	// Validation accepts any text as a name or a department, also a shifted or corrupt value.
	hasShiftedCells := header.table.isDelimited && record.hasValueFrom(len(header.cells))
	if hasShiftedCells || corruptValuePattern.MatchString(row.DisplayName) {
		row.Errors = append(row.Errors, apperror.FieldError{Field: "displayName", Code: apperror.Invalid})
	}
	if hasShiftedCells || corruptValuePattern.MatchString(row.Department) {
		row.Errors = append(row.Errors, apperror.FieldError{Field: "department", Code: apperror.Invalid})
	}
	row.Errors = lo.UniqBy(row.Errors, func(fieldErr apperror.FieldError) string { return fieldErr.Field })
	return row, nil
}
