package httpapi_test

import (
	"context"
	"errors"
	"io"
	"net"
	"net/http"
	"net/netip"
	"strings"
	"testing"

	"github.com/danielgtaylor/huma/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/platform/httpapi"
)

func addOperation(server *apptest.Server, path string, handle func(context.Context) error) {
	httpapi.Register(server.API, huma.Operation{OperationID: path, Method: http.MethodGet, Path: path},
		func(ctx context.Context, _ *struct{}) (*struct{}, error) { return nil, handle(ctx) })
}

func TestEveryErrorIsJSON(t *testing.T) {
	server := apptest.NewServer(t)
	addOperation(server, "/panic", func(context.Context) error { panic("simulated panic") })
	addOperation(server, "/timeout", func(context.Context) error { return context.DeadlineExceeded })
	addOperation(server, "/nul", func(ctx context.Context) error {
		_, err := server.Pool.Exec(ctx, "SELECT $1::text", "\x00")
		return err
	})
	guest := server.NewGuest()

	guest.Get("/unknown").RequireError(http.StatusNotFound, "not_found")
	guest.Delete("/healthz").RequireError(http.StatusMethodNotAllowed, "method_not_allowed")
	guest.Get("/panic").RequireError(http.StatusInternalServerError, "internal")
	guest.Get("/timeout").RequireError(http.StatusServiceUnavailable, "timeout")
	guest.Get("/nul").RequireError(http.StatusBadRequest, "invalid_request")
	guest.Post("/auth/request-code", strings.NewReader("{")).RequireError(http.StatusBadRequest, "invalid_request")
	guest.Post("/auth/request-code", apptest.JSON{"email": strings.Repeat("a", 1<<20)}).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestCauseOfInternalErrorIsLoggedNotSent(t *testing.T) {
	server := apptest.NewServer(t)
	addOperation(server, "/failure", func(context.Context) error { return errors.New("simulated failure") })

	response := server.NewGuest().Get("/failure")

	assert.JSONEq(t, `{"error": "internal server error", "code": "internal"}`, string(response.Body))
	assert.Contains(t, server.ReadLogs(), "simulated failure")
}

func TestLostDatabaseConnectionIsReportedAsUnavailable(t *testing.T) {
	server := apptest.NewServer(t)
	addOperation(server, "/disconnection", func(ctx context.Context) error {
		_, err := server.Pool.Exec(ctx, "SELECT pg_terminate_backend(pg_backend_pid())")
		return err
	})

	server.NewGuest().Get("/disconnection").RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestForwardedAddressCountsOnlyFromTrustedProxy(t *testing.T) {
	for trustedProxy, expectedStatus := range map[string]int{"127.0.0.0/8": http.StatusNoContent, "10.0.0.0/8": http.StatusTooManyRequests} {
		guest := apptest.NewServer(t, func(dependencies *app.Dependencies) {
			dependencies.Config.IPRequestsPerMinute = 1
			dependencies.Config.TrustedProxies = []netip.Prefix{netip.MustParsePrefix(trustedProxy)}
		}).NewGuest()
		guest.WithHeader("X-Forwarded-For", "192.0.2.1").Get("/healthz").RequireStatus(http.StatusNoContent)

		guest.WithHeader("X-Forwarded-For", "192.0.2.2").Get("/healthz").RequireStatus(expectedStatus)
	}
}

func TestOnlyReadinessFailsWithoutDatabase(t *testing.T) {
	server := apptest.NewServer(t)
	server.NewGuest().Get("/readyz").RequireStatus(http.StatusNoContent)

	server.Pool.Close()

	server.NewGuest().Get("/readyz").RequireError(http.StatusServiceUnavailable, "unavailable")
	server.NewGuest().Get("/healthz").RequireStatus(http.StatusNoContent)
}

func TestShutdownCompletesRequestInProgress(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, stopServer := context.WithCancel(t.Context())
	defer stopServer()
	observed := observedListener{Listener: listener, closed: make(chan struct{})}
	serveResult := make(chan error)
	go func() {
		serveResult <- httpapi.Serve(ctx, observed, http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
			stopServer()
			<-observed.closed
			httpapi.WriteJSON(w, http.StatusOK, "complete")
		}))
	}()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	assert.Contains(t, string(body), "complete")
	assert.NoError(t, <-serveResult)
}

type observedListener struct {
	net.Listener
	closed chan struct{}
}

func (listener observedListener) Close() error {
	close(listener.closed)
	return listener.Listener.Close()
}
