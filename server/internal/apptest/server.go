// Package apptest runs the whole server for a test, over HTTP and on a database of its own.
package apptest

import (
	"bytes"
	"context"
	"crypto/rand"
	"io"
	"log/slog"
	"net/http/httptest"
	"regexp"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/spf13/cobra"
	"github.com/stretchr/testify/require"

	"islamicallone/server/dev"
	"islamicallone/server/internal/app"
	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/cli"
	"islamicallone/server/internal/platform/database"
	"islamicallone/server/internal/platform/language"
)

// poolSize is small, so that packages tested in parallel stay under PostgreSQL's default of 100 connections.
const poolSize = 6

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Server is a running app.
type Server struct {
	*app.App
	URL string
	// Mailbox holds the messages that the app has sent.
	Mailbox *dev.Mailer

	t           testing.TB
	httpServer  *httptest.Server
	clockOffset atomic.Int64
	logs        logBuffer
}

// Option changes the dependencies before the app is wired.
type Option func(*app.Dependencies)

// NewServer starts a server with an empty database and media directory. Jobs run only on DrainJobs.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	settings, err := dev.LoadConfig()
	require.NoError(t, err)
	settings.DatabaseURL = createDatabase(t, settings.DatabaseURL)
	settings.MediaDirectory = t.TempDir()
	pool, err := database.Connect(t.Context(), settings.DatabaseURL, poolSize)
	require.NoError(t, err)
	t.Cleanup(pool.Close)

	server := &Server{t: t, Mailbox: dev.NewMailer(io.Discard)}
	dependencies := app.Dependencies{
		Config: settings,
		Pool:   pool,
		Logger: slog.New(slog.NewTextHandler(&server.logs, nil)),
		Mailer: server.Mailbox,
		Now:    func() time.Time { return time.Now().Add(time.Duration(server.clockOffset.Load())) },
	}
	for _, option := range options {
		option(&dependencies)
	}
	server.App = app.New(dependencies)
	server.httpServer = httptest.NewServer(server.Router)
	server.URL = server.httpServer.URL
	t.Cleanup(func() {
		server.httpServer.Close()
		server.printErrorLogs()
	})
	return server
}

// AdvanceClock moves the app's Now forward. It does not move now() in PostgreSQL.
func (server *Server) AdvanceClock(duration time.Duration) {
	server.clockOffset.Add(int64(duration))
}

// NewGuest returns a client without a session.
func (server *Server) NewGuest() *Client {
	return &Client{server: server}
}

// SignIn returns a client with a session of the address's account, which it creates if needed.
func (server *Server) SignIn(email string) *Client {
	server.t.Helper()
	user, err := server.Auth.EnsureUser(server.t.Context(), email, language.English)
	require.NoError(server.t, err)
	return server.newSessionClient(user)
}

// SignInMember returns a client with the session of a new member.
func (server *Server) SignInMember() *Client {
	server.t.Helper()
	return server.SignIn(generateEmail())
}

// SignInOperator returns a client with the session of a new operator.
func (server *Server) SignInOperator() *Client {
	server.t.Helper()
	user, err := server.Auth.EnsureOperator(server.t.Context(), generateEmail())
	require.NoError(server.t, err)
	return server.newSessionClient(user)
}

// ReadCode returns the code in the latest email to the address.
func (server *Server) ReadCode(email string) string {
	server.t.Helper()
	messages := server.Mailbox.ListMessages(email)
	require.NotEmpty(server.t, messages, "no email was sent to %s", email)
	return codePattern.FindString(messages[len(messages)-1].Body)
}

// DrainJobs runs every pending job, and fails the test if one fails.
func (server *Server) DrainJobs() {
	server.t.Helper()
	require.NoError(server.t, server.Jobs.Drain(server.t.Context()))
}

// RunPeriodicJob runs the periodic job of the kind, then the jobs that it enqueued.
func (server *Server) RunPeriodicJob(kind string) {
	server.t.Helper()
	require.NoError(server.t, server.Jobs.RunPeriodic(server.t.Context(), kind))
	server.DrainJobs()
}

// CountRows returns the number of rows in the FROM clause, such as "users WHERE id = $1".
func (server *Server) CountRows(fromClause string, arguments ...any) int {
	server.t.Helper()
	var rowCount int
	require.NoError(server.t, server.Pool.QueryRow(server.t.Context(), "SELECT count(*) FROM "+fromClause, arguments...).Scan(&rowCount))
	return rowCount
}

// RunCommand runs a command of the binary, such as "import-mosques", on the server's database and returns its output.
func (server *Server) RunCommand(args ...string) (string, error) {
	root := &cobra.Command{SilenceUsage: true, SilenceErrors: true}
	cli.AddCommands(root, func(ctx context.Context) (*app.App, error) {
		// The command closes its pool.
		pool, err := database.Connect(ctx, server.Config.DatabaseURL, poolSize)
		if err != nil {
			return nil, err
		}
		dependencies := server.Dependencies
		dependencies.Pool = pool
		return app.New(dependencies), nil
	})
	var output strings.Builder
	root.SetOut(&output)
	root.SetErr(&output)
	root.SetArgs(args)
	err := root.ExecuteContext(server.t.Context())
	return output.String(), err
}

// ListOperations returns the operations of openapi.json, in no fixed order.
func (server *Server) ListOperations() []*huma.Operation {
	var operations []*huma.Operation
	for _, item := range server.API.OpenAPI().Paths {
		operations = append(operations, item.Get, item.Post, item.Put, item.Patch, item.Delete)
	}
	return slices.DeleteFunc(operations, func(operation *huma.Operation) bool { return operation == nil })
}

// ReadLogs returns what the app has logged.
func (server *Server) ReadLogs() string {
	server.logs.mutex.Lock()
	defer server.logs.mutex.Unlock()
	return server.logs.buffer.String()
}

func (server *Server) newSessionClient(user auth.User) *Client {
	server.t.Helper()
	token, err := server.Auth.CreateSession(server.t.Context(), user.ID)
	require.NoError(server.t, err)
	return &Client{server: server, User: user, Token: token}
}

// printErrorLogs shows the cause of each 5xx in the output of a failed test.
func (server *Server) printErrorLogs() {
	for line := range strings.Lines(server.ReadLogs()) {
		if strings.Contains(line, "level=ERROR") {
			server.t.Log(line)
		}
	}
}

func generateEmail() string {
	return strings.ToLower(rand.Text()) + "@example.com"
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (logs *logBuffer) Write(data []byte) (int, error) {
	logs.mutex.Lock()
	defer logs.mutex.Unlock()
	return logs.buffer.Write(data)
}
