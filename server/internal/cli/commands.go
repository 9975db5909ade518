package cli

import "github.com/spf13/cobra"

// commands lists the constructor of each command. Each feature's are in a file of its own.
var commands = []func(OpenApp) *cobra.Command{
	newMigrateCommand,
	newCreateOperatorCommand,
	newImportMosquesCommand,
	newImportHadithCommand,
	newImportRecitationCommand,
	newImportTranslationCommand,
}
