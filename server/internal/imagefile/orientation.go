package imagefile

import (
	"fmt"
	"image"
	"io"

	"github.com/bep/imagemeta"
	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
)

// Values of the EXIF Orientation tag, named after the operation that makes the image upright.
const (
	flipHorizontal uint16 = iota + 2
	rotate180
	flipVertical
	transpose
	rotateClockwise
	transverse
	rotateCounterclockwise
)

// readOrientation returns the EXIF orientation of a JPEG file, or 0 if it has no readable one.
func readOrientation(content io.ReadSeeker) (uint16, error) {
	if _, err := content.Seek(0, io.SeekStart); err != nil {
		return 0, fmt.Errorf("rewind image: %w", err)
	}
	var orientation uint16
	// Damaged metadata is no reason to refuse intact pixels, so its error is discarded.
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:               content,
		ImageFormat:     imagemeta.JPEG,
		Sources:         imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool { return tag.Namespace == "IFD0" && tag.Tag == "Orientation" },
		HandleTag: func(tag imagemeta.TagInfo) error {
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	return orientation, nil
}

// applyOrientation returns an upright copy of source, or source itself if orientation requires no change.
func applyOrientation(source image.Image, orientation uint16) image.Image {
	bounds := source.Bounds()
	width, height := float64(bounds.Dx()), float64(bounds.Dy())
	matricesByOrientation := map[uint16]f64.Aff3{
		flipHorizontal:         {-1, 0, width, 0, 1, 0},
		rotate180:              {-1, 0, width, 0, -1, height},
		flipVertical:           {1, 0, 0, 0, -1, height},
		transpose:              {0, 1, 0, 1, 0, 0},
		rotateClockwise:        {0, -1, height, 1, 0, 0},
		transverse:             {0, -1, height, -1, 0, width},
		rotateCounterclockwise: {0, 1, 0, -1, 0, width},
	}
	matrix, isTransformed := matricesByOrientation[orientation]
	if !isTransformed {
		return source
	}
	if orientation >= transpose {
		bounds = image.Rect(0, 0, bounds.Dy(), bounds.Dx())
	}
	upright := image.NewRGBA(bounds)
	draw.NearestNeighbor.Transform(upright, matrix, source, source.Bounds(), draw.Src, nil)
	return upright
}
