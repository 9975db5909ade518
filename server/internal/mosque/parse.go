package mosque

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"math"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"islamicallone/server/internal/platform/csvfile"
)

const maxNameLength = 200

// Batch is the content of one file or Overpass response.
type Batch struct {
	// Problems describes each invalid row, with its line.
	Problems []error

	records []record
}

type record struct {
	position
	name string
}

// Parse reads Overpass JSON, GeoJSON or CSV. An invalid row is a problem of the batch, not an error.
func Parse(source io.Reader) (Batch, error) {
	content, err := io.ReadAll(transform.NewReader(source, unicode.BOMOverride(transform.Nop)))
	if err != nil {
		return Batch{}, err
	}
	if start := bytes.TrimSpace(content); bytes.HasPrefix(start, []byte("{")) || bytes.HasPrefix(start, []byte("[")) {
		return parseJSON(content)
	}
	return parseCSV(content)
}

// addRow adds the row if it is valid, and a problem otherwise. parseErr is the error from reading the row.
func (batch *Batch) addRow(line int, row record, parseErr error) {
	row.name = strings.Join(strings.Fields(row.name), " ")
	err := parseErr
	if err == nil {
		err = validateRecord(row)
	}
	if err != nil {
		batch.Problems = append(batch.Problems, fmt.Errorf("line %d: %w", line, err))
		return
	}
	batch.records = append(batch.records, row)
}

func validateRecord(row record) error {
	switch {
	case math.Abs(row.lat) > 90:
		return fmt.Errorf("lat must be between -90 and 90, got %v", row.lat)
	case math.Abs(row.lon) > 180:
		return fmt.Errorf("lon must be between -180 and 180, got %v", row.lon)
	case row.position == position{}:
		return errors.New("lat and lon are both 0, which marks a missing position")
	case utf8.RuneCountInString(row.name) > maxNameLength:
		return fmt.Errorf("name must have at most %d characters", maxNameLength)
	case strings.ContainsAny(row.name, "\x00\uFFFD"):
		return errors.New("name is not UTF-8 text")
	default:
		return nil
	}
}

var csvColumns = []csvfile.Column{
	{Name: "lat", Aliases: []string{"latitude", "enlem", "অক্ষাংশ", "خط العرض"}, IsRequired: true},
	{Name: "lon", Aliases: []string{"longitude", "lng", "long", "boylam", "দ্রাঘিমাংশ", "خط الطول"}, IsRequired: true},
	{Name: "name", Aliases: []string{"mosque", "mosque name", "ad", "adı", "isim", "নাম", "الاسم"}, IsRequired: true},
}

func parseCSV(content []byte) (Batch, error) {
	rows, err := csvfile.Read(bytes.NewReader(content), csvColumns)
	if err != nil {
		return Batch{}, err
	}
	var batch Batch
	for _, row := range rows {
		parsed, err := parseCSVRow(row)
		batch.addRow(row.Line, parsed, err)
	}
	return batch, nil
}

func parseCSVRow(row csvfile.Row) (record, error) {
	if row.Err != nil {
		return record{}, row.Err
	}
	lat, err := csvfile.ParseDecimal(row.Get("lat"))
	if err != nil {
		return record{}, fmt.Errorf("lat: %w", err)
	}
	lon, err := csvfile.ParseDecimal(row.Get("lon"))
	if err != nil {
		return record{}, fmt.Errorf("lon: %w", err)
	}
	return record{position{lat.InexactFloat64(), lon.InexactFloat64()}, row.Get("name")}, nil
}
