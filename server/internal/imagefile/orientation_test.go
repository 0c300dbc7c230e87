package imagefile_test

import (
	"image"
	"image/jpeg"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// buildOrientedJPEG returns a black 3×2 image with a white top-left pixel and the EXIF orientation.
func buildOrientedJPEG(orientation byte) []byte {
	pixels := newBlackImage(3, 2)
	pixels.Pix[0] = 255
	const segmentHeader, tiffHeader = "\xFF\xE1\x00\x22Exif\x00\x00", "MM\x00\x2A\x00\x00\x00\x08"
	directory := []byte{0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0}
	return slices.Insert(encodeJPEG(pixels), 2, append([]byte(segmentHeader+tiffHeader), directory...)...)
}

// formatPixels returns the rows of an image, separated by "/", with "#" for a light pixel and "." for a dark one.
func formatPixels(pixels image.Image) string {
	rows := make([]string, pixels.Bounds().Dy())
	for y := range rows {
		for x := range pixels.Bounds().Dx() {
			red, _, _, _ := pixels.At(x, y).RGBA()
			rows[y] += lo.Ternary(red > 0x8000, "#", ".")
		}
	}
	return strings.Join(rows, "/")
}

func TestWritePixels_AppliesEXIFOrientation(t *testing.T) {
	for orientation, expected := range map[byte]string{
		1: "#../...",
		2: "..#/...",
		3: ".../..#",
		4: ".../#..",
		5: "#./../..",
		6: ".#/../..",
		7: "../../.#",
		8: "../../#.",
		9: "#../...",
	} {
		output, err := reencodeImage(t.Context(), buildOrientedJPEG(orientation))
		require.NoError(t, err)
		assert.Equal(t, expected, formatPixels(lo.Must(jpeg.Decode(output))), "orientation %d", orientation)
	}
}

func TestWritePixels_RemovesEXIF(t *testing.T) {
	output, err := reencodeImage(t.Context(), buildOrientedJPEG(6))

	require.NoError(t, err)
	assert.NotContains(t, output.String(), "Exif")
}
