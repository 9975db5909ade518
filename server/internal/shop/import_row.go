package shop

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/shopspring/decimal"

	"islamicallone/server/internal/platform/csvfile"
	"islamicallone/server/internal/platform/language"
)

const maxImportRowCount = 2000

// These limits match the tags of ProductFields and NewProduct.
const (
	maxNameLength        = 120
	maxDescriptionLength = 2000
	maxStock             = 1_000_000
	maxPrice             = 99_999_999
)

var (
	skuPattern      = regexp.MustCompile(`^[A-Za-z0-9][A-Za-z0-9._-]{0,39}$`)
	currencySymbols = regexp.MustCompile(`\p{Sc}`)
	// Excel's plain "CSV" format writes a question mark for each character outside its code page.
	lostCharacters = regexp.MustCompile(`\?{3,}`)
	// The labels that the app and the console show, where they differ from the category.
	categoryByLabel = map[string]Category{"digital tasbih": "tasbih", "daily essentials": "essentials"}
)

func readImportFile(file []byte) ([]csvfile.Row, error) {
	columns := []csvfile.Column{
		{Name: "sku", Aliases: []string{"code", "product code"}, IsRequired: true},
		{Name: "name", Aliases: []string{"title", "product name"}},
		{Name: "category"},
		{Name: "price"},
		{Name: "stock", Aliases: []string{"quantity", "qty"}},
		{Name: "description"},
	}
	for _, code := range language.All {
		columns = append(columns, csvfile.Column{Name: "name_" + string(code)}, csvfile.Column{Name: "description_" + string(code)})
	}
	records, err := csvfile.Read(bytes.NewReader(file), columns)
	switch {
	case err != nil:
		return nil, err
	case len(records) == 0:
		return nil, errors.New("the file has no rows below its header")
	case len(records) > maxImportRowCount:
		return nil, fmt.Errorf("the file has %d rows, and at most %d can be imported at once", len(records), maxImportRowCount)
	}
	return records, nil
}

// parseImportRow applies record to existing, which is nil for a new SKU. An empty cell keeps the existing value.
func parseImportRow(record csvfile.Row, existing *AdminProduct) ImportRow {
	row := ImportRow{Line: record.Line, Action: "create", Errors: []ImportError{}}
	row.product.SKU = record.Get("sku")
	row.product.Translations = map[language.Code]ProductText{}
	if existing != nil {
		row.copyExistingProduct(*existing)
	}

	if record.Err != nil {
		row.addError("", "The row cannot be read: "+record.Err.Error()+".")
	} else {
		row.readIdentity(record)
		row.readTexts(record)
		row.readNumbers(record)
	}
	product := row.product
	row.SKU, row.Name, row.Category, row.Price, row.Stock = product.SKU, product.Name, string(product.Category), string(product.Price), product.Stock
	return row
}

func (row *ImportRow) addError(column, message string) {
	row.Errors = append(row.Errors, ImportError{Column: column, Message: message})
}

func (row *ImportRow) copyExistingProduct(existing AdminProduct) {
	row.Action, row.productID = "update", &existing.ID
	row.PreviousPrice, row.PreviousStock = existing.Price, &existing.Stock
	row.product = NewProduct{Stock: existing.Stock, ProductFields: ProductFields{
		SKU: existing.SKU, Category: existing.Category, Name: existing.Name, Description: existing.Description,
		Translations: maps.Clone(existing.Translations), Price: existing.Price,
	}}
	for _, path := range existing.Images {
		row.product.Images = append(row.product.Images, ImagePath(path))
	}
}

func (row *ImportRow) readIdentity(record csvfile.Row) {
	if !skuPattern.MatchString(row.product.SKU) {
		row.addError("sku", "Enter up to 40 Latin letters, digits, dots, hyphens or underscores.")
	}
	for _, column := range []string{"name", "category", "price"} {
		if row.productID == nil && record.Get(column) == "" {
			row.addError(column, "A new product needs a "+column+".")
		}
	}
	if label := strings.ToLower(record.Get("category")); label != "" {
		row.product.Category = cmp.Or(categoryByLabel[label], Category(label))
		if !slices.Contains(categories, row.product.Category) {
			row.addError("category", "Enter tasbih, attar, premium or essentials.")
		}
	}
}

func (row *ImportRow) readTexts(record csvfile.Row) {
	readText := func(column, currentText string, maxLength int) string {
		cell := record.Get(column)
		if utf8.RuneCountInString(cell) > maxLength {
			row.addError(column, fmt.Sprintf("Use at most %d characters.", maxLength))
		}
		if lostCharacters.MatchString(cell) {
			row.addError(column, "Letters were replaced by question marks. Save the sheet again as CSV UTF-8.")
		}
		return cmp.Or(cell, currentText)
	}
	product := &row.product
	product.Name = readText("name", product.Name, maxNameLength)
	product.Description = readText("description", product.Description, maxDescriptionLength)
	for _, code := range language.All {
		text := ProductText{
			Name:        readText("name_"+string(code), product.Translations[code].Name, maxNameLength),
			Description: readText("description_"+string(code), product.Translations[code].Description, maxDescriptionLength),
		}
		if text != (ProductText{}) {
			product.Translations[code] = text
		}
	}
}

func (row *ImportRow) readNumbers(record csvfile.Row) {
	if cell := record.Get("price"); cell != "" {
		price, err := csvfile.ParseAmount(strings.TrimSpace(currencySymbols.ReplaceAllString(cell, "")))
		if err != nil || !price.IsPositive() || price.Floor().GreaterThan(decimal.NewFromInt(maxPrice)) {
			row.addError("price", fmt.Sprintf("Enter a price above 0 with at most 8 digits and 2 decimals, not %q.", cell))
		} else {
			row.product.Price = formatAmount(price)
		}
	}
	if cell := record.Get("stock"); cell != "" {
		stock, err := csvfile.ParseAmount(cell)
		if err != nil || !stock.IsInteger() || stock.IsNegative() || stock.GreaterThan(decimal.NewFromInt(maxStock)) {
			row.addError("stock", fmt.Sprintf("Enter a whole number from 0 to %d, not %q.", maxStock, cell))
		} else {
			row.product.Stock = int32(stock.IntPart())
		}
	}
}
