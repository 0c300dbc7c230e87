// Package validation trims and checks input structs by the tags that the API contract generates.
package validation

import (
	"context"
	"errors"
	"fmt"
	"reflect"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/go-playground/mold/v4/modifiers"
	"github.com/go-playground/validator/v10"
	"github.com/samber/lo"

	"foyer/server/internal/apperror"
	"foyer/server/internal/officetime"
	"foyer/server/internal/search"
)

var (
	trimmer         = modifiers.New()
	structValidator = newValidator()
)

var customRules = map[string]func(value, parameter string) bool{
	// PostgreSQL stores neither invalid UTF-8 nor NUL.
	"text":     func(value, _ string) bool { return utf8.ValidString(value) && !strings.ContainsRune(value, 0) },
	"phone":    func(value, _ string) bool { return search.IsPhone(value) },
	"daykey":   func(value, _ string) bool { return officetime.Date(value).IsValid() },
	"maxbytes": func(value, limit string) bool { return len(value) <= lo.Must(strconv.Atoi(limit)) },
}

var codesByTag = map[string]apperror.FieldCode{
	"required": apperror.Required,
	"min":      apperror.TooShort,
	"max":      apperror.TooLong,
	"maxbytes": apperror.TooLong,
	"gte":      apperror.TooSmall,
	"lte":      apperror.TooLarge,
	"email":    apperror.InvalidEmail,
	"phone":    apperror.InvalidPhone,
}

// CheckStruct trims the struct that input points to and returns apperror.ValidationFailed with
// every invalid field.
func CheckStruct(ctx context.Context, input any) error {
	if err := trimmer.Struct(ctx, input); err != nil {
		return fmt.Errorf("trim %T: %w", input, err)
	}
	err := structValidator.StructCtx(ctx, input)
	violations, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	fields := lo.Map(violations, func(violation validator.FieldError, _ int) apperror.FieldError { return toFieldError(violation) })
	descriptions := lo.Map(fields, func(field apperror.FieldError, _ int) string { return field.String() })
	return &apperror.Error{Code: apperror.ValidationFailed, Detail: strings.Join(descriptions, ", "), Fields: fields}
}

func newValidator() *validator.Validate {
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	for tag, isValid := range customRules {
		lo.Must0(validate.RegisterValidation(tag, func(field validator.FieldLevel) bool {
			return isValid(field.Field().String(), field.Param())
		}))
	}
	return validate
}

func toFieldError(violation validator.FieldError) apperror.FieldError {
	// The namespace starts with the name of the struct type.
	_, path, _ := strings.Cut(violation.Namespace(), ".")
	if violation.Kind() == reflect.String && reflect.ValueOf(violation.Value()).IsZero() {
		return apperror.FieldError{Field: path, Code: apperror.Required}
	}
	field := apperror.FieldError{Field: path, Code: lo.ValueOr(codesByTag, violation.Tag(), apperror.Invalid)}
	if violation.Kind() == reflect.Slice {
		field.Code = apperror.TooMany
	}
	if limit, err := strconv.Atoi(violation.Param()); err == nil {
		field.Limit = &limit
	}
	return field
}
