package media

import (
	"bufio"
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"io"
	"os"

	"islamicallone/server/internal/media/mediafile"
)

// receivedMedia is a validated upload without metadata. Its creator must call discard.
type receivedMedia struct {
	// filesBySuffix maps "" to the main file, and thumbnailFileSuffix to an image's thumbnail.
	filesBySuffix map[string]incomingFile
	size          image.Point
	durationMs    int64
}

func (received receivedMedia) countBytes() int64 {
	var byteCount int64
	for _, file := range received.filesBySuffix {
		byteCount += file.size
	}
	return byteCount
}

func (received receivedMedia) discard() {
	for _, file := range received.filesBySuffix {
		file.discard()
	}
}

func (service *Service) commitMedia(received receivedMedia, key string) error {
	for suffix, file := range received.filesBySuffix {
		if err := service.storage.commitFile(file, key+suffix); err != nil {
			return err
		}
	}
	return nil
}

// peekFormat returns the format of content, and a reader of all of content.
func peekFormat(content io.Reader) (mediafile.Format, io.Reader, error) {
	reader := bufio.NewReader(content)
	header, err := reader.Peek(mediafile.HeaderSize)
	if err != nil && !errors.Is(err, io.EOF) {
		return mediafile.FormatUnknown, nil, fmt.Errorf("read file header: %w", err)
	}
	return mediafile.DetectFormat(header), reader, nil
}

func (service *Service) receiveLimitedFile(content io.Reader, maxBytes int64) (incomingFile, error) {
	file, err := service.storage.receiveFile(io.LimitReader(content, maxBytes+1))
	if err != nil {
		return incomingFile{}, err
	}
	if file.size > maxBytes {
		file.discard()
		return incomingFile{}, newTooLargeError(fmt.Sprintf("a file of this type must have at most %d bytes", maxBytes))
	}
	return file, nil
}

func (service *Service) receiveImage(ctx context.Context, content io.Reader) (receivedMedia, error) {
	// The original is buffered on disk, so that slow and queued uploads hold no memory.
	original, err := service.receiveLimitedFile(content, maxImageBytes)
	if err != nil {
		return receivedMedia{}, err
	}
	defer original.discard()
	converted, err := service.convertImage(ctx, original.Name())
	if err != nil {
		return receivedMedia{}, err
	}
	received := receivedMedia{filesBySuffix: map[string]incomingFile{}, size: converted.Size}
	for suffix, data := range map[string][]byte{"": converted.Full, thumbnailFileSuffix: converted.Thumbnail} {
		file, err := service.storage.receiveFile(bytes.NewReader(data))
		if err != nil {
			received.discard()
			return receivedMedia{}, err
		}
		received.filesBySuffix[suffix] = file
	}
	return received, nil
}

func (service *Service) convertImage(ctx context.Context, filePath string) (mediafile.Image, error) {
	if err := service.conversions.Acquire(ctx, 1); err != nil {
		return mediafile.Image{}, err
	}
	defer service.conversions.Release(1)
	data, err := os.ReadFile(filePath)
	if err != nil {
		return mediafile.Image{}, fmt.Errorf("read incoming image: %w", err)
	}
	converted, err := mediafile.ConvertImage(data)
	return converted, convertFileError(err)
}

// receiveMP4 requires a video track if needsVideo is true, and otherwise sound without video.
func (service *Service) receiveMP4(content io.Reader, maxBytes int64, needsVideo bool) (receivedMedia, error) {
	file, err := service.receiveLimitedFile(content, maxBytes)
	if err != nil {
		return receivedMedia{}, err
	}
	movie, err := mediafile.SanitizeMP4(file, file.size)
	switch {
	case err != nil:
		err = convertFileError(err)
	case needsVideo && !movie.HasVideo:
		err = newUnsupportedError("MP4 file must have a video track")
	case !needsVideo && (movie.HasVideo || !movie.HasSound):
		err = newUnsupportedError("M4A file must have a sound track and no video track")
	}
	if err != nil {
		file.discard()
		return receivedMedia{}, err
	}
	return receivedMedia{filesBySuffix: map[string]incomingFile{"": file}, size: movie.Size, durationMs: movie.DurationMs}, nil
}

func convertFileError(err error) error {
	switch {
	case errors.Is(err, mediafile.ErrTooManyPixels):
		return newTooLargeError(err.Error())
	case errors.Is(err, mediafile.ErrMalformed):
		return newUnsupportedError(err.Error())
	default:
		return err
	}
}
