package mediafile

import (
	"bytes"
	"encoding/binary"

	"golang.org/x/image/math/f64"
)

// orientation is the value of the Exif Orientation tag, 1 to 8.
type orientation uint16

const uprightOrientation orientation = 1

// unitTransforms map the unit square of the stored image to that of the upright image.
var unitTransforms = map[orientation]f64.Aff3{
	1: {1, 0, 0, 0, 1, 0},
	2: {-1, 0, 1, 0, 1, 0},
	3: {-1, 0, 1, 0, -1, 1},
	4: {1, 0, 0, 0, -1, 1},
	5: {0, 1, 0, 1, 0, 0},
	6: {0, -1, 1, 1, 0, 0},
	7: {0, -1, 1, -1, 0, 1},
	8: {0, 1, 0, -1, 0, 1},
}

func (value orientation) swapsAxes() bool {
	return value >= 5
}

// readOrientation returns the orientation of a JPEG. Like a browser, it treats a missing or
// damaged Exif segment as upright.
func readOrientation(jpegData []byte) orientation {
	const app1Marker, startOfScanMarker = 0xE1, 0xDA
	segments, _ := bytes.CutPrefix(jpegData, []byte{0xFF, 0xD8})
	for len(segments) >= 4 && segments[0] == 0xFF && segments[1] != startOfScanMarker {
		end := 2 + int(binary.BigEndian.Uint16(segments[2:]))
		if end < 4 || end > len(segments) {
			break
		}
		tiff, isExif := bytes.CutPrefix(segments[4:end], []byte("Exif\x00\x00"))
		if segments[1] == app1Marker && isExif {
			return readTIFFOrientation(tiff)
		}
		segments = segments[end:]
	}
	return uprightOrientation
}

func readTIFFOrientation(tiff []byte) orientation {
	const headerSize, entrySize, orientationTag = 8, 12, 0x0112
	if len(tiff) < headerSize {
		return uprightOrientation
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiff, []byte("II")) {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int(byteOrder.Uint32(tiff[4:]))
	if directoryOffset+2 > len(tiff) {
		return uprightOrientation
	}
	entries := tiff[directoryOffset+2:]
	for range min(int(byteOrder.Uint16(tiff[directoryOffset:])), len(entries)/entrySize) {
		value := orientation(byteOrder.Uint16(entries[8:]))
		if _, isValid := unitTransforms[value]; isValid && byteOrder.Uint16(entries) == orientationTag {
			return value
		}
		entries = entries[entrySize:]
	}
	return uprightOrientation
}
