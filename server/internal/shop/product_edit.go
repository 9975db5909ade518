package shop

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/platform/database"
	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/platform/language"
	"islamicallone/server/internal/shop/queries"
)

var (
	errSKUTaken        = httpapi.NewError(http.StatusConflict, "sku_taken", "another product has this sku")
	errVersionConflict = httpapi.NewError(http.StatusConflict, "version_conflict", "version is outdated: another edit was saved after it was loaded")
)

// ImagePath is the url that POST /admin/media/products returned.
type ImagePath string

// Schema keeps a product from pointing shoppers' phones at another host or at a member's upload.
func (ImagePath) Schema(huma.Registry) *huma.Schema {
	return &huma.Schema{Type: huma.TypeString, Pattern: `^/media/products/[0-9a-f-]{36}\.jpg$`, PatternDescription: "the url of an uploaded product image"}
}

// ProductFields is what an operator edits, apart from the stock.
type ProductFields struct {
	SKU          string                        `json:"sku"          pattern:"^[A-Za-z0-9][A-Za-z0-9._-]{0,39}$" patternDescription:"up to 40 Latin letters, digits, dots, hyphens or underscores"`
	Category     Category                      `json:"category"`
	Name         string                        `json:"name"         maxLength:"120" pattern:"\\S" patternDescription:"filled in"`
	Description  string                        `json:"description"  maxLength:"2000"`
	Translations map[language.Code]ProductText `json:"translations"`
	Price        Amount                        `json:"price"`
	Images       []ImagePath                   `json:"images"       maxItems:"8"`
}

// NewProduct is a product to create.
type NewProduct struct {
	ProductFields
	Stock int32 `json:"stock" minimum:"0" maximum:"1000000"`
}

// ProductUpdate replaces a product's fields. It changes the stock by a difference, so that it undoes no sale.
type ProductUpdate struct {
	ProductFields
	Version     int32 `json:"version"     doc:"The version that the form loaded."`
	StockChange int32 `json:"stockChange" minimum:"-1000000" maximum:"1000000" doc:"The typed stock minus the stock that the form loaded."`
}

func newProductParams(fields ProductFields, stock int32) (queries.InsertProductParams, error) {
	if !fields.Price.toDecimal().IsPositive() {
		return queries.InsertProductParams{}, httpapi.NewBadRequestError("body.price: expected an amount above 0")
	}
	translations, err := encodeTranslations("body.translations", fields.Translations)
	if err != nil {
		return queries.InsertProductParams{}, err
	}
	searchableTexts := []string{fields.SKU, fields.Name, fields.Description}
	for _, text := range fields.Translations {
		searchableTexts = append(searchableTexts, text.Name, text.Description)
	}
	images := make([]string, len(fields.Images))
	for index, path := range fields.Images {
		images[index] = string(path)
	}
	return queries.InsertProductParams{
		Sku:          fields.SKU,
		Category:     string(fields.Category),
		Name:         strings.TrimSpace(fields.Name),
		Description:  strings.TrimSpace(fields.Description),
		Translations: translations,
		SearchText:   normalizeSearchText(strings.Join(searchableTexts, " ")),
		Price:        fields.Price.toDecimal(),
		Stock:        stock,
		Images:       images,
	}, nil
}

// saveProduct inserts a product, or replaces that of productID, which the transaction must have locked.
func saveProduct(ctx context.Context, txQueries *queries.Queries, productID *uuid.UUID, product NewProduct) (queries.Product, error) {
	params, err := newProductParams(product.ProductFields, product.Stock)
	if err != nil {
		return queries.Product{}, err
	}
	var row queries.Product
	if productID == nil {
		row, err = txQueries.InsertProduct(ctx, params)
	} else {
		row, err = txQueries.UpdateProduct(ctx, queries.UpdateProductParams{
			ID: *productID, Sku: params.Sku, Category: params.Category, Name: params.Name, Description: params.Description,
			Translations: params.Translations, SearchText: params.SearchText, Price: params.Price, Stock: params.Stock, Images: params.Images,
		})
	}
	if database.HasErrorCode(err, database.UniqueViolation) {
		return queries.Product{}, errSKUTaken
	}
	return row, err
}

// CreateProduct puts a product on sale.
func (service *Service) CreateProduct(ctx context.Context, product NewProduct) (AdminProduct, error) {
	row, err := saveProduct(ctx, service.queries, nil, product)
	return service.describeProduct(ctx, row, err)
}

func (service *Service) updateProduct(ctx context.Context, productID uuid.UUID, update ProductUpdate) (AdminProduct, error) {
	var row queries.Product
	err := pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		lockedRows, err := txQueries.LockProducts(ctx, []uuid.UUID{productID})
		if err != nil {
			return err
		}
		if len(lockedRows) == 0 {
			return errProductNotFound
		}
		current := lockedRows[0]
		if current.Version != update.Version {
			return errVersionConflict
		}
		stock := current.Stock + update.StockChange
		if stock < 0 {
			return httpapi.NewError(http.StatusConflict, "insufficient_stock", fmt.Sprintf("stockChange is %d but only %d are in stock", update.StockChange, current.Stock))
		}
		row, err = saveProduct(ctx, txQueries, &productID, NewProduct{ProductFields: update.ProductFields, Stock: stock})
		return err
	})
	return service.describeProduct(ctx, row, err)
}

func (service *Service) setProductArchived(ctx context.Context, productID uuid.UUID, isArchived bool) (AdminProduct, error) {
	row, err := service.queries.SetProductArchived(ctx, queries.SetProductArchivedParams{ID: productID, IsArchived: isArchived})
	return service.describeProduct(ctx, row, err)
}
