package mediafile

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	_ "image/png" // Registers the decoder.

	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
	_ "golang.org/x/image/webp" // Registers the decoder.
)

const (
	maxSourcePixelCount = 25_000_000
	maxSourceSide       = 16_384
	maxFullSide         = 2048
	maxThumbnailSide    = 960
	jpegQuality         = 84
)

// ErrTooManyPixels marks an image that would take too much memory to decode.
var ErrTooManyPixels = errors.New("image dimensions are too large")

// Image is an upright picture without metadata, as JPEG data in two sizes.
type Image struct {
	Full      []byte
	Thumbnail []byte
	// Size is that of Full, in pixels.
	Size image.Point
}

// ConvertImage applies the Exif orientation of data and encodes its pixels again, so that no
// metadata survives. Transparent pixels become white.
func ConvertImage(data []byte) (Image, error) {
	config, _, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return Image{}, fmt.Errorf("%w: %w", ErrMalformed, err)
	}
	if max(config.Width, config.Height) > maxSourceSide || config.Width*config.Height > maxSourcePixelCount {
		return Image{}, fmt.Errorf("%w: the limits are %d pixels in total and %d a side, got %dx%d",
			ErrTooManyPixels, maxSourcePixelCount, maxSourceSide, config.Width, config.Height)
	}
	source, _, err := image.Decode(bytes.NewReader(data))
	if err != nil {
		return Image{}, fmt.Errorf("%w: %w", ErrMalformed, err)
	}
	if source.Bounds().Empty() {
		return Image{}, fmt.Errorf("%w: image has no pixels", ErrMalformed)
	}

	full := fitImage(source, readOrientation(data), maxFullSide)
	converted := Image{Size: full.Bounds().Size()}
	if converted.Full, err = encodeJPEG(full); err != nil {
		return Image{}, err
	}
	if converted.Thumbnail, err = encodeJPEG(fitImage(full, uprightOrientation, maxThumbnailSide)); err != nil {
		return Image{}, err
	}
	return converted, nil
}

// fitImage returns source upright and at most maxSide pixels on its longer side.
func fitImage(source image.Image, sourceOrientation orientation, maxSide int) *image.RGBA {
	sourceSize := source.Bounds().Size()
	size := sourceSize
	if sourceOrientation.swapsAxes() {
		size = image.Pt(size.Y, size.X)
	}
	if longerSide := max(size.X, size.Y); longerSide > maxSide {
		size = image.Pt(max(1, size.X*maxSide/longerSide), max(1, size.Y*maxSide/longerSide))
	}
	target := image.NewRGBA(image.Rectangle{Max: size})
	draw.Draw(target, target.Bounds(), image.White, image.Point{}, draw.Src)

	unit := unitTransforms[sourceOrientation]
	width, height := float64(size.X), float64(size.Y)
	sourceWidth, sourceHeight := float64(sourceSize.X), float64(sourceSize.Y)
	transform := f64.Aff3{
		unit[0] * width / sourceWidth, unit[1] * width / sourceHeight, unit[2] * width,
		unit[3] * height / sourceWidth, unit[4] * height / sourceHeight, unit[5] * height,
	}
	// Unlike Scale, Transform allocates no intermediate buffer of 32 bytes a pixel.
	draw.BiLinear.Transform(target, transform, source, source.Bounds(), draw.Over, nil)
	return target
}

func encodeJPEG(picture image.Image) ([]byte, error) {
	var buffer bytes.Buffer
	if err := jpeg.Encode(&buffer, picture, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return buffer.Bytes(), nil
}
