package shop

import (
	"github.com/danielgtaylor/huma/v2"
	"github.com/shopspring/decimal"
)

const fractionDigitCount = 2

// Amount is a sum of money as a decimal string, such as "1250.00".
type Amount string

// Schema limits an Amount in a request to what a price column holds.
func (Amount) Schema(huma.Registry) *huma.Schema {
	return &huma.Schema{
		Type:               huma.TypeString,
		Pattern:            `^\d{1,8}(\.\d{1,2})?$`,
		PatternDescription: "a decimal number with at most 8 integer and 2 fraction digits",
	}
}

func formatAmount(value decimal.Decimal) Amount {
	return Amount(value.StringFixed(fractionDigitCount))
}

// toDecimal requires an amount that passed its schema or came from formatAmount.
func (amount Amount) toDecimal() decimal.Decimal {
	return decimal.RequireFromString(string(amount))
}
