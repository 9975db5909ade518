package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
)

const maxResponseBytes = 64 << 10

// postJSON returns the response's status. Unless that is 200, it decodes the body into failure.
// Its error omits requestURL, which can hold a device token.
func postJSON(ctx context.Context, client *http.Client, requestURL string, header http.Header, payload, failure any) (int, error) {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		return 0, fmt.Errorf("encode request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, requestURL, bytes.NewReader(encodedPayload))
	if err != nil {
		return 0, fmt.Errorf("create request: %w", omitURL(err))
	}
	request.Header = header
	request.Header.Set("Content-Type", "application/json")
	response, err := client.Do(request)
	if err != nil {
		return 0, fmt.Errorf("send request: %w", omitURL(err))
	}
	defer response.Body.Close()
	if response.StatusCode == http.StatusOK {
		return response.StatusCode, nil
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(failure); err != nil {
		return 0, fmt.Errorf("decode response with status %d: %w", response.StatusCode, err)
	}
	return response.StatusCode, nil
}

func omitURL(err error) error {
	if urlErr, ok := errors.AsType[*url.Error](err); ok {
		return urlErr.Err
	}
	return err
}
