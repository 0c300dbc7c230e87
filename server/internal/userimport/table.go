package userimport

import (
	"iter"
	"strings"

	"github.com/samber/lo"
)

// table is a sheet of a workbook, or a CSV file split at one delimiter.
type table struct {
	// records can be iterated repeatedly. An error ends the iteration.
	records iter.Seq2[record, error]
	// isDelimited is true for CSV, where an unquoted delimiter in a value shifts the cells after it.
	isDelimited bool
}

// record is one row of a table.
type record struct {
	// rowNumber is the 1-based row as a spreadsheet shows it.
	rowNumber int
	cells     []string
}

func (r record) isBlank() bool {
	return !r.hasValueFrom(0)
}

// hasValueFrom reports whether a cell at or after index holds more than whitespace.
func (r record) hasValueFrom(index int) bool {
	return lo.SomeBy(lo.Slice(r.cells, index, len(r.cells)), func(cell string) bool { return strings.TrimSpace(cell) != "" })
}
