package shop

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/platform/csvfile"
	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/shop/queries"
)

var (
	errInvalidRows     = httpapi.NewError(http.StatusBadRequest, "invalid_rows", "the file has invalid rows, which its preview lists")
	errPreviewOutdated = httpapi.NewError(http.StatusConflict, "preview_outdated", "the file or its products changed after the preview")
)

// ImportError says what is wrong with a row, in words for the operator.
type ImportError struct {
	Column  string `json:"column,omitempty" doc:"Absent if the whole row is at fault."`
	Message string `json:"message"`
}

// ImportRow is a row of the file, as it would be saved.
type ImportRow struct {
	Line          int           `json:"line" doc:"Where the row starts in the file, counted from 1."`
	Action        string        `json:"action" enum:"create,update"`
	SKU           string        `json:"sku"`
	Name          string        `json:"name"`
	Category      string        `json:"category"`
	Price         string        `json:"price"`
	Stock         int32         `json:"stock"`
	PreviousPrice Amount        `json:"previousPrice,omitempty"`
	PreviousStock *int32        `json:"previousStock,omitempty"`
	Errors        []ImportError `json:"errors"`

	productID *uuid.UUID
	product   NewProduct
}

// ImportPreview is what an import would do.
type ImportPreview struct {
	Rows            []ImportRow `json:"rows"`
	CreateCount     int         `json:"createCount"`
	UpdateCount     int         `json:"updateCount"`
	InvalidRowCount int         `json:"invalidRowCount"`
	IgnoredColumns  []string    `json:"ignoredColumns" doc:"Headers of the file that the import does not read."`
	PreviewToken    string      `json:"previewToken" doc:"Stops matching after an edit to a listed product, or a sale of one whose stock the file sets."`
}

func (service *Service) previewImport(ctx context.Context, file []byte) (ImportPreview, error) {
	return planImport(ctx, service.queries, file)
}

// importProducts saves every row or none. A file's stock is a count, so previewToken keeps it from
// overwriting sales that the operator has not seen.
func (service *Service) importProducts(ctx context.Context, file []byte, previewToken string) (ImportPreview, error) {
	var plan ImportPreview
	err := pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) (err error) {
		txQueries := queries.New(tx)
		if plan, err = planImport(ctx, txQueries, file); err != nil {
			return err
		}
		if plan.InvalidRowCount > 0 {
			return errInvalidRows
		}
		if plan.PreviewToken != previewToken {
			return errPreviewOutdated
		}
		for _, row := range plan.Rows {
			if _, err := saveProduct(ctx, txQueries, row.productID, row.product); err != nil {
				return fmt.Errorf("save line %d: %w", row.Line, err)
			}
		}
		return nil
	})
	return plan, err
}

// planImport locks the file's existing products for the transaction of txQueries, if it has one.
func planImport(ctx context.Context, txQueries *queries.Queries, file []byte) (ImportPreview, error) {
	records, err := readImportFile(file)
	if err != nil {
		return ImportPreview{}, httpapi.NewError(http.StatusBadRequest, "invalid_file", err.Error())
	}
	productBySKU, err := lockListedProducts(ctx, txQueries, records)
	if err != nil {
		return ImportPreview{}, err
	}

	plan := ImportPreview{IgnoredColumns: records[0].IgnoredColumns()}
	fingerprint := fmt.Appendf(nil, "%x", sha256.Sum256(file))
	lineBySKU := map[string]int{}
	for _, record := range records {
		lowerSKU := strings.ToLower(record.Get("sku"))
		existing := productBySKU[lowerSKU]
		row := parseImportRow(record, existing)
		if firstLine, isRepeated := lineBySKU[lowerSKU]; isRepeated && lowerSKU != "" {
			row.addError("sku", fmt.Sprintf("Line %d has the same SKU.", firstLine))
		} else {
			lineBySKU[lowerSKU] = record.Line
		}
		plan.Rows = append(plan.Rows, row)

		switch {
		case len(row.Errors) > 0:
			plan.InvalidRowCount++
		case existing == nil:
			plan.CreateCount++
		default:
			plan.UpdateCount++
			fingerprint = fmt.Appendf(fingerprint, " %s version %d", existing.ID, existing.Version)
			if record.Get("stock") != "" {
				fingerprint = fmt.Appendf(fingerprint, " stock %d", existing.Stock)
			}
		}
	}
	token := sha256.Sum256(fingerprint)
	plan.PreviewToken = hex.EncodeToString(token[:])
	return plan, nil
}

// lockListedProducts returns the products that records name, by lower-case SKU.
func lockListedProducts(ctx context.Context, txQueries *queries.Queries, records []csvfile.Row) (map[string]*AdminProduct, error) {
	var lowerSKUs []string
	for _, record := range records {
		if record.Err == nil {
			lowerSKUs = append(lowerSKUs, strings.ToLower(record.Get("sku")))
		}
	}
	rows, err := txQueries.LockProductsBySKU(ctx, lowerSKUs)
	if err != nil {
		return nil, fmt.Errorf("lock products: %w", err)
	}
	productBySKU := map[string]*AdminProduct{}
	for _, row := range rows {
		product, err := convertProduct(row, "")
		if err != nil {
			return nil, fmt.Errorf("decode product %s: %w", row.ID, err)
		}
		productBySKU[strings.ToLower(row.Sku)] = &product
	}
	return productBySKU, nil
}
