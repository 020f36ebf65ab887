package site_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

var noCoordinates = apitest.Object{"lat": nil, "lng": nil}

func getPath(id uuid.UUID) string {
	return "/sites/" + id.String()
}

func getSite(manager *apitest.Manager, id uuid.UUID) api.Site {
	return apitest.Decode[api.Site](manager.Get(getPath(id)))
}

func updateSite(manager *apitest.Manager, id uuid.UUID, update apitest.Object) api.Site {
	return apitest.Decode[api.Site](manager.Patch(getPath(id), update))
}

func TestANewSiteTakesTheCompanysRateAndARadiusOf200(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	manager.Patch("/company", apitest.Object{"defaultHourlyRateCents": 2850}).RequireSuccess()

	created := apitest.Decode[api.Site](manager.Post("/sites", api.NewSite{Name: "Büro", ClientName: "Weber", Address: "Ring 1"}))

	assert.Equal(t, 2850, created.HourlyRateCents)
	assert.Equal(t, 200, created.RadiusM)
}

func TestASiteWithoutCoordinatesStoresNull(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	for _, coordinates := range []apitest.Object{noCoordinates, {"lat": 0, "lng": 0}} {
		created := manager.CreateSite("Büro", coordinates)

		assert.Nil(t, created.Lat)
		assert.Nil(t, created.Lng)
		assert.Equal(t, api.SiteLocationStatusMissing, created.LocationStatus)
	}
}

func TestHalfACoordinatePairIsRefused(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	manager.Post("/sites", api.NewSite{Name: "Büro", ClientName: "Weber", Address: "Ring 1", Lat: new(50.9)}).RequireInvalid("lng", "required")

	assert.Zero(t, manager.Server.CountRows("clients"))
}

func TestAnUpdateKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	expected := manager.CreateSite("Büro", apitest.Object{"notes": "Schlüssel beim Pförtner"})
	expected.RadiusM = 80

	assert.Equal(t, expected, updateSite(manager, expected.ID, apitest.Object{"radiusM": 80}))
}

func TestNullRemovesTheCoordinates(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	assert.Nil(t, updateSite(manager, manager.CreateSite("Büro").ID, noCoordinates).Lat)
}

func TestANewAddressDropsThePreviousCoordinates(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	assert.Nil(t, updateSite(manager, manager.CreateSite("Büro").ID, apitest.Object{"address": "Markt 1, Bonn"}).Lat)
}

func TestANewAddressTakesTheCoordinatesSentWithIt(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	updated := updateSite(manager, manager.CreateSite("Büro").ID, apitest.Object{"address": "Markt 1, Bonn", "lat": 50.73, "lng": 7.1})

	assert.Equal(t, new(50.73), updated.Lat)
}

func TestTheSameAddressInAnotherCaseKeepsTheCoordinates(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	updated := updateSite(manager, manager.CreateSite("Büro").ID, apitest.Object{"address": "hohe strasse 12,  50667 KÖLN"})

	assert.Equal(t, new(apitest.SiteLat), updated.Lat)
}

func TestTheListHoldsADeletedSiteOnlyOnRequest(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	manager.Server.RegisterCompany().CreateSite("Other company")
	expected := manager.CreateSite("Büro")
	expected.Deleted = true

	manager.Delete(getPath(expected.ID)).RequireSuccess()

	assert.Empty(t, apitest.Decode[api.SiteList](manager.Get("/sites")).Items)
	assert.Equal(t, []api.Site{expected}, apitest.Decode[api.SiteList](manager.Get("/sites?includeDeleted=true")).Items)
}

func TestTheListsStatementCountIsIndependentOfItsRows(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	listSites := func() { manager.Get("/sites").RequireSuccess() }
	manager.CreateSite("First")
	expectedCount := manager.Server.CountStatements(listSites)

	manager.CreateSite("Second", apitest.Object{"clientName": "Hotel Domblick"})

	assert.Equal(t, expectedCount, manager.Server.CountStatements(listSites))
}

func TestAnotherCompanysSiteIsNotFound(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).RegisterCompany()
	id := owner.CreateSite("Büro").ID
	expected := updateSite(owner, id, apitest.Object{"hourlyRateCents": 2700})
	other := owner.Server.RegisterCompany()

	for _, response := range []apitest.Response{
		other.Get(getPath(id)),
		other.Patch(getPath(id), apitest.Object{"hourlyRateCents": 1}),
		other.Delete(getPath(id)),
		other.Get(getPath(id) + "/deletion-preview"),
		other.Delete(getPath(id) + "/rates/2027-01-12"),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}

	assert.Equal(t, expected, getSite(owner, id))
}
