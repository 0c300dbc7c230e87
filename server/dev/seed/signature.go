package seed

import (
	"bytes"
	"image"
	"image/draw"
	"image/png"
	"math"
	"math/rand/v2"

	"github.com/samber/lo"
)

// DrawSignature returns a PNG of a looping stroke in dark ink on white.
func DrawSignature(random *rand.Rand) []byte {
	const width, height, penWidth = 900, 420, 5
	canvas := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(canvas, canvas.Bounds(), image.White, image.Point{}, draw.Src)

	loopCount := 5 + 4*random.Float64()
	phase := random.Float64() * math.Pi
	for progress := 0.0; progress < 1; progress += 0.0002 {
		angle := progress * loopCount * 2 * math.Pi
		amplitude := (1.1 - progress) * (75 + 45*math.Sin(angle/2.3+phase))
		x := int(150 + 600*progress + 28*math.Sin(angle))
		y := int(230 - 40*progress + amplitude*math.Cos(angle+0.4))
		draw.Draw(canvas, image.Rect(x, y, x+penWidth, y+penWidth), image.Black, image.Point{}, draw.Src)
	}
	var encoded bytes.Buffer
	lo.Must0(png.Encode(&encoded, canvas))
	return encoded.Bytes()
}
