package jobs_test

import (
	"context"
	"errors"
	"io"
	"net"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/platform/jobs"
)

const testJob = jobs.Kind[string]("test:record")

func enqueueJob(t *testing.T, server *apptest.Server, payload string) {
	t.Helper()
	require.NoError(t, pgx.BeginFunc(t.Context(), server.Pool, func(tx pgx.Tx) error { return testJob.Enqueue(t.Context(), tx, payload) }))
}

func recordPayloads(server *apptest.Server) chan string {
	payloads := make(chan string, 10)
	testJob.Handle(server.Jobs, func(_ context.Context, payload string) error {
		payloads <- payload
		return nil
	})
	return payloads
}

// startWorkers runs workers until the test ends, then deletes their queue from Redis.
func startWorkers(t *testing.T, server *apptest.Server, redisURL string, workerCount int) {
	t.Helper()
	var group sync.WaitGroup
	for range workerCount {
		group.Go(func() {
			assert.NoError(t, server.Jobs.RunWorker(t.Context(), redisURL, server.Logger, prometheus.NewRegistry()))
		})
	}
	t.Cleanup(func() {
		group.Wait()
		redisOptions, err := asynq.ParseRedisURI(server.Config.RedisURL)
		require.NoError(t, err)
		inspector := asynq.NewInspector(redisOptions)
		defer inspector.Close()
		assert.NoError(t, inspector.DeleteQueue(server.Pool.Config().ConnConfig.Database, true))
	})
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, time.Minute, 50*time.Millisecond)
}

// startRedisProxy returns the URL of a proxy to Redis that drops each connection while isUp is false.
func startRedisProxy(t *testing.T, redisURL string, isUp *atomic.Bool) string {
	t.Helper()
	proxyURL, err := url.Parse(redisURL)
	require.NoError(t, err)
	redisAddress := proxyURL.Host
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go forwardConnection(client, redisAddress, isUp.Load())
		}
	}()
	proxyURL.Host = listener.Addr().String()
	return proxyURL.String()
}

func forwardConnection(client net.Conn, address string, isUp bool) {
	defer client.Close()
	if !isUp {
		return
	}
	upstream, err := net.Dial("tcp", address)
	if err != nil {
		return
	}
	defer upstream.Close()
	go func() { _, _ = io.Copy(client, upstream) }()
	_, _ = io.Copy(upstream, client)
}

func TestRolledBackTransactionLeavesNoJob(t *testing.T) {
	server := apptest.NewServer(t)
	payloads := recordPayloads(server)
	tx, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	require.NoError(t, testJob.Enqueue(t.Context(), tx, "first"))

	require.NoError(t, tx.Rollback(t.Context()))
	server.DrainJobs()

	assert.Empty(t, payloads)
}

func TestFailedJobStaysInOutbox(t *testing.T) {
	server := apptest.NewServer(t)
	testJob.Handle(server.Jobs, func(context.Context, string) error { return errors.New("simulated failure") })
	enqueueJob(t, server, "first")

	require.ErrorContains(t, server.Jobs.Drain(t.Context()), "simulated failure")

	assert.Equal(t, 1, server.CountRows("job_outbox"))
}

func TestWorkerRunsJobThroughRedis(t *testing.T) {
	server := apptest.NewServer(t)
	payloads := recordPayloads(server)
	enqueueJob(t, server, "first")

	startWorkers(t, server, server.Config.RedisURL, 1)

	waitUntil(t, func() bool { return server.CountRows("job_outbox") == 0 })
	assert.Equal(t, "first", <-payloads)
}

func TestOneOfSeveralWorkersRunsPeriodicJob(t *testing.T) {
	server := apptest.NewServer(t)
	var runCount atomic.Int32
	server.Jobs.HandlePeriodic("test:count", time.Hour, func(context.Context) error {
		runCount.Add(1)
		return nil
	})

	startWorkers(t, server, server.Config.RedisURL, 3)

	waitUntil(t, func() bool { return runCount.Load() > 0 && server.CountRows("job_outbox") == 0 })
	assert.EqualValues(t, 1, runCount.Load())
}

func TestRequestSucceedsWithoutRedisAndItsJobRunsLater(t *testing.T) {
	server := apptest.NewServer(t)
	var isRedisUp atomic.Bool
	startWorkers(t, server, startRedisProxy(t, server.Config.RedisURL, &isRedisUp), 1)

	server.SignInMember().Delete("/me").RequireStatus(http.StatusNoContent)
	waitUntil(t, func() bool { return strings.Contains(server.ReadLogs(), "job relay failed") })
	require.Equal(t, 1, server.CountRows("users"))
	isRedisUp.Store(true)

	waitUntil(t, func() bool { return server.CountRows("users") == 0 && server.CountRows("job_outbox") == 0 })
}
