package quran

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"golang.org/x/sync/errgroup"

	"islamicallone/server/internal/quran/queries"
)

const concurrentTransferCount = 4

// RecitationImport describes one run of the importer.
type RecitationImport struct {
	ReciterID  string
	Name       string
	ArabicName string
	IsPremium  bool
	Surahs     []int
	Source     RecordingSource
	// OnSurahDone may be nil.
	OnSurahDone func(surah int)
}

// RecitationReport is the outcome of an import.
type RecitationReport struct {
	CopiedCount int
	// ExistingCount counts the recordings that an earlier run stored.
	ExistingCount int
	// Missing lists the ayahs that the source lacks, and Invalid those whose file is not an MP3.
	Missing []Reference
	Invalid []Reference
}

type transferResult int

const (
	transferCopied transferResult = iota
	transferExisting
	transferMissing
	transferInvalid
)

// ImportRecitation copies the recordings that are not stored yet, so running it again resumes.
// It then publishes the reciter with the surahs that are complete.
func (service *Service) ImportRecitation(ctx context.Context, request RecitationImport) (RecitationReport, error) {
	var report RecitationReport
	if err := validateID(request.ReciterID); err != nil {
		return report, err
	}
	if strings.TrimSpace(request.Name) == "" {
		return report, errors.New("name must not be empty")
	}
	if err := os.MkdirAll(filepath.Join(service.audioDirectory, request.ReciterID), 0o750); err != nil {
		return report, err
	}

	for _, surah := range request.Surahs {
		if err := service.importSurah(ctx, request, surah, &report); err != nil {
			return report, err
		}
		if request.OnSurahDone != nil {
			request.OnSurahDone(surah)
		}
	}

	err := service.queries.UpsertReciter(ctx, queries.UpsertReciterParams{
		ID:         request.ReciterID,
		Name:       request.Name,
		ArabicName: request.ArabicName,
		IsPremium:  request.IsPremium,
		Surahs:     service.listCompleteSurahs(request.ReciterID),
	})
	if err != nil {
		return report, fmt.Errorf("save reciter %s: %w", request.ReciterID, err)
	}
	return report, nil
}

func (service *Service) importSurah(ctx context.Context, request RecitationImport, surah int, report *RecitationReport) error {
	references := ListReferences(surah)
	results := make([]transferResult, len(references))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(concurrentTransferCount)
	for index, reference := range references {
		group.Go(func() (err error) {
			if results[index], err = service.transferRecording(ctx, request, reference); err != nil {
				return fmt.Errorf("import ayah %s (run the command again to resume): %w", reference, err)
			}
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return err
	}

	for index, result := range results {
		switch result {
		case transferCopied:
			report.CopiedCount++
		case transferExisting:
			report.ExistingCount++
		case transferMissing:
			report.Missing = append(report.Missing, references[index])
		case transferInvalid:
			report.Invalid = append(report.Invalid, references[index])
		}
	}
	return nil
}

func (service *Service) transferRecording(ctx context.Context, request RecitationImport, reference Reference) (transferResult, error) {
	if err := ctx.Err(); err != nil {
		return 0, err
	}
	if service.hasRecording(request.ReciterID, reference) {
		return transferExisting, nil
	}
	data, err := request.Source(ctx, reference.FileName())
	switch {
	case errors.Is(err, fs.ErrNotExist):
		return transferMissing, nil
	case err != nil:
		return 0, err
	case !isMP3(data):
		return transferInvalid, nil
	}
	// The rename keeps an interrupted write from counting as a stored recording.
	path := service.GetRecordingPath(request.ReciterID, reference)
	if err := os.WriteFile(path+".partial", data, 0o640); err != nil {
		return 0, err
	}
	return transferCopied, os.Rename(path+".partial", path)
}

func (service *Service) hasRecording(reciterID string, reference Reference) bool {
	_, err := os.Stat(service.GetRecordingPath(reciterID, reference))
	return err == nil
}

func (service *Service) listCompleteSurahs(reciterID string) []int32 {
	isMissing := func(reference Reference) bool { return !service.hasRecording(reciterID, reference) }
	surahs := []int32{}
	for _, surah := range ListSurahs() {
		if !slices.ContainsFunc(ListReferences(surah), isMissing) {
			surahs = append(surahs, int32(surah))
		}
	}
	return surahs
}

// isMP3 accepts an ID3 tag or an MPEG frame's 11 sync bits, after any zero padding.
// It catches the error page that some hosts return with status 200.
func isMP3(data []byte) bool {
	data = bytes.TrimLeft(data, "\x00")
	return bytes.HasPrefix(data, []byte("ID3")) || (len(data) > 1 && data[0] == 0xFF && data[1]&0xE0 == 0xE0)
}
