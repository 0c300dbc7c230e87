package userimport

import (
	"bytes"
	"context"
	"fmt"
	"iter"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"

	"foyer/server/internal/account"
)

const (
	maxUnzippedBytes = 32 << 20
	// maxSheetCount is the number of leading sheets that are searched for a header.
	maxSheetCount  = 10
	maxColumnCount = 1024
	// maxRowNumber allows an empty row after every user.
	maxRowNumber = maxHeaderRowNumber + 2*MaxRows
)

func readXLSX(ctx context.Context, content []byte) ([]account.ImportRow, error) {
	if err := checkArchive(content); err != nil {
		return nil, newUnreadableError(err)
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedBytes})
	if err != nil {
		return nil, newUnreadableError(err)
	}
	defer workbook.Close()

	var tables []table
	for _, sheetName := range lo.Slice(workbook.GetSheetList(), 0, maxSheetCount) {
		isVisible, err := workbook.GetSheetVisible(sheetName)
		if err != nil {
			return nil, newUnreadableError(err)
		}
		if isVisible {
			tables = append(tables, table{records: iterateSheetRecords(workbook, sheetName)})
		}
	}
	if len(tables) == 0 {
		return nil, newUnreadableError(excelize.ErrWorkbookFileFormat)
	}
	return readUsers(ctx, tables)
}

func iterateSheetRecords(workbook *excelize.File, sheetName string) iter.Seq2[record, error] {
	return func(yield func(record, error) bool) {
		if err := scanSheet(workbook, sheetName, func(record record) bool { return yield(record, nil) }); err != nil {
			yield(record{}, err)
		}
	}
}

// scanSheet passes visitRecord each row that has a cell, until it returns false.
func scanSheet(workbook *excelize.File, sheetName string, visitRecord func(record) bool) error {
	rows, err := workbook.Rows(sheetName)
	if err != nil {
		return newUnreadableError(err)
	}
	defer rows.Close()
	// Cells share strings, so their text can be far larger than the unzipped file.
	textBytes := 0
	for rowNumber := 1; rows.Next(); rowNumber++ {
		cells, err := rows.Columns()
		textBytes += lo.SumBy(cells, func(cell string) int { return len(cell) })
		switch {
		case err != nil:
			return newUnreadableError(err)
		case len(cells) == 0:
			continue
		case rowNumber > maxRowNumber:
			return newTooManyRowsError(rowNumber)
		case len(cells) > maxColumnCount:
			return newUnreadableError(fmt.Errorf("row %d has %d columns, expected at most %d", rowNumber, len(cells), maxColumnCount))
		case textBytes > maxUnzippedBytes:
			return newUnreadableError(fmt.Errorf("cell text exceeds %d bytes at row %d", maxUnzippedBytes, rowNumber))
		}
		if !visitRecord(record{rowNumber: rowNumber, cells: cells}) {
			return nil
		}
	}
	if err := rows.Error(); err != nil {
		return newUnreadableError(err)
	}
	return nil
}
