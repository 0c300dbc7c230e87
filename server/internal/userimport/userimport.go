// Package userimport reads the rows of a user import from a CSV or XLSX file.
package userimport

import (
	"context"
	"io"

	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
)

// MaxBytes is the size limit of an import file.
const MaxBytes = 5 << 20

// ReadRows returns the file's users, each with its field errors.
func ReadRows(context.Context, io.Reader) ([]account.ImportRow, error) {
	return nil, apperror.New(apperror.NotImplemented, "user import is not implemented")
}
