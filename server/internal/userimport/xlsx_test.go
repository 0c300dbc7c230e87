package userimport_test

import (
	"archive/zip"
	"fmt"
	"io"
	"io/fs"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/xuri/excelize/v2"

	"foyer/server/internal/account"
	"foyer/server/internal/userimport"
)

var (
	headerCells = []string{"Email", "Name", "Department"}
	userCells   = []string{sampleUser.Email, sampleUser.DisplayName, sampleUser.Department}
)

// sheetRows maps the reference of a row's first cell to its values.
type sheetRows map[string][]string

// createWorkbook names the sheets Sheet1, Sheet2 and so on.
func createWorkbook(sheets ...sheetRows) *excelize.File {
	workbook := excelize.NewFile()
	for index, rows := range sheets {
		sheetName := fmt.Sprint("Sheet", index+1)
		workbook.SetActiveSheet(lo.Must(workbook.NewSheet(sheetName)))
		for reference, cells := range rows {
			lo.Must0(workbook.SetSheetRow(sheetName, reference, &cells))
		}
	}
	return workbook
}

func buildXLSX(sheets ...sheetRows) string {
	return lo.Must(createWorkbook(sheets...).WriteToBuffer()).String()
}

func buildRepeatedRows(rowCount int, cells []string) sheetRows {
	rows := sheetRows{"A1": headerCells}
	for index := range rowCount {
		rows[fmt.Sprint("A", index+2)] = cells
	}
	return rows
}

// buildXLSXWithMarkup returns a workbook with markup inserted between its two users' rows.
func buildXLSXWithMarkup(markup string) string {
	original := buildXLSX(buildRepeatedRows(2, userCells))
	source := lo.Must(zip.NewReader(strings.NewReader(original), int64(len(original))))
	var result strings.Builder
	destination := zip.NewWriter(&result)
	for _, entry := range source.File {
		content := strings.Replace(string(lo.Must(fs.ReadFile(source, entry.Name))), `<row r="3"`, markup+`<row r="3"`, 1)
		lo.Must(io.WriteString(lo.Must(destination.Create(entry.Name)), content))
	}
	lo.Must0(destination.Close())
	return result.String()
}

func TestReadRows_XLSXLayoutsGiveSameUser(t *testing.T) {
	contents := map[string]string{
		"plain":             buildXLSX(sheetRows{"A1": headerCells, "A2": userCells}),
		"title and margins": buildXLSX(sheetRows{"A1": {"Staff"}, "C3": headerCells, "C5": userCells}),
		"note beside a row": buildXLSX(sheetRows{"A1": headerCells, "A2": userCells, "F2": {"starts in May"}}),
		"second sheet":      buildXLSX(sheetRows{"A1": {"Instructions"}}, sheetRows{"A1": headerCells, "A2": userCells}),
	}
	for name, content := range contents {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []account.UserInput{sampleUser}, readValidUsers(t, content))
		})
	}
}

func TestReadRows_SkipsHiddenSheet(t *testing.T) {
	workbook := createWorkbook(buildRepeatedRows(1, []string{"former@foyer.example", "Ravi Shah", "Finance"}), buildRepeatedRows(1, userCells))
	lo.Must0(workbook.SetSheetVisible("Sheet1", false))

	assert.Equal(t, []account.UserInput{sampleUser}, readValidUsers(t, lo.Must(workbook.WriteToBuffer()).String()))
}

func TestReadRows_KeepsXLSXRowNumbers(t *testing.T) {
	rows := readRows(t, buildXLSX(sheetRows{"A3": headerCells, "A7": userCells}))

	assert.Equal(t, 7, rows[0].RowNumber)
}

func TestReadRows_AcceptsXLSXWithMaxRows(t *testing.T) {
	assert.Len(t, readValidUsers(t, buildXLSX(buildRepeatedRows(userimport.MaxRows, userCells))), userimport.MaxRows)
}

func TestReadRows_RejectsValueInLastSheetRow(t *testing.T) {
	content := buildXLSXWithMarkup(`<row r="1048576"><c r="A1048576"><v>1</v></c></row>`)

	assert.Equal(t, []string{"file: too_many (limit 10000)"}, readFileErrors(t, content))
}

func TestReadRows_RejectsCorruptOrOversizedXLSX(t *testing.T) {
	longText := strings.Repeat("a", excelize.TotalCellChars)
	contents := map[string]string{
		"truncated archive":           buildXLSX(buildRepeatedRows(1, userCells))[:1000],
		"malformed XML between rows":  buildXLSXWithMarkup("<<"),
		"zip bomb":                    buildXLSXWithMarkup(strings.Repeat(" ", 33<<20)),
		"millions of elements":        buildXLSXWithMarkup(strings.Repeat("<c/>", 2_000_000)),
		"value in last column":        buildXLSX(sheetRows{"A1": headerCells, "A2": userCells, "XFD2": {"1"}}),
		"long string in many columns": buildXLSX(buildRepeatedRows(1, slices.Repeat([]string{longText}, 1024))),
		"long string in many rows":    buildXLSX(buildRepeatedRows(1100, []string{longText})),
	}
	for name, content := range contents {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{"file: unreadable_file"}, readFileErrors(t, content))
		})
	}
}
