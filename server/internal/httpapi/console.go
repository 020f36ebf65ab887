package httpapi

import (
	"io/fs"
	"net/http"
	"os"
	"strings"

	"github.com/gin-gonic/gin"

	"klarzeit/server/internal/apperror"
)

// hashedAssetPrefix holds the files whose names change with their content.
const hashedAssetPrefix = "/assets/"

// serveConsole serves the built console, with index.html for every path of its router.
func serveConsole(directory string) gin.HandlerFunc {
	files := os.DirFS(directory)
	isFile := func(name string) bool {
		info, err := fs.Stat(files, name)
		return err == nil && !info.IsDir()
	}
	return func(c *gin.Context) {
		path := c.Request.URL.Path
		name, cacheControl := strings.TrimPrefix(path, "/"), "no-cache"
		if strings.HasPrefix(path, hashedAssetPrefix) {
			cacheControl = "public, max-age=31536000, immutable"
		} else if !isFile(name) {
			name = "index.html"
		}
		isRead := c.Request.Method == http.MethodGet || c.Request.Method == http.MethodHead
		if !isRead || strings.HasPrefix(path+"/", basePath+"/") || !isFile(name) {
			abortWithError(c, apperror.NotFound("route"))
			return
		}
		c.Header("Cache-Control", cacheControl)
		http.ServeFileFS(c.Writer, c.Request, files, name)
	}
}
