package mediafile

import (
	"fmt"
	"image"
	"slices"
)

const videoHandler, soundHandler = "vide", "soun"

// playbackBoxTypes lists, by container, the children that playback needs. Cameras write locations
// in udta, meta, uuid and vendor boxes, and editors leave old copies in free boxes.
var playbackBoxTypes = map[string][]string{
	"file": {"ftyp", "moov", "mdat", "moof", "mfra", "sidx", "styp"},
	"moov": {"mvhd", "iods", "trak", "mvex"},
	"trak": {"tkhd", "edts", "tapt", "mdia"},
	"mdia": {"mdhd", "hdlr", "elng", "minf"},
	"moof": {"mfhd", "traf"},
}

// Movie describes the tracks of an MP4 file.
type Movie struct {
	HasVideo bool
	HasSound bool
	// Size is the display size of the video track after its rotation, in pixels.
	Size image.Point
	// DurationMs is 0 if the header omits it, as that of a fragmented file does.
	DurationMs int64
}

// SanitizeMP4 erases, in place, the metadata boxes of an MP4 or QuickTime file and every track
// that is neither video nor sound, such as the GPS track of an action camera.
func SanitizeMP4(file File, fileSize int64) (Movie, error) {
	root := box{file: file, boxType: "file", end: fileSize}
	movieBox, err := root.findDescendant("moov")
	if err != nil {
		return Movie{}, err
	}
	var movie Movie
	if movie.DurationMs, err = readDurationMs(movieBox); err != nil {
		return Movie{}, err
	}
	children, err := movieBox.listChildren()
	if err != nil {
		return Movie{}, err
	}
	isFragmented := slices.ContainsFunc(children, func(child box) bool { return child.boxType == "mvex" })
	eraser := sampleEraser{fileSize: fileSize}
	for _, child := range children {
		if child.boxType != "trak" {
			continue
		}
		handler, err := readHandler(child)
		switch {
		case err != nil:
		case handler == videoHandler:
			movie.HasVideo = true
			movie.Size, err = readDisplaySize(child)
		case handler == soundHandler:
			movie.HasSound = true
		case isFragmented:
			err = fmt.Errorf("%w: a fragmented file must not have a %q track", ErrMalformed, handler)
		default:
			err = eraser.eraseTrack(child)
		}
		if err != nil {
			return Movie{}, err
		}
	}
	return movie, eraseMetadataBoxes(root)
}

func eraseMetadataBoxes(container box) error {
	keptTypes, isContainer := playbackBoxTypes[container.boxType]
	if !isContainer {
		return nil
	}
	children, err := container.listChildren()
	if err != nil {
		return err
	}
	for _, child := range children {
		if slices.Contains(keptTypes, child.boxType) {
			err = eraseMetadataBoxes(child)
		} else {
			err = child.erase()
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func readHandler(track box) (string, error) {
	payload, err := track.readPayload(12, "mdia", "hdlr")
	if err != nil {
		return "", err
	}
	return string(payload[8:12]), nil
}

func readDurationMs(movieBox box) (int64, error) {
	const maxDurationSeconds = 24 * 60 * 60
	payload, err := movieBox.readPayload(32, "mvhd")
	if err != nil {
		return 0, err
	}
	timescale, duration := decodeUint(payload[12:16]), decodeUint(payload[16:20])
	if version := payload[0]; version == 1 {
		timescale, duration = decodeUint(payload[20:24]), decodeUint(payload[24:32])
	}
	if timescale == 0 {
		return 0, fmt.Errorf("%w: movie timescale is 0", ErrMalformed)
	}
	// A duration with all bits set means "unknown".
	if duration < 0 || duration/timescale > maxDurationSeconds {
		return 0, nil
	}
	return duration * 1000 / timescale, nil
}

func readDisplaySize(track box) (image.Point, error) {
	// Both versions of tkhd end with a 36-byte matrix, then width and height in 16.16 fixed point.
	const trailerSize = 44
	payload, err := track.readPayload(trailerSize, "tkhd")
	if err != nil {
		return image.Point{}, err
	}
	trailer := payload[len(payload)-trailerSize:]
	size := image.Pt(int(decodeUint(trailer[36:38])), int(decodeUint(trailer[40:42])))
	if size.X == 0 || size.Y == 0 {
		return image.Point{}, fmt.Errorf("%w: video track measures %dx%d", ErrMalformed, size.X, size.Y)
	}
	if isQuarterTurn := decodeUint(trailer[0:4]) == 0; isQuarterTurn {
		return image.Pt(size.Y, size.X), nil
	}
	return size, nil
}
