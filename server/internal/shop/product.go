package shop

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/platform/language"
	"islamicallone/server/internal/shop/queries"
)

const lowStockThreshold = 5

var errProductNotFound = httpapi.NewNotFoundError("product")

// Category is a section of the shop.
type Category string

var categories = []Category{"tasbih", "attar", "premium", "essentials"}

// Schema makes a Category an enum in requests and in openapi.json.
func (Category) Schema(huma.Registry) *huma.Schema { return newEnumSchema(categories) }

func newEnumSchema[Value ~string](values []Value) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString}
	for _, value := range values {
		schema.Enum = append(schema.Enum, string(value))
	}
	return schema
}

// ProductText is a product's text in one language. An empty field falls back to the product's own.
type ProductText struct {
	Name        string `json:"name"        maxLength:"120"`
	Description string `json:"description" maxLength:"2000"`
}

// Product is a product as shoppers see it.
type Product struct {
	ID           uuid.UUID                     `json:"id"`
	Category     Category                      `json:"category"`
	Name         string                        `json:"name"`
	Description  string                        `json:"description"`
	Translations map[language.Code]ProductText `json:"translations"`
	Price        Amount                        `json:"price"`
	Currency     string                        `json:"currency"`
	Images       []string                      `json:"images" doc:"Paths on this server. Append /thumbnail for a small version."`
	Stock        int32                         `json:"stock"`

	number int64
}

// AdminProduct is a product as operators see it.
type AdminProduct struct {
	Product
	SKU        string `json:"sku"`
	IsArchived bool   `json:"isArchived"`
	Version    int32  `json:"version" doc:"Counts operators' edits. Sales do not change it."`
}

// ProductQuery selects a page of products, newest first.
type ProductQuery struct {
	httpapi.PageQuery
	Category Category `query:"category"`
	Search   string   `query:"search" maxLength:"100" doc:"Words of the name, description or SKU, in any language."`
}

type productFilter struct {
	ProductQuery
	ids        []uuid.UUID
	isArchived bool
	isLowStock bool
}

func convertProduct(row queries.Product, currency string) (AdminProduct, error) {
	product := AdminProduct{
		Product: Product{
			ID:          row.ID,
			Category:    Category(row.Category),
			Name:        row.Name,
			Description: row.Description,
			Price:       formatAmount(row.Price),
			Currency:    currency,
			Images:      row.Images,
			Stock:       row.Stock,
			number:      row.Number,
		},
		SKU:        row.Sku,
		IsArchived: row.IsArchived,
		Version:    row.Version,
	}
	return product, json.Unmarshal(row.Translations, &product.Translations)
}

// describeProducts converts rows, and adds the shop's currency to them.
func (service *Service) describeProducts(ctx context.Context, rows []queries.Product) ([]AdminProduct, error) {
	settings, err := service.loadSettings(ctx)
	if err != nil {
		return nil, err
	}
	products := make([]AdminProduct, len(rows))
	for index, row := range rows {
		if products[index], err = convertProduct(row, settings.Currency); err != nil {
			return nil, fmt.Errorf("decode product %s: %w", row.ID, err)
		}
	}
	return products, nil
}

// describeProduct takes the result of a query for one product.
func (service *Service) describeProduct(ctx context.Context, row queries.Product, queryErr error) (AdminProduct, error) {
	if errors.Is(queryErr, pgx.ErrNoRows) {
		return AdminProduct{}, errProductNotFound
	}
	if queryErr != nil {
		return AdminProduct{}, fmt.Errorf("query product: %w", queryErr)
	}
	products, err := service.describeProducts(ctx, []queries.Product{row})
	if err != nil {
		return AdminProduct{}, err
	}
	return products[0], nil
}

func (service *Service) loadProduct(ctx context.Context, productID uuid.UUID) (AdminProduct, error) {
	row, err := service.queries.GetProduct(ctx, productID)
	return service.describeProduct(ctx, row, err)
}

func (service *Service) listProducts(ctx context.Context, filter productFilter) (httpapi.Page[AdminProduct], error) {
	beforeNumber, err := httpapi.DecodeCursor(filter.PageQuery, firstPageKey)
	if err != nil {
		return httpapi.Page[AdminProduct]{}, err
	}
	stockLimit := int32(math.MaxInt32)
	if filter.isLowStock {
		stockLimit = lowStockThreshold
	}
	searchPatterns := createWordPatterns(filter.Search)
	params := queries.ListProductsParams{
		BeforeNumber:   beforeNumber,
		IsArchived:     filter.isArchived,
		MaxStock:       stockLimit,
		Category:       string(filter.Category),
		Ids:            append([]uuid.UUID{}, filter.ids...), // pgx sends a nil slice as NULL.
		SearchPatterns: searchPatterns,
		IndexedPattern: findLongestPattern(searchPatterns),
		RowLimit:       filter.RowLimit(),
	}
	var rows []queries.Product
	err = service.runWithCustomPlans(ctx, func(txQueries *queries.Queries) (err error) {
		rows, err = txQueries.ListProducts(ctx, params)
		return err
	})
	if err != nil {
		return httpapi.Page[AdminProduct]{}, fmt.Errorf("list products: %w", err)
	}
	products, err := service.describeProducts(ctx, rows)
	if err != nil {
		return httpapi.Page[AdminProduct]{}, err
	}
	return httpapi.NewPage(filter.PageQuery, products, func(product AdminProduct) int64 { return product.number })
}

// ListImagePaths returns each image in use: those of every product, archived or not, and those that orders show.
func (service *Service) ListImagePaths(ctx context.Context) ([]string, error) {
	paths, err := service.queries.ListImagePaths(ctx)
	if err != nil {
		return nil, fmt.Errorf("list product images: %w", err)
	}
	return paths, nil
}
