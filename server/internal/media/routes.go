package media

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"reflect"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/go-chi/chi/v5"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/httpapi"
)

const (
	uploadsPerHour       = 120
	avatarChangesPerHour = 30
)

// RegisterRoutes adds the uploads, the files and the avatar operations.
func (service *Service) RegisterRoutes(router chi.Router, api huma.API) {
	userGuard, operatorGuard := service.auth.RequireUser(), service.auth.RequireOperator()

	registerUpload(router, api, huma.Operation{
		OperationID: "uploadMedia", Path: "/media", Summary: "Upload an image or a video for a post or the avatar",
	}, func(ctx context.Context, body io.Reader) (Upload, error) {
		return service.SaveUpload(ctx, auth.GetUser(ctx).ID, body)
	}, userGuard, auth.LimitUserRate(uploadsPerHour, time.Hour))
	registerUpload(router, api, huma.Operation{
		OperationID: "uploadProductImage", Path: "/admin/media/products", Summary: "Upload a product image",
	}, wrapOperatorUpload(service.SaveProductImage), operatorGuard)
	registerUpload(router, api, huma.Operation{
		OperationID: "uploadAudioClip", Path: "/admin/media/clips", Summary: "Upload an audio clip",
	}, wrapOperatorUpload(service.SaveAudioClip), operatorGuard)

	service.registerFileRoutes(router, "/media/posts/{userId}/{id}", service.newUploadFinder(false))
	service.registerFileRoutes(router.With(operatorGuard.Middleware), "/admin/media/posts/{userId}/{id}", service.newUploadFinder(true))
	for _, directory := range operatorDirectories {
		service.registerFileRoutes(router, formatURL(directory)+"/{fileName}", newOperatorFileFinder(directory))
	}

	httpapi.Register(api, huma.Operation{
		OperationID: "setAvatar", Method: http.MethodPut, Path: "/me/avatar", Summary: "Use an uploaded image as the caller's avatar",
	}, service.handleSetAvatar, userGuard, auth.LimitUserRate(avatarChangesPerHour, time.Hour))
	httpapi.Register(api, huma.Operation{
		OperationID: "deleteAvatar", Method: http.MethodDelete, Path: "/me/avatar", Summary: "Remove the caller's avatar",
	}, service.handleDeleteAvatar, service.auth.RequireSession())
}

func wrapOperatorUpload(saveFile func(context.Context, io.Reader) (string, error)) func(context.Context, io.Reader) (OperatorFile, error) {
	return func(ctx context.Context, body io.Reader) (OperatorFile, error) {
		url, err := saveFile(ctx, body)
		return OperatorFile{URL: url}, err
	}
}

// registerUpload adds a POST whose body is one file. huma would buffer the body, so chi serves
// the route and huma only describes it.
func registerUpload[Result any](
	router chi.Router, api huma.API, operation huma.Operation,
	saveFile func(context.Context, io.Reader) (Result, error), guards ...httpapi.Guard,
) {
	for _, guard := range guards {
		router = router.With(guard.Middleware)
		operation.Security = append(operation.Security, guard.Security...)
	}
	router.Post(operation.Path, func(w http.ResponseWriter, r *http.Request) {
		if r.ContentLength > maxVideoBytes {
			httpapi.WriteError(w, r, newTooLargeError(fmt.Sprintf("body must have at most %d bytes, got %d", maxVideoBytes, r.ContentLength)))
			return
		}
		result, err := saveFile(r.Context(), r.Body)
		if err != nil {
			httpapi.WriteError(w, r, err)
			return
		}
		httpapi.WriteJSON(w, http.StatusCreated, result)
	})

	operation.Method = http.MethodPost
	operation.RequestBody = &huma.RequestBody{Required: true, Content: map[string]*huma.MediaType{
		"application/octet-stream": {Schema: &huma.Schema{Type: huma.TypeString, Format: "binary"}},
	}}
	operation.Responses = map[string]*huma.Response{
		"201":     describeJSONResponse[Result](api, "Created"),
		"default": describeJSONResponse[httpapi.Error](api, "Error"),
	}
	api.OpenAPI().AddOperation(&operation)
}

func describeJSONResponse[Body any](api huma.API, description string) *huma.Response {
	schema := api.OpenAPI().Components.Schemas.Schema(reflect.TypeFor[Body](), true, "")
	return &huma.Response{Description: description, Content: map[string]*huma.MediaType{"application/json": {Schema: schema}}}
}
