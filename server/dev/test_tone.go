package dev

import "bytes"

// An MPEG-1 Layer III frame, mono, at 32 kHz and 32 kbit/s: 144 bytes for 36 ms, in two granules.
const (
	frameHeader     = 0xFFFB18C0
	frameBytes      = 144
	granuleCount    = 2
	toneFrameCount  = 70
	toneGlobalGain  = 194
	linesPerQuad    = 4
	quadCodeBits    = 4
	zeroQuadCode    = 0b1111
	firstLineOfQuad = 0b1000
)

type bitWriter struct {
	data     [frameBytes]byte
	bitCount int
}

func (writer *bitWriter) writeBits(value uint32, width int) {
	for shift := width - 1; shift >= 0; shift-- {
		writer.data[writer.bitCount/8] |= byte(value>>shift&1) << (7 - writer.bitCount%8)
		writer.bitCount++
	}
}

// GenerateTestTone returns 2.5 s of MP3 audio in which one spectral line is set. Lines are 28 Hz apart.
func GenerateTestTone(lineIndex int) []byte {
	zeroQuadCount := lineIndex / linesPerQuad
	granuleBits := (zeroQuadCount+1)*quadCodeBits + 1

	var frame bitWriter
	frame.writeBits(frameHeader, 32)
	frame.writeBits(0, 18) // main_data_begin, private_bits, scfsi
	for range granuleCount {
		frame.writeBits(uint32(granuleBits), 12) // part2_3_length
		frame.writeBits(0, 9)                    // big_values
		frame.writeBits(toneGlobalGain, 8)
		frame.writeBits(0, 29) // no scale factors, long blocks, no Huffman regions
		frame.writeBits(1, 1)  // count1 table B, whose code is the inverted quad
	}
	for range granuleCount {
		for range zeroQuadCount {
			frame.writeBits(zeroQuadCode, quadCodeBits)
		}
		frame.writeBits(zeroQuadCode^firstLineOfQuad>>(lineIndex%linesPerQuad), quadCodeBits)
		frame.writeBits(0, 1) // sign
	}
	return bytes.Repeat(frame.data[:], toneFrameCount)
}
