package company

import (
	"bytes"
	"fmt"
	"image"
	_ "image/jpeg" // registers the decoder
	"image/png"
	"net/http"

	"golang.org/x/image/draw"

	"klarzeit/server/internal/apperror"
)

const (
	maxUploadedLogoPixels = 4000
	// maxStoredLogoPixels prints 6 cm at 300 dpi. Every invoice embeds the logo.
	maxStoredLogoPixels = 720
)

// convertLogo re-encodes upload, which drops its metadata and anything that isn't pixels.
func convertLogo(upload []byte) ([]byte, error) {
	unsupported := apperror.New(http.StatusBadRequest, "unsupported_image", "file must be a PNG or JPEG image")
	header, format, err := image.DecodeConfig(bytes.NewReader(upload))
	if err != nil || (format != "png" && format != "jpeg") || min(header.Width, header.Height) == 0 {
		return nil, unsupported
	}
	longestSide := max(header.Width, header.Height)
	if longestSide > maxUploadedLogoPixels {
		message := fmt.Sprintf("file has a side of %d pixels; the limit is %d", longestSide, maxUploadedLogoPixels)
		return nil, apperror.New(http.StatusBadRequest, "image_too_large", message)
	}
	source, _, err := image.Decode(bytes.NewReader(upload))
	if err != nil {
		return nil, unsupported
	}

	scale := func(pixels int) int { return max(1, pixels*min(longestSide, maxStoredLogoPixels)/longestSide) }
	scaled := image.NewNRGBA(image.Rect(0, 0, scale(header.Width), scale(header.Height)))
	draw.CatmullRom.Scale(scaled, scaled.Bounds(), source, source.Bounds(), draw.Src, nil)
	var encoded bytes.Buffer
	err = png.Encode(&encoded, scaled)
	return encoded.Bytes(), err
}
