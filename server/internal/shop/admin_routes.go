package shop

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"islamicallone/server/internal/platform/httpapi"
)

const maxImportBytes = 4 << 20

type bodyInput[Body any] struct {
	Body Body
}

type idBodyInput[Body any] struct {
	IDParameter
	Body Body
}

type adminListProductsInput struct {
	ProductQuery
	IsArchived bool `query:"isArchived" doc:"Lists the archived products in place of those on sale."`
	IsLowStock bool `query:"isLowStock" doc:"Only products with at most 5 in stock."`
}

type previewImportInput struct {
	RawBody []byte `contentType:"text/csv"`
}

type importInput struct {
	PreviewToken string `query:"previewToken" required:"true" doc:"From the preview of the same file."`
	RawBody      []byte `contentType:"text/csv"`
}

type adminListOrdersInput struct {
	httpapi.PageQuery
	OrderFilter
}

type overviewInput struct {
	TimeZone string `query:"timeZone" default:"UTC" maxLength:"64" doc:"IANA name of the zone whose days the chart shows."`
	DayCount int    `query:"dayCount" default:"30" minimum:"1" maximum:"366"`
}

// TrackingUpdate replaces an order's tracking number. An empty one removes it.
type TrackingUpdate struct {
	TrackingNumber string `json:"trackingNumber" maxLength:"100"`
}

// RegisterAdminRoutes adds the operators' operations.
func (service *Service) RegisterAdminRoutes(api huma.API) {
	service.registerAdminProductRoutes(api)
	service.registerAdminOrderRoutes(api)
	requireOperator := service.auth.RequireOperator()
	httpapi.Register(api, huma.Operation{
		OperationID: "adminGetShopOverview", Method: http.MethodGet, Path: "/admin/shop/overview", Summary: "Get open orders, low stock and daily sales",
	}, func(ctx context.Context, input *overviewInput) (*httpapi.Response[Overview], error) {
		return createResponse(service.loadOverview(ctx, input.TimeZone, input.DayCount))
	}, requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminGetShopSettings", Method: http.MethodGet, Path: "/admin/shop/settings", Summary: "Get the currency, delivery area and fee",
	}, service.handleGetSettings, requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminUpdateShopSettings", Method: http.MethodPut, Path: "/admin/shop/settings", Summary: "Change the currency, delivery area and fee",
		Description: "409 codes: currency_in_use, version_conflict.",
	}, func(ctx context.Context, input *bodyInput[Settings]) (*httpapi.Response[Settings], error) {
		return createResponse(service.UpdateSettings(ctx, input.Body))
	}, requireOperator)
}

