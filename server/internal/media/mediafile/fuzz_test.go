package mediafile

import (
	"bytes"
	"errors"
	"image"
	"image/png"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzReadOrientationReturnsKnownOrientation(f *testing.F) {
	f.Add([]byte("\xff\xd8\xff\xe1\x00\x1eExif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00"))
	f.Add([]byte("\xff\xd8\xff\xe1\x00\x1eExif\x00\x00II\x2a\x00\x08\x00\x00\x00\x01\x00\x12\x01\x03\x00\x01\x00\x00\x00\x08\x00\x00\x00"))
	f.Fuzz(func(t *testing.T, data []byte) {
		require.Contains(t, unitTransforms, readOrientation(data))
	})
}

func FuzzConvertImageFailsOnlyWithDeclaredErrors(f *testing.F) {
	picture := image.NewGray(image.Rect(0, 0, 4, 3))
	var pngData bytes.Buffer
	require.NoError(f, png.Encode(&pngData, picture))
	jpegData, err := encodeJPEG(picture)
	require.NoError(f, err)
	webpData, err := os.ReadFile("testdata/green.webp")
	require.NoError(f, err)
	for _, seed := range [][]byte{pngData.Bytes(), jpegData, webpData} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, data []byte) {
		_, err := ConvertImage(data)
		require.True(t, err == nil || errors.Is(err, ErrMalformed) || errors.Is(err, ErrTooManyPixels), "got %v", err)
	})
}
