//go:build faults

// Package faults_test runs the production binary under load while its processes and databases fail.
package faults_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

const (
	writesBetweenFaults = 100
	// workerConcurrency is the number of jobs that one worker runs at once.
	workerConcurrency = 4
)

func TestAcknowledgedWritesSurviveFaults(t *testing.T) {
	target := startCluster(t)
	load := startWorkload(t, target)

	waitForWrites(load)
	for _, injectFault := range []func(*cluster, *workload){killAPIProcess, killWorkerDuringJobs, flushRedisWithBacklog, crashPostgres} {
		injectFault(target, load)
		waitForWrites(load)
	}
	load.stop()
	target.waitUntilJobsFinish()
	t.Logf("%d writes, %d disconnections, %d responses with status 503",
		load.acknowledgedCount.Load(), load.disconnectionCount.Load(), load.unavailableCount.Load())

	t.Run("each order is stored once with its status", func(t *testing.T) { checkOrders(t, load) })
	t.Run("stock equals the initial stock minus the open orders", func(t *testing.T) { checkStock(t, load) })
	t.Run("each post, comment and report is stored once", func(t *testing.T) { checkFeedRows(t, load) })
	t.Run("the shared post counts each like and comment once", func(t *testing.T) { checkFeedCounts(t, load) })
	t.Run("each job sent its email", func(t *testing.T) { checkEmails(t, load) })
}

func waitForWrites(load *workload) {
	load.waitForIncrease("more writes are acknowledged", &load.acknowledgedCount, writesBetweenFaults)
}

func killAPIProcess(target *cluster, load *workload) {
	target.apis[0].kill()
	load.waitForIncrease("requests reach the killed process", &load.disconnectionCount, concurrentMemberCount)
	target.apis[0].start()
	target.waitForReadinessStatus(0, http.StatusNoContent)
}

func killWorkerDuringJobs(target *cluster, load *workload) {
	target.mailbox.isStalled.Store(true)
	load.waitForIncrease("both workers are inside a job", &target.mailbox.stalledCount, workerConcurrency+1)
	target.workers[0].kill()
	target.mailbox.isStalled.Store(false)
	target.workers[0].start()
}

func flushRedisWithBacklog(target *cluster, load *workload) {
	target.mailbox.isStalled.Store(true)
	waitForWrites(load)
	target.redis.flush()
	target.mailbox.isStalled.Store(false)
}

func crashPostgres(target *cluster, _ *workload) {
	target.postgres.crash()
	target.waitForReadinessStatus(0, http.StatusServiceUnavailable)
	target.postgres.restart()
}

func checkOrders(t *testing.T, load *workload) {
	var expectedOrders []string
	for _, result := range load.scenarios {
		status := "placed"
		if result.isCancelled {
			status = "cancelled"
		}
		expectedOrders = append(expectedOrders, fmt.Sprint(result.order.ID, " ", status))
	}
	assert.ElementsMatch(t, expectedOrders, selectValues[string](load.cluster, "SELECT id || ' ' || status FROM orders"))
}

func checkStock(t *testing.T, load *workload) {
	soldCountByProduct := map[uuid.UUID]int32{}
	for _, result := range load.scenarios {
		for _, item := range result.order.Items {
			if !result.isCancelled {
				soldCountByProduct[item.ProductID] += item.Quantity
			}
		}
	}
	var expectedStocks []int32
	for _, productID := range load.productIDs {
		expectedStocks = append(expectedStocks, initialStock-soldCountByProduct[productID])
	}
	assert.Equal(t, expectedStocks, selectValues[int32](load.cluster, "SELECT stock FROM products ORDER BY number"))
}

func checkFeedRows(t *testing.T, load *workload) {
	expectedPosts := []string{fmt.Sprint(load.sharedPost.ID, " visible 0")}
	var expectedCommentIDs []uuid.UUID
	for _, result := range load.scenarios {
		status := "visible"
		if result.reportCount == hidingReportCount {
			status = "hidden"
		}
		expectedPosts = append(expectedPosts, fmt.Sprintf("%s %s %d", result.post.ID, status, result.reportCount))
		expectedCommentIDs = append(expectedCommentIDs, result.comment.ID)
	}
	assert.ElementsMatch(t, expectedPosts, selectValues[string](load.cluster,
		"SELECT concat_ws(' ', id, status, (SELECT count(*) FROM reports WHERE target_id = posts.id)) FROM posts"))
	assert.ElementsMatch(t, expectedCommentIDs, selectValues[uuid.UUID](load.cluster, "SELECT id FROM comments"))
}

func checkFeedCounts(t *testing.T, load *workload) {
	memberCount := len(load.scenarios)
	assert.Equal(t, memberCount, load.cluster.countRows("post_likes"))
	assert.Equal(t, []int{memberCount}, selectValues[int](load.cluster, "SELECT like_count FROM posts WHERE like_count <> 0"))
	assert.Equal(t, []int{memberCount}, selectValues[int](load.cluster, "SELECT comment_count FROM posts WHERE comment_count <> 0"))
}

// A job runs at least once, so each count is a minimum.
func checkEmails(t *testing.T, load *workload) {
	expectedCountBySubject := map[string]int{}
	for _, result := range load.scenarios {
		expectedCountBySubject[fmt.Sprintf("We received order #%d", result.order.Number)]++
		expectedCountBySubject[fmt.Sprintf("New order #%d", result.order.Number)]++
		expectedCountBySubject["A post was reported"]++
		if result.isCancelled {
			expectedCountBySubject[fmt.Sprintf("Order #%d was cancelled", result.order.Number)] += 2 // The shopper and the operator.
		}
		if result.reportCount == hidingReportCount {
			expectedCountBySubject["A post is hidden until you review it"]++
		}
	}
	for subject, expectedCount := range expectedCountBySubject {
		assert.GreaterOrEqual(t, load.cluster.mailbox.countMessages(subject), expectedCount, subject)
	}
}
