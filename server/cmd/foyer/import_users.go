package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/spf13/cobra"

	"foyer/server/internal/account"
	"foyer/server/internal/userimport"
)

func newImportUsersCommand() *cobra.Command {
	var dryRun bool
	command := &cobra.Command{
		Use:   "import-users FILE",
		Short: "Add and update users from a CSV or XLSX file",
		Long: "Add and update users from a CSV or XLSX file with the columns email, name, department and\n" +
			"optionally role (hr or employee). Nothing is written if a row is invalid.",
		Args: cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, args []string) error { return importUsers(command, args[0], dryRun) },
	}
	command.Flags().BoolVar(&dryRun, "dry-run", false, "print the changes and write no user")
	return command
}

func importUsers(command *cobra.Command, path string, dryRun bool) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	rows, err := userimport.ReadRows(command.Context(), file)
	if err != nil {
		return err
	}
	return withAccountService(command.Context(), func(ctx context.Context, accounts *account.Service) error {
		result, err := accounts.ImportUsers(ctx, rows, dryRun)
		if err != nil {
			return err
		}
		if _, err := io.WriteString(command.OutOrStdout(), formatImportResult(result)); err != nil {
			return err
		}
		if invalidCount := result.CountRows(account.ImportInvalid); invalidCount > 0 {
			return fmt.Errorf("%d of %d rows are invalid", invalidCount, len(rows))
		}
		return nil
	})
}

// formatImportResult lists every row that is not unchanged, and then the totals.
func formatImportResult(result account.ImportResult) string {
	var text strings.Builder
	for _, row := range result.ListPreviewRows() {
		fmt.Fprintf(&text, "Row %d, %s: %q %q %q %q\n", row.RowNumber, row.Status, row.Email, row.DisplayName, row.Department, row.Role)
		for _, fieldErr := range row.Errors {
			fmt.Fprintf(&text, "  %s\n", fieldErr)
		}
	}
	outcome := "Nothing was written"
	if result.Applied {
		outcome = "Imported"
	}
	fmt.Fprintf(&text, "%s: %d new, %d changed, %d unchanged, %d invalid.\n", outcome,
		result.CountRows(account.ImportNew), result.CountRows(account.ImportChanged),
		result.CountRows(account.ImportUnchanged), result.CountRows(account.ImportInvalid))
	return text.String()
}
