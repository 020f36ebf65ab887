package site_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func getClientPath(id uuid.UUID) string {
	return "/clients/" + id.String()
}

func createClient(manager *apitest.Manager, name string) api.Client {
	return apitest.Decode[api.Client](manager.Post("/clients", api.NewClient{Name: name}))
}

func TestASiteFindsItsClientIgnoringCaseAndOuterSpaces(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	manager.Server.RegisterCompany().CreateSite("Other company", apitest.Object{"clientName": "Bäckerei Yıldız"})
	client := createClient(manager, "Bäckerei Yıldız")

	created := manager.CreateSite("Büro", apitest.Object{"clientName": " BÄCKEREI YILDIZ "})

	assert.Equal(t, client.ID, created.ClientID)
}

func TestBillingDetailsAreSaved(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	id := createClient(manager, "Weber").ID
	address := api.PostalAddress{Street: "Altmarkt 1", PostalCode: "01067", City: "Dresden", CountryCode: "DE"}

	manager.Patch(getClientPath(id), apitest.Object{
		"billingAddress": address, "vatId": "de 123 456 789", "email": "re@weber.example", "buyerReference": "K-17", "reverseCharge": true,
	}).RequireSuccess()

	assert.Equal(t, []api.Client{{
		ID: id, Name: "Weber", BillingAddress: address, VatID: "DE123456789", Email: "re@weber.example", BuyerReference: "K-17", ReverseCharge: true,
	}}, apitest.Decode[api.ClientList](manager.Get("/clients")).Items)
}

func TestAMalformedVATIDIsRefused(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	manager.Post("/clients", apitest.Object{"name": "Weber", "vatId": "DE12"}).RequireInvalid("vatId", "invalid")

	assert.Zero(t, manager.Server.CountRows("clients"))
}

func TestATakenClientNameIsRefused(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	createClient(manager, "Weber")
	other := createClient(manager, "Schmidt")

	manager.Post("/clients", api.NewClient{Name: "WEBER"}).RequireInvalid("name", "taken")
	manager.Patch(getClientPath(other.ID), api.NewClient{Name: "weber"}).RequireInvalid("name", "taken")
}

func TestARenamedClientShowsOnItsSites(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	created := manager.CreateSite("Büro")

	manager.Patch(getClientPath(created.ClientID), apitest.Object{"name": "Weber & Partner"}).RequireSuccess()

	assert.Equal(t, "Weber & Partner", getSite(manager, created.ID).ClientName)
}

func TestAClientWithSitesCannotBeDeleted(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	path := getClientPath(manager.CreateSite("Büro").ClientID)

	manager.Delete(path).RequireError(http.StatusConflict, "client_has_sites")

	assert.False(t, apitest.Decode[api.Client](manager.Get(path)).Deleted)
}

func TestADeletedClientsNameIsFreeAgain(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	deleted := createClient(manager, "Weber")
	manager.Delete(getClientPath(deleted.ID)).RequireSuccess()

	assert.NotEqual(t, deleted.ID, manager.CreateSite("Büro", apitest.Object{"clientName": "Weber"}).ClientID)
}

func TestAnotherCompanysClientIsNotFound(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).RegisterCompany()
	expected := createClient(owner, "Weber")
	path := getClientPath(expected.ID)
	other := owner.Server.RegisterCompany()

	for _, response := range []apitest.Response{other.Get(path), other.Patch(path, apitest.Object{"name": "X"}), other.Delete(path)} {
		response.RequireError(http.StatusNotFound, "not_found")
	}

	assert.Equal(t, expected, apitest.Decode[api.Client](owner.Get(path)))
}
