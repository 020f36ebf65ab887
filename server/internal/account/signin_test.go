package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/config"
)

func signIn(server *apitest.Server, email, password string) apitest.Response {
	return server.NewClient().Post("/auth/login", api.ManagerCredentials{Email: email, Password: password})
}

func failSignIns(server *apitest.Server, email string, attemptCount int) {
	for range attemptCount {
		signIn(server, email, "wrong password").RequireError(http.StatusUnauthorized, "invalid_credentials")
	}
}

func TestSignInIgnoresTheCaseOfTheAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()

	session := apitest.Decode[api.Session](signIn(server, strings.ToUpper(manager.Email), manager.Password))

	assert.Equal(t, manager.ID, session.Manager.ID)
}

func TestSignInAnswersAnUnknownAddressAsAWrongPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()

	wrongPassword := signIn(server, manager.Email, "wrong password")
	unknownAddress := signIn(server, "nobody@example.org", "wrong password")

	wrongPassword.RequireError(http.StatusUnauthorized, "invalid_credentials")
	assert.Equal(t, wrongPassword.Status, unknownAddress.Status)
	assert.Equal(t, wrongPassword.Body, unknownAddress.Body)
}

func TestSignInDuringAPasswordChangeStartsNoSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()
	passwordChange := server.HoldLocks("UPDATE managers SET password_hash = 'replaced'")
	responses := make(chan apitest.Response, 1)

	go func() { responses <- signIn(server, manager.Email, manager.Password) }()
	server.WaitUntilBlockedBy(passwordChange)
	require.NoError(t, passwordChange.Commit().Error)

	(<-responses).RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestFailedSignInsAreLimitedAcrossInstances(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()
	failSignIns(server, manager.Email, 10)

	response := signIn(server.StartSecondInstance(), manager.Email, manager.Password)

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "900", response.Header.Get("Retry-After"))
}

func TestSignInLimitEndsWithItsWindow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()
	failSignIns(server, manager.Email, 10)

	server.Clock.Advance(15 * time.Minute)

	signIn(server, manager.Email, manager.Password).RequireSuccess()
}

func TestSuccessfulSignInsAreNotLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()

	for range 11 {
		signIn(server, manager.Email, manager.Password).RequireSuccess()
	}
}

func TestSessionCookieIsHTTPOnlySameSiteAndSecureOverHTTPS(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(c *config.Config) { c.PublicURL = "https://console.klarzeit.test" })
	manager := server.RegisterCompany()

	cookie := signIn(server, manager.Email, manager.Password).Header.Get("Set-Cookie")

	assert.Subset(t, strings.Split(cookie, "; "), []string{"HttpOnly", "Secure", "SameSite=Lax"})
}

func TestSignOutEndsACopyOfTheCookie(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()
	cookieCopy := manager.WithServer(server)

	manager.Post("/auth/logout", nil).RequireSuccess()

	cookieCopy.Get("/auth/session").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSessionExpiresAfter30Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()

	server.Clock.Advance(30 * 24 * time.Hour)

	manager.Get("/auth/session").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestCleanupJobsDeleteOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RegisterCompany()
	server.Clock.Advance(30 * 24 * time.Hour)
	server.RegisterCompany()

	assert.NoError(t, server.RunJob("delete_expired_credentials"))
	assert.NoError(t, server.RunJob("delete_expired_attempts"))

	assert.Equal(t, 1, server.CountRows("manager_sessions"))
	assert.Equal(t, 1, server.CountRows("rate_limit_attempts"))
}
