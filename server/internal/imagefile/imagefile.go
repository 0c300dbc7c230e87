// Package imagefile validates uploaded images and re-encodes them without metadata.
package imagefile

import (
	"context"
	"fmt"
	"image"
	"image/png"
	"io"

	"foyer/server/internal/apperror"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"
)

const (
	// MaxBytes is the size limit of an image file.
	MaxBytes    = 10 << 20
	maxPixels   = 13_000_000
	jpegQuality = 85
)

// pixelBudget bounds memory: the images being decoded have at most maxPixels between them.
var pixelBudget = semaphore.NewWeighted(maxPixels)

var errUnsupportedImage = apperror.NewField("file", apperror.UnsupportedImage, "file is not a complete PNG or JPEG image")

// Image is a file whose header is that of a PNG or JPEG within the limits.
type Image struct {
	// Extension is ".png" or ".jpg".
	Extension  string
	format     imaging.Format
	pixelCount int
	content    io.ReadSeeker
}

// InspectImage reads only the header of content.
func InspectImage(content io.ReadSeeker) (Image, error) {
	header, formatName, err := image.DecodeConfig(content)
	if err != nil {
		return Image{}, errUnsupportedImage
	}
	inspected := Image{pixelCount: header.Width * header.Height, content: content}
	switch formatName {
	case "png":
		inspected.Extension, inspected.format = ".png", imaging.PNG
	case "jpeg":
		inspected.Extension, inspected.format = ".jpg", imaging.JPEG
	default:
		return Image{}, errUnsupportedImage
	}
	if inspected.pixelCount > maxPixels {
		return Image{}, apperror.NewLimit("file", apperror.TooManyPixels, inspected.pixelCount, maxPixels)
	}
	return inspected, nil
}

// WritePixels decodes the image, applies its EXIF orientation and encodes the pixels alone.
func (i Image) WritePixels(ctx context.Context, destination io.Writer) error {
	if err := pixelBudget.Acquire(ctx, int64(i.pixelCount)); err != nil {
		return fmt.Errorf("wait to decode %d pixels: %w", i.pixelCount, err)
	}
	defer pixelBudget.Release(int64(i.pixelCount))

	if _, err := i.content.Seek(0, io.SeekStart); err != nil {
		return fmt.Errorf("rewind image: %w", err)
	}
	pixels, err := imaging.Decode(i.content, imaging.AutoOrientation(true))
	if err != nil {
		return errUnsupportedImage
	}
	return imaging.Encode(destination, pixels, i.format, imaging.JPEGQuality(jpegQuality), imaging.PNGCompressionLevel(png.BestSpeed))
}
