package auth

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/platform/language"
)

// Session is the result of signing in.
type Session struct {
	Token string `json:"token" doc:"Bearer token."`
	User  User   `json:"user"`
}

type requestCodeInput struct {
	Body struct {
		Email    string        `json:"email"              maxLength:"320"`
		Language language.Code `json:"language,omitempty" default:"en"    doc:"Language of the email."`
	}
}

type verifyCodeInput struct {
	Body struct {
		Email    string        `json:"email"              maxLength:"320"`
		Code     string        `json:"code"               pattern:"^[0-9]{6}$"`
		Language language.Code `json:"language,omitempty" default:"en"         doc:"Language of the account, if it is new."`
	}
}

type signOutInput struct {
	Authorization string `header:"Authorization"`
}

// RegisterRoutes adds the sign-in and sign-out operations.
func (service *Service) RegisterRoutes(api huma.API) {
	httpapi.Register(api, huma.Operation{
		OperationID: "requestCode", Method: http.MethodPost, Path: "/auth/request-code", Summary: "Email a sign-in code",
	}, service.handleRequestCode)
	httpapi.Register(api, huma.Operation{
		OperationID: "verifyCode", Method: http.MethodPost, Path: "/auth/verify-code", Summary: "Exchange a code for a session",
	}, service.handleVerifyCode)
	httpapi.Register(api, huma.Operation{
		OperationID: "signOut", Method: http.MethodPost, Path: "/auth/sign-out", Summary: "Revoke the bearer token",
	}, service.handleSignOut)
}

func (service *Service) handleRequestCode(ctx context.Context, input *requestCodeInput) (*struct{}, error) {
	return nil, service.RequestCode(ctx, input.Body.Email, input.Body.Language)
}

func (service *Service) handleVerifyCode(ctx context.Context, input *verifyCodeInput) (*httpapi.Response[Session], error) {
	email, err := service.ConsumeCode(ctx, input.Body.Email, input.Body.Code)
	if err != nil {
		return nil, err
	}
	user, err := service.EnsureUser(ctx, email, input.Body.Language)
	if err != nil {
		return nil, err
	}
	token, err := service.CreateSession(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	return httpapi.Respond(Session{Token: token, User: user}), nil
}

func (service *Service) handleSignOut(ctx context.Context, input *signOutInput) (*struct{}, error) {
	return nil, service.RevokeSession(ctx, parseBearerToken(input.Authorization))
}
