package cli

import (
	"fmt"

	"github.com/spf13/cobra"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/quran"
)

func newImportRecitationCommand(openApp OpenApp) *cobra.Command {
	var request quran.RecitationImport
	var access, surahList string
	command := &cobra.Command{
		Use:     "import-recitation ID DIRECTORY|BASE_URL",
		Short:   "Copy a reciter's MP3 files, one for each ayah, named like 002255.mp3",
		Example: `  import-recitation studio /srv/recordings --name "Studio recording" --access free --surahs 1,78-114`,
		Args:    cobra.ExactArgs(2),
		PreRunE: func(_ *cobra.Command, args []string) (err error) {
			// It has no default, so that a resumed import cannot make a premium reciter free.
			if access != "free" && access != "premium" {
				return fmt.Errorf("--access must be free or premium, got %q", access)
			}
			request.ReciterID, request.IsPremium = args[0], access == "premium"
			if request.Surahs, err = quran.ParseSurahs(surahList); err != nil {
				return err
			}
			request.Source, err = quran.NewRecordingSource(args[1])
			return err
		},
		RunE: openApp.RunWithApp(func(command *cobra.Command, _ []string, application *app.App) error {
			request.OnSurahDone = func(surah int) { command.Printf("Surah %d processed.\n", surah) }
			report, err := application.NewQuranService().ImportRecitation(command.Context(), request)
			if err != nil {
				return err
			}
			return printRecitationReport(command, report)
		}),
	}
	flags := command.Flags()
	flags.StringVar(&request.Name, "name", "", "the reciter's name (required)")
	flags.StringVar(&request.ArabicName, "arabic-name", "", "the name that the app shows in Arabic")
	flags.StringVar(&access, "access", "", "free or premium (required)")
	flags.StringVar(&surahList, "surahs", "1-114", "the surahs to import")
	return command
}

// printRecitationReport returns an error if any ayah was not imported, so that the exit code shows it.
func printRecitationReport(command *cobra.Command, report quran.RecitationReport) error {
	command.Printf("Copied: %d. Already stored: %d.\n", report.CopiedCount, report.ExistingCount)
	if len(report.Missing) > 0 {
		command.Printf("Missing from the source: %s\n", quran.FormatReferences(report.Missing))
	}
	if len(report.Invalid) > 0 {
		command.Printf("Not MP3 files: %s\n", quran.FormatReferences(report.Invalid))
	}
	if failedCount := len(report.Missing) + len(report.Invalid); failedCount > 0 {
		return fmt.Errorf("ayahs not imported: %d; their surahs stay unlisted until they are complete", failedCount)
	}
	return nil
}
