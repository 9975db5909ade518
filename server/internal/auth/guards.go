package auth

import (
	"context"
	"net/http"
	"strings"
	"time"

	"islamicallone/server/internal/platform/httpapi"
)

const authenticationTimeout = 5 * time.Second

var (
	errSuspended   = httpapi.NewError(http.StatusForbidden, "account_suspended", "account is suspended")
	errNotOperator = httpapi.NewError(http.StatusForbidden, "forbidden", "route requires the operator role")
)

type (
	userKey        struct{}
	sessionHashKey struct{}
)

// FindUser returns the caller of a route that has AllowGuest, and false for a guest.
func FindUser(ctx context.Context) (User, bool) {
	user, ok := ctx.Value(userKey{}).(User)
	return user, ok
}

// GetUser returns the caller of a route that has RequireSession, RequireUser or RequireOperator.
func GetUser(ctx context.Context) User {
	user, ok := FindUser(ctx)
	if !ok {
		panic("auth.GetUser called on a route without a guard that requires a session")
	}
	return user
}

// GetSessionHash returns the primary key of the caller's row in sessions, on the same routes as GetUser.
func GetSessionHash(ctx context.Context) []byte {
	return ctx.Value(sessionHashKey{}).([]byte)
}

// AllowGuest admits a request without a token, and identifies the caller of one that has a token.
func (service *Service) AllowGuest() httpapi.Guard {
	sessionGuard := service.RequireSession()
	return httpapi.Guard{
		Security: append(sessionGuard.Security, map[string][]string{}),
		Check: func(w http.ResponseWriter, r *http.Request) (context.Context, error) {
			if r.Header.Get("Authorization") == "" {
				return r.Context(), nil
			}
			return sessionGuard.Check(w, r)
		},
	}
}

// RequireSession admits any signed-in user, suspended or not.
func (service *Service) RequireSession() httpapi.Guard {
	return service.newGuard(func(User, *http.Request) error { return nil })
}

// RequireUser admits a signed-in user. A suspended user can only read.
func (service *Service) RequireUser() httpapi.Guard {
	return service.newGuard(func(user User, r *http.Request) error {
		if user.IsSuspended && r.Method != http.MethodGet {
			return errSuspended
		}
		return nil
	})
}

// RequireOperator admits an operator who is not suspended.
func (service *Service) RequireOperator() httpapi.Guard {
	return service.newGuard(func(user User, _ *http.Request) error {
		if user.Role != RoleOperator {
			return errNotOperator
		}
		if user.IsSuspended {
			return errSuspended
		}
		return nil
	})
}

// LimitUserRate admits requestLimit requests in each window from each user. It follows a guard that requires a session.
func LimitUserRate(requestLimit int, window time.Duration) httpapi.Guard {
	return httpapi.LimitRate(requestLimit, window, func(ctx context.Context) string { return GetUser(ctx).ID.String() })
}

func (service *Service) newGuard(authorize func(User, *http.Request) error) httpapi.Guard {
	return httpapi.Guard{
		Security: []map[string][]string{{httpapi.SessionScheme: {}}},
		Check: func(_ http.ResponseWriter, r *http.Request) (context.Context, error) {
			ctx, cancel := context.WithTimeout(r.Context(), authenticationTimeout)
			defer cancel()
			token := parseBearerToken(r.Header.Get("Authorization"))
			user, err := service.Authenticate(ctx, token)
			if err != nil {
				return nil, err
			}
			if err := authorize(user, r); err != nil {
				return nil, err
			}
			userCtx := context.WithValue(r.Context(), userKey{}, user)
			return context.WithValue(userCtx, sessionHashKey{}, hashToken(token)), nil
		},
	}
}

func parseBearerToken(authorization string) string {
	scheme, token, _ := strings.Cut(authorization, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
