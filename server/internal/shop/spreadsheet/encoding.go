// Package spreadsheet handles what spreadsheet programs do to CSV: code pages on saving, and formulas on opening.
package spreadsheet

import (
	"bytes"
	"errors"
	"fmt"
	"unicode/utf8"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// DecodeText converts UTF-16 with a byte order mark, or the Windows code page of Excel's plain
// "CSV" format, to UTF-8.
func DecodeText(file []byte) ([]byte, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(detectEncoding(file).NewDecoder()), file)
	if err != nil {
		return nil, fmt.Errorf("the file's encoding cannot be read: %w", err)
	}
	if bytes.IndexByte(decoded, 0) >= 0 {
		return nil, errors.New("the file is a workbook or another binary file; save it as CSV UTF-8")
	}
	return decoded, nil
}

// detectEncoding relies on Arabic words having only non-ASCII letters, while Turkish and Western
// words mix them with ASCII. Windows-1254 equals Windows-1252 except for eight rare letters.
func detectEncoding(file []byte) encoding.Encoding {
	if utf8.Valid(file) {
		return unicode.UTF8
	}
	nonASCIIPairCount, mixedPairCount := 0, 0
	for index := 1; index < len(file); index++ {
		lower, higher := min(file[index-1], file[index]), max(file[index-1], file[index])
		switch {
		case lower >= utf8.RuneSelf:
			nonASCIIPairCount++
		case higher >= utf8.RuneSelf && lower >= 'A':
			mixedPairCount++
		}
	}
	if nonASCIIPairCount > 2*mixedPairCount {
		return charmap.Windows1256
	}
	return charmap.Windows1254
}
