package apptest

import (
	"bytes"
	"image"
	"image/png"
	"testing"

	"github.com/stretchr/testify/require"
)

// EncodeImage returns a PNG file of 4 by 3 pixels, for a test that needs any valid upload.
func EncodeImage(t testing.TB) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, image.NewGray(image.Rect(0, 0, 4, 3))))
	return file.Bytes()
}
