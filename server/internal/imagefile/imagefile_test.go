package imagefile_test

import (
	"bytes"
	"context"
	"encoding/binary"
	"image"
	"image/gif"
	"image/jpeg"
	"image/png"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/internal/apperror"
	"foyer/server/internal/imagefile"
)

func newBlackImage(width, height int) *image.Gray {
	return image.NewGray(image.Rect(0, 0, width, height))
}

func encodePNG(pixels image.Image) []byte {
	var content bytes.Buffer
	lo.Must0((&png.Encoder{CompressionLevel: png.NoCompression}).Encode(&content, pixels))
	return content.Bytes()
}

func encodeJPEG(pixels image.Image) []byte {
	var content bytes.Buffer
	lo.Must0(jpeg.Encode(&content, pixels, &jpeg.Options{Quality: 100}))
	return content.Bytes()
}

// encodeJPEGHeader returns a JPEG up to its first scan, with one component per byte of componentIDs.
// The standard encoder writes neither RGB nor CMYK.
func encodeJPEGHeader(width, height uint16, componentIDs string) []byte {
	const startOfImage, startOfFrame, startOfScan, bitsPerSample, noSubsampling = 0xD8, 0xC0, 0xDA, 8, 0x11
	componentCount := byte(len(componentIDs))
	header := []byte{0xFF, startOfImage, 0xFF, startOfFrame, 0, 8 + 3*componentCount, bitsPerSample}
	header = binary.BigEndian.AppendUint16(header, height)
	header = binary.BigEndian.AppendUint16(header, width)
	header = append(header, componentCount)
	for _, componentID := range []byte(componentIDs) {
		header = append(header, componentID, noSubsampling, 0)
	}
	return append(header, 0xFF, startOfScan, 0, 2)
}

func reencodeImage(ctx context.Context, content []byte) (*bytes.Buffer, error) {
	inspected, err := imagefile.InspectImage(bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	var output bytes.Buffer
	return &output, inspected.WritePixels(ctx, &output)
}

func assertFieldCode(t *testing.T, expected apperror.FieldCode, err error) {
	t.Helper()
	var validationErr *apperror.Error
	require.ErrorAs(t, err, &validationErr)
	assert.Equal(t, expected, validationErr.Fields[0].Code)
}

func TestInspectImage_DerivesExtensionFromContent(t *testing.T) {
	for expected, content := range map[string][]byte{".png": encodePNG(newBlackImage(4, 4)), ".jpg": encodeJPEG(newBlackImage(4, 4))} {
		inspected, err := imagefile.InspectImage(bytes.NewReader(content))
		require.NoError(t, err)
		assert.Equal(t, expected, inspected.Extension)
	}
}

func TestInspectImage_RejectsOtherFormat(t *testing.T) {
	var content bytes.Buffer
	require.NoError(t, gif.Encode(&content, newBlackImage(4, 4), nil))

	_, err := imagefile.InspectImage(bytes.NewReader(content.Bytes()))

	assertFieldCode(t, apperror.UnsupportedImage, err)
}

func TestInspectImage_AcceptsAtMost13Megapixels(t *testing.T) {
	_, err := imagefile.InspectImage(bytes.NewReader(encodePNG(newBlackImage(13_000, 1000))))
	require.NoError(t, err)

	_, err = imagefile.InspectImage(bytes.NewReader(encodePNG(newBlackImage(13_001, 1000))))
	assertFieldCode(t, apperror.TooManyPixels, err)
}

func TestInspectImage_LimitsJPEGPixelsByColorModel(t *testing.T) {
	for componentIDs, maxWidth := range map[string]uint16{"YUV": 13_000, "RGB": 8_000, "CMYK": 8_000} {
		t.Run(componentIDs, func(t *testing.T) {
			_, err := imagefile.InspectImage(bytes.NewReader(encodeJPEGHeader(maxWidth, 1000, componentIDs)))
			require.NoError(t, err)

			_, err = imagefile.InspectImage(bytes.NewReader(encodeJPEGHeader(maxWidth+1, 1000, componentIDs)))
			assertFieldCode(t, apperror.TooManyPixels, err)
		})
	}
}

func TestInspectImage_AcceptsWidthOfAtMost65535(t *testing.T) {
	_, err := imagefile.InspectImage(bytes.NewReader(encodePNG(newBlackImage(65_535, 1))))
	require.NoError(t, err)

	_, err = imagefile.InspectImage(bytes.NewReader(encodePNG(newBlackImage(65_536, 1))))
	assertFieldCode(t, apperror.TooManyPixels, err)
}

func TestWritePixels_KeepsPNGPixels(t *testing.T) {
	expected := newBlackImage(4, 2)
	copy(expected.Pix, []byte{0, 40, 80, 120, 160, 200, 240, 255})

	output, err := reencodeImage(t.Context(), encodePNG(expected))

	require.NoError(t, err)
	assert.Equal(t, expected, lo.Must(png.Decode(output)))
}

func TestWritePixels_RemovesTrailingData(t *testing.T) {
	output, err := reencodeImage(t.Context(), append(encodePNG(newBlackImage(4, 4)), "trailer"...))

	require.NoError(t, err)
	assert.NotContains(t, output.String(), "trailer")
}

func TestWritePixels_RejectsEveryTruncation(t *testing.T) {
	for _, content := range [][]byte{encodePNG(newBlackImage(8, 8)), encodeJPEG(newBlackImage(8, 8))} {
		for byteCount := range content {
			_, err := reencodeImage(t.Context(), content[:byteCount])
			assertFieldCode(t, apperror.UnsupportedImage, err)
		}
	}
}
