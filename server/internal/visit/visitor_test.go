package visit_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"foyer/server/internal/visit"
	"foyer/server/test/property"
)

func TestMaskIDNumber(t *testing.T) {
	for idNumber, expected := range map[string]string{
		"X0004821":      "••••4821",
		"QQ 12 34 56 C": "••••456C",
		"第一二三四五号":       "••••三四五号",
		"42":            "••••42",
	} {
		assert.Equal(t, expected, visit.MaskIDNumber(idNumber))
	}
}

func TestMaskIDNumber_DependsOnlyOnLastFourCharacters(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		prefix, suffix := rapid.String().Draw(t, "prefix"), rapid.StringMatching(`[\pL\pN]{4}`).Draw(t, "suffix")

		assert.Equal(t, "••••"+suffix, visit.MaskIDNumber(prefix+suffix))
	})
}

func TestGetPhoneSuffix(t *testing.T) {
	for phone, expected := range map[string]string{"+44 7700 900123": "00900123", "07700-900123": "00900123", "555 0199": "5550199", "": ""} {
		assert.Equal(t, expected, visit.GetPhoneSuffix(phone))
	}
}
