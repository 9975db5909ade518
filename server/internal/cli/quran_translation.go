package cli

import (
	"cmp"
	"context"
	"fmt"
	"os"

	"github.com/spf13/cobra"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/quran"
)

func newImportTranslationCommand(openApp OpenApp) *cobra.Command {
	var flagSummary quran.TranslationSummary
	var filePath, apiURL string
	command := &cobra.Command{
		Use:   "import-translation ID",
		Short: "Load a Quran translation from QuranEnc, where ID is its key, or from a JSON file",
		Example: `  import-translation english_rwwad
  import-translation house --file house.json --language en --title "House translation" --credit "Publisher" --version 1.0`,
		Args: cobra.ExactArgs(1),
		RunE: openApp.RunWithApp(func(command *cobra.Command, args []string, application *app.App) (err error) {
			summary := flagSummary
			summary.ID = args[0]
			var ayahs []quran.TranslatedAyah
			if filePath != "" {
				ayahs, err = readTranslationFile(filePath)
			} else {
				summary, ayahs, err = fetchQuranEncTranslation(command.Context(), apiURL, summary)
			}
			if err != nil {
				return err
			}
			if err := application.NewQuranService().ImportTranslation(command.Context(), summary, ayahs); err != nil {
				return err
			}
			command.Printf("Imported %s, version %s: %d ayahs.\n", summary.ID, summary.Version, len(ayahs))
			return nil
		}),
	}
	flags := command.Flags()
	flags.StringVar(&filePath, "file", "", "a JSON file to read in place of QuranEnc; needs the next four flags")
	flags.StringVar(&flagSummary.Language, "language", "", "ISO 639 code")
	flags.StringVar(&flagSummary.Title, "title", "", "the title that the app shows")
	flags.StringVar(&flagSummary.Credit, "credit", "", "the source that the app credits")
	flags.StringVar(&flagSummary.Version, "version", "", "the app offers an update when this changes")
	flags.StringVar(&apiURL, "api-url", quran.QuranEncURL, "the base URL of QuranEnc's API")
	flags.SortFlags = false
	return command
}

func readTranslationFile(path string) ([]quran.TranslatedAyah, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	return quran.ParseTranslation(data)
}

// fetchQuranEncTranslation fills the empty fields of summary from QuranEnc's catalogue.
func fetchQuranEncTranslation(ctx context.Context, apiURL string, summary quran.TranslationSummary) (quran.TranslationSummary, []quran.TranslatedAyah, error) {
	listed, err := quran.FetchQuranEncSummary(ctx, apiURL, summary.ID)
	if err != nil {
		return summary, nil, err
	}
	summary.Language = cmp.Or(summary.Language, listed.Language)
	summary.Title = cmp.Or(summary.Title, listed.Title)
	summary.Credit = cmp.Or(summary.Credit, listed.Credit)
	summary.Version = cmp.Or(summary.Version, listed.Version)
	if err := summary.Validate(); err != nil {
		return summary, nil, fmt.Errorf("QuranEnc's catalogue does not describe %q; check the key, or pass --language, --title and --version: %w", summary.ID, err)
	}
	ayahs, err := quran.FetchQuranEncAyahs(ctx, apiURL, summary.ID)
	return summary, ayahs, err
}
