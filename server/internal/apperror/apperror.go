// Package apperror defines the errors that services report to their callers.
package apperror

import (
	"errors"
	"fmt"
)

// Error is an expected failure. Detail is logged, so it holds IDs and limits but no personal data.
type Error struct {
	Code   Code
	Detail string
	Fields []FieldError
	// TakenDates is set with SeriesDatesTaken.
	TakenDates []string
}

// FieldError names an invalid input field by its JSON path.
type FieldError struct {
	Field string
	Code  FieldCode
	// Limit is the bound that the value violates, if there is one.
	Limit *int
}

func (e FieldError) String() string {
	if e.Limit != nil {
		return fmt.Sprintf("%s: %s (limit %d)", e.Field, e.Code, *e.Limit)
	}
	return fmt.Sprintf("%s: %s", e.Field, e.Code)
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// New returns an Error with a formatted Detail.
func New(code Code, format string, args ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, args...)}
}

// NewField returns a ValidationFailed error for one field.
func NewField(field string, code FieldCode, format string, args ...any) *Error {
	err := New(ValidationFailed, format, args...)
	err.Fields = []FieldError{{Field: field, Code: code}}
	return err
}

// NewLimit returns a ValidationFailed error for a field whose value or size violates limit.
func NewLimit(field string, code FieldCode, actual, limit int) *Error {
	err := NewField(field, code, "%s: %d violates the limit %d", field, actual, limit)
	err.Fields[0].Limit = &limit
	return err
}

// HasCode reports whether err is an Error with the given code.
func HasCode(err error, code Code) bool {
	appErr, ok := errors.AsType[*Error](err)
	return ok && appErr.Code == code
}
