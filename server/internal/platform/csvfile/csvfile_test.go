package csvfile_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"islamicallone/server/internal/platform/csvfile"
)

var columns = []csvfile.Column{
	{Name: "name", Aliases: []string{"title"}, IsRequired: true},
	{Name: "unit_price", IsRequired: true},
}

func readRows(t *testing.T, content string) []csvfile.Row {
	t.Helper()
	rows, err := csvfile.Read(strings.NewReader(content), columns)
	require.NoError(t, err)
	return rows
}

func TestReadsSpreadsheetVariants(t *testing.T) {
	utf16Content, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("name\tunit_price\r\nআতর\t5\r\n")
	require.NoError(t, err)

	for name, content := range map[string]string{
		"semicolons":      "name;unit_price\nআতর;5\n",
		"byte order mark": "\uFEFFname,unit_price\r\nআতর,5\r\n",
		"UTF-16":          utf16Content,
		"title rows":      "Price list, 2027\n\n;\nname;unit_price\nআতর;5\n",
		"sep line":        "sep=;\nname;unit_price\nআতর;5\n",
		"other headers":   " Unit Price ,note,TITLE\n5,,আতর\n",
		"blank rows":      "name,unit_price\n,\n আতর , 5 ,,\n\n",
	} {
		t.Run(name, func(t *testing.T) {
			rows := readRows(t, content)

			require.Len(t, rows, 1)
			require.NoError(t, rows[0].Err)
			assert.Equal(t, []string{"আতর", "5"}, []string{rows[0].Get("name"), rows[0].Get("unit_price")})
		})
	}
}

func TestLineCountsTitleRowsAndMultilineCells(t *testing.T) {
	rows := readRows(t, "Title\nname,unit_price\n\"two\nlines\",5\nlast,6\n")

	assert.Equal(t, []int{3, 5}, []int{rows[0].Line, rows[1].Line})
}

func TestIgnoredColumnsListsUnknownAndRepeatedHeaders(t *testing.T) {
	rows := readRows(t, "name,Stock (units),unit_price,,title\nOud,3,5,,Attar\n")

	assert.Equal(t, []string{"Stock (units)", "title"}, rows[0].IgnoredColumns())
}

func TestRowAfterAnInvalidRowIsRead(t *testing.T) {
	for badRow, expectedError := range map[string]string{"a,5,50": "3 cells", "\xfe,5": "not UTF-8", `"a"b,5`: "quote"} {
		rows := readRows(t, "name,unit_price\n"+badRow+"\nnext,6\n")

		require.ErrorContains(t, rows[0].Err, expectedError)
		assert.Equal(t, "next", rows[1].Get("name"))
	}
}

func TestMissingHeaderNamesRequiredColumns(t *testing.T) {
	_, err := csvfile.Read(strings.NewReader("name,cost\na,5\n"), columns)

	assert.ErrorContains(t, err, "name, unit_price")
}

func TestParseDecimalReadsLocalNotation(t *testing.T) {
	for _, cell := range []string{"-23.781", "-23,781", "-2.3781e+01", "−২৩.৭৮১", "-٢٣٫٧٨١"} {
		number, err := csvfile.ParseDecimal(cell)

		require.NoError(t, err)
		assert.Equal(t, "-23.781", number.String())
	}
}

func TestParseDecimalRefusesOtherText(t *testing.T) {
	for _, cell := range []string{"", "NaN", "1e300", "1.2.3", "12 abc", "23 48", "23'48"} {
		_, err := csvfile.ParseDecimal(cell)

		assert.Error(t, err, cell)
	}
}

func TestParseAmountReadsGrouping(t *testing.T) {
	for cell, expectedAmount := range map[string]string{
		"1,250": "1250", "1.250": "1250", "1.250,50": "1250.5", "1,25,000.50": "125000.5", "1 250,5": "1250.5", "12,50": "12.5",
	} {
		amount, err := csvfile.ParseAmount(cell)

		require.NoError(t, err)
		assert.Equal(t, expectedAmount, amount.String())
	}
}

func TestParseAmountRefusesThreeDecimalPlaces(t *testing.T) {
	_, err := csvfile.ParseAmount("0.125")

	assert.ErrorContains(t, err, "at most 2 decimal places")
}
