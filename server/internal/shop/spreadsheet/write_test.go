package spreadsheet_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/shop/spreadsheet"
)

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
