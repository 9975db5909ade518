// Package spreadsheet writes CSV that is safe to open in a spreadsheet program.
package spreadsheet

import (
	"encoding/csv"
	"io"
	"regexp"
)

// Without it, Excel reads a CSV file in the system's code page.
const byteOrderMark = "\uFEFF"

// A spreadsheet that splits on semicolons or tabs starts a cell after those, and after a line
// break, even inside our quotes.
var formulaStart = regexp.MustCompile(`(^|[;\t\r\n])([\p{Z}"]*[=+\-@＝＋－＠])`)

var digitsOnly = regexp.MustCompile(`^[0-9]+$`)

// Writer writes CSV in which no cell can run as a formula.
type Writer struct {
	records *csv.Writer
}

// NewWriter starts a UTF-8 file on output, with header as its first row.
func NewWriter(output io.Writer, header []string) (*Writer, error) {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return nil, err
	}
	writer := &Writer{records: csv.NewWriter(output)}
	writer.records.UseCRLF = true
	return writer, writer.WriteRow(header)
}

// KeepDigits marks an identifier that has only digits as text. As a number it would lose its
// leading zeros and be rounded.
func KeepDigits(identifier string) string {
	return digitsOnly.ReplaceAllString(identifier, "'$0")
}

// WriteRow puts an apostrophe before any text that could start a formula.
func (writer *Writer) WriteRow(cells []string) error {
	escapedCells := make([]string, len(cells))
	for index, cell := range cells {
		escapedCells[index] = formulaStart.ReplaceAllString(cell, "$1'$2")
	}
	return writer.records.Write(escapedCells)
}

// Flush writes the buffered rows to the output.
func (writer *Writer) Flush() error {
	writer.records.Flush()
	return writer.records.Error()
}
