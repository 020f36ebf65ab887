package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

var languages = []api.Language{"de", "tr", "pl", "ro", "ar", "bg", "en", "ru", "uk"}

func invite(manager *apitest.Client, email string) apitest.Response {
	return manager.Post("/invitations", api.MailRequest{Email: email})
}

func acceptLastInvitation(client *apitest.Client) apitest.Response {
	return client.Post("/auth/invitation/accept",
		api.InvitationAcceptance{Token: readLastMailedToken(client.Server), DisplayName: "Jonas Brandt", Password: newPassword})
}

func startInvitation(t *testing.T) (*apitest.Server, *apitest.Manager, api.Invitation) {
	server := apitest.NewServer(t, apitest.WithMail)
	manager := server.RegisterCompany()
	return server, manager, apitest.Decode[api.Invitation](invite(manager.Client, "jonas@example.org"))
}

func TestInvitedManagerJoinsTheCompany(t *testing.T) {
	t.Parallel()
	server, manager, _ := startInvitation(t)

	session := apitest.Decode[api.Session](acceptLastInvitation(server.NewClient()))

	assert.Equal(t, manager.CompanyID, session.Company.ID)
	list := apitest.Decode[api.ManagerList](manager.Get("/managers"))
	assert.Contains(t, list.Items, session.Manager)
	assert.Empty(t, list.Invitations)
}

func TestInvitationWorksOnce(t *testing.T) {
	t.Parallel()
	server, _, _ := startInvitation(t)
	acceptLastInvitation(server.NewClient()).RequireSuccess()

	acceptLastInvitation(server.NewClient()).RequireError(http.StatusBadRequest, "invalid_token")
}

func TestInvitationExpiresAfter7Days(t *testing.T) {
	t.Parallel()
	server, _, _ := startInvitation(t)

	server.Clock.Advance(7 * 24 * time.Hour)

	acceptLastInvitation(server.NewClient()).RequireError(http.StatusBadRequest, "invalid_token")
}

func TestRevokedInvitationIsRefused(t *testing.T) {
	t.Parallel()
	server, manager, invitation := startInvitation(t)

	manager.Delete("/invitations/" + invitation.ID.String()).RequireSuccess()

	acceptLastInvitation(server.NewClient()).RequireError(http.StatusBadRequest, "invalid_token")
}

func TestSecondInvitationReplacesTheFirst(t *testing.T) {
	t.Parallel()
	_, manager, _ := startInvitation(t)

	second := apitest.Decode[api.Invitation](invite(manager.Client, "Jonas@example.org"))

	invitations := apitest.Decode[api.ManagerList](manager.Get("/managers")).Invitations
	require.Len(t, invitations, 1)
	assert.Equal(t, second.ID, invitations[0].ID)
}

func TestManagerOfTheCompanyCannotBeInvited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithMail)
	manager := server.RegisterCompany()

	invite(manager.Client, manager.Email).RequireError(http.StatusConflict, "already_manager")

	assert.Empty(t, server.ListMails())
}

func TestInvitationMailNamesSenderAndCompanyInEveryLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithMail)
	manager := server.RegisterCompany()
	manager.Patch("/company", apitest.Object{"name": "<b>x</b> {link}"}).RequireSuccess()

	for _, language := range languages {
		manager.Post("/invitations", api.MailRequest{Email: "jonas@example.org", Language: &language}).RequireSuccess()
	}

	require.Len(t, server.ListMails(), len(languages))
	for _, mail := range server.ListMails() {
		assert.Contains(t, mail.Body, "Sabine Brandt")
		assert.Contains(t, mail.Body, "<b>x</b> {link}")
		assert.Contains(t, mail.Body, apitest.PublicURL+"/accept-invitation#")
	}
}

func TestRemovedManagerLosesSessionSocketAndInvitations(t *testing.T) {
	t.Parallel()
	server, manager, _ := startInvitation(t)
	second := server.NewClient()
	secondID := apitest.Decode[api.Session](acceptLastInvitation(second)).Manager.ID
	invite(second, "third@example.org").RequireSuccess()
	socket := second.OpenSocket("/live")

	manager.Delete("/managers/" + secondID.String()).RequireSuccess()

	socket.WaitForClose()
	second.Get("/auth/session").RequireError(http.StatusUnauthorized, "unauthenticated")
	signIn(server, "jonas@example.org", newPassword).RequireError(http.StatusUnauthorized, "invalid_credentials")
	acceptLastInvitation(server.NewClient()).RequireError(http.StatusBadRequest, "invalid_token")
}

func TestManagerCannotRemoveTheirOwnAccount(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	manager.Delete("/managers/"+manager.ID.String()).RequireError(http.StatusConflict, "cannot_remove_self")
}
