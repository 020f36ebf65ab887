package company_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/apitest"
)

func encodeJPEG(t *testing.T, width, height int) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return encoded.Bytes()
}

func uploadLogo(manager *apitest.Manager, content []byte) apitest.Response {
	return manager.Upload(http.MethodPut, "/company/logo", "logo.jpg", content)
}

func listLogoFiles(t *testing.T, server *apitest.Server) []string {
	paths, err := filepath.Glob(filepath.Join(server.App.Dependencies.Config.DataDir, "logos", "*"))
	require.NoError(t, err)
	return paths
}

func TestLogoIsServedAsAScaledPNG(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	uploadLogo(manager, encodeJPEG(t, 1440, 40)).RequireSuccess()

	header, err := png.DecodeConfig(bytes.NewReader(manager.Get("/company/logo").RequireSuccess().Body))
	require.NoError(t, err)
	assert.Equal(t, image.Pt(720, 20), image.Pt(header.Width, header.Height))
}

func TestReplacedAndDeletedLogosLeaveNoFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()
	uploadLogo(manager, encodeJPEG(t, 10, 10)).RequireSuccess()
	uploadLogo(manager, encodeJPEG(t, 20, 20)).RequireSuccess()

	manager.Delete("/company/logo").RequireSuccess()

	manager.Get("/company/logo").RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, listLogoFiles(t, server))
}

func TestUnusableLogoIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()

	uploadLogo(manager, []byte("<svg/>")).RequireError(http.StatusBadRequest, "unsupported_image")
	uploadLogo(manager, encodeJPEG(t, 0, 0)).RequireError(http.StatusBadRequest, "unsupported_image")
	uploadLogo(manager, encodeJPEG(t, 4001, 1)).RequireError(http.StatusBadRequest, "image_too_large")
	uploadLogo(manager, make([]byte, 2<<20+1)).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")

	assert.Empty(t, listLogoFiles(t, server))
}
