package userimport_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
	"foyer/server/internal/userimport"
)

func TestReadRows_ReportsFileErrors(t *testing.T) {
	cases := map[string]struct {
		content  string
		expected []string
	}{
		"empty file":       {"", []string{"file: required"}},
		"blank rows only":  {" \n\n", []string{"file: required"}},
		"header only":      {csvHeader + ",,\n", []string{"file: required"}},
		"missing column":   {"Staff\nName;Department\nRavi;Sales", []string{"email: missing_column"}},
		"missing header":   {buildASCIIRows(1), []string{"email: missing_column", "name: missing_column", "department: missing_column"}},
		"duplicate column": {"email,name,department,role,Role\n", []string{"role: duplicate_column"}},
		"unclosed quote":   {csvHeader + "a@foyer.example,Ravi,\"Sales\n" + buildASCIIRows(2), []string{"file: unreadable_file"}},
		"XLS file":         {"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1\x00\x00", []string{"file: unreadable_file"}},
		"PDF file":         {"%PDF-1.7\n", []string{"file: unreadable_file"}},
		"too many rows":    {csvHeader + buildASCIIRows(userimport.MaxRows+1), []string{"file: too_many (limit 10000)"}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, readFileErrors(t, testCase.content))
		})
	}
}

func TestReadRows_ReportsRowErrors(t *testing.T) {
	cases := map[string]struct {
		line     string
		expected []string
	}{
		"invalid email":         {"ravi,Ravi,Sales,hr", []string{"email: invalid_email"}},
		"blank name":            {"a@foyer.example, ,Sales,hr", []string{"displayName: required"}},
		"short row":             {"a@foyer.example,Ravi", []string{"department: required"}},
		"long name":             {"a@foyer.example," + strings.Repeat("é", 201) + ",Sales,", []string{"displayName: too_long (limit 200)"}},
		"unknown role":          {"a@foyer.example,Ravi,Sales,system", []string{"role: invalid"}},
		"formula error":         {"a@foyer.example,Ravi,#N/A,", []string{"department: invalid"}},
		"replacement character": {"a@foyer.example,In\uFFFDs,Sales,", []string{"displayName: invalid"}},
		"control character":     {"a@foyer.example,\x1BRavi,Sales,", []string{"displayName: invalid"}},
		"truncated character":   {"a@foyer.example,Ravi,Qualit\xC3", []string{"department: invalid"}},
		"unquoted delimiter":    {"a@foyer.example,Shah,Ravi,HR,employee", []string{"displayName: invalid", "department: invalid"}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			rows := readRows(t, "email,name,department,role\n"+testCase.line)

			assert.Equal(t, testCase.expected, formatFieldErrors(rows[0].Errors))
		})
	}
}

func TestReadRows_ReadsRoleInAnyLetterCase(t *testing.T) {
	users := readValidUsers(t, "email,name,department,role\na@foyer.example,Ravi,Sales, HR ")

	assert.Equal(t, account.RoleHR, users[0].Role)
}

func TestReadRows_AcceptsMaxRows(t *testing.T) {
	assert.Len(t, readValidUsers(t, csvHeader+buildASCIIRows(userimport.MaxRows)), userimport.MaxRows)
}

func TestReadRows_RejectsFileAboveMaxBytes(t *testing.T) {
	_, err := userimport.ReadRows(t.Context(), strings.NewReader(strings.Repeat("a", userimport.MaxBytes+1)))

	assert.True(t, apperror.HasCode(err, apperror.PayloadTooLarge), "error: %v", err)
}
