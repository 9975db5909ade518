package content

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"

	"islamicallone/server/internal/content/queries"
	"islamicallone/server/internal/platform/language"
)

const (
	hadeethEncPublisher = "HadeethEnc.com"
	// importedIDPrefix is how the app recognizes the hadith that a user can remove from the phone.
	importedIDPrefix = "hadeethenc-"
	// The workbooks have no topics.
	importedTopic = "general"
)

type localizedText map[language.Code]string

// hadithDocument follows hadithSchema in packages/content.
type hadithDocument struct {
	ID      string        `json:"id"`
	Topic   string        `json:"topic"`
	Arabic  string        `json:"arabic"`
	Meaning localizedText `json:"meaning"`
	Title   localizedText `json:"title"`
	Grade   localizedText `json:"grade"`
	Source  struct {
		Reference localizedText `json:"reference"`
	} `json:"source"`
	Credit struct {
		Publisher string        `json:"publisher"`
		Version   localizedText `json:"version"`
		URL       localizedText `json:"url"`
	} `json:"credit"`
}

// ImportResult counts the hadith of the Arabic workbook by outcome.
type ImportResult struct {
	PublishedCount int
	// UnchangedCount includes those that an operator has corrected or withdrawn.
	UnchangedCount    int
	UntranslatedCount int
	// SkippedRows describes each hadith that has a blank or invalid cell.
	SkippedRows []string
}

type workbookSet map[language.Code]Workbook

// ImportHadith publishes, all or none, each hadith that is in the workbooks of all four languages.
func (service *Service) ImportHadith(ctx context.Context, workbooks []Workbook) (ImportResult, error) {
	set, err := newWorkbookSet(workbooks)
	if err != nil {
		return ImportResult{}, err
	}
	changes, result := set.buildChanges()
	if len(changes) == 0 {
		return result, errors.New("no hadith is complete in all four workbooks")
	}
	err = service.runLocked(ctx, func(tx *queries.Queries, latestRevision *int64) error {
		for _, change := range changes {
			rowCount, err := tx.ImportHadith(ctx, queries.ImportHadithParams{
				ID: change.ID, Published: change.Document, Revision: new(*latestRevision + 1), UpdatedAt: service.now(),
			})
			if err != nil {
				return fmt.Errorf("import %s: %w", change.ID, err)
			}
			*latestRevision += rowCount
			result.PublishedCount += int(rowCount)
		}
		return nil
	})
	result.UnchangedCount = len(changes) - result.PublishedCount
	return result, err
}

func newWorkbookSet(workbooks []Workbook) (workbookSet, error) {
	set := workbookSet{}
	for _, workbook := range workbooks {
		set[workbook.language] = workbook
	}
	for _, code := range language.All {
		if _, isPresent := set[code]; !isPresent {
			return nil, fmt.Errorf("expected one workbook for each of %v, got none for %s", language.All, code)
		}
	}
	return set, nil
}

func (set workbookSet) buildChanges() ([]Change, ImportResult) {
	var changes []Change
	var result ImportResult
	for _, id := range slices.Sorted(maps.Keys(set[language.Arabic].rowsByID)) {
		if slices.ContainsFunc(language.All, func(code language.Code) bool { return set[code].rowsByID[id] == nil }) {
			result.UntranslatedCount++
			continue
		}
		change, err := set.buildChange(id)
		if err != nil {
			result.SkippedRows = append(result.SkippedRows, fmt.Sprintf("id %d: %v", id, err))
			continue
		}
		changes = append(changes, change)
	}
	return changes, result
}

func (set workbookSet) buildChange(id int) (Change, error) {
	if err := set.validateRows(id); err != nil {
		return Change{}, err
	}
	document := set.buildDocument(id)
	encodedDocument, err := json.Marshal(document)
	if err != nil {
		return Change{}, err
	}
	if err := validateDocument(KindHadith, encodedDocument); err != nil {
		return Change{}, err
	}
	return Change{Key: Key{Kind: KindHadith, ID: document.ID}, Document: encodedDocument}, nil
}

func (set workbookSet) validateRows(id int) error {
	for _, code := range language.All {
		for _, column := range []string{"title", "hadith_text", getMeaningColumn(code), "grade", "takhrij"} {
			if isBlank(set[code].rowsByID[id][column]) {
				return fmt.Errorf("%s is blank in the %s workbook", column, code)
			}
		}
	}
	return nil
}

// getMeaningColumn returns the column of the translation, or for Arabic that of the explanation.
func getMeaningColumn(code language.Code) string {
	if code == language.Arabic {
		return "explanation"
	}
	return "hadith_text"
}

// buildDocument copies the cells verbatim, as HadeethEnc's terms require.
func (set workbookSet) buildDocument(id int) hadithDocument {
	getCell := func(code language.Code, column string) string { return set[code].rowsByID[id][column] }
	document := hadithDocument{
		ID:      fmt.Sprint(importedIDPrefix, id),
		Topic:   importedTopic,
		Arabic:  getCell(language.Arabic, "hadith_text"),
		Meaning: collectTexts(func(code language.Code) string { return getCell(code, getMeaningColumn(code)) }),
		Title:   collectTexts(func(code language.Code) string { return getCell(code, "title") }),
		Grade:   collectTexts(func(code language.Code) string { return getCell(code, "grade") }),
	}
	document.Source.Reference = collectTexts(func(code language.Code) string { return getCell(code, "takhrij") })
	document.Credit.Publisher = hadeethEncPublisher
	document.Credit.Version = collectTexts(func(code language.Code) string { return set[code].version })
	document.Credit.URL = collectTexts(func(code language.Code) string {
		return fmt.Sprintf("https://hadeethenc.com/%s/browse/hadith/%d", code, id)
	})
	return document
}

func collectTexts(getText func(language.Code) string) localizedText {
	texts := localizedText{}
	for _, code := range language.All {
		texts[code] = getText(code)
	}
	return texts
}
