//go:build faults

package faults_test

import (
	"context"
	"math/rand/v2"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/feed"
	"islamicallone/server/internal/shop"
)

const (
	concurrentMemberCount = 8
	productCount          = 3
	initialStock          = 100_000
	unitPrice             = "100.00"
	// hidingReportCount is the number of reports that hides a post.
	hidingReportCount = 3
)

// scenario holds the acknowledged writes of one member.
type scenario struct {
	order       shop.Order
	isCancelled bool
	post        feed.Post
	comment     feed.Comment
	reportCount int
}

// workload runs scenarios until it is stopped. All of them contend for the same products and one shared post.
type workload struct {
	*client
	productIDs []uuid.UUID
	sharedPost feed.Post

	t          *testing.T
	group      *errgroup.Group
	ctx        context.Context
	isStopping atomic.Bool
	mutex      sync.Mutex
	scenarios  []scenario
}

func startWorkload(t *testing.T, target *cluster) *workload {
	load := &workload{t: t, client: &client{cluster: target}}
	load.group, load.ctx = errgroup.WithContext(t.Context())
	load.createSharedRows()
	var scenarioCount atomic.Int32
	for range concurrentMemberCount {
		load.group.Go(func() error {
			for !load.isStopping.Load() {
				result := scenario{reportCount: 1}
				index := scenarioCount.Add(1)
				result.isCancelled = index%2 == 0
				if index%3 == 0 {
					result.reportCount = hidingReportCount
				}
				if err := load.runScenario(result); err != nil {
					return err
				}
			}
			return nil
		})
	}
	return load
}

func (load *workload) createSharedRows() {
	operator, err := load.cluster.auth.EnsureOperator(load.ctx, "operator@example.com")
	require.NoError(load.t, err)
	token, err := load.cluster.auth.CreateSession(load.ctx, operator.ID)
	require.NoError(load.t, err)
	for range productCount {
		var product shop.AdminProduct
		require.NoError(load.t, load.sendUntilAcknowledged(load.ctx, write{token: token, method: http.MethodPost, path: "/admin/products", result: &product, body: apptest.JSON{
			"sku": uuid.New(), "category": "attar", "name": "Oud attar", "description": "",
			"translations": apptest.JSON{}, "price": unitPrice, "stock": initialStock, "images": []string{},
		}}, 0))
		load.productIDs = append(load.productIDs, product.ID)
	}
	require.NoError(load.t, load.createPost(token, &load.sharedPost))
}

// runScenario completes result, whose isCancelled and reportCount say what to send.
func (load *workload) runScenario(result scenario) error {
	token, err := load.signIn(load.ctx)
	if err != nil {
		return err
	}
	for _, runStep := range []func(string, *scenario) error{load.placeOrder, load.joinDiscussion, load.reportPost} {
		if err := runStep(token, &result); err != nil {
			return err
		}
	}
	load.mutex.Lock()
	defer load.mutex.Unlock()
	load.scenarios = append(load.scenarios, result)
	return nil
}

func (load *workload) placeOrder(token string, result *scenario) error {
	request := shop.OrderRequest{
		Recipient: shop.Recipient{Name: "Test Shopper", Phone: "01700000000", Address: "House 1, Dhaka"}, Currency: "BDT", DeliveryFee: "0",
	}
	// The random item order would deadlock a server that locked products in request order.
	for position, productIndex := range rand.Perm(productCount) {
		request.Items = append(request.Items, shop.CartItem{ProductID: load.productIDs[productIndex], Quantity: int32(position + 1), UnitPrice: unitPrice})
	}
	err := load.sendWrite(load.ctx, write{token: token, method: http.MethodPost, path: "/orders", idempotencyKey: uuid.NewString(), body: request, result: &result.order})
	if err != nil || !result.isCancelled {
		return err
	}
	return load.sendWrite(load.ctx, write{token: token, method: http.MethodPost, path: "/orders/" + result.order.ID.String() + "/cancel"})
}

// joinDiscussion creates the member's post, then likes and comments on the shared one.
func (load *workload) joinDiscussion(token string, result *scenario) error {
	if err := load.createPost(token, &result.post); err != nil {
		return err
	}
	postPath := "/posts/" + load.sharedPost.ID.String()
	if err := load.sendWrite(load.ctx, write{token: token, method: http.MethodPut, path: postPath + "/like", body: apptest.JSON{"isLiked": true}}); err != nil {
		return err
	}
	comment := feed.CommentSubmission{IdempotencyKey: uuid.New(), Text: "A comment"}
	return load.sendWrite(load.ctx, write{token: token, method: http.MethodPost, path: postPath + "/comments", body: comment, result: &result.comment})
}

func (load *workload) createPost(token string, post *feed.Post) error {
	if err := load.sendWrite(load.ctx, write{token: token, method: http.MethodPut, path: "/community/rule-acceptance"}); err != nil {
		return err
	}
	submission := feed.PostSubmission{IdempotencyKey: uuid.New(), Text: "A post"}
	return load.sendWrite(load.ctx, write{token: token, method: http.MethodPost, path: "/posts", body: submission, result: post})
}

// reportPost has other members report the member's post.
func (load *workload) reportPost(_ string, result *scenario) error {
	for range result.reportCount {
		token, err := load.signIn(load.ctx)
		if err != nil {
			return err
		}
		report := feed.ReportSubmission{TargetID: result.post.ID, Reason: "spam"}
		if err := load.sendWrite(load.ctx, write{token: token, method: http.MethodPost, path: "/reports", body: report}); err != nil {
			return err
		}
	}
	return nil
}

// waitForIncrease waits until counter has grown by increase, and fails the test if a scenario fails first.
func (load *workload) waitForIncrease(description string, counter *atomic.Int32, increase int32) {
	load.t.Helper()
	expectedCount := counter.Load() + increase
	waitUntil(load.t, description, func() bool {
		require.NoError(load.t, context.Cause(load.ctx))
		return counter.Load() >= expectedCount
	})
}

// stop lets the running scenarios finish, so that every write that was sent is acknowledged.
func (load *workload) stop() {
	load.isStopping.Store(true)
	require.NoError(load.t, load.group.Wait())
}
