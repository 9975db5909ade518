package cli

import (
	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/content"
	"islamicallone/server/internal/platform/language"
)

func newImportHadithCommand(openApp OpenApp) *cobra.Command {
	return &cobra.Command{
		Use:     "import-hadith FILE FILE FILE FILE",
		Short:   "Publish the hadith of HadeethEnc's Arabic, Bangla, English and Turkish workbooks, given in any order",
		Example: "  import-hadith HadeethEnc.com_*.xlsx",
		Args:    cobra.ExactArgs(len(language.All)),
		RunE: openApp.RunWithApp(func(command *cobra.Command, paths []string, application *app.App) error {
			workbooks, err := readWorkbooks(paths)
			if err != nil {
				return err
			}
			result, err := application.NewContentService().ImportHadith(command.Context(), workbooks)
			for _, skippedRow := range result.SkippedRows {
				command.Printf("Skipped %s.\n", skippedRow)
			}
			if err != nil {
				return err
			}
			command.Printf("Published %d hadith; %d unchanged, %d skipped, %d not in all four languages.\n",
				result.PublishedCount, result.UnchangedCount, len(result.SkippedRows), result.UntranslatedCount)
			return nil
		}),
	}
}

// readWorkbooks reads the files concurrently, because parsing them takes most of an import's time.
func readWorkbooks(paths []string) ([]content.Workbook, error) {
	workbooks := make([]content.Workbook, len(paths))
	var group errgroup.Group
	for index, path := range paths {
		group.Go(func() (err error) {
			workbooks[index], err = content.ReadWorkbook(path)
			return err
		})
	}
	err := group.Wait()
	return workbooks, err
}
