//go:build faults

package faults_test

import (
	"crypto/rand"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// postgresInstance is a PostgreSQL server with a temporary data directory and a random password.
type postgresInstance struct {
	url string

	t               *testing.T
	binaryDirectory string
	dataDirectory   string
	process         *process
	isRunning       bool
}

func startPostgres(t *testing.T) *postgresInstance {
	// The postgres user cannot enter the parent of t.TempDir().
	directory, err := os.MkdirTemp("", "iao-faults-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })
	password, passwordFile, port := rand.Text(), filepath.Join(directory, "password"), findFreePort(t)
	require.NoError(t, os.WriteFile(passwordFile, []byte(password), 0o600))
	if isRoot() {
		runCommand(t, exec.Command("chown", "-R", "postgres", directory))
	}

	instance := &postgresInstance{
		url:             "postgres://postgres:" + password + "@127.0.0.1:" + port + "/postgres?sslmode=disable",
		t:               t,
		binaryDirectory: runCommand(t, exec.Command("pg_config", "--bindir")),
		dataDirectory:   filepath.Join(directory, "data"),
	}
	instance.runProgram("initdb", "--username=postgres", "--auth=scram-sha-256", "--pwfile="+passwordFile, "--encoding=UTF8", "--locale=C.UTF-8", "--no-sync")
	// A crash of PostgreSQL, unlike one of the machine, loses nothing without fsync.
	instance.process = startProcess(t, nil, instance.buildArguments("postgres",
		"-h", "127.0.0.1", "-p", port, "-c", "unix_socket_directories=", "-c", "fsync=off")...)
	instance.waitUntilReady()
	t.Cleanup(instance.crash)
	return instance
}

// crash stops the server without a checkpoint, so that its next start replays the write-ahead log.
func (instance *postgresInstance) crash() {
	if instance.isRunning {
		instance.runProgram("pg_ctl", "stop", "--mode=immediate")
		instance.process.waitForExit()
		instance.isRunning = false
	}
}

func (instance *postgresInstance) restart() {
	instance.process.start()
	instance.waitUntilReady()
}

func (instance *postgresInstance) waitUntilReady() {
	ctx := instance.t.Context()
	waitUntil(instance.t, "PostgreSQL accepts connections", func() bool {
		connection, err := pgx.Connect(ctx, instance.url)
		return err == nil && connection.Close(ctx) == nil
	})
	instance.isRunning = true
}

func (instance *postgresInstance) runProgram(name string, options ...string) {
	arguments := instance.buildArguments(name, options...)
	command := exec.Command(arguments[0], arguments[1:]...)
	command.Dir = os.TempDir()
	runCommand(instance.t, command)
}

func (instance *postgresInstance) buildArguments(name string, options ...string) []string {
	arguments := append([]string{filepath.Join(instance.binaryDirectory, name), "-D", instance.dataDirectory}, options...)
	// PostgreSQL refuses to run as root.
	if isRoot() {
		return append([]string{"runuser", "-u", "postgres", "--"}, arguments...)
	}
	return arguments
}

func isRoot() bool {
	return os.Geteuid() == 0
}
