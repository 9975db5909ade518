package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

type failureKey struct{}

// recordFailure attaches err to the log entry of the request that ctx belongs to.
func recordFailure(ctx context.Context, err error) {
	if failure, ok := ctx.Value(failureKey{}).(*error); ok {
		*failure = err
	}
}

// observeRequests logs and measures each request by its route pattern.
// It never records the URL, which can hold coordinates and search terms.
func observeRequests(logger *slog.Logger, metrics prometheus.Registerer) func(http.Handler) http.Handler {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "http_request_duration_seconds",
		Help: "Duration of HTTP requests.",
	}, []string{"route", "status"})

	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startTime := time.Now()
			var failure error
			ctx := context.WithValue(r.Context(), failureKey{}, &failure)
			recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			next.ServeHTTP(recorder, r.WithContext(ctx))

			duration := time.Since(startTime)
			route := "unmatched"
			if pattern := chi.RouteContext(ctx).RoutePattern(); pattern != "" {
				route = r.Method + " " + pattern
			}
			durations.WithLabelValues(route, strconv.Itoa(recorder.Status())).Observe(duration.Seconds())

			level := slog.LevelInfo
			attributes := []slog.Attr{slog.String("route", route), slog.Int("status", recorder.Status()), slog.Duration("duration", duration)}
			if failure != nil {
				level = slog.LevelError
				attributes = append(attributes, slog.Any("error", failure))
			}
			logger.LogAttrs(ctx, level, "request", attributes...)
		})
	}
}

func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			value := recover()
			if value == nil {
				return
			}
			if err, ok := value.(error); ok && errors.Is(err, http.ErrAbortHandler) {
				panic(value)
			}
			WriteError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}()
		next.ServeHTTP(w, r)
	})
}
