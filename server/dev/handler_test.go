package dev_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"islamicallone/server/dev"
	"islamicallone/server/internal/apptest"
)

func TestMailboxIsOpenOnlyToLocalTools(t *testing.T) {
	server := apptest.NewServer(t)
	handler := dev.NewHandler(server.App, server.Mailbox)

	for name, testCase := range map[string]struct {
		peer, origin   string
		expectedStatus int
	}{
		"local tool":   {"127.0.0.1:1234", "", http.StatusOK},
		"web page":     {"127.0.0.1:1234", "http://localhost:8082", http.StatusNotFound},
		"other device": {"192.0.2.1:1234", "", http.StatusNotFound},
	} {
		request := httptest.NewRequest(http.MethodGet, "/dev/mail?to="+dev.MemberEmail, nil)
		request.RemoteAddr = testCase.peer
		request.Header.Set("Origin", testCase.origin)
		recorder := httptest.NewRecorder()

		handler.ServeHTTP(recorder, request)

		assert.Equal(t, testCase.expectedStatus, recorder.Code, name)
	}
}
