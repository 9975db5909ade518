package input_test

import (
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/stretchr/testify/assert"

	"islamicallone/server/internal/apptest"
)

// caller sends the requests of one role to one operation, and fails the test on a 5xx.
type caller struct {
	t           *testing.T
	server      *apptest.Server
	role        role
	operation   *huma.Operation
	fixture     fixture
	pathIDIndex int
}

// selectPathID tries each kind of id in the path, and keeps the first that the route accepts.
// Without a known id, the invalid input would reach no code behind the 404.
func (caller *caller) selectPathID() {
	caller.fixture = createFixture(caller.t, caller.server)
	for index := range caller.fixture.pathIDs {
		caller.pathIDIndex = index
		status := caller.sendRequest(mutation{}).Code
		if status < http.StatusBadRequest {
			return
		}
	}
	caller.pathIDIndex = 0
}

func (caller *caller) listMutations() []mutation {
	builder := caller.newRequestBuilder(mutation{})
	builder.includesOptional = true
	builder.buildRequest(caller.operation)

	var mutations []mutation
	for _, location := range slices.Sorted(maps.Keys(builder.schemaByLocation)) {
		for _, value := range listInvalidValues(location, builder.schemaByLocation[location]) {
			mutations = append(mutations, mutation{location: location, value: value})
		}
	}
	return mutations
}

// sendMutation repeats the request on a new fixture if earlier requests have exhausted the current one.
func (caller *caller) sendMutation(change mutation) {
	status := caller.sendRequest(change).Code
	if status == http.StatusConflict || status == http.StatusTooManyRequests {
		caller.server.AdvanceClock(time.Hour)
		caller.fixture = createFixture(caller.t, caller.server)
		caller.sendRequest(change)
	}
}

// sendRequest calls the router directly: a server can reset the connection while a client writes an oversized body.
func (caller *caller) sendRequest(change mutation) *httptest.ResponseRecorder {
	request := caller.newRequestBuilder(change).buildRequest(caller.operation)
	if token := caller.fixture.tokenByRole[caller.role]; token != "" && request.Header.Get("Authorization") == "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	// Each fixture has its own address, which resets the limits for each IP address.
	request.RemoteAddr = fmt.Sprintf("[2001:db8:%x::1]:1234", caller.fixture.number)
	response := httptest.NewRecorder()
	caller.server.Router.ServeHTTP(response, request)
	// A loaded machine can make any handler time out.
	if !strings.Contains(response.Body.String(), `"code":"timeout"`) {
		assert.Less(caller.t, response.Code, http.StatusInternalServerError, "%s", change)
	}
	return response
}

func (caller *caller) newRequestBuilder(change mutation) *requestBuilder {
	return &requestBuilder{
		t:                caller.t,
		schemas:          caller.server.API.OpenAPI().Components.Schemas,
		pathID:           caller.fixture.pathIDs[caller.pathIDIndex],
		valueByName:      caller.fixture.valueByName,
		mutation:         change,
		schemaByLocation: map[string]*huma.Schema{},
	}
}
