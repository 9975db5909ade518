// Package spreadsheet reads and writes CSV files as spreadsheet programs save and open them.
package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"strings"
)

// Table is a parsed file without its blank rows.
type Table struct {
	// Header holds the column names in lower case, with underscores for spaces and hyphens.
	Header []string
	Rows   []Row
	// UsesDecimalComma is true for a semicolon delimiter, which spreadsheets choose in locales
	// whose decimal mark is a comma.
	UsesDecimalComma bool
}

// Row is one record below the header.
type Row struct {
	// Number is the row number that a spreadsheet shows, counting from 1.
	Number int
	Cells  []string
}

var (
	delimiterDirective = regexp.MustCompile(`^(?i)"?sep=([,;\t|])"?[,;\t]*\n`)
	newlineReplacer    = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	columnNameReplacer = strings.NewReplacer(" ", "_", "-", "_")
	zipSignature       = []byte("PK\x03\x04")
)

// ReadTable parses file, whose first non-blank row is the header. Its errors are meant for the
// person who supplied the file.
func ReadTable(file []byte) (Table, error) {
	if bytes.HasPrefix(file, zipSignature) {
		return Table{}, errors.New("the file is a workbook; save it as CSV UTF-8")
	}
	text, err := decodeText(file)
	if err != nil {
		return Table{}, err
	}
	text, delimiter := findDelimiter(newlineReplacer.Replace(text))
	rows, err := readRows(text, delimiter)
	if err != nil {
		return Table{}, err
	}
	if len(rows) == 0 {
		return Table{}, errors.New("the file is empty")
	}

	table := Table{Rows: rows[1:], UsesDecimalComma: delimiter == ';'}
	for _, name := range rows[0].Cells {
		table.Header = append(table.Header, columnNameReplacer.Replace(strings.ToLower(name)))
	}
	return table, nil
}

// findDelimiter returns text without Excel's "sep=" line, and the delimiter that this line names
// or else the one most frequent in the header.
func findDelimiter(text string) (string, rune) {
	if match := delimiterDirective.FindStringSubmatch(text); match != nil {
		return text[len(match[0]):], rune(match[1][0])
	}
	header, _, _ := strings.Cut(strings.TrimLeft(text, "\n "), "\n")
	delimiter := ','
	for _, candidate := range ";\t" {
		if strings.Count(header, string(candidate)) > strings.Count(header, string(delimiter)) {
			delimiter = candidate
		}
	}
	return text, delimiter
}

func readRows(text string, delimiter rune) ([]Row, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1

	var rows []Row
	// A line break inside a cell adds a line to the file but no row to the sheet.
	embeddedLineCount := 0
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if err != nil {
			return nil, fmt.Errorf("the file is not valid CSV: %w", err)
		}
		line, _ := reader.FieldPos(0)
		row := Row{Number: line - embeddedLineCount, Cells: cells}
		for index, cell := range cells {
			embeddedLineCount += strings.Count(cell, "\n")
			cells[index] = strings.TrimSpace(cell)
		}
		if strings.Join(cells, "") != "" {
			rows = append(rows, row)
		}
	}
}
