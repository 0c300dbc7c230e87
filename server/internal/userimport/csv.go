package userimport

import (
	"bytes"
	"context"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"iter"
	"slices"
	"strings"

	"github.com/kpym/utf8reader"
	"github.com/samber/lo"

	"foyer/server/internal/account"
)

var (
	delimiters = []rune{',', ';', '\t'}
	// supportedEncodings omits the other code pages, because a list of names is too little text to
	// tell them apart. utf8reader decodes ISO-8859-1 as its superset, Windows-1252.
	supportedEncodings   = []string{"UTF-8", "UTF-16LE", "UTF-16BE", "windows-1252", "ISO-8859-1"}
	lineEndingNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

func readCSV(ctx context.Context, content []byte) ([]account.ImportRow, error) {
	decoded := utf8reader.New(bytes.NewReader(content), utf8reader.WithPeekSize(len(content)))
	text, err := io.ReadAll(decoded)
	if err != nil {
		return nil, newUnreadableError(err)
	}
	if len(text) > 0 && !slices.Contains(supportedEncodings, decoded.Encoding()) {
		return nil, newUnreadableError(fmt.Errorf("encoding %q is not supported; save the file as UTF-8", decoded.Encoding()))
	}
	normalized := lineEndingNormalizer.Replace(string(text))
	return readUsers(ctx, lo.Map(delimiters, func(delimiter rune, _ int) table {
		return table{records: iterateCSVRecords(normalized, delimiter), isDelimited: true}
	}))
}

func iterateCSVRecords(text string, delimiter rune) iter.Seq2[record, error] {
	return func(yield func(record, error) bool) {
		// LazyQuotes stays off: with it, an unclosed quote silently consumes the following rows.
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma = delimiter
		reader.FieldsPerRecord = -1
		reader.TrimLeadingSpace = delimiter != '\t'
		quotedLineBreakCount := 0
		for {
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) {
				return
			}
			if err != nil {
				yield(record{}, newUnreadableError(err))
				return
			}
			lineNumber, _ := reader.FieldPos(0)
			if !yield(record{rowNumber: lineNumber - quotedLineBreakCount, cells: cells}, nil) {
				return
			}
			quotedLineBreakCount += lo.SumBy(cells, func(cell string) int { return strings.Count(cell, "\n") })
		}
	}
}
