package media

import (
	"context"
	"io"
	"path"
	"strings"

	"github.com/google/uuid"

	"islamicallone/server/internal/media/mediafile"
)

// The directories of the operator's files, which are public and never change.
const productDirectory, clipDirectory = "products", "clips"

var operatorDirectories = []string{productDirectory, clipDirectory}

// OperatorFile is a product image or an audio clip.
type OperatorFile struct {
	URL string `json:"url" doc:"Relative to the API's address. An image has a smaller copy at this URL plus /thumbnail."`
}

// SaveProductImage stores a JPEG, PNG or WebP image as a JPEG with a thumbnail, and returns its URL.
func (service *Service) SaveProductImage(ctx context.Context, content io.Reader) (string, error) {
	format, content, err := peekFormat(content)
	if err != nil {
		return "", err
	}
	if !format.IsImage() {
		return "", newUnsupportedError("body must be a JPEG, PNG or WebP file")
	}
	received, err := service.receiveImage(ctx, content)
	if err != nil {
		return "", err
	}
	return service.commitOperatorFile(received, productDirectory, ".jpg")
}

// SaveAudioClip stores an MP3 or M4A file and returns its URL.
func (service *Service) SaveAudioClip(_ context.Context, content io.Reader) (string, error) {
	format, content, err := peekFormat(content)
	switch {
	case err != nil:
		return "", err
	case format == mediafile.FormatMP3:
		file, err := service.receiveLimitedFile(content, maxClipBytes)
		if err != nil {
			return "", err
		}
		return service.commitOperatorFile(receivedMedia{filesBySuffix: map[string]incomingFile{"": file}}, clipDirectory, ".mp3")
	case format == mediafile.FormatMP4:
		received, err := service.receiveMP4(content, maxClipBytes, false)
		if err != nil {
			return "", err
		}
		return service.commitOperatorFile(received, clipDirectory, ".m4a")
	default:
		return "", newUnsupportedError("body must be an MP3 or M4A file")
	}
}

func (service *Service) commitOperatorFile(received receivedMedia, directory, extension string) (string, error) {
	defer received.discard()
	key := path.Join(directory, uuid.NewString()+extension)
	return formatURL(key), service.commitMedia(received, key)
}

// parseOperatorFileName returns the key of fileName if it is a UUID with a known extension.
func parseOperatorFileName(directory, fileName string) (key string, isValid bool) {
	extension := path.Ext(fileName)
	fileID, err := uuid.Parse(strings.TrimSuffix(fileName, extension))
	_, isKnownType := contentTypeByExtension[extension]
	return path.Join(directory, fileID.String()+extension), err == nil && isKnownType
}
