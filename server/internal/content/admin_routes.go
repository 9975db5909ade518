package content

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"islamicallone/server/internal/content/queries"
	"islamicallone/server/internal/platform/httpapi"
)

// ItemPath is embedded in the input of an operation on one item.
type ItemPath struct {
	Kind Kind   `path:"kind"`
	ID   string `path:"id"`
}

// ExpectedVersion makes a change fail with version_conflict if the item has changed since it was read.
type ExpectedVersion struct {
	Version int32 `json:"version" minimum:"0" doc:"The item's version, or 0 for a new or an unchanged bundled item."`
}

// DraftUpdate replaces an item's draft.
type DraftUpdate struct {
	ExpectedVersion
	Document json.RawMessage `json:"document" doc:"May be incomplete. Its id must be that of the item."`
}

type listItemsInput struct {
	httpapi.PageQuery
	ItemFilter
	IDs []string `query:"ids,explode" maxItems:"100" doc:"Selects these items, on one page, in place of a search."`
}

type saveDraftInput struct {
	ItemPath
	Body DraftUpdate
}

type changeItemInput struct {
	ItemPath
	Body ExpectedVersion
}

// RegisterAdminRoutes adds the operators' operations.
func (service *Service) RegisterAdminRoutes(api huma.API, requireOperator httpapi.Guard) {
	httpapi.Register(api, huma.Operation{
		OperationID: "adminListContent", Method: http.MethodGet, Path: "/admin/content/{kind}", Summary: "List added and changed items",
	}, service.handleListItems, requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminGetContent", Method: http.MethodGet, Path: "/admin/content/{kind}/{id}", Summary: "Get an added or changed item",
	}, func(ctx context.Context, input *ItemPath) (*httpapi.Response[Item], error) {
		item, err := service.GetItem(ctx, Key(*input))
		return httpapi.Respond(item), err
	}, requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminSaveDraft", Method: http.MethodPut, Path: "/admin/content/{kind}/{id}/draft", Summary: "Save a draft",
		Description: "409 code: version_conflict.",
	}, func(ctx context.Context, input *saveDraftInput) (*httpapi.Response[Item], error) {
		item, err := service.SaveDraft(ctx, Key(input.ItemPath), input.Body.Version, input.Body.Document)
		return httpapi.Respond(item), err
	}, requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminDiscardDraft", Method: http.MethodPost, Path: "/admin/content/{kind}/{id}/discard", Summary: "Discard a draft",
		Description: "409 code: version_conflict.",
	}, newChangeHandler(service.DiscardDraft), requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminPublishContent", Method: http.MethodPost, Path: "/admin/content/{kind}/{id}/publish", Summary: "Publish a draft",
		Description: "A 400 names each invalid field of the draft. 409 codes: version_conflict, no_draft.",
	}, newChangeHandler(service.Publish), requireOperator)
	httpapi.Register(api, huma.Operation{
		OperationID: "adminWithdrawContent", Method: http.MethodPost, Path: "/admin/content/{kind}/{id}/withdraw", Summary: "Withdraw an item from the app",
		Description: "409 code: version_conflict.",
	}, newChangeHandler(service.Withdraw), requireOperator)
}

func newChangeHandler(applyChange func(context.Context, Key, int32) (Item, error)) func(context.Context, *changeItemInput) (*httpapi.Response[Item], error) {
	return func(ctx context.Context, input *changeItemInput) (*httpapi.Response[Item], error) {
		item, err := applyChange(ctx, Key(input.ItemPath), input.Body.Version)
		return httpapi.Respond(item), err
	}
}

func (service *Service) handleListItems(ctx context.Context, input *listItemsInput) (*httpapi.Response[httpapi.Page[Item]], error) {
	if len(input.IDs) == 0 {
		page, err := service.ListItems(ctx, input.ItemFilter, input.PageQuery)
		return httpapi.Respond(page), err
	}
	rows, err := service.queries.ListItemsByID(ctx, queries.ListItemsByIDParams{Kind: string(input.Kind), Ids: input.IDs})
	if err != nil {
		return nil, fmt.Errorf("list content items by id: %w", err)
	}
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = newItem(row)
	}
	return httpapi.Respond(httpapi.Page[Item]{Items: items}), nil
}
