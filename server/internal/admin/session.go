package admin

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/httpapi"
)

const (
	// The __Host- prefix makes browsers refuse a cookie of this name from a sibling subdomain.
	cookieName     = "__Host-console"
	cookieLifetime = 12 * time.Hour
)

var (
	errCrossSite   = httpapi.NewError(http.StatusForbidden, "cross_site_request", "request comes from another origin")
	errNotOperator = httpapi.NewError(http.StatusForbidden, "forbidden", "account does not have the operator role")
	errSuspended   = httpapi.NewError(http.StatusForbidden, "account_suspended", "account is suspended")
)

var crossOriginProtection = http.NewCrossOriginProtection()

// sameOriginGuard refuses a browser's write from another origin. SameSite alone admits sibling subdomains.
var sameOriginGuard = httpapi.Guard{Check: func(_ http.ResponseWriter, r *http.Request) (context.Context, error) {
	if crossOriginProtection.Check(r) != nil {
		return nil, errCrossSite
	}
	return r.Context(), nil
}}

// useSessionCookie presents the cookie as a bearer token, which is what the guards of package auth read.
func useSessionCookie(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if cookie, err := r.Cookie(cookieName); err == nil && r.Header.Get("Authorization") == "" {
			r = r.Clone(r.Context())
			r.Header.Set("Authorization", "Bearer "+cookie.Value)
		}
		next.ServeHTTP(w, r)
	})
}

// newCookie returns the session cookie. A negative maxAgeSeconds deletes it.
func newCookie(token string, maxAgeSeconds int) http.Cookie {
	return http.Cookie{
		Name: cookieName, Value: token, Path: "/", MaxAge: maxAgeSeconds,
		Secure: true, HttpOnly: true, SameSite: http.SameSiteStrictMode,
	}
}

// Credentials prove that the caller reads the address's email.
type Credentials struct {
	Email string `json:"email" maxLength:"320"`
	Code  string `json:"code"  pattern:"^[0-9]{6}$" doc:"From requestCode."`
}

type createSessionInput struct {
	Body Credentials
}

type createSessionOutput struct {
	SetCookie http.Cookie `header:"Set-Cookie"`
	Body      auth.User
}

func (service *Service) handleCreateSession(ctx context.Context, input *createSessionInput) (*createSessionOutput, error) {
	email, err := service.auth.ConsumeCode(ctx, input.Body.Email, input.Body.Code)
	if err != nil {
		return nil, err
	}
	userID, err := service.queries.FindOperatorID(ctx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, errNotOperator
	}
	if err != nil {
		return nil, fmt.Errorf("find operator: %w", err)
	}
	user, err := service.auth.LoadUser(ctx, userID)
	if err != nil {
		return nil, err
	}
	if user.IsSuspended {
		return nil, errSuspended
	}
	token, err := service.auth.CreateFixedSession(ctx, user.ID, cookieLifetime)
	if err != nil {
		return nil, err
	}
	return &createSessionOutput{SetCookie: newCookie(token, int(cookieLifetime.Seconds())), Body: user}, nil
}

type deleteSessionInput struct {
	Token string `cookie:"__Host-console"`
}

type deleteSessionOutput struct {
	SetCookie http.Cookie `header:"Set-Cookie"`
}

func (service *Service) handleDeleteSession(ctx context.Context, input *deleteSessionInput) (*deleteSessionOutput, error) {
	return &deleteSessionOutput{SetCookie: newCookie("", -1)}, service.auth.RevokeSession(ctx, input.Token)
}

func handleGetOperator(ctx context.Context, _ *struct{}) (*httpapi.Response[auth.User], error) {
	return httpapi.Respond(auth.GetUser(ctx)), nil
}