func (service *Service) registerAdminProductRoutes(api huma.API) {
	requireOperator := service.auth.RequireOperator()
	httpapi.Register(api, huma.Operation{
		OperationID: "adminListProducts", Method: http.MethodGet, Path: "/admin/products", Summary: "List products",
	}, func(ctx context.Context, input *adminListProductsInput) (*httpapi.Response[httpapi.Page[AdminProduct]], error) {
		return createResponse(service.listProducts(ctx, productFilter{ProductQuery: input.ProductQuery, isArchived: input.IsArchived, isLowStock: input.IsLowStock}))
	}, requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminGetProduct", Method: http.MethodGet, Path: "/admin/products/{id}", Summary: "Get a product",
	}, func(ctx context.Context, input *IDParameter) (*httpapi.Response[AdminProduct], error) {
		return createResponse(service.loadProduct(ctx, input.ID))
	}, requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminCreateProduct", Method: http.MethodPost, Path: "/admin/products", DefaultStatus: http.StatusCreated, Summary: "Create a product",
		Description: "409 code: sku_taken.",
	}, func(ctx context.Context, input *bodyInput[NewProduct]) (*httpapi.Response[AdminProduct], error) {
		return createResponse(service.CreateProduct(ctx, input.Body))
	}, requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminUpdateProduct", Method: http.MethodPut, Path: "/admin/products/{id}", Summary: "Edit a product",
		Description: "409 codes: sku_taken, version_conflict, insufficient_stock.",
	}, func(ctx context.Context, input *idBodyInput[ProductUpdate]) (*httpapi.Response[AdminProduct], error) {
		return createResponse(service.updateProduct(ctx, input.ID, input.Body))
	}, requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminArchiveProduct", Method: http.MethodPost, Path: "/admin/products/{id}/archive", Summary: "Archive a product",
	}, func(ctx context.Context, input *IDParameter) (*httpapi.Response[AdminProduct], error) {
		return createResponse(service.setProductArchived(ctx, input.ID, true))
	}, requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminRestoreProduct", Method: http.MethodPost, Path: "/admin/products/{id}/restore", Summary: "Put an archived product back on sale",
	}, func(ctx context.Context, input *IDParameter) (*httpapi.Response[AdminProduct], error) {
		return createResponse(service.setProductArchived(ctx, input.ID, false))
	}, requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminPreviewProductImport", Method: http.MethodPost, Path: "/admin/product-imports/preview", MaxBodyBytes: maxImportBytes,
		Summary: "Preview a product import", Description: "Changes nothing. 400 code: invalid_file.",
	}, func(ctx context.Context, input *previewImportInput) (*httpapi.Response[ImportPreview], error) {
		return createResponse(service.previewImport(ctx, input.RawBody))
	}, requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminImportProducts", Method: http.MethodPost, Path: "/admin/product-imports", MaxBodyBytes: maxImportBytes,
		Summary: "Import products", Description: "All rows or none. 400 codes: invalid_file, invalid_rows. 409 code: preview_outdated.",
	}, func(ctx context.Context, input *importInput) (*httpapi.Response[ImportPreview], error) {
		return createResponse(service.importProducts(ctx, input.RawBody, input.PreviewToken))
	}, requireOperator)
}

func (service *Service) registerAdminOrderRoutes(api huma.API) {
	requireOperator := service.auth.RequireOperator()
	httpapi.Register(api, huma.Operation{
		OperationID: "adminListOrders", Method: http.MethodGet, Path: "/admin/orders", Summary: "List and search orders",
	}, func(ctx context.Context, input *adminListOrdersInput) (*httpapi.Response[httpapi.Page[AdminOrder]], error) {
		return createResponse(service.listAdminOrders(ctx, input.OrderFilter, input.PageQuery))
	}, requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminExportOrders", Method: http.MethodGet, Path: "/admin/orders/export", Summary: "Export orders as CSV",
		Responses: map[string]*huma.Response{"200": {
			Description: "One row for each order.",
			Content:     map[string]*huma.MediaType{"text/csv": {Schema: &huma.Schema{Type: huma.TypeString}}},
		}},
	}, service.handleExportOrders, requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminGetOrder", Method: http.MethodGet, Path: "/admin/orders/{id}", Summary: "Get an order",
	}, func(ctx context.Context, input *IDParameter) (*httpapi.Response[AdminOrder], error) {
		return createAdminOrderResponse(service.loadOrder(ctx, input.ID))
	}, requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminUpdateOrderStatus", Method: http.MethodPost, Path: "/admin/orders/{id}/status", Summary: "Change an order's status",
		Description: "409 code: invalid_transition.",
	}, func(ctx context.Context, input *idBodyInput[StatusUpdate]) (*httpapi.Response[AdminOrder], error) {
		return createAdminOrderResponse(service.UpdateOrderStatus(ctx, input.ID, input.Body))
	}, requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminUpdateTrackingNumber", Method: http.MethodPut, Path: "/admin/orders/{id}/tracking", Summary: "Change an order's tracking number",
	}, func(ctx context.Context, input *idBodyInput[TrackingUpdate]) (*httpapi.Response[AdminOrder], error) {
		return createAdminOrderResponse(service.setTrackingNumber(ctx, input.ID, input.Body.TrackingNumber))
	}, requireOperator)
}

func createAdminOrderResponse(order Order, err error) (*httpapi.Response[AdminOrder], error) {
	return createResponse(newAdminOrder(order), err)
}
