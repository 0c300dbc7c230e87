package userimport_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"foyer/server/api"
	"foyer/server/internal/userimport"
	"foyer/server/test/harness"
)

func buildCSV(rowCount int) string {
	rows := lo.Times(rowCount, func(index int) string { return fmt.Sprintf("user%d@foyer.example,Ravi Shah,Finance,\n", index) })
	return csvHeader + strings.Join(rows, "")
}

func TestImport_RepeatedFileCreatesUserOnce(t *testing.T) {
	office := startOffice(t)
	content := "\uFEFFEmail;Name;Department\r\nInes@Foyer.example;Inés Díaz;Sales\r\n"

	first, second := importFile(office, content), importFile(office, content)

	assert.Equal(t, 1, first.NewCount)
	assert.Equal(t, api.ImportResult{Applied: true, UnchangedCount: 1, Rows: []api.ImportRow{}}, second)
	assert.Equal(t, "Inés Díaz", findUser(t, office, "ines").DisplayName)
}

func TestImport_XLSXCreatesUser(t *testing.T) {
	office := startOffice(t)
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &[]string{"Email", "Name", "Department"}))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A2", &[]string{"wang@foyer.example", "王小雨", "Design"}))

	importFile(office, lo.Must(workbook.WriteToBuffer()).String())

	assert.Equal(t, "王小雨", findUser(t, office, "wang").DisplayName)
}

func TestImport_ListsNewChangedAndInvalidRows(t *testing.T) {
	office := startOffice(t)

	result := importFile(office, csvHeader+newUserRow+
		"sara.lind@foyer.example,Sara Lind,Operations,\n"+
		"daniel.okafor@foyer.example,Daniel Okafor,Legal,\n"+
		"ravi,Ravi Shah,Finance,\n")

	statusesByRow := lo.Associate(result.Rows, func(row api.ImportRow) (int, string) { return row.RowNumber, string(row.Status) })
	assert.Equal(t, map[int]string{2: "new", 4: "changed", 5: "invalid"}, statusesByRow)
}

func TestImport_DryRunWritesNothing(t *testing.T) {
	office := startOffice(t)

	response := office.HR.PostFile(importPath+"?dryRun=true", []byte(csvHeader+newUserRow))

	assert.False(t, harness.DecodeBody[api.ImportResult](response, http.StatusOK).Applied)
	assert.Empty(t, searchUsers(office, "ines"))
}

func TestImport_InvalidRowPreventsEveryWrite(t *testing.T) {
	office := startOffice(t)

	result := importFile(office, csvHeader+newUserRow+"ravi@foyer.example,Ravi Shah,Finance,manager\n")

	assert.False(t, result.Applied)
	assert.Empty(t, searchUsers(office, "ines"))
}

func TestImport_RepeatedEmailIsRowError(t *testing.T) {
	office := startOffice(t)

	result := importFile(office, csvHeader+newUserRow+strings.ToUpper(newUserRow))

	assert.Equal(t, []api.FieldError{{Field: "email", Code: api.FieldErrorCodeDuplicate}}, result.Rows[1].Errors)
}

func TestImport_EmailWithNULIsRowError(t *testing.T) {
	office := startOffice(t)

	result := importFile(office, buildCSV(20)+"ines\x00@foyer.example,Ines,Sales,\n")

	assert.Equal(t, 1, result.InvalidCount)
}

func TestImport_MissingColumnIsNamed(t *testing.T) {
	office := startOffice(t)

	response := office.HR.PostFile(importPath, []byte("Name;Department\r\nInés Díaz;Sales\r\n"))

	response.RequireFieldError("email", api.FieldErrorCodeMissingColumn)
}

func TestImport_WritesMaxRows(t *testing.T) {
	office := startOffice(t)
	content := buildCSV(userimport.MaxRows)

	importFile(office, content)

	assert.Equal(t, userimport.MaxRows, importFile(office, content).UnchangedCount)
}

func TestImport_FileAboveMaxBytesReturns413(t *testing.T) {
	office := startOffice(t)

	response := office.HR.PostFile(importPath, make([]byte, userimport.MaxBytes+1))

	response.RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodePayloadTooLarge)
}
