package dev

import (
	"context"
	"errors"
	"io/fs"
	"os"
	"path/filepath"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/quran"
)

// pitchCount is how many pitches the ayahs cycle through, so that a change of ayah is audible.
const pitchCount = 5

func seedRecitation(ctx context.Context, application *app.App) error {
	service := application.NewQuranService()
	return errors.Join(
		seedTestTones(ctx, service, 16, quran.RecitationImport{
			ReciterID: "test-tones", Name: "Test tones", ArabicName: "نغمات تجريبية",
		}),
		seedTestTones(ctx, service, 8, quran.RecitationImport{
			ReciterID: "test-tones-low", Name: "Low test tones", ArabicName: "نغمات تجريبية منخفضة", IsPremium: true,
		}),
	)
}

func seedTestTones(ctx context.Context, service *quran.Service, firstLineIndex int, request quran.RecitationImport) error {
	request.Surahs = quran.ListSurahs()
	for _, reference := range quran.ListReferences(request.Surahs...) {
		if err := writeTestTone(service, request.ReciterID, reference, firstLineIndex); err != nil && !errors.Is(err, fs.ErrExist) {
			return err
		}
	}
	// Every file is in place, so the import only publishes the reciter.
	request.Source = func(context.Context, string) ([]byte, error) { return nil, fs.ErrNotExist }
	_, err := service.ImportRecitation(ctx, request)
	return err
}

// writeTestTone hard-links an ayah to an earlier one of the same pitch, which saves 90% of the disk space.
func writeTestTone(service *quran.Service, reciterID string, reference quran.Reference, firstLineIndex int) error {
	path := service.GetRecordingPath(reciterID, reference)
	if reference.Ayah > pitchCount {
		earlierReference := quran.Reference{Surah: reference.Surah, Ayah: reference.Ayah - pitchCount}
		return os.Link(service.GetRecordingPath(reciterID, earlierReference), path)
	}
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return err
	}
	return os.WriteFile(path, GenerateTestTone(firstLineIndex+2*reference.Ayah), 0o640)
}
