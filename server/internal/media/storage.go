package media

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path"
	"path/filepath"
	"time"

	"github.com/google/uuid"
)

const (
	urlPrefix         = "/media/"
	incomingDirectory = "incoming"
	directoryMode     = 0o750
	// A thumbnail's URL and file name are those of its image, plus these.
	thumbnailURLSuffix  = "/thumbnail"
	thumbnailFileSuffix = ".thumbnail"
)

// storage is the media directory. A key is a slash-separated path in it, built from UUIDs only.
type storage struct {
	directory    string
	minFreeBytes uint64
}

func formatUserKey(userID uuid.UUID) string {
	return path.Join("posts", userID.String())
}

func formatUploadKey(userID, mediaID uuid.UUID) string {
	return path.Join(formatUserKey(userID), mediaID.String())
}

func formatURL(key string) string {
	return urlPrefix + key
}

func (store storage) resolvePath(key string) string {
	return filepath.Join(store.directory, filepath.FromSlash(key))
}

// incomingFile is a file that is not served yet. Its creator must call discard, also after commit.
type incomingFile struct {
	*os.File
	size int64
}

// receiveFile streams content to a temporary file.
func (store storage) receiveFile(content io.Reader) (incomingFile, error) {
	directory := store.resolvePath(incomingDirectory)
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return incomingFile{}, fmt.Errorf("create incoming directory: %w", err)
	}
	freeBytes, err := readFreeBytes(directory)
	if err != nil {
		return incomingFile{}, fmt.Errorf("read free space of %s: %w", directory, err)
	}
	if freeBytes < store.minFreeBytes {
		return incomingFile{}, errStorageFull
	}
	file, err := os.CreateTemp(directory, "")
	if err != nil {
		return incomingFile{}, fmt.Errorf("create incoming file: %w", err)
	}
	incoming := incomingFile{File: file}
	if incoming.size, err = io.Copy(file, content); err != nil {
		incoming.discard()
		return incomingFile{}, fmt.Errorf("write incoming file: %w", err)
	}
	return incoming, nil
}

// discard ignores errors: both calls fail after a commit, and the sweep deletes a file that remains.
func (file incomingFile) discard() {
	_ = file.Close()
	_ = os.Remove(file.Name())
}

// commitFile moves file to key, so that a reader never sees part of it.
func (store storage) commitFile(file incomingFile, key string) error {
	if err := errors.Join(file.Sync(), file.Close()); err != nil {
		return fmt.Errorf("flush %s: %w", key, err)
	}
	targetPath := store.resolvePath(key)
	if err := os.MkdirAll(filepath.Dir(targetPath), directoryMode); err != nil {
		return fmt.Errorf("create directory of %s: %w", key, err)
	}
	return os.Rename(file.Name(), targetPath)
}

// listFileNames returns no names if directory does not exist yet.
func (store storage) listFileNames(directory string) ([]string, error) {
	entries, err := os.ReadDir(store.resolvePath(directory))
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("list directory %s: %w", directory, err)
	}
	fileNames := make([]string, len(entries))
	for index, entry := range entries {
		fileNames[index] = entry.Name()
	}
	return fileNames, nil
}

// deleteFiles deletes the file or directory at key, and its thumbnail. A missing one is no error.
func (store storage) deleteFiles(key string) error {
	targetPath := store.resolvePath(key)
	return errors.Join(os.RemoveAll(targetPath), os.RemoveAll(targetPath+thumbnailFileSuffix))
}

// deleteIncomingFiles deletes the temporary files that a stopped process left before cutoffTime.
func (store storage) deleteIncomingFiles(cutoffTime time.Time) error {
	err := filepath.Walk(store.resolvePath(incomingDirectory), func(filePath string, info fs.FileInfo, err error) error {
		if errors.Is(err, fs.ErrNotExist) {
			return nil // No upload has started yet, or this one has just finished.
		}
		if err != nil || info.IsDir() || info.ModTime().After(cutoffTime) {
			return err
		}
		return os.RemoveAll(filePath)
	})
	if err != nil {
		return fmt.Errorf("delete incoming files: %w", err)
	}
	return nil
}
