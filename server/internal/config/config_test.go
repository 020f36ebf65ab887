package config_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/config"
)

var requiredEnviron = []string{
	"DATABASE_URL=postgres://localhost/klarzeit",
	"REDIS_URL=redis://localhost:6379",
	"HTTP_ADDR=127.0.0.1:8080",
	"PUBLIC_URL=https://zeit.example.org/",
	"APP_SECRET=0123456789abcdef0123456789abcdef",
	"DATA_DIR=data",
}

func TestRequiredVariablesAreEnough(t *testing.T) {
	settings, err := config.Load(requiredEnviron)

	require.NoError(t, err)
	assert.Equal(t, "https://zeit.example.org", settings.PublicURL)
	assert.Empty(t, settings.TrustedProxies)
}

func TestPublicURLLosesOnlyTheDefaultPortOfItsScheme(t *testing.T) {
	for publicURL, expectedOrigin := range map[string]string{
		"https://zeit.example.org:443/": "https://zeit.example.org",
		"http://zeit.example.org:80":    "http://zeit.example.org",
		"https://zeit.example.org:80":   "https://zeit.example.org:80",
		"http://zeit.example.org:8080":  "http://zeit.example.org:8080",
	} {
		settings, err := config.Load(slices.Concat(requiredEnviron, []string{"PUBLIC_URL=" + publicURL}))

		require.NoError(t, err)
		assert.Equal(t, expectedOrigin, settings.PublicURL)
	}
}

func TestMissingVariableIsNamed(t *testing.T) {
	for index, assignment := range requiredEnviron {
		name, _, _ := strings.Cut(assignment, "=")

		_, err := config.Load(slices.Delete(slices.Clone(requiredEnviron), index, index+1))

		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidVariableIsNamedWithoutItsValue(t *testing.T) {
	for _, name := range []string{
		"DATABASE_URL", "REDIS_URL", "HTTP_ADDR", "PUBLIC_URL", "APP_SECRET",
		"TRUSTED_PROXIES", "GEOCODER_URL", "LOG_LEVEL", "SMTP_PORT", "SMTP_FROM", "SMTP_TLS",
	} {
		environ := slices.Concat(requiredEnviron, []string{"SMTP_HOST=localhost", "SMTP_FROM=a@example.org", name + "=hunter2"})

		_, err := config.Load(environ)

		require.ErrorContains(t, err, name)
		assert.NotContains(t, err.Error(), "hunter2")
	}
}

func TestKeysDifferByPurpose(t *testing.T) {
	settings := config.Config{AppSecret: "0123456789abcdef0123456789abcdef"}

	assert.NotEqual(t, settings.DeriveKey("phone token"), settings.DeriveKey("cookie signature"))
}
