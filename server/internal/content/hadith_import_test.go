package content_test

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/content"
)

// The rows of a sheet from buildSheets.
const noticeRow, headerRow, firstHadithRow = 0, 1, 2

type sheet = [][]any

var importedKey = content.Key{Kind: content.KindHadith, ID: "hadeethenc-7"}

// buildSheets returns, by language, a sheet with hadith 7 whose cells name their column and language.
func buildSheets() map[string]sheet {
	sheets := map[string]sheet{}
	for _, code := range []string{"ar", "bn", "en", "tr"} {
		sheets[code] = sheet{
			{fmt.Sprintf("# Source: https://hadeethenc.com/%s\n# Last update: 2026-01-01 (v1.2.0)", code)},
			{"id", "title", "hadith_text", "explanation", "grade", "takhrij"},
			{7, "title " + code, ` "text" <` + code + "> ", "explanation " + code, "grade " + code, "takhrij " + code},
		}
	}
	return sheets
}

func importSheets(t *testing.T, server *apptest.Server, sheets map[string]sheet) (string, error) {
	t.Helper()
	arguments := []string{"import-hadith"}
	for code, rows := range sheets {
		file := excelize.NewFile()
		for index, cells := range rows {
			require.NoError(t, file.SetSheetRow(file.GetSheetName(0), fmt.Sprint("A", index+1), &cells))
		}
		path := filepath.Join(t.TempDir(), code+".xlsx")
		require.NoError(t, file.SaveAs(path))
		arguments = append(arguments, path)
	}
	return server.RunCommand(arguments...)
}

func newImportedServer(t *testing.T) *apptest.Server {
	t.Helper()
	server := apptest.NewServer(t)
	_, err := importSheets(t, server, buildSheets())
	require.NoError(t, err)
	return server
}

func TestImportPublishesTheCellsVerbatimWithCredit(t *testing.T) {
	changes := listChanges(newImportedServer(t), 0).Changes

	require.Len(t, changes, 1)
	assert.JSONEq(t, `{
		"id": "hadeethenc-7", "topic": "general", "arabic": " \"text\" <ar> ",
		"meaning": {"ar": "explanation ar", "bn": " \"text\" <bn> ", "en": " \"text\" <en> ", "tr": " \"text\" <tr> "},
		"title": {"ar": "title ar", "bn": "title bn", "en": "title en", "tr": "title tr"},
		"grade": {"ar": "grade ar", "bn": "grade bn", "en": "grade en", "tr": "grade tr"},
		"source": {"reference": {"ar": "takhrij ar", "bn": "takhrij bn", "en": "takhrij en", "tr": "takhrij tr"}},
		"credit": {
			"publisher": "HadeethEnc.com",
			"version": {"ar": "1.2.0", "bn": "1.2.0", "en": "1.2.0", "tr": "1.2.0"},
			"url": {
				"ar": "https://hadeethenc.com/ar/browse/hadith/7", "bn": "https://hadeethenc.com/bn/browse/hadith/7",
				"en": "https://hadeethenc.com/en/browse/hadith/7", "tr": "https://hadeethenc.com/tr/browse/hadith/7"
			}
		}
	}`, string(changes[0].Document))
}

func TestImportCountsUntranslatedAndIncompleteHadith(t *testing.T) {
	sheets := buildSheets()
	for code := range sheets {
		sheets[code] = append(sheets[code], []any{}, []any{8, "title", "text", "explanation", "grade", "takhrij"})
	}
	sheets["tr"][firstHadithRow][2] = " "
	sheets["ar"] = append(sheets["ar"], []any{9, "title", "text", "explanation", "grade", "takhrij"})

	output, err := importSheets(t, apptest.NewServer(t), sheets)

	require.NoError(t, err)
	assert.Equal(t, "Skipped id 7: hadith_text is blank in the tr workbook.\n"+
		"Published 1 hadith; 0 unchanged, 1 skipped, 1 not in all four languages.\n", output)
}

func TestImportSkipsAHadithThatTheAppWouldRefuse(t *testing.T) {
	sheets := buildSheets()
	sheets["en"][firstHadithRow][2] = strings.Repeat("a", 30_001)

	output, err := importSheets(t, apptest.NewServer(t), sheets)

	require.ErrorContains(t, err, "no hadith is complete")
	assert.Contains(t, output, "Skipped id 7: document.meaning.en: maxLength")
}

func TestRepeatedImportPublishesNothing(t *testing.T) {
	server := newImportedServer(t)
	revision := listChanges(server, 0).Revision

	_, err := importSheets(t, server, buildSheets())

	require.NoError(t, err)
	assert.Empty(t, listChanges(server, revision).Changes)
}

func TestImportPublishesARevisedTranslation(t *testing.T) {
	server := newImportedServer(t)
	revision := listChanges(server, 0).Revision
	sheets := buildSheets()
	sheets["en"][firstHadithRow][2] = "revised"

	_, err := importSheets(t, server, sheets)

	require.NoError(t, err)
	assert.Contains(t, string(listChanges(server, revision).Changes[0].Document), "revised")
}

func TestImportKeepsAnOperatorsCorrection(t *testing.T) {
	server := newImportedServer(t)
	publishItem(t, server.NewContentService(), importedKey, 1, "corrected")

	_, err := importSheets(t, server, buildSheets())

	require.NoError(t, err)
	assert.JSONEq(t, string(buildDocument(importedKey, "corrected")), string(listChanges(server, 0).Changes[0].Document))
}

func TestImportRejectsInvalidWorkbooks(t *testing.T) {
	server := apptest.NewServer(t)
	for expectedMessage, modifySheet := range map[string]func(rows sheet) sheet{
		"notice with the source and version is missing": func(rows sheet) sheet { return rows[headerRow:] },
		"no header row":                                 func(rows sheet) sheet { return rows[:headerRow] },
		"row 2: the header has no grade column":         func(rows sheet) sheet { rows[headerRow][4] = "rank"; return rows },
		`row 4: id must be a positive integer, got "x"`: func(rows sheet) sheet { return append(rows, []any{"x"}) },
		"row 4: id 7 occurs twice":                      func(rows sheet) sheet { return append(rows, rows[firstHadithRow]) },
		"no hadith is complete":                         func(rows sheet) sheet { return rows[:firstHadithRow] },
		"got none for en":                               func(rows sheet) sheet { rows[noticeRow] = buildSheets()["tr"][noticeRow]; return rows },
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			sheets := buildSheets()
			sheets["en"] = modifySheet(sheets["en"])

			_, err := importSheets(t, server, sheets)

			require.ErrorContains(t, err, expectedMessage)
			assert.Zero(t, server.CountRows("content_items"))
		})
	}
}

func TestImportNamesAFileThatIsNotAWorkbook(t *testing.T) {
	path := filepath.Join(t.TempDir(), "hadith.csv")
	require.NoError(t, os.WriteFile(path, []byte("id,title\n"), 0o600))

	_, err := apptest.NewServer(t).RunCommand("import-hadith", path, path, path, path)

	require.ErrorContains(t, err, "hadith.csv: expected an .xlsx workbook")
}
