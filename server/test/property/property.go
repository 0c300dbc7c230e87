// Package property runs rapid property tests with a fixed seed. The flag -rapid.seed selects another.
package property

import (
	"flag"
	"testing"

	"github.com/samber/lo"
	"pgregory.net/rapid"
)

func init() {
	lo.Must0(flag.Set("rapid.seed", "1"))
	// The seed reproduces a failure, so rapid need not write one to testdata.
	lo.Must0(flag.Set("rapid.nofailfile", "true"))
}

// Check fails the test if rapid finds an input for which checkProperty fails.
func Check(t *testing.T, checkProperty func(*rapid.T)) {
	t.Helper()
	rapid.Check(t, checkProperty)
}
