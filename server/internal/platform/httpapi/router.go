package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"net/netip"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
	"github.com/prometheus/client_golang/prometheus"

	"islamicallone/server/internal/platform/config"
)

// NewRouter returns a router with logging, metrics, panic recovery, the limit for each IP address and JSON errors.
func NewRouter(settings config.Config, logger *slog.Logger, metrics prometheus.Registerer) chi.Router {
	router := chi.NewRouter()
	router.Use(
		observeRequests(logger, metrics),
		recoverPanics,
		wrapRequestBody,
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
		resolveClientIP(settings.TrustedProxies),
		LimitRate(settings.IPRequestsPerMinute, time.Minute, GetClientIP).Middleware,
	)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		WriteError(w, r, NewNotFoundError("route"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		WriteError(w, r, newStatusError(http.StatusMethodNotAllowed, "method "+r.Method+" is not allowed on this route"))
	})
	return router
}

// GetClientIP returns the client's IPv4 address, or the /64 network of its IPv6 address.
func GetClientIP(ctx context.Context) string {
	return httprate.CanonicalizeIP(middleware.GetClientIP(ctx))
}

// LimitRate returns a guard that admits requestLimit requests in each window for each key.
// Each process counts on its own, in memory.
func LimitRate(requestLimit int, window time.Duration, getKey func(context.Context) string) Guard {
	limiter := httprate.NewRateLimiter(requestLimit, window,
		httprate.WithResponseHeaders(httprate.ResponseHeaders{RetryAfter: "Retry-After"}))
	return Guard{Check: func(w http.ResponseWriter, r *http.Request) (context.Context, error) {
		if limiter.OnLimit(w, r, getKey(r.Context())) {
			return nil, newStatusError(http.StatusTooManyRequests, "rate limit exceeded")
		}
		return r.Context(), nil
	}}
}

func resolveClientIP(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	prefixes := make([]string, len(trustedProxies))
	for index, prefix := range trustedProxies {
		prefixes[index] = prefix.String()
	}
	return middleware.ClientIPFromXFF(prefixes...)
}
