package content

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"github.com/santhosh-tekuri/jsonschema/v6"
	"github.com/santhosh-tekuri/jsonschema/v6/kind"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// maxListedProblemCount keeps the message short for a document that is mostly empty.
const maxListedProblemCount = 5

// problem is a broken rule at a path, such as document.lessons.0.title.
type problem struct {
	path, description string
}

// validateDocument returns an error that names each field which the app would refuse or show blank.
func validateDocument(documentKind Kind, document json.RawMessage) error {
	var value any
	if err := json.Unmarshal(document, &value); err != nil {
		return err
	}
	err := loadRules().SchemaByKind[documentKind].Validate(value)
	if schemaError, ok := errors.AsType[*jsonschema.ValidationError](err); ok {
		return joinProblems(listSchemaProblems(schemaError))
	}
	if err != nil {
		return err
	}
	return joinProblems(listValueProblems("document", value))
}

func joinProblems(problems []problem) error {
	if len(problems) == 0 {
		return nil
	}
	var lines []string
	for _, problem := range problems {
		lines = append(lines, problem.path+": "+problem.description)
	}
	slices.Sort(lines)
	if len(lines) > maxListedProblemCount {
		lines = append(lines[:maxListedProblemCount], fmt.Sprintf("and %d more", len(lines)-maxListedProblemCount))
	}
	return errors.New(strings.Join(lines, "; "))
}

func listSchemaProblems(schemaError *jsonschema.ValidationError) []problem {
	if len(schemaError.Causes) == 0 {
		path := strings.Join(append([]string{"document"}, schemaError.InstanceLocation...), ".")
		return []problem{{path, schemaError.ErrorKind.LocalizedString(message.NewPrinter(language.English))}}
	}
	causes := schemaError.Causes
	if _, isUnion := schemaError.ErrorKind.(*kind.AnyOf); isUnion {
		causes = selectIntendedBranches(causes)
	}
	var problems []problem
	for _, cause := range causes {
		problems = append(problems, listSchemaProblems(cause)...)
	}
	return problems
}

// selectIntendedBranches drops the branches of a union whose required fields are absent, unless that is all of them.
func selectIntendedBranches(branches []*jsonschema.ValidationError) []*jsonschema.ValidationError {
	intendedBranches := slices.DeleteFunc(slices.Clone(branches), func(branch *jsonschema.ValidationError) bool {
		return slices.ContainsFunc(append([]*jsonschema.ValidationError{branch}, branch.Causes...), func(cause *jsonschema.ValidationError) bool {
			_, isMissingField := cause.ErrorKind.(*kind.Required)
			return isMissingField && len(cause.InstanceLocation) == len(branch.InstanceLocation)
		})
	})
	if len(intendedBranches) == 0 {
		return branches
	}
	return intendedBranches
}

// listValueProblems applies the rules that JSON Schema cannot express to value and its descendants.
func listValueProblems(path string, value any) []problem {
	var problems []problem
	switch value := value.(type) {
	case string:
		if !strings.ContainsFunc(value, isVisible) {
			problems = append(problems, problem{path, "text must not be blank"})
		}
	case []any:
		for index, element := range value {
			problems = append(problems, listValueProblems(path+"."+strconv.Itoa(index), element)...)
		}
	case map[string]any:
		if err := errors.Join(validateQuranReference(value), validateQuestion(value), validateLessonIDs(value)); err != nil {
			problems = append(problems, problem{path, err.Error()})
		}
		for name, field := range value {
			problems = append(problems, listValueProblems(path+"."+name, field)...)
		}
	}
	return problems
}

// isVisible is false for spaces, and for zero-width and direction marks.
func isVisible(character rune) bool {
	return unicode.IsGraphic(character) && !unicode.IsSpace(character)
}

func getInteger(object map[string]any, name string, defaultValue int) int {
	if number, isNumber := object[name].(float64); isNumber {
		return int(number)
	}
	return defaultValue
}

// validateQuranReference accepts an object that has no surah.
func validateQuranReference(object map[string]any) error {
	rules := loadRules()
	surah := getInteger(object, "surah", 0)
	if surah < 1 || surah > len(rules.WordCounts) {
		return nil
	}
	wordCounts := rules.WordCounts[surah-1]
	ayah := getInteger(object, "ayah", 0)
	if ayah < 1 || ayah > len(wordCounts) {
		return fmt.Errorf("ayah must be between 1 and %d, got %d", len(wordCounts), ayah)
	}
	maxEndAyah := min(len(wordCounts), ayah+rules.MaxQuotedAyahCount-1)
	if endAyah := getInteger(object, "endAyah", ayah); endAyah < ayah || endAyah > maxEndAyah {
		return fmt.Errorf("endAyah must be between %d and %d, got %d", ayah, maxEndAyah, endAyah)
	}
	if startWord := getInteger(object, "startWord", 1); startWord > wordCounts[ayah-1] {
		return fmt.Errorf("startWord must be between 1 and %d, got %d", wordCounts[ayah-1], startWord)
	}
	return nil
}

// validateQuestion accepts an object that has no options.
func validateQuestion(object map[string]any) error {
	options, isQuestion := object["options"].([]any)
	if correctIndex := getInteger(object, "correctIndex", 0); isQuestion && correctIndex >= len(options) {
		return fmt.Errorf("correctIndex must be less than the number of options, %d, got %d", len(options), correctIndex)
	}
	return nil
}

// validateLessonIDs accepts an object that has no lessons.
func validateLessonIDs(object map[string]any) error {
	lessons, _ := object["lessons"].([]any)
	isUsedByID := map[string]bool{}
	for _, lesson := range lessons {
		fields, _ := lesson.(map[string]any)
		id, _ := fields["id"].(string)
		if isUsedByID[id] {
			return fmt.Errorf("lesson id %q occurs twice", id)
		}
		isUsedByID[id] = true
	}
	return nil
}
