package contract_test

import (
	"regexp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"foyer/server/internal/record"
	"foyer/server/test/harness"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

type operation struct {
	method, pathTemplate string
}

// listOperations returns the contract's operations that have one of the x-access levels.
func listOperations(t *testing.T, levels ...any) []operation {
	var operations []operation
	for pathTemplate, item := range harness.LoadContract().Paths.Map() {
		for method, definition := range item.Operations() {
			if slices.Contains(levels, definition.Extensions["x-access"]) {
				operations = append(operations, operation{method, pathTemplate})
			}
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

// buildPath sets the operation's path parameter, if it has one, to value.
func (o operation) buildPath(value string) string {
	return pathParameterPattern.ReplaceAllString(o.pathTemplate, value)
}

func (o operation) sendEmptyRequest(client harness.Client) harness.Response {
	return client.SendJSON(o.method, o.buildPath(record.NewID()), nil)
}

func (o operation) getDefinition() *openapi3.Operation {
	return harness.LoadContract().Paths.Value(o.pathTemplate).GetOperation(o.method)
}

func (o operation) listQueryParameters() []string {
	return lo.FilterMap(o.getDefinition().Parameters, func(parameter *openapi3.ParameterRef, _ int) (string, bool) {
		return parameter.Value.Name, parameter.Value.In == openapi3.ParameterInQuery
	})
}

// listBodyFields returns nil unless the operation has a JSON body.
func (o operation) listBodyFields() []string {
	body := o.getDefinition().RequestBody
	if body == nil || body.Value.GetMediaType("application/json") == nil {
		return nil
	}
	return lo.Keys(body.Value.GetMediaType("application/json").Schema.Value.Properties)
}
