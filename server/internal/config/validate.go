package config

import (
	"errors"
	"net"
	"net/mail"
	"net/url"
	"slices"
	"strconv"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
)

const minSecretBytes = 32

// validate never quotes a value, since several of them hold a password.
func (c Config) validate() error {
	var problems []error
	check := func(valid bool, message string) {
		if !valid {
			problems = append(problems, errors.New(message))
		}
	}

	_, err := pgx.ParseConfig(c.DatabaseURL)
	check(err == nil, "DATABASE_URL must be a PostgreSQL URL, such as postgres://user@host/database")
	_, err = redis.ParseURL(c.RedisURL)
	check(err == nil, "REDIS_URL must be a Redis URL, such as redis://host:6379")
	_, _, err = net.SplitHostPort(c.HTTPAddr)
	check(err == nil, "HTTP_ADDR must be host:port, such as 127.0.0.1:8080")
	check(isOrigin(c.PublicURL), "PUBLIC_URL must be an http or https URL without a path")
	check(len(c.AppSecret) >= minSecretBytes, "APP_SECRET must have at least 32 bytes")
	check(c.GeocoderURL == "" || parseHTTPURL(c.GeocoderURL) != nil,
		"GEOCODER_URL must be an http or https URL")
	_, err = c.GetLogLevel()
	check(err == nil, "LOG_LEVEL must be info, warn or error")
	for _, proxy := range c.TrustedProxies {
		_, _, err = net.ParseCIDR(proxy)
		check(err == nil || net.ParseIP(proxy) != nil,
			"TRUSTED_PROXIES must list IP addresses or CIDR ranges, separated by commas")
	}
	if c.SMTP.Host != "" {
		_, err = strconv.ParseUint(c.SMTP.Port, 10, 16)
		check(err == nil, "SMTP_PORT must be a port number")
		_, err = mail.ParseAddress(c.SMTP.From)
		check(err == nil, "SMTP_FROM must be an e-mail address when SMTP_HOST is set")
		check(slices.Contains([]string{"starttls", "tls", "none"}, c.SMTP.TLS),
			"SMTP_TLS must be starttls, tls or none")
	}
	return errors.Join(problems...)
}

func parseHTTPURL(value string) *url.URL {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return nil
	}
	return parsed
}

func isOrigin(value string) bool {
	parsed := parseHTTPURL(value)
	return parsed != nil && value == parsed.Scheme+"://"+parsed.Host
}
