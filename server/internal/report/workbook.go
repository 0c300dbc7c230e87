package report

import (
	"archive/zip"
	"compress/flate"
	"context"
	"fmt"
	"io"
	"strconv"

	"github.com/xuri/excelize/v2"
	"golang.org/x/sync/semaphore"

	"foyer/server/internal/apperror"
)

const (
	// maxExportRows is the capacity of a sheet, less its header.
	maxExportRows = excelize.TotalRows - 1

	textFormat     = "@"
	numberFormat   = "0"
	dateTimeFormat = "yyyy-mm-dd hh:mm"
)

// exportSlots bounds memory and database connections by building one workbook at a time.
var exportSlots = semaphore.NewWeighted(1)

// column describes one column of a sheet. getValue returns a string, an int, a time.Time or nil.
type column[Row any] struct {
	header   string
	width    float64
	format   string
	getValue func(Row) any
}

// writeWorkbook writes an XLSX file with one sheet, whose rows streamRows supplies.
func writeWorkbook[Row any](
	ctx context.Context,
	destination io.Writer,
	sheetName string,
	columns []column[Row],
	streamRows func(RowSink[Row]) error,
) error {
	if err := exportSlots.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for an export slot: %w", err)
	}
	defer exportSlots.Release(1)

	workbook := excelize.NewFile()
	defer workbook.Close()
	sheet, styleIDs, err := startSheet(workbook, sheetName, columns)
	if err != nil {
		return err
	}
	rowNumber := 1
	cells := make([]any, len(columns))
	writeRow := func(row Row) error {
		rowNumber++
		for index, column := range columns {
			cells[index] = buildCell(column.getValue(row), styleIDs[index])
		}
		return sheet.SetRow("A"+strconv.Itoa(rowNumber), cells)
	}
	if err := streamRows(RowSink[Row]{CheckRowCount: checkRowCount, WriteRow: writeRow}); err != nil {
		return err
	}
	if err := sheet.Flush(); err != nil {
		return err
	}
	return writeArchive(workbook, destination)
}

// buildCell returns nil, which leaves the cell blank, for a missing value or empty text.
func buildCell(value any, styleID int) any {
	if value == nil || value == "" {
		return nil
	}
	return excelize.Cell{StyleID: styleID, Value: value}
}

// writeArchive compresses workbook directly into destination. The default ZIP writer of excelize
// would first build the whole file in memory.
func writeArchive(workbook *excelize.File, destination io.Writer) error {
	archive := zip.NewWriter(destination)
	archive.RegisterCompressor(zip.Deflate, func(entry io.Writer) (io.WriteCloser, error) {
		return flate.NewWriter(entry, flate.BestSpeed)
	})
	return workbook.SetZipWriter(func(io.Writer) excelize.ZipWriter { return archive }).Write(io.Discard)
}

// startSheet writes the frozen header row and returns the style ID of each column.
func startSheet[Row any](workbook *excelize.File, sheetName string, columns []column[Row]) (*excelize.StreamWriter, []int, error) {
	if err := workbook.SetSheetName(workbook.GetSheetName(0), sheetName); err != nil {
		return nil, nil, err
	}
	sheet, err := workbook.NewStreamWriter(sheetName)
	if err != nil {
		return nil, nil, err
	}
	if err := sheet.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return nil, nil, err
	}
	headerStyleID, err := workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	if err != nil {
		return nil, nil, err
	}
	headers := make([]any, len(columns))
	styleIDs := make([]int, len(columns))
	for index, column := range columns {
		headers[index] = excelize.Cell{StyleID: headerStyleID, Value: column.header}
		if styleIDs[index], err = workbook.NewStyle(&excelize.Style{CustomNumFmt: &column.format}); err != nil {
			return nil, nil, err
		}
		if err := sheet.SetColWidth(index+1, index+1, column.width); err != nil {
			return nil, nil, err
		}
	}
	return sheet, styleIDs, sheet.SetRow("A1", headers)
}

func checkRowCount(rowCount int) error {
	if rowCount > maxExportRows {
		return apperror.New(apperror.ExportTooLarge, "%d rows exceed the %d that a sheet holds; narrow the date range", rowCount, maxExportRows)
	}
	return nil
}
