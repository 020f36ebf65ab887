package httpapi

import (
	"maps"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/config"
)

func setSecurityHeaders(settings config.Config) gin.HandlerFunc {
	socketOrigin := "ws" + strings.TrimPrefix(settings.PublicURL, "http")
	headers := http.Header{
		"Content-Security-Policy": {strings.Join([]string{
			"default-src 'self'",
			"connect-src 'self' " + socketOrigin,
			"img-src 'self' data: blob:",
			"style-src 'self' 'unsafe-inline'", // Mantine injects its theme variables as a style element
			"object-src 'none'",
			"base-uri 'none'",
			"form-action 'self'",
			"frame-ancestors 'none'",
		}, "; ")},
		"Cross-Origin-Opener-Policy": {"same-origin"},
		"Permissions-Policy":         {"camera=(), geolocation=(), microphone=()"},
		"Referrer-Policy":            {"same-origin"},
		"X-Content-Type-Options":     {"nosniff"},
		"X-Frame-Options":            {"DENY"},
	}
	if settings.UsesHTTPS() {
		headers.Set("Strict-Transport-Security", "max-age=31536000")
	}
	return func(c *gin.Context) {
		maps.Copy(c.Writer.Header(), headers)
	}
}

// checkOrigin refuses a browser's request from another site. Other clients send no Origin.
func checkOrigin(publicURL string) gin.HandlerFunc {
	return func(c *gin.Context) {
		origin := c.GetHeader("Origin")
		isForeign := origin != "" && origin != publicURL
		if isForeign && getOperation(c).checksOrigin {
			abortWithError(c, apperror.New(http.StatusForbidden, "foreign_origin", "the Origin header differs from PUBLIC_URL"))
		}
	}
}
