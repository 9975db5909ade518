package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/httpapi"
)

// JSON is a request body written in place.
type JSON = map[string]any

// Client sends requests as one user or as a guest. It is safe for concurrent use.
type Client struct {
	User  auth.User
	Token string

	server *Server
	header http.Header
}

// Response is a response whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// WithHeader returns a copy of the client that sends the header.
func (client *Client) WithHeader(name, value string) *Client {
	copied := *client
	copied.header = http.Header{}
	maps.Copy(copied.header, client.header)
	copied.header.Set(name, value)
	return &copied
}

// Get sends a GET request.
func (client *Client) Get(path string) Response { return client.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (client *Client) Post(path string, body any) Response {
	return client.Send(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (client *Client) Put(path string, body any) Response {
	return client.Send(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (client *Client) Patch(path string, body any) Response {
	return client.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (client *Client) Delete(path string) Response { return client.Send(http.MethodDelete, path, nil) }

// Send sends a request. A body that is an io.Reader is sent as it is, and any other as JSON.
func (client *Client) Send(method, path string, body any) Response {
	t := client.server.t
	t.Helper()
	header := http.Header{}
	reader, isReader := body.(io.Reader)
	if body != nil && !isReader {
		encodedBody, err := json.Marshal(body)
		require.NoError(t, err)
		reader = bytes.NewReader(encodedBody)
		header.Set("Content-Type", "application/json")
	}
	if client.Token != "" {
		header.Set("Authorization", "Bearer "+client.Token)
	}
	maps.Copy(header, client.header)

	request, err := http.NewRequestWithContext(t.Context(), method, client.server.URL+path, reader)
	require.NoError(t, err)
	request.Header = header
	response, err := client.server.httpServer.Client().Do(request)
	require.NoError(t, err)
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: t}
}

// RequireStatus fails the test unless the response has the status.
func (response Response) RequireStatus(expectedStatus int) Response {
	response.t.Helper()
	require.Equal(response.t, expectedStatus, response.Status, "body: %s", response.Body)
	return response
}

// RequireError fails the test unless the response is an error with the status and code.
func (response Response) RequireError(expectedStatus int, expectedCode string) httpapi.Error {
	response.t.Helper()
	apiError := Decode[httpapi.Error](response, expectedStatus)
	require.Equal(response.t, expectedCode, apiError.Code, "body: %s", response.Body)
	return apiError
}

// Decode returns the JSON body of a response that must have expectedStatus.
func Decode[Body any](response Response, expectedStatus int) Body {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body), "body: %s", response.Body)
	return body
}
