//go:build faults

package faults_test

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"islamicallone/server/internal/platform/language"
)

// writeInterval bounds the load, and with it the backlog of jobs, on a fast machine.
const writeInterval = 10 * time.Millisecond

var httpClient = &http.Client{Timeout: waitTimeout}

// client sends writes as the app does: it repeats one whose outcome is unknown.
type client struct {
	cluster *cluster

	acknowledgedCount  atomic.Int32
	disconnectionCount atomic.Int32
	unavailableCount   atomic.Int32
}

// write is an idempotent request. Its result is decoded into result, unless that is nil.
type write struct {
	token, method, path, idempotencyKey string
	body, result                        any
}

// signIn returns the token of a new member.
func (c *client) signIn(ctx context.Context) (token string, err error) {
	email := uuid.NewString() + "@example.com"
	err = retryUntilTimeout(ctx, func() error {
		user, err := c.cluster.auth.EnsureUser(ctx, email, language.English)
		if err == nil {
			token, err = c.cluster.auth.CreateSession(ctx, user.ID)
		}
		return err
	})
	return token, err
}

// sendWrite has request acknowledged twice, like a client that lost the first response.
func (c *client) sendWrite(ctx context.Context, request write) error {
	for firstIndex := range replicaCount {
		time.Sleep(writeInterval)
		if err := c.sendUntilAcknowledged(ctx, request, firstIndex); err != nil {
			return fmt.Errorf("%s %s: %w", request.method, request.path, err)
		}
	}
	c.acknowledgedCount.Add(1)
	return nil
}

// sendUntilAcknowledged moves to the next API process after a disconnection or a 503. Any other failure is an error.
func (c *client) sendUntilAcknowledged(ctx context.Context, request write, apiIndex int) error {
	var status int
	var body []byte
	err := retryUntilTimeout(ctx, func() (err error) {
		status, body, err = sendRequest(ctx, c.cluster.apiURLs[apiIndex%replicaCount], request)
		apiIndex++
		if err != nil {
			c.disconnectionCount.Add(1)
		} else if status == http.StatusServiceUnavailable {
			c.unavailableCount.Add(1)
			err = fmt.Errorf("status 503: %s", body)
		}
		return err
	})
	switch {
	case err != nil:
		return err
	case status >= http.StatusMultipleChoices:
		return fmt.Errorf("expected status 2xx or 503, got %d: %s", status, body)
	case request.result != nil:
		return json.Unmarshal(body, request.result)
	default:
		return nil
	}
}

func sendRequest(ctx context.Context, apiURL string, request write) (status int, responseBody []byte, err error) {
	body, err := json.Marshal(request.body)
	if err != nil {
		return 0, nil, err
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.method, apiURL+request.path, bytes.NewReader(body))
	if err != nil {
		return 0, nil, err
	}
	httpRequest.Header.Set("Content-Type", "application/json")
	httpRequest.Header.Set("Authorization", "Bearer "+request.token)
	httpRequest.Header.Set("Idempotency-Key", request.idempotencyKey)
	response, err := httpClient.Do(httpRequest)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	responseBody, err = io.ReadAll(response.Body)
	return response.StatusCode, responseBody, err
}

// retryUntilTimeout returns the last error of attempt once waitTimeout passes or ctx ends.
func retryUntilTimeout(ctx context.Context, attempt func() error) error {
	for deadline := time.Now().Add(waitTimeout); ; time.Sleep(pollInterval) {
		if err := attempt(); err == nil || ctx.Err() != nil || time.Now().After(deadline) {
			return err
		}
	}
}
