package mediafile_test

import (
	"bytes"
	"image"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/media/mediafile"
)

var locationFixtureNames = []string{
	"location-in-udta.mov",
	"location-in-keys-rotated.mp4",
	"location-in-xmp.mp4",
	"location-in-track.mp4",
	"location-in-fragmented.mp4",
}

// memoryFile panics on a write beyond its end, which a real file would accept.
type memoryFile []byte

func (file memoryFile) ReadAt(buffer []byte, offset int64) (int, error) {
	return bytes.NewReader(file).ReadAt(buffer, offset)
}

func (file memoryFile) WriteAt(data []byte, offset int64) (int, error) {
	return copy(file[offset:offset+int64(len(data))], data), nil
}

func sanitizeBytes(data []byte) (mediafile.Movie, error) {
	return mediafile.SanitizeMP4(memoryFile(data), int64(len(data)))
}

func TestSanitizeMP4RemovesLocation(t *testing.T) {
	for _, fileName := range locationFixtureNames {
		t.Run(fileName, func(t *testing.T) {
			data := readFixture(t, fileName)
			require.Contains(t, string(data), fixtureLatitude)

			_, err := sanitizeBytes(data)

			require.NoError(t, err)
			assert.NotContains(t, string(data), fixtureLatitude)
		})
	}
}

func TestSanitizeMP4KeepsVideoAndSoundSamples(t *testing.T) {
	data := readFixture(t, "location-in-keys-rotated.mp4")
	samplesOffset := bytes.LastIndex(data, []byte("mdat"))
	expectedSamples := slices.Clone(data[samplesOffset:])

	_, err := sanitizeBytes(data)

	require.NoError(t, err)
	assert.Equal(t, expectedSamples, data[samplesOffset:])
}

func TestSanitizeMP4DescribesRotatedVideo(t *testing.T) {
	movie, err := sanitizeBytes(readFixture(t, "location-in-keys-rotated.mp4"))

	require.NoError(t, err)
	assert.Equal(t, mediafile.Movie{HasVideo: true, HasSound: true, Size: image.Pt(48, 64), DurationMs: 1000}, movie)
}

func TestSanitizeMP4ReportsNoVideoInSoundFile(t *testing.T) {
	movie, err := sanitizeBytes(readFixture(t, "sound.m4a"))

	require.NoError(t, err)
	assert.False(t, movie.HasVideo)
}

func TestSanitizeMP4RefusesTruncatedFile(t *testing.T) {
	data := readFixture(t, "location-in-keys-rotated.mp4")

	_, err := sanitizeBytes(data[:len(data)-100])

	assert.ErrorIs(t, err, mediafile.ErrMalformed)
}

func FuzzSanitizeMP4FailsOnlyWithErrMalformed(f *testing.F) {
	for _, fileName := range locationFixtureNames {
		f.Add(readFixture(f, fileName))
	}
	f.Fuzz(func(t *testing.T, data []byte) {
		if _, err := sanitizeBytes(slices.Clone(data)); err != nil {
			assert.ErrorIs(t, err, mediafile.ErrMalformed)
		}
	})
}
