package validation_test

import (
	"context"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"foyer/server/api"
	"foyer/server/internal/apperror"
	"foyer/server/internal/validation"
	"foyer/server/test/property"
)

func listFieldErrors(t require.TestingT, input any) []apperror.FieldError {
	err := validation.CheckStruct(context.Background(), input)
	if err == nil {
		return nil
	}
	var validationErr *apperror.Error
	require.ErrorAs(t, err, &validationErr)
	return validationErr.Fields
}

func TestCheckStruct_MapsRuleToFieldError(t *testing.T) {
	for expected, input := range map[string]any{
		"[name: required]":                    &api.UpdateRoomRequest{Name: new(" ")},
		"[text: required]":                    &api.SetVisitorNoticeRequest{},
		"[name: invalid]":                     &api.UpdateRoomRequest{Name: new("a\x00b")},
		"[label: invalid]":                    &api.CreatePurposeRequest{Label: "\xff"},
		"[capacity: too_small (limit 1)]":     &api.UpdateRoomRequest{Capacity: new(0)},
		"[capacity: too_large (limit 500)]":   &api.UpdateRoomRequest{Capacity: new(501)},
		"[newPassword: too_short (limit 10)]": &api.ChangePasswordRequest{CurrentPassword: "x", NewPassword: "short"},
		"[newPassword: too_long (limit 72)]":  &api.ChangePasswordRequest{CurrentPassword: "x", NewPassword: strings.Repeat("é", 37)},
		"[email: invalid_email]":              &api.UpdateVisitorRequest{Email: new("ada@pike.example\r\nBcc: ben@pike.example")},
		"[phone: invalid_phone]":              &api.UpdateVisitorRequest{Phone: new("12")},
		"[date: invalid]":                     &api.UpdateBookingRequest{Date: new("2027-02-29")},
		"[memberIds: too_many (limit 500)]":   &api.UpdateBookingRequest{MemberIds: new(make([]string, 501))},
		"[guests[1].name: required]":          &api.UpdateBookingRequest{Guests: &[]api.GuestInput{{Name: "Ada"}, {}}},
	} {
		assert.Equal(t, expected, fmt.Sprint(listFieldErrors(t, input)))
	}
}

func TestCheckStruct_ReportsEveryInvalidField(t *testing.T) {
	expected := []apperror.FieldError{{Field: "email", Code: apperror.Required}, {Field: "password", Code: apperror.Required}}

	assert.Equal(t, expected, listFieldErrors(t, &api.LoginRequest{}))
}

func TestCheckStruct_TrimsTextButNotPassword(t *testing.T) {
	input := api.LoginRequest{Email: "\u00a0ada@pike.example\n", Password: " secret "}

	require.Empty(t, listFieldErrors(t, &input))

	assert.Equal(t, api.LoginRequest{Email: "ada@pike.example", Password: " secret "}, input)
}

func TestCheckStruct_KeepsAbsentFieldsNil(t *testing.T) {
	var input api.UpdateBookingRequest

	require.Empty(t, listFieldErrors(t, &input))

	assert.Zero(t, input)
}

func TestCheckStruct_ErrorOmitsFieldValue(t *testing.T) {
	err := validation.CheckStruct(t.Context(), &api.UpdateVisitorRequest{IDNumber: new("X0004821\x00")})

	assert.EqualError(t, err, "validation_failed: idNumber: invalid")
}

func TestCheckStruct_CountsCharactersInAnyScript(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		characterCount := rapid.IntRange(198, 202).Draw(t, "characterCount")
		label := strings.Repeat(rapid.StringMatching(`\pL`).Draw(t, "letter"), characterCount)

		fieldErrors := listFieldErrors(t, &api.CreatePurposeRequest{Label: label})

		assert.Equal(t, characterCount > 200, len(fieldErrors) > 0)
	})
}
