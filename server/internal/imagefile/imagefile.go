// Package imagefile validates uploaded images and re-encodes them without metadata.
package imagefile

import (
	"context"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"

	"foyer/server/internal/apperror"
)

const (
	// MaxBytes is the size limit of an image file.
	MaxBytes = 10 << 20
	// maxPixels takes up to 200 MiB to decode, at 16 bytes per pixel.
	maxPixels = 13_000_000
	// maxPrintPixels is the limit of a JPEG in CMYK or RGB, which takes up to 24 bytes per pixel.
	// Cameras write YCbCr.
	maxPrintPixels = 8_000_000
	// maxWidth is that of the JPEG format. It bounds the row buffers of the PNG decoder and encoder.
	maxWidth    = 65_535
	jpegQuality = 85

	pngExtension  = ".png"
	jpegExtension = ".jpg"
)

var (
	extensionsByFormat  = map[string]string{"png": pngExtension, "jpeg": jpegExtension}
	errUnsupportedImage = apperror.NewField("file", apperror.UnsupportedImage, "file is not a complete PNG or JPEG image")
)

// Image is a file whose header is that of a PNG or JPEG within the limits.
type Image struct {
	// Extension is ".png" or ".jpg".
	Extension  string
	pixelCount int
	content    io.ReadSeeker
}

// InspectImage reads only the header of content.
func InspectImage(content io.ReadSeeker) (Image, error) {
	header, format, err := image.DecodeConfig(content)
	extension, isSupported := extensionsByFormat[format]
	if err != nil || !isSupported {
		return Image{}, errUnsupportedImage
	}
	pixelCount, pixelLimit := header.Width*header.Height, maxPixels
	if extension == jpegExtension && (header.ColorModel == color.CMYKModel || header.ColorModel == color.RGBAModel) {
		pixelLimit = maxPrintPixels
	}
	if pixelCount > pixelLimit {
		return Image{}, apperror.NewLimit("file", apperror.TooManyPixels, pixelCount, pixelLimit)
	}
	if header.Width > maxWidth {
		return Image{}, apperror.NewLimit("file", apperror.TooManyPixels, header.Width, maxWidth)
	}
	return Image{Extension: extension, pixelCount: pixelCount, content: content}, nil
}

// WritePixels decodes the image, applies a JPEG's EXIF orientation and encodes the pixels alone.
func (i Image) WritePixels(ctx context.Context, destination io.Writer) error {
	reservation, err := reserveMemory(ctx, i.pixelCount)
	if err != nil {
		return err
	}
	defer reservation.releaseMemory()

	if _, err := i.content.Seek(0, io.SeekStart); err != nil {
		return fmt.Errorf("rewind image: %w", err)
	}
	pixels, _, err := image.Decode(i.content)
	if err != nil {
		return errUnsupportedImage
	}
	// The decoder's buffers, now garbage, are up to four times the size of pixels.
	reservation.collectGarbage()

	if i.Extension == pngExtension {
		return (&png.Encoder{CompressionLevel: png.BestSpeed}).Encode(destination, pixels)
	}
	orientation, err := readOrientation(i.content)
	if err != nil {
		return err
	}
	return jpeg.Encode(destination, applyOrientation(pixels, orientation), &jpeg.Options{Quality: jpegQuality})
}
