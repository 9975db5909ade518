//go:build faults

package faults_test

import (
	"bytes"
	"errors"
	"math/rand/v2"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// waitTimeout is reached only by a failing test, so it is sized for a loaded machine.
	waitTimeout  = 90 * time.Second
	pollInterval = 50 * time.Millisecond
	// The ports are below the ephemeral range, so no outgoing connection takes one during a restart.
	minPort, maxPort = 20_000, 32_000
	logTailBytes     = 4000
)

// process is a child process that can be killed and started again.
type process struct {
	t           *testing.T
	arguments   []string
	environment []string
	logFile     *os.File
	command     *exec.Cmd
}

// startProcess runs arguments with only the given environment, until the test ends.
func startProcess(t *testing.T, environment []string, arguments ...string) *process {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "output.log"))
	require.NoError(t, err)
	child := &process{t: t, arguments: arguments, environment: append([]string{"LC_ALL=C"}, environment...), logFile: logFile}
	child.start()
	t.Cleanup(func() {
		child.kill()
		require.NoError(t, logFile.Close())
		if t.Failed() {
			child.printLogTail()
		}
	})
	return child
}

func (child *process) start() {
	child.command = exec.Command(child.arguments[0], child.arguments[1:]...)
	child.command.Dir = os.TempDir()
	child.command.Env = child.environment
	child.command.Stdout, child.command.Stderr = child.logFile, child.logFile
	require.NoError(child.t, child.command.Start())
}

// kill sends SIGKILL and waits for the exit. It does nothing to a process that was waited for.
func (child *process) kill() {
	if err := child.command.Process.Kill(); !errors.Is(err, os.ErrProcessDone) {
		require.NoError(child.t, err)
		child.waitForExit()
	}
}

func (child *process) waitForExit() {
	_, err := child.command.Process.Wait()
	require.NoError(child.t, err)
}

func (child *process) printLogTail() {
	output, err := os.ReadFile(child.logFile.Name())
	require.NoError(child.t, err)
	var lines []byte
	for line := range bytes.Lines(output) {
		if !bytes.Contains(line, []byte(`"level":"INFO"`)) {
			lines = append(lines, line...)
		}
	}
	child.t.Logf("%v:\n%s", child.arguments, lines[max(0, len(lines)-logTailBytes):])
}

// runCommand fails the test unless the command succeeds, and returns its output.
func runCommand(t *testing.T, command *exec.Cmd) string {
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s: %s", command, output)
	return string(bytes.TrimSpace(output))
}

// findFreePort returns a loopback port that nothing listens on.
func findFreePort(t *testing.T) string {
	var port string
	waitUntil(t, "a port is free", func() bool {
		port = strconv.Itoa(minPort + rand.IntN(maxPort-minPort))
		listener, err := net.Listen("tcp", "127.0.0.1:"+port)
		return err == nil && listener.Close() == nil
	})
	return port
}

func waitUntil(t *testing.T, description string, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isMet(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out after %s waiting until %s", waitTimeout, description)
	}
}
