package search_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"
	"pgregory.net/rapid"

	"foyer/server/internal/search"
	"foyer/server/test/property"
)

// latinNames has the letters of Basic Latin to Latin Extended-A, with the punctuation of names.
var latinNames = rapid.StringMatching(`[A-Za-zÀ-ÖØ-öø-ž'’. -]{0,30}`)

func TestNormalizeText(t *testing.T) {
	for text, expected := range map[string]string{
		"  INÉS \t DÍAZ ": "ines diaz",
		"O’Dalaigh":       "odalaigh",
		"Anne\u2011Marie": "annemarie",
		"Straße":          "strasse",
		"Łukasz Sørensen": "lukasz sorensen",
		"Nguyễn Đức":      "nguyen duc",
		"İpek Yıldız":     "ipek yildiz",
		"100% data_works": "100% data_works",
		"प्रिया":          "प्रिया",
		"김민준":             "김민준",
	} {
		assert.Equal(t, expected, search.NormalizeText(text))
	}
}

func TestNormalizeText_IgnoresCaseAndUnicodeForm(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		name := latinNames.Draw(t, "name")

		assert.Equal(t, search.NormalizeText(name), search.NormalizeText(norm.NFD.String(strings.ToUpper(name))))
	})
}

func TestNormalizeText_IsIdempotent(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		normalized := search.NormalizeText(latinNames.Draw(t, "name"))

		assert.Equal(t, normalized, search.NormalizeText(normalized))
	})
}

func TestParseQuery(t *testing.T) {
	for query, expected := range map[string][]string{
		" ":            {},
		"Díaz Inés":    {"diaz", "ines"},
		"li wei":       {" li", "wei"},
		"小雨":           {"小雨"},
		"(030) 55":     {"03055"},
		"07700 900123": {"7700900123"},
		"0000000":      {"0000000"},
	} {
		assert.Equal(t, expected, search.ParseQuery(query), query)
	}
}

func TestParseQuery_EveryPrefixOfNameMatchesName(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		name := latinNames.Draw(t, "name")
		characters := []rune(name)
		prefix := string(characters[:rapid.IntRange(0, len(characters)).Draw(t, "prefixLength")])

		for _, term := range search.ParseQuery(prefix) {
			assert.Contains(t, search.BuildText(name), term)
		}
	})
}

func TestIsPhone(t *testing.T) {
	for text, expected := range map[string]bool{
		"123456":                                false,
		"1234567":                               true,
		"123456789012345":                       true,
		"1234567890123456":                      false,
		"555 0142 ext. 7":                       false,
		"\u202a+44\u00a07700\u2011900123\u202c": true,
	} {
		assert.Equal(t, expected, search.IsPhone(text), text)
	}
}
