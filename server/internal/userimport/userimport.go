// Package userimport reads the rows of a user import from a CSV or XLSX file.
package userimport

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"strings"

	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
)

// Limits of an import file.
const (
	MaxBytes = 5 << 20
	MaxRows  = 10_000
)

var errNoRows = apperror.NewField("file", apperror.Required, "file has no user rows")

// ReadRows returns the file's users, each with its field errors. Its error concerns the whole file.
func ReadRows(ctx context.Context, file io.Reader) ([]account.ImportRow, error) {
	content, err := io.ReadAll(io.LimitReader(file, MaxBytes+1))
	if err != nil {
		return nil, err
	}
	if len(content) > MaxBytes {
		return nil, apperror.New(apperror.PayloadTooLarge, "file exceeds the limit of %d bytes", MaxBytes)
	}
	switch contentType := http.DetectContentType(content); {
	case contentType == "application/zip":
		return readXLSX(ctx, content)
	case strings.HasPrefix(contentType, "text/plain"):
		return readCSV(ctx, content)
	default:
		return nil, newUnreadableError(fmt.Errorf("content has the type %s", contentType))
	}
}

// readUsers returns the rows below the header of the first table that has one.
func readUsers(ctx context.Context, tables []table) ([]account.ImportRow, error) {
	header, err := findHeader(tables)
	if err != nil {
		return nil, err
	}
	var rows []account.ImportRow
	for record, err := range header.table.records {
		if err != nil {
			return nil, err
		}
		if record.rowNumber <= header.rowNumber || record.isBlank() {
			continue
		}
		if len(rows) == MaxRows {
			return nil, newTooManyRowsError(record.rowNumber)
		}
		row, err := buildRow(ctx, header, record)
		if err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	if len(rows) == 0 {
		return nil, errNoRows
	}
	return rows, nil
}

func newUnreadableError(cause error) error {
	return apperror.NewField("file", apperror.UnreadableFile, "file is not readable as CSV or XLSX: %v", cause)
}

func newTooManyRowsError(rowNumber int) error {
	err := apperror.NewField("file", apperror.TooMany, "row %d is beyond the limit of %d user rows", rowNumber, MaxRows)
	err.Fields[0].Limit = new(MaxRows)
	return err
}
