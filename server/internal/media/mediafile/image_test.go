package mediafile_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/media/mediafile"
)

func encodePNG(t *testing.T, picture image.Image) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, picture))
	return buffer.Bytes()
}

func decodeJPEG(t *testing.T, data []byte) image.Image {
	t.Helper()
	picture, err := jpeg.Decode(bytes.NewReader(data))
	require.NoError(t, err)
	return picture
}

func isWhite(pixel color.Color) bool {
	red, green, blue, _ := pixel.RGBA()
	return min(red, green, blue) > 0xF000
}

// createMarkedJPEG returns a black 64x32 JPEG with a white top left corner and an Exif orientation.
func createMarkedJPEG(t *testing.T, orientation uint16) []byte {
	t.Helper()
	picture := image.NewGray(image.Rect(0, 0, 64, 32))
	draw.Draw(picture, image.Rect(0, 0, 16, 16), image.White, image.Point{}, draw.Src)
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, picture, nil))
	segment := []byte("\xFF\xE1\x00\x1EExif\x00\x00II*\x00\x08\x00\x00\x00\x01\x00\x12\x01\x03\x00\x01\x00\x00\x00")
	segment = binary.LittleEndian.AppendUint32(segment, uint32(orientation))
	return slices.Insert(buffer.Bytes(), 2, segment...)
}

func TestConvertImageAppliesEachExifOrientation(t *testing.T) {
	landscape, portrait := image.Pt(64, 32), image.Pt(32, 64)
	// Exif 2.32, figure 11, gives the corner at which the first stored pixel appears.
	for orientation, expected := range map[uint16]struct{ size, whitePixel image.Point }{
		1: {landscape, image.Pt(4, 4)},
		2: {landscape, image.Pt(60, 4)},
		3: {landscape, image.Pt(60, 28)},
		4: {landscape, image.Pt(4, 28)},
		5: {portrait, image.Pt(4, 4)},
		6: {portrait, image.Pt(28, 4)},
		7: {portrait, image.Pt(28, 60)},
		8: {portrait, image.Pt(4, 60)},
	} {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			converted, err := mediafile.ConvertImage(createMarkedJPEG(t, orientation))

			require.NoError(t, err)
			assert.Equal(t, expected.size, converted.Size)
			assert.True(t, isWhite(decodeJPEG(t, converted.Full).At(expected.whitePixel.X, expected.whitePixel.Y)))
		})
	}
}

func TestConvertImageReadsBigEndianExif(t *testing.T) {
	converted, err := mediafile.ConvertImage(readFixture(t, "location-rotated.jpg"))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(48, 64), converted.Size)
}

func TestConvertImageRemovesExifAndXMP(t *testing.T) {
	source := readFixture(t, "location-rotated.jpg")

	converted, err := mediafile.ConvertImage(source)

	require.NoError(t, err)
	for _, marker := range []string{"Exif", fixtureLatitude} {
		require.Contains(t, string(source), marker)
		assert.NotContains(t, string(converted.Full), marker)
		assert.NotContains(t, string(converted.Thumbnail), marker)
	}
}

func TestConvertImageLimitsBothSizes(t *testing.T) {
	converted, err := mediafile.ConvertImage(encodePNG(t, image.NewGray(image.Rect(0, 0, 4096, 128))))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(2048, 64), decodeJPEG(t, converted.Full).Bounds().Size())
	assert.Equal(t, image.Pt(960, 30), decodeJPEG(t, converted.Thumbnail).Bounds().Size())
}

func TestConvertImageDrawsTransparencyAsWhite(t *testing.T) {
	converted, err := mediafile.ConvertImage(encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	require.NoError(t, err)
	assert.True(t, isWhite(decodeJPEG(t, converted.Full).At(4, 4)))
}

func TestConvertImageRefusesOversizedDimensions(t *testing.T) {
	for name, size := range map[string][]byte{
		"36 megapixels":       {0x17, 0x70, 0x17, 0x70},
		"20,000 pixels a row": {0x00, 0x10, 0x4E, 0x20},
	} {
		t.Run(name, func(t *testing.T) {
			data := createMarkedJPEG(t, 1)
			const sizeOffsetInFrameHeader = 5
			copy(data[bytes.Index(data, []byte{0xFF, 0xC0})+sizeOffsetInFrameHeader:], size)

			_, err := mediafile.ConvertImage(data)

			assert.ErrorIs(t, err, mediafile.ErrTooManyPixels)
		})
	}
}

func TestConvertImageRefusesTruncatedFile(t *testing.T) {
	data := createMarkedJPEG(t, 1)

	_, err := mediafile.ConvertImage(data[:len(data)-20])

	assert.ErrorIs(t, err, mediafile.ErrMalformed)
}
