package memory

import (
	"errors"
	"maps"
	"slices"

	"github.com/samber/lo"

	"foyer/server/internal/apperror"
	"foyer/server/internal/record"
)

var (
	errNotFound        = apperror.New(apperror.NotFound, "record does not exist")
	errDuplicateOrigin = errors.New("a record with this creator and idempotency key exists")
)

// table holds rows by primary key, with a unique index on their origin. The zero value is empty.
type table[Row any] struct {
	rows         map[string]Row
	keysByOrigin map[originValue]string
}

// originValue is a record.Origin that compares by value.
type originValue struct {
	createdBy, idempotencyKey string
}

func toOriginValue(origin record.Origin) originValue {
	return originValue{origin.CreatedBy, lo.FromPtr(origin.IdempotencyKey)}
}

func (t *table[Row]) getRow(key string) (Row, error) {
	row, exists := t.rows[key]
	if !exists {
		return row, errNotFound
	}
	return row, nil
}

func (t *table[Row]) getRowByOrigin(origin record.Origin) (Row, error) {
	return t.getRow(t.keysByOrigin[toOriginValue(origin)])
}

// listRows returns all rows in key order.
func (t *table[Row]) listRows() []Row {
	return lo.Map(slices.Sorted(maps.Keys(t.rows)), func(key string, _ int) Row { return t.rows[key] })
}

// filterRows returns the matching rows in key order.
func (t *table[Row]) filterRows(isMatch func(Row) bool) []Row {
	return lo.Filter(t.listRows(), func(row Row, _ int) bool { return isMatch(row) })
}

func (t *table[Row]) countRows(isMatch func(Row) bool) int {
	return lo.CountBy(lo.Values(t.rows), isMatch)
}

// checkOrigin returns errDuplicateOrigin if setRowWithOrigin has indexed origin.
func (t *table[Row]) checkOrigin(origin record.Origin) error {
	if lo.HasKey(t.keysByOrigin, toOriginValue(origin)) {
		return errDuplicateOrigin
	}
	return nil
}

// setRowWithOrigin stores row, and indexes origin if it has an idempotency key.
func (t *table[Row]) setRowWithOrigin(key string, row Row, origin record.Origin) {
	t.setRow(key, row)
	if origin.IdempotencyKey != nil {
		t.keysByOrigin[toOriginValue(origin)] = key
	}
}

func (t *table[Row]) setRow(key string, row Row) {
	if t.rows == nil {
		t.rows, t.keysByOrigin = map[string]Row{}, map[originValue]string{}
	}
	t.rows[key] = row
}

func (t *table[Row]) deleteRows(isMatch func(Row) bool) {
	maps.DeleteFunc(t.rows, func(_ string, row Row) bool { return isMatch(row) })
}
