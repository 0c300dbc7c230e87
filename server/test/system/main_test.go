// Package system_test runs the foyer binary as a child process, outside the checkout.
package system_test

import (
	"fmt"
	"os"
	"os/exec"
	"testing"

	"foyer/server/test/harness"
)

var binaryDirectory string

func TestMain(m *testing.M) {
	harness.RunSuite(func() int {
		var err error
		if binaryDirectory, err = os.MkdirTemp("", "foyer-binary-"); err != nil {
			fmt.Fprintln(os.Stderr, err)
			return 1
		}
		defer os.RemoveAll(binaryDirectory)
		if output, err := exec.Command("go", "build", "-buildvcs=false", "-o", binaryDirectory, "foyer/server/cmd/foyer").CombinedOutput(); err != nil {
			fmt.Fprintf(os.Stderr, "build foyer: %v\n%s", err, output)
			return 1
		}
		return m.Run()
	})
}
