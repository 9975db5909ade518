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

func TestDecodeTextReadsWhatSpreadsheetsSave(t *testing.T) {
	for text, textEncoding := range map[string]encoding.Encoding{
		"sku,name\na,আতর":          unicode.UTF8BOM,
		"sku\tname\na\tআতর":        unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
		"sku,name\na,Café’s":       charmap.Windows1252,
		"sku;name\na;Zikir yüzüğü": charmap.Windows1254,
		"sku,name\na,مسك أبيض":     charmap.Windows1256,
	} {
		file, err := textEncoding.NewEncoder().Bytes([]byte(text))
		require.NoError(t, err)

		decoded, err := spreadsheet.DecodeText(file)

		require.NoError(t, err)
		assert.Equal(t, text, string(decoded))
	}
}

func TestDecodeTextRefusesAWorkbook(t *testing.T) {
	_, err := spreadsheet.DecodeText([]byte("PK\x03\x04\x14\x00"))

	assert.ErrorContains(t, err, "workbook")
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
		writer, err := spreadsheet.NewWriter(&file, []string{"1", cell})
		require.NoError(t, err)
		require.NoError(t, writer.Flush())

		cells, err := csv.NewReader(strings.NewReader(file.String())).Read()
		require.NoError(t, err)
		assert.Equal(t, expected, cells[1])
	}
}
