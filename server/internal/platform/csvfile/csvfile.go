// Package csvfile reads CSV as spreadsheets save it: any common delimiter and encoding,
// title rows above the header, and numbers in local notation.
package csvfile

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	unicodeencoding "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// maxHeaderRecordIndex bounds the search for the header below title rows.
const maxHeaderRecordIndex = 20

var delimiters = []rune{',', ';', '\t', '|'}

// Column describes a column to read. Headers match whatever their case, spaces and punctuation.
type Column struct {
	Name       string
	Aliases    []string
	IsRequired bool
}

// Row is a record below the header.
type Row struct {
	// Line is where the record starts in the file, counted from 1.
	Line int
	// Err says why the record is unusable. The other rows are still read.
	Err error

	cells  []string
	header *header
}

// Get returns the trimmed cell of the column, or "" if the file lacks the column.
func (row Row) Get(columnName string) string {
	index, ok := row.header.indexByName[columnName]
	if !ok || index >= len(row.cells) {
		return ""
	}
	return strings.TrimSpace(row.cells[index])
}

// IgnoredColumns returns the file's headers that match no column, or that repeat one. It is never nil.
func (row Row) IgnoredColumns() []string {
	readIndexes := slices.Collect(maps.Values(row.header.indexByName))
	names := []string{}
	for index, cell := range row.header.cells {
		if name := strings.TrimSpace(cell); name != "" && !slices.Contains(readIndexes, index) {
			names = append(names, name)
		}
	}
	return names
}

type header struct {
	indexByName map[string]int
	cells       []string
}

// Read returns the rows that are not blank. It fails if no row names every required column.
func Read(source io.Reader, columns []Column) ([]Row, error) {
	// A byte order mark selects UTF-8 or UTF-16. Without one the bytes pass unchanged.
	content, err := io.ReadAll(transform.NewReader(source, unicodeencoding.BOMOverride(transform.Nop)))
	if err != nil {
		return nil, fmt.Errorf("read CSV: %w", err)
	}
	text := strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(string(content))

	for _, delimiter := range delimiters {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma = delimiter
		reader.FieldsPerRecord = -1
		reader.TrimLeadingSpace = delimiter != '\t'
		if found, ok := findHeader(reader, columns); ok {
			return readRows(reader, &found), nil
		}
	}
	var requiredNames []string
	for _, column := range columns {
		if column.IsRequired {
			requiredNames = append(requiredNames, column.Name)
		}
	}
	return nil, fmt.Errorf("CSV has no header row with the columns %s", strings.Join(requiredNames, ", "))
}

func findHeader(reader *csv.Reader, columns []Column) (header, bool) {
	for range maxHeaderRecordIndex {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if indexByName, ok := matchColumns(cells, columns); ok && err == nil {
			return header{indexByName: indexByName, cells: cells}, true
		}
	}
	return header{}, false
}

func matchColumns(cells []string, columns []Column) (map[string]int, bool) {
	indexByName := map[string]int{}
	for _, column := range columns {
		index := findColumnIndex(cells, column)
		if index >= 0 {
			indexByName[column.Name] = index
		} else if column.IsRequired {
			return nil, false
		}
	}
	return indexByName, len(indexByName) > 0
}

// findColumnIndex prefers the column's name to its aliases, and returns -1 if cells has neither.
func findColumnIndex(cells []string, column Column) int {
	for _, name := range append([]string{column.Name}, column.Aliases...) {
		index := slices.IndexFunc(cells, func(cell string) bool { return normalizeHeader(cell) == normalizeHeader(name) })
		if index >= 0 {
			return index
		}
	}
	return -1
}

func normalizeHeader(name string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Letter, unicode.Digit, unicode.Mark) {
			return unicode.ToLower(character)
		}
		return -1
	}, name)
}

func readRows(reader *csv.Reader, fileHeader *header) []Row {
	var rows []Row
	for {
		cells, err := reader.Read()
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			rows = append(rows, Row{Line: parseError.StartLine, Err: describeParseError(parseError), header: fileHeader})
			continue
		}
		if err != nil {
			return rows // The source is a string, so this is io.EOF.
		}
		if isBlank(cells) || slices.Equal(cells, fileHeader.cells) {
			continue
		}
		line, _ := reader.FieldPos(0)
		rows = append(rows, newRow(line, cells, fileHeader))
	}
}

func describeParseError(parseError *csv.ParseError) error {
	if parseError.Line > parseError.StartLine {
		return fmt.Errorf("%w; the record extends to line %d", parseError.Err, parseError.Line)
	}
	return parseError.Err
}

func newRow(line int, cells []string, fileHeader *header) Row {
	row := Row{Line: line, cells: cells, header: fileHeader}
	columnCount := len(fileHeader.cells)
	if len(cells) > columnCount && !isBlank(cells[columnCount:]) {
		row.Err = fmt.Errorf("row has %d cells but the header has %d", len(cells), columnCount)
	}
	for name := range fileHeader.indexByName {
		if cell := row.Get(name); !utf8.ValidString(cell) || strings.ContainsRune(cell, 0) {
			row.Err = fmt.Errorf("column %s is not UTF-8 text; save the file as CSV UTF-8", name)
		}
	}
	return row
}

func isBlank(cells []string) bool {
	return strings.TrimSpace(strings.Join(cells, "")) == ""
}
