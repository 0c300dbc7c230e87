package userimport_test

import (
	"errors"
	"fmt"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
	"foyer/server/internal/userimport"
)

const csvHeader = "email,name,department\n"

var sampleUser = account.UserInput{Email: "ines@foyer.example", DisplayName: "Inés Díaz", Department: "Sales"}

func readRows(t *testing.T, content string) []account.ImportRow {
	t.Helper()
	rows, err := userimport.ReadRows(t.Context(), strings.NewReader(content))
	require.NoError(t, err)
	return rows
}

// readValidUsers requires every row to be valid.
func readValidUsers(t *testing.T, content string) []account.UserInput {
	t.Helper()
	return lo.Map(readRows(t, content), func(row account.ImportRow, _ int) account.UserInput {
		require.Empty(t, row.Errors, "row %d", row.RowNumber)
		return row.UserInput
	})
}

// readFileErrors requires the whole file to be rejected.
func readFileErrors(t *testing.T, content string) []string {
	t.Helper()
	_, err := userimport.ReadRows(t.Context(), strings.NewReader(content))
	appErr, ok := errors.AsType[*apperror.Error](err)
	require.True(t, ok, "error: %v", err)
	return formatFieldErrors(appErr.Fields)
}

func formatFieldErrors(fieldErrors []apperror.FieldError) []string {
	return lo.Map(fieldErrors, func(fieldErr apperror.FieldError, _ int) string { return fieldErr.String() })
}

func buildASCIIRows(rowCount int) string {
	return strings.Join(lo.Times(rowCount, func(index int) string { return fmt.Sprintf("user%d@foyer.example,Ravi Shah,Finance\n", index) }), "")
}
