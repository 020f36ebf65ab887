package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/database"
)

func TestRequestFromAnotherOriginChangesNothing(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	manager.WithHeader("Origin", "http://other.klarzeit.test").Post("/auth/logout", nil).
		RequireError(http.StatusForbidden, "foreign_origin")

	manager.WithHeader("Origin", apitest.PublicURL).Get("/auth/session").RequireSuccess()
}

func TestRepliesCarrySecurityHeaders(t *testing.T) {
	t.Parallel()

	header := apitest.NewServer(t).NewClient().Get("/health").RequireSuccess().Header

	assert.Subset(t, strings.Split(header.Get("Content-Security-Policy"), "; "),
		[]string{"default-src 'self'", "object-src 'none'", "frame-ancestors 'none'"})
	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	assert.Equal(t, "no-store", header.Get("Cache-Control"))
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	manager.Patch("/company", apitest.Object{"name": strings.Repeat("x", 1<<20)}).
		RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestMalformedJSONIsRefused(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).RegisterCompany().Patch("/company", []byte(`{"name":`)).
		RequireError(http.StatusBadRequest, "invalid_request")
}

func TestNULCharacterIsRefused(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).RegisterCompany().Patch("/company", apitest.Object{"name": "a\x00b"}).
		RequireError(http.StatusBadRequest, "invalid_request")
}

func TestMissingFieldIsNamed(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).NewClient().Post("/auth/login", apitest.Object{"email": "sabine@example.org"}).
		RequireInvalid("password", "required")
}

func TestMalformedIDIsNamed(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).RegisterCompany().Delete("/managers/1").RequireInvalid("id", "invalid")
}

func TestUnexpectedErrorIsLoggedAndMasked(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()
	require.NoError(t, server.DB.Exec("DROP TABLE invitations").Error)

	refusal := manager.Get("/managers").RequireError(http.StatusInternalServerError, "internal_error")

	assert.NotContains(t, refusal.Message, "invitations")
	assert.Contains(t, server.Logs.FilterLines("level=ERROR"), "invitations")
}

func TestHealthFailsWithoutTheDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, database.Close(server.DB))

	server.NewClient().Get("/health").RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestInvisibleCharactersAloneAreNoName(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	for _, name := range []string{" \t", "\v", "\u00a0", "\u3000", "\u200b"} {
		manager.Post("/employees", apitest.Object{"name": name, "language": "de"}).RequireInvalid("name", "invalid")
	}
}
