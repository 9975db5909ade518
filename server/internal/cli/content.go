package cli

import (
	"github.com/spf13/cobra"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/content"
	"islamicallone/server/internal/platform/language"
)

func newImportHadithCommand(open OpenApp) *cobra.Command {
	return &cobra.Command{
		Use:     "import-hadith FILE FILE FILE FILE",
		Short:   "Publish the hadith of HadeethEnc's Arabic, Bangla, English and Turkish workbooks, given in any order",
		Example: "  import-hadith HadeethEnc.com_*.xlsx",
		Args:    cobra.ExactArgs(len(language.All)),
		RunE: open.RunWithApp(func(command *cobra.Command, paths []string, application *app.App) (err error) {
			workbooks := make([]content.Workbook, len(paths))
			for index, path := range paths {
				if workbooks[index], err = content.ReadWorkbook(path); err != nil {
					return err
				}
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
