package account

import (
	"context"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/httpapi"
)

const profileUpdatesPerMinute = 30

type updateProfileInput struct {
	Body auth.ProfileChange
}

// RegisterRoutes adds the /me operations.
func (service *Service) RegisterRoutes(api huma.API) {
	httpapi.Register(api, huma.Operation{
		OperationID: "getProfile", Method: http.MethodGet, Path: "/me", Summary: "Get the caller's profile",
	}, handleGetProfile, service.auth.RequireUser())
	httpapi.Register(api, huma.Operation{
		OperationID: "updateProfile", Method: http.MethodPatch, Path: "/me", Summary: "Change the caller's name or language",
	}, service.handleUpdateProfile, service.auth.RequireUser(), auth.LimitUserRate(profileUpdatesPerMinute, time.Minute))
	httpapi.Register(api, huma.Operation{
		OperationID: "deleteAccount", Method: http.MethodDelete, Path: "/me", Summary: "Delete the caller's account",
	}, service.handleDeleteAccount, service.auth.RequireSession())
}

func handleGetProfile(ctx context.Context, _ *struct{}) (*httpapi.Response[auth.User], error) {
	return httpapi.Respond(auth.GetUser(ctx)), nil
}

func (service *Service) handleUpdateProfile(ctx context.Context, input *updateProfileInput) (*httpapi.Response[auth.User], error) {
	user, err := service.auth.UpdateProfile(ctx, auth.GetUser(ctx).ID, input.Body)
	if err != nil {
		return nil, err
	}
	return httpapi.Respond(user), nil
}

func (service *Service) handleDeleteAccount(ctx context.Context, _ *struct{}) (*struct{}, error) {
	return nil, service.requestDeletion(ctx, auth.GetUser(ctx).ID)
}
