package mail_test

import (
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// redisServer is a child process without persistence, on a socket that only one test uses.
type redisServer struct {
	t          *testing.T
	socketPath string
	command    *exec.Cmd
}

func startRedis(t *testing.T) *redisServer {
	if _, err := exec.LookPath("redis-server"); err != nil && os.Getenv("CI") == "" {
		t.Skip("redis-server is not on PATH; install Redis to run this test")
	}
	// The path of t.TempDir can exceed the length limit of a socket address.
	directory, err := os.MkdirTemp("", "foyer-redis")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })
	server := &redisServer{t: t, socketPath: filepath.Join(directory, "redis.sock")}
	server.start()
	t.Cleanup(server.stop)
	return server
}

func (s *redisServer) getURL() string {
	return "unix://" + s.socketPath
}

func (s *redisServer) start() {
	s.command = exec.Command("redis-server", "--port", "0", "--unixsocket", s.socketPath, "--save", "")
	require.NoError(s.t, s.command.Start())
	waitUntil(s.t, func() bool {
		connection, err := net.Dial("unix", s.socketPath)
		return err == nil && connection.Close() == nil
	})
}

// stop kills the process, which loses every task.
func (s *redisServer) stop() {
	_ = s.command.Process.Kill()
	_ = s.command.Wait()
}
