package cli

import (
	"errors"
	"fmt"
	"os"

	"github.com/spf13/cobra"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/mosque"
)

func newImportMosquesCommand(openApp OpenApp) *cobra.Command {
	var countryCode, overpassURL string
	command := &cobra.Command{
		Use:   "import-mosques (--country CODE | FILE...)",
		Short: "Import mosques from OpenStreetMap, or from Overpass JSON, GeoJSON or CSV files",
		Args: func(_ *cobra.Command, paths []string) error {
			if (countryCode == "") == (len(paths) == 0) {
				return errors.New("import-mosques takes either --country or one or more files")
			}
			return nil
		},
		RunE: openApp.RunWithApp(func(command *cobra.Command, paths []string, application *app.App) error {
			service := application.NewMosqueService()
			if countryCode != "" {
				return importMosques(command, service, countryCode, func() (mosque.Batch, error) {
					return mosque.FetchCountry(command.Context(), overpassURL, countryCode)
				})
			}
			var failures []error
			for _, path := range paths {
				failures = append(failures, importMosques(command, service, path, func() (mosque.Batch, error) { return readMosqueFile(path) }))
			}
			return errors.Join(failures...)
		}),
	}
	command.Flags().StringVar(&countryCode, "country", "", "ISO 3166 alpha-2 code, such as BD")
	command.Flags().StringVar(&overpassURL, "overpass-url", mosque.DefaultOverpassURL, "Overpass server for --country")
	return command
}

func readMosqueFile(path string) (mosque.Batch, error) {
	file, err := os.Open(path)
	if err != nil {
		return mosque.Batch{}, err
	}
	defer file.Close()
	return mosque.Parse(file)
}

// importMosques stores the valid rows, and fails afterwards if there were invalid ones.
func importMosques(command *cobra.Command, service *mosque.Service, sourceName string, readBatch func() (mosque.Batch, error)) error {
	command.Printf("Reading %s\n", sourceName)
	batch, err := readBatch()
	if err != nil {
		return fmt.Errorf("%s: %w", sourceName, err)
	}
	for _, problem := range batch.Problems {
		command.PrintErrf("%s: %v\n", sourceName, problem)
	}
	result, err := service.Import(command.Context(), batch, func(writtenCount, totalCount int) {
		command.Printf("Wrote %d of %d\n", writtenCount, totalCount)
	})
	if err != nil {
		return fmt.Errorf("%s: %w", sourceName, err)
	}
	command.Printf("%d added, %d updated, %d already present, %d invalid\n",
		result.AddedCount, result.UpdatedCount, result.UnchangedCount, len(batch.Problems))
	if len(batch.Problems) > 0 {
		return fmt.Errorf("%s: the valid rows were imported; correct the %d invalid ones and import it again", sourceName, len(batch.Problems))
	}
	return nil
}
