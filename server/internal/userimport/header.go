package userimport

import (
	"cmp"
	"regexp"
	"strings"

	"github.com/samber/lo"

	"foyer/server/internal/apperror"
)

// Column names, as errors report them.
const (
	emailColumn      = "email"
	nameColumn       = "name"
	departmentColumn = "department"
	roleColumn       = "role"
)

// maxHeaderRowNumber bounds the title and empty rows above the header.
const maxHeaderRowNumber = 50

// columnsByLabel is keyed by header labels in lower case, without spaces and punctuation.
var columnsByLabel = map[string]string{
	"email":        emailColumn,
	"emailaddress": emailColumn,
	"name":         nameColumn,
	"fullname":     nameColumn,
	"displayname":  nameColumn,
	"department":   departmentColumn,
	"role":         roleColumn,
}

var labelPunctuationPattern = regexp.MustCompile(`[^\pL\pN]`)

// header is the record that names a table's columns.
type header struct {
	record
	table           table
	indexesByColumn map[string][]int
}

// findHeader returns the first record that names every required column. Without one, its error
// describes the record that names the most.
func findHeader(tables []table) (header, error) {
	var closest header
	var readErr error
	for _, table := range tables {
		for record, err := range table.records {
			if err != nil || record.rowNumber > maxHeaderRowNumber {
				readErr = cmp.Or(readErr, err)
				break
			}
			candidate := parseHeader(table, record)
			if len(candidate.listMissingColumns()) == 0 {
				return candidate, candidate.checkColumns(candidate.listDuplicateColumns(), apperror.DuplicateColumn)
			}
			if closest.isBlank() || len(candidate.indexesByColumn) > len(closest.indexesByColumn) {
				closest = candidate
			}
		}
	}
	if closest.isBlank() {
		return header{}, cmp.Or[error](readErr, errNoRows)
	}
	return header{}, closest.checkColumns(closest.listMissingColumns(), apperror.MissingColumn)
}

func parseHeader(table table, record record) header {
	indexesByColumn := map[string][]int{}
	for index, label := range record.cells {
		if column, isKnown := columnsByLabel[labelPunctuationPattern.ReplaceAllString(strings.ToLower(label), "")]; isKnown {
			indexesByColumn[column] = append(indexesByColumn[column], index)
		}
	}
	return header{record: record, table: table, indexesByColumn: indexesByColumn}
}

// getCell returns the value of column in record with its whitespace collapsed, or "" if there is none.
func (h header) getCell(record record, column string) string {
	indexes := h.indexesByColumn[column]
	if len(indexes) == 0 {
		return ""
	}
	return strings.Join(strings.Fields(lo.NthOrEmpty(record.cells, indexes[0])), " ")
}

func (h header) listMissingColumns() []string {
	return lo.Without([]string{emailColumn, nameColumn, departmentColumn}, lo.Keys(h.indexesByColumn)...)
}

func (h header) listDuplicateColumns() []string {
	columns := []string{emailColumn, nameColumn, departmentColumn, roleColumn}
	return lo.Filter(columns, func(column string, _ int) bool { return len(h.indexesByColumn[column]) > 1 })
}

// checkColumns returns an error that reports code for each of invalidColumns, or nil if there are none.
func (h header) checkColumns(invalidColumns []string, code apperror.FieldCode) error {
	if len(invalidColumns) == 0 {
		return nil
	}
	err := apperror.New(apperror.ValidationFailed, "header in row %d: %s: %s", h.rowNumber, code, strings.Join(invalidColumns, ", "))
	for _, column := range invalidColumns {
		err.Fields = append(err.Fields, apperror.FieldError{Field: column, Code: code})
	}
	return err
}
