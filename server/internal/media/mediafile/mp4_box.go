package mediafile

import (
	"encoding/binary"
	"fmt"
	"io"
)

const (
	boxHeaderSize      = 8
	largeBoxHeaderSize = 16
	// maxBoxCount limits the children of one box. A fragmented file has two boxes a fragment.
	maxBoxCount = 10_000
	// maxPayloadSize limits a box that is read into memory, such as a sample table.
	maxPayloadSize = 4 << 20
)

// File is the random access that SanitizeMP4 needs. *os.File implements it.
type File interface {
	io.ReaderAt
	io.WriterAt
}

// box locates a box of the ISO base media file format (ISO/IEC 14496-12, section 4.2).
type box struct {
	file                     File
	boxType                  string
	start, payloadStart, end int64
}

func (parent box) listChildren() ([]box, error) {
	var children []box
	// QuickTime may end a container with four zero bytes.
	for offset := parent.payloadStart; parent.end-offset >= boxHeaderSize; {
		if len(children) == maxBoxCount {
			return nil, fmt.Errorf("%w: box %q has more than %d children", ErrMalformed, parent.boxType, maxBoxCount)
		}
		child, err := parent.readChildAt(offset)
		if err != nil {
			return nil, err
		}
		children = append(children, child)
		offset = child.end
	}
	return children, nil
}

func (parent box) readChildAt(offset int64) (box, error) {
	var header [largeBoxHeaderSize]byte
	if _, err := parent.file.ReadAt(header[:min(largeBoxHeaderSize, parent.end-offset)], offset); err != nil {
		return box{}, fmt.Errorf("read box header at offset %d: %w", offset, err)
	}
	size, headerSize := int64(binary.BigEndian.Uint32(header[:])), int64(boxHeaderSize)
	switch size {
	case 0:
		size = parent.end - offset
	case 1:
		size, headerSize = decodeUint(header[boxHeaderSize:]), largeBoxHeaderSize
	}
	if size < headerSize || size > parent.end-offset {
		return box{}, fmt.Errorf("%w: box at offset %d has invalid size %d", ErrMalformed, offset, size)
	}
	return box{parent.file, string(header[4:8]), offset, offset + headerSize, offset + size}, nil
}

// findDescendant follows path through the first child of each type.
func (parent box) findDescendant(path ...string) (box, error) {
	if len(path) == 0 {
		return parent, nil
	}
	children, err := parent.listChildren()
	if err != nil {
		return box{}, err
	}
	for _, child := range children {
		if child.boxType == path[0] {
			return child.findDescendant(path[1:]...)
		}
	}
	return box{}, fmt.Errorf("%w: box %q has no %q box", ErrMalformed, parent.boxType, path[0])
}

// readPayload returns the payload of the descendant at path, which must hold minSize bytes or more.
func (parent box) readPayload(minSize int64, path ...string) ([]byte, error) {
	target, err := parent.findDescendant(path...)
	if err != nil {
		return nil, err
	}
	size := target.end - target.payloadStart
	if size < minSize || size > maxPayloadSize {
		return nil, fmt.Errorf("%w: box %q must hold %d to %d bytes, got %d",
			ErrMalformed, target.boxType, minSize, maxPayloadSize, size)
	}
	payload := make([]byte, size)
	if _, err := target.file.ReadAt(payload, target.payloadStart); err != nil {
		return nil, fmt.Errorf("read box %q: %w", target.boxType, err)
	}
	return payload, nil
}

// erase turns the box into zeroed free space of the same size, which keeps all chunk offsets valid.
func (parent box) erase() error {
	if _, err := parent.file.WriteAt([]byte("free"), parent.start+4); err != nil {
		return fmt.Errorf("erase box %q: %w", parent.boxType, err)
	}
	return writeZeros(parent.file, parent.payloadStart, parent.end)
}

var zeroBlock [32 << 10]byte

func writeZeros(file File, start, end int64) error {
	for offset := start; offset < end; offset += int64(len(zeroBlock)) {
		if _, err := file.WriteAt(zeroBlock[:min(int64(len(zeroBlock)), end-offset)], offset); err != nil {
			return fmt.Errorf("write zeros at offset %d: %w", offset, err)
		}
	}
	return nil
}

// decodeUint decodes a big-endian integer of up to eight bytes. A value of 2^63 or more is negative.
func decodeUint(data []byte) int64 {
	var value int64
	for _, octet := range data {
		value = value<<8 | int64(octet)
	}
	return value
}
