package admin_test

import (
	"net/http"
	"testing"
	"time"

	"islamicallone/server/internal/apptest"
)

func TestConsoleTokenExpiresWithItsCookieDespiteUse(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	_, cookie := signInWithCookie(t, server)
	tokenHolder := server.NewGuest().WithHeader("Authorization", "Bearer "+cookie.Value)
	server.AdvanceClock(11 * time.Hour)
	tokenHolder.Get("/admin/orders").RequireStatus(http.StatusOK)

	server.AdvanceClock(time.Hour)

	tokenHolder.Get("/admin/orders").RequireError(http.StatusUnauthorized, "unauthorized")
}
