package mediafile

import (
	"fmt"
	"slices"
)

// sampleEraser zeroes the samples of tracks, which lie in the mdat box among those of other tracks.
type sampleEraser struct {
	fileSize int64
	// erasedByteCount bounds the work: samples that do not overlap fit in the file.
	erasedByteCount int64
}

// sampleTable holds the boxes that locate samples (ISO/IEC 14496-12, sections 8.7.3 to 8.7.5).
type sampleTable struct {
	chunkOffsets []int64
	// chunkRuns holds (first_chunk, samples_per_chunk, sample_description_index) triples.
	chunkRuns []int64
	// sampleSizes is empty if every sample has uniformSize bytes.
	sampleSizes []int64
	uniformSize int64
}

func (eraser *sampleEraser) eraseTrack(track box) error {
	table, err := readSampleTable(track)
	if err != nil {
		return err
	}
	var samplesPerChunk int64
	for index, offset := range table.chunkOffsets {
		if len(table.chunkRuns) >= 3 && table.chunkRuns[0] == int64(index+1) {
			samplesPerChunk, table.chunkRuns = table.chunkRuns[1], table.chunkRuns[3:]
		}
		chunkSize := table.consumeSamples(samplesPerChunk)
		if offset < 0 || chunkSize < 0 || chunkSize > eraser.fileSize-max(offset, eraser.erasedByteCount) {
			return fmt.Errorf("%w: chunk of %d bytes at offset %d exceeds the file", ErrMalformed, chunkSize, offset)
		}
		eraser.erasedByteCount += chunkSize
		if err := writeZeros(track.file, offset, offset+chunkSize); err != nil {
			return err
		}
	}
	return track.erase()
}

// consumeSamples returns the total size of the next sampleCount samples.
func (table *sampleTable) consumeSamples(sampleCount int64) int64 {
	if table.uniformSize != 0 {
		return table.uniformSize * sampleCount
	}
	sampleCount = min(sampleCount, int64(len(table.sampleSizes)))
	var totalSize int64
	for _, size := range table.sampleSizes[:sampleCount] {
		totalSize += size
	}
	table.sampleSizes = table.sampleSizes[sampleCount:]
	return totalSize
}

func readSampleTable(track box) (sampleTable, error) {
	tableBox, err := track.findDescendant("mdia", "minf", "stbl")
	if err != nil {
		return sampleTable{}, err
	}
	children, err := tableBox.listChildren()
	if err != nil {
		return sampleTable{}, err
	}
	offsetBoxType, offsetSize := "stco", 4
	if slices.ContainsFunc(children, func(child box) bool { return child.boxType == "co64" }) {
		offsetBoxType, offsetSize = "co64", 8
	}
	offsets, err := tableBox.readPayload(8, offsetBoxType)
	if err != nil {
		return sampleTable{}, err
	}
	runs, err := tableBox.readPayload(8, "stsc")
	if err != nil {
		return sampleTable{}, err
	}
	sizes, err := tableBox.readPayload(12, "stsz")
	if err != nil {
		return sampleTable{}, err
	}
	return sampleTable{
		chunkOffsets: decodeUints(offsets[8:], offsetSize),
		chunkRuns:    decodeUints(runs[8:], 4),
		sampleSizes:  decodeUints(sizes[12:], 4),
		uniformSize:  decodeUint(sizes[4:8]),
	}, nil
}

func decodeUints(data []byte, valueSize int) []int64 {
	values := make([]int64, len(data)/valueSize)
	for index := range values {
		values[index] = decodeUint(data[index*valueSize:][:valueSize])
	}
	return values
}
