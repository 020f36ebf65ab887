package account_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

const newPassword = "another long password"

func readLastMailedToken(server *apitest.Server) string {
	mails := server.ListMails()
	require.NotEmpty(server.T, mails)
	return regexp.MustCompile(`#(\w+)`).FindStringSubmatch(mails[len(mails)-1].Body)[1]
}

func requestReset(server *apitest.Server, email string) apitest.Response {
	return server.NewClient().Post("/auth/password-reset", api.MailRequest{Email: email})
}

func confirmReset(server *apitest.Server) apitest.Response {
	return server.NewClient().Post("/auth/password-reset/confirm",
		api.PasswordReset{Token: readLastMailedToken(server), Password: newPassword})
}

func startReset(t *testing.T) (*apitest.Server, *apitest.Manager) {
	server := apitest.NewServer(t, apitest.WithMail)
	manager := server.RegisterCompany()
	requestReset(server, manager.Email).RequireSuccess()
	return server, manager
}

func TestPasswordChangeEndsOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()
	otherSession := manager.WithServer(server)
	manager.SignIn()

	manager.Post("/auth/password", api.PasswordChange{CurrentPassword: manager.Password, NewPassword: newPassword}).RequireSuccess()

	manager.Get("/auth/session").RequireSuccess()
	otherSession.Get("/auth/session").RequireError(http.StatusUnauthorized, "unauthenticated")
	signIn(server, manager.Email, newPassword).RequireSuccess()
}

func TestPasswordChangeNeedsTheCurrentPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()

	manager.Post("/auth/password", api.PasswordChange{CurrentPassword: "wrong", NewPassword: newPassword}).
		RequireInvalid("currentPassword", "wrong_password")

	signIn(server, manager.Email, manager.Password).RequireSuccess()
}

func TestResetReplacesThePasswordAndEndsEverySession(t *testing.T) {
	t.Parallel()
	server, manager := startReset(t)

	confirmReset(server).RequireSuccess()

	manager.Get("/auth/session").RequireError(http.StatusUnauthorized, "unauthenticated")
	signIn(server, manager.Email, manager.Password).RequireError(http.StatusUnauthorized, "invalid_credentials")
	signIn(server, manager.Email, newPassword).RequireSuccess()
}

func TestResetTokenWorksOnce(t *testing.T) {
	t.Parallel()
	server, _ := startReset(t)
	confirmReset(server).RequireSuccess()

	confirmReset(server).RequireError(http.StatusBadRequest, "invalid_token")
}

func TestResetTokenExpiresAfterAnHour(t *testing.T) {
	t.Parallel()
	server, _ := startReset(t)

	server.Clock.Advance(time.Hour)

	confirmReset(server).RequireError(http.StatusBadRequest, "invalid_token")
}

func TestResetRequestForAnUnknownAddressSucceedsWithoutAMail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithMail)

	response := requestReset(server, "nobody@example.org")

	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.Empty(t, server.ListMails())
}

func TestResetRequestsAreLimitedPerAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithMail)
	for range 5 {
		requestReset(server, "nobody@example.org").RequireSuccess()
	}

	requestReset(server, "nobody@example.org").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestResetRequestSaysWhenMailIsNotConfigured(t *testing.T) {
	t.Parallel()

	requestReset(apitest.NewServer(t), "nobody@example.org").RequireError(http.StatusConflict, "mail_not_configured")
}

func TestResetMailHasItsLinkInEveryLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithMail)
	manager := server.RegisterCompany()
	subjects := map[string]bool{}

	for _, language := range languages {
		server.Clock.Advance(time.Hour)
		manager.Post("/auth/password-reset", api.MailRequest{Email: manager.Email, Language: &language}).RequireSuccess()
	}

	for _, mail := range server.ListMails() {
		assert.Contains(t, mail.Body, apitest.PublicURL+"/reset-password#")
		subjects[mail.Subject] = true
	}
	assert.Len(t, subjects, len(languages))
}
