package content

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"islamicallone/server/internal/platform/language"
)

// The notice above the header names the language in its source address, and the version.
var (
	noticeLanguagePattern = regexp.MustCompile(`Source: https://hadeethenc\.com/(\w+)`)
	noticeVersionPattern  = regexp.MustCompile(`\(v([\d.]+)\)`)
)

var requiredColumns = []string{"id", "title", "hadith_text", "explanation", "grade", "takhrij"}

// Workbook is HadeethEnc's export of one language.
type Workbook struct {
	language language.Code
	version  string
	rowsByID map[int]workbookRow
}

// workbookRow holds a row's cells by column name.
type workbookRow map[string]string

// ReadWorkbook reads an .xlsx file as HadeethEnc publishes it.
func ReadWorkbook(path string) (Workbook, error) {
	file, err := excelize.OpenFile(path)
	if err != nil {
		return Workbook{}, fmt.Errorf("%s: expected an .xlsx workbook: %w", path, err)
	}
	defer file.Close()
	rows, err := file.GetRows(file.GetSheetName(0), excelize.Options{RawCellValue: true})
	if err != nil {
		return Workbook{}, fmt.Errorf("%s: %w", path, err)
	}
	workbook, err := parseWorkbook(rows)
	if err != nil {
		return Workbook{}, fmt.Errorf("%s: %w", path, err)
	}
	return workbook, nil
}

func parseWorkbook(rows [][]string) (Workbook, error) {
	headerIndex := slices.IndexFunc(rows, func(cells []string) bool { return slices.Contains(cells, "hadith_text") })
	if headerIndex < 0 {
		return Workbook{}, errors.New("the first sheet has no header row with a hadith_text column")
	}
	header := rows[headerIndex]
	for _, column := range requiredColumns {
		if !slices.Contains(header, column) {
			return Workbook{}, fmt.Errorf("row %d: the header has no %s column", headerIndex+1, column)
		}
	}
	workbook, err := parseNotice(strings.Join(slices.Concat(rows[:headerIndex]...), "\n"))
	if err != nil {
		return Workbook{}, err
	}
	for index := headerIndex + 1; index < len(rows); index++ {
		if err := workbook.addRow(header, rows[index]); err != nil {
			return Workbook{}, fmt.Errorf("row %d: %w", index+1, err)
		}
	}
	return workbook, nil
}

func parseNotice(notice string) (Workbook, error) {
	languageMatch := noticeLanguagePattern.FindStringSubmatch(notice)
	versionMatch := noticeVersionPattern.FindStringSubmatch(notice)
	if languageMatch == nil || versionMatch == nil {
		return Workbook{}, errors.New("HadeethEnc's notice with the source and version is missing above the header; use the file as downloaded")
	}
	code := language.Code(languageMatch[1])
	if !code.IsSupported() {
		return Workbook{}, fmt.Errorf("language must be one of %v, got %q", language.All, code)
	}
	return Workbook{language: code, version: versionMatch[1], rowsByID: map[int]workbookRow{}}, nil
}

func (workbook Workbook) addRow(header, cells []string) error {
	if isBlank(strings.Join(cells, "")) {
		return nil
	}
	row := workbookRow{}
	for index, cell := range cells[:min(len(cells), len(header))] {
		row[header[index]] = cell
	}
	id, err := strconv.Atoi(strings.TrimSpace(row["id"]))
	if err != nil || id < 1 {
		return fmt.Errorf("id must be a positive integer, got %q", row["id"])
	}
	if _, isDuplicate := workbook.rowsByID[id]; isDuplicate {
		return fmt.Errorf("id %d occurs twice", id)
	}
	workbook.rowsByID[id] = row
	return nil
}

func isBlank(text string) bool {
	return strings.TrimSpace(text) == ""
}
