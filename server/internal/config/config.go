// Package config reads and checks the server's environment variables.
package config

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Config holds the settings that docs/operations.md describes.
type Config struct {
	DatabaseURL    string   `env:"DATABASE_URL,notEmpty"`
	RedisURL       string   `env:"REDIS_URL,notEmpty"`
	HTTPAddr       string   `env:"HTTP_ADDR,notEmpty"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	AppSecret      string   `env:"APP_SECRET,notEmpty"`
	DataDir        string   `env:"DATA_DIR,notEmpty"`
	ConsoleDir     string   `env:"CONSOLE_DIR"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	GeocoderURL    string   `env:"GEOCODER_URL"`
	LogLevel       string   `env:"LOG_LEVEL" envDefault:"info"`
	SMTP           SMTP     `envPrefix:"SMTP_"`
}

// SMTP holds the mail server's settings. An empty Host turns mail off.
type SMTP struct {
	Host     string `env:"HOST"`
	Port     string `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
	TLS      string `env:"TLS" envDefault:"starttls"`
}

// Load parses environ, in the form of os.Environ. An error names each faulty variable.
func Load(environ []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environ)})
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = normalizeOrigin(config.PublicURL)
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	if err := config.validate(); err != nil {
		return Config{}, err
	}
	if config.ConsoleDir == "" {
		executable, err := os.Executable()
		if err != nil {
			return Config{}, fmt.Errorf("CONSOLE_DIR has no default: %w", err)
		}
		config.ConsoleDir = filepath.Join(filepath.Dir(executable), "console")
	}
	return config, nil
}

// normalizeOrigin spells publicURL as a browser does in the Origin header.
func normalizeOrigin(publicURL string) string {
	origin := strings.ToLower(strings.TrimSuffix(publicURL, "/"))
	if strings.HasPrefix(origin, "https://") {
		return strings.TrimSuffix(origin, ":443")
	}
	return strings.TrimSuffix(origin, ":80")
}

// DeriveKey returns a 32-byte key that is unique to APP_SECRET and purpose.
func (c Config) DeriveKey(purpose string) []byte {
	mac := hmac.New(sha256.New, []byte(c.AppSecret))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}

// GetLogLevel parses LOG_LEVEL.
func (c Config) GetLogLevel() (level slog.Level, err error) {
	err = level.UnmarshalText([]byte(c.LogLevel))
	return level, err
}

// UsesHTTPS reports whether users reach the server over TLS.
func (c Config) UsesHTTPS() bool {
	return strings.HasPrefix(c.PublicURL, "https://")
}
