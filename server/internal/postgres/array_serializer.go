package postgres

import (
	"context"
	"database/sql/driver"
	"fmt"
	"reflect"

	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm/schema"
)

func init() {
	schema.RegisterSerializer("array", arraySerializer{})
}

// arraySerializer stores a []string field tagged serializer:array as a PostgreSQL array.
type arraySerializer struct{}

func (arraySerializer) Scan(ctx context.Context, field *schema.Field, row reflect.Value, databaseValue any) error {
	var values pq.StringArray
	if err := values.Scan(databaseValue); err != nil {
		return err
	}
	field.ReflectValueOf(ctx, row).Set(reflect.ValueOf([]string(values)))
	return nil
}

func (arraySerializer) Value(_ context.Context, field *schema.Field, _ reflect.Value, fieldValue any) (any, error) {
	values, ok := fieldValue.([]string)
	if !ok {
		return nil, fmt.Errorf("field %s has type %T, expected []string", field.Name, fieldValue)
	}
	return formatArray(values), nil
}

// formatArray returns values as an array literal, which is {} and not NULL for a nil slice. pgx sends
// a string as it is, but would parse and encode the value of a pq.StringArray again.
func formatArray(values []string) driver.Value {
	return lo.Must(append(pq.StringArray{}, values...).Value())
}
