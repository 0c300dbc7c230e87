package reports_test

import (
	"bytes"
	"net/http"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

// sheet is the only sheet of a downloaded workbook.
type sheet struct {
	t        testing.TB
	workbook *excelize.File
	name     string
	headers  []string
	// records hold the displayed text of each row's cells that are not blank, by header.
	records []map[string]string
}

// cell is the stored form of a cell.
type cell struct {
	// cellType is excelize.CellTypeUnset for a number or a date.
	cellType excelize.CellType
	value    string
	formula  string
}

func (o testOffice) downloadSheet(path string) sheet {
	t := o.HR.T
	t.Helper()
	response := o.HR.Get(path)
	response.RequireStatus(http.StatusOK)
	workbook, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, workbook.Close()) })
	require.Len(t, workbook.GetSheetList(), 1)
	name := workbook.GetSheetName(0)
	rows, err := workbook.GetRows(name)
	require.NoError(t, err)

	headers := rows[0]
	records := lo.Map(rows[1:], func(row []string, _ int) map[string]string {
		record := map[string]string{}
		for index, text := range row {
			if text != "" {
				record[headers[index]] = text
			}
		}
		return record
	})
	return sheet{t: t, workbook: workbook, name: name, headers: headers, records: records}
}

// getColumn returns the displayed text under header.
func (s sheet) getColumn(header string) []string {
	require.Contains(s.t, s.headers, header)
	return lo.Map(s.records, func(record map[string]string, _ int) string { return record[header] })
}

// getFirstCell returns the first record's cell under header.
func (s sheet) getFirstCell(header string) cell {
	require.Contains(s.t, s.headers, header)
	reference := lo.Must(excelize.CoordinatesToCellName(1+slices.Index(s.headers, header), 2))
	return cell{
		cellType: lo.Must(s.workbook.GetCellType(s.name, reference)),
		value:    lo.Must(s.workbook.GetCellValue(s.name, reference, excelize.Options{RawCellValue: true})),
		formula:  lo.Must(s.workbook.GetCellFormula(s.name, reference)),
	}
}

func buildTextCell(text string) cell {
	return cell{cellType: excelize.CellTypeInlineString, value: text}
}

func buildNumberCell(number string) cell {
	return cell{cellType: excelize.CellTypeUnset, value: number}
}
