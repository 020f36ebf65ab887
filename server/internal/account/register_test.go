package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func createRegistration() api.Registration {
	return api.Registration{
		Email:       "sabine@example.org",
		Password:    "a long password",
		DisplayName: "Sabine Brandt",
		Company:     api.NewCompany{Name: "Rheinglanz GmbH", TimeZone: "Europe/Berlin"},
	}
}

func TestRegistrationSignsTheManagerIn(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	client.Post("/auth/register", createRegistration()).RequireSuccess()

	session := apitest.Decode[api.Session](client.Get("/auth/session"))
	assert.Equal(t, "sabine@example.org", session.Manager.Email)
	assert.Equal(t, "Rheinglanz GmbH", session.Company.Name)
}

func TestRegistrationRefusesATakenAddressInAnotherCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	registration := createRegistration()
	server.NewClient().Post("/auth/register", registration).RequireSuccess()
	registration.Email = " Sabine@Example.org "

	server.NewClient().Post("/auth/register", registration).RequireError(http.StatusConflict, "email_taken")

	assert.Equal(t, 1, server.CountRows("companies"))
}

func TestRegistrationNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, testCase := range []struct {
		change               func(*api.Registration)
		field, expectedCause string
	}{
		{func(r *api.Registration) { r.Email = "sabine" }, "email", "invalid"},
		{func(r *api.Registration) { r.Password = "short" }, "password", "too_short"},
		{func(r *api.Registration) { r.Password = strings.Repeat("ü", 40) }, "password", "too_long"},
		{func(r *api.Registration) { r.DisplayName = "  " }, "displayName", "invalid"},
		{func(r *api.Registration) { r.Company.TimeZone = "Local" }, "company.timeZone", "invalid"},
	} {
		registration := createRegistration()
		testCase.change(&registration)

		server.NewClient().Post("/auth/register", registration).RequireInvalid(testCase.field, testCase.expectedCause)
	}
	assert.Zero(t, server.CountRows("companies"))
}
