package mediafile_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/media/mediafile"
)

// fixtureLatitude is the text that every testdata/location-* file contains.
const fixtureLatitude = "23.7801"

func readFixture(t testing.TB, fileName string) []byte {
	t.Helper()
	data, err := os.ReadFile(filepath.Join("testdata", fileName))
	require.NoError(t, err)
	return data
}

func TestDetectFormatIdentifiesFilesByContent(t *testing.T) {
	for name, testCase := range map[string]struct {
		data           []byte
		expectedFormat mediafile.Format
	}{
		"JPEG":            {readFixture(t, "location-rotated.jpg"), mediafile.FormatJPEG},
		"WebP":            {readFixture(t, "green.webp"), mediafile.FormatWebP},
		"MP4":             {readFixture(t, "location-in-xmp.mp4"), mediafile.FormatMP4},
		"QuickTime":       {readFixture(t, "location-in-udta.mov"), mediafile.FormatMP4},
		"MP3 without ID3": {readFixture(t, "untagged.mp3"), mediafile.FormatMP3},
		"HEIC":            {[]byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00"), mediafile.FormatUnknown},
		"SVG":             {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), mediafile.FormatUnknown},
		"HTML":            {[]byte("<!DOCTYPE html><p>text"), mediafile.FormatUnknown},
		"empty":           {nil, mediafile.FormatUnknown},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedFormat, mediafile.DetectFormat(testCase.data))
		})
	}
}
