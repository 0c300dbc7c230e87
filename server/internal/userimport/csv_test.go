package userimport_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/japanese"
	"golang.org/x/text/encoding/unicode"

	"foyer/server/internal/account"
)

func TestReadRows_CSVLayoutsGiveSameUser(t *testing.T) {
	contents := map[string]string{
		"comma":              csvHeader + "ines@foyer.example,Inés Díaz,Sales",
		"semicolon and CRLF": "Email;Name;Department\r\nines@foyer.example;Inés Díaz;Sales\r\n",
		"tab and empty cell": "email\trole\tname\tdepartment\nines@foyer.example\t\tInés Díaz\tSales\n",
		"CR":                 "email,name,department\rines@foyer.example,Inés Díaz,Sales\r",
		"quoted":             `"email";"name";"department"` + "\n" + `"ines@foyer.example";"Inés Díaz";"Sales"`,
		"padded":             "email , name, department\n ines@foyer.example\u00A0, \"Inés Díaz\",Sales \n",
		"inner whitespace":   csvHeader + "ines@foyer.example,\"Inés\u00A0\nDíaz\",Sales",
		"other column order": "DEPARTMENT,Phone,NAME,EMAIL\nSales,1234,Inés Díaz,ines@foyer.example\n",
		"other labels":       "E-mail address,Full name,Department*\nines@foyer.example,Inés Díaz,Sales\n",
		"title":              "Staff by name, department\n\nemail;name;department\nines@foyer.example;Inés Díaz;Sales\n",
		"empty rows":         ",,\n" + csvHeader + "\n,,\nines@foyer.example,Inés Díaz,Sales,,\n,,\n",
	}
	for name, content := range contents {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []account.UserInput{sampleUser}, readValidUsers(t, content))
		})
	}
}

func TestReadRows_DecodesExcelEncodings(t *testing.T) {
	encodings := map[string]encoding.Encoding{
		"UTF-8":          unicode.UTF8,
		"UTF-8 with BOM": unicode.UTF8BOM,
		"UTF-16LE":       unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
		"UTF-16BE":       unicode.UTF16(unicode.BigEndian, unicode.UseBOM),
		"Windows-1252":   charmap.Windows1252,
	}
	for encodingName, textEncoding := range encodings {
		for _, asciiRowCount := range []int{0, 500} {
			for _, expected := range []string{"Inés O’Connor", "Søren Ågård", "Iñaki Muñoz", "Þóra Weiß"} {
				t.Run(fmt.Sprintf("%s in %s after %d ASCII rows", expected, encodingName, asciiRowCount), func(t *testing.T) {
					text := csvHeader + buildASCIIRows(asciiRowCount) + "last@foyer.example," + expected + ",Sales\n"

					users := readValidUsers(t, lo.Must(textEncoding.NewEncoder().String(text)))

					assert.Equal(t, expected, users[asciiRowCount].DisplayName)
				})
			}
		}
	}
}

func TestReadRows_RejectsUnsupportedEncoding(t *testing.T) {
	text := csvHeader + strings.Repeat("sato@foyer.example,さとう はなこ,えいぎょう\n", 5)

	content := lo.Must(japanese.ShiftJIS.NewEncoder().String(text))

	assert.Equal(t, []string{"file: unreadable_file"}, readFileErrors(t, content))
}

func TestReadRows_KeepsQuotedDelimitersAndQuotes(t *testing.T) {
	users := readValidUsers(t, csvHeader+`a@foyer.example,王小雨,"Müller, Söhne; ""Nord"""`)

	assert.Equal(t, `Müller, Söhne; "Nord"`, users[0].Department)
}

func TestReadRows_NumbersCSVRowsAsSpreadsheetDoes(t *testing.T) {
	rows := readRows(t, "\"Two-line\ntitle\"\n"+csvHeader+"\nines@foyer.example,Inés Díaz,Sales\n")

	assert.Equal(t, 4, rows[0].RowNumber)
}
