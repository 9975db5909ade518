//go:build faults

package faults_test

import (
	"crypto/rand"
	"fmt"
	"net/http"
	"os/exec"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"islamicallone/server/dev"
	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/database"
)

const (
	replicaCount = 2
	poolSize     = 8
	// stallTimeout is how long the outbox may keep its size before its jobs are taken to wait for a timer.
	stallTimeout = 3 * time.Second
)

// cluster is a deployment of the production binary. The test starts every part of it.
type cluster struct {
	postgres *postgresInstance
	redis    *redisInstance
	mailbox  *mailbox
	apis     []*process
	apiURLs  []string
	workers  []*process
	pool     *pgxpool.Pool
	// auth creates accounts and sessions without a sign-in code.
	auth *auth.Service

	t *testing.T
}

func startCluster(t *testing.T) *cluster {
	binary := filepath.Join(t.TempDir(), "server")
	runCommand(t, exec.Command("go", "build", "-o", binary, "islamicallone/server/cmd/server"))
	c := &cluster{t: t, postgres: startPostgres(t), redis: startRedis(t), mailbox: startMailbox(t)}
	var err error
	c.pool, err = database.Connect(t.Context(), c.postgres.url, poolSize)
	require.NoError(t, err)
	t.Cleanup(c.pool.Close)
	require.NoError(t, database.Migrate(t.Context(), c.pool))

	secretKey := rand.Text() + rand.Text()
	c.auth = auth.NewService(c.pool, dev.NewMailer(t.Output()), secretKey, time.Now)
	environment := slices.Concat(c.mailbox.environment, []string{
		"DATABASE_URL=" + c.postgres.url, "REDIS_URL=" + c.redis.url, "SECRET_KEY=" + secretKey, "MEDIA_DIRECTORY=" + t.TempDir(),
		"CONTACT_EMAIL=operator@example.com", "METRICS_ADDRESS=127.0.0.1:0", "IP_REQUESTS_PER_MINUTE=1000000",
	})
	for index := range replicaCount {
		address := "127.0.0.1:" + findFreePort(t)
		c.apiURLs = append(c.apiURLs, "http://"+address)
		c.apis = append(c.apis, startProcess(t, slices.Concat(environment, []string{"HTTP_ADDRESS=" + address}), binary, "serve"))
		c.workers = append(c.workers, startProcess(t, environment, binary, "worker"))
		c.waitForReadinessStatus(index, http.StatusNoContent)
	}
	return c
}

func (c *cluster) waitForReadinessStatus(apiIndex, expectedStatus int) {
	waitUntil(c.t, fmt.Sprintf("/readyz answers %d", expectedStatus), func() bool {
		response, err := httpClient.Get(c.apiURLs[apiIndex] + "/readyz")
		return err == nil && response.Body.Close() == nil && response.StatusCode == expectedStatus
	})
}

// waitUntilJobsFinish skips the timers of recovery, which take minutes. When the outbox stalls, it
// flushes Redis, which drops asynq's leases and retry delays, and moves each job's relay time 5 minutes back.
func (c *cluster) waitUntilJobsFinish() {
	previousCount, progressTime := 0, time.Now()
	waitUntil(c.t, "the outbox is empty", func() bool {
		jobCount := c.countRows("job_outbox")
		if jobCount != previousCount {
			previousCount, progressTime = jobCount, time.Now()
		} else if time.Since(progressTime) > stallTimeout {
			c.redis.flush()
			_, err := c.pool.Exec(c.t.Context(), "UPDATE job_outbox SET relay_at = relay_at - interval '5 minutes'")
			require.NoError(c.t, err)
			progressTime = time.Now()
		}
		return jobCount == 0
	})
}

func (c *cluster) countRows(fromClause string) int {
	var rowCount int
	require.NoError(c.t, c.pool.QueryRow(c.t.Context(), "SELECT count(*) FROM "+fromClause).Scan(&rowCount))
	return rowCount
}

// selectValues returns the only column of each row of query.
func selectValues[Value any](c *cluster, query string) []Value {
	rows, err := c.pool.Query(c.t.Context(), query)
	require.NoError(c.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[Value])
	require.NoError(c.t, err)
	return values
}
