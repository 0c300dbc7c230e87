// Package search normalizes stored text and queries so that they can be compared.
package search

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

const (
	minPhoneDigits = 7
	maxPhoneDigits = 15
	// minSubstringLength is the length from which a term matches inside a word. A trigram index
	// cannot find shorter substrings, but it can find shorter word prefixes.
	minSubstringLength = 3
	ignoredCharacters  = "'’‘`´ʼ+()./"
)

var (
	phonePattern    = regexp.MustCompile(`^[0-9+()./\p{Pd}\p{Zs}\p{Cf}]+$`)
	nonDigitPattern = regexp.MustCompile(`[^0-9]`)
	// unspacedScriptPattern matches the scripts that write a full name as one word.
	unspacedScriptPattern = regexp.MustCompile(`[\p{Han}\p{Hangul}\p{Hiragana}\p{Katakana}]`)
	// latinLetterReplacer covers the Latin letters that Unicode does not decompose into a base and an accent.
	latinLetterReplacer = strings.NewReplacer("ø", "o", "ł", "l", "đ", "d", "ħ", "h", "ı", "i", "æ", "ae", "œ", "oe")
)

// NormalizePhone returns the digits of phone.
func NormalizePhone(phone string) string {
	return nonDigitPattern.ReplaceAllString(phone, "")
}

// IsPhone reports whether text is 7 to 15 digits with optional phone punctuation.
func IsPhone(text string) bool {
	digitCount := len(NormalizePhone(text))
	return phonePattern.MatchString(text) && digitCount >= minPhoneDigits && digitCount <= maxPhoneDigits
}

// NormalizeText folds letter case and spaces, and removes Latin accents, apostrophes, dashes and phone punctuation.
func NormalizeText(text string) string {
	stripped := strings.Map(func(character rune) rune {
		// Marks outside U+0300–036F are vowels in scripts such as Devanagari and must stay.
		isAccent := character >= 0x0300 && character <= 0x036F
		if isAccent || unicode.Is(unicode.Pd, character) || strings.ContainsRune(ignoredCharacters, character) {
			return -1
		}
		return character
	}, norm.NFD.String(cases.Fold().String(text)))
	return strings.Join(strings.Fields(norm.NFC.String(latinLetterReplacer.Replace(stripped))), " ")
}

// BuildText returns the stored search text of a record. Every word in it follows a space.
func BuildText(fields ...string) string {
	return " " + NormalizeText(strings.Join(fields, " "))
}

// ParseQuery returns the substrings that a search text must all contain to match query.
func ParseQuery(query string) []string {
	if IsPhone(query) {
		// Leading zeros are a dialing prefix, which the stored spelling may not have.
		if digits := strings.TrimLeft(NormalizePhone(query), "0"); digits != "" {
			query = digits
		}
	} else if phonePattern.MatchString(query) {
		query = NormalizePhone(query)
	}
	terms := strings.Fields(NormalizeText(query))
	for index, term := range terms {
		if utf8.RuneCountInString(term) < minSubstringLength && !unspacedScriptPattern.MatchString(term) {
			terms[index] = " " + term
		}
	}
	return terms
}
