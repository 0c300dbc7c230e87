package system_test

import (
	"net/http"
	"os"
	"os/exec"
	"regexp"
	"sync"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"foyer/server/test/harness"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

var listenAddressPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

// serverProcess is a running `foyer serve`.
type serverProcess struct {
	// client has no token.
	client      harness.Client
	command     *exec.Cmd
	waitForExit func() error
}

// startServer returns once the server is listening.
func (i installation) startServer() serverProcess {
	i.t.Helper()
	logFile, err := os.CreateTemp(i.directory, "*.log")
	require.NoError(i.t, err)
	defer logFile.Close()
	readLog := func() string { return string(lo.Must(os.ReadFile(logFile.Name()))) }

	command := i.buildCommand("serve")
	command.Stderr = logFile
	require.NoError(i.t, command.Start())
	waitForExit := sync.OnceValue(command.Wait)
	i.t.Cleanup(func() {
		_ = waitForExit()
		if i.t.Failed() {
			i.t.Log(readLog())
		}
	})

	require.Eventually(i.t, func() bool { return listenAddressPattern.MatchString(readLog()) }, waitTimeout, pollInterval, "server is not listening")
	baseURL := "http://" + listenAddressPattern.FindStringSubmatch(readLog())[1]
	client := harness.Client{T: i.t, BaseURL: baseURL, HTTP: &http.Client{Transport: &http.Transport{}}}
	return serverProcess{client: client, command: command, waitForExit: waitForExit}
}

func (p serverProcess) signInHR() harness.Client {
	return p.client.SignIn(hrEmail, harness.Password)
}

// stopWithSignal waits for the process to end, and returns an error unless its exit code is 0.
func (p serverProcess) stopWithSignal(signal os.Signal) error {
	require.NoError(p.client.T, p.command.Process.Signal(signal))
	return p.waitForExit()
}
