package spreadsheet_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"islamicallone/server/internal/shop/spreadsheet"
)

func encodeText(t *testing.T, textEncoding encoding.Encoding, text string) string {
	t.Helper()
	encoded, err := textEncoding.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestReadTableReadsWhatSpreadsheetsSave(t *testing.T) {
	utf16 := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM)
	for name, testCase := range map[string]struct{ file, expectedName string }{
		"UTF-8 with a byte order mark": {"\uFEFFSKU,Name\r\na,আতর\r\n", "আতর"},
		"semicolons":                   {"sku;name\na;Oud, 12 ml\n", "Oud, 12 ml"},
		"sep directive":                {"sep=|\r\nsku|name\r\na|Oud\r\n", "Oud"},
		"UTF-16 with tabs":             {encodeText(t, utf16, "sku\tname\r\na\tআতর\r\n"), "আতর"},
		"Windows-1252":                 {encodeText(t, charmap.Windows1252, "sku,name\na,Café’s"), "Café’s"},
		"Windows-1254":                 {encodeText(t, charmap.Windows1254, "sku;name\na;Zikir yüzüğü"), "Zikir yüzüğü"},
		"Windows-1256":                 {encodeText(t, charmap.Windows1256, "sku,name\na,مسك أبيض"), "مسك أبيض"},
		"carriage returns":             {"sku,name\ra,Oud\r", "Oud"},
		"blank rows and padding":       {"\nsku, name\n,\n a , Oud \n,\n", "Oud"},
		"quoted line break":            {"sku,name\r\na,\"6\"\" mat\r\nred\"\r\n", "6\" mat\nred"},
	} {
		t.Run(name, func(t *testing.T) {
			table, err := spreadsheet.ReadTable([]byte(testCase.file))

			require.NoError(t, err)
			assert.Equal(t, []string{"sku", "name"}, table.Header)
			require.Len(t, table.Rows, 1)
			assert.Equal(t, []string{"a", testCase.expectedName}, table.Rows[0].Cells)
		})
	}
}

func TestReadTableNumbersRowsAsASpreadsheetDoes(t *testing.T) {
	table, err := spreadsheet.ReadTable([]byte("sku,name\na,\"two\nlines\"\n\nb,Oud\n"))

	require.NoError(t, err)
	assert.Equal(t, []int{2, 4}, []int{table.Rows[0].Number, table.Rows[1].Number})
}

func TestReadTableRefusesOtherFiles(t *testing.T) {
	for file, expectedMessage := range map[string]string{
		"":                   "empty",
		"PK\x03\x04rest":     "workbook",
		"\xd0\xcf\x11\x00":   "not text",
		"sku,name\na,\"open": "not valid CSV",
	} {
		_, err := spreadsheet.ReadTable([]byte(file))
		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestParseNumber(t *testing.T) {
	for _, testCase := range []struct {
		cell             string
		usesDecimalComma bool
		expected         string
	}{
		{"1,250.50", false, "1250.50"},
		{"৳ 1,25,000", false, "125000"},
		{"12,5", false, "12.5"},
		{"1.250,50 ₺", true, "1250.50"},
		{"1.250", true, "1250"},
		{"12.50", true, "12.50"},
		{"1\u00a0250,5", true, "1250.5"},
		{"1٬250٫5", true, "1250.5"},
		{"-5", false, ""},
		{"1E+05", false, ""},
		{"1,2,3", false, ""},
	} {
		number, isValid := spreadsheet.Table{UsesDecimalComma: testCase.usesDecimalComma}.ParseNumber(testCase.cell)
		assert.Equal(t, testCase.expected, number, testCase.cell)
		assert.Equal(t, testCase.expected != "", isValid, testCase.cell)
	}
}

func TestWriterEscapesFormulas(t *testing.T) {
	for cell, expected := range map[string]string{
		"=1+1":       "'=1+1",
		"+1":         "'+1",
		"-1":         "'-1",
		"@SUM(A1)":   "'@SUM(A1)",
		" \t=1":      " \t'=1",
		" =1":        "' =1",
		"＝1":         "'＝1",
		"Road 2;=1":  "Road 2;'=1",
		"Road 2\n=1": "Road 2\n'=1",
		"Road 2-B":   "Road 2-B",
	} {
		var file strings.Builder
		writer, err := spreadsheet.NewWriter(&file)
		require.NoError(t, err)
		require.NoError(t, writer.WriteRow("1", cell))
		require.NoError(t, writer.Flush())

		cells, err := csv.NewReader(strings.NewReader(file.String())).Read()
		require.NoError(t, err)
		assert.Equal(t, expected, cells[1])
	}
}
