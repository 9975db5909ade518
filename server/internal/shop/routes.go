package shop

import (
	"context"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/httpapi"
)

// Each order sends email, and cancelling one frees its slot among the open orders.
const orderRequestsPerHour = 30

// IDParameter is the {id} of a path. huma reads an embedded struct only if it is exported.
type IDParameter struct {
	ID uuid.UUID `path:"id"`
}

type listProductsInput struct {
	ProductQuery
	IDs []uuid.UUID `query:"ids" maxItems:"100" doc:"Only these products, such as those of a cart."`
}

type placeOrderInput struct {
	IdempotencyKey string `header:"Idempotency-Key" required:"true" minLength:"16" maxLength:"128"`
	Body           OrderRequest
}

// RegisterRoutes adds the shoppers' operations.
func (service *Service) RegisterRoutes(api huma.API) {
	httpapi.Register(api, huma.Operation{
		OperationID: "getShopSettings", Method: http.MethodGet, Path: "/shop/settings", Summary: "Get the currency, delivery area and fee",
	}, service.handleGetSettings)
	httpapi.Register(api, huma.Operation{
		OperationID: "listProducts", Method: http.MethodGet, Path: "/products", Summary: "List the products on sale",
	}, service.handleListProducts)
	httpapi.Register(api, huma.Operation{
		OperationID: "getProduct", Method: http.MethodGet, Path: "/products/{id}", Summary: "Get a product on sale",
	}, service.handleGetProduct)
	httpapi.Register(api, huma.Operation{
		OperationID: "placeOrder", Method: http.MethodPost, Path: "/orders", DefaultStatus: http.StatusCreated, Summary: "Place an order",
		Description: "409 codes: cart_outdated, delivery_fee_changed, too_many_open_orders, idempotency_key_reused.",
	}, service.handlePlaceOrder, service.auth.RequireUser(), auth.LimitUserRate(orderRequestsPerHour, time.Hour))
	httpapi.Register(api, huma.Operation{
		OperationID: "listMyOrders", Method: http.MethodGet, Path: "/orders/mine", Summary: "List the caller's orders",
	}, service.handleListOrders, service.auth.RequireUser())
	httpapi.Register(api, huma.Operation{
		OperationID: "getOrder", Method: http.MethodGet, Path: "/orders/{id}", Summary: "Get one of the caller's orders",
	}, service.handleGetOrder, service.auth.RequireUser())
	httpapi.Register(api, huma.Operation{
		OperationID: "cancelOrder", Method: http.MethodPost, Path: "/orders/{id}/cancel", Summary: "Cancel one of the caller's placed orders",
		Description: "409 code: invalid_transition.",
	}, service.handleCancelOrder, service.auth.RequireSession())
}

// createResponse turns the result of a service method into that of a handler.
func createResponse[Body any](body Body, err error) (*httpapi.Response[Body], error) {
	if err != nil {
		return nil, err
	}
	return httpapi.Respond(body), nil
}

func (service *Service) handleGetSettings(ctx context.Context, _ *struct{}) (*httpapi.Response[Settings], error) {
	return createResponse(service.loadSettings(ctx))
}

func (service *Service) handleListProducts(ctx context.Context, input *listProductsInput) (*httpapi.Response[httpapi.Page[Product]], error) {
	page, err := service.listProducts(ctx, productFilter{ProductQuery: input.ProductQuery, ids: input.IDs})
	if err != nil {
		return nil, err
	}
	products := make([]Product, len(page.Items))
	for index, item := range page.Items {
		products[index] = item.Product
	}
	return httpapi.Respond(httpapi.Page[Product]{Items: products, NextCursor: page.NextCursor}), nil
}

func (service *Service) handleGetProduct(ctx context.Context, input *IDParameter) (*httpapi.Response[Product], error) {
	product, err := service.loadProduct(ctx, input.ID)
	if product.IsArchived {
		return nil, errProductNotFound
	}
	return createResponse(product.Product, err)
}

func (service *Service) handlePlaceOrder(ctx context.Context, input *placeOrderInput) (*httpapi.Response[Order], error) {
	return createResponse(service.PlaceOrder(ctx, auth.GetUser(ctx).ID, input.IdempotencyKey, input.Body))
}

func (service *Service) handleListOrders(ctx context.Context, input *httpapi.PageQuery) (*httpapi.Response[httpapi.Page[Order]], error) {
	return createResponse(service.listOwnOrders(ctx, auth.GetUser(ctx).ID, *input))
}

func (service *Service) handleGetOrder(ctx context.Context, input *IDParameter) (*httpapi.Response[Order], error) {
	return createResponse(service.loadOwnOrder(ctx, auth.GetUser(ctx).ID, input.ID))
}

func (service *Service) handleCancelOrder(ctx context.Context, input *IDParameter) (*httpapi.Response[Order], error) {
	return createResponse(service.cancelOwnOrder(ctx, auth.GetUser(ctx).ID, input.ID))
}
