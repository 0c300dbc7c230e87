package contract_test

import (
	"net/http"
	"regexp"
	"slices"
	"testing"

	"foyer/server/internal/record"
	"foyer/server/test/harness"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

type operation struct {
	method, path string
}

// listOperations returns the contract's operations that have one of the x-access levels.
func listOperations(t *testing.T, levels ...any) []operation {
	var operations []operation
	for path, item := range harness.LoadContract().Paths.Map() {
		for method, definition := range item.Operations() {
			if slices.Contains(levels, definition.Extensions["x-access"]) {
				operations = append(operations, operation{method, pathParameterPattern.ReplaceAllString(path, record.NewID())})
			}
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

func TestAccess_NonPublicOperationsRequireToken(t *testing.T) {
	anonymous := startOffice(t).NewClient()

	for _, operation := range listOperations(t, "session", "user", "hr") {
		assert.Equal(t, http.StatusUnauthorized, anonymous.SendJSON(operation.method, operation.path, nil).Status, operation)
	}
}

func TestAccess_HROperationsRejectEmployee(t *testing.T) {
	employee := startOffice(t).Employee

	for _, operation := range listOperations(t, "hr") {
		assert.Equal(t, http.StatusForbidden, employee.SendJSON(operation.method, operation.path, nil).Status, operation)
	}
}
