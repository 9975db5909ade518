// Package mediafile identifies uploaded files by their bytes and removes their metadata.
package mediafile

import (
	"bytes"
	"errors"
	"net/http"
	"slices"
)

// HeaderSize is the number of leading bytes that DetectFormat needs.
const HeaderSize = 512

// ErrMalformed marks a file whose header names a supported format but whose content is invalid.
var ErrMalformed = errors.New("file is malformed")

// Format is the media type of a supported file, or FormatUnknown.
type Format string

// The supported formats. FormatMP4 includes QuickTime and M4A, which share its container.
const (
	FormatUnknown Format = ""
	FormatJPEG    Format = "image/jpeg"
	FormatPNG     Format = "image/png"
	FormatWebP    Format = "image/webp"
	FormatMP4     Format = "video/mp4"
	FormatMP3     Format = "audio/mpeg"
)

// HEIC and AVIF images also start with an ftyp box.
var stillImageBrands = []string{"heic", "heix", "mif1", "msf1", "avif", "avis"}

// IsImage reports whether ConvertImage reads the format.
func (format Format) IsImage() bool {
	return format == FormatJPEG || format == FormatPNG || format == FormatWebP
}

// DetectFormat identifies a file from its first HeaderSize bytes.
func DetectFormat(header []byte) Format {
	if len(header) >= 12 && bytes.Equal(header[4:8], []byte("ftyp")) {
		if slices.Contains(stillImageBrands, string(header[8:12])) {
			return FormatUnknown
		}
		return FormatMP4
	}
	// http.DetectContentType recognizes an MP3 only by its optional ID3 tag.
	if hasLayer3FrameSync(header) {
		return FormatMP3
	}
	if format := Format(http.DetectContentType(header)); format.IsImage() || format == FormatMP3 {
		return format
	}
	return FormatUnknown
}

func hasLayer3FrameSync(header []byte) bool {
	const syncAndLayerMask, layer3Bits = 0b1110_0110, 0b1110_0010
	return len(header) >= 2 && header[0] == 0xFF && header[1]&syncAndLayerMask == layer3Bits
}
